import type { ReactElement, ReactNode } from 'react';

import { ApiError, getErrorMessage, type ErrorMessages } from '../../core/errors';
import { useIsOnline } from '../../stores/connectivity.store';
import { ErrorState, Skeleton } from '../../ui';

/** The part of a TanStack query result that screens depend on. */
export interface ScreenQuery<Data = unknown> {
  data: Data | undefined;
  dataUpdatedAt: number;
  error: Error | null;
  isEnabled: boolean;
  isFetching: boolean;
  refetch: () => Promise<{ error: Error | null }>;
}

interface QueryStateProps<Data> {
  query: ScreenQuery<Data>;
  /** Skeleton shapes in the layout of the content. They are wrapped in `Skeleton` here. */
  skeleton: ReactNode;
  errorMessages?: ErrorMessages;
  /** For one section of a screen that has other content. */
  compact?: boolean;
  children: (data: Data) => ReactNode;
}

function isAccessLost(error: Error | null): boolean {
  return error instanceof ApiError && (error.status === 403 || error.status === 404);
}

/** Renders `children` whenever there is data, also during a refetch and after a failed one. */
export function QueryState<Data>({
  query,
  skeleton,
  errorMessages,
  compact,
  children,
}: QueryStateProps<Data>): ReactElement {
  const isOnline = useIsOnline();
  const { data, error, isFetching, refetch } = query;

  if (isAccessLost(error)) {
    return (
      <ErrorState
        compact={compact}
        title="Not available"
        message={getErrorMessage(error, errorMessages)}
      />
    );
  }
  if (data !== undefined) {
    return <>{children(data)}</>;
  }
  if (!isOnline) {
    return (
      <ErrorState
        compact={compact}
        icon="cloud-off-outline"
        tone="neutral"
        title="You’re offline"
        message="This isn’t saved on your phone yet. It will load when you reconnect."
        onRetry={refetch}
        isRetrying={isFetching}
      />
    );
  }
  if (error) {
    return (
      <ErrorState
        compact={compact}
        message={getErrorMessage(error, errorMessages)}
        onRetry={refetch}
        isRetrying={isFetching}
      />
    );
  }
  return <Skeleton>{skeleton}</Skeleton>;
}
