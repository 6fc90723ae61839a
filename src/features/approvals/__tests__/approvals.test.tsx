import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { approvalFixtures } from '../../../../dev/fixtures/approvals.fixtures';
import { pressButton } from '../../../../dev/testing/interactions';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { createErrorResponse, PENDING_RESPONSE } from '../../../../dev/testing/stubApi';
import { ApprovalDetailScreen } from '../../../screens/manager/ApprovalDetailScreen';
import { ApprovalsScreen } from '../../../screens/manager/ApprovalsScreen';

const { pending, approved } = approvalFixtures;
const approvedBySam = { ...approved, decidedBy: 'sam-id', decidedByName: 'Sam Okafor' };
const DECISION_ROUTE = `POST /approvals/${pending.id}/decision`;

function renderList({ items = [pending], decisionResponse = approved, isOnline = true } = {}) {
  return renderScreen(<ApprovalsScreen />, {
    role: 'manager',
    isOnline,
    routes: { 'GET /approvals': { items, nextCursor: null }, [DECISION_ROUTE]: decisionResponse },
  });
}

function renderDetail(approval, pendingItems = []) {
  return renderScreen(<ApprovalDetailScreen />, {
    role: 'manager',
    params: { approvalId: approval.id },
    routes: {
      [`GET /approvals/${approval.id}`]: approval,
      'GET /approvals': { items: pendingItems, nextCursor: null },
    },
  });
}

async function addNote(text) {
  await pressButton('Add a note');
  fireEvent.changeText(screen.getByLabelText('Note'), text);
  await pressButton('Close');
}

test('a card shows the employee, time, product and both prices', async () => {
  renderList();

  await screen.findByText('Balayage');

  for (const text of ['Jordan Lee', '2:39 PM · Receipt #4184', '$140.00', '$165.00', '$25 under']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('a card from an earlier day shows its date', async () => {
  renderList({ items: [{ ...pending, createdAt: '2027-01-07T18:05:00-05:00' }] });

  expect(await screen.findByText('Yesterday, 6:05 PM · Receipt #4184')).toBeOnTheScreen();
});

test('a card warns that a decline covers every line of its receipt', async () => {
  renderList({ items: [{ ...pending, receiptPendingCount: 2 }] });

  expect(await screen.findByText(/^2 items on this receipt need approval/)).toBeOnTheScreen();
});

test('Approve sends no note by default', async () => {
  const { getRequests } = renderList();

  await pressButton('Approve Balayage');

  await screen.findByText('Approved. Receipt #4184 is complete.');
  expect(getRequests(DECISION_ROUTE)).toMatchObject([
    { body: { decision: 'approved', note: null } },
  ]);
});

test('Decline sends the trimmed note', async () => {
  const { getRequests } = renderList({ decisionResponse: PENDING_RESPONSE });
  await addNote('  Offer 165 ');

  await pressButton('Decline Balayage');

  await waitFor(() =>
    expect(getRequests(DECISION_ROUTE)).toMatchObject([
      { body: { decision: 'declined', note: 'Offer 165' } },
    ]),
  );
});

test('a failed decision keeps the note', async () => {
  renderList({ decisionResponse: createErrorResponse(500, 'internal_error') });
  await addNote('Offer 165');

  await pressButton('Decline Balayage');

  await screen.findByText('Something went wrong. Please try again.');
  expect(screen.getByText('“Offer 165”')).toBeOnTheScreen();
});

test('disables Decline while an approval is in flight', async () => {
  renderList({ decisionResponse: PENDING_RESPONSE });

  await pressButton('Approve Balayage');

  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Decline Balayage' })).toBeDisabled(),
  );
});

test('a decided card has no buttons before the list is refetched', async () => {
  const { stub } = renderList();
  await screen.findByText('Balayage');
  stub({ 'GET /approvals': PENDING_RESPONSE });

  await pressButton('Approve Balayage');

  await screen.findByText('Approved by you');
  expect(screen.queryByRole('button', { name: 'Decline Balayage' })).toBeNull();
});

test('a conflict names the manager who decided first', async () => {
  renderList({
    decisionResponse: createErrorResponse(409, 'already_decided', { decidedByName: 'Sam Okafor' }),
  });

  await pressButton('Approve Balayage');

  expect(await screen.findByText('Already decided by Sam Okafor')).toBeOnTheScreen();
});

test("announces another manager's decision", async () => {
  const { stub, emitServerEvent } = renderList();
  await screen.findByText('Balayage');
  stub({ [`GET /approvals/${pending.id}`]: approvedBySam });

  emitServerEvent({ type: 'approval.decided', id: pending.id });

  expect(
    await screen.findByText('Already decided by Sam Okafor: Balayage approved'),
  ).toBeOnTheScreen();
});

test('disables Approve while offline', async () => {
  renderList({ isOnline: false });

  expect(await screen.findByRole('button', { name: 'Approve Balayage' })).toBeDisabled();
});

test('the detail screen says who already decided', async () => {
  renderDetail(approvedBySam);

  expect(await screen.findByText('Already decided by Sam Okafor')).toBeOnTheScreen();
});

test('the detail screen adds pending lines of the same receipt only', async () => {
  renderDetail(pending, [
    pending,
    { ...pending, id: 'sibling-id', productName: 'Toner' },
    { ...pending, id: 'other-id', receiptId: 'other-receipt-id', productName: 'Pedicure' },
  ]);

  await screen.findByText('Toner');

  expect(screen.getAllByRole('button', { name: /^Approve / })).toHaveLength(2);
});
