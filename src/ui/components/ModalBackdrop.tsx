import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { useReduceMotion } from '../hooks/useReduceMotion';
import { colors } from '../tokens';
import { KeyboardAvoidingContainer } from './KeyboardAvoidingContainer';

type ModalBackdropProps = {
  label: string;
  /** Called for a press outside the content and for Android's back button. */
  onDismiss: () => void;
  children: ReactNode;
};

/** The dimmed, keyboard-avoiding modal under sheets and dialogs. Open while mounted. */
export function ModalBackdrop({ label, onDismiss, children }: ModalBackdropProps) {
  const isMotionReduced = useReduceMotion();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={() => onDismiss()}
    >
      <View style={styles.backdrop} onAccessibilityEscape={onDismiss}>
        <KeyboardAvoidingContainer>
          <Pressable
            aria-hidden
            accessible={false}
            tabIndex={-1}
            onPress={() => onDismiss()}
            style={StyleSheet.absoluteFill}
          />
          {children}
        </KeyboardAvoidingContainer>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
});
