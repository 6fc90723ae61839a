import { StyleSheet, useWindowDimensions } from 'react-native';

import { colors, spacing } from '../../../ui';

/** Window width, at font scale 1, that leaves the days enough room beside a name column. */
const MIN_NAME_COLUMN_WINDOW_WIDTH = 375;

/** Seven columns cannot grow wider, so their text grows less than the system asks. */
export const MAX_GRID_FONT_SCALE = 1.15;

/** Without a name column, each name takes a line above its row. */
export function useHasNameColumn(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.max(fontScale, 1) >= MIN_NAME_COLUMN_WINDOW_WIDTH;
}

/** The header, rows and footer are separate list items that join into one card. */
export const gridStyles = StyleSheet.create({
  cardSegment: {
    paddingHorizontal: spacing.xs,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  columns: { flexDirection: 'row' },
  nameColumn: { width: 46, alignItems: 'center', justifyContent: 'center' },
  dayColumn: { flex: 1, minWidth: 0 },
});
