"""The one pay calculation. The dashboard, payroll, reports and assistant all add up its rows."""

import datetime as dt
from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, and_, func, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from salonside.core.database import fetch_rows
from salonside.core.money import ZERO, round_money_in_sql
from salonside.core.periods import DateRange
from salonside.core.store_profile import StoreProfile
from salonside.models.bonuses import BonusAward
from salonside.models.receipts import Receipt, ReceiptStatus
from salonside.pay.rates import RATES, PayRates, load_pay_rates
from salonside.pay.worked_time import load_worked_minutes

ONE_PERCENT = Decimal("0.01")
# Joins each receipt to the row of `RATES` that was in force for it.
IS_RATE_OF_RECEIPT = and_(
    RATES.c.user_id == col(Receipt.employee_id),
    RATES.c.start_date <= col(Receipt.business_date),
    RATES.c.next_date > col(Receipt.business_date),
)


@dataclass(slots=True, kw_only=True)
class PayFigures:
    worked_minutes: int = 0
    hourly_pay: Decimal = ZERO
    receipt_count: int = 0
    sales_total: Decimal = ZERO
    commission: Decimal = ZERO
    tip_total: Decimal = ZERO
    bonus_total: Decimal = ZERO

    @property
    def earned_pay(self) -> Decimal:
        """Pay before adjustments. Tips are not part of it."""
        return self.hourly_pay + self.commission + self.bonus_total


@dataclass(slots=True, kw_only=True)
class DailyPay(PayFigures):
    user_id: UUID
    date: dt.date


def sum_pay(rows: Iterable[PayFigures]) -> PayFigures:
    total = PayFigures()
    for row in rows:
        total.worked_minutes += row.worked_minutes
        total.hourly_pay += row.hourly_pay
        total.receipt_count += row.receipt_count
        total.sales_total += row.sales_total
        total.commission += row.commission
        total.tip_total += row.tip_total
        total.bonus_total += row.bonus_total
    return total


def sum_pay_by_user(days: Iterable[DailyPay]) -> dict[UUID, PayFigures]:
    days_by_user = defaultdict(list)
    for day in days:
        days_by_user[day.user_id].append(day)
    return {user_id: sum_pay(user_days) for user_id, user_days in days_by_user.items()}


def build_receipt_filter(
    store_id: UUID, date_range: DateRange, user_id: UUID | None
) -> ColumnElement[bool]:
    """Match the receipts that count toward pay."""
    condition = and_(
        col(Receipt.store_id) == store_id,
        col(Receipt.business_date).between(date_range.start_date, date_range.end_date),
        col(Receipt.status) == ReceiptStatus.COMPLETED,
    )
    return and_(condition, col(Receipt.employee_id) == user_id) if user_id else condition


def build_commission_column(currency: str) -> ColumnElement[Decimal]:
    """Return one receipt's commission, or zero without a rate. It needs the join to `RATES`."""
    commission = col(Receipt.commissionable_total) * RATES.c.commission_pct * ONE_PERCENT
    return func.coalesce(round_money_in_sql(commission, currency), ZERO)


def build_award_filter(
    store_id: UUID, date_range: DateRange, user_id: UUID | None
) -> ColumnElement[bool]:
    """Match the bonus awards that count toward pay."""
    condition = and_(
        col(BonusAward.store_id) == store_id,
        col(BonusAward.business_date).between(date_range.start_date, date_range.end_date),
        col(BonusAward.revoked_at).is_(None),
    )
    return and_(condition, col(BonusAward.user_id) == user_id) if user_id else condition


async def calculate_daily_pay(
    session: AsyncSession,
    store: StoreProfile,
    date_range: DateRange,
    user_id: UUID | None = None,
    *,
    rates: PayRates | None = None,
) -> list[DailyPay]:
    """Return a row for each person and day with worked time, a sale or a bonus, by date.

    The figures are always recomputed: frozen statements and adjustments play no part.
    Pass `rates` if they are already loaded.
    """
    rates = rates or await load_pay_rates(session, store)
    days: dict[tuple[UUID, dt.date], DailyPay] = {}

    def get_day(day_user_id: UUID, date: dt.date) -> DailyPay:
        day = days.get((day_user_id, date))
        if day is None:
            day = days[day_user_id, date] = DailyPay(user_id=day_user_id, date=date)
        return day

    worked_minutes = await load_worked_minutes(session, store, date_range, user_id)
    for (day_user_id, date), minutes in worked_minutes.items():
        day = get_day(day_user_id, date)
        day.worked_minutes = minutes
        day.hourly_pay = rates.calculate_hourly_pay(day_user_id, date, minutes)

    for day_user_id, date, *totals in await _sum_receipts(session, store, date_range, user_id):
        day = get_day(day_user_id, date)
        day.receipt_count, day.sales_total, day.commission, day.tip_total = totals

    select_awards = select(
        col(BonusAward.user_id), col(BonusAward.business_date), col(BonusAward.amount)
    ).where(build_award_filter(store.id, date_range, user_id))
    for day_user_id, date, amount in await fetch_rows(session, select_awards):
        get_day(day_user_id, date).bonus_total += amount

    return sorted(days.values(), key=lambda day: day.date)


async def _sum_receipts(
    session: AsyncSession, store: StoreProfile, date_range: DateRange, user_id: UUID | None
) -> Sequence[Row[Any]]:
    """Return user id, date, receipt count, sales, commission and tips per person and day."""
    employee_id, business_date = col(Receipt.employee_id), col(Receipt.business_date)
    statement = (
        select(
            employee_id,
            business_date,
            func.count(),
            func.sum(col(Receipt.subtotal) - col(Receipt.discount)),
            func.sum(build_commission_column(store.currency)),
            func.sum(col(Receipt.tip_total)),
        )
        .outerjoin_from(Receipt, RATES, IS_RATE_OF_RECEIPT)
        .where(build_receipt_filter(store.id, date_range, user_id))
        .group_by(employee_id, business_date)
    )
    return await fetch_rows(session, statement, {"store_id": store.id})
