import { expect, type Page } from '@playwright/test';
import { createApiClient, type ApiClient } from '../../dev/scripts/apiClient';
import { getServerUrl } from './environment';

export type Account = { storeCode: string; username: string; pin: string };

/** Returns an API client that is signed in as `account`, in a session of its own. */
export async function createAccountClient({
  storeCode,
  username,
  pin,
}: Account): Promise<ApiClient> {
  const apiUrl = getServerUrl('API_URL');
  const { token } = await createApiClient(apiUrl).post<{ token: string }>('/auth/login', {
    storeCode,
    username,
    pin,
  });
  return createApiClient(apiUrl, token);
}

/** Opens the app signed out, and goes as far as the PIN keypad. */
export async function openPinKeypad(page: Page, { storeCode, username }: Account): Promise<void> {
  await page.goto('/');
  // After an earlier sign-in, the app opens on the keypad of the remembered login.
  const changeButton = page.getByRole('button', { name: 'Change', exact: true });
  const storeCodeField = page.getByRole('textbox', { name: 'Store code' });
  await expect(changeButton.or(storeCodeField).first()).toBeVisible();
  if (await changeButton.isVisible()) {
    await changeButton.click();
  }
  await storeCodeField.fill(storeCode);
  await page.getByRole('textbox', { name: 'Username' }).fill(username);
  await page.getByRole('button', { name: 'Continue' }).click();
}

export async function enterPin(page: Page, pin: string): Promise<void> {
  for (const digit of pin) {
    await page.getByRole('button', { name: digit, exact: true }).click();
  }
}

/** Signs in through the screens, and waits for the role's tabs. */
export async function signIn(page: Page, account: Account): Promise<void> {
  await openPinKeypad(page, account);
  await enterPin(page, account.pin);
  await expect(page.getByRole('tab').first()).toBeVisible();
}
