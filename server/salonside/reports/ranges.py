"""The range of a report, the range it is compared with, and its chart buckets."""

from dataclasses import dataclass
from datetime import date, timedelta
from enum import StrEnum

from salonside.core.errors import InvalidFieldError
from salonside.core.periods import ONE_DAY, DateRange, Period, StoreCalendar, get_month_range

MAX_DAY_COUNT = 5 * 365 + 2
MAX_DAILY_BUCKET_DAYS = 31
MAX_WEEKLY_BUCKET_DAYS = 26 * 7


class RangePreset(StrEnum):
    TODAY = "today"
    YESTERDAY = "yesterday"
    LAST_7_DAYS = "last7Days"
    LAST_30_DAYS = "last30Days"
    THIS_WEEK = "thisWeek"
    LAST_WEEK = "lastWeek"
    THIS_PAY_PERIOD = "thisPayPeriod"
    LAST_PAY_PERIOD = "lastPayPeriod"
    THIS_MONTH = "thisMonth"
    LAST_MONTH = "lastMonth"
    THIS_YEAR = "thisYear"
    LAST_YEAR = "lastYear"


class Bucket(StrEnum):
    DAY = "day"
    WEEK = "week"
    MONTH = "month"


class RangeTooLongError(InvalidFieldError):
    code = "range_too_long"


@dataclass(frozen=True)
class ReportRange:
    current: DateRange
    previous: DateRange


_TRAILING_DAY_COUNTS = {RangePreset.LAST_7_DAYS: 7, RangePreset.LAST_30_DAYS: 30}
# None stands for the calendar year.
_RUNNING_PERIODS = {
    RangePreset.TODAY: Period.TODAY,
    RangePreset.THIS_WEEK: Period.WEEK,
    RangePreset.THIS_PAY_PERIOD: Period.PAY_PERIOD,
    RangePreset.THIS_MONTH: Period.MONTH,
    RangePreset.THIS_YEAR: None,
}
_FINISHED_PERIODS = {
    RangePreset.YESTERDAY: Period.TODAY,
    RangePreset.LAST_WEEK: Period.WEEK,
    RangePreset.LAST_PAY_PERIOD: Period.PAY_PERIOD,
    RangePreset.LAST_MONTH: Period.MONTH,
    RangePreset.LAST_YEAR: None,
}


def resolve_preset(calendar: StoreCalendar, preset: RangePreset, today: date) -> ReportRange:
    """A running period ends today, and is compared with as many days of the period before."""
    if day_count := _TRAILING_DAY_COUNTS.get(preset):
        return resolve_custom_range(today - timedelta(days=day_count - 1), today)

    period = (_RUNNING_PERIODS | _FINISHED_PERIODS)[preset]

    def get_range(day: date) -> DateRange:
        if period is None:
            return DateRange(date(day.year, 1, 1), date(day.year, 12, 31))
        return calendar.get_period_range(period, day)

    running = get_range(today)
    finished = get_range(running.start_date - ONE_DAY)
    if preset in _FINISHED_PERIODS:
        return ReportRange(finished, get_range(finished.start_date - ONE_DAY))
    matching_end_date = min(finished.start_date + (today - running.start_date), finished.end_date)
    return ReportRange(
        DateRange(running.start_date, today), DateRange(finished.start_date, matching_end_date)
    )


def resolve_custom_range(start_date: date, end_date: date) -> ReportRange:
    """Compare with as many days just before."""
    if end_date < start_date:
        raise InvalidFieldError("endDate", f"Must not be before startDate, {start_date}")
    current = DateRange(start_date, end_date)
    if current.day_count > MAX_DAY_COUNT:
        raise RangeTooLongError("endDate", "A report covers at most 5 years")
    previous_start_date = start_date - timedelta(days=current.day_count)
    return ReportRange(current, DateRange(previous_start_date, start_date - ONE_DAY))


def choose_bucket(date_range: DateRange) -> Bucket:
    if date_range.day_count <= MAX_DAILY_BUCKET_DAYS:
        return Bucket.DAY
    return Bucket.WEEK if date_range.day_count <= MAX_WEEKLY_BUCKET_DAYS else Bucket.MONTH


def split_into_buckets(calendar: StoreCalendar, date_range: DateRange) -> list[DateRange]:
    """Return consecutive days, weeks or months, with the first and last cut to `date_range`."""
    bucket = choose_bucket(date_range)
    buckets = []
    day = date_range.start_date
    while day <= date_range.end_date:
        match bucket:
            case Bucket.DAY:
                end_date = day
            case Bucket.WEEK:
                end_date = calendar.get_week_range(day).end_date
            case Bucket.MONTH:
                end_date = get_month_range(day).end_date
        buckets.append(DateRange(day, min(end_date, date_range.end_date)))
        day = end_date + ONE_DAY
    return buckets
