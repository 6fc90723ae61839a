from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from salonside.access.dependencies import CallerDep, ManagerDep, RegisterStoreDep
from salonside.core.dependencies import SessionDep
from salonside.timecards import corrections, listing
from salonside.timecards.schemas import (
    TimecardCreate,
    TimecardList,
    TimecardQuery,
    TimecardRead,
    TimecardReview,
    TimecardUpdate,
    TimeClockEntryRead,
    TimeClockEntryWrite,
)
from salonside.timecards.time_clock import save_register_entry

router = APIRouter(tags=["timecards"])


@router.put("/register/time-clock/{entry_id}")
async def save_time_clock_entry(
    session: SessionDep, store: RegisterStoreDep, entry_id: UUID, body: TimeClockEntryWrite
) -> TimeClockEntryRead:
    return TimeClockEntryRead.from_entry(await save_register_entry(session, store, entry_id, body))


@router.get("/timecards")
async def list_timecards(
    session: SessionDep, caller: CallerDep, query: Annotated[TimecardQuery, Query()]
) -> TimecardList:
    if not caller.is_manager:
        query.user_id = query.user_id or caller.id
        caller.require_access_to_user(query.user_id)
    return await listing.list_timecards(session, caller.store, query)


@router.post("/timecards")
async def add_timecard(
    session: SessionDep, manager: ManagerDep, body: TimecardCreate
) -> TimecardRead:
    entry = await corrections.add_timecard(session, manager.store, manager.id, body)
    return await listing.build_timecard(session, manager.store, entry)


@router.put("/timecards/{entry_id}")
async def correct_timecard(
    session: SessionDep, manager: ManagerDep, entry_id: UUID, body: TimecardUpdate
) -> TimecardRead:
    entry = await corrections.correct_timecard(session, manager.store, manager.id, entry_id, body)
    return await listing.build_timecard(session, manager.store, entry)


@router.post("/timecards/{entry_id}/confirm")
async def confirm_timecard(
    session: SessionDep, manager: ManagerDep, entry_id: UUID, body: TimecardReview
) -> TimecardRead:
    entry = await corrections.confirm_timecard(
        session, manager.store, manager.id, entry_id, body.reason
    )
    return await listing.build_timecard(session, manager.store, entry)


@router.post("/timecards/{entry_id}/delete")
async def delete_timecard(
    session: SessionDep, manager: ManagerDep, entry_id: UUID, body: TimecardReview
) -> TimecardRead:
    entry = await corrections.delete_timecard(
        session, manager.store, manager.id, entry_id, body.reason
    )
    return await listing.build_timecard(session, manager.store, entry)
