import {
  expect,
  failRequests,
  getSalonAccount,
  goOffline,
  holdRequests,
  openDeepLink,
  openTab,
  setNotificationPermission,
  signIn,
  test,
} from '../harness';

test('ordinary data', async ({ page, capture }) => {
  await setNotificationPermission(page, 'granted');
  await signIn(page, getSalonAccount('dana'));
  await openTab(page, 'Approvals');
  await expect(page.getByText('$25 under')).toBeVisible();
  await capture('pending');

  await page.getByRole('button', { name: 'Add a note' }).first().click();
  await page
    .getByRole('textbox', { name: 'Note' })
    .fill('Fine this once, she has been with us for years');
  await capture('note');
  await page.getByRole('button', { name: 'Close' }).last().click();

  await page.getByRole('radio', { name: 'Decided' }).click();
  await expect(page.getByText('Approved by you')).toBeVisible();
  await capture('decided');

  await page.getByRole('radio', { name: 'Pending' }).click();
  await goOffline(page);
  await capture('offline');
});

test('empty', async ({ page, store, capture }) => {
  await signIn(page, store.manager);
  await openTab(page, 'Approvals');
  await expect(page.getByText('All caught up')).toBeVisible();
  await capture('empty');

  await page.getByRole('radio', { name: 'Decided' }).click();
  await expect(page.getByText('No decisions yet')).toBeVisible();
  await capture('decided-empty');
});

test('extreme data on several lines, opened from a link', async ({ page, store, capture }) => {
  const name = 'Maximiliana Featherstonehaugh-Wolfeschle';
  const manager = await store.createEmployee({ name, role: 'manager' });
  const prices = { price: '1234567.89', minPrice: '1234567.89' };
  const bridal = await store.createProduct({
    name: 'Full Bridal Party Hair and Makeup Package',
    ...prices,
  });
  const oil = await store.createProduct({ name: 'Argan Oil', price: '38.00', minPrice: '30.00' });
  const { approvals } = await store.createReceipt(manager, [
    { product: bridal, unitPrice: '1000000.01' },
    { product: oil, qty: 3, unitPrice: '24.50' },
  ]);
  const approvalId = approvals.find(approval => approval.lineIndex === 0)?.id;
  await signIn(page, manager);
  await openDeepLink(page, `salonside://approvals/${approvalId}`);
  await expect(page.getByText('Also waiting on this receipt')).toBeVisible();
  await capture('detail-extreme', { includeTall: true });

  await store.managerApi.post(`/approvals/${approvalId}/decision`, {
    decision: 'approved',
    note: 'Agreed with the bride in November. '.repeat(5),
  });
  await expect(page.getByText('Already decided by Dana Reyes')).toBeVisible();
  await capture('detail-already-decided');

  await holdRequests(page, /\/decision$/);
  await page.getByRole('button', { name: 'Approve Argan Oil' }).click();
  await page.getByRole('button', { name: 'Decline Argan Oil' }).scrollIntoViewIfNeeded();
  await capture('submitting', { includeTall: true });
});

test('loading', async ({ page, store, capture }) => {
  await holdRequests(page, '/approvals');
  await signIn(page, store.manager);
  await openTab(page, 'Approvals');
  await capture('loading');
});

test('error', async ({ page, store, capture }) => {
  await failRequests(page, '/approvals');
  await signIn(page, store.manager);
  await openTab(page, 'Approvals');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await capture('error');
});
