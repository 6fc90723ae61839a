import { useRef } from 'react';

import { ApiError } from '../../core/errors';
import { useCreationId } from './useCreationId';

type Write<Values, Result> = (id: string, values: Values) => Promise<Result>;

/**
 * Returns a function that creates one record, however often it is called. A request whose
 * response was lost may have succeeded, and the server ignores the body of a repeated id, so
 * values that differ from an earlier attempt's are also sent through `update`.
 *
 * `getImmutableValues` picks what `update` cannot change. Changing one gives a new id.
 */
export function useRetryableCreate<Values, Result>(
  create: Write<Values, Result>,
  update: Write<Values, Result>,
  getImmutableValues: (values: Values) => object = () => ({}),
): (values: Values) => Promise<Result> {
  const getId = useCreationId();
  const possiblyStoredBodiesRef = useRef(new Set<string>());

  return async values => {
    const possiblyStoredBodies = possiblyStoredBodiesRef.current;
    const id = getId(getImmutableValues(values));
    const body = JSON.stringify(values);
    const created = await create(id, values).catch((error: unknown) => {
      if (!isRejection(error)) {
        possiblyStoredBodies.add(body);
      }
      throw error;
    });
    possiblyStoredBodies.add(body);
    return possiblyStoredBodies.size > 1 ? update(id, values) : created;
  };
}

/** A 4xx response proves that nothing was written. */
function isRejection(error: unknown): boolean {
  return error instanceof ApiError && error.status !== null && error.status < 500;
}
