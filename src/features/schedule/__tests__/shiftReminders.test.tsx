import { act, waitFor } from '@testing-library/react-native';

import { buildShift, buildUpcomingShift } from '../../../../dev/fixtures/schedule.fixtures';
import { createFakePush } from '../../../../dev/testing/fakes/fakePush';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { runSignOutCleanups } from '../../auth/signOutCleanups';
import { createReminderScheduler } from '../reminderScheduler';
import { useShiftReminders } from '../useShiftReminders';

const SHIFT_ID = buildShift().id;

function ShiftReminders() {
  useShiftReminders();
  return null;
}

async function renderWithOneReminder() {
  const rendered = renderScreen(<ShiftReminders />, {
    routes: {
      'GET /shifts/upcoming': { items: [buildUpcomingShift()] },
      'GET /me/notification-preferences': { items: [{ type: 'shiftReminder', enabled: true }] },
    },
  });
  await waitFor(() => expect(rendered.services.push.reminders).toHaveLength(1));
  return { ...rendered, push: rendered.services.push };
}

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-01-08T14:41:00-05:00') });
});

test('schedules a reminder under the id of its shift', async () => {
  const { push } = await renderWithOneReminder();

  expect(push.reminders).toEqual([
    {
      title: 'Your shift starts at 10:00 AM',
      body: 'Sat, Jan 9, 10:00 AM – 6:00 PM',
      triggerAt: Date.parse('2027-01-09T14:00:00Z'),
      data: {
        notificationId: SHIFT_ID,
        type: 'shiftReminder',
        resourceId: SHIFT_ID,
        date: '2027-01-09',
      },
    },
  ]);
});

test('moves the reminder when its shift changes', async () => {
  const { push, stub, emitServerEvent } = await renderWithOneReminder();
  const movedShift = buildUpcomingShift({ remindAt: '2027-01-09T11:00:00-05:00' });

  stub({ 'GET /shifts/upcoming': { items: [movedShift] } });
  emitServerEvent({ type: 'shift.updated' });

  await waitFor(() =>
    expect(push.reminders.map(item => item.triggerAt)).toEqual([
      Date.parse('2027-01-09T16:00:00Z'),
    ]),
  );
});

test('cancels the reminder of a shift deleted while the app was in the background', async () => {
  const { push, stub, emitServerEvent } = await renderWithOneReminder();

  stub({ 'GET /shifts/upcoming': { items: [] } });
  emitServerEvent({ type: 'resync' });

  await waitFor(() => expect(push.reminders).toEqual([]));
});

test('cancels the reminder of a shift moved to within the hour', async () => {
  const { push, stub, emitServerEvent } = await renderWithOneReminder();
  const movedShift = buildUpcomingShift({ remindAt: '2027-01-08T14:00:00-05:00' });

  stub({ 'GET /shifts/upcoming': { items: [movedShift] } });
  emitServerEvent({ type: 'shift.updated' });

  await waitFor(() => expect(push.reminders).toEqual([]));
});

test('cancels reminders when the preference is turned off', async () => {
  const { push, stub, emitServerEvent } = await renderWithOneReminder();

  stub({
    'GET /me/notification-preferences': { items: [{ type: 'shiftReminder', enabled: false }] },
  });
  emitServerEvent({ type: 'resync' });

  await waitFor(() => expect(push.reminders).toEqual([]));
});

test('cancels reminders at sign-out', async () => {
  const { push } = await renderWithOneReminder();

  await act(runSignOutCleanups);

  expect(push.reminders).toEqual([]);
});

test('schedules nothing for shifts that arrive after sign-out', async () => {
  const push = createFakePush();
  const scheduler = createReminderScheduler(push);
  await scheduler.stopReminders();

  await scheduler.reconcileReminders([buildUpcomingShift()]);

  expect(push.reminders).toEqual([]);
});

test('recovers after the system rejects a reminder', async () => {
  const push = createFakePush();
  const scheduler = createReminderScheduler(push);
  jest.spyOn(push, 'scheduleReminder').mockRejectedValueOnce(new Error('Injected failure'));
  await scheduler.reconcileReminders([buildUpcomingShift()]);

  await scheduler.reconcileReminders([buildUpcomingShift()]);

  expect(await push.listReminderIds()).toEqual([SHIFT_ID]);
});
