import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Easing, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardVisible } from '../hooks/useKeyboardVisible';
import { useReduceMotion } from '../hooks/useReduceMotion';
import { colors, radii, spacing } from '../tokens';
import { ActionFooter } from './ActionFooter';
import { IconButton } from './IconButton';
import { KeyboardScrollView } from './KeyboardScrollView';
import { ModalBackdrop } from './ModalBackdrop';
import { Text } from './Text';

const SLIDE_DISTANCE = 120;
const SLIDE_DURATION_MS = 220;

export type SheetProps = {
  /** Defaults to true, for a sheet that its parent mounts only while it is open. */
  isOpen?: boolean;
  title: string;
  subtitle?: string;
  /** Called by the close button, the backdrop and Android's back button. */
  onClose: () => void;
  children: ReactNode;
  /** Actions pinned under the scrolling content and above the keyboard. */
  footer?: ReactNode;
};

/** A bottom sheet as tall as its content. It covers toasts, so show its errors in a `Notice`. */
export function Sheet({ isOpen = true, ...panelProps }: SheetProps) {
  if (!isOpen) {
    return null;
  }
  return (
    <ModalBackdrop label={panelProps.title} onDismiss={panelProps.onClose}>
      <SheetPanel {...panelProps} />
    </ModalBackdrop>
  );
}

function SheetPanel({ title, subtitle, onClose, children, footer }: SheetProps) {
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardVisible();
  const translateY = useSlideIn();
  const bottomInset = footer || isKeyboardVisible ? 0 : insets.bottom;

  return (
    <View style={[styles.container, { paddingTop: insets.top + spacing.md }]}>
      <Animated.View style={[styles.panel, { transform: [{ translateY }] }]}>
        <View style={styles.header}>
          <View style={styles.titles}>
            <Text role="heading" variant="titleSmall" maxFontSizeMultiplier={1.3}>
              {title}
            </Text>
            {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
          </View>
          <IconButton icon="close" label="Close" onPress={onClose} />
        </View>
        <KeyboardScrollView
          style={styles.scrollView}
          contentStyle={[styles.content, { paddingBottom: bottomInset + spacing.lg }]}
        >
          {children}
        </KeyboardScrollView>
        {footer ? <ActionFooter>{footer}</ActionFooter> : null}
      </Animated.View>
    </View>
  );
}

function useSlideIn() {
  const [translateY] = useState(() => new Animated.Value(SLIDE_DISTANCE));
  const duration = useReduceMotion() ? 0 : SLIDE_DURATION_MS;

  useEffect(() => {
    const animation = Animated.timing(translateY, {
      toValue: 0,
      duration,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [duration, translateY]);

  return translateY;
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.background,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.screen,
    paddingBottom: spacing.sm,
  },
  titles: { flex: 1 },
  scrollView: { flexGrow: 0 },
  content: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingTop: spacing.xs },
});
