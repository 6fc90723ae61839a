import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../tokens';
import { Button } from './Button';
import { KeyboardScrollView } from './KeyboardScrollView';
import { ModalBackdrop } from './ModalBackdrop';
import { Notice } from './Notice';
import { Stack } from './Stack';
import { Text } from './Text';

export type ConfirmDialogProps = {
  /** Defaults to true, for a dialog that its parent mounts only while it is open. */
  isOpen?: boolean;
  title: string;
  message?: string;
  /** Names the action, e.g. "Void receipt". */
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Shows a spinner and blocks dismissal while the action runs. */
  isConfirming?: boolean;
  isConfirmDisabled?: boolean;
  /** Why the action failed or is disabled. */
  error?: string;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
};

export function ConfirmDialog({
  isOpen = true,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isConfirming = false,
  isConfirmDisabled = false,
  error,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps) {
  const insets = useSafeAreaInsets();
  if (!isOpen) {
    return null;
  }

  const dismissDialog = () => {
    if (!isConfirming) {
      onCancel();
    }
  };

  return (
    <ModalBackdrop label={title} onDismiss={dismissDialog}>
      <View style={[styles.container, { marginTop: insets.top, marginBottom: insets.bottom }]}>
        <View style={styles.dialog}>
          <KeyboardScrollView style={styles.scrollView} contentStyle={styles.content}>
            <Stack gap="sm">
              <Text role="heading" variant="titleSmall" align="center">
                {title}
              </Text>
              {message ? (
                <Text color="textSecondary" align="center">
                  {message}
                </Text>
              ) : null}
            </Stack>
            {children}
          </KeyboardScrollView>
          <Stack gap="sm" style={styles.actions}>
            {error ? <Notice tone="danger" message={error} /> : null}
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'dangerFilled' : 'primary'}
              loading={isConfirming}
              disabled={isConfirmDisabled}
              onPress={onConfirm}
            />
            <Button
              label={cancelLabel}
              variant="secondary"
              disabled={isConfirming}
              onPress={onCancel}
            />
          </Stack>
        </View>
      </View>
    </ModalBackdrop>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    pointerEvents: 'box-none',
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 360,
    borderRadius: radii.xl,
    backgroundColor: colors.surface,
  },
  scrollView: { flexGrow: 0 },
  content: { gap: spacing.lg, paddingHorizontal: 20, paddingTop: spacing.xl },
  actions: { padding: 20, paddingTop: spacing.lg },
});
