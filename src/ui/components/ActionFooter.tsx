import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardVisible } from '../hooks/useKeyboardVisible';
import { colors, spacing } from '../tokens';

type ActionFooterProps = {
  children: ReactNode;
  /** Pass false above a tab bar, which already clears the home indicator. */
  hasBottomInset?: boolean;
};

/** The white bar that pins a screen's actions under its scrolling content. */
export function ActionFooter({ children, hasBottomInset = true }: ActionFooterProps) {
  const { bottom } = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardVisible();
  const inset = hasBottomInset && !isKeyboardVisible ? bottom : 0;

  return <View style={[styles.footer, { paddingBottom: inset + spacing.md }]}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.screen,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
});
