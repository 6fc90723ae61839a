import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { productFixtures } from '../../../../dev/fixtures/catalog.fixtures';
import { receiptFixtures } from '../../../../dev/fixtures/receipts.fixtures';
import { pressButton } from '../../../../dev/testing/interactions';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { createErrorResponse, type StubRoutes } from '../../../../dev/testing/stubApi';
import { EditReceiptScreen } from '../../../screens/manager/EditReceiptScreen';

const { detail, preview } = receiptFixtures;

async function renderEditor(routes: StubRoutes = {}) {
  const rendered = renderScreen(<EditReceiptScreen />, {
    role: 'manager',
    params: { receiptId: detail.id },
    routes: {
      'GET /receipts/:id': detail,
      'GET /employees': { items: [] },
      'GET /products': { items: Object.values(productFixtures) },
      'POST /receipts/:id/preview': preview,
      'PUT /receipts/:id': detail,
      ...routes,
    },
  });
  await screen.findByText('Total $216.81');
  return rendered;
}

function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

async function saveWithReason() {
  typeText('Reason', 'Rung wrong');
  await pressButton('Save changes');
}

/** Types a discount, and has its save refused because the receipt is at version 3. */
async function renderRefusedEdit() {
  const rendered = await renderEditor();
  rendered.stub({
    'PUT /receipts/:id': createErrorResponse(409, 'stale_version'),
    'GET /receipts/:id': { ...detail, version: 3 },
  });
  typeText('Discount', '5');
  await saveWithReason();
  await screen.findByText(/Dana changed the payments while you were editing/);
  return rendered;
}

test('sends the edited values with the version that was read', async () => {
  const { getRequests, hasGoneBack } = await renderEditor();

  typeText('Quantity of Argan Oil', '2');
  typeText('Discount', '12,50');
  await saveWithReason();

  await waitFor(() => expect(hasGoneBack()).toBe(true));
  expect(getRequests('PUT /receipts/:id')[0].body).toMatchObject({
    lines: [
      { qty: 1, unitPrice: '180.00' },
      { qty: 2, unitPrice: '34.00' },
    ],
    discount: '12.50',
    reason: 'Rung wrong',
    version: 2,
  });
});

test('drops a payment that was left blank', async () => {
  const { getRequests, hasGoneBack } = await renderEditor();

  await pressButton('Add payment');
  await saveWithReason();

  await waitFor(() => expect(hasGoneBack()).toBe(true));
  expect(getRequests('PUT /receipts/:id')[0].body).toHaveProperty('payments.length', 2);
});

test.each([
  ['36.80', '$36.80 left to allocate'],
  ['-4.00', '$4.00 overpaid'],
])('shows an unallocated amount of %s as "%s"', async (unallocatedAmount, expectedText) => {
  const { stub } = await renderEditor();
  stub({ 'POST /receipts/:id/preview': { ...preview, unallocatedAmount } });

  typeText('Quantity of Argan Oil', '2');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('sets a payment to the amount that balances the receipt', async () => {
  await renderEditor({
    'POST /receipts/:id/preview': {
      ...preview,
      unallocatedAmount: '10.00',
      balancingAmounts: ['176.81', '60.00'],
    },
  });

  await pressButton('Set to $60.00');

  await waitFor(() =>
    expect(screen.getByLabelText('Amount of payment 2')).toHaveDisplayValue('60.00'),
  );
});

test('does not save a receipt without items', async () => {
  await renderEditor();

  await pressButton('Remove Balayage');
  await pressButton('Remove Argan Oil');
  await saveWithReason();

  expect(await screen.findByText('Add an item, or void the receipt instead')).toBeOnTheScreen();
});

test('says when the payments miss the total', async () => {
  await renderEditor({ 'PUT /receipts/:id': createErrorResponse(422, 'payments_mismatch') });

  await saveWithReason();

  expect(await screen.findByText('The payments must add up to the total.')).toBeOnTheScreen();
});

test('keeps the input when a stale version is refused', async () => {
  await renderRefusedEdit();

  expect(screen.getByLabelText('Discount')).toHaveDisplayValue('5');
  expect(screen.getByRole('button', { name: 'Save changes' })).toBeDisabled();
});

test('saves against the newer version after Keep mine', async () => {
  const { getRequests, hasGoneBack, stub } = await renderRefusedEdit();
  stub({ 'PUT /receipts/:id': detail });

  await pressButton('Keep mine');
  await pressButton('Save changes');

  await waitFor(() => expect(hasGoneBack()).toBe(true));
  expect(getRequests('PUT /receipts/:id')[1].body).toMatchObject({ discount: '5.00', version: 3 });
});

test('replaces the input after Use theirs', async () => {
  await renderRefusedEdit();

  await pressButton('Use theirs');

  await waitFor(() => expect(screen.getByLabelText('Discount')).toHaveDisplayValue(''));
});

test('disables saving while offline', async () => {
  const { setIsOnline } = await renderEditor();

  setIsOnline(false);

  expect(screen.getByRole('button', { name: 'Save changes' })).toBeDisabled();
});
