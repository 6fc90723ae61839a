import { fireEvent, screen } from '@testing-library/react-native';

import { buildRequest } from '../../../../dev/fixtures/schedule.fixtures';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { createErrorResponse } from '../../../../dev/testing/stubApi';
import { RequestsScreen } from '../RequestsScreen';

function renderRequests(items = [buildRequest()], isOnline = true) {
  return renderScreen(<RequestsScreen />, { isOnline, routes: { 'GET /time-off': { items } } });
}

function cancelRequest() {
  fireEvent.press(screen.getByRole('button', { name: 'Cancel request for Sat, Jan 9' }));
  fireEvent.press(screen.getByRole('button', { name: 'Yes, cancel it' }));
}

test('shows the new status after a cancellation', async () => {
  const { stub } = renderRequests();
  await screen.findByText('Pending');
  const cancelled = buildRequest({ status: 'cancelled' });
  stub({ 'POST /time-off/:id/cancel': cancelled, 'GET /time-off': { items: [cancelled] } });

  cancelRequest();

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});

test('explains a cancellation that came too late', async () => {
  const { stub } = renderRequests();
  await screen.findByText('Pending');
  stub({ 'POST /time-off/:id/cancel': createErrorResponse(409, 'time_off_not_pending') });

  cancelRequest();

  expect(
    await screen.findByText('Your manager has already answered this request.'),
  ).toBeOnTheScreen();
});

test('offers no cancellation of an answered request', async () => {
  renderRequests([buildRequest({ status: 'approved', decidedByName: 'Dana Reyes' })]);

  await screen.findByText('Answered by Dana Reyes');

  expect(screen.queryByText('Cancel request')).toBeNull();
});

test('disables New request while offline', async () => {
  renderRequests([], false);

  await screen.findByText('No requests yet');

  expect(screen.getByRole('button', { name: 'New request' })).toBeDisabled();
});
