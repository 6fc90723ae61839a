import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../tokens';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

export type EmptyStateProps = {
  icon: IconName;
  title: string;
  message?: string;
  /** The next step, usually a `Button`. */
  action?: ReactNode;
  tone?: Tone;
  /** For one empty section of a screen that has other content. */
  compact?: boolean;
};

export function EmptyState({
  icon,
  title,
  message,
  action,
  tone,
  compact = false,
}: EmptyStateProps) {
  return (
    <View style={[styles.container, !compact && styles.fullScreen]}>
      <IconTile icon={icon} tone={tone} shape="circle" size={compact ? 52 : 84} />
      <View style={styles.text}>
        <Text role="heading" variant={compact ? 'bodyStrong' : 'titleSmall'} align="center">
          {title}
        </Text>
        {message ? (
          <Text variant={compact ? 'caption' : 'body'} color="textSecondary" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  fullScreen: { flexGrow: 1, gap: spacing.lg, paddingVertical: spacing.xxl },
  text: { gap: 6, width: '100%', maxWidth: 290 },
  action: { minWidth: 200, maxWidth: '100%', gap: spacing.sm },
});
