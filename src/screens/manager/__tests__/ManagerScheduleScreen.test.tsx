import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import {
  buildRequest,
  buildShift,
  buildWeek,
  buildWeekRow,
} from '../../../../dev/fixtures/schedule.fixtures';
import { pickValue, pressButton } from '../../../../dev/testing/interactions';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { createErrorResponse } from '../../../../dev/testing/stubApi';
import { ManagerScheduleScreen } from '../ManagerScheduleScreen';

const SHIFT_LABEL = 'Maya Chen, Sat, Jan 9, 10:00 AM – 6:00 PM';
const EMPTY_DAY_LABEL = 'Maya Chen, Tue, Jan 5, add shift';

async function renderWeek(week = buildWeek()) {
  const rendered = renderScreen(<ManagerScheduleScreen />, {
    role: 'manager',
    routes: {
      'GET /shifts/week': week,
      'GET /time-off/pending': { items: [] },
      'POST /shifts': buildShift(),
      'PUT /shifts/:id': buildShift(),
      'DELETE /shifts/:id': null,
    },
  });
  await screen.findByText('8h scheduled');
  return rendered;
}

async function saveShift() {
  await pressButton('Save shift');
  await waitFor(() => expect(screen.queryByText('Save shift')).toBeNull());
}

test('shows the status and cost of a draft week', async () => {
  await renderWeek();

  expect(screen.getByText('Draft · not visible to staff')).toBeOnTheScreen();
  expect(screen.getByText('$144.00 in hourly pay')).toBeOnTheScreen();
});

test('offers no Publish for a published week', async () => {
  await renderWeek(buildWeek({ published: true }));

  expect(screen.queryByRole('button', { name: 'Publish' })).toBeNull();
});

test('steps back into the year-end week', async () => {
  const { getRequests } = await renderWeek();

  await pressButton('Previous week');

  expect(await screen.findByText('Dec 28 – Jan 3')).toBeOnTheScreen();
  expect(getRequests('GET /shifts/week').at(-1)?.query).toEqual({ date: '2026-12-28' });
});

test('draws approved time off in the grid', async () => {
  const timeOff = [buildRequest({ date: '2027-01-05', status: 'approved' })];
  await renderWeek(buildWeek({ rows: [buildWeekRow({ timeOff })] }));

  const block = screen.getByLabelText(
    'Maya Chen, Tue, Jan 5, Approved time off: 2:00 PM – 5:00 PM',
  );

  expect(within(block).getByText('Off')).toBeOnTheScreen();
});

test('marks a shift that a request overlaps', async () => {
  const timeOff = [buildRequest({ conflictingShifts: [buildShift()] })];

  await renderWeek(buildWeek({ rows: [buildWeekRow({ timeOff })] }));

  expect(screen.getByLabelText(`${SHIFT_LABEL}, overlaps time off`)).toBeOnTheScreen();
});

test('adds the usual shift in two taps', async () => {
  const { getRequests } = await renderWeek();

  await pressButton(EMPTY_DAY_LABEL);
  await saveShift();

  expect(getRequests('POST /shifts')[0]?.body).toMatchObject({
    date: '2027-01-05',
    startTime: '10:00',
    endTime: '18:00',
    note: 'Color bar',
  });
});

test('keeps the note when a recent time is applied to an existing shift', async () => {
  const { getRequests } = await renderWeek();

  await pressButton(SHIFT_LABEL);
  fireEvent.press(screen.getByRole('radio', { name: '12:00 PM – 7:30 PM' }));
  await saveShift();

  expect(getRequests('PUT /shifts/:id')[0]?.body).toMatchObject({
    startTime: '12:00',
    endTime: '19:30',
    note: 'Color bar',
  });
});

test('creates the second part of a split shift', async () => {
  const { getRequests } = await renderWeek();

  await pressButton(SHIFT_LABEL);
  await pressButton('Add another shift this day');
  fireEvent.press(screen.getByRole('radio', { name: '12:00 PM – 7:30 PM' }));
  await saveShift();

  expect(getRequests('POST /shifts')[0]?.body).toMatchObject({ date: '2027-01-09' });
});

test('warns that equal times make a 24-hour shift', async () => {
  await renderWeek();
  await pressButton(EMPTY_DAY_LABEL);

  pickValue('Until', '10:00');

  expect(await screen.findByText(/this is a 24-hour shift/)).toBeOnTheScreen();
});

test('names the shift that a new one overlaps', async () => {
  const { stub } = await renderWeek();
  const message = 'Overlaps the shift on Tue, Jan 5, 9:00 AM – 5:00 PM';
  stub({ 'POST /shifts': createErrorResponse(409, 'shift_overlap', { message }) });

  await pressButton(EMPTY_DAY_LABEL);
  await pressButton('Save shift');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('deletes a shift only after a confirmation', async () => {
  const { getRequests } = await renderWeek();
  await pressButton(SHIFT_LABEL);
  await pressButton('Delete shift');
  expect(getRequests('DELETE /shifts/:id')).toHaveLength(0);

  await pressButton('Yes, delete');

  expect(await screen.findByText('Shift deleted')).toBeOnTheScreen();
});

test('lists only people with a shift as recipients', async () => {
  const person = { id: 'jordan', name: 'Jordan Lee', photoUrl: null };
  await renderWeek(buildWeek({ rows: [buildWeekRow(), buildWeekRow({ person, shifts: [] })] }));

  await pressButton('Publish');

  expect(screen.getByText('1 person with shifts will be notified')).toBeOnTheScreen();
});

test('reports what a copy skipped', async () => {
  const { stub } = await renderWeek();
  const skipped = [{ ...buildShift(), person: buildWeekRow().person, reason: 'inactive' }];
  stub({ 'POST /shifts/copy-week': { copiedCount: 3, skipped } });

  await pressButton('Copy previous week');
  await pressButton('Copy shifts');

  expect(await screen.findByText('3 shifts copied')).toBeOnTheScreen();
  expect(screen.getByText('No longer active')).toBeOnTheScreen();
});

test('disables Publish while offline', async () => {
  const { setIsOnline } = await renderWeek();

  setIsOnline(false);

  expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
});
