import { StyleSheet, View } from 'react-native';
import { useFontScale } from '../hooks/useFontScale';
import { getMinLabelWidth } from '../textWidth';
import { spacing, type ColorName } from '../tokens';
import { Text } from './Text';

/** Width at font scale 1 below which the value moves under the label. */
const MIN_LABEL_WIDTH = 80;

const EMPHASES = {
  muted: { variant: 'body', color: 'textSecondary' },
  strong: { variant: 'bodyStrong', color: 'text' },
  total: { variant: 'heading', color: 'text' },
} as const;

type KeyValueRowProps = {
  label: string;
  value: string;
  /** A second line under the label, e.g. "1 × $180.00". */
  caption?: string;
  emphasis?: keyof typeof EMPHASES;
  valueColor?: ColorName;
};

/** A label and its value on one line, without padding, for use in a `Card`. */
export function KeyValueRow({
  label,
  value,
  caption,
  emphasis = 'muted',
  valueColor,
}: KeyValueRowProps) {
  const { variant, color } = EMPHASES[emphasis];
  const minWidth = getMinLabelWidth(label, useFontScale(), MIN_LABEL_WIDTH);

  return (
    <View accessible style={styles.row}>
      <View style={[styles.label, { minWidth }]}>
        <Text variant={variant} color={color}>
          {label}
        </Text>
        {caption ? <Text variant="caption">{caption}</Text> : null}
      </View>
      <Text
        tabular
        variant={variant}
        color={valueColor ?? color}
        align="right"
        style={styles.value}
      >
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
  },
  label: { flex: 1 },
  value: { flexShrink: 1 },
});
