import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFontScale } from '../hooks/useFontScale';
import { estimateTextWidth } from '../textWidth';
import { spacing, type ColorName } from '../tokens';
import { Card } from './Card';
import { FitText } from './FitText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

const TILE_PADDING = 11;
/** Keeps a label such as "Commission" on one line, at font scale 1. */
const MIN_STAT_WIDTH = 76;
const MIN_ACTION_WIDTH = 64;
/** A tile widens, and its row wraps, before its value shrinks below this size. */
const MIN_VALUE_FONT_SIZE = 14;

function useTileStyle(contentWidth: number) {
  return [styles.tile, { minWidth: contentWidth * useFontScale() + 2 * (TILE_PADDING + 1) }];
}

/** Gives `StatTile`s or `ActionTile`s equal widths and wraps those that do not fit. */
export function TileRow({ children }: { children: ReactNode }) {
  return <View style={styles.row}>{children}</View>;
}

type StatTileProps = {
  label: string;
  value: string;
  valueColor?: ColorName;
  caption?: string;
  onPress?: () => void;
};

export function StatTile({ label, value, valueColor, caption, onPress }: StatTileProps) {
  const contentWidth = Math.max(MIN_STAT_WIDTH, estimateTextWidth(value, MIN_VALUE_FONT_SIZE));

  return (
    <Card gap="xxs" onPress={onPress} style={useTileStyle(contentWidth)}>
      <Text variant="caption">{label}</Text>
      <FitText variant="heading" color={valueColor}>
        {value}
      </FitText>
      {caption ? <Text variant="micro">{caption}</Text> : null}
    </Card>
  );
}

type ActionTileProps = { icon: IconName; label: string; onPress: () => void };

export function ActionTile({ icon, label, onPress }: ActionTileProps) {
  return (
    <Card gap="sm" onPress={onPress} style={useTileStyle(MIN_ACTION_WIDTH)}>
      <IconTile icon={icon} />
      <Text variant="label">{label}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flex: 1, paddingHorizontal: TILE_PADDING, paddingVertical: spacing.md },
});
