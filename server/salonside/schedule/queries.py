"""Reads shifts, and the time off that bears on them. Row-level security narrows each result."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from datetime import date
from uuid import UUID

from sqlmodel import and_, col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from salonside.core.clock import get_current_time
from salonside.core.periods import ONE_DAY, DateRange
from salonside.core.store_profile import StoreProfile
from salonside.models.schedule import PublishedWeek, Shift, TimeOffRequest, TimeOffStatus

ACTIVE_TIME_OFF_STATUSES = (TimeOffStatus.PENDING, TimeOffStatus.APPROVED)
# iOS keeps at most 64 pending local notifications.
MAX_UPCOMING_SHIFTS = 50


async def list_shifts(
    session: AsyncSession, store: StoreProfile, date_range: DateRange
) -> list[Shift]:
    """Return the shifts that start within `date_range`, earliest first."""
    statement = select(Shift).where(
        Shift.store_id == store.id,
        col(Shift.date).between(date_range.start_date, date_range.end_date),
    )
    return list(await session.exec(statement.order_by(col(Shift.start_at), col(Shift.id))))


async def list_upcoming_shifts(
    session: AsyncSession, store: StoreProfile, user_id: UUID
) -> list[Shift]:
    """Return the published shifts of `user_id` that have not ended, earliest first."""
    statement = select(Shift).where(
        Shift.store_id == store.id,
        Shift.user_id == user_id,
        Shift.date >= store.get_today() - ONE_DAY,
        Shift.end_at > get_current_time(),
        col(Shift.published),
    )
    statement = statement.order_by(col(Shift.start_at)).limit(MAX_UPCOMING_SHIFTS)
    return list(await session.exec(statement))


async def is_week_published(session: AsyncSession, store: StoreProfile, day: date) -> bool:
    week_start = store.calendar.get_week_range(day).start_date
    return await session.get(PublishedWeek, (store.id, week_start)) is not None


async def list_time_off(
    session: AsyncSession,
    store: StoreProfile,
    date_range: DateRange,
    statuses: Collection[TimeOffStatus],
) -> list[TimeOffRequest]:
    """Return the requests within `date_range` that have one of `statuses`, earliest first."""
    statement = select(TimeOffRequest).where(
        TimeOffRequest.store_id == store.id,
        col(TimeOffRequest.date).between(date_range.start_date, date_range.end_date),
        col(TimeOffRequest.status).in_(statuses),
    )
    return list(await session.exec(statement.order_by(col(TimeOffRequest.start_at))))


async def load_conflicting_shifts(
    session: AsyncSession, store: StoreProfile, requests: Sequence[TimeOffRequest]
) -> defaultdict[UUID, list[Shift]]:
    """Map the id of each pending or approved request to the shifts that it overlaps."""
    dates_by_id = {
        request.id: request.date
        for request in requests
        if request.status in ACTIVE_TIME_OFF_STATUSES
    }
    # Under row-level security, PostgreSQL does not use `date - 1` as an index bound.
    shift_dates = {*dates_by_id.values(), *(day - ONE_DAY for day in dates_by_id.values())}
    overlaps_request = and_(
        Shift.user_id == TimeOffRequest.user_id,
        Shift.store_id == store.id,
        col(Shift.date).in_(shift_dates),
        Shift.start_at < TimeOffRequest.end_at,
        Shift.end_at > TimeOffRequest.start_at,
    )
    statement = (
        select(TimeOffRequest.id, Shift)
        .join(Shift, overlaps_request)
        .where(TimeOffRequest.store_id == store.id, col(TimeOffRequest.id).in_(dates_by_id))
        .order_by(col(Shift.start_at))
    )
    shifts_by_request: defaultdict[UUID, list[Shift]] = defaultdict(list)
    for request_id, shift in await session.exec(statement):
        shifts_by_request[request_id].append(shift)
    return shifts_by_request
