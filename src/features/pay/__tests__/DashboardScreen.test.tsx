import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { authFixtures } from '../../../../dev/fixtures/auth.fixtures';
import { payFixtures } from '../../../../dev/fixtures/pay.fixtures';
import { receiptFixtures } from '../../../../dev/fixtures/receipts.fixtures';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { createErrorResponse, PENDING_RESPONSE } from '../../../../dev/testing/stubApi';
import { DashboardScreen } from '../../../screens/employee/DashboardScreen';
import { MyEarningsScreen } from '../../../screens/manager/MyEarningsScreen';

const { dashboard } = payFixtures;
const CLOSED_PERIOD = {
  ...dashboard,
  startDate: '2026-12-21',
  endDate: '2027-01-03',
  previousDate: '2026-12-20',
  nextDate: '2027-01-04',
  isFinal: true,
  closedAt: '2027-01-05T10:00:00-05:00',
  estimatedPay: '1500.00',
};

function createRoutes(routes) {
  return {
    'GET /dashboard': ({ query }) => (query.date ? CLOSED_PERIOD : dashboard),
    'GET /receipts': receiptFixtures.page,
    'GET /notifications/unread-count': PENDING_RESPONSE,
    ...routes,
  };
}

function renderDashboard(routes = {}) {
  return renderScreen(<DashboardScreen />, { routes: createRoutes(routes) });
}

function renderDashboardWith(values) {
  return renderDashboard({ 'GET /dashboard': { ...dashboard, ...values } });
}

async function showPreviousPayPeriod() {
  fireEvent.press(screen.getByRole('radio', { name: 'Pay period' }));
  await screen.findByText('$401.20');
  fireEvent.press(screen.getByRole('button', { name: 'Previous pay period' }));
  await screen.findByText('$1,500.00');
}

test('shows the estimate with sales, commission, hours and tips', async () => {
  renderDashboard();

  expect(await screen.findByText('$401.20')).toBeOnTheScreen();
  for (const text of ['Estimate', '$286.00', '$71.50', '14h 9m', 'Plus $30.00 in tips']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('lists the sales with their commission before the figures have loaded', async () => {
  renderDashboard({ 'GET /dashboard': PENDING_RESPONSE });

  expect(await screen.findByText('+$53.50')).toBeOnTheScreen();
});

test('requests the figures and the sales of the selected period', async () => {
  const { getRequests } = renderDashboard();

  await showPreviousPayPeriod();

  const expectedQuery = { period: 'payPeriod', date: '2027-01-03' };
  expect(getRequests('GET /dashboard').at(-1).query).toEqual(expectedQuery);
  expect(getRequests('GET /receipts').at(-1).query).toMatchObject(expectedQuery);
});

test('shows a closed pay period as final', async () => {
  renderDashboard();

  await showPreviousPayPeriod();

  expect(screen.getByText('Final pay')).toBeOnTheScreen();
  expect(screen.queryByText('Estimate')).not.toBeOnTheScreen();
});

test('returns to the current period from its cache', async () => {
  renderDashboard();
  await showPreviousPayPeriod();

  fireEvent.press(screen.getByRole('button', { name: 'Next pay period' }));

  expect(screen.getByText('$401.20')).toBeOnTheScreen();
});

test('cannot step past the current period', async () => {
  renderDashboard();
  await screen.findByText('$401.20');

  expect(screen.getByRole('button', { name: 'Next day' })).toBeDisabled();
});

test('shows the clock-in and the end of the shift', async () => {
  renderDashboard();

  expect(
    await screen.findByText('On the clock since 9:02 AM · shift ends 5:00 PM'),
  ).toBeOnTheScreen();
});

test('warns about an entry that has been open for over 16 hours', async () => {
  renderDashboardWith({ clock: { ...dashboard.clock, isOverlong: true }, flaggedTimecardCount: 1 });

  expect(await screen.findByText('Did you miss a clock-out?')).toBeOnTheScreen();
});

test('says that flagged hours may change', async () => {
  renderDashboardWith({ flaggedTimecardCount: 2 });

  expect(await screen.findByText(/^2 timecards awaiting a manager’s review/)).toBeOnTheScreen();
});

test('says when the pay rate is not set', async () => {
  renderDashboardWith({ isRateMissing: true });

  expect(await screen.findByText('Pay rate not set')).toBeOnTheScreen();
});

test('lists an adjustment with its cause', async () => {
  const adjustment = {
    id: '1',
    date: '2027-01-08',
    amount: '-12.50',
    cause: 'Receipt #4011 voided',
    sourceStartDate: '2026-12-07',
    sourceEndDate: '2026-12-20',
  };
  renderDashboardWith({ adjustments: [adjustment] });

  expect(await screen.findByText('Receipt #4011 voided')).toBeOnTheScreen();
  expect(screen.getByText('−$12.50')).toBeOnTheScreen();
});

test('says when the period has no sales', async () => {
  renderDashboard({ 'GET /receipts': { items: [], nextCursor: null } });

  expect(await screen.findByText('No sales in this period')).toBeOnTheScreen();
});

test('loads the figures again after a failure', async () => {
  const { stub } = renderDashboard({
    'GET /dashboard': createErrorResponse(500, 'internal_error'),
  });
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  stub({ 'GET /dashboard': dashboard });

  fireEvent.press(retryButton);

  expect(await screen.findByText('$401.20')).toBeOnTheScreen();
});

test('offers one retry for both the figures and the sales', async () => {
  const failure = createErrorResponse(500, 'internal_error');
  const { stub } = renderDashboard({ 'GET /dashboard': failure, 'GET /receipts': failure });
  await waitFor(() => expect(screen.queryByText('Your sales')).not.toBeOnTheScreen());
  stub(createRoutes({}));

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('$401.20')).toBeOnTheScreen();
  expect(await screen.findByText('+$53.50')).toBeOnTheScreen();
});

test('opens the breakdown of the selected period', async () => {
  const { openedRoutes } = renderDashboard();
  await showPreviousPayPeriod();

  fireEvent.press(screen.getByText('See breakdown'));

  expect(openedRoutes).toEqual([
    { name: 'PayBreakdown', params: { period: 'payPeriod', date: '2027-01-03' } },
  ]);
});

test('refreshes each minute while on the clock', async () => {
  const { stub } = renderDashboard();
  await screen.findByText('$401.20');
  stub({ 'GET /dashboard': { ...dashboard, estimatedPay: '401.50' } });

  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(await screen.findByText('$401.50')).toBeOnTheScreen();
});

test('My earnings requests only the sales of the manager', async () => {
  const { getRequests } = renderScreen(<MyEarningsScreen />, {
    role: 'manager',
    routes: createRoutes({}),
  });
  await screen.findByText('$401.20');

  expect(getRequests('GET /receipts')[0].query.employeeId).toBe(authFixtures.manager.id);
});
