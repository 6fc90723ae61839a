"""Reads time clock entries, and splits their minutes between store-local days."""

from collections import Counter
from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import and_, col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from salonside.core.clock import get_current_time
from salonside.core.periods import ONE_DAY, DateRange
from salonside.core.store_profile import StoreProfile
from salonside.models.timecards import TimecardFlag, TimeClockEntry

ONE_MINUTE = timedelta(minutes=1)


def truncate_to_minute(instant: datetime) -> datetime:
    return instant.replace(second=0, microsecond=0)


def get_entry_end(clock_in: datetime, clock_out: datetime | None) -> datetime:
    """An open entry counts up to now. A register's clock may put `clock_in` after that."""
    return clock_out or max(clock_in, truncate_to_minute(get_current_time()))


def split_minutes_by_day(
    store: StoreProfile, clock_in: datetime, clock_out: datetime | None, date_range: DateRange
) -> dict[date, int]:
    """Return the elapsed minutes of one entry on each day of `date_range` that it covers."""
    end = get_entry_end(clock_in, clock_out)
    day = store.get_business_date(clock_in)
    start = clock_in
    if day < date_range.start_date:
        day = date_range.start_date
        start = store.to_instant(day)

    minutes_by_day = {}
    while start < end and day <= date_range.end_date:
        midnight = store.to_instant(day + ONE_DAY)
        minutes_by_day[day] = (min(end, midnight) - start) // ONE_MINUTE
        day, start = day + ONE_DAY, midnight
    return minutes_by_day


def is_entry_in_range(store: StoreProfile, entry: TimeClockEntry, date_range: DateRange) -> bool:
    """Apply `build_entry_filter` to an entry that is already loaded."""
    start, end = store.get_instant_bounds(date_range)
    entry_end = get_entry_end(entry.clock_in, entry.clock_out)
    return entry.clock_in < end and (entry_end > start or entry.clock_in == start)


def build_entry_filter(
    store: StoreProfile, date_range: DateRange, user_id: UUID | None = None
) -> ColumnElement[bool]:
    """Match the entries, deleted ones included, that touch `date_range`."""
    start, end = store.get_instant_bounds(date_range)
    clock_in, clock_out = col(TimeClockEntry.clock_in), col(TimeClockEntry.clock_out)
    conditions = [col(TimeClockEntry.store_id) == store.id, clock_in < end]
    if user_id:
        conditions.append(col(TimeClockEntry.user_id) == user_id)
    # An entry that ends at `start` belongs to the day before, unless it also begins there.
    is_closed_in_range = and_(clock_out >= start, or_(clock_out > start, clock_in == start))
    if start > get_current_time():
        return and_(*conditions, is_closed_in_range)
    return and_(*conditions, or_(clock_out.is_(None), is_closed_in_range))


async def list_entries(
    session: AsyncSession, store: StoreProfile, date_range: DateRange, user_id: UUID | None = None
) -> list[TimeClockEntry]:
    statement = select(TimeClockEntry).where(
        build_entry_filter(store, date_range, user_id), col(TimeClockEntry.deleted_at).is_(None)
    )
    return list(await session.exec(statement.order_by(col(TimeClockEntry.clock_in))))


async def list_open_entries(
    session: AsyncSession, store_id: UUID, user_id: UUID | None = None
) -> list[TimeClockEntry]:
    """Return who is on the clock, earliest first. A person has at most one open entry."""
    statement = select(TimeClockEntry).where(
        TimeClockEntry.store_id == store_id,
        col(TimeClockEntry.clock_out).is_(None),
        col(TimeClockEntry.deleted_at).is_(None),
    )
    if user_id:
        statement = statement.where(TimeClockEntry.user_id == user_id)
    return list(await session.exec(statement.order_by(col(TimeClockEntry.clock_in))))


async def list_unsettled_entries(
    session: AsyncSession, store_id: UUID, user_id: UUID | None = None
) -> list[TimeClockEntry]:
    """Return the entries of any date that are open or flagged, earliest first."""
    statement = select(TimeClockEntry).where(
        TimeClockEntry.store_id == store_id,
        or_(col(TimeClockEntry.clock_out).is_(None), col(TimeClockEntry.flag) != TimecardFlag.NONE),
        col(TimeClockEntry.deleted_at).is_(None),
    )
    if user_id:
        statement = statement.where(TimeClockEntry.user_id == user_id)
    return list(await session.exec(statement.order_by(col(TimeClockEntry.clock_in))))


async def load_worked_minutes(
    session: AsyncSession, store: StoreProfile, date_range: DateRange, user_id: UUID | None = None
) -> Counter[tuple[UUID, date]]:
    """Return the minutes worked, by user id and day."""
    statement = select(
        TimeClockEntry.user_id, TimeClockEntry.clock_in, TimeClockEntry.clock_out
    ).where(
        build_entry_filter(store, date_range, user_id), col(TimeClockEntry.deleted_at).is_(None)
    )
    worked_minutes: Counter[tuple[UUID, date]] = Counter()
    for entry_user_id, clock_in, clock_out in (await session.exec(statement)).all():
        for day, minutes in split_minutes_by_day(store, clock_in, clock_out, date_range).items():
            worked_minutes[entry_user_id, day] += minutes
    return worked_minutes
