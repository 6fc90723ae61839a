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
import { createShift, pickValue, publishWeek } from '../harness/schedule';

test('Inbox', async ({ page, capture }) => {
  await signIn(page, getSalonAccount('dana'));
  await openTab(page, 'Schedule');
  await page.getByRole('radio', { name: /^Time off/ }).click();
  await expect(page.getByRole('heading', { name: 'Answered' })).toBeVisible();
  await capture('inbox', { includeTall: true });

  await page.getByRole('button', { name: /^Approve Jordan/ }).click();
  await capture('inbox-conflict');
  await page.getByRole('button', { name: 'Close' }).click();

  await goOffline(page);
  await capture('inbox-offline');
});

test('Inbox states', async ({ page, store, capture }) => {
  const releaseRequests = await holdRequests(page, '/time-off');
  const restoreRequests = await failRequests(page, '/time-off');
  await signIn(page, store.manager);
  await openTab(page, 'Schedule');
  await page.getByRole('radio', { name: /^Time off/ }).click();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await capture('inbox-error');

  await restoreRequests();
  await page.reload();
  await openTab(page, 'Schedule');
  await page.getByRole('radio', { name: /^Time off/ }).click();
  await capture('inbox-loading');

  releaseRequests();
  await expect(page.getByText('No requests waiting')).toBeVisible();
  await capture('inbox-empty');
});

test('Requests', async ({ page, capture }) => {
  await signIn(page, getSalonAccount('maya'));
  await openTab(page, 'Requests');
  await expect(page.getByText('Pending')).toBeVisible();
  await capture('requests');

  await page.getByRole('button', { name: /^Cancel request/ }).click();
  await capture('requests-cancel');
});

test('Requests states', async ({ page, store, capture }) => {
  await signIn(page, await store.createEmployee());
  const releaseRequests = await holdRequests(page, '/time-off');
  await openTab(page, 'Requests');
  await capture('requests-loading');

  releaseRequests();
  await expect(page.getByText('No requests yet')).toBeVisible();
  await goOffline(page);
  await capture('requests-empty-offline');
});

test('New request', async ({ page, store, capture }) => {
  const maya = await store.createEmployee();
  const date = store.getWeekDate(1, 3);
  await createShift(store, maya, date);
  await publishWeek(store, 1);
  await signIn(page, maya);
  await openTab(page, 'Requests');
  await expect(page.getByText('No requests yet')).toBeVisible();
  await page.getByRole('button', { name: 'New request' }).click();
  await capture('form');

  await page.getByRole('radio', { name: 'Some hours' }).click();
  await pickValue(page, 'Date', date);
  await pickValue(page, 'From', '14:00');
  await pickValue(page, 'Until', '13:00');
  await page.getByLabel('Reason (optional)').fill('Dentist appointment');
  await page.getByRole('button', { name: 'Send request' }).click();
  await capture('form-error');

  await pickValue(page, 'Until', '17:00');
  const releaseRequests = await holdRequests(page, '/time-off');
  await page.getByRole('button', { name: 'Send request' }).click();
  await capture('form-submitting');

  releaseRequests();
  await expect(page.getByText('Pending')).toBeVisible();
  await capture('requests-sent');
});
