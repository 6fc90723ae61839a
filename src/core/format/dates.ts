import { getDayDifference, parseWallClock } from './calendar';
import { formatTime } from './times';

// A range up to this long is clear from the year of its end alone.
const MAX_SHORT_RANGE_DAYS = 92;

const DATE_PATTERNS = {
  /** `Jan 8` */
  short: 'MMM D',
  /** `Fri, Jan 8` */
  weekday: 'ddd, MMM D',
  /** `Friday, Jan 8` */
  longWeekday: 'dddd, MMM D',
  /** `Friday, January 8` */
  long: 'dddd, MMMM D',
} as const;

const RELATIVE_DAY_NAMES: Partial<Record<number, string>> = {
  [-1]: 'Yesterday',
  0: 'Today',
  1: 'Tomorrow',
};

export type DateStyle = keyof typeof DATE_PATTERNS;

/** Each function takes a `YYYY-MM-DD` date or a store-offset timestamp, and adds the year unless it is the current one. */
export interface DateFormatter {
  formatDate: (date: string, style?: DateStyle) => string;
  /** `Today`, `Yesterday`, `Tomorrow`, otherwise as `formatDate`. */
  formatRelativeDate: (date: string, style?: DateStyle) => string;
  /** `Today, 2:18 PM`, `Jan 4, 2:18 PM` */
  formatDateTime: (timestamp: string) => string;
  /** `Jan 4 – 17`, `Dec 28 – Jan 3`, `Mar 1, 2026 – Feb 28, 2027` */
  formatDateRange: (startDate: string, endDate: string) => string;
}

/** `January 2027` */
export function formatMonth(date: string): string {
  return parseWallClock(date).format('MMMM YYYY');
}

/** `Fri`, or `Friday` for the `long` style. */
export function formatWeekday(date: string, style: 'short' | 'long' = 'short'): string {
  return parseWallClock(date).format(style === 'long' ? 'dddd' : 'ddd');
}

/** `today` is the store's current date. */
export function createDateFormatter(today: string): DateFormatter {
  function getYearSuffix(date: string): string {
    const year = date.slice(0, 4);
    return today.startsWith(year) ? '' : `, ${year}`;
  }

  function formatDate(date: string, style: DateStyle = 'short'): string {
    return parseWallClock(date).format(DATE_PATTERNS[style]) + getYearSuffix(date);
  }

  function formatRelativeDate(date: string, style?: DateStyle): string {
    return RELATIVE_DAY_NAMES[getDayDifference(today, date)] ?? formatDate(date, style);
  }

  function formatDateRange(startDate: string, endDate: string): string {
    const start = parseWallClock(startDate);
    const end = parseWallClock(endDate);
    if (start.isSame(end, 'day')) {
      return formatDate(startDate);
    }
    const isLong = getDayDifference(startDate, endDate) > MAX_SHORT_RANGE_DAYS;
    if (isLong && !start.isSame(end, 'year')) {
      return `${start.format('MMM D, YYYY')} – ${end.format('MMM D, YYYY')}`;
    }
    const endText = end.format(start.isSame(end, 'month') ? 'D' : 'MMM D');
    return `${start.format('MMM D')} – ${endText}${getYearSuffix(endDate)}`;
  }

  return {
    formatDate,
    formatRelativeDate,
    formatDateRange,
    formatDateTime: timestamp => `${formatRelativeDate(timestamp)}, ${formatTime(timestamp)}`,
  };
}
