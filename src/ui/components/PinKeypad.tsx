import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, fonts, radii, sizes } from '../tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];
const KEY_HEIGHT = 62;
/** Window height below which keys shrink, so that sign-in fits without scrolling. */
const COMPACT_WINDOW_HEIGHT = 700;

type PinKeypadProps = {
  onDigit: (digit: string) => void;
  onDelete: () => void;
  disabled?: boolean;
};

export function PinKeypad({ onDigit, onDelete, disabled = false }: PinKeypadProps) {
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const rowStyle = [styles.row, { height: isCompact ? sizes.touchTarget : KEY_HEIGHT }];

  const renderDigit = (digit: string) => (
    <Touchable
      key={digit}
      aria-label={digit}
      disabled={disabled}
      onPress={() => onDigit(digit)}
      style={[styles.key, styles.digitKey]}
      pressedStyle={styles.pressed}
    >
      <Text maxFontSizeMultiplier={1.25} style={styles.digit}>
        {digit}
      </Text>
    </Touchable>
  );

  return (
    <View style={[styles.keypad, disabled && styles.disabled]}>
      {DIGIT_ROWS.map(digits => (
        <View key={digits[0]} style={rowStyle}>
          {digits.map(renderDigit)}
        </View>
      ))}
      <View style={rowStyle}>
        <View style={styles.key} />
        {renderDigit('0')}
        <Touchable
          aria-label="Delete digit"
          disabled={disabled}
          onPress={() => onDelete()}
          style={styles.key}
          pressedStyle={styles.pressed}
        >
          <Icon name="backspace-outline" size={26} />
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { alignSelf: 'center', gap: 10, width: '100%', maxWidth: 322 },
  disabled: { opacity: 0.38 },
  row: { flexDirection: 'row', gap: 10 },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  digitKey: { borderColor: colors.border, backgroundColor: colors.surface },
  pressed: { backgroundColor: colors.surfaceMuted },
  digit: { fontFamily: fonts.medium, fontSize: 26, lineHeight: 32 },
});
