import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { payrollFixtures } from '../../../../dev/fixtures/payroll.fixtures';
import { advanceTime, pressButton } from '../../../../dev/testing/interactions';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { createErrorResponse, PENDING_RESPONSE } from '../../../../dev/testing/stubApi';
import { PayrollScreen } from '../../../screens/manager/PayrollScreen';
import { PayrollRow } from '../../team/components/PayrollRow';

const { current, ended } = payrollFixtures;
const [mayaPay] = ended.rows;
const userId = mayaPay.person.id;
const closed = { ...ended, isFinal: true, closedAt: '2027-01-04T10:00:00-05:00', canClose: false };
const blocked = {
  ...ended,
  canClose: false,
  flaggedTimecardCount: 1,
  rows: [{ ...mayaPay, flaggedTimecardCount: 1 }],
};

function createRoutes(previousPayroll) {
  return {
    'GET /payroll': ({ query }) => {
      if (query.date === undefined) {
        return query.previous ? previousPayroll : current;
      }
      return query.previous ? { ...ended, rows: [] } : previousPayroll;
    },
    'POST /payroll/close': closed,
  };
}

/** Waits for both the selected period and the one before it. */
async function renderLoaded(element, options) {
  const rendered = renderScreen(element, { role: 'manager', ...options });
  await waitFor(() => {
    expect(rendered.getRequests('GET /payroll')).toHaveLength(2);
    expect(rendered.queryClient.isFetching()).toBe(0);
  });
  return rendered;
}

function renderCurrentPeriod(previousPayroll, element = <PayrollScreen />) {
  return renderLoaded(element, { routes: createRoutes(previousPayroll) });
}

function renderPreviousPeriod(payroll) {
  return renderLoaded(<PayrollScreen />, {
    params: { date: '2027-01-03' },
    routes: createRoutes(payroll),
  });
}

test('a person’s row shows hours, each part of the pay, the total and tips', async () => {
  await renderCurrentPeriod(closed);

  expect(await screen.findByRole('button', { name: /Maya Chen/ })).toHaveTextContent(
    /8h\$195\.00\+ \$15\.00 tipsHourly\$160\.00Commission\$10\.00Bonuses\$25\.00/,
  );
});

test('a person’s row opens their pay breakdown', async () => {
  const { openedRoutes } = await renderCurrentPeriod(closed);

  await pressButton(/Maya Chen/);

  expect(openedRoutes).toEqual([
    { name: 'PayBreakdown', params: { period: 'payPeriod', date: '2027-01-04', userId } },
  ]);
});

test('the current period says when it can be closed', async () => {
  await renderCurrentPeriod(closed);

  expect(
    await screen.findByText('You can close this pay period after Sunday, Jan 17.'),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Close pay period' })).toBeNull();
});

test('the notice about an unclosed previous period opens it', async () => {
  await renderCurrentPeriod(ended);

  await pressButton(/Previous period is still open/);

  expect(await screen.findByText('Ended, not closed yet')).toBeOnTheScreen();
});

test('a flagged timecard disables closing and gives the reason', async () => {
  await renderPreviousPeriod(blocked);

  expect(await screen.findByRole('button', { name: 'Close pay period' })).toBeDisabled();
  expect(screen.getByText('Correct or confirm 1 timecard first')).toBeOnTheScreen();
});

test.each([
  [
    '1 timecard to check',
    { flaggedTimecardCount: 1 },
    { name: 'Timecards', params: { userId, date: '2026-12-21' } },
  ],
  [
    'Over 40 hours: 41h',
    { overtimeWeeks: [{ startDate: '2026-12-21', endDate: '2026-12-27', workedMinutes: 2460 }] },
    { name: 'Timecards', params: { userId, date: '2026-12-21' } },
  ],
  [
    'Pay rate not set',
    { isRateMissing: true },
    { name: 'EmployeeForm', params: { employeeId: userId } },
  ],
])('the flag "%s" opens the screen that resolves it', async (title, values, expectedRoute) => {
  const { openedRoutes } = await renderPreviousPeriod({
    ...ended,
    rows: [{ ...mayaPay, ...values }],
  });

  fireEvent.press(await screen.findByText(title));

  expect(openedRoutes).toEqual([expectedRoute]);
});

test('a closed period reports a missing rate in the past tense', async () => {
  await renderPreviousPeriod({
    ...ended,
    isFinal: true,
    rows: [{ ...mayaPay, isRateMissing: true }],
  });

  expect(await screen.findByText('Maya Chen had no salary group')).toBeOnTheScreen();
});

test('confirming closes the period on screen', async () => {
  const { getRequests } = await renderPreviousPeriod(ended);

  await pressButton('Close pay period');
  await pressButton('Close period');

  expect(await screen.findByText('Pay period closed')).toBeOnTheScreen();
  expect(getRequests('POST /payroll/close').map(({ body }) => body)).toEqual([
    { date: '2026-12-21' },
  ]);
});

test('a rejected close shows its cause in the dialog', async () => {
  const { stub } = await renderPreviousPeriod(ended);
  stub({ 'POST /payroll/close': createErrorResponse(409, 'flagged_timecards') });

  await pressButton('Close pay period');
  await pressButton('Close period');

  expect(await screen.findByText(/^A timecard was just flagged/)).toBeOnTheScreen();
});

test('a closed period is final and has no close button', async () => {
  await renderPreviousPeriod(closed);

  expect(await screen.findByText('Final')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Close pay period' })).toBeNull();
});

test.each([
  ['Jan 4 – 17 · In progress', closed],
  ['Dec 21 – Jan 3 · Ready to close', ended],
  ['Dec 21 – Jan 3 · 1 timecard to check', blocked],
])('the Team tab’s row reads "%s"', async (expectedText, previousPayroll) => {
  await renderCurrentPeriod(previousPayroll, <PayrollRow />);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('the Team tab’s row names no period until the previous one is known', async () => {
  const routes = { 'GET /payroll': ({ query }) => (query.previous ? PENDING_RESPONSE() : current) };
  renderScreen(<PayrollRow />, { role: 'manager', routes });

  await advanceTime(1000);

  expect(screen.getByText('Pay periods and timecards')).toBeOnTheScreen();
});
