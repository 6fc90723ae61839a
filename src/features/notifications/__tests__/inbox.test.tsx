import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { notificationFixtures } from '../../../../dev/fixtures/notifications.fixtures';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { NotificationsScreen } from '../../../screens/shared/NotificationsScreen';
import { useDeepLinkStore } from '../../../stores/deepLink.store';
import { NotificationBell } from '../components/NotificationBell';

const { approval, message, reminder } = notificationFixtures;

function renderInbox(items, options = {}) {
  return renderScreen(<NotificationsScreen />, {
    routes: {
      'GET /notifications': { items, nextCursor: null },
      'GET /notifications/unread-count': { count: items.filter(item => !item.readAt).length },
      'POST /notifications/:id/read': null,
      'POST /notifications/read-all': null,
    },
    ...options,
  });
}

test('the bell announces the unread count', async () => {
  renderScreen(<NotificationBell />, {
    routes: { 'GET /notifications/unread-count': { count: 3 } },
  });

  expect(await screen.findByRole('button', { name: 'Notifications, 3 unread' })).toBeOnTheScreen();
});

test('labels only unread notifications as unread', async () => {
  renderInbox([message, reminder]);

  expect(await screen.findByRole('button', { name: /^Unread/ })).toHaveTextContent(
    /Message from Dana Reyes/,
  );
});

test('a tap marks the notification as read', async () => {
  const { getRequests } = renderInbox([message]);

  fireEvent.press(await screen.findByText(message.title));

  await waitFor(() =>
    expect(getRequests(`POST /notifications/${message.id}/read`)).toHaveLength(1),
  );
});

test('a tap opens its screen while offline', async () => {
  renderInbox([reminder], { isOnline: false });

  fireEvent.press(await screen.findByText(reminder.title));

  expect(useDeepLinkStore.getState().pendingUrl).toBe('salonside://schedule?date=2027-01-08');
});

test('Mark all read covers only the selected category', async () => {
  const { getRequests } = renderInbox([approval], { role: 'manager' });

  fireEvent.press(await screen.findByRole('button', { name: 'Mark all read' }));

  await waitFor(() =>
    expect(getRequests('POST /notifications/read-all')).toMatchObject([
      { query: { category: 'updates' } },
    ]),
  );
});

test('disables Mark all read while offline', async () => {
  renderInbox([message], { isOnline: false });

  expect(await screen.findByRole('button', { name: 'Mark all read' })).toBeDisabled();
});

test('requests sales only when a manager selects Sales', async () => {
  const { getRequests } = renderInbox([], { role: 'manager' });
  await screen.findByText('Nothing new');

  fireEvent.press(screen.getByRole('radio', { name: 'Sales' }));

  await screen.findByText('No sales here yet');
  expect(getRequests('GET /notifications').map(({ query }) => query.category)).toEqual([
    'updates',
    'sales',
  ]);
});

test('an employee has no Sales category', async () => {
  renderInbox([]);

  await screen.findByText('Nothing new');

  expect(screen.queryByRole('radio', { name: 'Sales' })).toBeNull();
});

test('shows a type that a newer server added', async () => {
  renderInbox([{ ...message, type: 'futureType' }]);

  expect(await screen.findByText(message.body)).toBeOnTheScreen();
});
