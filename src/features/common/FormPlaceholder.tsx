import type { ReactElement } from 'react';

import { ErrorState, sizes, SkeletonBlock, Stack } from '../../ui';
import { QueryState, type ScreenQuery } from './QueryState';
import { StackScreen } from './StackScreen';

const FIELD_COUNT = 4;

interface FormPlaceholderProps {
  /** The query that has no data yet, or whose data lacks the requested record. */
  query: ScreenQuery;
  notFoundMessage: string;
}

/** The loading, error and not-found states of a form screen. */
export function FormPlaceholder({ query, notFoundMessage }: FormPlaceholderProps): ReactElement {
  // A cached list can predate the record, so its absence is final only after the refetch.
  const data = query.isFetching ? undefined : query.data;

  return (
    <StackScreen queries={[query]}>
      <QueryState
        query={{ ...query, data }}
        skeleton={Array.from({ length: FIELD_COUNT }, (_, index) => (
          <Stack key={index} gap="sm">
            <SkeletonBlock height={13} width="30%" />
            <SkeletonBlock height={sizes.input} radius="md" />
          </Stack>
        ))}
      >
        {() => <ErrorState title="Not available" message={notFoundMessage} />}
      </QueryState>
    </StackScreen>
  );
}
