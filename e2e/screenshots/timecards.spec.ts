import {
  expect,
  fillFields,
  getButton,
  getSalonAccount,
  goOffline,
  holdRequests,
  openDeepLink,
  signIn,
  test,
} from '../harness';

test('A closed period, then offline', async ({ page, store, capture }) => {
  await signIn(page, getSalonAccount('dana'));
  await openDeepLink(page, `salonside://timecards?date=${store.getDate(-40)}`);
  await expect(page.getByText(/^This pay period is closed/)).toBeVisible();
  await capture('closed-period');

  await goOffline(page);
  await capture('offline');
});

test('Loading, then a deleted timecard', async ({ page, store, capture }) => {
  await store.createTimeClockEntry(
    await store.createEmployee(),
    store.getTimestamp('09:00', -1),
    store.getTimestamp('09:12', -1),
  );
  await signIn(page, store.manager);
  const releaseRequests = await holdRequests(page, '/timecards');
  await openDeepLink(page, `salonside://timecards?date=${store.getDate(-1)}`);
  await capture('loading');

  releaseRequests();
  await getButton(page, /9:12/).click();
  await getButton(page, 'Delete').click();
  await fillFields(page, { Reason: 'Clocked in by mistake' });
  await getButton(page, 'Delete timecard').click();
  await expect(page.getByText('Dana Reyes deleted it')).toBeVisible();
  await capture('deleted');

  await getButton(page, 'Back').click();
  await capture('deleted-in-list');
});
