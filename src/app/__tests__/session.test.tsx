import { act, fireEvent, screen } from '@testing-library/react-native';

import { authFixtures } from '../../../dev/fixtures/auth.fixtures';
import { createFakeServices } from '../../../dev/testing/fakeServices';
import { advanceTime } from '../../../dev/testing/interactions';
import { renderApp } from '../../../dev/testing/renderApp';
import {
  createErrorResponse,
  NETWORK_FAILURE,
  PENDING_RESPONSE,
} from '../../../dev/testing/stubApi';

async function launchSignedIn(routes = {}) {
  const app = await renderApp({ signedInAs: 'employee', routes });
  await screen.findByRole('tab', { name: 'Dashboard' });
  await advanceTime(2000);
  return app;
}

async function pressSignOut() {
  fireEvent.press(screen.getByRole('tab', { name: 'Account' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Sign out' }));
  await screen.findByText('Enter your 4-digit PIN');
  await advanceTime(2000);
}

test('opens a stored session before any response', async () => {
  await renderApp({
    signedInAs: 'employee',
    routes: { 'GET /me': PENDING_RESPONSE, 'GET /store': PENDING_RESPONSE },
  });

  expect(await screen.findByRole('tab', { name: 'Dashboard' })).toBeOnTheScreen();
});

test('discards a keychain token left by an earlier install', async () => {
  const { services } = await renderApp({ services: createFakeServices({ token: 'old-token' }) });

  await screen.findByLabelText('Store code');

  expect(await services.tokenStorage.getToken()).toBeNull();
});

test('a 401 signs out', async () => {
  await renderApp({
    signedInAs: 'employee',
    routes: { 'GET /me': createErrorResponse(401, 'invalid_token') },
  });

  expect(await screen.findByText('Enter your 4-digit PIN')).toBeOnTheScreen();
});

test('sign-out revokes the token on the server', async () => {
  const { getRequests } = await launchSignedIn();

  await pressSignOut();

  expect(getRequests('POST /auth/logout')).toMatchObject([{ authorization: 'Bearer test-token' }]);
});

test('sign-out removes the token while the server is unreachable', async () => {
  const { services } = await launchSignedIn({ 'POST /auth/logout': PENDING_RESPONSE });

  await pressSignOut();

  expect(await services.tokenStorage.getToken()).toBeNull();
});

test('sign-out removes the persisted cache', async () => {
  const { services } = await launchSignedIn();
  expect(await services.keyValueStorage.getItem('queryCache')).toContain('Maya Chen');

  await pressSignOut();

  expect(await services.keyValueStorage.getItem('queryCache')).toBeNull();
});

test('recovers by itself when the server answers again', async () => {
  const { stub, sockets } = await launchSignedIn({ 'GET /health': NETWORK_FAILURE });
  act(() => sockets[0].emitClose(1006));
  await advanceTime(60_000);
  expect(screen.getByText(/^Offline/)).toBeOnTheScreen();

  stub({ 'GET /health': {} });
  await advanceTime(10_000);

  expect(screen.queryByText(/^Offline/)).toBeNull();
});

test('closes the socket without a network', async () => {
  const { services, sockets } = await launchSignedIn();

  act(() => services.networkStatus.setConnected(false));

  expect(sockets.map(socket => socket.isClosed)).toEqual([true]);
});

test('a store.updated event renames the store on screen', async () => {
  const { sockets, stub } = await launchSignedIn();
  fireEvent.press(screen.getByRole('tab', { name: 'Account' }));

  stub({ 'GET /store': { ...authFixtures.store, name: 'Juniper Uptown' } });
  act(() => sockets[0].emitMessage({ type: 'store.updated' }));

  expect(await screen.findAllByText(/Juniper Uptown/)).not.toHaveLength(0);
});
