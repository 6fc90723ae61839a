import { goOffline, openTab, signIn, test } from '../harness';

test('More', async ({ page, store, capture }) => {
  await signIn(page, store.manager);
  await openTab(page, 'More');
  await capture('more');

  await goOffline(page);
  await capture('more-offline');
});
