import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getDatePart, getStoreTimestamp, getTimePart } from '../../core/format';
import { useIsOnline } from '../../stores/connectivity.store';
import { useSession } from '../../stores/session.store';
import { OfflineBanner, spacing } from '../../ui';
import type { ScreenQuery } from './QueryState';
import { useFormatters } from './useFormatters';

/** While offline, says when the oldest of `queries` was fetched, in the store's time. */
export function ConnectivityBanner({
  queries = [],
}: {
  queries?: ScreenQuery[];
}): ReactElement | null {
  const isOnline = useIsOnline();
  const { today, clockOffsetMs } = useSession();
  const { formatDate } = useFormatters();
  // Read while online too: a query re-renders its screen only for the properties that were read.
  const updateTimes = queries.map(query => query.dataUpdatedAt).filter(time => time > 0);

  function getMessage(): string {
    if (updateTimes.length === 0) {
      return 'Offline';
    }
    const timestamp = getStoreTimestamp(Math.min(...updateTimes), clockOffsetMs);
    const datePrefix = getDatePart(timestamp) === today ? '' : `${formatDate(timestamp)}, `;
    return `Offline – updated ${datePrefix}${getTimePart(timestamp)}`;
  }

  return isOnline ? null : (
    <View style={styles.banner}>
      <OfflineBanner message={getMessage()} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.screen, paddingTop: spacing.sm },
});
