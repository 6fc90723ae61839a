import { formatCount } from '../../core/format';
import type { Formatters } from '../common';
import type { Timecard, TimecardList } from './timecards.service';
import { isFlagged } from './timecardText';

export type TimecardListItem =
  | { type: 'header'; id: string; title: string; detail: string }
  | { type: 'row'; id: string; timecard: Timecard; index: number; count: number };

function buildSection(title: string, timecards: Timecard[]): TimecardListItem[] {
  const count = timecards.length;
  if (count === 0) {
    return [];
  }
  return [
    { type: 'header', id: title, title, detail: formatCount(count, 'timecard') },
    ...timecards.map<TimecardListItem>((timecard, index) => ({
      type: 'row',
      id: timecard.id,
      timecard,
      index,
      count,
    })),
  ];
}

function buildDaySections(timecards: Timecard[], formatters: Formatters): TimecardListItem[] {
  const dates = [...new Set(timecards.map(timecard => timecard.date))];
  return dates.flatMap(date =>
    buildSection(
      formatters.formatRelativeDate(date, 'longWeekday'),
      timecards.filter(timecard => timecard.date === date),
    ),
  );
}

/** Flattens `list` into section headers and rows, with the flagged timecards first. */
export function buildListItems(
  list: TimecardList,
  isGroupedByDay: boolean,
  formatters: Formatters,
): TimecardListItem[] {
  const unflagged = list.items.filter(timecard => !isFlagged(timecard));
  return [
    ...buildSection('To check', list.items.filter(isFlagged)),
    ...buildSection('To check in other periods', list.flaggedOutsidePeriod),
    ...(isGroupedByDay
      ? buildDaySections(unflagged, formatters)
      : buildSection('By day', unflagged)),
  ];
}
