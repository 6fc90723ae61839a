import { StyleSheet, View } from 'react-native';
import type { SelectionProps } from '../options';
import { colors, radii, sizes, spacing } from '../tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Switches between two to four views or values. Use `ChipGroup` for more. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SelectionProps<Value>) {
  // Two segments share the width equally; more are sized by their labels and wrap.
  const flexBasis = options.length === 2 ? 0 : 'auto';

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.target, { flexBasis }]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="label"
                align="center"
                color={isSelected ? 'textOnDark' : 'textSecondary'}
                maxFontSizeMultiplier={1.3}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.lg,
    backgroundColor: colors.surfaceMuted,
  },
  target: { flexGrow: 1, flexShrink: 1, minHeight: sizes.touchTarget, paddingVertical: spacing.xs },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
  },
  selected: { backgroundColor: colors.primary },
});
