import { flushPromises } from './nativeModuleStubs';
import { AppState, DeviceEventEmitter } from 'react-native';
import { createNetworkStatus } from '../networkStatus';

async function subscribeToStatus() {
  const listener = jest.fn();
  createNetworkStatus().subscribe(listener);
  await flushPromises();
  return listener;
}

function emitState(state) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
}

test('reports the current state to a new listener', async () => {
  expect(await subscribeToStatus()).toHaveBeenLastCalledWith(true);
});

test('reports a lost connection', async () => {
  const listener = await subscribeToStatus();

  emitState({ type: 'none', isConnected: false });

  expect(listener).toHaveBeenLastCalledWith(false);
});

test('reports a connection that returned while the app was suspended', async () => {
  const listener = await subscribeToStatus();
  const [, onAppStateChange] = jest.mocked(AppState.addEventListener).mock.lastCall!;
  emitState({ type: 'none', isConnected: false });

  onAppStateChange('active');
  await flushPromises();

  expect(listener).toHaveBeenLastCalledWith(true);
});

test('does not report an unknown state as offline', async () => {
  const listener = await subscribeToStatus();

  emitState({ type: 'unknown', isConnected: null });

  expect(listener).toHaveBeenLastCalledWith(true);
});

test('sends no reachability request', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockResolvedValue({ status: 204 });

  await subscribeToStatus();

  expect(fetchSpy).not.toHaveBeenCalled();
});
