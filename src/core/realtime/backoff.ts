const INITIAL_DELAY_MS = 1_000;

/** Returns an exponential delay, jittered so that phones do not reconnect together after an outage. */
export function getBackoffDelay(failureCount: number, maxDelayMs: number): number {
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** failureCount, maxDelayMs);
  return delayMs * (0.5 + Math.random() / 2);
}
