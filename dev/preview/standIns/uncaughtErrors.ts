import type { UncaughtErrors } from '../../../src/core/platform';

export const uncaughtErrors: UncaughtErrors = {
  subscribe(listener) {
    const handleError = (event: ErrorEvent) => listener(event.error);
    window.addEventListener('error', handleError);
    return () => window.removeEventListener('error', handleError);
  },
};
