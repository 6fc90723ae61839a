import { fireEvent, screen } from '@testing-library/react-native';

import { payFixtures } from '../../../../dev/fixtures/pay.fixtures';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { PayBreakdownScreen } from '../../../screens/shared/PayBreakdownScreen';
import { PayDayScreen } from '../../../screens/shared/PayDayScreen';

const { breakdown } = payFixtures;
const selection = { period: 'payPeriod' };

function renderBreakdown(values = {}, options = {}) {
  return renderScreen(<PayBreakdownScreen />, {
    params: selection,
    routes: { 'GET /pay-breakdown': { ...breakdown, ...values } },
    ...options,
  });
}

function renderDay(options = {}) {
  return renderScreen(<PayDayScreen />, {
    params: { selection, day: '2027-01-07' },
    routes: { 'GET /pay-breakdown': breakdown },
    ...options,
  });
}

test('shows the calculation of hourly pay and commission', async () => {
  renderBreakdown();

  expect(await screen.findByText('14h 9m × $18.00')).toBeOnTheScreen();
  expect(screen.getByText('$286.00 × 25%')).toBeOnTheScreen();
});

test('shows a line for each hourly rate', async () => {
  renderBreakdown({
    hourlyLines: [
      { hourlyRate: null, workedMinutes: 60 },
      { hourlyRate: '22.00', workedMinutes: 1800 },
    ],
  });

  expect(await screen.findByText('1h, no rate set\n30h × $22.00')).toBeOnTheScreen();
});

test('opens a day of the same period', async () => {
  const { openedRoutes } = renderBreakdown();

  fireEvent.press(await screen.findByText('Thu, Jan 7'));

  expect(openedRoutes).toEqual([{ name: 'PayDay', params: { selection, day: '2027-01-07' } }]);
});

test('lists the punches of a single day directly', async () => {
  renderBreakdown({ period: 'today', days: breakdown.days.slice(0, 1) });

  expect(await screen.findByText('9:02 AM – now')).toBeOnTheScreen();
  expect(screen.queryByText('By day')).not.toBeOnTheScreen();
});

test('names the employee for a manager', async () => {
  renderBreakdown({}, { role: 'manager', params: { ...selection, userId: breakdown.person.id } });

  expect(await screen.findByText('Maya Chen')).toBeOnTheScreen();
});

test('says when the period has no hours or sales', async () => {
  renderBreakdown({ days: [], hourlyLines: [], commissionLines: [] });

  expect(await screen.findByText('No hours or sales')).toBeOnTheScreen();
});

test('a day lists its punch, receipt and bonus', async () => {
  renderDay();

  expect(await screen.findByText('$246.00')).toBeOnTheScreen();
  for (const text of ['9:00 AM – 5:30 PM', 'Women’s Cut', 'New Year retail push']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('a manager opens the timecards from a punch', async () => {
  const { openedRoutes } = renderDay({ role: 'manager' });

  fireEvent.press(await screen.findByText('9:00 AM – 5:30 PM'));

  expect(openedRoutes).toEqual([
    { name: 'Timecards', params: { userId: breakdown.person.id, date: '2027-01-07' } },
  ]);
});
