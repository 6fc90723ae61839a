import { useEffect, useRef, useState } from 'react';
import { View, type ScrollView } from 'react-native';
import { useReduceMotion } from '../hooks/useReduceMotion';
import type { SelectionProps } from '../options';
import { Chip } from './Chip';
import { ChipRow } from './ChipRow';

/** Leaves part of the previous chip visible, as a sign that the row scrolls. */
const SELECTED_CHIP_INSET = 72;

/** Filter chips with one selected value, which is scrolled into view. */
export function ChipGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
  wrap,
}: SelectionProps<Value> & { wrap?: boolean }) {
  const scrollViewRef = useRef<ScrollView>(null);
  const [chipOffsets, setChipOffsets] = useState<Record<string, number>>({});
  const isMotionReduced = useReduceMotion();
  const selectedOffset = value === null ? undefined : chipOffsets[value];

  useEffect(() => {
    if (selectedOffset !== undefined) {
      scrollViewRef.current?.scrollTo({
        x: Math.max(0, selectedOffset - SELECTED_CHIP_INSET),
        animated: !isMotionReduced,
      });
    }
  }, [selectedOffset, isMotionReduced]);

  return (
    <ChipRow role="radiogroup" aria-label={label} wrap={wrap} scrollViewRef={scrollViewRef}>
      {options.map(option => (
        <View
          key={option.value}
          onLayout={({ nativeEvent: { layout } }) =>
            setChipOffsets(offsets => ({ ...offsets, [option.value]: layout.x }))
          }
        >
          <Chip
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        </View>
      ))}
    </ChipRow>
  );
}
