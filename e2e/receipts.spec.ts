import type { Page } from '@playwright/test';

import type { ResponseBody } from '../src/core/api';
import {
  createEmailAddress,
  expect,
  getButton,
  goOffline,
  openDeepLink,
  openTab,
  REFUSED_EMAIL_ADDRESS,
  signIn,
  test,
  waitForEmail,
  type TestStore,
  type TestUser,
} from './harness';

/** Maya's sale of two shampoos for 40.00, which leaves a stock of 8. */
async function createShampooSale(store: TestStore, customerEmail?: string) {
  const group = await store.createSalaryGroup({ commissionPct: '10' });
  const maya = await store.createEmployee({ salaryGroupId: group.id });
  const shampoo = await store.createProduct({
    name: 'Shampoo',
    productType: 'retail',
    price: '20.00',
    stock: 10,
  });
  const receipt = await store.createReceipt(maya, [{ product: shampoo, qty: 2 }], {
    customerName: 'Zoë Laurent',
    customerEmail,
  });
  return { maya, shampoo, receipt };
}

async function getShampooStock(store: TestStore) {
  const { items } = await store.managerApi.get<ResponseBody<'get', '/products'>>('/products');
  return items.find(product => product.name === 'Shampoo')?.stock;
}

async function openReceipt(page: Page, user: TestUser, receiptId: string) {
  await signIn(page, user);
  await openDeepLink(page, `salonside://receipts/${receiptId}`);
}

test('a link to a colleague’s receipt is denied', async ({ page, store }) => {
  const { receipt } = await createShampooSale(store);
  const jordan = await store.createEmployee({ name: 'Jordan Lee' });

  await openReceipt(page, jordan, receipt.id);

  await expect(page.getByText('This sale isn’t credited to you.')).toBeVisible();
  await expect(page.getByText('Shampoo')).toBeHidden();
});

test('acceptance check 9: a void restores stock and hides the edit controls', async ({
  page,
  store,
}) => {
  const { receipt } = await createShampooSale(store);
  await openReceipt(page, store.manager, receipt.id);

  await getButton(page, 'Void').click();
  await page.getByLabel('Reason').fill('Rung twice');
  await getButton(page, 'Void receipt').click();

  await expect(page.getByText('Voided', { exact: true }).last()).toBeVisible();
  await expect(page.getByText('“Rung twice”')).toBeVisible();
  await expect(page.getByRole('button', { name: /^(Void|Email|Edit)$/ })).toHaveCount(0);
  expect(await getShampooStock(store)).toBe(10);
});

test('an employee reads their receipt and its commission', async ({ page, store }) => {
  const { maya, receipt } = await createShampooSale(store);

  await openReceipt(page, maya, receipt.id);

  await expect(page.getByText('$40.00 × 10%')).toBeVisible();
  await expect(page.getByText('+$4.00').last()).toBeVisible();
  await expect(page.getByRole('button', { name: /^(Void|Email|Edit)$/ })).toHaveCount(0);
});

test('a manager finds a sale by a customer’s name without its accent', async ({ page, store }) => {
  const { maya, shampoo } = await createShampooSale(store);
  await store.createReceipt(maya, [{ product: shampoo }], { customerName: 'Erin Walsh' });
  await signIn(page, store.manager);
  await openTab(page, 'More');
  await page.getByRole('button', { name: /^Sales/ }).click();
  await expect(page.getByRole('button', { name: /Erin Walsh/ })).toBeVisible();

  await page.getByRole('searchbox').fill('ZOE');

  await expect(page.getByRole('button', { name: /Erin Walsh/ })).toBeHidden();
  await page.getByRole('button', { name: /Zoë Laurent/ }).click();
  await expect(page.getByText('Receipt #1', { exact: true })).toBeVisible();
});

test('an edit updates the total, the stock and the employee’s open receipt', async ({
  page,
  secondPage,
  store,
}) => {
  const { maya, receipt } = await createShampooSale(store);
  await store.createProduct({ name: 'Blowout', price: '55.00' });
  await openReceipt(secondPage, maya, receipt.id);
  await openReceipt(page, store.manager, receipt.id);

  await getButton(page, 'Edit').click();
  await page.getByLabel('Quantity of Shampoo').fill('3');
  await getButton(page, 'Add item').click();
  await page.getByRole('radio', { name: /^Blowout/ }).click();
  await page.getByLabel('Discount').fill('4,50');
  await expect(page.getByText('$70.50 left to allocate')).toBeVisible();
  await getButton(page, 'Set to $110.50').click();
  await expect(page.getByText('Payments match')).toBeVisible();
  await page.getByLabel('Reason').fill('Blowout was missed');
  await getButton(page, 'Save changes').click();

  await expect(page.getByText('Dana edited the receipt')).toBeVisible();
  await expect(secondPage.getByText('$110.50 × 10%')).toBeVisible();
  expect(await getShampooStock(store)).toBe(7);
});

test('an edit of a stale version waits for a choice and keeps the input', async ({
  page,
  store,
}) => {
  const { receipt } = await createShampooSale(store);
  await openReceipt(page, store.manager, receipt.id);
  await getButton(page, 'Edit').click();
  await page.getByLabel('Tip on payment 1').fill('8');
  await page.getByLabel('Reason').fill('Tip was missed');

  await store.managerApi.put(`/receipts/${receipt.id}`, {
    ...receipt,
    payments: [{ method: 'cash', amount: '40.00' }],
    reason: 'Paid cash',
  });

  await expect(page.getByText(/Dana changed the payments while you were editing/)).toBeVisible();
  await expect(getButton(page, 'Save changes')).toBeDisabled();
  await getButton(page, 'Keep mine').click();
  await getButton(page, 'Save changes').click();
  await expect(page.getByText('Plus $8.00 tip')).toBeVisible();
});

test('a receipt is emailed to the customer’s address and logged', async ({ page, store }) => {
  const address = createEmailAddress();
  const { receipt } = await createShampooSale(store, address);
  await openReceipt(page, store.manager, receipt.id);

  await getButton(page, 'Email').click();
  await getButton(page, 'Send receipt').click();

  const email = await waitForEmail(address);
  expect(email.subject).toBe('Your receipt from Willow Salon (#1)');
  expect(email.text).toContain('Shampoo, 2 × $20.00: $40.00');
  expect(email.html).toContain('Zoë Laurent');
  await expect(page.getByText('Dana emailed a copy')).toBeVisible();
});

test('a refused email shows a message, keeps the address and is logged', async ({
  page,
  store,
}) => {
  const { receipt } = await createShampooSale(store);
  await openReceipt(page, store.manager, receipt.id);

  await getButton(page, 'Email').click();
  await page.getByLabel('Customer’s email').fill(REFUSED_EMAIL_ADDRESS);
  await getButton(page, 'Send receipt').click();

  await expect(page.getByText(/^The email wasn’t sent/)).toBeVisible();
  await expect(page.getByLabel('Customer’s email')).toHaveValue(REFUSED_EMAIL_ADDRESS);
  await expect(page.getByText('Dana’s email wasn’t sent')).toBeAttached();
});

test('void, email and edit are disabled offline', async ({ page, store }) => {
  const { receipt } = await createShampooSale(store);
  await openReceipt(page, store.manager, receipt.id);
  await expect(getButton(page, 'Void')).toBeEnabled();

  await goOffline(page);

  await expect(page.getByText('Reconnect to void, email or edit')).toBeVisible();
  for (const name of ['Void', 'Email', 'Edit']) {
    await expect(getButton(page, name)).toBeDisabled();
  }
});
