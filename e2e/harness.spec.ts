import { createAccountClient, expect, signIn, test } from './harness';

test('a test store starts in the early evening of its own timezone', async ({ store }) => {
  const { now, today } = await store.managerApi.get('/store');

  expect(today).toBe(store.getDate());
  expect(now).toMatch(/T1[89]:/);
});

test('an employee of a test store can sign in', async ({ store }) => {
  const employee = await store.createEmployee({ name: 'Jordan Lee' });

  const api = await createAccountClient(employee);

  expect(await api.get('/me')).toMatchObject({ name: 'Jordan Lee', role: 'employee' });
});

test('signIn reaches the tabs on two phones at once', async ({ page, secondPage, store }) => {
  await signIn(page, await store.createEmployee());
  await signIn(secondPage, store.manager);

  await expect(page.getByRole('tab', { name: 'Account' })).toBeVisible();
  await expect(secondPage.getByRole('tab', { name: 'More' })).toBeVisible();
});
