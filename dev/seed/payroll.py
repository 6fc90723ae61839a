"""A raise, closed pay periods, an adjustment, and a flagged timecard in the period left open."""

from datetime import date, time, timedelta
from decimal import Decimal

import time_machine
from sqlmodel import col, select, update

from dev.seed.base.history import HISTORY_DURATION
from dev.seed.base.staff_data import THERAPIST, THU, WED
from dev.seed.salon import Salon, get_salary_group_id, get_seed_id, get_user_id
from salonside.core.periods import ONE_DAY, DateRange
from salonside.core.row_security import run_as_owner
from salonside.models.notifications import Notification, NotificationType
from salonside.models.payroll import ClosedPayPeriod
from salonside.payroll.closing import close_pay_period
from salonside.team.salary_groups import update_salary_group
from salonside.team.schemas import SalaryGroupUpdate
from salonside.timecards.corrections import add_timecard
from salonside.timecards.schemas import TimecardCreate, TimeClockEntryWrite
from salonside.timecards.time_clock import save_register_entry


def list_finished_periods(salon: Salon) -> list[DateRange]:
    """Return the finished pay periods that the history touches, earliest first."""
    days = DateRange(salon.today - HISTORY_DURATION, salon.today).list_days()
    periods = dict.fromkeys(salon.store.calendar.get_pay_period_range(day) for day in days)
    return [period for period in periods if period.end_date < salon.today]


def find_weekday(period: DateRange, weekday: int) -> date:
    return next(day for day in period.list_days() if day.weekday() == weekday)


async def seed_raise(salon: Salon, period: DateRange) -> None:
    values = SalaryGroupUpdate(
        hourly_rate=Decimal(THERAPIST.hourly_rate + 1),
        effective_date=period.start_date + timedelta(weeks=1),
    )
    group_id = get_salary_group_id(THERAPIST.name)
    await update_salary_group(salon.session, salon.store, group_id, values)


async def close_periods(salon: Salon, periods: list[DateRange]) -> None:
    for period in periods:
        with time_machine.travel(salon.store.to_instant(period.end_date + ONE_DAY, time(10))):
            await close_pay_period(salon.session, salon.store, get_user_id("dana"), period.end_date)

    statement = update(Notification).where(
        col(Notification.store_id) == salon.store.id,
        col(Notification.type) == NotificationType.PAY_PERIOD_CLOSED,
    )
    async with run_as_owner(salon.session):
        await salon.session.exec(statement.values(read_at=salon.now, pushed_at=salon.now))


async def seed_adjustment(salon: Salon, closed_period: DateRange) -> None:
    """Maya does not work on Wednesdays, so the entry overlaps none of hers."""
    values = TimecardCreate(
        id=get_seed_id("timecard", "training"),
        user_id=get_user_id("maya"),
        date=find_weekday(closed_period, WED),
        start_time=time(10),
        end_time=time(12),
        reason="Color training, not clocked",
    )
    await add_timecard(salon.session, salon.store, get_user_id("dana"), values)


async def seed_missed_clock_out(salon: Salon, period: DateRange) -> None:
    """Chloe does not work on Thursdays or Fridays, so the entry overlaps none of hers."""
    day = find_weekday(period, THU)
    values = TimeClockEntryWrite(
        employee_id=get_user_id("chloe"),
        clock_in=salon.store.to_instant(day, time(12, 56)),
        clock_out=salon.store.to_instant(day + ONE_DAY, time(9, 5)),
    )
    entry_id = get_seed_id("timecard", "missed-clock-out")
    await save_register_entry(salon.session, salon.store, entry_id, values)


async def seed_payroll(salon: Salon) -> None:
    """Runs once. Later pay periods are left for the developer to close."""
    statement = select(ClosedPayPeriod).where(ClosedPayPeriod.store_id == salon.store.id)
    if (await salon.session.exec(statement)).first():
        return
    *earlier_periods, last_period = list_finished_periods(salon)
    await seed_raise(salon, last_period)
    await close_periods(salon, earlier_periods)
    await seed_adjustment(salon, earlier_periods[-1])
    await seed_missed_clock_out(salon, last_period)
