import {
  abortRequests,
  enterPin,
  expect,
  holdRequests,
  openPinKeypad,
  openTab,
  signIn,
  test,
} from '../harness';

test('login form', async ({ page, capture }) => {
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Continue' })).toBeVisible();
  await capture('login-form');

  await page.getByRole('button', { name: 'Continue' }).click();
  await capture('login-form-errors');
});

test('remembered login', async ({ page, store, capture }) => {
  await signIn(page, await store.createEmployee());
  await openTab(page, 'Account');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await enterPin(page, '24');
  await capture('pin-remembered');

  await holdRequests(page, '/auth/login');
  await enterPin(page, '68');
  await capture('pin-submitting');
});

test('wrong PIN and lock', async ({ page, store, capture }) => {
  await openPinKeypad(page, await store.createEmployee());
  for (let attemptCount = 0; attemptCount < 5; attemptCount += 1) {
    await enterPin(page, '9999');
    await expect(page.getByText(/^Wrong PIN/)).toBeVisible();
  }
  await capture('pin-wrong');

  await enterPin(page, '9999');
  await expect(page.getByText('Account locked')).toBeVisible();
  await capture('pin-locked');
});

test('unreachable server', async ({ page, store, capture }) => {
  await openPinKeypad(page, store.manager);
  await abortRequests(page);
  await enterPin(page, store.manager.pin);
  await expect(page.getByText(/^Can’t reach/)).toBeVisible();
  await capture('pin-offline');
});
