import { randomUUID } from 'node:crypto';
import type { Locator, Page } from '@playwright/test';
import type { RequestBody, Schema } from '../../src/core/api/types';
import { createAccountClient } from './accounts';
import type { TestStore, TestUser } from './testStore';

type ShiftFields = Partial<RequestBody<'post', '/shifts'>>;
type TimeOffFields = Partial<RequestBody<'post', '/time-off'>>;

/** Defaults to 09:00–17:00. */
export function createShift(
  store: TestStore,
  user: TestUser,
  date: string,
  fields: ShiftFields = {},
): Promise<Schema<'ShiftRead'>> {
  const times = { startTime: '09:00', endTime: '17:00' };
  return store.managerApi.post('/shifts', {
    id: randomUUID(),
    userId: user.id,
    date,
    ...times,
    ...fields,
  });
}

export async function publishWeek(store: TestStore, weekOffset: number): Promise<void> {
  await store.managerApi.post('/shifts/publish', { weekStart: store.getWeekDate(weekOffset) });
}

/** Defaults to a full day. */
export async function requestTimeOff(
  user: TestUser,
  date: string,
  fields: TimeOffFields = {},
): Promise<Schema<'TimeOffRead'>> {
  const client = await createAccountClient(user);
  return client.post('/time-off', { id: randomUUID(), type: 'fullDay', date, ...fields });
}

/** Matches `Tue, Jan 12` or `Tuesday, January 12`, and the year that follows outside this one. */
export function getDatePattern(date: string, style: 'short' | 'long' = 'short'): string {
  const options = { timeZone: 'UTC', weekday: style, month: style, day: 'numeric' } as const;
  return `${new Date(date).toLocaleDateString('en-US', options)}(, \\d{4})?`;
}

/** `content` is the end of the cell's label, such as `add shift` or `9:00 AM – 5:00 PM`. */
export function getGridCell(page: Page, user: TestUser, date: string, content: string): Locator {
  const name = new RegExp(`^${user.name}, ${getDatePattern(date)}, ${content}$`);
  return page.getByRole('button', { name });
}

export function getCalendarDay(page: Page, date: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${getDatePattern(date, 'long')}(,|$)`) });
}

/** Sets the date or time field named `label`. */
export async function pickValue(page: Page, label: string, value: string): Promise<void> {
  await page.getByRole('button', { name: new RegExp(`^${label}(,|$)`) }).click();
  await page.getByLabel(`${label} picker`).fill(value);
  await page.getByRole('button', { name: 'Done' }).click();
}
