import type { Page } from '@playwright/test';
import { openTab } from './navigation';

export async function openAssistant(page: Page): Promise<void> {
  await openTab(page, 'More');
  await page.getByRole('button', { name: /^Assistant/ }).click();
}

export async function sendQuestion(page: Page, question: string): Promise<void> {
  await page.getByLabel('Ask about your store').fill(question);
  await page.getByRole('button', { name: 'Send' }).click();
}
