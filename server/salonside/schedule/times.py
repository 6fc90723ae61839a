"""Converts between wall-clock times and the instants that shifts and time off store."""

from datetime import date, datetime, time, timedelta

from salonside.core.date_text import format_time, format_weekday_date
from salonside.core.errors import InvalidFieldError
from salonside.core.field_types import MAX_DATE
from salonside.core.periods import ONE_DAY, DateRange
from salonside.core.store_profile import StoreProfile
from salonside.models.schedule import Shift, TimeOffRequest, TimeOffType

MAX_SHIFT_DURATION = timedelta(hours=24)

Interval = Shift | TimeOffRequest


def get_wall_clock_time(store: StoreProfile, instant: datetime) -> time:
    return store.to_local_time(instant).time().replace(fold=0)


def resolve_shift_bounds(
    store: StoreProfile, day: date, start_time: time, end_time: time
) -> tuple[datetime, datetime]:
    """Return the start and end instants. An `end_time` up to `start_time` is on the next day."""
    end_date = day if end_time > start_time else day + ONE_DAY
    return store.to_instant(day, start_time), store.to_instant(end_date, end_time)


def has_valid_duration(shift: Shift) -> bool:
    """Only a daylight-saving change can put resolved bounds outside this range."""
    return timedelta(0) < shift.end_at - shift.start_at <= MAX_SHIFT_DURATION


def get_duration_minutes(shift: Shift) -> int:
    return (shift.end_at - shift.start_at) // timedelta(minutes=1)


def has_overlap(first: Interval, second: Interval) -> bool:
    return first.start_at < second.end_at and second.start_at < first.end_at


def resolve_week(store: StoreProfile, week_start: date) -> DateRange:
    week = store.calendar.get_week_range(week_start)
    if week.start_date != week_start:
        raise InvalidFieldError(
            "weekStart", f"Must be the first day of a week, such as {week.start_date}"
        )
    if week.end_date > MAX_DATE:
        raise InvalidFieldError("weekStart", f"The week must end by {MAX_DATE}")
    return week


def format_interval(store: StoreProfile, interval: Interval) -> str:
    """Return "Fri, Jan 8, 9:00 AM – 5:00 PM" or "Fri, Jan 8, full day"."""
    day = format_weekday_date(interval.date)
    if isinstance(interval, TimeOffRequest) and interval.type is TimeOffType.FULL_DAY:
        return f"{day}, full day"
    start, end = store.to_local_time(interval.start_at), store.to_local_time(interval.end_at)
    return f"{day}, {format_time(start)} – {format_time(end)}"
