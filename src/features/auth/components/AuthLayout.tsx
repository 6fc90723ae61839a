import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  BrandLogo,
  KeyboardAvoidingContainer,
  KeyboardScrollView,
  spacing,
  Text,
  useKeyboardVisible,
} from '../../../ui';

/** Window height below which the logo's mark is omitted, so that the keypad fits without scrolling. */
const COMPACT_WINDOW_HEIGHT = 740;

export function AuthLayout({ children }: { children: ReactNode }): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardVisible();
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const gap = isCompact ? spacing.md : spacing.xl;

  return (
    <KeyboardAvoidingContainer>
      <KeyboardScrollView
        style={{ marginTop: top }}
        contentStyle={[styles.content, { gap, paddingTop: gap, paddingBottom: bottom + gap }]}
      >
        <BrandLogo compact={isCompact || isKeyboardVisible} />
        {children}
        <Text variant="caption" align="center">
          Ask your manager for your login
        </Text>
      </KeyboardScrollView>
    </KeyboardAvoidingContainer>
  );
}

const styles = StyleSheet.create({
  content: {
    alignSelf: 'center',
    justifyContent: 'center',
    width: '100%',
    maxWidth: 440,
    paddingHorizontal: spacing.screen,
  },
});
