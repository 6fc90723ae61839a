import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';

import {
  addDays,
  addMonths,
  formatCount,
  formatMonth,
  formatWeekday,
  getMonthStart,
  getWeekStart,
  listDates,
} from '../../../core/format';
import { useSession } from '../../../stores/session.store';
import { Card, colors, PeriodStepper, radii, sizes, spacing, Text, Touchable } from '../../../ui';
import { useFormatters } from '../../common';
import { gridStyles } from './gridLayout';

const MAX_DAY_FONT_SCALE = 1.4;
const CALENDAR_THEME = { calendarBackground: colors.transparent, weekVerticalMargin: 0 };

interface DayMarking {
  selected?: boolean;
  dots?: { color: string }[];
  periods?: { color: string }[];
}

interface CalendarDayProps {
  date?: DateData;
  /** One dot for each shift, and a period for approved time off. */
  marking?: DayMarking;
  onPress?: (date?: DateData) => void;
}

function CalendarDay({ date, marking = {}, onPress }: CalendarDayProps): ReactElement | null {
  // The library's own "today" is the phone's date.
  const { today } = useSession();
  const { formatDate } = useFormatters();
  if (!date) {
    return null;
  }

  const { selected = false, dots = [], periods = [] } = marking;
  const isToday = date.dateString === today;
  const labelParts = [
    formatDate(date.dateString, 'long'),
    isToday && 'today',
    dots.length > 0 && formatCount(dots.length, 'shift'),
    periods.length > 0 && 'time off',
    selected && 'selected',
  ];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => onPress?.(date)}
      style={[styles.day, isToday && styles.today, selected && styles.selected]}
    >
      <Text
        variant={isToday || selected ? 'bodyStrong' : 'body'}
        color={selected ? 'textOnDark' : 'text'}
        maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}
      >
        {date.day}
      </Text>
      <View style={styles.marks}>
        {dots.map(({ color }, index) => (
          <View key={index} style={[styles.dot, { backgroundColor: color }]} />
        ))}
        {periods.map(({ color }, index) => (
          <View key={index} style={[styles.dash, { backgroundColor: color }]} />
        ))}
      </View>
    </Touchable>
  );
}

function WeekdayInitials(): ReactElement {
  const { store, today } = useSession();
  const weekStart = getWeekStart(today, store.firstWeekday);

  return (
    <View aria-hidden style={[gridStyles.columns, styles.weekdays]}>
      {listDates(weekStart, addDays(weekStart, 6)).map(date => (
        <Text
          key={date}
          variant="labelSmall"
          color="textSecondary"
          align="center"
          style={gridStyles.dayColumn}
        >
          {formatWeekday(date).charAt(0)}
        </Text>
      ))}
    </View>
  );
}

interface ShiftCalendarProps {
  selectedDate: string;
  /** One entry for each shift. */
  shiftDates: string[];
  timeOffDates: string[];
  onSelectDate: (date: string) => void;
}

/** Shows the month of `selectedDate`. */
export function ShiftCalendar({
  selectedDate,
  shiftDates,
  timeOffDates,
  onSelectDate,
}: ShiftCalendarProps): ReactElement {
  const { store, today } = useSession();
  const monthStart = getMonthStart(selectedDate);

  function getMarking(date: string): DayMarking {
    const selected = date === selectedDate;
    const dot = { color: selected ? colors.accentOnDark : colors.accent };
    const dash = { color: selected ? colors.successOnDark : colors.success };
    return {
      selected,
      dots: shiftDates.filter(shiftDate => shiftDate === date).map(() => dot),
      periods: timeOffDates.includes(date) ? [dash] : [],
    };
  }

  function stepMonth(monthCount: number): void {
    const nextMonthStart = addMonths(monthStart, monthCount);
    onSelectDate(nextMonthStart === getMonthStart(today) ? today : nextMonthStart);
  }

  return (
    <Card gap="xxs" style={styles.card}>
      <PeriodStepper
        unit="month"
        label={formatMonth(monthStart)}
        onPrevious={() => stepMonth(-1)}
        onNext={() => stepMonth(1)}
      />
      <Calendar
        key={monthStart}
        current={monthStart}
        // The library counts from Sunday, and the store from Monday.
        firstDay={(store.firstWeekday + 1) % 7}
        hideExtraDays
        customHeader={WeekdayInitials}
        dayComponent={CalendarDay}
        markedDates={Object.fromEntries(
          [selectedDate, ...shiftDates, ...timeOffDates].map(date => [date, getMarking(date)]),
        )}
        onDayPress={({ dateString }) => onSelectDate(dateString)}
        theme={CALENDAR_THEME}
        style={styles.calendar}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xs, paddingBottom: spacing.sm },
  calendar: { paddingLeft: 0, paddingRight: 0 },
  weekdays: { paddingBottom: spacing.xs },
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    width: '100%',
    minHeight: sizes.touchTarget + spacing.xxs,
    borderRadius: radii.md,
  },
  today: { backgroundColor: colors.accentSurface },
  selected: { backgroundColor: colors.primary },
  marks: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs, height: 5 },
  dot: { width: 5, height: 5, borderRadius: radii.pill },
  dash: { width: 12, height: 3, borderRadius: radii.pill },
});
