import type { Page } from '@playwright/test';
import { expect, failRequests, signIn, test } from './harness';
import { openAssistant, sendQuestion } from './harness/assistant';

const SALES_ANSWER = /^Net sales are \$120\.50 today/;

function getIsSpeaking(page: Page): Promise<boolean> {
  return page.evaluate(() => window.standIns.speech.isSpeaking);
}

test.beforeEach(async ({ page, store }) => {
  const product = await store.createProduct({ price: '120.50' });
  await store.createReceipt(await store.createEmployee(), [{ product, qty: 1 }]);
  await signIn(page, store.manager);
  await openAssistant(page);
});

test('acceptance check 12: the speaker reads an answer, and a second tap stops it', async ({
  page,
}) => {
  await sendQuestion(page, 'How much did we sell today?');

  await page.getByRole('button', { name: 'Read aloud' }).click();
  await expect.poll(() => getIsSpeaking(page)).toBe(true);
  expect(await page.evaluate(() => window.standIns.speech.spokenTexts)).toEqual([
    'Net sales are 120 dollars and 50 cents today, from 1 receipt.',
  ]);

  await page.getByRole('button', { name: 'Stop reading' }).click();
  await expect.poll(() => getIsSpeaking(page)).toBe(false);
});

test('a failed question is kept and can be retried', async ({ page }) => {
  const restoreRequests = await failRequests(page, /^\/assistant$/, {
    status: 503,
    code: 'service_unavailable',
  });
  await sendQuestion(page, 'How much did we sell today?');
  await expect(page.getByText('Assistant unavailable, try again')).toBeVisible();
  await expect(page.getByText('How much did we sell today?')).toBeVisible();

  await restoreRequests();
  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByText(SALES_ANSWER)).toBeVisible();
});

test('the link opens the report with the same figure', async ({ page }) => {
  await sendQuestion(page, 'How much did we sell today?');

  await page.getByRole('button', { name: 'Open report' }).click();

  await expect(page.getByText(SALES_ANSWER)).toBeHidden();
  await expect(page.getByText('$120.50').filter({ visible: true }).first()).toBeVisible();
});

test('the history is on another phone too', async ({ page, secondPage, store }) => {
  await sendQuestion(page, 'How much did we sell today?');
  await expect(page.getByText(SALES_ANSWER)).toBeVisible();

  await signIn(secondPage, store.manager);
  await openAssistant(secondPage);

  await expect(secondPage.getByText(SALES_ANSWER)).toBeVisible();
});
