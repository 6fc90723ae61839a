import { useRef } from 'react';

import { createId } from '../../core/api';

/**
 * Returns a function that gives the same values the same id, so that a retry creates no duplicate.
 * Changed values get a new id, because the server ignores the body of a repeated one.
 * For a record that can be updated, use `useRetryableCreate`.
 */
export function useCreationId(): (values: object) => string {
  const idsByBodyRef = useRef(new Map<string, string>());

  return values => {
    const body = JSON.stringify(values);
    const id = idsByBodyRef.current.get(body) ?? createId();
    idsByBodyRef.current.set(body, id);
    return id;
  };
}
