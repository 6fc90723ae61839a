import type { Page } from '@playwright/test';
import {
  choosePhoto,
  createAccountClient,
  drawPortrait,
  enterPin,
  expect,
  fillFields,
  getButton,
  getField,
  goOffline,
  openTab,
  signIn,
  test,
  type Account,
} from './harness';

async function openAccountTab(page: Page, employee: Account): Promise<void> {
  await signIn(page, employee);
  await openTab(page, 'Account');
}

async function openMoreRow(page: Page, manager: Account, name: RegExp): Promise<void> {
  await signIn(page, manager);
  await openTab(page, 'More');
  await getButton(page, name).click();
}

async function changePin(page: Page, oldPin: string, newPin: string): Promise<void> {
  await getButton(page, /^Change PIN/).click();
  await fillFields(page, { 'Current PIN': oldPin, 'New PIN': newPin, 'Confirm new PIN': newPin });
  await getButton(page, 'Save new PIN').click();
}

async function deleteAccount(page: Page): Promise<void> {
  await getButton(page, 'Delete account').click();
  await fillFields(page, { 'Type DELETE to confirm': 'DELETE' });
  await getButton(page, 'Delete my account').click();
}

test('acceptance check 10: after a PIN change, the app and the register require the new PIN', async ({
  page,
  store,
}) => {
  const maya = await store.createEmployee({ pin: '2468' });
  await openAccountTab(page, maya);

  await changePin(page, '2468', '7391');
  await expect(page.getByText('PIN changed')).toBeVisible();
  await getButton(page, 'Sign out').click();

  await enterPin(page, '2468');
  await expect(page.getByText('Wrong PIN. Try again.')).toBeVisible();
  await enterPin(page, '7391');
  await expect(page.getByRole('tab', { name: 'Dashboard' })).toBeVisible();
  await expect(store.register.verifyPin(maya.username, '2468')).rejects.toMatchObject({
    status: 401,
  });
  expect(await store.register.verifyPin(maya.username, '7391')).toMatchObject({ id: maya.id });
});

test('a PIN change signs out the other phone', async ({ page, secondPage, store }) => {
  const maya = await store.createEmployee();
  await signIn(secondPage, maya);
  await openAccountTab(page, maya);

  await changePin(page, maya.pin, '7391');

  await expect(secondPage.getByText('Enter your 4-digit PIN')).toBeVisible();
});

test('a wrong current PIN is a field error, not a sign-out', async ({ page, store }) => {
  await openAccountTab(page, await store.createEmployee());

  await changePin(page, '9999', '7391');

  await expect(page.getByText('That isn’t your current PIN')).toBeVisible();
});

test('an uploaded photo appears on the account and on the manager’s team list', async ({
  page,
  secondPage,
  store,
}) => {
  await openAccountTab(page, await store.createEmployee());
  await signIn(secondPage, store.manager);
  await openTab(secondPage, 'Team');

  await getButton(page, 'Add photo').click();
  await choosePhoto(page, await drawPortrait(page));

  const ownPhoto = getButton(page, 'Change photo').locator('img');
  await expect(ownPhoto).toHaveJSProperty('naturalHeight', 640);
  const listedPhoto = getButton(secondPage, /Maya Chen/).locator('img');
  await expect(listedPhoto).toHaveJSProperty('naturalHeight', 640);
});

test('removing the photo restores the initials', async ({ page, store }) => {
  await openAccountTab(page, await store.createEmployee());
  await getButton(page, 'Add photo').click();
  await choosePhoto(page, await drawPortrait(page));

  await getButton(page, 'Change photo').click();
  await getButton(page, 'Remove photo').click();

  await expect(getButton(page, 'Add photo')).toBeVisible();
  await expect(getButton(page, 'Add photo').locator('img')).toHaveCount(0);
});

for (const [description, byteCount, message] of [
  ['a file that is not an image', 100, 'We couldn’t read that file as a photo'],
  ['a file over 10 MB', 10 * 1024 * 1024 + 1, 'That photo is over 10 MB'],
  ['a file over the request size limit', 15 * 1024 * 1024, 'That photo is over 10 MB'],
] as const) {
  test(`${description} is refused with its reason`, async ({ page, store }) => {
    await openAccountTab(page, await store.createEmployee());
    await getButton(page, 'Add photo').click();

    await choosePhoto(page, Buffer.alloc(byteCount));

    await expect(page.getByText(message)).toBeVisible();
  });
}

test('a saved profile appears on the account at once', async ({ page, store }) => {
  await openAccountTab(page, await store.createEmployee());
  await getButton(page, /^Profile/).click();

  await fillFields(page, { Name: 'Maya Chen-Ortiz', 'Phone (optional)': '555-0142' });
  await getButton(page, 'Save changes').click();

  await expect(page.getByRole('heading', { name: 'Maya Chen-Ortiz' })).toBeVisible();
  await getButton(page, /^Profile/).click();
  await expect(getField(page, 'Phone (optional)')).toHaveValue('555-0142');
});

test('deletion signs out every phone and leaves no identity in their storage', async ({
  page,
  secondPage,
  store,
}) => {
  const maya = await store.createEmployee();
  await signIn(secondPage, maya);
  await openAccountTab(page, maya);

  await deleteAccount(page);

  for (const phone of [page, secondPage]) {
    await expect(phone.getByRole('textbox', { name: 'Username' })).toHaveValue('');
    await expect
      .poll(() => phone.evaluate(() => JSON.stringify(localStorage)))
      .not.toMatch(/maya/i);
  }
  await expect(createAccountClient(maya)).rejects.toMatchObject({ status: 401 });
});

test('a phone that was closed during the deletion forgets the login at its next launch', async ({
  page,
  store,
}) => {
  const maya = await store.createEmployee();
  await signIn(page, maya);
  await page.goto('about:blank');
  await (await createAccountClient(maya)).delete('/me');

  await page.goto('/');

  await expect(page.getByRole('textbox', { name: 'Username' })).toHaveValue('');
});

test('the last manager cannot delete their account', async ({ page, store }) => {
  await openMoreRow(page, store.manager, /^Account/);

  await deleteAccount(page);

  await expect(page.getByText('You’re the only active manager')).toBeVisible();
  expect(await store.managerApi.get('/me')).toMatchObject({ name: 'Dana Reyes', active: true });
});

test('a new tax rate applies to the next sale', async ({ page, store }) => {
  const haircut = await store.createProduct({ price: '100.00' });
  await openMoreRow(page, store.manager, /^Store settings/);

  await fillFields(page, { 'Tax rate': '8,875' });
  await getButton(page, 'Save changes').click();
  await expect(page.getByText('Store settings saved')).toBeVisible();

  const receipt = await store.createReceipt(store.manager, [{ product: haircut }]);
  expect(receipt.total).toBe('108.88');
});

test('account writes are disabled offline', async ({ page, store }) => {
  await openAccountTab(page, await store.createEmployee());
  await goOffline(page);

  for (const [row, submitLabel] of [
    [/^Profile/, 'Save changes'],
    [/^Change PIN/, 'Save new PIN'],
    ['Delete account', 'Delete my account'],
  ] as const) {
    await getButton(page, row).click();
    await expect(getButton(page, submitLabel)).toBeDisabled();
    await getButton(page, 'Back').click();
  }
  await getButton(page, 'Add photo').click();
  await expect(getButton(page, 'Choose from library')).toBeDisabled();
});
