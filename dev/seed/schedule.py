"""Published weeks up to the next one, a draft of the week after, and time-off requests."""

from dataclasses import dataclass
from datetime import date, time, timedelta
from typing import Literal
from uuid import UUID

import time_machine

from dev.seed.base.staff_data import FRI, SAT, STAFF, THU, WED
from dev.seed.salon import Salon, get_seed_id, get_user_id
from salonside.access.people import list_active_users
from salonside.core.periods import DateRange
from salonside.models.schedule import TimeOffStatus, TimeOffType
from salonside.schedule.publishing import publish_week
from salonside.schedule.queries import list_shifts, list_time_off
from salonside.schedule.schemas import ShiftCreate
from salonside.schedule.shifts import create_shift
from salonside.time_off.schemas import TimeOffCreate, TimeOffDecision
from salonside.time_off.service import create_request, decide_request

# Next week is published too, so everyone has an upcoming shift on any day of this one.
PUBLISHED_WEEK_OFFSETS = (-2, -1, 0, 1)
DRAFT_WEEK_OFFSET = 2
PUBLICATION_LEAD_TIME = timedelta(days=4)
NOTES = {"maya": "Color bar", "priya": "Treatment room 2", "luis": "Front desk"}


@dataclass(frozen=True)
class RequestData:
    username: str
    weekday: int
    reason: str
    start_time: time | None = None
    end_time: time | None = None
    decision: Literal["approved", "declined"] | None = None


# Jordan's request overlaps a shift. Approving Maya's Friday removes hers.
REQUESTS = (
    RequestData("maya", FRI, "My sister’s wedding", decision="approved"),
    RequestData("maya", SAT, "Leaving early for a concert", time(14), time(16), "declined"),
    RequestData("maya", WED, "Parent-teacher meeting", time(16), time(18)),
    RequestData("jordan", THU, "Dentist appointment", time(14), time(17)),
)


async def seed_schedule(salon: Salon) -> None:
    users = await list_active_users(salon.session, salon.store.id)
    active_user_ids = {user.id for user in users}

    for week_offset in (*PUBLISHED_WEEK_OFFSETS, DRAFT_WEEK_OFFSET):
        await _fill_empty_week(salon, _get_week(salon, week_offset), active_user_ids)
    await _seed_time_off(salon, _get_week(salon, 1), active_user_ids)
    for week_offset in PUBLISHED_WEEK_OFFSETS:
        await _publish_backdated(salon, _get_week(salon, week_offset))


def _get_week(salon: Salon, week_offset: int) -> DateRange:
    return salon.store.calendar.get_week_range(salon.today + timedelta(weeks=week_offset))


async def _publish_backdated(salon: Salon, week: DateRange) -> None:
    usual_time = salon.store.to_instant(week.start_date - PUBLICATION_LEAD_TIME, time(16))
    with time_machine.travel(min(usual_time, salon.now)):
        await publish_week(salon.session, salon.store, week.start_date)


async def _fill_empty_week(salon: Salon, week: DateRange, user_ids: set[UUID]) -> None:
    if await list_shifts(salon.session, salon.store, week):
        return
    for member in STAFF:
        user_id = get_user_id(member.username)
        for day in week.list_days():
            if user_id in user_ids and day.weekday() in member.weekdays:
                values = ShiftCreate(
                    id=get_seed_id("shift", member.username, day),
                    user_id=user_id,
                    date=day,
                    start_time=time(member.start_hour),
                    end_time=time(member.end_hour),
                    note=NOTES.get(member.username),
                )
                await create_shift(salon.session, salon.store, values)


async def _seed_time_off(salon: Salon, week: DateRange, user_ids: set[UUID]) -> None:
    if await list_time_off(salon.session, salon.store, week, list(TimeOffStatus)):
        return
    days = {day.weekday(): day for day in week.list_days()}
    for request in REQUESTS:
        if get_user_id(request.username) in user_ids:
            await _seed_request(salon, request, days[request.weekday])


async def _seed_request(salon: Salon, request: RequestData, day: date) -> None:
    values = TimeOffCreate(
        id=get_seed_id("time-off", request.username, day),
        type=TimeOffType.HOURS if request.start_time else TimeOffType.FULL_DAY,
        date=day,
        start_time=request.start_time,
        end_time=request.end_time,
        reason=request.reason,
    )
    await create_request(salon.session, salon.store, get_user_id(request.username), values)
    if request.decision:
        shift_id = get_seed_id("shift", request.username, day)
        decision = TimeOffDecision(decision=request.decision, remove_shift_ids=[shift_id])
        await decide_request(salon.session, salon.store, get_user_id("dana"), values.id, decision)
