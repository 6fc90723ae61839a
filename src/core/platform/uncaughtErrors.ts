import type { Unsubscribe } from './subscription';

/** Errors that no `catch` and no error boundary handled, such as those of timers and press handlers. */
export interface UncaughtErrors {
  /** A fatal error ends the process, but first waits briefly for the promise that `listener` returns. */
  subscribe(listener: (error: unknown) => Promise<void>): Unsubscribe;
}
