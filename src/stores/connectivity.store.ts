import { create } from 'zustand';

interface ConnectivityState {
  hasNetwork: boolean;
  /** False after a request timed out or reached no server, until the next response. */
  isServerReachable: boolean;
}

export const useConnectivityStore = create<ConnectivityState>(() => ({
  hasNetwork: true,
  isServerReachable: true,
}));

export function selectIsOnline(state: ConnectivityState): boolean {
  return state.hasNetwork && state.isServerReachable;
}

export function useIsOnline(): boolean {
  return useConnectivityStore(selectIsOnline);
}

export function setHasNetwork(hasNetwork: boolean): void {
  useConnectivityStore.setState({ hasNetwork });
}

export function setIsServerReachable(isServerReachable: boolean): void {
  useConnectivityStore.setState({ isServerReachable });
}
