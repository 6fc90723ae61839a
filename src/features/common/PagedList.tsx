import { FlashList } from '@shopify/flash-list';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { ErrorMessages } from '../../core/errors';
import type { PagedQuery } from '../../core/queries';
import { useIsOnline } from '../../stores/connectivity.store';
import { Button, colors, RowGroupItem, SkeletonRows, spacing, Stack, Text } from '../../ui';
import { QueryState } from './QueryState';
import { ScrollPropsContext } from './ScreenBody';

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  /** Rows are recycled, so a row with its own state needs `key={item.id}`. */
  renderItem: (item: Item, index: number) => ReactNode;
  /** `rows` joins the items into one divided card; `cards` spaces them apart. */
  layout?: 'rows' | 'cards';
  /** Scrolls with the list, and stays mounted in every state. */
  header?: ReactNode;
  /** Usually an `EmptyState`. */
  empty: ReactNode;
  skeleton?: ReactNode;
  errorMessages?: ErrorMessages;
}

export function loadNextPage<Item>(query: PagedQuery<Item>): void {
  // `fetchNextPage` would cancel a refetch in progress and leave stale pages on screen.
  if (query.hasNextPage && !query.isFetching) {
    query.fetchNextPage();
  }
}

export function NextPageStatus<Item>({ query }: { query: PagedQuery<Item> }): ReactElement | null {
  const isOnline = useIsOnline();

  if (!query.hasNextPage) {
    return null;
  }
  return (
    <Stack align="center" justify="center" style={styles.footer}>
      {!isOnline ? (
        <Text variant="caption">Reconnect to see more</Text>
      ) : query.isFetching ? (
        <ActivityIndicator aria-label="Loading more" color={colors.accentText} />
      ) : (
        <Button label="Show more" variant="text" onPress={query.fetchNextPage} />
      )}
    </Stack>
  );
}

/** A virtualized list that fills a `TabScreen` or `StackScreen` with `scrollable={false}`. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  layout = 'rows',
  header,
  empty,
  skeleton = <SkeletonRows />,
  errorMessages,
}: PagedListProps<Item>): ReactElement {
  const scrollProps = useContext(ScrollPropsContext);
  const items = query.data ?? [];

  return (
    <FlashList
      {...scrollProps}
      data={items}
      keyExtractor={item => item.id}
      renderItem={({ item, index }) =>
        layout === 'rows' ? (
          <RowGroupItem index={index} count={items.length}>
            {renderItem(item, index)}
          </RowGroupItem>
        ) : (
          <View style={index > 0 && styles.card}>{renderItem(item, index)}</View>
        )
      }
      // The default scrolls to keep the first visible row in place, which hides a row added above it.
      maintainVisibleContentPosition={{ disabled: true }}
      onStartReached={query.dropDeepPages}
      // In viewport heights. With the default of 0.2, rows under a tall header are not near the start.
      onStartReachedThreshold={3}
      onEndReached={() => loadNextPage(query)}
      ListHeaderComponent={header ? <Stack style={styles.header}>{header}</Stack> : null}
      ListEmptyComponent={
        <QueryState query={query} skeleton={skeleton} errorMessages={errorMessages}>
          {() => empty}
        </QueryState>
      }
      ListFooterComponent={<NextPageStatus query={query} />}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
  card: { paddingTop: spacing.md },
  footer: { minHeight: 56 },
});
