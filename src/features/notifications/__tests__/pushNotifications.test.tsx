import { act, screen, waitFor } from '@testing-library/react-native';

import { authFixtures } from '../../../../dev/fixtures/auth.fixtures';
import { notificationFixtures } from '../../../../dev/fixtures/notifications.fixtures';
import { createFakeServices } from '../../../../dev/testing/fakeServices';
import { renderApp } from '../../../../dev/testing/renderApp';
import { NETWORK_FAILURE } from '../../../../dev/testing/stubApi';
import { signOut, startSession } from '../../auth/session';

const { approval, message, reminder } = notificationFixtures;
const MESSAGE_TAP = { notificationId: message.id, type: 'teamMessage' };
const INBOX_ROUTES = { 'GET /notifications': { items: [message], nextCursor: null } };

function flushEffects() {
  return act(() => jest.advanceTimersByTimeAsync(1000));
}

async function launchAsEmployee(routes = {}) {
  const app = await renderApp({ signedInAs: 'employee', routes: { ...INBOX_ROUTES, ...routes } });
  await screen.findByRole('tab', { name: 'Dashboard' });
  await flushEffects();
  return app;
}

async function emitNotification({ sockets }, id) {
  act(() => {
    sockets[0].acceptConnection();
    sockets[0].emitMessage({ type: 'notification.created', id });
  });
  await flushEffects();
}

test('registers the device token at launch', async () => {
  const { getRequests } = await launchAsEmployee();

  expect(getRequests('PUT /me/device-token')).toMatchObject([
    { body: { token: 'fake-device-token' } },
  ]);
});

test('sign-out deletes the device token on the server', async () => {
  const { getRequests, services } = await launchAsEmployee({ 'DELETE /me/device-token': null });

  await act(() => signOut(services));

  expect(getRequests('DELETE /me/device-token')).toMatchObject([
    { authorization: 'Bearer test-token' },
  ]);
});

test('sign-out unregisters the phone while the server is unreachable', async () => {
  const { services } = await launchAsEmployee({ 'DELETE /me/device-token': NETWORK_FAILURE });

  await act(() => signOut(services));

  expect(services.push.isRegistered).toBe(false);
});

test('shows a notification from the socket as a system notification', async () => {
  const app = await launchAsEmployee({ [`GET /notifications/${message.id}`]: message });

  await emitNotification(app, message.id);

  expect(app.services.push.shownMessages).toEqual([
    {
      title: 'Message from Dana Reyes',
      body: 'The new color line arrives on Monday.',
      data: MESSAGE_TAP,
    },
  ]);
});

test('shows a shift reminder under the id of its shift', async () => {
  const app = await launchAsEmployee({ [`GET /notifications/${reminder.id}`]: reminder });

  await emitNotification(app, reminder.id);

  expect(app.services.push.shownMessages[0].data.notificationId).toBe(reminder.resourceId);
});

test('discards a notification whose response arrives after sign-out', async () => {
  let resolveResponse;
  const response = new Promise(resolve => (resolveResponse = resolve));
  const app = await launchAsEmployee({ [`GET /notifications/${message.id}`]: () => response });
  await emitNotification(app, message.id);

  await act(() => signOut(app.services));
  resolveResponse(message);
  await flushEffects();

  expect(app.services.push.shownMessages).toEqual([]);
});

test('a tap marks its notification as read', async () => {
  const { getRequests, services } = await launchAsEmployee();

  act(() => services.push.emitOpen(MESSAGE_TAP));

  await waitFor(() =>
    expect(getRequests(`POST /notifications/${message.id}/read`)).toHaveLength(1),
  );
});

test('a tap that launched the app opens its screen', async () => {
  const services = createFakeServices();
  services.push.emitOpen(MESSAGE_TAP);

  await renderApp({ signedInAs: 'employee', services, routes: INBOX_ROUTES });

  expect(await screen.findByText(message.body)).toBeOnTheScreen();
});

test('a tap while signed out opens its screen after sign-in', async () => {
  const { services } = await renderApp({ routes: INBOX_ROUTES });
  await screen.findByLabelText('Store code');
  services.push.emitOpen(MESSAGE_TAP);

  const { employee: user, store } = authFixtures;
  await act(() => startSession(services, { token: 'test-token', user, store }));

  expect(await screen.findByText(message.body)).toBeOnTheScreen();
});

test("a tap on a manager's notification opens an employee's own inbox", async () => {
  const { services } = await launchAsEmployee();

  act(() =>
    services.push.emitOpen({
      notificationId: approval.id,
      type: 'approvalRequested',
      resourceId: approval.resourceId,
    }),
  );

  expect(await screen.findByText(message.body)).toBeOnTheScreen();
});
