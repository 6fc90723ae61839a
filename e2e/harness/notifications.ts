import type { Locator, Page } from '@playwright/test';
import { signIn, type Account } from './accounts';

/** Sets the phone's notification permission. Call it before `signIn`, which loads the app. */
export async function setNotificationPermission(
  page: Page,
  permission: 'granted' | 'denied',
): Promise<void> {
  await page.addInitScript(
    value => localStorage.setItem('standIns.pushPermission', value),
    permission,
  );
}

/** The banner that the preview shows in place of a system notification. */
export function getSystemNotification(page: Page, text: string): Locator {
  return page.getByRole('button', { name: /^Notification: / }).filter({ hasText: text });
}

export function openInbox(page: Page): Promise<void> {
  return page
    .getByRole('button', { name: /^Notifications/ })
    .last()
    .click();
}

/** Also waits for the event socket, because only its events become system notifications. */
export async function signInWithSocket(page: Page, account: Account): Promise<void> {
  const socketReady = new Promise<void>(resolve => {
    page.on('websocket', socket => socket.once('framereceived', () => resolve()));
  });
  await signIn(page, account);
  await socketReady;
}
