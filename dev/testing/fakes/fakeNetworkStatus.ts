import type { NetworkStatus } from '../../../src/core/platform';
import { createEmitter } from '../../../src/core/platform/emitter';

export interface FakeNetworkStatus extends NetworkStatus {
  setConnected(isConnected: boolean): void;
}

export function createFakeNetworkStatus(isInitiallyConnected: boolean): FakeNetworkStatus {
  const changes = createEmitter<boolean>();
  let isConnected = isInitiallyConnected;
  return {
    subscribe(listener) {
      listener(isConnected);
      return changes.subscribe(listener);
    },
    setConnected(value) {
      isConnected = value;
      changes.emit(value);
    },
  };
}
