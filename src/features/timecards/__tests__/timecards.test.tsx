import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { payrollFixtures } from '../../../../dev/fixtures/payroll.fixtures';
import { pressButton } from '../../../../dev/testing/interactions';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { createErrorResponse, PENDING_RESPONSE } from '../../../../dev/testing/stubApi';
import { TimecardDetailScreen } from '../../../screens/shared/TimecardDetailScreen';
import { TimecardsScreen } from '../../../screens/shared/TimecardsScreen';
import { getNotificationLink } from '../../notifications/notificationLinks';

const { timecards } = payrollFixtures;
const [flagged, corrected] = timecards.items;
const openEntry = { ...flagged, clockOut: null, flag: 'none' };

function renderList(values = {}, options = {}) {
  return renderScreen(<TimecardsScreen />, {
    role: 'manager',
    routes: { 'GET /timecards': { ...timecards, ...values }, 'GET /employees': { items: [] } },
    ...options,
  });
}

function renderDetail(timecard, options = {}) {
  return renderScreen(<TimecardDetailScreen />, {
    role: 'manager',
    params: { timecardId: timecard.id },
    routes: {
      'GET /timecards': { ...timecards, items: [timecard] },
      'PUT /timecards/:id': timecard,
      'POST /timecards/:id/:action': timecard,
    },
    ...options,
  });
}

async function pickTime(label, time) {
  await pressButton(new RegExp(`^${label},`));
  fireEvent.changeText(screen.getByLabelText(`${label} picker`), time);
}

async function submitWithReason(submitLabel) {
  fireEvent.changeText(screen.getByLabelText('Reason'), 'Checked with Maya');
  await pressButton(submitLabel);
}

describe('list', () => {
  test('flagged timecards precede newer ones', async () => {
    renderList();

    const [firstRow, secondRow] = await screen.findAllByRole('button', { name: /Maya Chen/ });

    expect(firstRow).toHaveTextContent(/Needs review/);
    expect(secondRow).toHaveTextContent(/9:00 AM – 5:00 PM/);
  });

  test('an overnight timecard names the day on which it ends', async () => {
    renderList();

    expect(await screen.findByRole('button', { name: /Overnight/ })).toHaveTextContent(
      /10:00 AM – Tue 9:00 AM/,
    );
  });

  test('a flagged timecard of another period is listed', async () => {
    renderList({ items: [], flaggedOutsidePeriod: [flagged] });

    expect(await screen.findByText('To check in other periods')).toBeOnTheScreen();
  });

  test('an employee cannot add a timecard', async () => {
    renderList({}, { role: 'employee' });

    expect(await screen.findByText('31h worked')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add timecard' })).toBeNull();
  });
});

describe('detail', () => {
  test('the history shows the original times and the correction’s reason', async () => {
    renderDetail(corrected);

    expect(await screen.findByText('Jan 7, 9:40 AM – 5:00 PM')).toBeOnTheScreen();
    expect(screen.getByText('“Register was down”')).toBeOnTheScreen();
  });

  test('an employee has no actions', async () => {
    renderDetail(flagged, { role: 'employee' });

    expect(await screen.findByText(/Tell your manager when you left/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Correct|Confirm|Delete/ })).toBeNull();
  });

  test.each(['Correct', 'Confirm', 'Delete'])('%s is disabled offline', async name => {
    renderDetail(flagged, { isOnline: false });

    expect(await screen.findByRole('button', { name })).toBeDisabled();
  });

  test('a flagged timecard without a clock-out cannot be confirmed', async () => {
    renderDetail({ ...flagged, clockOut: null });

    expect(await screen.findByRole('button', { name: 'Correct' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Confirm' })).toBeNull();
  });

  test.each([
    ['Confirm', 'Confirm hours', 'confirm', 'Timecard confirmed'],
    ['Delete', 'Delete timecard', 'delete', 'Timecard deleted'],
  ])('%s sends the reason', async (buttonName, submitLabel, action, successMessage) => {
    const { getRequests } = renderDetail(flagged);

    await pressButton(buttonName);
    await submitWithReason(submitLabel);

    await screen.findByText(successMessage);
    expect(getRequests(`POST /timecards/${flagged.id}/${action}`)).toMatchObject([
      { body: { reason: 'Checked with Maya' } },
    ]);
  });
});

describe('correction', () => {
  test('a flagged timecard requires a new clock-out and a reason', async () => {
    renderDetail(flagged);

    await pressButton('Correct');
    await pressButton('Save correction');

    expect(await screen.findByText('Choose a time')).toBeOnTheScreen();
    expect(screen.getByText('Enter a reason')).toBeOnTheScreen();
  });

  test('unchanged times are rejected', async () => {
    renderDetail(corrected);

    await pressButton('Correct');
    await submitWithReason('Save correction');

    expect(await screen.findByText('Change the day or a time')).toBeOnTheScreen();
  });

  test('a new clock-in leaves an open entry without a clock-out', async () => {
    const { getRequests } = renderDetail(openEntry);

    await pressButton('Correct');
    await pickTime('Clock-in', '09:30');
    await submitWithReason('Save correction');

    await screen.findByText('Timecard corrected');
    expect(getRequests('PUT /timecards/:id').map(({ body }) => body)).toEqual([
      { date: '2027-01-04', startTime: '09:30', reason: 'Checked with Maya' },
    ]);
  });

  test('a clock-out before the clock-in is shown as overnight', async () => {
    renderDetail(corrected);

    await pressButton('Correct');
    await pickTime('Clock-out', '02:00');

    expect(await screen.findByText('Overnight: ends on Friday, Jan 8')).toBeOnTheScreen();
  });

  test('an overlap is shown in the form', async () => {
    const { stub } = renderDetail(corrected);
    stub({ 'PUT /timecards/:id': createErrorResponse(409, 'timecard_overlap') });

    await pressButton('Correct');
    await pickTime('Clock-out', '18:00');
    await submitWithReason('Save correction');

    expect(await screen.findByText(/^These times overlap/)).toBeOnTheScreen();
  });
});

test.each([
  ['timecardFlagged', 'manager'],
  ['timecardFlagged', 'employee'],
  ['timecardCorrected', 'manager'],
  ['timecardCorrected', 'employee'],
] as const)('a %s notification links a user with role %s to the timecards', (type, role) => {
  const data = { notificationId: 'n1', type, resourceId: 'u1', date: '2027-01-04' };

  expect(getNotificationLink(data, role)).toBe('salonside://timecards?userId=u1&date=2027-01-04');
});

test('a confirmed timecard loses its flag before the refetch answers', async () => {
  const { stub } = renderDetail(flagged);
  await pressButton('Confirm');
  stub({
    'GET /timecards': PENDING_RESPONSE,
    'POST /timecards/:id/:action': { ...flagged, flag: 'none' },
  });

  await submitWithReason('Confirm hours');

  await waitFor(() => expect(screen.queryByText('Needs review')).toBeNull());
});

test('a new timecard that is changed after a lost response is corrected, not added twice', async () => {
  const { getRequests, stub } = renderList({}, { params: { userId: corrected.person.id } });
  stub({ 'POST /timecards': createErrorResponse(504, 'internal_error') });
  await screen.findByText(/9:00 AM – 5:00 PM/);
  await pressButton('Add timecard');
  await pickTime('Clock-in', '09:00');
  await pickTime('Clock-out', '11:00');
  await submitWithReason('Save timecard');
  await waitFor(() => expect(getRequests('POST /timecards')).toHaveLength(1));
  stub({ 'POST /timecards': corrected, 'PUT /timecards/:id': corrected });
  await pickTime('Clock-out', '12:00');

  await pressButton('Save timecard');

  await screen.findByText('Timecard added');
  const firstId = getRequests('POST /timecards')[0].body.id;
  expect(getRequests(`PUT /timecards/${firstId}`)).toMatchObject([{ body: { endTime: '12:00' } }]);
});
