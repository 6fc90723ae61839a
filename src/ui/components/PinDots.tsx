import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../tokens';

type PinDotsProps = {
  filledCount: number;
  length?: number;
  hasError?: boolean;
};

export function PinDots({ filledCount, length = 4, hasError = false }: PinDotsProps) {
  const color = hasError ? colors.danger : colors.primary;

  return (
    <View
      accessible
      role="img"
      aria-label={`${filledCount} of ${length} digits entered`}
      aria-live="polite"
      style={styles.row}
    >
      {Array.from({ length }, (_, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            { borderColor: color },
            index < filledCount && { backgroundColor: color },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: 18,
    paddingVertical: spacing.xs,
  },
  dot: { width: 16, height: 16, borderRadius: radii.pill, borderWidth: 1.5 },
});
