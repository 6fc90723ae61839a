import { randomUUID } from 'node:crypto';

import {
  expect,
  failRequests,
  getSalonAccount,
  goOffline,
  holdRequests,
  openDeepLink,
  openTab,
  signIn,
  test,
} from '../harness';

async function selectPeriod(page, name) {
  await page.getByRole('radio', { name }).click();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
}

async function openPreviousPeriod(page) {
  await page.getByRole('button', { name: /^Previous / }).click();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
}

async function openBreakdown(page) {
  await page.getByText('See breakdown').click();
  await expect(page.getByText(/^Hourly pay is rounded/)).toBeVisible();
}

test('Dashboard and breakdown', async ({ page, capture }) => {
  await signIn(page, getSalonAccount('maya'));
  await selectPeriod(page, 'Today');
  await capture('dashboard-today');

  await selectPeriod(page, 'Pay period');
  await capture('dashboard-pay-period', { includeTall: true });

  await openBreakdown(page);
  await capture('breakdown', { includeTall: true });

  await page
    .getByRole('button', { name: /^(Mon|Tue|Thu|Fri|Sat|Wed|Sun), / })
    .last()
    .click();
  await expect(page.getByRole('heading', { name: 'Hours' })).toBeVisible();
  await capture('day');
});

test('Closed pay period', async ({ page, capture }) => {
  await signIn(page, getSalonAccount('maya'));
  await selectPeriod(page, 'Pay period');
  await openPreviousPeriod(page);
  await openPreviousPeriod(page);
  await expect(page.getByText('Final pay')).toBeVisible();
  await capture('dashboard-final');

  await goOffline(page);
  await capture('dashboard-offline');

  await page.getByRole('button', { name: 'Previous pay period' }).click();
  await expect(page.getByText('You’re offline')).toBeVisible();
  await capture('dashboard-offline-uncached');
});

test('Receipt search', async ({ page, store, capture }) => {
  const maya = await store.createEmployee();
  await store.createReceipt(maya, [{ product: await store.createProduct() }]);
  await signIn(page, maya);
  await page.getByRole('button', { name: 'Find a receipt' }).click();
  await capture('search');

  await page.getByRole('searchbox').fill('1');
  await expect(page.getByRole('button', { name: /Haircut/ })).toBeVisible();
  await capture('search-result');

  await page.getByRole('searchbox').fill('4182');
  await expect(page.getByText('No receipt #4182 in your sales')).toBeVisible();
  await capture('search-no-result');
});

test('Loading, empty and error', async ({ page, store, capture }) => {
  const releaseRequests = await holdRequests(page, /dashboard|receipts/);
  await signIn(page, await store.createEmployee());
  await capture('dashboard-loading');

  releaseRequests();
  await expect(page.getByText('Pay rate not set')).toBeVisible();
  await capture('dashboard-empty');

  await failRequests(page, /dashboard|receipts/);
  await selectPeriod(page, 'Week');
  await capture('dashboard-error');

  await selectPeriod(page, 'Today');
  await openBreakdown(page);
  await capture('breakdown-empty');
});

test('Long name, large amounts and a missed clock-out', async ({ page, store, capture }) => {
  const group = await store.createSalaryGroup({ commissionPct: '99.125' });
  const name = 'Maximiliana-Wilhelmina Featherstonehaugh';
  const employee = await store.createEmployee({ name, salaryGroupId: group.id });
  const product = await store.createProduct({
    name: 'Bridal party full-day hair and makeup trial',
    price: '1234567.89',
  });
  await store.managerApi.post('/bonus-rules', {
    id: randomUUID(),
    name: 'Bridal season goal',
    metric: 'sales',
    target: '1000.00',
    amount: '25000.00',
    start: store.getDate(-7),
    end: store.getDate(7),
    appliesTo: [],
  });
  await store.createReceipt(employee, [{ product }], { tip: '12345.67' });
  await store.createTimeClockEntry(employee, store.getTimestamp('09:02', -1));
  await signIn(page, employee);
  await expect(page.getByText('Did you miss a clock-out?')).toBeVisible();
  await capture('dashboard-extreme', { includeTall: true });

  await openBreakdown(page);
  await capture('breakdown-extreme', { includeTall: true });
});

test('Manager', async ({ page, store, capture }) => {
  const group = await store.createSalaryGroup();
  const maya = await store.createEmployee({ salaryGroupId: group.id });
  for (const dayOffset of [-3, -1]) {
    await store.createTimeClockEntry(maya, store.getTimestamp('09:00', dayOffset));
  }
  await store.managerApi.patch(`/salary-groups/${group.id}`, {
    hourlyRate: '22.00',
    effectiveDate: store.getDate(-1),
  });
  await signIn(page, store.manager);
  await openTab(page, 'More');
  await page.getByRole('button', { name: /My earnings/ }).click();
  await expect(page.getByText('Pay rate not set')).toBeVisible();
  await capture('my-earnings');

  await openDeepLink(page, `salonside://pay-breakdown?period=payPeriod&userId=${maya.id}`);
  await expect(page.getByText('By day')).toBeVisible();
  await capture('breakdown-of-employee');
});
