import { fireEvent, screen } from '@testing-library/react-native';

import { todayFixture } from '../../../../dev/fixtures/today.fixtures';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { TodayScreen } from '../../../screens/manager/TodayScreen';

const NEW_STORE = { setup: { hasProducts: false, hasStaff: true, hasReceipts: false } };

function renderToday(changes = {}) {
  return renderScreen(<TodayScreen />, {
    role: 'manager',
    routes: { 'GET /today': { ...todayFixture, ...changes } },
  });
}

test.each([
  [12, '↑ 12% vs. last Friday at this time'],
  [-40, '↓ 40% vs. last Friday at this time'],
  [0, 'Level with last Friday at this time'],
  [null, 'No sales last Friday at this time'],
])('a change of %s reads "%s"', async (changePct, expectedText) => {
  renderToday({ comparison: { ...todayFixture.comparison, changePct } });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test("before the first sale, shows last week's amount instead of a percentage", async () => {
  renderToday({ receiptCount: 0, comparison: { ...todayFixture.comparison, changePct: -100 } });

  expect(await screen.findByText('$500.00 last Friday at this time')).toBeOnTheScreen();
});

test("the chart's text summary lists the hours that have sales", async () => {
  renderToday();

  expect(
    await screen.findByLabelText('Sales by hour. 1:00 PM: $360.00, 2:00 PM: $200.00'),
  ).toBeOnTheScreen();
});

test('a receipt event refetches gross sales', async () => {
  const { stub, emitServerEvent } = renderToday();
  await screen.findByText('$560.00');
  stub({ 'GET /today': { ...todayFixture, grossSales: '645.00' } });

  emitServerEvent({ type: 'receipt.created' });

  expect(await screen.findByText('$645.00')).toBeOnTheScreen();
});

test("figures cached yesterday keep yesterday's date", async () => {
  renderToday({ date: '2027-01-07' });

  expect(await screen.findByText('Thursday, January 7')).toBeOnTheScreen();
});

test("a top staff row opens that person's sales of the day", async () => {
  const { openedRoutes } = renderToday();

  fireEvent.press(await screen.findByRole('button', { name: 'Jordan Lee, $340.00 in sales' }));

  const employeeId = todayFixture.topStaff[0].employee.id;
  expect(openedRoutes).toEqual([
    { name: 'Sales', params: { startDate: '2027-01-08', endDate: '2027-01-08', employeeId } },
  ]);
});

test('Show all expands top staff beyond three', async () => {
  const topStaff = ['Ana', 'Bo', 'Cy', 'Di'].map(name => ({
    ...todayFixture.topStaff[0],
    employee: { id: name, name, photoUrl: null },
  }));
  renderToday({ topStaff });
  const showAllButton = await screen.findByRole('button', { name: 'Show all 4' });
  expect(screen.queryByText('Di')).toBeNull();

  fireEvent.press(showAllButton);

  expect(screen.getByText('Di')).toBeOnTheScreen();
});

test('a clock-in from an earlier day shows its date', async () => {
  renderToday({
    onTheClock: [{ ...todayFixture.onTheClock[0], clockIn: '2027-01-07T09:02:00-05:00' }],
  });

  fireEvent.press(await screen.findByText('On the clock'));

  expect(screen.getByText('Since Jan 7, 9:02 AM')).toBeOnTheScreen();
});

test('a store without any receipt sees its setup progress instead of sales', async () => {
  renderToday(NEW_STORE);

  expect(await screen.findByText('1 of 3 done')).toBeOnTheScreen();
  expect(screen.queryByText('Gross sales')).toBeNull();
});

test.each([
  ['Add your products', 'Catalog'],
  ['Connect the register', 'StoreSettings'],
])('the setup step "%s" opens %s', async (title, routeName) => {
  const { openedRoutes } = renderToday(NEW_STORE);

  fireEvent.press(await screen.findByText(title));

  expect(openedRoutes).toEqual([{ name: routeName }]);
});

test('a probable missed clock-out leads to that timecard', async () => {
  const [maya] = todayFixture.onTheClock;
  const { openedRoutes } = renderToday({
    onTheClock: [{ ...maya, clockIn: '2027-01-07T09:02:00-05:00', isFlagged: true }],
  });

  fireEvent.press(await screen.findByText('Did Maya Chen miss a clock-out?'));

  expect(openedRoutes).toMatchObject([
    { name: 'Timecards', params: { userId: maya.employee.id, date: '2027-01-07' } },
  ]);
});
