import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import { colors, type ColorName } from '../tokens';

export type IconName = MaterialDesignIconsIconName;

type IconProps = { name: IconName; size?: number; color?: ColorName };

/** Decorative: the control or text beside the icon carries the accessible name. */
export function Icon({ name, size = 20, color = 'text' }: IconProps) {
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
