import type { Page } from '@playwright/test';
import {
  abortRequests,
  chooseDate,
  chooseOption,
  createAccountClient,
  expect,
  failRequests,
  fillFields,
  getButton,
  getSalonAccount,
  goOffline,
  holdRequests,
  openDeepLink,
  openTab,
  signIn,
  test,
  type Account,
} from '../harness';

const LONG_NAME = 'Alexandrina Wolfeschlegelsteinhausen-Díaz';
const LONG_GROUP_NAME = 'Senior color specialist and team trainer';

async function openTeam(page: Page, account: Account): Promise<void> {
  await signIn(page, account);
  await openTab(page, 'Team');
}

test('Team and an employee', async ({ page, capture }) => {
  await openTeam(page, getSalonAccount('dana'));
  await expect(getButton(page, /Maya Chen/)).toBeVisible();
  await capture('team', { includeTall: true });

  await page.getByRole('searchbox').fill('zed');
  await capture('team-no-match');

  await page.getByRole('searchbox').fill('maya');
  await getButton(page, /Maya Chen/).click();
  await capture('employee', { includeTall: true });

  await getButton(page, 'Deactivate account').click();
  await capture('employee-deactivate');
  await getButton(page, 'Cancel').click();

  await page.getByRole('radio', { name: 'Manager' }).click();
  await chooseOption(page, 'Salary group', 'Stylist');
  await capture('employee-edited');

  await goOffline(page);
  await capture('employee-offline');
});

test('Salary groups and messages', async ({ page, capture }) => {
  await openTeam(page, getSalonAccount('dana'));
  await getButton(page, 'Message').click();
  await expect(page.getByText(/Team breakfast/).last()).toBeVisible();
  await capture('messages');

  await getButton(page, 'Back').click();
  await getButton(page, 'Salary groups').click();
  await expect(getButton(page, /^Senior stylist/)).toBeVisible();
  await capture('salary-groups');

  await getButton(page, /^Senior stylist/).click();
  await capture('salary-group');
});

test('A new store', async ({ page, store, capture }) => {
  await openTeam(page, store.manager);
  await expect(page.getByText('It’s just you so far')).toBeVisible();
  await capture('team-empty');

  await getButton(page, 'Message').click();
  await expect(page.getByText('No messages yet')).toBeVisible();
  await capture('messages-empty');
  await getButton(page, 'Back').click();

  await getButton(page, 'Salary groups').click();
  await capture('salary-groups-empty');
  await getButton(page, 'Add your first group').click();
  await getButton(page, 'Add group').click();
  await capture('salary-group-invalid');
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();

  await getButton(page, 'Add employee').click();
  await capture('new-employee');
  await fillFields(page, { Name: 'Maya Chen', Username: 'maya chen', PIN: '1234' });
  await getButton(page, 'Add to team').click();
  await capture('new-employee-invalid');

  await fillFields(page, { Username: 'maya', PIN: '7391' });
  const releaseRequests = await holdRequests(page, '/employees');
  await getButton(page, 'Add to team').click();
  await capture('new-employee-submitting');
  releaseRequests();
  await expect(page.getByText('Maya Chen is on the team')).toBeVisible();
  await capture('login-details');
});

test('Extreme data', async ({ page, store, capture }) => {
  const group = await store.createSalaryGroup({
    name: LONG_GROUP_NAME,
    hourlyRate: '1234567.89',
    commissionPct: '33.3333',
  });
  const nextGroup = await store.createSalaryGroup();
  for (const [dayOffset, hourlyRate] of [
    [-5, '1234568.00'],
    [7, '2000000.00'],
  ] as const) {
    await store.managerApi.patch(`/salary-groups/${group.id}`, {
      hourlyRate,
      effectiveDate: store.getDate(dayOffset),
    });
  }
  const locked = await store.createEmployee({ name: LONG_NAME, salaryGroupId: group.id });
  await (
    await createAccountClient(locked)
  ).patch('/me', { phone: '+44 20 7946 0958 ext. 1042', address: 'Long Meadow Road '.repeat(11) });
  await store.managerApi.patch(`/employees/${locked.id}`, {
    salaryGroupId: nextGroup.id,
    effectiveDate: store.getDate(7),
  });
  for (let attempt = 0; attempt < 5; attempt++) {
    await expect(createAccountClient({ ...locked, pin: '9999' })).rejects.toThrow();
  }
  const inactive = await store.createEmployee({ name: 'Zoë Adler' });
  await store.managerApi.patch(`/employees/${inactive.id}`, { active: false });
  for (let index = 1; index <= 22; index++) {
    const name = `Stylist ${String(index).padStart(2, '0')}`;
    const employee = await store.createEmployee({ name, salaryGroupId: nextGroup.id });
    if (index % 2 === 0) {
      await store.createTimeClockEntry(employee, store.getTimestamp('09:00'));
    }
  }

  await openTeam(page, store.manager);
  await expect(page.getByText('Locked', { exact: true })).toBeVisible();
  await capture('team-extreme', { includeTall: true });

  await getButton(page, new RegExp(LONG_NAME)).click();
  await capture('employee-extreme', { includeTall: true });
  await getButton(page, 'Reset PIN').click();
  await capture('employee-pin-reset');
  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();

  await getButton(page, 'Salary groups').click();
  await capture('salary-groups-extreme');
  await getButton(page, new RegExp(`^${LONG_GROUP_NAME}`)).click();
  await chooseDate(page, 'Applies from', store.getDate(-2));
  await capture('salary-group-extreme', { includeTall: true });
  await getButton(page, 'Save changes').click();
  await expect(getButton(page, 'Add salary group')).toBeVisible();
  await getButton(page, 'Back').click();

  await getButton(page, 'Message').click();
  await fillFields(page, { Message: `${'W'.repeat(70)} ${'Please read this. '.repeat(11)}` });
  await getButton(page, 'Send to team').click();
  await expect(page.getByText(/^Today, /)).toBeVisible();
  await capture('messages-extreme');

  await openDeepLink(page, `salonside://employees/${inactive.id}`);
  await expect(getButton(page, 'Reactivate account')).toBeVisible();
  await capture('employee-inactive', { includeTall: true });
});

test('Loading', async ({ page, store, capture }) => {
  await holdRequests(page, /^\/(employees|salary-groups|messages)/);
  await openTeam(page, store.manager);
  await capture('team-loading');

  for (const [label, name] of [
    ['Salary groups', 'salary-groups-loading'],
    ['Message', 'messages-loading'],
    ['Add employee', 'employee-loading'],
  ]) {
    await getButton(page, label).click();
    await capture(name);
    await getButton(page, 'Back').click();
  }
});

test('Error, then offline without data', async ({ page, store, capture }) => {
  await failRequests(page, '/employees');
  await openTeam(page, store.manager);
  await expect(getButton(page, 'Try again')).toBeVisible();
  await capture('team-error');

  await abortRequests(page);
  await goOffline(page);
  await capture('team-offline-no-data');

  await getButton(page, 'Message').click();
  await capture('messages-offline');
});
