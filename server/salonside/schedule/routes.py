from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from salonside.access.dependencies import CallerDep, ManagerDep
from salonside.core.dependencies import SessionDep
from salonside.core.errors import InvalidFieldError
from salonside.core.periods import DateRange
from salonside.core.schemas import Page
from salonside.core.store_profile import StoreProfile
from salonside.models.schedule import Shift
from salonside.schedule import copying, publishing, queries, reminders, shifts, week_overview
from salonside.schedule.schemas import (
    CopyWeekResult,
    PublishResult,
    ShiftCreate,
    ShiftQuery,
    ShiftRead,
    ShiftWrite,
    UpcomingShiftRead,
    WeekQuery,
    WeekRead,
    WeekSelection,
)

MAX_RANGE_DAYS = 366

router = APIRouter(tags=["schedule"])


@router.get("/shifts")
async def list_shifts(
    session: SessionDep, caller: CallerDep, query: Annotated[ShiftQuery, Query()]
) -> Page[ShiftRead]:
    """A manager gets every shift; an employee gets their own published shifts."""
    date_range = DateRange(query.start_date, query.end_date)
    if not 1 <= date_range.day_count <= MAX_RANGE_DAYS:
        raise InvalidFieldError("endDate", f"The range must cover 1 to {MAX_RANGE_DAYS} days")
    rows = await queries.list_shifts(session, caller.store, date_range)
    return Page(items=[ShiftRead.from_shift(caller.store, shift) for shift in rows])


@router.get("/shifts/upcoming")
async def list_upcoming_shifts(session: SessionDep, caller: CallerDep) -> Page[UpcomingShiftRead]:
    """The caller's next published shifts, each with the reminder that a phone schedules."""
    rows = await queries.list_upcoming_shifts(session, caller.store, caller.id)
    return Page(items=[_build_upcoming_shift(caller.store, shift) for shift in rows])


@router.get("/shifts/week")
async def get_schedule_week(
    session: SessionDep, manager: ManagerDep, query: Annotated[WeekQuery, Query()]
) -> WeekRead:
    day = query.date or manager.store.get_today()
    return await week_overview.get_week_overview(session, manager.store, day)


@router.post("/shifts")
async def create_shift(session: SessionDep, manager: ManagerDep, body: ShiftCreate) -> ShiftRead:
    shift = await shifts.create_shift(session, manager.store, body)
    return ShiftRead.from_shift(manager.store, shift)


@router.put("/shifts/{shift_id}")
async def update_shift(
    session: SessionDep, manager: ManagerDep, shift_id: UUID, body: ShiftWrite
) -> ShiftRead:
    shift = await shifts.update_shift(session, manager.store, shift_id, body)
    return ShiftRead.from_shift(manager.store, shift)


@router.delete("/shifts/{shift_id}", status_code=204)
async def delete_shift(session: SessionDep, manager: ManagerDep, shift_id: UUID) -> None:
    await shifts.delete_shifts(session, manager.store, [shift_id])


@router.post("/shifts/copy-week")
async def copy_previous_week(
    session: SessionDep, manager: ManagerDep, body: WeekSelection
) -> CopyWeekResult:
    return await copying.copy_previous_week(session, manager.store, body.week_start)


@router.post("/shifts/publish")
async def publish_week(
    session: SessionDep, manager: ManagerDep, body: WeekSelection
) -> PublishResult:
    user_ids = await publishing.publish_week(session, manager.store, body.week_start)
    return PublishResult(notified_user_ids=user_ids)


def _build_upcoming_shift(store: StoreProfile, shift: Shift) -> UpcomingShiftRead:
    reminder = reminders.build_reminder(store, shift)
    return UpcomingShiftRead(
        shift=ShiftRead.from_shift(store, shift),
        remind_at=shift.start_at - reminders.REMINDER_LEAD_TIME,
        reminder_title=reminder.title_template,
        reminder_body=reminder.body,
    )
