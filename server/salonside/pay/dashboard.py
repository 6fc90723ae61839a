from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from salonside.core.clock import get_current_time
from salonside.core.periods import ONE_DAY
from salonside.core.store_profile import StoreProfile
from salonside.models.schedule import Shift
from salonside.models.timecards import TimeClockEntry
from salonside.pay.schemas import ClockStatus, Dashboard, PayQuery
from salonside.pay.summary import get_pay_summary
from salonside.pay.worked_time import is_entry_in_range, list_unsettled_entries


async def get_dashboard(
    session: AsyncSession, store: StoreProfile, user_id: UUID, query: PayQuery
) -> Dashboard:
    summary = await get_pay_summary(session, store, user_id, query)
    entries = await list_unsettled_entries(session, store.id, user_id)
    open_entry = next((entry for entry in entries if entry.clock_out is None), None)
    flagged_entries = [
        entry
        for entry in entries
        if entry.is_flagged and is_entry_in_range(store, entry, summary.date_range)
    ]
    return Dashboard(
        **dict(summary),
        clock=await _get_clock_status(session, store, user_id, open_entry),
        flagged_timecard_count=0 if summary.is_final else len(flagged_entries),
    )


async def _get_clock_status(
    session: AsyncSession, store: StoreProfile, user_id: UUID, open_entry: TimeClockEntry | None
) -> ClockStatus:
    today = store.get_today()
    select_shift = select(Shift.start_at, Shift.end_at).where(
        Shift.store_id == store.id,
        Shift.user_id == user_id,
        # Yesterday's shift may run past midnight.
        col(Shift.date).between(today - ONE_DAY, today),
        Shift.end_at > get_current_time(),
        col(Shift.published),
    )
    shift = (await session.exec(select_shift.order_by(col(Shift.start_at)).limit(1))).first()
    shift_start, shift_end = shift or (None, None)
    return ClockStatus(
        clock_in=open_entry.clock_in if open_entry else None,
        is_overlong=open_entry is not None and open_entry.is_overlong,
        shift_start=shift_start,
        shift_end=shift_end,
    )
