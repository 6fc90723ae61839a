import { useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useReduceMotion } from '../hooks/useReduceMotion';
import { colors, radii } from '../tokens';
import { ListRow, type ListRowProps } from './ListRow';

const THUMB_TRAVEL = 18;
const TOGGLE_DURATION_MS = 140;

export type SwitchRowProps = Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'disabled'> & {
  value: boolean;
  onChange: (value: boolean) => void;
};

/**
 * A row for a `RowGroup`. The whole row is one switch: React Native's `Switch` is under 44 pt
 * tall, and inside a pressable row it would be a second focusable control.
 */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      accessory={<SwitchIndicator isOn={value} />}
    />
  );
}

function SwitchIndicator({ isOn }: { isOn: boolean }) {
  const thumbOffset = isOn ? THUMB_TRAVEL : 0;
  const [translateX] = useState(() => new Animated.Value(thumbOffset));
  const duration = useReduceMotion() ? 0 : TOGGLE_DURATION_MS;

  useEffect(() => {
    const animation = Animated.timing(translateX, {
      toValue: thumbOffset,
      duration,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [duration, thumbOffset, translateX]);

  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, { transform: [{ translateX }] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: radii.pill, backgroundColor: colors.controlOff },
  trackOn: { backgroundColor: colors.primary },
  thumb: { width: 24, height: 24, borderRadius: radii.pill, backgroundColor: colors.surface },
});
