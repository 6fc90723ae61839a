"""Calendar arithmetic for date expressions."""

from calendar import SATURDAY, monthrange
from datetime import date, timedelta
from enum import StrEnum

from salonside.core.periods import DateRange, Period, StoreCalendar


class Unit(StrEnum):
    """The values are the words that a question uses."""

    DAY = "day"
    WEEK = "week"
    PAY_PERIOD = "pay period"
    MONTH = "month"
    QUARTER = "quarter"
    YEAR = "year"
    WEEKEND = "weekend"


MONTH_COUNTS = {Unit.MONTH: 1, Unit.QUARTER: 3, Unit.YEAR: 12}


def add_months(day: date, month_count: int) -> date:
    year, month_index = divmod(day.year * 12 + day.month - 1 + month_count, 12)
    return date(year, month_index + 1, min(day.day, monthrange(year, month_index + 1)[1]))


def get_unit_range(calendar: StoreCalendar, unit: Unit, day: date, offset: int = 0) -> DateRange:
    """Return the `unit` that contains `day`, moved by `offset` units."""
    if unit is Unit.DAY:
        return DateRange(day + timedelta(offset), day + timedelta(offset))
    if unit is Unit.WEEK:
        return calendar.get_period_range(Period.WEEK, day + timedelta(weeks=offset))
    if unit is Unit.WEEKEND:
        saturday = day + timedelta(days=SATURDAY - day.weekday(), weeks=offset)
        return DateRange(saturday, saturday + timedelta(1))
    if unit is Unit.PAY_PERIOD:
        period = calendar.get_period_range(Period.PAY_PERIOD, day)
        for _ in range(abs(offset)):
            day = period.end_date + timedelta(1) if offset > 0 else period.start_date - timedelta(1)
            period = calendar.get_period_range(Period.PAY_PERIOD, day)
        return period
    month_count = MONTH_COUNTS[unit]
    start = add_months(day.replace(day=1), offset * month_count - (day.month - 1) % month_count)
    return DateRange(start, add_months(start, month_count) - timedelta(1))


def find_unit(calendar: StoreCalendar, date_range: DateRange) -> Unit | None:
    """Return the unit that `date_range` covers exactly, if any."""
    start = date_range.start_date
    return next(
        (unit for unit in Unit if get_unit_range(calendar, unit, start) == date_range), None
    )


def shift_range(
    calendar: StoreCalendar, date_range: DateRange, unit: Unit, offset: int
) -> DateRange:
    """Move `date_range` by `offset` units. A whole month stays a whole month."""
    start, end = date_range.start_date, date_range.end_date
    if unit in MONTH_COUNTS:
        month_count = offset * MONTH_COUNTS[unit]
        next_start = add_months(end + timedelta(1), month_count)
        shifted_start = add_months(start, month_count)
        return DateRange(shifted_start, max(shifted_start, next_start - timedelta(1)))
    distance = (
        get_unit_range(calendar, unit, start, offset).start_date
        - get_unit_range(calendar, unit, start).start_date
    )
    return DateRange(start + distance, end + distance)


def get_preceding_range(calendar: StoreCalendar, date_range: DateRange) -> DateRange:
    start, end = date_range.start_date, date_range.end_date
    if unit := find_unit(calendar, date_range):
        return get_unit_range(calendar, unit, start, -1)
    return DateRange(start - (end - start) - timedelta(1), start - timedelta(1))


def get_current_range(calendar: StoreCalendar, baseline: DateRange, today: date) -> DateRange:
    """Return the range that "vs `baseline`" implies: this week for last week, and so on."""
    if unit := find_unit(calendar, baseline):
        return get_unit_range(calendar, unit, today)
    return DateRange(today - (baseline.end_date - baseline.start_date), today)
