import {
  expect,
  failRequests,
  getSalonAccount,
  goOffline,
  holdRequests,
  signIn,
  test,
} from '../harness';

test('ordinary day', async ({ page, capture }) => {
  await signIn(page, getSalonAccount('dana'));
  await expect(page.getByText('Gross sales')).toBeVisible();
  await capture('today', { includeTall: true });

  await page.getByRole('button', { name: /^On the clock/ }).click();
  await capture('on-the-clock');
  await page.getByRole('button', { name: 'Close' }).last().click();

  await goOffline(page);
  await capture('offline');
});

test('new store', async ({ page, store, capture }) => {
  await store.createProduct();
  await signIn(page, store.manager);
  await expect(page.getByText('1 of 3 done')).toBeVisible();
  await capture('new-store');
});

test('before the first sale of the day', async ({ page, store, capture }) => {
  await store.createReceipt(
    await store.createEmployee(),
    [{ product: await store.createProduct() }],
    {
      createdAt: store.getTimestamp('10:00', -7),
    },
  );
  await signIn(page, store.manager);
  await expect(page.getByText('No sales yet today')).toBeVisible();
  await capture('no-sales');

  await page.getByRole('button', { name: /^On the clock/ }).click();
  await capture('on-the-clock-empty');
});

test('extreme data', async ({ page, store, capture }) => {
  const product = await store.createProduct({ name: 'Full Head Balayage With Gloss and Blowout' });
  const names = [
    'Maximiliana Featherstonehaugh-Wolfeschle',
    ...Array.from({ length: 24 }, (_, index) => `Stylist ${index + 1}`),
  ];
  for (const [index, name] of names.entries()) {
    const employee = await store.createEmployee({ name });
    const unitPrice = index === 0 ? '1234567.89' : `${index * 9000}.00`;
    const createdAt = store.getTimestamp(`${String(index % 18).padStart(2, '0')}:10`);
    await store.createReceipt(employee, [{ product, unitPrice }], { createdAt });
    await store.createTimeClockEntry(employee, store.getTimestamp('09:00', index === 0 ? -1 : 0));
  }
  await signIn(page, store.manager);
  await expect(page.getByText('Show all 25')).toBeVisible();
  await capture('extreme', { includeTall: true });

  await page.getByRole('button', { name: /^On the clock/ }).click();
  await capture('on-the-clock-extreme');
});

test('loading', async ({ page, store, capture }) => {
  await holdRequests(page, '/today');
  await signIn(page, store.manager);
  await capture('loading');
});

test('error', async ({ page, store, capture }) => {
  await failRequests(page, '/today');
  await signIn(page, store.manager);
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await capture('error');

  await goOffline(page);
  await capture('offline-without-data');
});
