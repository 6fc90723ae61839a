from uuid import UUID

from fastapi import APIRouter

from salonside.access.dependencies import RegisterStoreDep
from salonside.core.dependencies import SessionDep
from salonside.timecards.schemas import TimeClockEntryRead, TimeClockEntryWrite
from salonside.timecards.time_clock import save_register_entry

router = APIRouter(tags=["timecards"])


@router.put("/register/time-clock/{entry_id}")
async def save_time_clock_entry(
    session: SessionDep, store: RegisterStoreDep, entry_id: UUID, body: TimeClockEntryWrite
) -> TimeClockEntryRead:
    return TimeClockEntryRead.from_entry(await save_register_entry(session, store, entry_id, body))
