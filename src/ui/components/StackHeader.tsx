import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, spacing } from '../tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';

export function BackButton({ onPress }: { onPress: () => void }) {
  return <IconButton icon="chevron-left" label="Back" onPress={onPress} />;
}

export function HeaderTitle({ children }: { children: string }) {
  return (
    <Text
      role="heading"
      variant="heading"
      align="center"
      numberOfLines={2}
      maxFontSizeMultiplier={1.3}
    >
      {children}
    </Text>
  );
}

type StackHeaderProps = {
  title: string;
  onBack?: () => void;
  action?: ReactNode;
};

/** A complete header, including the top safe-area inset, for a stack's `header` option. */
export function StackHeader({ title, onBack, action }: StackHeaderProps) {
  const { top } = useSafeAreaInsets();

  return (
    <View style={[styles.header, { paddingTop: top + spacing.sm }]}>
      <View style={styles.side}>{onBack && <BackButton onPress={onBack} />}</View>
      <View style={styles.title}>
        <HeaderTitle>{title}</HeaderTitle>
      </View>
      <View style={styles.side}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.xs,
    backgroundColor: colors.background,
  },
  side: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  title: { flex: 1 },
});
