import { useNavigation } from '@react-navigation/native';
import { fireEvent, screen } from '@testing-library/react-native';
import { Button } from 'react-native';

import { receiptFixtures } from '../../../../dev/fixtures/receipts.fixtures';
import { pressButton } from '../../../../dev/testing/interactions';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { createErrorResponse, type StubRoutes } from '../../../../dev/testing/stubApi';
import { ReceiptDetailScreen } from '../../../screens/shared/ReceiptDetailScreen';
import { receiptKeys } from '../receipts.keys';

const { detail } = receiptFixtures;
const voidedDetail = { ...detail, status: 'voided', commission: null };

function renderDetail(role: 'employee' | 'manager', routes: StubRoutes = {}, isOnline = true) {
  return renderScreen(<ReceiptDetailScreen />, {
    role,
    isOnline,
    params: { receiptId: detail.id },
    routes: { 'GET /receipts/:id': detail, ...routes },
  });
}

/** Navigates to the focused screen with other params, as a tap on a notification does. */
function ReceiptLink({ receiptId }: { receiptId: string }) {
  const navigation = useNavigation();
  return <Button title="Open link" onPress={() => navigation.setParams({ receiptId } as never)} />;
}

test('shows an employee how their commission is worked out', async () => {
  renderDetail('employee');

  expect(await screen.findByText('Your commission')).toBeOnTheScreen();
  expect(screen.getByText('$214.00 × 25%')).toBeOnTheScreen();
  expect(screen.getByText('+$53.50')).toBeOnTheScreen();
});

test('gives an employee no controls', async () => {
  renderDetail('employee');
  await screen.findByText('Balayage');

  expect(screen.queryByRole('button', { name: /^(Void|Email|Edit)$/ })).toBeNull();
});

test('explains a receipt that is not the employee’s', async () => {
  renderDetail('employee', { 'GET /receipts/:id': createErrorResponse(403, 'forbidden') });

  expect(await screen.findByText('This sale isn’t credited to you.')).toBeOnTheScreen();
});

test('expands an edit to its values before and after', async () => {
  renderDetail('manager');

  await pressButton(/Dana changed the payments/);

  expect(screen.getByText('Card $216.81 + $30.00 tip')).toBeOnTheScreen();
  expect(screen.getByText('Card $166.81 + $30.00 tip\nGift card $50.00')).toBeOnTheScreen();
});

test('disables Void, Email and Edit while offline', async () => {
  renderDetail('manager', {}, false);

  expect(await screen.findByText('Reconnect to void, email or edit')).toBeOnTheScreen();
  for (const name of ['Void', 'Email', 'Edit']) {
    expect(screen.getByRole('button', { name })).toBeDisabled();
  }
});

test('warns that a void does not refund a card', async () => {
  renderDetail('manager');

  await pressButton('Void');

  expect(screen.getByText(/Voiding does not refund a card/)).toBeOnTheScreen();
});

test('needs a reason to void', async () => {
  const { getRequests } = renderDetail('manager');
  await pressButton('Void');

  await pressButton('Void receipt');

  expect(await screen.findByText('Enter a reason')).toBeOnTheScreen();
  expect(getRequests('POST /receipts/:id/void')).toEqual([]);
});

test('hides the controls once the receipt is voided', async () => {
  const { stub } = renderDetail('manager');
  await pressButton('Void');
  stub({ 'POST /receipts/:id/void': voidedDetail, 'GET /receipts/:id': voidedDetail });

  fireEvent.changeText(screen.getByLabelText('Reason'), 'Rung twice');
  await pressButton('Void receipt');

  expect(await screen.findByText('Voided')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Void|Email|Edit)$/ })).toBeNull();
});

test('closes the Void sheet when a link opens another receipt', async () => {
  const otherDetail = { ...detail, id: 'other-receipt', number: 7 };
  const { queryClient, stub } = renderScreen(
    <>
      <ReceiptDetailScreen />
      <ReceiptLink receiptId={otherDetail.id} />
    </>,
    { role: 'manager', params: { receiptId: detail.id }, routes: { 'GET /receipts/:id': detail } },
  );
  queryClient.setQueryData(receiptKeys.detail(otherDetail.id), otherDetail);
  const link = screen.getByRole('button', { name: /Open link/i });
  await pressButton('Void');
  stub({ 'GET /receipts/:id': otherDetail });

  fireEvent.press(link);

  expect(screen.queryByText('Void this receipt?')).toBeNull();
});

test('emails the customer’s address by default', async () => {
  const { getRequests } = renderDetail('manager', { 'POST /receipts/:id/email': detail });
  await pressButton('Email');

  await pressButton('Send receipt');

  await screen.findByText('Receipt sent');
  expect(getRequests('POST /receipts/:id/email')[0].body).toEqual({ email: 'erin@example.com' });
});

test('rejects a malformed address', async () => {
  renderDetail('manager');
  await pressButton('Email');

  fireEvent.changeText(screen.getByLabelText('Customer’s email'), 'erin@example');
  await pressButton('Send receipt');

  expect(await screen.findByText('Enter an address like name@example.com')).toBeOnTheScreen();
});

test('says when the mail server refuses', async () => {
  renderDetail('manager', { 'POST /receipts/:id/email': createErrorResponse(502, 'email_failed') });
  await pressButton('Email');

  await pressButton('Send receipt');

  expect(await screen.findByText(/^The email wasn’t sent/)).toBeOnTheScreen();
});

test('warns that a void in a closed pay period becomes an adjustment', async () => {
  renderDetail('manager', { 'GET /receipts/:id': { ...detail, isPayPeriodClosed: true } });

  await pressButton('Void');

  expect(screen.getByText(/^This pay period is closed/)).toBeOnTheScreen();
});
