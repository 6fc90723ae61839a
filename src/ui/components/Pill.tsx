import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, tones, type Tone } from '../tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export type PillProps = { label: string; tone?: Tone; icon?: IconName };

/** A status label. It is not a control; use `Chip` for that. */
export function Pill({ label, tone = 'neutral', icon }: PillProps) {
  const { foreground, background } = tones[tone];

  return (
    <View style={[styles.pill, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={12} color={foreground} />}
      <Text variant="labelSmall" color={foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
