import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { colors, radii, sizes, spacing } from '../tokens';
import { Icon } from './Icon';
import { Text } from './Text';

export type FieldFrameProps = {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  /** Help text under the control. `error` replaces it. */
  hint?: string;
  error?: string;
};

/** The label above a form control and the hint or error under it. */
export function FieldFrame({
  label,
  isLabelHidden = false,
  hint,
  error,
  counter,
  children,
  ref,
}: FieldFrameProps & {
  counter?: string;
  children: ReactNode;
  ref?: Ref<View>;
}) {
  return (
    <View ref={ref} collapsable={false} style={styles.frame}>
      {!isLabelHidden && (
        <View style={styles.header}>
          <Text variant="label" style={styles.text}>
            {label}
          </Text>
          {counter ? (
            <Text variant="captionMedium" color="textSecondary">
              {counter}
            </Text>
          ) : null}
        </View>
      )}
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}

export function FieldError({ message }: { message: string }) {
  useAnnouncement(message);

  return (
    <View accessible role="alert" aria-live="polite" style={styles.error}>
      <View style={styles.errorIcon}>
        <Icon name="alert-circle-outline" size={14} color="danger" />
      </View>
      <Text variant="captionMedium" color="danger" style={styles.text}>
        {message}
      </Text>
    </View>
  );
}

/** The bordered box shared by text inputs and pickers. */
export const inputBoxStyles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.input,
    paddingHorizontal: spacing.card,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  disabled: { borderColor: colors.border, backgroundColor: colors.background },
});

const styles = StyleSheet.create({
  frame: { gap: 6 },
  header: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
  error: { flexDirection: 'row', gap: spacing.xs },
  errorIcon: { paddingTop: spacing.xxs },
});
