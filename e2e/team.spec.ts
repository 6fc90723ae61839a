import type { Page } from '@playwright/test';
import {
  chooseDate,
  chooseOption,
  createAccountClient,
  expect,
  fillFields,
  getButton,
  goOffline,
  openTab,
  signIn,
  test,
  type TestStore,
  type TestUser,
} from './harness';

async function openTeam(page: Page, store: TestStore): Promise<void> {
  await signIn(page, store.manager);
  await openTab(page, 'Team');
}

/** Creates Maya in the group Stylist at 20.00 an hour, with 8 hours yesterday and 8 today. */
async function createEmployeeWithHours(store: TestStore): Promise<TestUser> {
  const group = await store.createSalaryGroup({ name: 'Stylist', hourlyRate: '20.00' });
  const maya = await store.createEmployee({ salaryGroupId: group.id });
  for (const dayOffset of [-1, 0]) {
    const clockIn = store.getTimestamp('09:00', dayOffset);
    await store.createTimeClockEntry(maya, clockIn, store.getTimestamp('17:00', dayOffset));
  }
  return maya;
}

async function getDailyPay(store: TestStore, user: TestUser, dayOffset: number): Promise<string> {
  const path = `/pay-breakdown?period=today&date=${store.getDate(dayOffset)}&userId=${user.id}`;
  return (await store.managerApi.get<{ estimatedPay: string }>(path)).estimatedPay;
}

test('a new employee signs in with the login that the manager is shown', async ({
  page,
  secondPage,
  store,
}) => {
  await openTeam(page, store);

  await getButton(page, 'Add employee').click();
  await fillFields(page, { Name: 'Zoë Adler', Username: ' Zoe.A ', PIN: '7391' });
  await getButton(page, 'Add to team').click();

  await expect(page.getByText(store.code, { exact: true })).toBeVisible();
  await expect(page.getByText('zoe.a', { exact: true })).toBeVisible();
  await signIn(secondPage, { storeCode: store.code, username: 'zoe.a', pin: '7391' });
  await expect(secondPage.getByRole('tab', { name: 'Dashboard' })).toBeVisible();
});

test('a raise changes no earlier day’s pay', async ({ page, store }) => {
  const maya = await createEmployeeWithHours(store);
  await openTeam(page, store);
  await getButton(page, 'Salary groups').click();
  await getButton(page, /^Stylist/).click();

  await fillFields(page, { 'Hourly rate': '22,50' });
  await getButton(page, 'Save changes').click();

  await expect(getButton(page, /^Stylist \$22\.50\/h/)).toBeVisible();
  expect(await getDailyPay(store, maya, -1)).toBe('160.00');
  expect(await getDailyPay(store, maya, 0)).toBe('180.00');
});

test('a move to another salary group changes no earlier day’s pay', async ({ page, store }) => {
  const maya = await createEmployeeWithHours(store);
  await store.createSalaryGroup({ name: 'Senior', hourlyRate: '30.00' });
  await openTeam(page, store);
  await getButton(page, /Maya Chen/).click();

  await chooseOption(page, 'Salary group', 'Senior');
  await getButton(page, 'Save changes').click();

  await expect(getButton(page, /Maya Chen Senior/)).toBeVisible();
  expect(await getDailyPay(store, maya, -1)).toBe('160.00');
  expect(await getDailyPay(store, maya, 0)).toBe('240.00');
});

test('a scheduled raise can be cancelled', async ({ page, store }) => {
  await store.createSalaryGroup({ name: 'Stylist' });
  await openTeam(page, store);
  await getButton(page, 'Salary groups').click();
  await getButton(page, /^Stylist/).click();
  await fillFields(page, { 'Hourly rate': '25' });
  await chooseDate(page, 'Applies from', store.getDate(7));
  await getButton(page, 'Save changes').click();

  await getButton(page, /^Stylist \$20\/h.*Changes/).click();
  await getButton(page, /^Cancel the change on/).click();
  await getButton(page, 'Cancel change').click();

  await expect(page.getByText('From the start')).toBeVisible();
  await expect(page.getByText('$25/h')).toHaveCount(0);
});

test('a PIN reset unlocks a locked account', async ({ page, store }) => {
  const maya = await store.createEmployee();
  for (let attempt = 0; attempt < 5; attempt++) {
    await expect(createAccountClient({ ...maya, pin: '9999' })).rejects.toThrow();
  }
  await openTeam(page, store);
  await getButton(page, /Maya Chen.*Locked/).click();

  await getButton(page, 'Reset PIN').click();
  await fillFields(page, { 'New PIN': '7391' });
  await getButton(page, 'Set new PIN').click();

  await expect(page.getByText(/^Locked until/)).toBeHidden();
  expect(await store.register.verifyPin(maya.username, '7391')).toMatchObject({ id: maya.id });
});

test('deactivation signs the employee out', async ({ page, secondPage, store }) => {
  await signIn(secondPage, await store.createEmployee());
  await openTeam(page, store);
  await getButton(page, /Maya Chen/).click();

  await getButton(page, 'Deactivate account').click();
  await getButton(page, 'Deactivate').click();

  await expect(getButton(page, 'Reactivate account')).toBeVisible();
  await expect(secondPage.getByText('Enter your 4-digit PIN')).toBeVisible();
});

test('the last manager cannot become an employee', async ({ page, store }) => {
  await openTeam(page, store);
  await getButton(page, /Dana Reyes/).click();

  await page.getByRole('radio', { name: 'Employee' }).click();
  await getButton(page, 'Save changes').click();

  await expect(page.getByText('Your store needs at least one active manager')).toBeVisible();
});

test('a clock-in at the register updates the open team list', async ({ page, store }) => {
  const maya = await store.createEmployee();
  await openTeam(page, store);
  await expect(getButton(page, /Maya Chen/)).toBeVisible();

  await store.createTimeClockEntry(maya, store.getTimestamp('09:00'));

  await expect(getButton(page, /Maya Chen.* In$/)).toBeVisible();
});

test('a team message reaches an employee’s inbox', async ({ page, secondPage, store }) => {
  await signIn(secondPage, await store.createEmployee());
  await getButton(secondPage, /^Notifications/).click();
  await openTeam(page, store);
  await getButton(page, 'Message').click();

  await fillFields(page, { Message: 'We close at 5 on Friday' });
  await getButton(page, 'Send to team').click();

  await expect(secondPage.getByText('We close at 5 on Friday').first()).toBeVisible();
});

test('team writes are disabled offline', async ({ page, store }) => {
  await store.createEmployee();
  await store.createSalaryGroup({ name: 'Stylist' });
  await openTeam(page, store);
  await getButton(page, 'Salary groups').click();
  await getButton(page, /^Stylist/).click();

  await goOffline(page);

  await expect(getButton(page, 'Save changes')).toBeDisabled();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Add salary group')).toBeDisabled();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Add employee')).toBeDisabled();
  await getButton(page, /Maya Chen/).click();
  await expect(getButton(page, 'Save changes')).toBeDisabled();
  await expect(getButton(page, 'Deactivate account')).toBeDisabled();
  await getButton(page, 'Back').click();
  await getButton(page, 'Message').click();
  await expect(getButton(page, 'Send to team')).toBeDisabled();
});
