"""Traces a period's pay down to each day's punches, receipts, bonuses and rates."""

from collections import Counter, defaultdict
from dataclasses import asdict
from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from salonside.access.people import PersonRead, get_user
from salonside.core.database import fetch_rows
from salonside.core.periods import DateRange
from salonside.core.store_profile import StoreProfile
from salonside.models.bonuses import BonusAward, BonusRule
from salonside.models.payroll import PayStatement
from salonside.models.receipts import Receipt
from salonside.models.timecards import TimeClockEntry
from salonside.pay.calculation import build_award_filter, build_receipt_filter, calculate_daily_pay
from salonside.pay.rates import PayRates, load_pay_rates
from salonside.pay.schemas import (
    CommissionLine,
    HourlyLine,
    PayBonus,
    PayBreakdown,
    PayDay,
    PayQuery,
    PayReceipt,
    Punch,
)
from salonside.pay.summary import get_pay_summary
from salonside.pay.worked_time import get_entry_end, list_entries, split_minutes_by_day

UserDay = tuple[UUID, date]


async def get_pay_breakdown(
    session: AsyncSession, store: StoreProfile, user_id: UUID, query: PayQuery
) -> PayBreakdown:
    user = await get_user(session, store.id, user_id)
    summary = await get_pay_summary(session, store, user_id, query)
    if summary.is_final:
        statement = await session.get(PayStatement, (user_id, summary.start_date))
        days = [PayDay.model_validate(day) for day in statement.days] if statement else []
    else:
        days = (await load_pay_days(session, store, summary.date_range, user_id)).get(user_id, [])
    return PayBreakdown(
        **dict(summary),
        person=PersonRead.model_validate(user),
        hourly_lines=_build_hourly_lines(days),
        commission_lines=_build_commission_lines(days),
        days=days[::-1],
    )


async def load_pay_days(
    session: AsyncSession, store: StoreProfile, date_range: DateRange, user_id: UUID | None = None
) -> dict[UUID, list[PayDay]]:
    """Return the rows of `calculate_daily_pay` with their sources, by user id, earliest first."""
    rates = await load_pay_rates(session, store)
    punches = await _load_punches(session, store, date_range, user_id)
    receipts = await _load_receipts(session, store, date_range, user_id, rates)
    bonuses = await _load_bonuses(session, store, date_range, user_id)

    days_by_user = defaultdict(list)
    for day in await calculate_daily_pay(session, store, date_range, user_id, rates=rates):
        rate = rates.get_rate(day.user_id, day.date)
        days_by_user[day.user_id].append(
            PayDay(
                **asdict(day),
                earned_pay=day.earned_pay,
                hourly_rate=rate.hourly_rate if rate else None,
                commission_pct=rate.commission_pct if rate else None,
                punches=punches[day.user_id, day.date],
                receipts=receipts[day.user_id, day.date],
                bonuses=bonuses[day.user_id, day.date],
            )
        )
    return dict(days_by_user)


def _build_hourly_lines(days: list[PayDay]) -> list[HourlyLine]:
    minutes_by_rate: Counter[Decimal | None] = Counter()
    for day in days:
        if day.worked_minutes:
            minutes_by_rate[day.hourly_rate] += day.worked_minutes
    return [
        HourlyLine(hourly_rate=rate, worked_minutes=minutes)
        for rate, minutes in minutes_by_rate.items()
    ]


def _build_commission_lines(days: list[PayDay]) -> list[CommissionLine]:
    totals_by_percent: dict[Decimal | None, Decimal] = defaultdict(Decimal)
    for day in days:
        for receipt in day.receipts:
            totals_by_percent[day.commission_pct] += receipt.commissionable_total
    return [
        CommissionLine(commission_pct=percent, commissionable_total=total)
        for percent, total in totals_by_percent.items()
    ]


async def _load_punches(
    session: AsyncSession, store: StoreProfile, date_range: DateRange, user_id: UUID | None
) -> defaultdict[UserDay, list[Punch]]:
    punches = defaultdict(list)
    for entry in await list_entries(session, store, date_range, user_id):
        minutes_by_day = split_minutes_by_day(store, entry.clock_in, entry.clock_out, date_range)
        for day, minutes in minutes_by_day.items():
            punches[entry.user_id, day].append(_build_punch(store, entry, day, minutes))
    return punches


def _build_punch(store: StoreProfile, entry: TimeClockEntry, day: date, minutes: int) -> Punch:
    day_start, day_end = store.get_instant_bounds(DateRange(day, day))
    entry_end = get_entry_end(entry.clock_in, entry.clock_out)
    return Punch(
        entry_id=entry.id,
        start=max(entry.clock_in, day_start),
        end=day_end if entry_end >= day_end else entry.clock_out,
        minutes=minutes,
        is_overnight=entry.clock_in < day_start or entry_end > day_end,
        is_flagged=entry.is_flagged,
        is_corrected=entry.is_corrected,
    )


async def _load_receipts(
    session: AsyncSession,
    store: StoreProfile,
    date_range: DateRange,
    user_id: UUID | None,
    rates: PayRates,
) -> defaultdict[UserDay, list[PayReceipt]]:
    statement = select(
        col(Receipt.id),
        col(Receipt.number),
        col(Receipt.employee_id),
        col(Receipt.created_at),
        col(Receipt.business_date),
        col(Receipt.first_line_name),
        col(Receipt.line_count),
        col(Receipt.commissionable_total),
        col(Receipt.tip_total),
    ).where(build_receipt_filter(store.id, date_range, user_id))
    receipts = defaultdict(list)
    for row in await fetch_rows(session, statement.order_by(col(Receipt.created_at))):
        commission = rates.calculate_commission(
            row.employee_id, row.business_date, row.commissionable_total
        )
        receipts[row.employee_id, row.business_date].append(
            PayReceipt(**row._asdict(), commission=commission)
        )
    return receipts


async def _load_bonuses(
    session: AsyncSession, store: StoreProfile, date_range: DateRange, user_id: UUID | None
) -> defaultdict[UserDay, list[PayBonus]]:
    statement = (
        select(
            col(BonusAward.id),
            col(BonusAward.user_id),
            col(BonusAward.business_date),
            col(BonusAward.amount),
            col(BonusRule.name),
        )
        .join_from(BonusAward, BonusRule)
        .where(build_award_filter(store.id, date_range, user_id))
    )
    bonuses = defaultdict(list)
    for row in await fetch_rows(session, statement.order_by(col(BonusAward.earned_at))):
        bonuses[row.user_id, row.business_date].append(PayBonus.model_validate(row))
    return bonuses
