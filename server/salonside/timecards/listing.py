"""Lists time clock entries with their correction history."""

from collections import defaultdict
from collections.abc import Sequence

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from salonside.access.people import get_referenced_user, load_people
from salonside.core.periods import Period
from salonside.core.store_profile import StoreProfile
from salonside.models.timecards import TimecardCorrection, TimeClockEntry
from salonside.pay.periods import load_period
from salonside.pay.worked_time import (
    ONE_MINUTE,
    build_entry_filter,
    get_entry_end,
    load_worked_minutes,
)
from salonside.timecards.flags import list_flagged_entries
from salonside.timecards.schemas import (
    TimecardCorrectionRead,
    TimecardList,
    TimecardQuery,
    TimecardRead,
)


async def list_timecards(
    session: AsyncSession, store: StoreProfile, query: TimecardQuery
) -> TimecardList:
    if query.user_id:
        await get_referenced_user(session, store.id, query.user_id, field="userId")
    period = await load_period(session, store, Period.PAY_PERIOD, query.date)
    statement = select(TimeClockEntry).where(
        build_entry_filter(store, period.date_range, query.user_id)
    )
    entries = sorted(
        await session.exec(statement),
        key=lambda entry: (entry.is_flagged, entry.clock_in, entry.id),
        reverse=True,
    )
    entry_ids = {entry.id for entry in entries}
    other_flagged_entries = [
        entry
        for entry in await list_flagged_entries(session, store.id)
        if entry.id not in entry_ids and query.user_id in (None, entry.user_id)
    ]
    timecards = await build_timecards(session, store, entries + other_flagged_entries)
    worked_minutes = await load_worked_minutes(session, store, period.date_range, query.user_id)
    return TimecardList(
        **dict(period),
        items=timecards[: len(entries)],
        worked_minutes=worked_minutes.total(),
        flagged_outside_period=timecards[len(entries) :],
    )


async def build_timecard(
    session: AsyncSession, store: StoreProfile, entry: TimeClockEntry
) -> TimecardRead:
    return (await build_timecards(session, store, [entry]))[0]


async def build_timecards(
    session: AsyncSession, store: StoreProfile, entries: Sequence[TimeClockEntry]
) -> list[TimecardRead]:
    statement = select(TimecardCorrection).where(
        TimecardCorrection.store_id == store.id,
        col(TimecardCorrection.entry_id).in_([entry.id for entry in entries]),
    )
    corrections = (await session.exec(statement.order_by(col(TimecardCorrection.created_at)))).all()
    user_ids = [entry.user_id for entry in entries] + [row.actor_id for row in corrections]
    people = await load_people(session, store.id, user_ids)

    corrections_by_entry = defaultdict(list)
    for row in corrections:
        corrections_by_entry[row.entry_id].append(
            TimecardCorrectionRead(**row.model_dump(), actor=people[row.actor_id])
        )
    return [
        TimecardRead(
            id=entry.id,
            person=people[entry.user_id],
            date=store.get_business_date(entry.clock_in),
            clock_in=entry.clock_in,
            clock_out=entry.clock_out,
            minutes=(get_entry_end(entry.clock_in, entry.clock_out) - entry.clock_in) // ONE_MINUTE,
            flag=entry.current_flag,
            is_corrected=entry.is_corrected,
            is_deleted=entry.deleted_at is not None,
            original_clock_in=entry.original_clock_in,
            original_clock_out=entry.original_clock_out,
            corrections=corrections_by_entry[entry.id],
        )
        for entry in entries
    ]
