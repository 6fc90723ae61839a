import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { authFixtures } from '../../../../dev/fixtures/auth.fixtures';
import { receiptFixtures } from '../../../../dev/fixtures/receipts.fixtures';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { SalesScreen } from '../../../screens/manager/SalesScreen';

const DEFAULT_DATES = { startDate: '2026-10-11', endDate: '2027-01-08' };

function renderSales(page: object = receiptFixtures.page, params?: object) {
  const rendered = renderScreen(<SalesScreen />, {
    role: 'manager',
    params,
    routes: { 'GET /receipts': page, 'GET /employees': { items: [authFixtures.employee] } },
  });
  const expectLastQuery = (expectedQuery: object) =>
    waitFor(() =>
      expect(rendered.getRequests('GET /receipts').at(-1)?.query).toEqual(expectedQuery),
    );
  return { ...rendered, expectLastQuery };
}

async function pressControl(role: 'button' | 'radio', name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

test('opens a receipt from its row', async () => {
  const { openedRoutes } = renderSales();

  await pressControl('button', /#4182 · Balayage \+1/);

  expect(openedRoutes).toEqual([
    { name: 'ReceiptDetail', params: { receiptId: receiptFixtures.detail.id } },
  ]);
});

test('searches a customer within the last 90 days', async () => {
  const { expectLastQuery } = renderSales();

  fireEvent.changeText(screen.getByRole('searchbox'), ' Zoë ');

  await expectLastQuery({ ...DEFAULT_DATES, customer: 'Zoë' });
});

test('searches a number across all dates', async () => {
  const { expectLastQuery } = renderSales();

  fireEvent.changeText(screen.getByRole('searchbox'), '#4182');

  await expectLastQuery({ number: 4182 });
});

test('filters by employee', async () => {
  const { expectLastQuery } = renderSales();

  await pressControl('button', /^Employee/);
  await pressControl('radio', /Maya Chen/);

  await expectLastQuery({ ...DEFAULT_DATES, employeeId: authFixtures.employee.id });
});

test('filters by custom dates', async () => {
  const { expectLastQuery } = renderSales();

  await pressControl('button', /^Dates/);
  await pressControl('radio', 'Choose dates…');
  await pressControl('button', /^From/);
  fireEvent.changeText(screen.getByLabelText('From picker'), '2027-01-03');
  await pressControl('button', 'Apply');

  await expectLastQuery({ startDate: '2027-01-03', endDate: '2027-01-08' });
});

test('starts from the dates of its route', async () => {
  renderSales(receiptFixtures.page, { startDate: '2027-01-08', endDate: '2027-01-08' });

  expect(await screen.findByRole('button', { name: 'Dates, Today' })).toBeOnTheScreen();
  await screen.findByText(/#4182/);
});

test('offers to widen an empty search to all time', async () => {
  const { expectLastQuery } = renderSales({ items: [], nextCursor: null });

  await pressControl('button', 'Search all time');

  await expectLastQuery({ startDate: '2000-01-01', endDate: '2027-01-08' });
});
