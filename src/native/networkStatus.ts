import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { NetworkStatus } from '../core/platform';

export function createNetworkStatus(): NetworkStatus {
  // By default NetInfo polls a Google URL. The API client already detects an unreachable server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // iOS reports no network change to a suspended app, which would leave it offline after resuming.
  AppState.addEventListener('change', appState => {
    if (appState === 'active') {
      NetInfo.refresh();
    }
  });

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
