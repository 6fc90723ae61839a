"""Reads shifts, and the time off that bears on them. Row-level security narrows each result."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from datetime import date
from uuid import UUID

from sqlmodel import col, select, tuple_
from sqlmodel.ext.asyncio.session import AsyncSession

from salonside.core.clock import get_current_time
from salonside.core.periods import ONE_DAY, DateRange
from salonside.core.store_profile import StoreProfile
from salonside.models.schedule import PublishedWeek, Shift, TimeOffRequest, TimeOffStatus
from salonside.schedule.grouping import group_by_user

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
    active_requests = [
        request for request in requests if request.status in ACTIVE_TIME_OFF_STATUSES
    ]
    # A shift of the day before may run past midnight. The days are listed because, under
    # row-level security, a join on `date - 1` reads the person's whole history for each request.
    user_days = {
        (request.user_id, day)
        for request in active_requests
        for day in (request.date - ONE_DAY, request.date)
    }
    statement = select(Shift).where(
        Shift.store_id == store.id, tuple_(col(Shift.user_id), col(Shift.date)).in_(user_days)
    )
    shifts_by_user = group_by_user(await session.exec(statement.order_by(col(Shift.start_at))))
    shifts_by_request: defaultdict[UUID, list[Shift]] = defaultdict(list)
    for request in active_requests:
        shifts_by_request[request.id] = [
            shift
            for shift in shifts_by_user[request.user_id]
            if shift.start_at < request.end_at and shift.end_at > request.start_at
        ]
    return shifts_by_request
