"""Dates, times and durations as they appear in notifications, emails and answers."""

from datetime import date, datetime, time

from salonside.core.periods import DateRange


def format_date(day: date) -> str:
    """Return "Jan 8"."""
    return f"{day:%b} {day.day}"


def format_weekday_date(day: date) -> str:
    """Return "Fri, Jan 8"."""
    return f"{day:%a}, {format_date(day)}"


def format_date_range(date_range: DateRange) -> str:
    """Return "Jan 8", "Jan 4 – 17" or "Dec 28 – Jan 3"."""
    start_date, end_date = date_range.start_date, date_range.end_date
    if start_date == end_date:
        return format_date(start_date)
    if start_date.replace(day=1) == end_date.replace(day=1):
        return f"{format_date(start_date)} – {end_date.day}"
    return f"{format_date(start_date)} – {format_date(end_date)}"


def format_time(local_time: datetime | time) -> str:
    """Return "9:05 AM"."""
    return f"{local_time:%I:%M %p}".lstrip("0")


def format_duration(minutes: int) -> str:
    """Return "7h 50m", "8h" or "45m"."""
    hours, remainder = divmod(minutes, 60)
    if remainder == 0:
        return f"{hours}h"
    return f"{hours}h {remainder}m" if hours else f"{remainder}m"
