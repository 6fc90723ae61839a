import {
  abortRequests,
  enterPin,
  expect,
  getSalonAccount,
  holdRequests,
  openPinKeypad,
  test,
} from '../harness';

test('store code and username', async ({ page, capture }) => {
  await page.goto('/');
  await expect(page.getByRole('textbox', { name: 'Store code' })).toBeVisible();
  await capture('empty');

  await page.getByRole('button', { name: 'Continue' }).click();
  await capture('missing-fields');
});

test('PIN keypad', async ({ page, capture }) => {
  const account = getSalonAccount('maya');
  await openPinKeypad(page, account);
  await enterPin(page, account.pin.slice(0, 2));
  await capture('pin');

  await holdRequests(page, '/auth/login');
  await enterPin(page, account.pin.slice(2));
  await expect(page.getByText('Signing in…')).toBeVisible();
  await capture('submitting');
});

test('wrong PIN and lock', async ({ page, store, capture }) => {
  await openPinKeypad(page, store.manager);
  await enterPin(page, '9999');
  await expect(page.getByRole('button', { name: '9' })).toBeEnabled();
  await capture('wrong-pin');

  for (let attempt = 2; attempt <= 6; attempt++) {
    await enterPin(page, '9999');
  }
  await expect(page.getByText('Account locked')).toBeVisible();
  await capture('locked');
});

test('server unreachable', async ({ page, capture }) => {
  const account = getSalonAccount('maya');
  await openPinKeypad(page, account);
  await abortRequests(page);
  await enterPin(page, account.pin);
  await capture('offline');
});
