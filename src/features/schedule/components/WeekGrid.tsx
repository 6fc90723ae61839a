import type { UseQueryResult } from '@tanstack/react-query';
import { useContext, useState, type ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { addDays, listDates } from '../../../core/format';
import { Inline, radii, SkeletonBlock, spacing, Stack } from '../../../ui';
import { QueryState, ScrollPropsContext } from '../../common';
import type { Week } from '../schedule.service';
import { gridStyles, useHasNameColumn } from './gridLayout';
import { PersonRow } from './PersonRow';
import { ShiftSheet, type ShiftSelection } from './ShiftSheet';
import { WeekHeader } from './WeekHeader';
import { WeekNotices } from './WeekNotices';

const SKELETON_ROW_COUNT = 5;

interface WeekGridProps {
  query: UseQueryResult<Week>;
  weekStart: string;
  /** Scrolls away above the grid, whose dates stay pinned. */
  header: ReactElement;
  onSelectDate: (date: string) => void;
  onOpenRequest: (requestId: string) => void;
}

function GridSkeleton({ dates }: { dates: string[] }): ReactElement {
  const hasNameColumn = useHasNameColumn();

  return (
    <Stack gap="xs" style={styles.skeleton}>
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <Inline key={index} gap="xs">
          {hasNameColumn && (
            <View style={gridStyles.nameColumn}>
              <SkeletonBlock height={28} width={28} />
            </View>
          )}
          {dates.map(date => (
            <View key={date} style={gridStyles.dayColumn}>
              <SkeletonBlock height={50} radius="sm" />
            </View>
          ))}
        </Inline>
      ))}
    </Stack>
  );
}

export function WeekGrid({
  query,
  weekStart,
  header,
  onSelectDate,
  onOpenRequest,
}: WeekGridProps): ReactElement {
  const scrollProps = useContext(ScrollPropsContext);
  const [selection, setSelection] = useState<ShiftSelection>();
  const week = query.data;
  const rows = week?.rows ?? [];
  const dates = listDates(weekStart, addDays(weekStart, 6));

  return (
    <>
      <SectionList
        {...scrollProps}
        sections={[{ data: rows }]}
        keyExtractor={row => row.person.id}
        stickySectionHeadersEnabled
        ListHeaderComponent={<View style={styles.header}>{header}</View>}
        renderSectionHeader={() => (
          <WeekHeader weekStart={weekStart} dates={dates} onSelectDate={onSelectDate} />
        )}
        renderItem={({ item: row }) => (
          <PersonRow
            row={row}
            dates={dates}
            onSelect={(date, shift) => setSelection({ row, date, shift })}
          />
        )}
        ListFooterComponent={
          <Stack>
            <View style={[gridStyles.cardSegment, styles.cardBottom]}>
              <QueryState compact query={query} skeleton={<GridSkeleton dates={dates} />}>
                {() => null}
              </QueryState>
            </View>
            {week && <WeekNotices week={week} onOpenRequest={onOpenRequest} />}
          </Stack>
        }
      />
      {selection && week && (
        <ShiftSheet week={week} selection={selection} onClose={() => setSelection(undefined)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
  skeleton: { paddingHorizontal: spacing.xxs, paddingBottom: spacing.sm },
  cardBottom: {
    minHeight: radii.lg,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.lg,
    borderBottomRightRadius: radii.lg,
  },
});
