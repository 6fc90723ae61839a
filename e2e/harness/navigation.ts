import type { Page } from '@playwright/test';

/** Presses a tab of the bottom bar. A badge after the name is ignored. */
export function openTab(page: Page, name: string): Promise<void> {
  return page
    .getByRole('tab', { name: new RegExp(`^${name}`) })
    .last()
    .click();
}

/** Opens a `salonside://` URL, as the phone does for a link. */
export function openDeepLink(page: Page, url: string): Promise<void> {
  return page.evaluate(link => window.openDeepLink(link), url);
}
