import type { Page } from '@playwright/test';

import {
  createEmailAddress,
  createTestStore,
  expect,
  failRequests,
  getSalonAccount,
  goOffline,
  holdRequests,
  openDeepLink,
  REFUSED_EMAIL_ADDRESS,
  signIn,
  test,
  waitForEmail,
} from '../harness';

/** A taxed, discounted sale whose payments a manager has edited. */
async function createEditedSale() {
  const store = await createTestStore({ name: 'Juniper Salon & Spa', taxRate: '8.875' });
  const group = await store.createSalaryGroup({ commissionPct: '25' });
  const maya = await store.createEmployee({ salaryGroupId: group.id });
  const balayage = await store.createProduct({
    name: 'Balayage',
    category: 'Color',
    price: '180.00',
    minPrice: '165.00',
    taxable: false,
  });
  const oil = await store.createProduct({ name: 'Argan Oil', productType: 'retail', price: '34' });
  const receipt = await store.createReceipt(maya, [{ product: balayage }, { product: oil }], {
    customerName: 'Erin Walsh',
    customerEmail: 'erin.walsh@example.com',
    discount: '10.00',
    tip: '30.00',
  });
  const { version } = await store.managerApi.put<{ version: number }>(`/receipts/${receipt.id}`, {
    ...receipt,
    payments: [
      { method: 'card', amount: '156.88', tip: '30.00' },
      { method: 'giftCard', amount: '50.00' },
    ],
    reason: 'Gift card was missed',
  });
  return { store, maya, balayage, receipt: { ...receipt, version } };
}

async function openReceipt(page: Page, receiptId: string) {
  await openDeepLink(page, `salonside://receipts/${receiptId}`);
  await expect(page.getByText('Subtotal').last()).toBeVisible();
}

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

test('Sales', async ({ page, capture }) => {
  await signIn(page, getSalonAccount('dana'));
  const release = await holdRequests(page, '/receipts');
  await openDeepLink(page, 'salonside://sales');
  await expect(page.getByRole('searchbox')).toBeVisible();
  await capture('sales-loading');
  release();
  await expect(page.getByRole('button', { name: /#\d+ · / }).first()).toBeVisible();
  await capture('sales');

  await pressButton(page, /^Dates/);
  await capture('sales-dates');
  await page.getByRole('radio', { name: 'Choose dates…' }).click();
  await capture('sales-custom-dates');
  await pressButton(page, 'Apply');
  await page.getByRole('searchbox').fill('nobody');
  await expect(page.getByText('No sales found')).toBeVisible();
  await capture('sales-empty');

  await failRequests(page, '/receipts', { status: 500, code: 'internal_error' });
  await page.getByRole('searchbox').fill('12');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await capture('sales-error');
});

test('Receipt detail, void and email', async ({ page, capture }) => {
  const { store, receipt } = await createEditedSale();
  await signIn(page, store.manager);
  await openReceipt(page, receipt.id);
  await pressButton(page, /Dana changed the payments/);
  await page.getByText('Edited').scrollIntoViewIfNeeded();
  await capture('detail', { includeTall: true });

  await pressButton(page, 'Email');
  await capture('email');
  await page.getByLabel('Customer’s email').fill(REFUSED_EMAIL_ADDRESS);
  await pressButton(page, 'Send receipt');
  await expect(page.getByText(/^The email wasn’t sent/)).toBeVisible();
  await capture('email-refused');
  await page.getByLabel('Customer’s email').fill(createEmailAddress());
  await pressButton(page, 'Send receipt');

  await pressButton(page, 'Void');
  await capture('void');
  await page.getByLabel('Reason').fill('Rung twice');
  await pressButton(page, 'Void receipt');
  await expect(page.getByText('Dana voided the receipt')).toBeVisible();
  await capture('detail-voided', { includeTall: true });
});

test('Receipt detail for an employee', async ({ page, capture }) => {
  const { store, maya, balayage, receipt } = await createEditedSale();
  const pendingReceipt = await store.createReceipt(maya, [{ product: balayage, unitPrice: '140' }]);
  await signIn(page, maya);
  await openReceipt(page, receipt.id);
  await capture('detail-employee');

  await openReceipt(page, pendingReceipt.id);
  await expect(page.getByText('Balayage is waiting for approval')).toBeVisible();
  await capture('detail-pending');
});

test('Receipt detail with long text and a large amount, offline', async ({
  page,
  store,
  capture,
}) => {
  const employee = await store.createEmployee({ name: 'Alexandria Montgomery-Featherstonehaugh' });
  const product = await store.createProduct({
    name: 'Full Bridal Party Package With Trial Day',
    price: '1234567.89',
  });
  const receipt = await store.createReceipt(employee, [{ product }], {
    customerName: 'Wilhelmina Vandenberghe-Oyelaran Junior',
  });
  await signIn(page, store.manager);
  await openDeepLink(page, 'salonside://sales');
  await expect(page.getByRole('searchbox')).toBeVisible();
  await capture('sales-extreme');
  await openReceipt(page, receipt.id);
  await pressButton(page, 'Edit');
  await expect(page.getByText('Payments match')).toBeVisible();
  await capture('edit-extreme');
  await pressButton(page, 'Back');
  await goOffline(page);
  await capture('detail-extreme-offline');
});

test('Edit receipt', async ({ page, capture }) => {
  const { store, receipt } = await createEditedSale();
  await signIn(page, store.manager);
  await openReceipt(page, receipt.id);
  await pressButton(page, 'Edit');
  await page.getByLabel('Quantity of Argan Oil').fill('2');
  await expect(page.getByText(/left to allocate/)).toBeVisible();
  await capture('edit', { includeTall: true });

  await pressButton(page, 'Add item');
  await capture('edit-product-picker');
  await page.getByRole('radio', { name: /^Argan Oil/ }).click();

  await store.managerApi.put(`/receipts/${receipt.id}`, { ...receipt, reason: 'Undo' });
  await expect(page.getByRole('button', { name: 'Keep mine' })).toBeVisible();
  await capture('edit-conflict');
});

test('Receipt email', async ({ page, capture }) => {
  const { store, receipt } = await createEditedSale();
  const email = createEmailAddress();
  await store.managerApi.post(`/receipts/${receipt.id}/email`, { email });

  await page.setContent((await waitForEmail(email)).html);
  await capture('receipt-email');
});
