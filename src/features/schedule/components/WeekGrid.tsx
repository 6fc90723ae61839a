import type { UseQueryResult } from '@tanstack/react-query';
import { useContext, useState, type ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { addDays, listDates } from '../../../core/format';
import { radii, SkeletonBlock, spacing, Stack } from '../../../ui';
import { QueryState, ScrollPropsContext } from '../../common';
import type { Week } from '../schedule.service';
import { getShortName } from '../scheduleText';
import { gridStyles } from './gridLayout';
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

function GridSkeleton(): ReactElement {
  return (
    <Stack gap="xs" style={styles.skeleton}>
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <SkeletonBlock key={index} height={50} />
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
  const names = rows.map(row => row.person.name);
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
            shortName={getShortName(row.person.name, names)}
            dates={dates}
            onSelect={(date, shift) => setSelection({ row, date, shift })}
          />
        )}
        ListFooterComponent={
          <Stack>
            <View style={[gridStyles.cardSegment, styles.cardBottom]}>
              <QueryState compact query={query} skeleton={<GridSkeleton />}>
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
  skeleton: { padding: spacing.xs },
  cardBottom: {
    minHeight: radii.lg,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.lg,
    borderBottomRightRadius: radii.lg,
  },
});
