import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, type ColorName } from '../tokens';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  secondary: { glyph: 'text', fill: 'surface', border: 'border' },
  primary: { glyph: 'textOnDark', fill: 'primary', border: 'primary' },
  accent: { glyph: 'accentText', fill: 'accentSurface', border: 'transparent' },
  plain: { glyph: 'text', fill: 'transparent', border: 'transparent' },
} as const satisfies Record<string, Record<string, ColorName>>;

export type IconButtonProps = {
  icon: IconName;
  /** The accessible name. With `hasDot`, it must also say what the dot means. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: number;
  hasDot?: boolean;
  loading?: boolean;
  disabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'secondary',
  size = sizes.touchTarget,
  hasDot = false,
  loading = false,
  disabled = false,
}: IconButtonProps) {
  const { glyph, fill, border } = VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[
        styles.button,
        { width: size, height: size },
        { backgroundColor: colors[fill], borderColor: colors[border] },
        disabled && styles.disabled,
      ]}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={colors[glyph]} />
      ) : (
        <Icon name={icon} size={22} color={glyph} />
      )}
      {hasDot && <View style={styles.dot} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    borderWidth: 1,
  },
  disabled: { opacity: 0.38 },
  dot: {
    position: 'absolute',
    top: 8,
    right: 8,
    width: 12,
    height: 12,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.badge,
  },
});
