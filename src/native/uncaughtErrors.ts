import type { UncaughtErrors } from '../core/platform';

const LISTENER_TIMEOUT_MS = 1_000;

function waitForTimeout(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, LISTENER_TIMEOUT_MS));
}

export const uncaughtErrors: UncaughtErrors = {
  subscribe(listener) {
    // React Native's handler shows the error in a debug build and ends the process in a release build.
    const defaultHandler = ErrorUtils.getGlobalHandler();

    ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
      const callDefaultHandler = (): void => defaultHandler(error, isFatal);
      Promise.race([listener(error), waitForTimeout()]).then(
        callDefaultHandler,
        callDefaultHandler,
      );
    });
    return () => ErrorUtils.setGlobalHandler(defaultHandler);
  },
};
