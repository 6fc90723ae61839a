import { randomUUID } from 'node:crypto';
import {
  expect,
  failRequests,
  getSalonAccount,
  goOffline,
  holdRequests,
  openInbox,
  setNotificationPermission,
  signIn,
  test,
} from '../harness';

test('manager', async ({ page, capture }) => {
  await setNotificationPermission(page, 'granted');
  await signIn(page, getSalonAccount('dana'));
  await openInbox(page);
  await expect(page.getByRole('button', { name: /^Unread/ }).first()).toBeVisible();
  await capture('manager-inbox');

  await page.getByRole('radio', { name: 'Sales' }).click();
  await expect(page.getByRole('progressbar', { name: 'Loading', exact: true })).toBeHidden();
  await capture('manager-sales');

  await page.getByRole('button', { name: 'Notification settings' }).click();
  await expect(page.getByRole('switch').first()).toBeVisible();
  await capture('manager-settings', { includeTall: true });
});

test('employee', async ({ page, capture }) => {
  await signIn(page, getSalonAccount('maya'));
  await openInbox(page);
  await expect(page.getByRole('progressbar', { name: 'Loading', exact: true })).toBeHidden();
  await capture('employee-inbox');
});

test('extreme message, permission denied, then offline', async ({ page, store, capture }) => {
  const maya = await store.createEmployee();
  await store.managerApi.patch('/me', { name: 'Maximiliana Featherstonehaugh-Wolfeschle' });
  for (const text of [
    'Thank you all!',
    'W'.repeat(80),
    'Inventory count on Sunday at six. '.repeat(8),
  ]) {
    await store.managerApi.post('/messages', { id: randomUUID(), text });
  }
  await setNotificationPermission(page, 'denied');
  await signIn(page, maya);
  await openInbox(page);
  await page.getByText('Thank you all!').click();
  await expect(page.getByText('2 unread')).toBeVisible();
  await capture('extreme-permission-denied');

  await page.getByRole('button', { name: 'Notification settings' }).click();
  await page.getByRole('switch', { name: /Shift reminders/ }).click();
  await capture('employee-settings');
  await goOffline(page);
  await capture('settings-offline');
  await page.getByRole('button', { name: 'Back' }).last().click();
  await capture('inbox-offline');
});

test('empty', async ({ page, store, capture }) => {
  await signIn(page, store.manager);
  await openInbox(page);
  await expect(page.getByText('Nothing new')).toBeVisible();
  await capture('empty');
});

test('loading', async ({ page, store, capture }) => {
  await holdRequests(page, '/notifications');
  await signIn(page, store.manager);
  await openInbox(page);
  await capture('loading');
});

test('error', async ({ page, store, capture }) => {
  await failRequests(page, '/notifications');
  await signIn(page, store.manager);
  await openInbox(page);
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await capture('error');
});
