"""What every change to a time clock entry has in common."""

from datetime import datetime

from sqlmodel.ext.asyncio.session import AsyncSession

from salonside.core.database import flush_or_raise
from salonside.core.date_text import format_date
from salonside.core.errors import ConflictError
from salonside.core.events import EventType, publish_event
from salonside.core.periods import DateRange
from salonside.core.store_profile import StoreProfile
from salonside.models.timecards import TimeClockEntry
from salonside.pay.adjustments import reconcile_closed_periods


class EntryOverlapError(ConflictError):
    code = "timecard_overlap"

    def __init__(self) -> None:
        problem = "Overlaps another time clock entry of the same person"
        super().__init__(f"clockIn: {problem}", fields={"clockIn": problem})


async def save_entry(
    session: AsyncSession,
    store: StoreProfile,
    entry: TimeClockEntry,
    *,
    cause: str,
    previous_clock_in: datetime | None = None,
) -> None:
    """Write `entry` and adjust the closed periods that it affects.

    `cause` completes "Timecard for Jan 8 …". Pass `previous_clock_in` if it changed.
    """
    session.add(entry)
    await flush_or_raise(session, {"time_clock_entries_no_overlap": EntryOverlapError()})

    earliest_clock_in = min(entry.clock_in, previous_clock_in or entry.clock_in)
    # The range runs to today because the entry may have been open until this change.
    affected_range = DateRange(store.get_business_date(earliest_clock_in), store.get_today())
    entry_date = format_date(store.get_business_date(entry.clock_in))
    await reconcile_closed_periods(
        session, store, [entry.user_id], affected_range, f"Timecard for {entry_date} {cause}"
    )
    publish_event(
        session, EventType.TIME_CLOCK_UPDATED, store.id, resource_id=entry.id, user_id=entry.user_id
    )
