import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../tokens';

/** `inset` aligns the line with the content of rows that pad themselves. */
export function Divider({ inset = false }: { inset?: boolean }) {
  return <View style={[styles.line, inset && styles.inset]} />;
}

const styles = StyleSheet.create({
  line: { height: 1, backgroundColor: colors.border },
  inset: { marginHorizontal: spacing.card },
});
