import { StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton';
import { Text } from './Text';

type PeriodStepperProps = {
  label: string;
  caption?: string;
  /** Completes the buttons' accessible names: "Previous week", "Next week". */
  unit?: string;
  onPrevious: () => void;
  onNext: () => void;
  isPreviousDisabled?: boolean;
  isNextDisabled?: boolean;
};

export function PeriodStepper({
  label,
  caption,
  unit = 'period',
  onPrevious,
  onNext,
  isPreviousDisabled,
  isNextDisabled,
}: PeriodStepperProps) {
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-left"
        variant="plain"
        label={`Previous ${unit}`}
        disabled={isPreviousDisabled}
        onPress={onPrevious}
      />
      <View accessible aria-live="polite" style={styles.text}>
        <Text variant="heading" align="center">
          {label}
        </Text>
        {caption ? (
          <Text variant="caption" align="center">
            {caption}
          </Text>
        ) : null}
      </View>
      <IconButton
        icon="chevron-right"
        variant="plain"
        label={`Next ${unit}`}
        disabled={isNextDisabled}
        onPress={onNext}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
});
