import type { Page } from '@playwright/test';
import {
  abortRequests,
  expect,
  failRequests,
  getSalonAccount,
  goOffline,
  holdRequests,
  signIn,
  test,
} from '../harness';
import { openAssistant, sendQuestion } from '../harness/assistant';

const QUESTION_PATH = /^\/assistant$/;

async function askQuestion(page: Page, question: string): Promise<void> {
  const response = page.waitForResponse(/\/api\/assistant$/);
  await sendQuestion(page, question);
  await response;
  await expect(page.getByText('Looking that up…')).toBeHidden();
}

test('answers', async ({ page, capture }) => {
  await signIn(page, getSalonAccount('dana'));
  await openAssistant(page);
  await askQuestion(page, 'Top 3 for retail sales last week');
  await askQuestion(page, 'How much did Maya sell last week?');
  await page.getByRole('button', { name: 'Read aloud' }).first().click();
  await capture('conversation-speaking');

  await askQuestion(page, 'Who sold the most last month?');
  await capture('answer-ranking');
  await askQuestion(page, 'Who works tomorrow?');
  await capture('answer-table');
  await askQuestion(page, 'Who’s close to a bonus?');
  await capture('answer-progress');
  await askQuestion(page, 'What will sales be next month?');
  await askQuestion(page, 'How much shampoo did we sell?');
  await capture('refusal-and-question-back', { includeTall: true });

  await goOffline(page);
  await capture('offline');
});

test('first question', async ({ page, store, capture }) => {
  await signIn(page, store.manager);
  await openAssistant(page);
  await expect(page.getByText('What would you like to know?')).toBeVisible();
  await capture('empty');

  await failRequests(page, QUESTION_PATH, { status: 503, code: 'service_unavailable' });
  await sendQuestion(page, 'How are sales today?');
  await expect(page.getByText('Assistant unavailable, try again')).toBeVisible();
  await capture('unavailable');

  await holdRequests(page, QUESTION_PATH);
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText('Looking that up…')).toBeVisible();
  await capture('pending');
});

test('long name, large amount and long question', async ({ page, store, capture }) => {
  const product = await store.createProduct({ price: '1234567.89' });
  const name = 'Alexandria Montgomery-Featherstonehaugh';
  await store.createReceipt(await store.createEmployee({ name }), [{ product, qty: 1 }]);
  await store.createReceipt(store.manager, [{ product: await store.createProduct(), qty: 1 }]);
  await signIn(page, store.manager);
  await openAssistant(page);
  await askQuestion(page, 'Who sold the most today?');
  await page.getByLabel('Ask about your store').fill('How are sales today? '.repeat(22));
  await capture('extreme');
});

test('loading history', async ({ page, store, capture }) => {
  await signIn(page, store.manager);
  await holdRequests(page, '/assistant/turns');
  await openAssistant(page);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await capture('loading');
});

test('history that fails to load', async ({ page, store, capture }) => {
  await signIn(page, store.manager);
  await failRequests(page, '/assistant/turns');
  await openAssistant(page);
  await expect(page.getByText('Something went wrong. Please try again.')).toBeVisible();
  await capture('error');
});

test('offline without saved history', async ({ page, store, capture }) => {
  await signIn(page, store.manager);
  await abortRequests(page);
  await openAssistant(page);
  await expect(page.getByRole('heading', { name: 'You’re offline' })).toBeVisible();
  await capture('offline-empty');
});
