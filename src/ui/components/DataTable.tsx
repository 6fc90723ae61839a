import { ScrollView, StyleSheet, View } from 'react-native';
import { useFontScale } from '../hooks/useFontScale';
import { useLayoutSize } from '../hooks/useLayoutSize';
import { estimateTextWidth } from '../textWidth';
import { colors, radii, sizes, spacing, typography, type TextVariant } from '../tokens';
import { Divider } from './Divider';
import { Text } from './Text';

/** At font scale 1. Text columns wrap at this width; figure columns never wrap. */
const MIN_TEXT_COLUMN_WIDTH = 84;
const COLUMN_GAP = 10;
/** Uppercase letters with letter spacing, in points at font scale 1. */
const HEADER_CHARACTER_WIDTH = 8.6;

export type DataTableColumn = {
  title: string;
  /** Defaults to `text` for the first column and `figure` (right-aligned) for the others. */
  type?: 'text' | 'figure';
};

type DataTableProps = {
  /** The accessible name of the table. */
  label: string;
  columns: readonly DataTableColumn[];
  /** Formatted cells in column order. All rows are rendered, so page long results. */
  rows: readonly (readonly string[])[];
  totals?: readonly string[];
};

type ColumnLayout = { title: string; isFigure: boolean; width: number };

function getFigureColumnWidth(title: string, cells: readonly string[]): number {
  return Math.max(
    ...title.split(' ').map(word => word.length * HEADER_CHARACTER_WIDTH),
    ...cells.map(cell => estimateTextWidth(cell, typography.bodyStrong.fontSize)),
  );
}

/** A table that fills its parent's width and scrolls sideways when its figures need more. */
export function DataTable({ label, columns, rows, totals }: DataTableProps) {
  const { width: viewportWidth, onLayout } = useLayoutSize();
  const fontScale = useFontScale();
  const allRows = totals ? [...rows, totals] : rows;

  const layouts = columns.map(({ title, type }, index): ColumnLayout => {
    const isFigure = type ? type === 'figure' : index > 0;
    const cells = allRows.map(row => row[index] ?? '');
    const width = isFigure ? getFigureColumnWidth(title, cells) : MIN_TEXT_COLUMN_WIDTH;
    return { title, isFigure, width: Math.ceil(width * fontScale) };
  });
  const minWidth = layouts.reduce(
    (total, { width }) => total + width + COLUMN_GAP,
    2 * spacing.card - COLUMN_GAP,
  );
  const isScrollable = viewportWidth > 0 && minWidth > viewportWidth;

  return (
    <View style={styles.card}>
      <ScrollView
        horizontal
        persistentScrollbar
        scrollEnabled={isScrollable}
        tabIndex={isScrollable ? 0 : undefined}
        onLayout={onLayout}
      >
        <View role="table" aria-label={label} style={{ width: Math.max(viewportWidth, minWidth) }}>
          <TableRow kind="header" layouts={layouts} cells={columns.map(column => column.title)} />
          {rows.map((cells, index) => (
            <TableRow key={index} kind="body" layouts={layouts} cells={cells} />
          ))}
          {totals && <TableRow kind="totals" layouts={layouts} cells={totals} />}
        </View>
      </ScrollView>
    </View>
  );
}

type RowKind = 'header' | 'body' | 'totals';

function getCellVariant(kind: RowKind, isLastColumn: boolean): TextVariant {
  if (kind === 'header') {
    return 'overline';
  }
  return kind === 'totals' || isLastColumn ? 'bodyStrong' : 'body';
}

type TableRowProps = { kind: RowKind; layouts: ColumnLayout[]; cells: readonly string[] };

function TableRow({ kind, layouts, cells }: TableRowProps) {
  const isHeader = kind === 'header';
  // Phone screen readers have no table navigation, so a row is read as one sentence.
  const summary = layouts.map(({ title }, index) => `${title} ${cells[index] ?? ''}`).join(', ');

  return (
    <>
      {!isHeader && <Divider inset={kind === 'body'} />}
      <View
        accessible
        role="row"
        aria-label={isHeader ? undefined : summary}
        style={[styles.row, kind === 'totals' && styles.totals]}
      >
        {layouts.map(({ isFigure, width }, index) => (
          <Text
            key={index}
            role={isHeader ? 'columnheader' : 'cell'}
            variant={getCellVariant(kind, index === layouts.length - 1)}
            align={isFigure ? 'right' : 'left'}
            tabular={isFigure}
            style={[{ width }, isFigure ? styles.figureCell : styles.textCell]}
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
  textCell: { flexGrow: 3 },
  figureCell: { flexGrow: 1 },
});
