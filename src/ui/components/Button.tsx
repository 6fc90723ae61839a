import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, sizes, spacing, type ColorName } from '../tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { text: 'textOnDark', fill: 'primary', border: 'primary' },
  secondary: { text: 'text', fill: 'surface', border: 'inputBorder' },
  danger: { text: 'danger', fill: 'surface', border: 'inputBorder' },
  dangerFilled: { text: 'textOnDark', fill: 'danger', border: 'danger' },
  text: { text: 'accentText', fill: 'transparent', border: 'transparent' },
} as const satisfies Record<string, Record<string, ColorName>>;

export type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'small';
  icon?: IconName;
  trailingIcon?: IconName;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  disabled?: boolean;
  /** Replaces `label` for screen readers, e.g. "Approve Balayage". */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  trailingIcon,
  loading = false,
  disabled = false,
  'aria-label': accessibleName = label,
  style,
}: ButtonProps) {
  const { text, fill, border } = VARIANTS[variant];
  const isSmall = size === 'small';
  const iconSize = isSmall ? 16 : 18;

  return (
    <Touchable
      aria-label={accessibleName}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: colors[fill], borderColor: colors[border] },
        isSmall && styles.small,
        variant === 'text' && styles.textButton,
        disabled && !loading && styles.disabled,
        style,
      ]}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={colors[text]} />
      ) : (
        icon && <Icon name={icon} size={iconSize} color={text} />
      )}
      <Text
        variant={isSmall ? 'label' : 'bodyStrong'}
        color={text}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={iconSize} color={text} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: sizes.button,
    minWidth: sizes.touchTarget,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
    borderWidth: 1,
  },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.card },
  textButton: {
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 0,
    borderWidth: 0,
  },
  disabled: { opacity: 0.38 },
  label: { flexShrink: 1 },
});
