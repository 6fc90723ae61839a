import type { Page } from '@playwright/test';
import { expect, goOffline, goOnline, openTab, signIn, test } from './harness';
import {
  createShift,
  getGridCell,
  pickValue,
  publishWeek,
  requestTimeOff,
} from './harness/schedule';

async function openRequestForm(page: Page): Promise<void> {
  await openTab(page, 'Requests');
  await expect(page.getByText('No requests yet')).toBeVisible();
  await page.getByRole('button', { name: 'New request' }).click();
}

test('acceptance check 8: the form blocks an hours request that ends before it starts', async ({
  page,
  store,
}) => {
  await signIn(page, await store.createEmployee());
  await openRequestForm(page);

  await page.getByRole('radio', { name: 'Some hours' }).click();
  await pickValue(page, 'From', '14:00');
  await pickValue(page, 'Until', '13:00');
  await page.getByRole('button', { name: 'Send request' }).click();

  await expect(page.getByText('End time must be after start time')).toBeVisible();
  expect(await store.managerApi.get('/time-off')).toMatchObject({ items: [] });
});

test('acceptance check 11: offline, the Dashboard keeps its figures and a request cannot be sent', async ({
  page,
  store,
}) => {
  const group = await store.createSalaryGroup({ hourlyRate: '20.00' });
  const maya = await store.createEmployee({ salaryGroupId: group.id });
  await store.createTimeClockEntry(maya, store.getTimestamp('09:00'), store.getTimestamp('17:00'));
  await signIn(page, maya);
  await expect(page.getByText('$160.00').first()).toBeVisible();

  await goOffline(page);

  await expect(page.getByText(/Offline – updated \d\d:\d\d/)).toBeVisible();
  await expect(page.getByText('$160.00').first()).toBeVisible();
  await openTab(page, 'Requests');
  await expect(page.getByRole('button', { name: 'New request' })).toBeDisabled();

  await goOnline(page);
  await openRequestForm(page);
  await goOffline(page);

  await expect(page.getByRole('button', { name: 'Send request' })).toBeDisabled();
});

test('approving a request removes the shift that it overlaps', async ({
  page: managerPage,
  secondPage: employeePage,
  store,
}) => {
  const maya = await store.createEmployee();
  const date = store.getWeekDate(1, 3);
  await createShift(store, maya, date);
  await publishWeek(store, 1);
  await signIn(managerPage, store.manager);
  await openTab(managerPage, 'Schedule');
  await managerPage.getByRole('button', { name: 'Next week' }).click();
  await signIn(employeePage, maya);
  await openRequestForm(employeePage);
  await pickValue(employeePage, 'Date', date);
  await expect(employeePage.getByText('You’re scheduled 9:00 AM – 5:00 PM that day')).toBeVisible();
  await employeePage.getByRole('button', { name: 'Send request' }).click();

  await managerPage.getByRole('button', { name: /asked for Thu off during a shift/ }).click();
  await managerPage.getByRole('button', { name: /^Approve Maya Chen/ }).click();
  await managerPage.getByRole('button', { name: 'Approve and remove shift' }).click();

  await expect(employeePage.getByText('Approved', { exact: true })).toBeVisible();
  await managerPage.getByRole('radio', { name: 'Shifts' }).click();
  await expect(getGridCell(managerPage, maya, date, 'Approved time off: Full day')).toBeVisible();
});

test('a cancelled request leaves the inbox of the manager', async ({
  page: managerPage,
  secondPage: employeePage,
  store,
}) => {
  const maya = await store.createEmployee();
  await requestTimeOff(maya, store.getDate(3));
  await signIn(managerPage, store.manager);
  await openTab(managerPage, 'Schedule');
  await managerPage.getByRole('radio', { name: 'Time off · 1' }).click();
  await signIn(employeePage, maya);
  await openTab(employeePage, 'Requests');

  await employeePage.getByRole('button', { name: /^Cancel request/ }).click();
  await employeePage.getByRole('button', { name: 'Yes, cancel it' }).click();

  await expect(employeePage.getByText('Cancelled', { exact: true })).toBeVisible();
  await expect(managerPage.getByText('No requests waiting')).toBeVisible();
});
