const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;

/** Leaves room for a whole working day before now, and keeps midnight hours away. */
const LOCAL_HOUR = 18;

/** Selects a fixed-offset timezone in which it is now 18:00 to 18:59, and computes dates in it. */
export function createStoreCalendar() {
  const now = new Date();
  const offsetHours = ((LOCAL_HOUR - now.getUTCHours() + 36) % 24) - 12;
  const localNow = new Date(now.getTime() + offsetHours * HOUR_MS);
  const daysSinceMonday = (localNow.getUTCDay() + 6) % 7;

  /** Returns `YYYY-MM-DD` for today plus `dayOffset`. */
  function getDate(dayOffset = 0): string {
    return new Date(localNow.getTime() + dayOffset * DAY_MS).toISOString().slice(0, 10);
  }

  /** Returns a day (0 is Monday) of this week plus `weekOffset`. */
  function getWeekDate(weekOffset: number, weekdayIndex = 0): string {
    return getDate(weekOffset * 7 - daysSinceMonday + weekdayIndex);
  }

  /** Returns the ISO timestamp of the store-local `time` (`HH:MM`) on today plus `dayOffset`. */
  function getTimestamp(time: string, dayOffset = 0): string {
    const wallClockMs = Date.parse(`${getDate(dayOffset)}T${time}:00Z`);
    return new Date(wallClockMs - offsetHours * HOUR_MS).toISOString();
  }

  // The sign of an Etc/GMT name is the reverse of its UTC offset.
  const timezone = `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`;
  return { timezone, getDate, getWeekDate, getTimestamp };
}
