import { useContext, useRef, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, MAX_FONT_SCALE, sizes, spacing, typography } from '../tokens';
import { FieldFrame, inputBoxStyles, type FieldFrameProps } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { FocusedFieldContext } from './KeyboardScrollView';
import { Text } from './Text';

export type TextFieldProps = FieldFrameProps &
  Omit<TextInputProps, 'style'> & {
    value: string;
    icon?: IconName;
    /** Unit before the value, e.g. "$". */
    prefix?: string;
    /** Unit after the value, e.g. "%". */
    suffix?: string;
    /** A control inside the box, on the right. */
    trailing?: ReactNode;
    /** Shows "19/200" beside the label. Needs `maxLength`. */
    hasCounter?: boolean;
    ref?: Ref<TextInput>;
  };

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  icon,
  prefix,
  suffix,
  trailing,
  hasCounter = false,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { value, maxLength, multiline, editable = true } = inputProps;
  const [isFocused, setIsFocused] = useState(false);
  const frameRef = useRef<View>(null);
  const setFocusedField = useContext(FocusedFieldContext);

  return (
    <FieldFrame
      ref={frameRef}
      label={label}
      isLabelHidden={isLabelHidden}
      hint={hint}
      error={error}
      counter={hasCounter ? `${value.length}/${maxLength}` : undefined}
    >
      <View
        style={[
          inputBoxStyles.box,
          isFocused && inputBoxStyles.focused,
          Boolean(error) && inputBoxStyles.invalid,
          !editable && inputBoxStyles.disabled,
        ]}
      >
        {icon && <Icon name={icon} color="textSecondary" />}
        {prefix ? <Text color="textSecondary">{prefix}</Text> : null}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            setFocusedField?.(frameRef.current);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            setFocusedField?.(null);
            onBlur?.(event);
          }}
          style={[styles.input, multiline && styles.multiline]}
        />
        {suffix ? <Text color="textSecondary">{suffix}</Text> : null}
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // No lineHeight: iOS misaligns the text of a single-line input that has one.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.input - 2,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
  multiline: {
    minHeight: 102,
    maxHeight: 160,
    paddingTop: spacing.card,
    paddingBottom: spacing.card,
    textAlignVertical: 'top',
  },
  trailing: { marginRight: -spacing.md },
});
