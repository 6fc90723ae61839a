"""Clock-ins and clock-outs from the register, which may repeat them or send them late."""

from datetime import datetime
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from salonside.access.people import get_referenced_user
from salonside.core.database import lock_store
from salonside.core.errors import ConflictError, InvalidFieldError
from salonside.core.store_profile import StoreProfile
from salonside.models.timecards import TimecardFlag, TimeClockEntry
from salonside.pay.worked_time import get_entry_end, list_open_entries, truncate_to_minute
from salonside.timecards.entries import save_entry
from salonside.timecards.flags import flag_entry
from salonside.timecards.schemas import TimeClockEntryWrite

# While one of these is set, `clock_out` is the server's estimate, which no manager has reviewed.
ESTIMATED_CLOCK_OUT_FLAGS = {TimecardFlag.ENDED_BY_CLOCK_IN, TimecardFlag.ENDED_BY_DEACTIVATION}


class EntryChangedError(ConflictError):
    code = "timecard_changed"

    def __init__(self, entry_id: UUID, field: str) -> None:
        problem = f"Differs from the value already recorded for entry {entry_id}"
        super().__init__(f"{field}: {problem}", fields={field: problem})


async def save_register_entry(
    session: AsyncSession, store: StoreProfile, entry_id: UUID, values: TimeClockEntryWrite
) -> TimeClockEntry:
    if values.clock_out and values.clock_out < values.clock_in:
        raise InvalidFieldError("clockOut", "Must not be before clockIn")
    clock_in = truncate_to_minute(values.clock_in)
    clock_out = truncate_to_minute(values.clock_out) if values.clock_out else None

    await lock_store(session, store.id)
    user = await get_referenced_user(session, store.id, values.employee_id, field="employeeId")
    entry = await session.get(TimeClockEntry, entry_id)
    if entry is None:
        # A finished entry is accepted, because an offline register may send it after the fact.
        if not user.active and clock_out is None:
            raise InvalidFieldError("employeeId", f"User {user.id} is inactive and cannot clock in")
        entry = TimeClockEntry(
            id=entry_id,
            store_id=store.id,
            user_id=user.id,
            clock_in=clock_in,
            clock_out=clock_out,
            original_clock_in=clock_in,
            original_clock_out=clock_out,
        )
        await _add_entry(session, store, entry)
        return entry

    if entry.user_id != user.id:
        raise EntryChangedError(entry_id, "employeeId")
    if clock_in not in (entry.original_clock_in, entry.clock_in):
        raise EntryChangedError(entry_id, "clockIn")
    if clock_out and entry.original_clock_out is None:
        await _record_clock_out(session, store, entry, clock_out)
    elif clock_out not in (None, entry.original_clock_out, entry.clock_out):
        raise EntryChangedError(entry_id, "clockOut")
    return entry


async def end_open_entry(session: AsyncSession, store: StoreProfile, user_id: UUID) -> None:
    """End and flag the open entry, if any, of a person being deactivated or deleted.

    The session must hold the store's lock, as a manager or as the table owner.
    """
    for entry in await list_open_entries(session, store.id, user_id):
        entry.clock_out = get_entry_end(entry.clock_in, None)
        await save_entry(session, store, entry, cause="ended")
        await flag_entry(session, store, entry, TimecardFlag.ENDED_BY_DEACTIVATION)


async def _add_entry(session: AsyncSession, store: StoreProfile, entry: TimeClockEntry) -> None:
    for open_entry in await list_open_entries(session, store.id, entry.user_id):
        if open_entry.clock_in <= entry.clock_in:
            open_entry.clock_out = entry.clock_in
            await save_entry(session, store, open_entry, cause="ended")
            await flag_entry(session, store, open_entry, TimecardFlag.ENDED_BY_CLOCK_IN)
    await _save_register_times(session, store, entry)


async def _record_clock_out(
    session: AsyncSession, store: StoreProfile, entry: TimeClockEntry, clock_out: datetime
) -> None:
    """Keep the register's first clock-out, and apply it unless a manager has settled the end."""
    entry.original_clock_out = clock_out
    is_end_unsettled = entry.clock_out is None or (
        entry.flag in ESTIMATED_CLOCK_OUT_FLAGS and clock_out < entry.clock_out
    )
    if is_end_unsettled and entry.deleted_at is None:
        # A manager may have moved the clock-in past it.
        entry.clock_out = max(clock_out, entry.clock_in)
        await _save_register_times(session, store, entry)


async def _save_register_times(
    session: AsyncSession, store: StoreProfile, entry: TimeClockEntry
) -> None:
    await save_entry(session, store, entry, cause="arrived late")
    # An open entry is left to the flagging job: an offline register's clock-out may be next.
    if entry.clock_out and entry.is_overlong and entry.flag is TimecardFlag.NONE:
        await flag_entry(session, store, entry, TimecardFlag.OVER_16_HOURS)
