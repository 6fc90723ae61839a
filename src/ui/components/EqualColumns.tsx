import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFontScale } from '../hooks/useFontScale';
import { spacing } from '../tokens';

type EqualColumnsProps = {
  children: ReactNode;
  /** Width at font scale 1 below which a column wraps to the next line. */
  minColumnWidth?: number;
};

/** Lays out buttons or fields side by side, and stacks them when they do not fit. */
export function EqualColumns({ children, minColumnWidth = 86 }: EqualColumnsProps) {
  const minWidth = minColumnWidth * useFontScale();

  return (
    <View style={styles.row}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map(child => (
          <View key={child.key} style={[styles.column, { minWidth }]}>
            {child}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  column: { flex: 1 },
});
