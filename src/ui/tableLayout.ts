import { estimateTextWidth } from './textWidth';
import { spacing, typography } from './tokens';

export const COLUMN_GAP = 10;
/** Text columns wrap at this width, in em. Figure columns never wrap. */
const MIN_TEXT_COLUMN_WIDTH = 6.3;
/** The advance of an `overline` letter, in points. */
const HEADER_CHARACTER_WIDTH = 8.4;

export type DataTableColumn = {
  title: string;
  /** Defaults to `text` for the first column and `figure` (right-aligned) for the others. */
  type?: 'text' | 'figure';
};

export type TableLayout = {
  columns: { title: string; isFigure: boolean; width: number }[];
  minWidth: number;
  isCompact: boolean;
};

/** Sizes each column for its widest cell, in body text or, with `isCompact`, in caption text. */
export function layOutTable(
  columns: readonly DataTableColumn[],
  rows: readonly (readonly string[])[],
  { fontScale, isCompact }: { fontScale: number; isCompact: boolean },
): TableLayout {
  const { fontSize } = isCompact ? typography.caption : typography.body;

  const sizedColumns = columns.map(({ title, type }, index) => {
    const isFigure = type ? type === 'figure' : index > 0;
    const headerWidths = title.split(' ').map(word => word.length * HEADER_CHARACTER_WIDTH);
    const cellWidths = isFigure
      ? rows.map(row => estimateTextWidth(row[index] ?? '', fontSize))
      : [MIN_TEXT_COLUMN_WIDTH * fontSize];
    return {
      title,
      isFigure,
      width: Math.ceil(Math.max(...headerWidths, ...cellWidths) * fontScale),
    };
  });
  const minWidth = sizedColumns.reduce(
    (total, { width }) => total + width + COLUMN_GAP,
    2 * spacing.card - COLUMN_GAP,
  );

  return { columns: sizedColumns, minWidth, isCompact };
}
