import { httpClient } from './httpClient';

/** Requests `/health`. The HTTP client reports the outcome through `onReachabilityChange`. */
export async function checkServer(): Promise<void> {
  await httpClient.get('/health').catch(() => undefined);
}
