import { ScrollView, StyleSheet, View } from 'react-native';
import { useFontScale } from '../hooks/useFontScale';
import { useLayoutSize } from '../hooks/useLayoutSize';
import { COLUMN_GAP, layOutTable, type DataTableColumn, type TableLayout } from '../tableLayout';
import { colors, radii, sizes, spacing } from '../tokens';
import { Divider } from './Divider';
import { Icon } from './Icon';
import { Inline } from './Stack';
import { Text } from './Text';

export type { DataTableColumn };

const CELL_VARIANTS = {
  regular: { plain: 'body', strong: 'bodyStrong' },
  compact: { plain: 'caption', strong: 'label' },
} as const;

type DataTableProps = {
  /** The accessible name of the table. */
  label: string;
  columns: readonly DataTableColumn[];
  /** Formatted cells in column order. All rows are rendered, so page long results. */
  rows: readonly (readonly string[])[];
  totals?: readonly string[];
};

/** A table as wide as its parent. Columns that do not fit get smaller text, and then scroll. */
export function DataTable({ label, columns, rows, totals }: DataTableProps) {
  const { width, onLayout } = useLayoutSize();
  const fontScale = useFontScale();
  const allRows = totals ? [...rows, totals] : rows;
  const isTooWide = ({ minWidth }: TableLayout) => width > 0 && minWidth > width;

  const isCompact = isTooWide(layOutTable(columns, allRows, { fontScale, isCompact: false }));
  const layout = layOutTable(columns, allRows, { fontScale, isCompact });
  const isScrollable = isTooWide(layout);

  return (
    <View style={styles.card}>
      {isScrollable && (
        <Inline gap="xs" justify="flex-end" style={styles.scrollHint}>
          <Text variant="micro">Swipe sideways for more</Text>
          <Icon name="arrow-right" size={12} color="textSecondary" />
        </Inline>
      )}
      <ScrollView
        horizontal
        scrollEnabled={isScrollable}
        tabIndex={isScrollable ? 0 : undefined}
        onLayout={onLayout}
      >
        <View role="table" aria-label={label} style={{ width: Math.max(width, layout.minWidth) }}>
          <HeaderRow layout={layout} />
          {rows.map((cells, index) => (
            <BodyRow key={index} layout={layout} cells={cells} />
          ))}
          {totals && <BodyRow isTotals layout={layout} cells={totals} />}
        </View>
      </ScrollView>
    </View>
  );
}

function getCellStyle({ width, isFigure }: TableLayout['columns'][number]) {
  return [{ width }, isFigure ? styles.figureCell : styles.textCell];
}

function HeaderRow({ layout }: { layout: TableLayout }) {
  return (
    <View accessible role="row" style={styles.row}>
      {layout.columns.map(column => (
        <Text
          key={column.title}
          role="columnheader"
          variant="overline"
          style={getCellStyle(column)}
        >
          {column.title}
        </Text>
      ))}
    </View>
  );
}

type BodyRowProps = { layout: TableLayout; cells: readonly string[]; isTotals?: boolean };

function BodyRow({ layout: { columns, isCompact }, cells, isTotals = false }: BodyRowProps) {
  const { plain, strong } = CELL_VARIANTS[isCompact ? 'compact' : 'regular'];
  // Phone screen readers have no table navigation, so a row is read as one sentence.
  const summary = columns.map(({ title }, index) => `${title} ${cells[index] ?? ''}`).join(', ');

  return (
    <>
      <Divider inset={!isTotals} />
      <View
        accessible
        role="row"
        aria-label={summary}
        style={[styles.row, isTotals && styles.totals]}
      >
        {columns.map((column, index) => (
          <Text
            key={column.title}
            role="cell"
            variant={isTotals || index === columns.length - 1 ? strong : plain}
            color="text"
            tabular={column.isFigure}
            style={getCellStyle(column)}
          >
            {cells[index]}
          </Text>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: COLUMN_GAP,
    minHeight: sizes.touchTarget - 2,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.sm,
  },
  totals: { backgroundColor: colors.accentSurface },
  scrollHint: { paddingHorizontal: spacing.card, paddingTop: 10 },
  textCell: { flexGrow: 3 },
  figureCell: { flexGrow: 1, textAlign: 'right' },
});
