"""A pay period for the whole store, with what a manager should check before paying it."""

from collections import Counter, defaultdict
from datetime import date
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from salonside.access.people import load_people
from salonside.core.periods import ONE_DAY, DateRange, Period
from salonside.core.store_profile import StoreProfile
from salonside.core.text import fold_text
from salonside.pay.adjustments import load_adjustments
from salonside.pay.calculation import sum_pay
from salonside.pay.periods import load_period
from salonside.pay.summary import build_pay_totals, load_period_figures
from salonside.pay.worked_time import is_entry_in_range, load_worked_minutes
from salonside.payroll.schemas import OvertimeWeek, Payroll, PayrollRow
from salonside.timecards.flags import list_flagged_entries

OVERTIME_THRESHOLD_MINUTES = 40 * 60


async def get_payroll(session: AsyncSession, store: StoreProfile, day: date | None) -> Payroll:
    """Return the pay period that contains `day`, or today."""
    period = await load_period(session, store, Period.PAY_PERIOD, day)
    figures = await load_period_figures(session, store, period)
    adjustments = await load_adjustments(session, store, period.date_range)
    flagged_counts = await count_flagged_entries(session, store, period.date_range)
    overtime_weeks = await _find_overtime_weeks(session, store, period.date_range)
    people = await load_people(
        session, store.id, {*figures.figures_by_user, *adjustments, *flagged_counts}
    )

    rows = [
        PayrollRow(
            **dict(
                build_pay_totals(figures.get_figures(person.id), adjustments.get(person.id, []))
            ),
            person=person,
            adjustments=adjustments.get(person.id, []),
            flagged_timecard_count=flagged_counts[person.id],
            overtime_weeks=overtime_weeks[person.id],
            is_rate_missing=person.id in figures.user_ids_without_rate,
        )
        for person in sorted(people.values(), key=lambda person: fold_text(person.name))
    ]
    return Payroll(
        **dict(period),
        rows=rows,
        totals=build_pay_totals(
            sum_pay(figures.figures_by_user.values()),
            [adjustment for row in rows for adjustment in row.adjustments],
        ),
        flagged_timecard_count=flagged_counts.total(),
        can_close=period.has_ended and not period.is_final and not flagged_counts,
    )


async def get_previous_payroll(
    session: AsyncSession, store: StoreProfile, day: date | None
) -> Payroll:
    """Return the pay period before the one that contains `day`, or today."""
    date_range = store.calendar.get_pay_period_range(day or store.get_today())
    return await get_payroll(session, store, date_range.start_date - ONE_DAY)


async def count_flagged_entries(
    session: AsyncSession, store: StoreProfile, date_range: DateRange
) -> Counter[UUID]:
    entries = await list_flagged_entries(session, store.id)
    return Counter(
        entry.user_id for entry in entries if is_entry_in_range(store, entry, date_range)
    )


async def sum_minutes_by_week(
    session: AsyncSession, store: StoreProfile, date_range: DateRange
) -> Counter[tuple[UUID, DateRange]]:
    """Return each person's worked minutes in every whole week that `date_range` touches."""
    whole_weeks = store.calendar.extend_to_whole_weeks(date_range)
    minutes_by_week: Counter[tuple[UUID, DateRange]] = Counter()
    worked_minutes = await load_worked_minutes(session, store, whole_weeks)
    for (user_id, day), minutes in sorted(worked_minutes.items()):
        minutes_by_week[user_id, store.calendar.get_week_range(day)] += minutes
    return minutes_by_week


async def _find_overtime_weeks(
    session: AsyncSession, store: StoreProfile, pay_period: DateRange
) -> defaultdict[UUID, list[OvertimeWeek]]:
    minutes_by_week = await sum_minutes_by_week(session, store, pay_period)
    overtime_weeks = defaultdict(list)
    for (user_id, week), minutes in minutes_by_week.items():
        if minutes > OVERTIME_THRESHOLD_MINUTES:
            overtime_weeks[user_id].append(
                OvertimeWeek(
                    start_date=week.start_date, end_date=week.end_date, worked_minutes=minutes
                )
            )
    return overtime_weeks
