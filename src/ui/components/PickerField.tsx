import { Keyboard, StyleSheet } from 'react-native';
import { colors, spacing } from '../tokens';
import { FieldFrame, inputBoxStyles, type FieldFrameProps } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type PickerFieldProps = FieldFrameProps & {
  /** The selection as display text. When empty, `placeholder` is shown. */
  value: string | undefined;
  onPress: () => void;
  placeholder?: string;
  /** Grey text after the value, e.g. the dates of "Last 7 days". */
  detail?: string;
  icon?: IconName;
  hasChevron?: boolean;
  disabled?: boolean;
};

/** Looks like an input and opens a picker or a sheet. Its accessible name is "label, value". */
export function PickerField({
  value,
  onPress,
  placeholder = 'Choose',
  detail,
  icon,
  hasChevron = true,
  disabled = false,
  ...frameProps
}: PickerFieldProps) {
  const text = value || placeholder;

  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={[frameProps.label, text, detail].filter(Boolean).join(', ')}
        disabled={disabled}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={[
          inputBoxStyles.box,
          Boolean(frameProps.error) && inputBoxStyles.invalid,
          disabled && inputBoxStyles.disabled,
        ]}
        pressedStyle={styles.pressed}
      >
        {icon && <Icon name={icon} color="textSecondary" />}
        <Text
          variant={detail ? 'bodyStrong' : 'body'}
          color={value && !disabled ? 'text' : 'textSecondary'}
          style={styles.text}
        >
          {text}
          {detail ? (
            <Text variant="captionMedium" color="textSecondary">{` · ${detail}`}</Text>
          ) : null}
        </Text>
        {hasChevron && <Icon name="chevron-down" color="textSecondary" />}
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  pressed: { backgroundColor: colors.surfacePressed },
  text: { flex: 1, paddingVertical: spacing.sm },
});
