import { readFile } from 'node:fs/promises';

import { expect, openTab, signIn, test } from './harness';

async function openReports(page, store) {
  await signIn(page, store.manager);
  await openTab(page, 'More');
  await page.getByRole('button', { name: /^Reports/ }).click();
}

test('a register sale changes the open report without a refresh', async ({ page, store }) => {
  const product = await store.createProduct({ price: '120.00' });
  await openReports(page, store);
  await expect(page.getByText('No sales on these dates')).toBeVisible();

  await store.createReceipt(store.manager, [{ product, qty: 2 }]);

  await expect(page.getByRole('row', { name: /^Day Total/ })).toContainText('$240.00');
});

test('a preset changes which sales count', async ({ page, store }) => {
  const product = await store.createProduct({ price: '120.00' });
  await store.createReceipt(store.manager, [{ product }]);
  await store.createReceipt(store.manager, [{ product, qty: 3 }], {
    createdAt: store.getTimestamp('12:00', -1),
  });
  await openReports(page, store);

  await page.getByRole('button', { name: /^Dates/ }).click();
  await page.getByRole('radio', { name: 'Yesterday' }).click();

  await expect(page.getByRole('row', { name: /^Day Total/ })).toContainText('$360.00');
});

test('the shared CSV keeps product names as text', async ({ page, store }) => {
  const oil = await store.createProduct({ name: 'Argan Oil, 4 oz "Pro"', price: '34.00' });
  const formula = await store.createProduct({ name: '=1+1', price: '2.00', minPrice: '0' });
  await store.createReceipt(store.manager, [{ product: oil }, { product: formula }]);
  await openReports(page, store);
  await page.getByRole('radio', { name: 'Products' }).click();
  await expect(page.getByText('By product')).toBeVisible();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Share as CSV' }).click(),
  ]);

  const lines = (await readFile(await download.path(), 'utf8')).split('\r\n');
  expect(lines.slice(0, 3)).toEqual([
    expect.stringMatching(/^\uFEFF"Product",/),
    expect.stringMatching(/^"Argan Oil, 4 oz ""Pro""",1,34\.00,/),
    expect.stringMatching(/^"'=1\+1",1,2\.00,/),
  ]);
});
