"""Clocks the staff in and out according to their working patterns."""

from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from random import Random

from sqlmodel import col, or_, select

from dev.seed.base.staff_data import StaffMember
from dev.seed.salon import Salon, get_seed_id, get_user_id
from salonside.core.periods import DateRange
from salonside.models.timecards import TimeClockEntry
from salonside.timecards.schemas import TimeClockEntryWrite
from salonside.timecards.time_clock import save_register_entry

#: The employee login that the README names. She works today even on her day off.
FEATURED_USERNAME = "maya"
#: Before this time, today's shifts are moved earlier, as if it were this time now.
BUSY_TIME = time(12)


@dataclass(frozen=True)
class WorkedShift:
    member: StaffMember
    clock_in: datetime
    #: The clock-out, or now while the shift lasts.
    worked_until: datetime


def plan_shift_times(salon: Salon, member: StaffMember, day: date) -> tuple[datetime, timedelta]:
    """Return the clock-in and the duration, each a few minutes off the pattern."""
    random = Random(f"punches/{member.username}/{day}")
    clock_in = salon.store.to_instant(day, time(member.start_hour))
    clock_in -= timedelta(minutes=random.randint(0, 8))
    time_until_busy = salon.store.to_instant(day, BUSY_TIME) - salon.now
    clock_in -= max(timedelta(0), time_until_busy)
    duration = timedelta(hours=member.end_hour - member.start_hour, minutes=random.randint(0, 20))
    return max(clock_in, salon.store.to_instant(day)), duration


async def load_entries(salon: Salon, day: date) -> list[TimeClockEntry]:
    start, end = salon.store.get_instant_bounds(DateRange(day, day))
    clock_out = col(TimeClockEntry.clock_out)
    statement = select(TimeClockEntry).where(
        TimeClockEntry.store_id == salon.store.id,
        TimeClockEntry.clock_in < end,
        or_(clock_out.is_(None), clock_out > start),
    )
    return list(await salon.session.exec(statement))


def is_working_day(salon: Salon, member: StaffMember, day: date) -> bool:
    is_featured_today = member.username == FEATURED_USERNAME and day == salon.today
    return is_featured_today or day.weekday() in member.weekdays


async def seed_shift(
    salon: Salon, member: StaffMember, day: date, day_entries: list[TimeClockEntry]
) -> WorkedShift | None:
    """Bring the member's entry for `day` up to now. Entries made by other means are left alone."""
    entry_id = get_seed_id("time-clock-entry", member.username, day)
    user_id = get_user_id(member.username)
    user_entries = {entry.id: entry for entry in day_entries if entry.user_id == user_id}
    clock_in, duration = plan_shift_times(salon, member, day)

    if entry := user_entries.get(entry_id):
        clock_in = entry.clock_in
        if entry.clock_out or entry.deleted_at:
            return WorkedShift(member, clock_in, entry.clock_out or clock_in)
    elif user_entries or clock_in > salon.now or not is_working_day(salon, member, day):
        return None

    clock_out = clock_in + duration if clock_in + duration <= salon.now else None
    values = TimeClockEntryWrite(employee_id=user_id, clock_in=clock_in, clock_out=clock_out)
    await save_register_entry(salon.session, salon.store, entry_id, values)
    return WorkedShift(member, clock_in, clock_out or salon.now)
