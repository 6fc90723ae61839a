import { StyleSheet, useWindowDimensions } from 'react-native';

import { colors, sizes, spacing } from '../../../ui';

const DAY_COUNT = 7;
const NAME_COLUMN_WIDTH = 44;
const CARD_BORDER_WIDTH = 1;
const CARD_PADDING = spacing.xxs;
const WINDOW_INSET = spacing.screen + CARD_BORDER_WIDTH + CARD_PADDING;

/** Window width, at font scale 1, that leaves each day a full touch target beside a name column. */
const MIN_NAME_COLUMN_WINDOW_WIDTH =
  2 * WINDOW_INSET + NAME_COLUMN_WIDTH + DAY_COUNT * sizes.touchTarget;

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
    paddingHorizontal: CARD_PADDING,
    borderLeftWidth: CARD_BORDER_WIDTH,
    borderRightWidth: CARD_BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  columns: { flexDirection: 'row' },
  nameColumn: { width: NAME_COLUMN_WIDTH, alignItems: 'center', justifyContent: 'center' },
  dayColumn: { flex: 1, minWidth: 0 },
});
