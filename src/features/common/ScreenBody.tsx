import { createContext, useState, type ReactElement, type ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';

import { selectIsOnline, useConnectivityStore } from '../../stores/connectivity.store';
import { ActionFooter, colors, KeyboardAvoidingContainer, spacing } from '../../ui';
import type { ScreenQuery } from './QueryState';
import { showToast } from './toasts';

export interface ScreenBodyProps {
  /** The queries on screen. They drive pull to refresh and the offline banner's time. */
  queries?: ScreenQuery[];
  /** Pinned under the content, above the keyboard. */
  footer?: ReactNode;
  /** Pass false when the content is a `PagedList` or scrolls by itself. It then has no padding. */
  scrollable?: boolean;
  children?: ReactNode;
}

/** Gives a list that fills the screen the same padding and pull to refresh as the scroll view. */
export const ScrollPropsContext = createContext<
  Pick<ScrollViewProps, 'refreshControl' | 'contentContainerStyle' | 'keyboardShouldPersistTaps'>
>({});

export function ScreenBody({
  queries = [],
  footer,
  scrollable = true,
  bottomInset,
  children,
}: ScreenBodyProps & { bottomInset: number }): ReactElement {
  // `isRefetching` would also show the spinner for each background refetch.
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshQueries(): Promise<void> {
    setIsRefreshing(true);
    const results = await Promise.all(
      queries.filter(query => query.isEnabled).map(query => query.refetch()),
    );
    setIsRefreshing(false);

    // The old data stays on screen, so without the offline banner nothing else reveals a failure.
    if (results.some(result => result.error) && selectIsOnline(useConnectivityStore.getState())) {
      showToast('error', 'Couldn’t refresh. Please try again.');
    }
  }

  const scrollProps = {
    refreshControl:
      queries.length > 0 ? (
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshQueries}
          tintColor={colors.accentText}
          colors={[colors.accentText]}
        />
      ) : undefined,
    contentContainerStyle: {
      ...styles.content,
      paddingBottom: spacing.lg + (footer ? 0 : bottomInset),
    },
    keyboardShouldPersistTaps: 'handled',
  } as const;

  return (
    <KeyboardAvoidingContainer>
      {scrollable ? (
        <ScrollView {...scrollProps}>
          <View style={styles.sections}>{children}</View>
        </ScrollView>
      ) : (
        <ScrollPropsContext value={scrollProps}>
          <View style={styles.fill}>{children}</View>
        </ScrollPropsContext>
      )}
      {footer ? <ActionFooter hasBottomInset={bottomInset > 0}>{footer}</ActionFooter> : null}
    </KeyboardAvoidingContainer>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: spacing.screen, paddingTop: spacing.sm },
  sections: { flexGrow: 1, gap: spacing.md },
});
