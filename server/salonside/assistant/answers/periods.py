"""Names the period that an answer covers, so that a misread date is visible."""

from datetime import date, datetime

from salonside.assistant.answers.phrases import Phrase, compose_phrase, create_phrase
from salonside.assistant.parser.date_ranges import Unit, get_unit_range
from salonside.core.date_text import format_date, format_date_range, format_time
from salonside.core.periods import DateRange, StoreCalendar, get_month_range

_DAY_NAMES = {-1: "yesterday", 0: "today", 1: "tomorrow"}
_OFFSET_NAMES = {0: "this", -1: "last", 1: "next"}
_NAMED_UNITS = (Unit.WEEK, Unit.PAY_PERIOD, Unit.MONTH, Unit.YEAR, Unit.QUARTER)
# A date further than this from today could be taken for another year's.
_MAX_DAYS_WITHOUT_YEAR = 180


def describe_period(
    date_range: DateRange, today: date, calendar: StoreCalendar, *, is_elapsed: bool = True
) -> Phrase:
    """Return "last week (Dec 28 – Jan 3)", "on Tue, Jan 5" or "from Dec 1 to Dec 15".

    With `is_elapsed`, a range that has not ended is described up to today, as "so far".
    """
    start_date, end_date = date_range.start_date, date_range.end_date
    if start_date == end_date:
        if day_name := _DAY_NAMES.get((start_date - today).days):
            return create_phrase(f"{day_name} ({format_date(start_date)})", day_name)
        return compose_phrase("on {}", describe_day(start_date, today))

    is_partial = is_elapsed and start_date <= today < end_date
    shown_range = DateRange(start_date, today) if is_partial else date_range
    if name := _find_period_name(date_range, today, calendar):
        name = f"so far {name}" if is_partial else name
        if shown_range.day_count > 360:
            return create_phrase(f"{name} ({start_date.year})", name)
        return create_phrase(f"{name} ({format_date_range(shown_range)})", name)
    if date_range == get_month_range(start_date):
        return create_phrase(f"in {start_date:%B %Y}")
    if date_range == get_unit_range(calendar, Unit.YEAR, start_date):
        return create_phrase(f"in {start_date.year}")
    has_year = _is_distant(start_date, today) or _is_distant(shown_range.end_date, today)
    return compose_phrase(
        "from {} to {}",
        _describe_date(start_date, has_year=has_year),
        _describe_date(shown_range.end_date, has_year=has_year),
    )


def describe_period_label(date_range: DateRange, today: date) -> str:
    """Return "Jan 4 – 8" for a row, up to today for a range that has not ended."""
    elapsed_range = DateRange(date_range.start_date, min(date_range.end_date, today))
    year = f", {elapsed_range.end_date.year}" if _is_distant(date_range.start_date, today) else ""
    return f"{format_date_range(elapsed_range)}{year}"


def describe_day(day: date, today: date) -> Phrase:
    """Return "Tue, Jan 5"."""
    weekday = create_phrase(f"{day:%a}", f"{day:%A}")
    return compose_phrase("{}, {}", weekday, _describe_date(day, has_year=_is_distant(day, today)))


def describe_time(local_time: datetime) -> Phrase:
    text = format_time(local_time)
    return create_phrase(text, text.replace(":00", ""))


def _find_period_name(date_range: DateRange, today: date, calendar: StoreCalendar) -> str | None:
    for unit in _NAMED_UNITS:
        for offset, prefix in _OFFSET_NAMES.items():
            if date_range == get_unit_range(calendar, unit, today, offset):
                return f"{prefix} {unit}"
    return None


def _is_distant(day: date, today: date) -> bool:
    return abs((day - today).days) > _MAX_DAYS_WITHOUT_YEAR


def _describe_date(day: date, *, has_year: bool) -> Phrase:
    suffix = {1: "st", 2: "nd", 3: "rd", 21: "st", 22: "nd", 23: "rd", 31: "st"}.get(day.day, "th")
    year = f", {day.year}" if has_year else ""
    return create_phrase(f"{format_date(day)}{year}", f"{day:%B} {day.day}{suffix}{year}")
