import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, spacing } from '../tokens';
import { Touchable } from './Touchable';

type CardProps = {
  children: ReactNode;
  /** `inset` is the grey panel used inside another card or a sheet. */
  variant?: 'outlined' | 'inset';
  gap?: keyof typeof spacing;
  /** Makes the whole card one button, so it must not contain other controls. */
  onPress?: () => void;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
};

export function Card({
  variant = 'outlined',
  gap = 'md',
  onPress,
  style,
  ...viewProps
}: CardProps) {
  const cardStyle = [styles[variant], { gap: spacing[gap] }, style];

  return onPress ? (
    <Touchable {...viewProps} onPress={() => onPress()} style={cardStyle} />
  ) : (
    <View {...viewProps} style={cardStyle} />
  );
}

const styles = StyleSheet.create({
  outlined: {
    padding: spacing.card,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  inset: {
    padding: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.background,
  },
});
