import { act, fireEvent, screen } from '@testing-library/react-native';

import { authFixtures } from '../../../../dev/fixtures/auth.fixtures';
import { renderApp } from '../../../../dev/testing/renderApp';
import {
  createErrorResponse,
  NETWORK_FAILURE,
  PENDING_RESPONSE,
} from '../../../../dev/testing/stubApi';
import { openDeepLink } from '../../../stores/deepLink.store';

jest.useFakeTimers({ now: new Date('2027-01-08T14:41:00-05:00') });

const { employee, manager, store } = authFixtures;
const employeeLogin = { token: 'new-token', user: employee, store };
const lockResponse = createErrorResponse(423, 'account_locked', {
  lockedUntil: '2027-01-08T14:56:00-05:00',
});

beforeEach(() => jest.setSystemTime(new Date('2027-01-08T14:41:00-05:00')));

async function enterLogin(storeCode = 'juniper', username = 'maya') {
  fireEvent.changeText(await screen.findByLabelText('Store code'), storeCode);
  fireEvent.changeText(screen.getByLabelText('Username'), username);
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Continue' })));
}

async function enterPin(pin) {
  for (const digit of pin) {
    await act(async () => fireEvent.press(screen.getByRole('button', { name: digit })));
  }
}

async function attemptSignIn(loginResponse, routes = {}) {
  const app = await renderApp({ routes: { 'POST /auth/login': loginResponse, ...routes } });
  await enterLogin();
  await enterPin('4821');
  return app;
}

test('an employee lands on the Dashboard tab', async () => {
  await attemptSignIn(employeeLogin);

  expect(await screen.findByRole('tab', { name: 'Dashboard' })).toBeSelected();
});

test('a manager lands on the Today tab', async () => {
  await attemptSignIn({ ...employeeLogin, user: manager }, { 'GET /me': manager });

  expect(await screen.findByRole('tab', { name: 'Today' })).toBeSelected();
});

test('stores the token in the keychain', async () => {
  const { services } = await attemptSignIn(employeeLogin);

  expect(await services.tokenStorage.getToken()).toBe('new-token');
});

test('ignores letter case and surrounding spaces', async () => {
  const { getRequests } = await renderApp({ routes: { 'POST /auth/login': employeeLogin } });

  await enterLogin(' Juniper ', 'MAYA ');
  await enterPin('4821');

  expect(getRequests('POST /auth/login')[0].body).toEqual({
    storeCode: 'juniper',
    username: 'maya',
    pin: '4821',
  });
});

test('requires a username', async () => {
  await renderApp();

  await enterLogin('juniper', '  ');

  expect(screen.getByText('Enter your username')).toBeOnTheScreen();
});

test('the delete key removes the last digit', async () => {
  const { getRequests } = await renderApp({ routes: { 'POST /auth/login': employeeLogin } });
  await enterLogin();

  await enterPin('49');
  fireEvent.press(screen.getByRole('button', { name: 'Delete digit' }));
  await enterPin('821');

  expect(getRequests('POST /auth/login')[0].body.pin).toBe('4821');
});

test('disables the keypad while signing in', async () => {
  await attemptSignIn(PENDING_RESPONSE);

  expect(screen.getByRole('button', { name: '5' })).toBeDisabled();
});

test('a wrong PIN shows an error and clears the digits', async () => {
  await attemptSignIn(createErrorResponse(401, 'invalid_credentials'));

  expect(screen.getByText('Wrong PIN, username or store code.')).toBeOnTheScreen();
  expect(screen.getByLabelText('0 of 4 digits entered')).toBeOnTheScreen();
});

test('an unreachable server is not reported as a wrong PIN', async () => {
  await attemptSignIn(NETWORK_FAILURE);

  expect(screen.getByText(/^Can’t reach Salonside/)).toBeOnTheScreen();
});

test('a lock counts down the remaining minutes', async () => {
  await attemptSignIn(lockResponse);

  act(() => jest.advanceTimersByTime(14.5 * 60_000));

  expect(screen.getByText(/Try again in 1 minute,/)).toBeOnTheScreen();
});

test('the keypad returns when the lock ends', async () => {
  await attemptSignIn(lockResponse);

  act(() => jest.advanceTimersByTime(15 * 60_000));

  expect(screen.getByRole('button', { name: '5' })).toBeEnabled();
});

test('someone whose PIN was reset returns to the keypad before the lock ends', async () => {
  await attemptSignIn(lockResponse);

  fireEvent.press(screen.getByRole('button', { name: 'My PIN was reset' }));

  expect(screen.getByRole('button', { name: '5' })).toBeEnabled();
});

test('a phone whose clock is ahead still reports the lock', async () => {
  jest.setSystemTime(new Date('2027-01-08T18:00:00-05:00'));

  await attemptSignIn(lockResponse);

  expect(screen.getByText(/locked for 15 minutes/)).toBeOnTheScreen();
});

test('asks only for the PIN of the remembered login', async () => {
  const { sockets } = await attemptSignIn(employeeLogin);

  await act(async () => sockets[0].emitClose(4401));

  expect(await screen.findByText('Enter your 4-digit PIN')).toBeOnTheScreen();
  expect(screen.getByText('Juniper Salon & Spa')).toBeOnTheScreen();
});

test('Change returns to the filled-in login form', async () => {
  await renderApp();
  await enterLogin();

  fireEvent.press(screen.getByRole('button', { name: 'Change' }));

  expect(await screen.findByLabelText('Store code')).toHaveDisplayValue('juniper');
});

test('a deep link opened while signed out is followed after sign-in', async () => {
  await renderApp({ routes: { 'POST /auth/login': employeeLogin } });
  act(() => openDeepLink('salonside://requests'));

  await enterLogin();
  await enterPin('4821');

  expect(await screen.findByRole('tab', { name: 'Requests', selected: true })).toBeOnTheScreen();
});
