import { FlashList } from '@shopify/flash-list';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState, RowGroupItem, SectionHeader, SkeletonRows, spacing, Stack } from '../../../ui';
import { QueryState, ScrollPropsContext, useFormatters, type ScreenQuery } from '../../common';
import type { Timecard, TimecardList } from '../timecards.service';
import { buildListItems, type TimecardListItem } from '../timecardSections';
import { TimecardRow } from './TimecardRow';

interface TimecardSectionListProps {
  query: ScreenQuery<TimecardList>;
  showsPeople: boolean;
  header: ReactNode;
  emptyAction: ReactNode;
  onSelect: (timecard: Timecard) => void;
}

export function TimecardSectionList({
  query,
  showsPeople,
  header,
  emptyAction,
  onSelect,
}: TimecardSectionListProps): ReactElement {
  const scrollProps = useContext(ScrollPropsContext);
  const formatters = useFormatters();
  const items = query.data ? buildListItems(query.data, showsPeople, formatters) : [];

  function renderItem({ item }: { item: TimecardListItem }): ReactElement {
    return item.type === 'header' ? (
      <View style={styles.section}>
        <SectionHeader title={item.title} detail={item.detail} />
      </View>
    ) : (
      <RowGroupItem index={item.index} count={item.count}>
        <TimecardRow
          timecard={item.timecard}
          showsPerson={showsPeople}
          onPress={() => onSelect(item.timecard)}
        />
      </RowGroupItem>
    );
  }

  return (
    <FlashList
      {...scrollProps}
      data={items}
      keyExtractor={item => item.id}
      getItemType={item => item.type}
      renderItem={renderItem}
      // The default scrolls to keep the first visible row in place, which hides a row added above it.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={<Stack>{header}</Stack>}
      ListEmptyComponent={
        <View style={styles.section}>
          <QueryState query={query} skeleton={<SkeletonRows count={6} />}>
            {() => (
              <EmptyState
                icon="clock-outline"
                title="No timecards in this period"
                message="Clock-ins at the register appear here."
                action={emptyAction}
              />
            )}
          </QueryState>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  section: { paddingVertical: spacing.md },
});
