import { useRef, useState } from 'react';

import { createId } from '../../core/api';
import { ApiError } from '../../core/errors';

type Write<Values, Result> = (id: string, values: Values) => Promise<Result>;

/**
 * Returns a function that creates one record, however often it is called. A request whose
 * response was lost may have succeeded, and the server ignores the body of a repeated id, so
 * values that differ from an earlier attempt's are also sent through `update`.
 */
export function useRetryableCreate<Values, Result>(
  create: Write<Values, Result>,
  update: Write<Values, Result>,
): (values: Values) => Promise<Result> {
  const [id] = useState(createId);
  const unconfirmedBodiesRef = useRef<string[]>([]);

  return async values => {
    const body = JSON.stringify(values);
    const created = await create(id, values).catch((error: unknown) => {
      if (!isRejection(error)) {
        unconfirmedBodiesRef.current.push(body);
      }
      throw error;
    });
    const mayDiffer = unconfirmedBodiesRef.current.some(earlierBody => earlierBody !== body);
    return mayDiffer ? update(id, values) : created;
  };
}

/** A 4xx response proves that nothing was written. */
function isRejection(error: unknown): boolean {
  return error instanceof ApiError && error.status !== null && error.status < 500;
}
