import {
  abortRequests,
  enterPin,
  expect,
  openDeepLink,
  openPinKeypad,
  openTab,
  signIn,
  test,
} from './harness';

async function signInAndRevokeToken(page, account) {
  const loginResponse = page.waitForResponse('**/api/auth/login');
  await signIn(page, account);
  const { token } = await (await loginResponse).json();
  await page.request.post('/api/auth/logout', { headers: { Authorization: `Bearer ${token}` } });
}

test('acceptance check 1: valid credentials, with no sign-up on offer, land on the Dashboard’s Today', async ({
  page,
  store,
}) => {
  await page.goto('/');
  await expect(page.getByText('Ask your manager for your login')).toBeVisible();
  await expect(page.getByRole('button').or(page.getByRole('link'))).toHaveText(['Continue']);

  await signIn(page, await store.createEmployee());

  await expect(page.getByRole('tab', { name: 'Dashboard', selected: true })).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Today' })).toBeChecked();
});

test('acceptance check 2: after five wrong PINs the sixth attempt shows a 15-minute lock', async ({
  page,
  store,
}) => {
  const employee = await store.createEmployee();
  await openPinKeypad(page, employee);
  for (let attemptCount = 0; attemptCount < 5; attemptCount += 1) {
    await enterPin(page, '9999');
    await expect(page.getByText(/^Wrong PIN/)).toBeVisible();
  }

  await enterPin(page, employee.pin);

  await expect(page.getByText(/Try again in 15 minutes/)).toBeVisible();
});

test('a manager lands on the Today tab', async ({ page, store }) => {
  await signIn(page, store.manager);

  await expect(page.getByRole('tab', { name: 'Today', selected: true })).toBeVisible();
});

test('the session survives a restart while the server is unreachable', async ({ page, store }) => {
  await signIn(page, await store.createEmployee());

  await abortRequests(page);
  await page.reload();

  await expect(page.getByRole('tab', { name: 'Dashboard' })).toBeVisible();
  await expect(page.getByText(/^Offline/)).toBeVisible();
});

test('the app goes online by itself when the server answers again', async ({ page, store }) => {
  await signIn(page, await store.createEmployee());
  const restoreRequests = await abortRequests(page);
  await page.reload();
  await expect(page.getByText(/^Offline/)).toBeVisible();

  await restoreRequests();

  await expect(page.getByText(/^Offline/)).toBeHidden();
});

test('a 401 signs out', async ({ page, store }) => {
  // Without a socket, only a request can reveal that the token was revoked.
  await page.routeWebSocket('**/api/events', () => {});
  await signInAndRevokeToken(page, await store.createEmployee());

  await page.reload();

  await expect(page.getByText('Enter your 4-digit PIN')).toBeVisible();
});

test('a revoked session signs out at once', async ({ page, store }) => {
  await signInAndRevokeToken(page, await store.createEmployee());

  await expect(page.getByText('Enter your 4-digit PIN')).toBeVisible();
});

test('after sign-out, the PIN alone signs in again', async ({ page, store }) => {
  const employee = await store.createEmployee();
  await signIn(page, employee);
  await openTab(page, 'Account');
  await page.getByRole('button', { name: 'Sign out' }).click();

  await enterPin(page, employee.pin);

  await expect(page.getByRole('tab', { name: 'Dashboard', selected: true })).toBeVisible();
});

test('a link to a tab closes the open stack screen', async ({ page, store }) => {
  await signIn(page, store.manager);
  await openDeepLink(page, 'salonside://account');
  await expect(page.getByRole('button', { name: 'Back' })).toBeVisible();

  await openDeepLink(page, 'salonside://team');

  await expect(page.getByRole('tab', { name: 'Team', selected: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Back' })).toBeHidden();
});
