"""Fills a week from the one before it."""

from collections.abc import Sequence
from datetime import date, timedelta
from uuid import uuid4

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from salonside.access.people import PersonRead
from salonside.core.database import lock_store
from salonside.core.events import EventType, publish_event
from salonside.core.periods import ONE_DAY, DateRange
from salonside.core.store_profile import StoreProfile
from salonside.models.schedule import Shift, TimeOffRequest, TimeOffStatus
from salonside.models.users import User
from salonside.schedule.grouping import group_by_user
from salonside.schedule.publishing import publish_shifts
from salonside.schedule.queries import is_week_published, list_shifts, list_time_off
from salonside.schedule.schemas import CopyWeekResult, ShiftWrite, SkippedShift, SkipReason
from salonside.schedule.shifts import build_shift
from salonside.schedule.times import (
    get_wall_clock_time,
    has_overlap,
    has_valid_duration,
    resolve_week,
)

ONE_WEEK = timedelta(weeks=1)


async def copy_previous_week(
    session: AsyncSession, store: StoreProfile, week_start: date
) -> CopyWeekResult:
    week = resolve_week(store, week_start)
    await lock_store(session, store.id)
    previous_week = store.calendar.get_week_range(week_start - ONE_WEEK)
    # An overnight shift can reach into, or out of, the week.
    padded_week = DateRange(week.start_date - ONE_DAY, week.end_date + ONE_DAY)
    shifts_by_user = group_by_user(await list_shifts(session, store, padded_week))
    time_off_by_user = group_by_user(
        await list_time_off(session, store, padded_week, [TimeOffStatus.APPROVED])
    )
    users = await session.exec(select(User).where(User.store_id == store.id))
    users_by_id = {user.id: user for user in users}

    copies: list[Shift] = []
    skipped: list[SkippedShift] = []
    for source in await list_shifts(session, store, previous_week):
        user = users_by_id[source.user_id]
        values = _get_next_week_values(store, source)
        copy = build_shift(store, uuid4(), values)
        reason = _find_skip_reason(copy, user, shifts_by_user[user.id], time_off_by_user[user.id])
        if reason:
            skipped.append(_describe_skipped_shift(user, values, reason))
        else:
            copies.append(copy)
            shifts_by_user[user.id].append(copy)

    if await is_week_published(session, store, week_start):
        await publish_shifts(session, store, week, copies)
    session.add_all(copies)
    publish_event(session, EventType.SHIFT_UPDATED, store.id)
    return CopyWeekResult(copied_count=len(copies), skipped=skipped)


def _get_next_week_values(store: StoreProfile, source: Shift) -> ShiftWrite:
    """Carry wall-clock times over, so 09:00 stays 09:00 across a daylight-saving change."""
    return ShiftWrite(
        user_id=source.user_id,
        date=source.date + ONE_WEEK,
        start_time=get_wall_clock_time(store, source.start_at),
        end_time=get_wall_clock_time(store, source.end_at),
        note=source.note,
    )


def _find_skip_reason(
    copy: Shift, user: User, shifts: Sequence[Shift], time_off: Sequence[TimeOffRequest]
) -> SkipReason | None:
    if not user.active:
        return SkipReason.INACTIVE
    if not has_valid_duration(copy):
        return SkipReason.DAYLIGHT_SAVING
    if any(has_overlap(copy, request) for request in time_off):
        return SkipReason.TIME_OFF
    if any(has_overlap(copy, shift) for shift in shifts):
        return SkipReason.ALREADY_SCHEDULED
    return None


def _describe_skipped_shift(user: User, values: ShiftWrite, reason: SkipReason) -> SkippedShift:
    return SkippedShift(
        person=PersonRead.model_validate(user),
        date=values.date,
        start_time=values.start_time,
        end_time=values.end_time,
        reason=reason,
    )
