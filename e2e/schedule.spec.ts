import type { Page } from '@playwright/test';
import { parseWallClock } from '../src/core/format';
import { expect, openDeepLink, openTab, signIn, test } from './harness';
import {
  createShift,
  getCalendarDay,
  getDatePattern,
  getGridCell,
  pickValue,
  publishWeek,
  requestTimeOff,
} from './harness/schedule';

const MS_PER_MINUTE = 60_000;
/** Several runs of the server's reminder job. */
const REMINDER_TIMEOUT_MS = 60_000;

function openSchedule(page: Page, date: string): Promise<void> {
  return openDeepLink(page, `salonside://schedule?date=${date}`);
}

async function publishVisibleWeek(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Publish', exact: true }).click();
  await page.getByRole('button', { name: 'Publish and notify' }).click();
  await expect(page.getByText('Published · visible to staff')).toBeVisible();
}

function listReminderTimes(page: Page): Promise<number[]> {
  return page.evaluate(() => window.standIns.push.reminders.map(reminder => reminder.triggerAt));
}

test('acceptance check 7: a week is hidden until it is published, then appears with a notification', async ({
  page: managerPage,
  secondPage: employeePage,
  store,
}) => {
  const maya = await store.createEmployee();
  const date = store.getWeekDate(1, 1);
  await signIn(managerPage, store.manager);
  await openTab(managerPage, 'Schedule');
  await managerPage.getByRole('button', { name: 'Next week' }).click();
  await getGridCell(managerPage, maya, date, 'add shift').click();
  await managerPage.getByLabel('Role note (optional)').fill('Color bar');
  await managerPage.getByRole('button', { name: 'Save shift' }).click();
  await expect(getGridCell(managerPage, maya, date, '9:00 AM – 5:00 PM')).toBeVisible();

  await signIn(employeePage, maya);
  await openSchedule(employeePage, date);
  await employeePage.getByRole('button', { name: 'Turn on' }).click();
  await expect(employeePage.getByText('No shifts this month')).toBeVisible();

  await publishVisibleWeek(managerPage);

  await expect(
    employeePage.getByRole('button', { name: /^Notification: Schedule posted/ }),
  ).toBeVisible();
  await expect(getCalendarDay(employeePage, date)).toHaveAccessibleName(/1 shift/);
  await expect(employeePage.getByText('9:00 AM – 5:00 PM')).toBeVisible();
  await expect(employeePage.getByText('Color bar · 8h')).toBeVisible();
});

test('a recent time is scheduled in three taps', async ({ page, store }) => {
  const group = await store.createSalaryGroup({ hourlyRate: '20.00' });
  const maya = await store.createEmployee({ salaryGroupId: group.id });
  await createShift(store, maya, store.getWeekDate(0, 0), { startTime: '12:00', endTime: '19:30' });
  await createShift(store, maya, store.getWeekDate(0, 1));
  await signIn(page, store.manager);
  await openSchedule(page, store.getWeekDate(1));

  await getGridCell(page, maya, store.getWeekDate(1), 'add shift').click();
  await page.getByRole('radio', { name: '12:00 PM – 7:30 PM' }).click();
  await page.getByRole('button', { name: 'Save shift' }).click();

  await expect(page.getByText('7h 30m scheduled')).toBeVisible();
  await expect(page.getByText('$150.00 in hourly pay')).toBeVisible();
});

test('an overlapping shift is refused with the name of the other', async ({ page, store }) => {
  const maya = await store.createEmployee();
  const date = store.getWeekDate(1);
  await signIn(page, store.manager);
  await openSchedule(page, date);
  await getGridCell(page, maya, date, 'add shift').click();
  await createShift(store, maya, date, { startTime: '16:00', endTime: '20:00' });

  await page.getByRole('button', { name: 'Save shift' }).click();

  await expect(page.getByRole('alert')).toContainText(
    /Overlaps the shift on .+, 4:00 PM – 8:00 PM/,
  );
});

test('copying a week reports the shift skipped for time off', async ({ page, store }) => {
  const maya = await store.createEmployee();
  await createShift(store, maya, store.getWeekDate(0, 1));
  await createShift(store, maya, store.getWeekDate(0, 2));
  const request = await requestTimeOff(maya, store.getWeekDate(1, 2));
  await store.managerApi.post(`/time-off/${request.id}/decision`, { decision: 'approved' });
  await signIn(page, store.manager);
  await openSchedule(page, store.getWeekDate(1));

  await page.getByRole('button', { name: 'Copy last week' }).click();
  await page.getByRole('button', { name: 'Copy shifts' }).click();

  await expect(page.getByText('1 shift copied')).toBeVisible();
  await expect(page.getByText('Approved time off', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(getGridCell(page, maya, store.getWeekDate(1, 1), '9:00 AM – 5:00 PM')).toBeVisible();
});

test('the reminder on the phone follows a moved shift and ends with a deleted one', async ({
  page: managerPage,
  secondPage: employeePage,
  store,
}) => {
  const maya = await store.createEmployee();
  const date = store.getWeekDate(1, 1);
  const start = Date.parse((await createShift(store, maya, date)).start);
  await publishWeek(store, 1);
  await signIn(employeePage, maya);
  await expect.poll(() => listReminderTimes(employeePage)).toEqual([start - 60 * MS_PER_MINUTE]);
  await signIn(managerPage, store.manager);
  await openSchedule(managerPage, date);

  await getGridCell(managerPage, maya, date, '9:00 AM – 5:00 PM').click();
  await pickValue(managerPage, 'From', '09:30');
  await managerPage.getByRole('button', { name: 'Save shift' }).click();
  await expect.poll(() => listReminderTimes(employeePage)).toEqual([start - 30 * MS_PER_MINUTE]);

  await getGridCell(managerPage, maya, date, '9:30 AM – 5:00 PM').click();
  await managerPage.getByRole('button', { name: 'Delete shift' }).click();
  await managerPage.getByRole('button', { name: 'Yes, delete' }).click();
  await expect.poll(() => listReminderTimes(employeePage)).toEqual([]);
});

test('the server reminds of a shift that starts within the hour', async ({ page, store }) => {
  const maya = await store.createEmployee();
  await signIn(page, maya);
  await openTab(page, 'Schedule');
  await page.getByRole('button', { name: 'Turn on' }).click();
  await publishWeek(store, 0);
  const { now } = await store.managerApi.get<{ now: string }>('/store');
  const startTime = parseWallClock(now).add(30, 'minute').format('HH:mm');

  await createShift(store, maya, store.getDate(), { startTime, endTime: '23:00' });

  await expect(page.getByRole('button', { name: /^Notification: Your shift starts/ })).toBeVisible({
    timeout: REMINDER_TIMEOUT_MS,
  });
});

test('signing out cancels the reminders on the phone', async ({ page, store }) => {
  const maya = await store.createEmployee();
  await createShift(store, maya, store.getWeekDate(1, 1));
  await publishWeek(store, 1);
  await signIn(page, maya);
  await expect.poll(() => listReminderTimes(page)).toHaveLength(1);

  await openTab(page, 'Account');
  await page.getByRole('button', { name: 'Sign out' }).click();

  await expect.poll(() => listReminderTimes(page)).toEqual([]);
});

for (const timezoneId of ['Asia/Tokyo', 'America/Los_Angeles']) {
  test.describe(`with the phone in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('shifts and time off keep the dates and times of the store', async ({
      page: managerPage,
      secondPage: employeePage,
      store,
    }) => {
      const maya = await store.createEmployee();
      const [shiftDate, timeOffDate] = [store.getWeekDate(1, 0), store.getWeekDate(1, 3)];
      await signIn(managerPage, store.manager);
      await signIn(employeePage, maya);
      for (const page of [managerPage, employeePage]) {
        const pageTimezone = page.evaluate(() => Intl.DateTimeFormat().resolvedOptions().timeZone);
        expect(await pageTimezone).toBe(timezoneId);
      }

      await openTab(managerPage, 'Schedule');
      await managerPage.getByRole('button', { name: 'Next week' }).click();
      await getGridCell(managerPage, maya, shiftDate, 'add shift').click();
      await pickValue(managerPage, 'From', '23:30');
      await pickValue(managerPage, 'Until', '00:45');
      await managerPage.getByRole('button', { name: 'Save shift' }).click();
      await expect(getGridCell(managerPage, maya, shiftDate, '11:30 PM – 12:45 AM')).toBeVisible();
      await publishVisibleWeek(managerPage);

      await openTab(employeePage, 'Schedule');
      await expect(getCalendarDay(employeePage, store.getDate())).toHaveAccessibleName(/today/);
      await openSchedule(employeePage, shiftDate);
      await getCalendarDay(employeePage, shiftDate).click();
      await expect(getCalendarDay(employeePage, shiftDate)).toHaveAccessibleName(
        /1 shift, selected/,
      );
      await expect(employeePage.getByText('11:30 PM – 12:45 AM')).toBeVisible();

      await employeePage.getByRole('button', { name: 'Request time off' }).click();
      await pickValue(employeePage, 'Date', timeOffDate);
      await employeePage.getByRole('button', { name: 'Send request' }).click();
      await managerPage.getByRole('radio', { name: 'Time off · 1' }).click();
      const approveLabel = new RegExp(`^Approve Maya Chen, ${getDatePattern(timeOffDate)}$`);
      await managerPage.getByRole('button', { name: approveLabel }).click();

      await openSchedule(employeePage, timeOffDate);
      await expect(getCalendarDay(employeePage, timeOffDate)).toHaveAccessibleName(/time off/);
      expect(await store.managerApi.get('/time-off')).toMatchObject({
        items: [{ date: timeOffDate }],
      });
    });
  });
}
