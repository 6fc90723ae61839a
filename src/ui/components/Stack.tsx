import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing } from '../tokens';

type StackProps = ViewProps & {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  fill?: boolean;
};

/** A column with a token gap between its children. */
export function Stack({
  gap = 'md',
  align,
  justify,
  fill = false,
  style,
  ...viewProps
}: StackProps) {
  return (
    <View
      {...viewProps}
      style={[
        { gap: spacing[gap], alignItems: align, justifyContent: justify },
        fill && styles.fill,
        style,
      ]}
    />
  );
}

/** A row with a token gap between its vertically centred children. */
export function Inline({ wrap = false, style, ...stackProps }: StackProps & { wrap?: boolean }) {
  return <Stack align="center" {...stackProps} style={[styles.row, wrap && styles.wrap, style]} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
