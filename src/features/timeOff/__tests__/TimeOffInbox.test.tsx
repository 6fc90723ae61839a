import { screen } from '@testing-library/react-native';

import { buildRequest, buildShift } from '../../../../dev/fixtures/schedule.fixtures';
import { pressButton } from '../../../../dev/testing/interactions';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { createErrorResponse } from '../../../../dev/testing/stubApi';
import { TimeOffInbox } from '../components/TimeOffInbox';

const DECISION_ROUTE = 'POST /time-off/:id/decision';

async function renderInbox(items = [buildRequest()], focusedRequestId?: string) {
  const rendered = renderScreen(
    <TimeOffInbox header={<></>} focusedRequestId={focusedRequestId} />,
    {
      role: 'manager',
      routes: {
        'GET /time-off/pending': { items },
        'GET /time-off': { items: [] },
        [DECISION_ROUTE]: buildRequest({ status: 'approved' }),
      },
    },
  );
  await screen.findByText(`${items.length} waiting`);
  return rendered;
}

test('approves a request without a conflict in one tap', async () => {
  await renderInbox();

  await pressButton('Approve Maya Chen, Sat, Jan 9');

  expect(await screen.findByText('Time off approved')).toBeOnTheScreen();
});

test('warns of the shift that a request overlaps', async () => {
  await renderInbox([buildRequest({ conflictingShifts: [buildShift()] })]);

  expect(screen.getByText('Overlaps a shift: 10:00 AM – 6:00 PM')).toBeOnTheScreen();
});

test.each([
  ['Approve and remove shift', [buildShift().id]],
  ['Approve and keep shift', []],
])('"%s" sends the shift ids %j', async (label, removeShiftIds) => {
  const { getRequests } = await renderInbox([buildRequest({ conflictingShifts: [buildShift()] })]);

  await pressButton('Approve Maya Chen, Sat, Jan 9');
  await pressButton(label);

  await screen.findByText('Time off approved');
  expect(getRequests(DECISION_ROUTE)[0]?.body).toEqual({ decision: 'approved', removeShiftIds });
});

test('names the manager who decided first', async () => {
  const { stub } = await renderInbox();
  stub({
    [DECISION_ROUTE]: createErrorResponse(409, 'already_decided', { decidedByName: 'Marcus Bell' }),
  });

  await pressButton('Decline Maya Chen, Sat, Jan 9');

  expect(await screen.findByText('Already decided by Marcus Bell')).toBeOnTheScreen();
});

test('lists the request of a notification first', async () => {
  await renderInbox([buildRequest(), buildRequest({ id: 'later', date: '2027-01-20' })], 'later');

  expect(screen.getAllByText(/^\w+day, Jan/)[0]).toHaveTextContent('Wednesday, Jan 20');
});

test('disables decisions while offline', async () => {
  const { setIsOnline } = await renderInbox();

  setIsOnline(false);

  expect(screen.getByRole('button', { name: 'Approve Maya Chen, Sat, Jan 9' })).toBeDisabled();
});
