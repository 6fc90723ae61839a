import type { Page } from '@playwright/test';
import {
  abortRequests,
  expect,
  failRequests,
  getSalonAccount,
  goOffline,
  holdRequests,
  openDeepLink,
  openTab,
  signIn,
  test,
} from '../harness';
import { createBonusRule } from '../harness/bonusRules';
import type { TestStore } from '../harness/testStore';

const LONG_RULE_NAME = 'Midwinter color and treatment challenge';

function openRules(page: Page) {
  return openDeepLink(page, 'salonside://bonus-rules');
}

async function createExtremeBonuses(store: TestStore) {
  const employee = await store.createEmployee({ name: 'Alexandria Montgomery-Featherstonehaugh' });
  const product = await store.createProduct({ price: '1234567.89' });
  await store.createReceipt(employee, [{ product }]);
  await createBonusRule(store, {
    name: LONG_RULE_NAME,
    target: '9999999.99',
    amount: '1234567.89',
  });
  await createBonusRule(store, { name: 'First service', metric: 'serviceCount', target: '1' });
  await createBonusRule(store, {
    name: 'Retail sprint',
    metric: 'productSales',
    end: store.getDate(0),
  });
  return employee;
}

test('Bonuses', async ({ page, capture }) => {
  await signIn(page, getSalonAccount('maya'));
  await openTab(page, 'Bonuses');
  await expect(page.getByText(/ total$/)).toBeVisible();
  await capture('own');

  await goOffline(page);
  await capture('own-offline');
});

test('Bonuses, from none to the first', async ({ page, store, capture }) => {
  await signIn(page, await store.createEmployee());
  await openTab(page, 'Bonuses');
  await expect(page.getByText('No bonuses yet')).toBeVisible();
  await capture('own-empty');

  await createBonusRule(store);
  await expect(page.getByText('Nothing earned yet')).toBeVisible();
  await capture('own-nothing-earned');
});

test('A manager’s own bonuses with none running', async ({ page, store, capture }) => {
  const product = await store.createProduct({ price: '200.00' });
  await store.createReceipt(store.manager, [{ product }], {
    createdAt: store.getTimestamp('12:00', -1),
  });
  await createBonusRule(store, { end: store.getDate(-1) });
  await signIn(page, store.manager);
  await openDeepLink(page, 'salonside://bonuses');
  await expect(page.getByText('No bonus is running')).toBeVisible();
  await capture('own-manager');
});

test('Bonuses with extreme data', async ({ page, store, capture }) => {
  await signIn(page, await createExtremeBonuses(store));
  await openTab(page, 'Bonuses');
  await expect(page.getByText(LONG_RULE_NAME)).toBeVisible();
  await capture('own-extreme');
});

test('Bonus rules', async ({ page, capture }) => {
  await signIn(page, getSalonAccount('dana'));
  await openRules(page);
  await expect(page.getByText('Retail push')).toBeVisible();
  await capture('rules');

  for (const [ruleName, captureName] of [
    ['Spa retail week', 'detail-upcoming'],
    ['Retail push', 'detail-ended'],
    ['Eighty services', 'detail'],
  ]) {
    await openRules(page);
    await page.getByRole('button', { name: ruleName }).click();
    await expect(page.getByText('Open to').last()).toBeVisible();
    await capture(captureName);
    await page.getByRole('button', { name: 'Back' }).click();
  }
});

test('Changing a rule', async ({ page, capture }) => {
  await signIn(page, getSalonAccount('dana'));
  await openRules(page);
  await page.getByRole('button', { name: 'Stylist sales goal' }).click();
  await page.getByRole('button', { name: 'End', exact: true }).click();
  await capture('end-dialog');

  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'Edit' }).click();
  await capture('form-edit');

  await page.getByRole('button', { name: 'Back' }).click();
  await goOffline(page);
  await capture('detail-offline');
});

test('First rule', async ({ page, store, capture }) => {
  await signIn(page, store.manager);
  await openRules(page);
  await expect(page.getByText('No bonuses yet')).toBeVisible();
  await capture('rules-empty');

  await page.getByRole('button', { name: 'Create a bonus' }).click();
  await page.getByRole('button', { name: 'Create bonus' }).click();
  await capture('form-errors');
});

test('A rule that nobody can earn', async ({ page, store, capture }) => {
  const group = await store.createSalaryGroup();
  await createBonusRule(store, { appliesTo: [group.id] });
  await signIn(page, store.manager);
  await openRules(page);
  await page.getByRole('button', { name: /^Winter goal/ }).click();
  await expect(page.getByText('Nobody is in these groups')).toBeVisible();
  await capture('detail-nobody');

  await page.getByRole('button', { name: 'Delete' }).click();
  await capture('delete-dialog');
});

test('Bonus rules with extreme data', async ({ page, store, capture }) => {
  await createExtremeBonuses(store);
  await signIn(page, store.manager);
  await openRules(page);
  await expect(page.getByText(LONG_RULE_NAME)).toBeVisible();
  await capture('rules-extreme');

  await page.getByText(LONG_RULE_NAME).click();
  await expect(page.getByText('Open to')).toBeVisible();
  await capture('detail-extreme');
});

const UNAVAILABLE_STATES = {
  loading: (page: Page) => holdRequests(page, '/bonus'),
  error: (page: Page) => failRequests(page, '/bonus'),
  'offline-uncached': (page: Page) => abortRequests(page),
};

for (const [state, interceptRequests] of Object.entries(UNAVAILABLE_STATES)) {
  test(`Bonuses: ${state}`, async ({ page, store, capture }) => {
    await signIn(page, await store.createEmployee());
    await interceptRequests(page);
    await openTab(page, 'Bonuses');
    await capture(`own-${state}`);
  });

  test(`Bonus rules: ${state}`, async ({ page, store, capture }) => {
    await signIn(page, store.manager);
    await interceptRequests(page);
    await openRules(page);
    await capture(`rules-${state}`);
  });
}
