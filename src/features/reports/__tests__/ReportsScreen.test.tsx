import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { reportFixtures } from '../../../../dev/fixtures/reports.fixtures';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { createErrorResponse } from '../../../../dev/testing/stubApi';
import { ReportsScreen } from '../../../screens/manager/ReportsScreen';

const CSV_TEXT = '"Date","Net sales"\r\n';

function renderReports({ routes = {}, params = {} } = {}) {
  return renderScreen(<ReportsScreen />, {
    role: 'manager',
    params,
    routes: {
      'GET /reports/sales': request =>
        request.query.format === 'csv' ? CSV_TEXT : reportFixtures.sales,
      'GET /reports/payments': reportFixtures.payments,
      ...routes,
    },
  });
}

test('shows the change from the previous range', async () => {
  renderReports();

  expect(await screen.findByText('↑ 8%')).toBeOnTheScreen();
  expect(screen.getByText('vs. $5,155.00 for Jan 3 – 5')).toBeOnTheScreen();
});

test('shows the figure of a tapped bar', async () => {
  renderReports();

  fireEvent.press(await screen.findByTestId('bar-Thu, Jan 7'));

  expect(screen.getByText('Thu, Jan 7 · $0.00')).toBeOnTheScreen();
});

test('shows the details of a tapped payment method', async () => {
  renderReports({ params: { type: 'payments' } });

  fireEvent.press(await screen.findByRole('radio', { name: 'Cash · $1,200.00' }));

  expect(screen.getByText('21.1%')).toBeOnTheScreen();
});

test('shows the details of a tapped ranking bar', async () => {
  renderReports({
    params: { type: 'categories' },
    routes: { 'GET /reports/categories': reportFixtures.categories },
  });

  fireEvent.press(await screen.findByRole('button', { name: 'Hair care · $102.00' }));

  expect(screen.getByText('5.9%')).toBeOnTheScreen();
});

test('summarizes the chart for screen readers', async () => {
  renderReports();

  const name = 'Net sales chart. Highest: Wed, Jan 6 · $3,150.00. Lowest: Thu, Jan 7 · $0.00';
  expect(await screen.findByRole('img', { name })).toBeOnTheScreen();
});

test('shows the remaining columns on request', async () => {
  renderReports();

  fireEvent.press(await screen.findByRole('button', { name: 'All columns' }));

  expect(screen.getByText('$3,200.00')).toBeOnTheScreen();
});

test('keeps the chosen range when the report type changes', async () => {
  const { getRequests } = renderReports();
  fireEvent.press(await screen.findByRole('button', { name: /^Dates/ }));
  fireEvent.press(screen.getByRole('radio', { name: 'Last month' }));

  fireEvent.press(screen.getByRole('radio', { name: 'Payments' }));

  await screen.findByText('By method');
  expect(getRequests('GET /reports/payments')[0].query).toEqual({ preset: 'lastMonth' });
});

test('opens on the report and dates that a link names', async () => {
  const dates = { startDate: '2027-01-06', endDate: '2027-01-08' };

  const { getRequests } = renderReports({ params: { type: 'payments', ...dates } });

  await screen.findByText('By method');
  expect(getRequests('GET /reports/payments')[0].query).toEqual(dates);
});

test('shares the CSV of the dates on screen', async () => {
  const { services } = renderReports();
  await screen.findByText('By day');

  fireEvent.press(screen.getByRole('button', { name: 'Share as CSV' }));

  await waitFor(() => expect(services.fileSharing.sharedFiles).toHaveLength(1));
  expect(services.fileSharing.sharedFiles[0]).toEqual({
    fileName: 'sales_2027-01-06_to_2027-01-08.csv',
    text: expect.stringContaining(CSV_TEXT),
  });
});

test('disables sharing while offline', async () => {
  const { setIsOnline } = renderReports();
  await screen.findByText('By day');

  setIsOnline(false);

  expect(screen.getByRole('button', { name: 'Share as CSV' })).toBeDisabled();
});

test('says what to do when the range has no sales', async () => {
  renderReports({ routes: { 'GET /reports/sales': { ...reportFixtures.payments, rows: [] } } });

  expect(await screen.findByText('No sales on these dates')).toBeOnTheScreen();
});

test('explains a range over five years', async () => {
  renderReports({ routes: { 'GET /reports/sales': createErrorResponse(422, 'range_too_long') } });

  expect(await screen.findByText(/up to 5 years/)).toBeOnTheScreen();
});
