import type { Page } from '@playwright/test';
import {
  expect,
  getButton,
  getSystemNotification,
  goOffline,
  createTestStore,
  signInWithSocket,
  openDeepLink,
  openPinKeypad,
  enterPin,
  openTab,
  setNotificationPermission,
  signIn,
  test,
  type TestStore,
  type TestUser,
} from './harness';

async function createUnderMinimumSale(store: TestStore, productNames = ['Balayage']) {
  const employee = await store.createEmployee({ name: 'Jordan Lee' });
  const products = await Promise.all(
    productNames.map(name => store.createProduct({ name, price: '195.00', minPrice: '165.00' })),
  );
  const lines = products.map(product => ({ product, unitPrice: '140.00' }));
  return { employee, products, receipt: await store.createReceipt(employee, lines) };
}

function createSecondManager(store: TestStore): Promise<TestUser> {
  return store.createEmployee({ name: 'Sam Okafor', role: 'manager' });
}

async function openApprovals(page: Page, manager: TestUser): Promise<void> {
  await signIn(page, manager);
  await openTab(page, 'Approvals');
}

test('acceptance check 5: the notification of an under-minimum sale opens it, and Approve completes it', async ({
  page,
  store,
}) => {
  await setNotificationPermission(page, 'granted');
  await signInWithSocket(page, store.manager);

  const { receipt } = await createUnderMinimumSale(store);
  await getSystemNotification(page, 'Balayage').click();
  await getButton(page, 'Approve Balayage').click();

  await expect(page.getByText('Approved by you')).toBeVisible();
  expect((await store.register.getReceipt(receipt.id)).status).toBe('completed');
});

test('acceptance check 6: the second manager to approve sees "Already decided"', async ({
  page,
  secondPage,
  store,
}) => {
  await createUnderMinimumSale(store);
  await openApprovals(page, store.manager);
  // Without its socket, the second phone learns of the decision only from its own request.
  await secondPage.routeWebSocket(/\/events/, () => undefined);
  await openApprovals(secondPage, await createSecondManager(store));
  await expect(getButton(secondPage, 'Approve Balayage')).toBeVisible();

  await getButton(page, 'Approve Balayage').click();
  await expect(page.getByText('All caught up')).toBeVisible();
  await getButton(secondPage, 'Approve Balayage').click();

  await expect(secondPage.getByText('Already decided by Dana Reyes')).toBeVisible();
  await expect(secondPage.getByText('All caught up')).toBeVisible();
});

test('a card leaves live when another manager decides', async ({ page, secondPage, store }) => {
  await createUnderMinimumSale(store);
  await signInWithSocket(secondPage, await createSecondManager(store));
  await openTab(secondPage, 'Approvals');
  await expect(getButton(secondPage, 'Approve Balayage')).toBeVisible();
  await openApprovals(page, store.manager);

  await getButton(page, 'Decline Balayage').click();

  await expect(
    secondPage.getByText('Already decided by Dana Reyes: Balayage declined'),
  ).toBeVisible();
  await expect(secondPage.getByText('All caught up')).toBeVisible();
});

test('the tab badge follows the pending count live', async ({ page, store }) => {
  await signIn(page, store.manager);

  await createUnderMinimumSale(store, ['Balayage', 'Highlights']);

  await expect(page.getByRole('tab', { name: 'Approvals, 2 waiting' })).toBeVisible();
});

test('a receipt completes only when each of its lines is approved', async ({ page, store }) => {
  const { receipt } = await createUnderMinimumSale(store, ['Balayage', 'Highlights']);
  await openApprovals(page, store.manager);

  await getButton(page, 'Approve Balayage').click();
  await expect(page.getByText('Balayage approved')).toBeVisible();
  expect((await store.register.getReceipt(receipt.id)).status).toBe('pendingApproval');
  await getButton(page, 'Approve Highlights').click();

  await expect(page.getByText('Approved. Receipt #1 is complete.')).toBeVisible();
  expect((await store.register.getReceipt(receipt.id)).status).toBe('completed');
});

test("declining one line closes the receipt's other approvals", async ({ page, store }) => {
  await createUnderMinimumSale(store, ['Balayage', 'Highlights']);
  await openApprovals(page, store.manager);

  await getButton(page, 'Decline Balayage').click();

  await expect(page.getByText('All caught up')).toBeVisible();
});

test('the register receives the note of a decline', async ({ page, store }) => {
  const { receipt } = await createUnderMinimumSale(store);
  await openApprovals(page, store.manager);

  await getButton(page, 'Add a note').click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Offer 165');
  await page.getByRole('dialog').getByRole('button', { name: 'Decline Balayage' }).click();

  await expect(page.getByText('All caught up')).toBeVisible();
  expect(await store.register.getReceipt(receipt.id)).toMatchObject({
    status: 'declined',
    approvals: [{ note: 'Offer 165', decidedByName: 'Dana Reyes' }],
  });
});

test('a declined sale that is re-priced under the minimum returns for approval', async ({
  page,
  store,
}) => {
  const { employee, products, receipt } = await createUnderMinimumSale(store);
  await openApprovals(page, store.manager);
  await getButton(page, 'Decline Balayage').click();
  await expect(page.getByText('All caught up')).toBeVisible();

  await store.createReceipt(employee, [{ product: products[0], unitPrice: '160.00' }], {
    id: receipt.id,
  });
  await expect(page.getByText('$5 under')).toBeVisible();
  await getButton(page, 'Approve Balayage').click();

  await expect(page.getByText('All caught up')).toBeVisible();
  expect(await store.register.getReceipt(receipt.id)).toMatchObject({
    status: 'completed',
    total: '160.00',
  });
});

test('decisions are disabled offline', async ({ page, store }) => {
  await createUnderMinimumSale(store);
  await openApprovals(page, store.manager);
  await expect(getButton(page, 'Approve Balayage')).toBeEnabled();

  await goOffline(page);

  await expect(page.getByText('Reconnect to approve or decline')).toBeVisible();
  await expect(getButton(page, 'Approve Balayage')).toBeDisabled();
  await expect(getButton(page, 'Decline Balayage')).toBeDisabled();
});

test('a link opened while signed out shows its approval after sign-in', async ({ page, store }) => {
  const { receipt } = await createUnderMinimumSale(store);
  await openPinKeypad(page, store.manager);

  await openDeepLink(page, `salonside://approvals/${receipt.approvals[0].id}`);
  await enterPin(page, store.manager.pin);

  await expect(getButton(page, 'Approve Balayage')).toBeVisible();
});

test("a link to another store's approval shows that it is not available", async ({
  page,
  store,
}) => {
  const { receipt } = await createUnderMinimumSale(await createTestStore());
  await signIn(page, store.manager);

  await openDeepLink(page, `salonside://approvals/${receipt.approvals[0].id}`);

  await expect(page.getByText('Not available')).toBeVisible();
});
