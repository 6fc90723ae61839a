import { expect, type Page } from '@playwright/test';
import { openTab } from './navigation';

const BONUSES_URL = '**/api/bonuses';

/** Opens an employee's Bonuses tab with a response that it cannot render. Returns the repair. */
export async function causeRenderError(page: Page): Promise<() => Promise<void>> {
  await page.route(BONUSES_URL, route => route.fulfill({ json: { active: [null] } }));
  await openTab(page, 'Bonuses');
  await expect(page.getByRole('button', { name: 'Restart Salonside' })).toBeVisible();
  return () => page.unroute(BONUSES_URL);
}
