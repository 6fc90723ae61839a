import { StyleSheet, View } from 'react-native';
import { colors, sizes, tones, type Tone } from '../tokens';
import { Icon, type IconName } from './Icon';

type IconTileProps = {
  icon: IconName;
  tone?: Tone;
  size?: number;
  shape?: 'square' | 'circle';
};

export function IconTile({
  icon,
  tone = 'accent',
  size = sizes.iconTile,
  shape = 'square',
}: IconTileProps) {
  const { foreground, background } = tones[tone];

  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * (shape === 'circle' ? 0.5 : 0.3),
          backgroundColor: colors[background],
        },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.52)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
