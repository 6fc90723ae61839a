import { randomUUID } from 'node:crypto';
import {
  createAccountClient,
  expect,
  getSystemNotification,
  openInbox,
  setNotificationPermission,
  signIn,
  signInWithSocket,
  test,
  type TestStore,
} from './harness';

function sendMessage(store: TestStore, text: string): Promise<unknown> {
  return store.managerApi.post('/messages', { id: randomUUID(), text });
}

test('a message arrives as a system notification that opens its full text', async ({
  page,
  store,
}) => {
  const text = 'Inventory count on Sunday. '.repeat(10).trim();
  await setNotificationPermission(page, 'granted');
  await signInWithSocket(page, await store.createEmployee());

  await sendMessage(store, text);
  await getSystemNotification(page, 'Inventory count').click();

  await expect(page.getByText(text, { exact: true })).toBeInViewport({ ratio: 1 });
});

test("a sale's system notification opens its receipt", async ({ page, store }) => {
  const maya = await store.createEmployee();
  const product = await store.createProduct();
  await setNotificationPermission(page, 'granted');
  await signInWithSocket(page, store.manager);

  await store.createReceipt(maya, [{ product }]);
  await getSystemNotification(page, 'New sale by Maya Chen').click();

  await expect(page.getByRole('heading', { name: 'Receipt #1' })).toBeVisible();
});

test('a time-off request in the inbox opens it on the Schedule tab', async ({ page, store }) => {
  const employeeApi = await createAccountClient(await store.createEmployee());
  await employeeApi.post('/time-off', {
    id: randomUUID(),
    type: 'fullDay',
    date: store.getDate(7),
    reason: 'Dentist',
  });
  await signIn(page, store.manager);
  await openInbox(page);

  await page.getByRole('button', { name: /Maya Chen asked for time off/ }).click();

  await expect(page.getByRole('tab', { name: /^Schedule/, selected: true })).toBeVisible();
  await expect(page.getByText('Dentist')).toBeVisible();
});

test('sales stay out of the unread count and the updates', async ({ page, store }) => {
  const maya = await store.createEmployee();
  const product = await store.createProduct({ minPrice: '80.00' });
  await store.createReceipt(maya, [{ product, unitPrice: '70.00' }]);
  await store.createReceipt(maya, [{ product }]);
  await store.createReceipt(maya, [{ product }]);
  await signIn(page, store.manager);

  await page.getByRole('button', { name: 'Notifications, 1 unread' }).click();

  await expect(page.getByRole('button', { name: /^Unread/ })).toHaveCount(1);
  await page.getByRole('radio', { name: 'Sales' }).click();
  await expect(page.getByRole('button', { name: /^Unread/ })).toHaveCount(2);
});

test('Mark all read clears the bell', async ({ page, store }) => {
  const maya = await store.createEmployee();
  await sendMessage(store, 'Staff meeting at nine');
  await signIn(page, maya);
  await page.getByRole('button', { name: 'Notifications, 1 unread' }).click();

  await page.getByRole('button', { name: 'Mark all read' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: 'Notifications', exact: true })).toBeVisible();
});

test('a type that is turned off is not delivered', async ({ page, store }) => {
  await signIn(page, await store.createEmployee());
  await openInbox(page);
  await page.getByRole('button', { name: 'Notification settings' }).click();
  async function toggleMessages(): Promise<void> {
    const saved = page.waitForResponse(/notification-preferences\/teamMessage/);
    await page.getByRole('switch', { name: /Team messages/ }).click();
    await saved;
  }

  await toggleMessages();
  await sendMessage(store, 'Sent while off');
  await toggleMessages();
  await sendMessage(store, 'Sent while on');
  await page.getByRole('button', { name: 'Back' }).last().click();

  await expect(page.getByText('Sent while on')).toBeVisible();
  await expect(page.getByText('Sent while off')).toBeHidden();
});
