import {
  expect,
  failRequests,
  getSalonAccount,
  goOffline,
  holdRequests,
  openTab,
  signIn,
  test,
} from '../harness';

const TABLE_TITLES = {
  Payments: 'By method',
  Categories: 'By category',
  Products: 'By product',
  'Staff hours': 'By employee',
  Stock: 'By product',
  'Profit and loss': 'By day',
};

async function openReports(page, account) {
  await signIn(page, account);
  await openTab(page, 'More');
  await page.getByRole('button', { name: /^Reports/ }).click();
}

async function selectDates(page, label) {
  await page.getByRole('button', { name: /^Dates/ }).click();
  await page.getByRole('radio', { name: label }).click();
}

test('every report', async ({ page, capture }) => {
  await openReports(page, getSalonAccount('dana'));
  await expect(page.getByText('By day')).toBeVisible();
  await capture('sales', { includeTall: true });

  for (const [name, tableTitle] of Object.entries(TABLE_TITLES)) {
    await page.getByRole('radio', { name }).click();
    await expect(page.getByText(tableTitle)).toBeVisible();
    await capture(name.toLowerCase().replaceAll(' ', '-'));
  }
  await goOffline(page);
  await capture('offline');
});

test('longer ranges', async ({ page, store, capture }) => {
  await openReports(page, getSalonAccount('dana'));
  await selectDates(page, 'Last 30 days');
  await page.getByRole('button', { name: 'All columns' }).click();
  await capture('30-days', { includeTall: true });

  await page.getByRole('button', { name: /^Dates/ }).click();
  await capture('dates');
  await page.getByRole('radio', { name: 'Choose dates…' }).click();
  await page.getByRole('button', { name: /^From/ }).click();
  await page.getByLabel('From picker').fill(store.getDate(-85));
  await page.getByRole('button', { name: 'Done' }).click();
  await capture('custom-dates');
  await page.getByRole('button', { name: 'Apply' }).click();
  await expect(page.getByText('By week')).toBeVisible();
  await capture('weeks');
});

test('extreme data', async ({ page, store, capture }) => {
  const group = await store.createSalaryGroup({ hourlyRate: '45000.00', commissionPct: '0' });
  const employee = await store.createEmployee({ salaryGroupId: group.id });
  const product = await store.createProduct({ name: 'Full Head Balayage With Gloss and Blowout' });
  await store.createReceipt(employee, [{ product, unitPrice: '1234567.89' }]);
  await store.createTimeClockEntry(
    employee,
    store.getTimestamp('09:00', -2),
    store.getTimestamp('17:00', -2),
  );
  await openReports(page, store.manager);

  await page.getByRole('radio', { name: 'Products' }).click();
  await expect(page.getByText('By product')).toBeVisible();
  await capture('products-extreme');
  await page.getByRole('radio', { name: 'Profit and loss' }).click();
  await expect(page.getByText('By day')).toBeVisible();
  await capture('negative-profit', { includeTall: true });
});

test('empty', async ({ page, store, capture }) => {
  await openReports(page, store.manager);
  await expect(page.getByText('No sales on these dates')).toBeVisible();
  await capture('empty');
});

test('loading', async ({ page, store, capture }) => {
  await holdRequests(page, '/reports/sales');
  await openReports(page, store.manager);
  await capture('loading');
});

test('error', async ({ page, store, capture }) => {
  await failRequests(page, '/reports/sales');
  await openReports(page, store.manager);
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await capture('error');
});

test('tapped charts', async ({ page, capture }) => {
  await openReports(page, getSalonAccount('dana'));
  await page.getByRole('radio', { name: 'Payments' }).click();
  // Just left of the top of the ring is the end of the smallest segment.
  await page.getByRole('img', { name: /^Collected/ }).click({ position: { x: 63, y: 10 } });
  const methods = page.getByRole('radiogroup', { name: 'Collected' }).getByRole('radio');
  await expect(methods.last()).toBeChecked();
  await capture('payments-tapped');

  await page.getByRole('radio', { name: 'Products' }).click();
  await page.getByRole('button', { name: /· \$/ }).nth(1).click();
  await capture('products-tapped');
});
