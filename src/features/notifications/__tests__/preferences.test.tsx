import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '../../../../dev/testing/fakeServices';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { createErrorResponse, PENDING_RESPONSE } from '../../../../dev/testing/stubApi';
import { NotificationPreferencesScreen } from '../../../screens/shared/NotificationPreferencesScreen';

const SAVE_ROUTE = 'PUT /me/notification-preferences/shiftReminder';

function renderPreferences({
  saveResponse = PENDING_RESPONSE,
  permission = 'granted',
  isOnline = true,
} = {}) {
  const services = createFakeServices();
  Object.assign(services.push, { permission });
  return renderScreen(<NotificationPreferencesScreen />, {
    services,
    isOnline,
    routes: {
      'GET /me/notification-preferences': { items: [{ type: 'shiftReminder', enabled: true }] },
      [SAVE_ROUTE]: saveResponse,
    },
  });
}

function findSwitch() {
  return screen.findByRole('switch', { name: /Shift reminders/ });
}

test('a switch saves its new value', async () => {
  const { getRequests } = renderPreferences();

  fireEvent.press(await findSwitch());

  await waitFor(() =>
    expect(getRequests(SAVE_ROUTE)).toMatchObject([{ body: { enabled: false } }]),
  );
});

test('a switch moves before the server responds', async () => {
  renderPreferences();

  fireEvent.press(await findSwitch());

  expect(await screen.findByRole('switch', { checked: false })).toBeOnTheScreen();
});

test('a switch reverts when the save fails', async () => {
  renderPreferences({ saveResponse: createErrorResponse(500, 'internal_error') });

  fireEvent.press(await findSwitch());

  await screen.findByText('Something went wrong. Please try again.');
  expect(await screen.findByRole('switch', { checked: true })).toBeOnTheScreen();
});

test('disables the switches while offline', async () => {
  renderPreferences({ isOnline: false });

  expect(await findSwitch()).toBeDisabled();
});

test('requests the permission only after a tap on the prompt', async () => {
  const { services } = renderPreferences({ permission: 'undetermined' });
  const prompt = await screen.findByRole('button', { name: /Turn on notifications/ });
  expect(services.push.permission).toBe('undetermined');

  await act(async () => fireEvent.press(prompt));

  expect(services.push.permission).toBe('granted');
});

test('a denied permission links to the system settings', async () => {
  const { services } = renderPreferences({ permission: 'denied' });

  fireEvent.press(await screen.findByRole('button', { name: /Open Settings/ }));

  expect(services.permissions.openSettingsCount).toBe(1);
});

test('removes the settings link on return from granting the permission', async () => {
  const { services } = renderPreferences({ permission: 'denied' });
  await screen.findByRole('button', { name: /Open Settings/ });

  focusManager.setFocused(false);
  services.push.permission = 'granted';
  focusManager.setFocused(true);

  await waitFor(() => expect(screen.queryByRole('button', { name: /Open Settings/ })).toBeNull());
});
