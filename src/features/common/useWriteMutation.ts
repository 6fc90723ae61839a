import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import {
  ApiError,
  getErrorMessage,
  OFFLINE_ERROR_CODE,
  type ErrorMessages,
} from '../../core/errors';
import { invalidateRoots, type QueryRootName } from '../../core/queries';
import { useIsOnline } from '../../stores/connectivity.store';
import { showToast } from './toasts';

interface WriteMutationOptions<Result, Variables> {
  mutationFn: (variables: Variables) => Promise<Result>;
  /** Usually an entry of `ROOTS_BY_EVENT`. */
  invalidates: readonly QueryRootName[];
  successMessage?: string | ((result: Result) => string);
  /** The feature's wording for its own error codes. */
  errorMessages?: ErrorMessages;
  /** With `inline`, the caller shows `errorMessage` itself, as forms and sheets must. */
  errorDisplay?: 'toast' | 'inline';
  onSuccess?: (result: Result, variables: Variables) => void;
}

export type WriteMutation<Result, Variables = void> = UseMutationResult<
  Result,
  Error,
  Variables
> & {
  errorMessage: string | undefined;
};

/** Every write goes through this hook. Offline, it fails at once and sends or queues nothing. */
export function useWriteMutation<Result, Variables = void>({
  mutationFn,
  invalidates,
  successMessage,
  errorMessages,
  errorDisplay = 'toast',
  onSuccess,
}: WriteMutationOptions<Result, Variables>): WriteMutation<Result, Variables> {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();

  const mutation = useMutation<Result, Error, Variables>({
    mutationFn: async variables => {
      if (!isOnline) {
        throw new ApiError(null, {
          code: OFFLINE_ERROR_CODE,
          message: 'Writes are disabled while offline',
        });
      }
      return mutationFn(variables);
    },
    onSuccess: (result, variables) => {
      onSuccess?.(result, variables);
      invalidateRoots(queryClient, invalidates);
      if (successMessage) {
        showToast(
          'success',
          typeof successMessage === 'function' ? successMessage(result) : successMessage,
        );
      }
    },
    onError: error => {
      // A conflict or a missing record means that the data on screen is out of date.
      if (error instanceof ApiError && (error.status === 409 || error.status === 404)) {
        invalidateRoots(queryClient, invalidates);
      }
      if (errorDisplay === 'toast') {
        showToast('error', getErrorMessage(error, errorMessages));
      }
    },
  });

  return {
    ...mutation,
    errorMessage: mutation.error ? getErrorMessage(mutation.error, errorMessages) : undefined,
  };
}
