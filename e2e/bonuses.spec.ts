import type { Page } from '@playwright/test';
import { expect, goOffline, openDeepLink, openTab, signIn, test } from './harness';
import { createBonusRule } from './harness/bonusRules';
import type { TestStore } from './harness/testStore';

async function openRules(page: Page, store: TestStore) {
  await signIn(page, store.manager);
  await openTab(page, 'Team');
  await page.getByRole('button', { name: 'Bonus rules' }).click();
}

async function openNewRule(page: Page, store: TestStore) {
  await createBonusRule(store);
  await openRules(page, store);
  await page.getByRole('button', { name: /^Winter goal/ }).click();
  await expect(page.getByText('8 days left').last()).toBeVisible();
}

test('a new rule and the sales that reach it appear live', async ({ page, secondPage, store }) => {
  const maya = await store.createEmployee();
  const product = await store.createProduct({ price: '100.00' });
  await signIn(secondPage, maya);
  await openTab(secondPage, 'Bonuses');
  await openRules(page, store);

  await page.getByRole('button', { name: 'Create a bonus' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Winter goal');
  await page.getByLabel('Goal per person').fill('200');
  await page.getByLabel('Bonus amount').fill('50');
  await page.getByRole('button', { name: 'Create bonus' }).click();
  await page.getByRole('button', { name: /^Winter goal/ }).click();
  await expect(secondPage.getByText('$0 of $200')).toBeVisible();

  await store.createReceipt(maya, [{ product }]);
  await expect(secondPage.getByText('$100 of $200')).toBeVisible();

  await store.createReceipt(maya, [{ product }]);
  await expect(secondPage.getByText('$50.00 total')).toBeVisible();
  await expect(page.getByText('1 of 2 earned it')).toBeVisible();
});

test('a void takes the award off the employee’s screen', async ({ page, store }) => {
  const maya = await store.createEmployee();
  await createBonusRule(store);
  const product = await store.createProduct({ price: '200.00' });
  const receipt = await store.createReceipt(maya, [{ product }]);
  await signIn(page, maya);
  await openTab(page, 'Bonuses');
  await expect(page.getByText('$50.00 total')).toBeVisible();

  await store.managerApi.post(`/receipts/${receipt.id}/void`, { reason: 'Rung twice' });

  await expect(page.getByText('Nothing earned yet')).toBeVisible();
});

test('a manager’s bonus notification opens their own bonuses', async ({ page, store }) => {
  await createBonusRule(store);
  await signIn(page, store.manager);
  await openDeepLink(page, 'salonside://notifications');

  await page.getByRole('button', { name: /A new bonus is active/ }).click();

  await expect(page.getByText('$0 of $200')).toBeVisible();
});

test('ending a rule makes today its last day', async ({ page, store }) => {
  await openNewRule(page, store);

  await page.getByRole('button', { name: 'End', exact: true }).click();
  await page.getByRole('button', { name: 'End today' }).click();

  await expect(page.getByText('Last day').last()).toBeVisible();
});

test('a deleted rule leaves the list', async ({ page, store }) => {
  await openNewRule(page, store);

  await page.getByRole('button', { name: 'Delete' }).click();
  await page.getByRole('button', { name: 'Delete bonus' }).click();

  await expect(page.getByText('No bonuses yet')).toBeVisible();
});

test('a rule cannot be changed offline', async ({ page, store }) => {
  await openNewRule(page, store);

  await goOffline(page);

  for (const name of ['Delete', 'End', 'Edit']) {
    await expect(page.getByRole('button', { name, exact: true })).toBeDisabled();
  }
});
