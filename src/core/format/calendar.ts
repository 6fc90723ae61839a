import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

const DATE_FORMAT = 'YYYY-MM-DD';
const DAYS_PER_WEEK = 7;

/**
 * Reads a date or the wall-clock part of a store-offset timestamp. The result is in UTC mode, so
 * neither the phone's timezone nor daylight saving can shift it.
 */
export function parseWallClock(dateOrTimestamp: string): Dayjs {
  return dayjs.utc(dateOrTimestamp.slice(0, 19));
}

/** Returns the `YYYY-MM-DD` part of a store-offset timestamp. */
export function getDatePart(timestamp: string): string {
  return timestamp.slice(0, 10);
}

/** Returns the `HH:MM` part of a store-offset timestamp. */
export function getTimePart(timestamp: string): string {
  return timestamp.slice(11, 16);
}

export function addDays(date: string, dayCount: number): string {
  return parseWallClock(date).add(dayCount, 'day').format(DATE_FORMAT);
}

export function addMonths(date: string, monthCount: number): string {
  return parseWallClock(date).add(monthCount, 'month').format(DATE_FORMAT);
}

/** Returns `endDate` − `startDate` in days. */
export function getDayDifference(startDate: string, endDate: string): number {
  return parseWallClock(getDatePart(endDate)).diff(parseWallClock(getDatePart(startDate)), 'day');
}

/** Returns 0 for Monday through 6 for Sunday, as the API does. */
export function getWeekday(date: string): number {
  return (parseWallClock(date).day() + 6) % DAYS_PER_WEEK;
}

export function getWeekStart(date: string, firstWeekday: number): string {
  return addDays(date, -((getWeekday(date) - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK));
}

export function getMonthStart(date: string): string {
  return parseWallClock(date).startOf('month').format(DATE_FORMAT);
}

export function getMonthEnd(date: string): string {
  return parseWallClock(date).endOf('month').format(DATE_FORMAT);
}

/** Includes both ends. */
export function listDates(startDate: string, endDate: string): string[] {
  return Array.from({ length: getDayDifference(startDate, endDate) + 1 }, (_, index) =>
    addDays(startDate, index),
  );
}
