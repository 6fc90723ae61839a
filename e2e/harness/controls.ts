import type { Locator, Page } from '@playwright/test';

/** A string must match the whole accessible name. */
export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page: Page, label: string): Locator {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

/** `valuesByLabel` maps the label of each text field to the text to enter. */
export async function fillFields(page: Page, valuesByLabel: Record<string, string>): Promise<void> {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await page.locator('input, textarea').and(getField(page, label)).fill(value);
  }
}

export async function chooseOption(page: Page, label: string, option: string): Promise<void> {
  await getButton(page, new RegExp(`^${label},`)).click();
  await page.getByRole('radio', { name: new RegExp(`^${option}`) }).click();
}

export async function chooseDate(page: Page, label: string, date: string): Promise<void> {
  await getButton(page, new RegExp(`^${label},`)).click();
  await page.getByLabel(`${label} picker`).fill(date);
  await getButton(page, 'Done').click();
}
