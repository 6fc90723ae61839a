import type { Unsubscribe } from './subscription';

export interface NetworkStatus {
  /** Reports the current state once it is known, and then every change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}
