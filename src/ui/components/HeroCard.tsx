import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../tokens';
import { DarkGradient } from './DarkGradient';
import { FitText } from './FitText';
import { Icon } from './Icon';
import { Inline } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

type HeroCardProps = {
  overline: string;
  amount: string;
  /** Top-right element, usually `<Pill tone="onDark" />`. */
  badge?: ReactNode;
  /** Content under the amount. Its text needs the `…OnDark` colors. */
  children?: ReactNode;
  caption?: string;
  /** Makes the whole card a button and shows `label` beside the caption. */
  action?: { label: string; onPress: () => void };
};

/** The dark card that holds a screen's one headline amount. */
export function HeroCard({ overline, amount, badge, children, caption, action }: HeroCardProps) {
  const content = (
    <>
      <DarkGradient />
      <View>
        <Inline gap="sm" style={styles.header}>
          <Text variant="overline" color="textSecondaryOnDark" style={styles.overline}>
            {overline}
          </Text>
          {badge}
        </Inline>
        <FitText color="textOnDark" style={styles.amount}>
          {amount}
        </FitText>
      </View>
      {children}
      {(caption || action) && (
        <Inline wrap gap="xs" justify="space-between">
          <Text variant="caption" color="textSecondaryOnDark" style={styles.caption}>
            {caption}
          </Text>
          {action && (
            <Inline gap="xxs">
              <Text variant="label" color="accentOnDark">
                {action.label}
              </Text>
              <Icon name="chevron-right" size={16} color="accentOnDark" />
            </Inline>
          )}
        </Inline>
      )}
    </>
  );

  return action ? (
    <Touchable onPress={() => action.onPress()} style={styles.card} pressedStyle={styles.pressed}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.card}>{content}</View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 10,
    padding: 18,
    borderRadius: radii.xl,
    backgroundColor: colors.primary,
    overflow: 'hidden',
  },
  pressed: { opacity: 0.85 },
  header: { minHeight: 24 },
  overline: { flex: 1 },
  caption: { flexShrink: 1 },
  amount: { marginTop: spacing.xs },
});
