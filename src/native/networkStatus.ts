import NetInfo from '@react-native-community/netinfo';
import type { NetworkStatus } from '../core/platform';

export function createNetworkStatus(): NetworkStatus {
  // By default NetInfo polls a Google URL. The API client already detects an unreachable server.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe(listener) {
      return NetInfo.addEventListener(({ isConnected }) => {
        if (isConnected !== null) {
          listener(isConnected);
        }
      });
    },
  };
}
