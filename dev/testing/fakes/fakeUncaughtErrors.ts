import type { UncaughtErrors } from '../../../src/core/platform';

export interface FakeUncaughtErrors extends UncaughtErrors {
  /** Resolves at the moment when a phone would end the process. */
  emitError(error: unknown): Promise<void>;
}

export function createFakeUncaughtErrors(): FakeUncaughtErrors {
  const listeners = new Set<(error: unknown) => Promise<void>>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    async emitError(error) {
      await Promise.all([...listeners].map(listener => listener(error)));
    },
  };
}
