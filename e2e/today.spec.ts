import { expect, goOffline, signIn, test } from './harness';

test('a new store is told what to set up', async ({ page, store }) => {
  await signIn(page, store.manager);

  await expect(page.getByText('0 of 3 done')).toBeVisible();
  await page.getByRole('button', { name: /Add your staff/ }).click();

  await expect(page.getByRole('tab', { name: 'Team', selected: true })).toBeVisible();
});

test('the setup steps complete live', async ({ page, store }) => {
  await signIn(page, store.manager);
  await expect(page.getByText('0 of 3 done')).toBeVisible();

  await store.createEmployee();
  await expect(page.getByText('1 of 3 done')).toBeVisible();
  await store.createProduct();

  await expect(page.getByText('2 of 3 done')).toBeVisible();
});

test('the figures update live as a sale is rung', async ({ page, store }) => {
  const maya = await store.createEmployee();
  const product = await store.createProduct({ price: '100.00' });
  await store.createReceipt(maya, [{ product }]);
  await signIn(page, store.manager);
  await expect(page.getByRole('button', { name: 'Receipts 1' })).toBeVisible();

  await store.createReceipt(maya, [{ product, qty: 2 }], { discount: '20.00' });

  await expect(page.getByText('$300.00', { exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Receipts 2' })).toBeVisible();
  await expect(page.getByText('$140.00', { exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Maya Chen, $280.00 in sales' })).toBeVisible();
  await expect(page.getByText('#2 · Haircut')).toBeVisible();
});

test('the comparison leaves out what last week sold later in the day', async ({ page, store }) => {
  const maya = await store.createEmployee();
  const product = await store.createProduct({ price: '100.00' });
  await store.createReceipt(maya, [{ product }], { createdAt: store.getTimestamp('10:00', -7) });
  await store.createReceipt(maya, [{ product }], { createdAt: store.getTimestamp('22:00', -7) });
  await store.createReceipt(maya, [{ product, unitPrice: '112.00' }]);

  await signIn(page, store.manager);

  await expect(page.getByText('↑ 12%')).toBeVisible();
});

test('a clock-in appears live under On the clock', async ({ page, store }) => {
  const maya = await store.createEmployee();
  await signIn(page, store.manager);

  await store.createTimeClockEntry(maya, store.getTimestamp('09:00'));
  await page.getByRole('button', { name: 'On the clock 1' }).click();

  await expect(page.getByRole('button', { name: /Maya Chen Since 9:00 AM/ })).toBeVisible();
});

test('offline, the figures stay and are no longer labelled Live', async ({ page, store }) => {
  await store.createReceipt(await store.createEmployee(), [
    { product: await store.createProduct() },
  ]);
  await signIn(page, store.manager);
  await expect(page.getByText('Live', { exact: true })).toBeVisible();

  await goOffline(page);

  await expect(page.getByText(/^Offline – updated/)).toBeVisible();
  await expect(page.getByText('Live', { exact: true })).toBeHidden();
  await expect(page.getByRole('button', { name: 'Receipts 1' })).toBeVisible();
});
