import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../tokens';
import { Divider } from './Divider';

/** A card of rows with a divider between its direct children. */
export function RowGroup({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View>
      {rows.map((row, index) => (
        <RowGroupItem key={row.key} index={index} count={rows.length}>
          {row}
        </RowGroupItem>
      ))}
    </View>
  );
}

type RowGroupItemProps = { index: number; count: number; children: ReactNode };

/** One slice of a `RowGroup`, for the items of a virtualized list. */
export function RowGroupItem({ index, count, children }: RowGroupItemProps) {
  const isFirst = index === 0;
  const isLast = index === count - 1;

  return (
    <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider inset />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  item: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
  },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.lg,
    borderBottomRightRadius: radii.lg,
  },
});
