import { readFile } from 'node:fs/promises';

import {
  expect,
  getButton,
  getSystemNotification,
  goOffline,
  openDeepLink,
  openTab,
  setNotificationPermission,
  signIn,
  signInWithSocket,
  test,
} from './harness';
import { pickValue } from './harness/schedule';

/** A day of the previous pay period, which runs from 21 to 8 days ago. */
const PAST_DAY_OFFSET = -10;

/** The stylist earns 20.00 an hour and 10% commission. */
async function createStylist(store, fields = {}) {
  const group = await store.createSalaryGroup({ hourlyRate: '20.00', commissionPct: '10' });
  return store.createEmployee({ salaryGroupId: group.id, ...fields });
}

function createEightHourEntry(store, employee, dayOffset = PAST_DAY_OFFSET) {
  return store.createTimeClockEntry(
    employee,
    store.getTimestamp('09:00', dayOffset),
    store.getTimestamp('17:00', dayOffset),
  );
}

function createOvernightEntry(store, employee) {
  return store.createTimeClockEntry(
    employee,
    store.getTimestamp('09:00', PAST_DAY_OFFSET),
    store.getTimestamp('08:00', PAST_DAY_OFFSET + 1),
  );
}

async function openPayroll(page, store) {
  await signIn(page, store.manager);
  await openTab(page, 'Team');
  await page.getByRole('button', { name: /Payroll.* · / }).click();
}

async function openPreviousPayroll(page, store) {
  await signIn(page, store.manager);
  await openTab(page, 'Team');
  await page.getByRole('button', { name: /Payroll.*(Ready to close|to check)/ }).click();
}

test('a forgotten clock-out blocks closing until it is corrected, then the pay is final', async ({
  page,
  secondPage,
  store,
}) => {
  const maya = await createStylist(store);
  await store.createTimeClockEntry(maya, store.getTimestamp('09:00', PAST_DAY_OFFSET));
  await setNotificationPermission(secondPage, 'granted');
  await signInWithSocket(secondPage, maya);
  await openPreviousPayroll(page, store);
  await expect(getButton(page, 'Close pay period')).toBeDisabled();
  await expect(page.getByText('Correct or confirm 1 timecard first')).toBeVisible();

  await page.getByRole('button', { name: /Missed clock-out/ }).click();
  await page.getByRole('button', { name: /Needs review/ }).click();
  await getButton(page, 'Correct').click();
  await pickValue(page, 'Clock-out', '17:00');
  await page.getByRole('textbox', { name: 'Reason' }).fill('Forgot to clock out');
  await getButton(page, 'Save correction').click();
  await expect(page.getByText('Dana Reyes corrected it')).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Close pay period').click();
  await getButton(page, 'Close period').click();

  await expect(page.getByText('Final', { exact: true })).toBeVisible();
  await getSystemNotification(secondPage, 'is final').click();
  await expect(secondPage.getByText(/^Final · /)).toBeVisible();
  await expect(secondPage.getByRole('button', { name: /9:00 AM – 5:00 PM/ })).toContainText(
    '$160.00',
  );
});

test('a void after payday adds one adjustment with its cause', async ({ page, store }) => {
  const maya = await createStylist(store);
  await createEightHourEntry(store, maya);
  const receipt = await store.createReceipt(maya, [{ product: await store.createProduct() }], {
    createdAt: store.getTimestamp('12:00', PAST_DAY_OFFSET),
  });
  await store.managerApi.post('/payroll/close', { date: store.getDate(PAST_DAY_OFFSET) });
  await openPayroll(page, store);

  await store.managerApi.post(`/receipts/${receipt.id}/void`, { reason: 'Rung twice' });

  await expect(page.getByText(/^Receipt #1 voided: .\$10\.00 for /)).toHaveCount(1);
  await getButton(page, 'Previous pay period').click();
  await expect(page.getByRole('button', { name: /Maya Chen.*Hourly/ })).toContainText('$170.00');
});

test('the CSV keeps the name Zoë', async ({ page, store }) => {
  await createEightHourEntry(store, await createStylist(store, { name: 'Zoë', username: 'zoe' }));
  await openPreviousPayroll(page, store);

  const downloadEvent = page.waitForEvent('download');
  await getButton(page, 'Share as CSV').click();

  const text = await readFile(await (await downloadEvent).path(), 'utf8');
  expect(text).toMatch(/^\uFEFF/);
  expect(text).toContain('"Zoë",8.00,160.00,0.00,0.00,0.00,160.00,0.00');
});

test('closing and sharing are disabled offline', async ({ page, store }) => {
  await createEightHourEntry(store, await createStylist(store));
  await openPreviousPayroll(page, store);
  await expect(getButton(page, 'Close pay period')).toBeEnabled();

  await goOffline(page);

  await expect(getButton(page, 'Close pay period')).toBeDisabled();
  await expect(getButton(page, 'Share as CSV')).toBeDisabled();
});

test('a manager adds an overnight timecard', async ({ page, store }) => {
  const maya = await createStylist(store);
  await signIn(page, store.manager);
  await openDeepLink(page, `salonside://timecards?userId=${maya.id}`);

  await getButton(page, 'Add missed hours').click();
  await pickValue(page, 'Day', store.getDate(PAST_DAY_OFFSET));
  await pickValue(page, 'Clock-in', '22:00');
  await pickValue(page, 'Clock-out', '02:00');
  await page.getByRole('textbox', { name: 'Reason' }).fill('Stock count');
  await getButton(page, 'Save timecard').click();

  await expect(page.getByRole('button', { name: /4h.*Overnight.*Added by/ })).toBeVisible();
});

test('a manager’s tap on a flag notification opens that timecard’s period', async ({
  page,
  store,
}) => {
  const maya = await createStylist(store);
  await setNotificationPermission(page, 'granted');
  await signInWithSocket(page, store.manager);
  await createOvernightEntry(store, maya);

  await getSystemNotification(page, 'may have missed a clock-out').click();

  await expect(page.getByRole('heading', { name: 'To check', exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: /23h.*Needs review/ })).toBeVisible();
});

test('an employee’s tap on a correction opens the timecard, read-only', async ({ page, store }) => {
  const maya = await createStylist(store);
  const entry = await createEightHourEntry(store, maya);
  await setNotificationPermission(page, 'granted');
  await signInWithSocket(page, maya);
  await store.managerApi.put(`/timecards/${entry.id}`, {
    date: store.getDate(PAST_DAY_OFFSET),
    startTime: '08:30',
    reason: 'Opened the salon',
  });

  await getSystemNotification(page, 'corrected your timecard').click();
  await page.getByRole('button', { name: /8h 30m.*Corrected/ }).click();

  await expect(page.getByText('Original from the register')).toBeVisible();
  await expect(getButton(page, 'Correct')).toHaveCount(0);
});
