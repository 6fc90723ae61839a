import type { Page } from '@playwright/test';
import {
  abortRequests,
  expect,
  failRequests,
  getButton,
  getSalonAccount,
  goOffline,
  holdRequests,
  openDeepLink,
  openTab,
  signIn,
  test,
} from '../harness';
import { createShift, getGridCell, publishWeek, requestTimeOff } from '../harness/schedule';

const LONG_NAME = 'Alexandria Montgomery-Featherstonehaugh';
const FIRST_NAMES = ['Bea', 'Carlos', 'Deepa', 'Elliot', 'Fatima', 'Gwen', 'Hiro', 'Imani'];
const LAST_NAMES = ['Okafor', 'Silva', 'Tran'];

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return getButton(page, name).first().click();
}

test('Manager week', async ({ page, capture }) => {
  await signIn(page, getSalonAccount('dana'));
  await openTab(page, 'Schedule');
  await pressButton(page, 'Next week');
  await expect(page.getByText(/asked for .+ off during a shift/)).toBeVisible();
  await capture('manager-published', { includeTall: true });

  await pressButton(page, /overlaps time off/);
  await capture('shift-edit');
  await page.setViewportSize({ width: 320, height: 568 });
  await pressButton(page, 'Delete shift');
  await capture('shift-delete');
  await pressButton(page, 'Close');

  await pressButton(page, 'Next week');
  await expect(page.getByText('Draft · not visible to staff')).toBeVisible();
  await capture('manager-draft');

  await pressButton(page, /^Maya Chen.*add shift/);
  await capture('shift-add');
  await pressButton(page, 'Close');

  await pressButton(page, 'Publish');
  await capture('publish');
  await pressButton(page, 'Close');

  await goOffline(page);
  await capture('manager-offline');
});

test('Manager copies a week', async ({ page, store, capture }) => {
  const maya = await store.createEmployee();
  await createShift(store, maya, store.getWeekDate(0, 1));
  await createShift(store, maya, store.getWeekDate(0, 2));
  const request = await requestTimeOff(maya, store.getWeekDate(1, 2));
  await store.managerApi.post(`/time-off/${request.id}/decision`, { decision: 'approved' });
  await signIn(page, store.manager);
  await openDeepLink(page, `salonside://schedule?date=${store.getWeekDate(1)}`);
  await expect(page.getByText('No shifts yet')).toBeVisible();
  await capture('manager-empty');

  await pressButton(page, 'Copy last week');
  await capture('copy-week');
  await pressButton(page, 'Copy shifts');
  await expect(page.getByText('1 shift copied')).toBeVisible();
  await capture('copy-week-result');
  await pressButton(page, 'Done');

  await getGridCell(page, maya, store.getWeekDate(1, 1), '9:00 AM – 5:00 PM').click();
  await pressButton(page, 'Add another shift this day');
  await page.getByRole('radio', { name: '9:00 AM – 5:00 PM' }).click();
  await pressButton(page, 'Save shift');
  await expect(page.getByText(/^Overlaps the shift on/)).toBeVisible();
  await capture('shift-overlap');
});

test('Manager with 25 staff and split shifts', async ({ page, store, capture }) => {
  const group = await store.createSalaryGroup({ hourlyRate: '1234.56' });
  const names = FIRST_NAMES.flatMap(first => LAST_NAMES.map(last => `${first} ${last}`));
  for (const [index, name] of [LONG_NAME, ...names].entries()) {
    const user = await store.createEmployee({ name, salaryGroupId: group.id });
    for (const weekday of [0, 2, 3, 5].map(day => (day + index) % 7)) {
      const date = store.getWeekDate(1, weekday);
      await createShift(store, user, date, { startTime: '10:30', endTime: '12:45' });
      if (index % 2 === 0 && weekday % 2 === 0) {
        await createShift(store, user, date, { startTime: '16:00', endTime: '22:30' });
      }
    }
  }
  await signIn(page, store.manager);
  await openDeepLink(page, `salonside://schedule?date=${store.getWeekDate(1)}`);
  await expect(page.getByText(/in hourly pay/)).toBeVisible();
  await capture('manager-25-staff');

  await page.getByRole('heading', { name: /^Fatima Okafor/ }).scrollIntoViewIfNeeded();
  await capture('manager-25-staff-scrolled');
});

test('Manager week states', async ({ page, store, capture }) => {
  await signIn(page, store.manager);
  const releaseRequests = await holdRequests(page, '/shifts/week');
  await openTab(page, 'Schedule');
  await capture('manager-loading');
  releaseRequests();
  await expect(page.getByText('No shifts yet')).toBeVisible();

  await failRequests(page, '/shifts/week');
  await pressButton(page, 'Next week');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await capture('manager-error');

  await abortRequests(page);
  await pressButton(page, 'Next week');
  await expect(page.getByText('You’re offline')).toBeVisible();
  await capture('manager-offline-uncached');
});

test('Employee month', async ({ page, capture }) => {
  await signIn(page, getSalonAccount('maya'));
  await openTab(page, 'Schedule');
  await expect(page.getByText(/^(Next:|On shift until)/)).toBeVisible();
  await expect(page.getByText(/^(Color bar|No shifts this)/)).toBeVisible();
  await capture('employee', { includeTall: true });

  await goOffline(page);
  await capture('employee-offline');
});

test('Employee month states', async ({ page, store, capture }) => {
  const maya = await store.createEmployee();
  await signIn(page, maya);
  const releaseRequests = await holdRequests(page, '/shifts');
  await openTab(page, 'Schedule');
  await capture('employee-loading');
  releaseRequests();
  await expect(page.getByText('No shifts this month')).toBeVisible();
  await capture('employee-empty');

  const date = store.getDate(1);
  await createShift(store, maya, date, { endTime: '12:30', note: 'Color bar' });
  await createShift(store, maya, date, { startTime: '22:00', endTime: '02:00', note: 'Inventory' });
  await publishWeek(store, 0);
  await publishWeek(store, 1);
  await openDeepLink(page, `salonside://schedule?date=${date}`);
  await expect(page.getByText(/Ends the next day/)).toBeVisible();
  await capture('employee-split-shift');

  await failRequests(page, '/shifts');
  await pressButton(page, 'Next month');
  await pressButton(page, 'Next month');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await capture('employee-error');
});
