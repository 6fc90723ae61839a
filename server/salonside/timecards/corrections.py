"""A manager adds, corrects, confirms or deletes an entry. Repeating a request changes nothing."""

from datetime import date, datetime, time
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from salonside.access.people import get_referenced_user
from salonside.core.clock import get_current_time
from salonside.core.database import lock_store
from salonside.core.date_text import format_time, format_weekday_date
from salonside.core.errors import ConflictError, InvalidFieldError, NotFoundError
from salonside.core.field_types import MAX_CLOCK_SKEW
from salonside.core.periods import ONE_DAY
from salonside.core.store_profile import StoreProfile
from salonside.models.notifications import NotificationType
from salonside.models.timecards import (
    TimecardAction,
    TimecardCorrection,
    TimecardFlag,
    TimeClockEntry,
)
from salonside.notifications.service import NotificationContent, notify_users
from salonside.pay.worked_time import get_entry_end
from salonside.timecards.entries import save_entry
from salonside.timecards.schemas import TimecardCreate, TimecardUpdate


class EntryDeletedError(ConflictError):
    code = "timecard_deleted"

    def __init__(self, entry_id: UUID) -> None:
        super().__init__(f"Time clock entry {entry_id} has been deleted")


class EntryOpenError(ConflictError):
    code = "timecard_open"

    def __init__(self, entry_id: UUID) -> None:
        super().__init__(f"Time clock entry {entry_id} needs a clock-out before it is confirmed")


async def add_timecard(
    session: AsyncSession, store: StoreProfile, manager_id: UUID, values: TimecardCreate
) -> TimeClockEntry:
    await lock_store(session, store.id)
    if existing_entry := await session.get(TimeClockEntry, values.id):
        return existing_entry
    await get_referenced_user(session, store.id, values.user_id, field="userId")
    entry = TimeClockEntry(
        id=values.id,
        store_id=store.id,
        user_id=values.user_id,
        clock_in=_to_past_instant(store, values.date, values.start_time, "startTime"),
        clock_out=_resolve_clock_out(store, values.date, values.start_time, values.end_time),
        is_corrected=True,
    )
    correction = _create_correction(entry, manager_id, TimecardAction.ADDED, values.reason)
    await _save_correction(session, store, entry, correction)
    return entry


async def correct_timecard(
    session: AsyncSession,
    store: StoreProfile,
    manager_id: UUID,
    entry_id: UUID,
    values: TimecardUpdate,
) -> TimeClockEntry:
    entry = await _lock_entry(session, store, entry_id)
    if entry.deleted_at:
        raise EntryDeletedError(entry_id)
    clock_in = _to_past_instant(store, values.date, values.start_time, "startTime", entry.clock_in)
    clock_out = entry.clock_out
    if values.end_time is not None:
        clock_out = _resolve_clock_out(
            store, values.date, values.start_time, values.end_time, entry.clock_out
        )
    if clock_out and clock_out < clock_in:
        raise InvalidFieldError("startTime", "Must not be after the entry's clock-out")
    if (clock_in, clock_out) == (entry.clock_in, entry.clock_out):
        return await confirm_timecard(session, store, manager_id, entry_id, values.reason)

    correction = _create_correction(entry, manager_id, TimecardAction.CORRECTED, values.reason)
    entry.clock_in, entry.clock_out, entry.is_corrected = clock_in, clock_out, True
    if clock_out or not entry.is_overlong:
        entry.flag = TimecardFlag.NONE
    await _save_correction(session, store, entry, correction)
    return entry


async def confirm_timecard(
    session: AsyncSession, store: StoreProfile, manager_id: UUID, entry_id: UUID, reason: str
) -> TimeClockEntry:
    entry = await _lock_entry(session, store, entry_id)
    if entry.deleted_at:
        raise EntryDeletedError(entry_id)
    if not entry.is_flagged:
        return entry
    if entry.clock_out is None:
        raise EntryOpenError(entry_id)
    correction = _create_correction(entry, manager_id, TimecardAction.CONFIRMED, reason)
    entry.flag = TimecardFlag.NONE
    await _save_correction(session, store, entry, correction)
    return entry


async def delete_timecard(
    session: AsyncSession, store: StoreProfile, manager_id: UUID, entry_id: UUID, reason: str
) -> TimeClockEntry:
    entry = await _lock_entry(session, store, entry_id)
    if entry.deleted_at:
        return entry
    correction = _create_correction(entry, manager_id, TimecardAction.DELETED, reason)
    # Left open, it would be listed in every later period.
    entry.clock_out = get_entry_end(entry.clock_in, entry.clock_out)
    entry.flag, entry.deleted_at = TimecardFlag.NONE, get_current_time()
    await _save_correction(session, store, entry, correction)
    return entry


async def _lock_entry(session: AsyncSession, store: StoreProfile, entry_id: UUID) -> TimeClockEntry:
    await lock_store(session, store.id)
    entry = await session.get(TimeClockEntry, entry_id)
    if entry is None or entry.store_id != store.id:
        raise NotFoundError("Time clock entry", entry_id)
    return entry


def _to_past_instant(
    store: StoreProfile, day: date, local_time: time, field: str, current: datetime | None = None
) -> datetime:
    """Keep `current` if it has that wall-clock time, which occurs twice when clocks go back."""
    wall_clock_time = datetime.combine(day, local_time)
    if current and store.to_local_time(current).replace(tzinfo=None) == wall_clock_time:
        return current
    instant = store.to_instant(day, local_time)
    if store.to_local_time(instant).replace(tzinfo=None) != wall_clock_time:
        raise InvalidFieldError(field, f"Does not exist on {day}, when clocks go forward")
    if instant > get_current_time() + MAX_CLOCK_SKEW:
        raise InvalidFieldError(field, "Must not be in the future")
    return instant


def _resolve_clock_out(
    store: StoreProfile,
    day: date,
    start_time: time,
    end_time: time,
    current: datetime | None = None,
) -> datetime:
    if end_time == start_time:
        raise InvalidFieldError("endTime", "Must differ from startTime")
    end_date = day if end_time > start_time else day + ONE_DAY
    return _to_past_instant(store, end_date, end_time, "endTime", current)


def _create_correction(
    entry: TimeClockEntry, manager_id: UUID, action: TimecardAction, reason: str
) -> TimecardCorrection:
    """Call it before changing `entry`, whose times it records."""
    is_new = action is TimecardAction.ADDED
    return TimecardCorrection(
        store_id=entry.store_id,
        entry_id=entry.id,
        user_id=entry.user_id,
        actor_id=manager_id,
        action=action,
        reason=reason,
        previous_clock_in=None if is_new else entry.clock_in,
        previous_clock_out=None if is_new else entry.clock_out,
    )


async def _save_correction(
    session: AsyncSession,
    store: StoreProfile,
    entry: TimeClockEntry,
    correction: TimecardCorrection,
) -> None:
    await save_entry(
        session,
        store,
        entry,
        cause=correction.action,
        previous_clock_in=correction.previous_clock_in,
    )
    session.add(correction)
    if entry.user_id == correction.actor_id:
        return

    clock_in = store.to_local_time(entry.clock_in)
    end_text = format_time(store.to_local_time(entry.clock_out)) if entry.clock_out else "now"
    content = NotificationContent(
        type=NotificationType.TIMECARD_CORRECTED,
        title_template=f"{{name}} {correction.action} your timecard",
        body=(
            f"{format_weekday_date(clock_in.date())}, {format_time(clock_in)} – {end_text}"
            f" · “{correction.reason}”"
        ),
        subject_user_id=correction.actor_id,
        resource_id=entry.user_id,
        date=clock_in.date(),
    )
    await notify_users(session, [entry.user_id], content)
