import { useEffect, useState, type ReactNode } from 'react';
import { Animated, StyleSheet, View, type DimensionValue } from 'react-native';
import { useReduceMotion } from '../hooks/useReduceMotion';
import { colors, radii, sizes, spacing } from '../tokens';
import { Card } from './Card';
import { RowGroup } from './RowGroup';
import { Inline, Stack } from './Stack';

const PULSE_DURATION_MS = 800;

/** Wraps a screen's skeleton shapes: pulses them and announces "Loading" once. */
export function Skeleton({ children }: { children: ReactNode }) {
  const [opacity] = useState(() => new Animated.Value(1));
  const isMotionReduced = useReduceMotion();

  useEffect(() => {
    if (isMotionReduced) {
      return;
    }
    const fadeTo = (toValue: number) =>
      Animated.timing(opacity, {
        toValue,
        duration: PULSE_DURATION_MS,
        useNativeDriver: true,
      });
    const pulse = Animated.loop(Animated.sequence([fadeTo(0.55), fadeTo(1)]));
    pulse.start();
    return () => pulse.reset();
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.skeleton, { opacity }]}
    >
      {children}
    </Animated.View>
  );
}

type SkeletonBlockProps = {
  height: number;
  width?: DimensionValue;
  radius?: keyof typeof radii;
};

export function SkeletonBlock({ height, width = '100%', radius = 'xl' }: SkeletonBlockProps) {
  return <View style={[styles.block, { height, width, borderRadius: radii[radius] }]} />;
}

/** The shape of a `TileRow` of `StatTile`s. */
export function SkeletonTiles({ count = 3 }: { count?: number }) {
  return (
    <Inline gap="sm">
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} gap="sm" style={styles.tile}>
          <SkeletonBlock height={12} width="60%" />
          <SkeletonBlock height={18} width="85%" />
        </Card>
      ))}
    </Inline>
  );
}

type SkeletonRowsProps = {
  count?: number;
  leading?: 'tile' | 'avatar' | 'none';
};

/** The shape of a `RowGroup` of `ListRow`s. */
export function SkeletonRows({ count = 4, leading = 'tile' }: SkeletonRowsProps) {
  return (
    <RowGroup>
      {Array.from({ length: count }, (_, index) => (
        <Inline key={index} style={styles.row}>
          {leading !== 'none' && (
            <SkeletonBlock
              height={sizes.iconTile}
              width={sizes.iconTile}
              radius={leading === 'avatar' ? 'pill' : 'sm'}
            />
          )}
          <Stack fill gap="sm">
            <SkeletonBlock height={13} width="55%" />
            <SkeletonBlock height={11} width="78%" />
          </Stack>
          <SkeletonBlock height={14} width={56} />
        </Inline>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
  block: { backgroundColor: colors.surfaceMuted },
  tile: { flex: 1 },
  row: { minHeight: 62, paddingHorizontal: spacing.card },
});
