import {
  choosePhoto,
  createAccountClient,
  createTestStore,
  drawPortrait,
  expect,
  fillFields,
  getButton,
  getSalonAccount,
  goOffline,
  holdRequests,
  openTab,
  signIn,
  test,
} from '../harness';

test('An employee’s account', async ({ page, capture }) => {
  await signIn(page, getSalonAccount('maya'));
  await openTab(page, 'Account');
  await capture('account');

  await getButton(page, /^Profile/).click();
  await capture('profile');
  await getButton(page, 'Back').click();

  await getButton(page, 'Delete account').click();
  await capture('delete-account');
  await getButton(page, 'Back').click();

  await getButton(page, /^Change PIN/).click();
  await capture('change-pin');
  await fillFields(page, { 'Current PIN': '24', 'New PIN': '1234', 'Confirm new PIN': '1235' });
  await getButton(page, 'Save new PIN').click();
  await capture('change-pin-invalid');

  await goOffline(page);
  await capture('change-pin-offline');
});

test('Photo', async ({ page, store, capture }) => {
  await signIn(page, await store.createEmployee());
  await openTab(page, 'Account');
  await getButton(page, 'Add photo').click();
  await capture('photo-sheet');

  await page.evaluate(() => (window.standIns.permissions.cameraResult = 'denied'));
  await getButton(page, 'Take a photo').click();
  await capture('photo-camera-denied');

  await choosePhoto(page, Buffer.from('not an image'));
  await expect(page.getByText(/couldn’t read that file/)).toBeVisible();
  await capture('photo-refused');

  const releaseRequests = await holdRequests(page, '/me/photo');
  await choosePhoto(page, await drawPortrait(page));
  await capture('photo-uploading');
  releaseRequests();
  await expect(getButton(page, 'Change photo').locator('img')).toBeAttached();
  await capture('photo-saved');

  await goOffline(page);
  await getButton(page, 'Change photo').click();
  await capture('photo-offline');
});

test('Store settings', async ({ page, capture }) => {
  await signIn(page, getSalonAccount('dana'));
  await openTab(page, 'More');
  await getButton(page, /^Store settings/).click();
  await capture('store-settings', { includeTall: true });
});

test('The last manager, with extreme data', async ({ page, capture }) => {
  const store = await createTestStore({ name: 'The Juniper & Willow Salon and Day Spa Co' });
  await (
    await createAccountClient(store.manager)
  ).patch('/me', {
    name: 'Alexandrina Wolfeschlegelsteinhausen-Díaz',
    address: 'Long Meadow Road '.repeat(11),
  });
  await signIn(page, store.manager);
  await openTab(page, 'More');
  await getButton(page, /^Account/).click();
  await capture('account-manager-extreme');

  await getButton(page, 'Delete account').click();
  await fillFields(page, { 'Type DELETE to confirm': 'DELETE' });
  await getButton(page, 'Delete my account').click();
  await expect(page.getByText(/only active manager/)).toBeVisible();
  await capture('delete-account-last-manager');
  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();

  await getButton(page, /^Profile/).click();
  await fillFields(page, { 'Alert email (optional)': 'dana@' });
  await getButton(page, 'Save changes').click();
  await capture('profile-manager-invalid');
});
