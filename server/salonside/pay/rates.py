"""The hourly rate and commission percentage in force for each person and day."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import Subquery, Uuid, bindparam, func, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from salonside.core.database import fetch_rows
from salonside.core.money import ZERO, round_money
from salonside.core.store_profile import StoreProfile
from salonside.models.salaries import SalaryAssignment, SalaryRate


@dataclass(frozen=True)
class PayRate:
    """One person's rates from `start_date` up to, but not including, `next_date`."""

    user_id: UUID
    start_date: date
    next_date: date
    salary_group_id: UUID
    hourly_rate: Decimal
    commission_pct: Decimal


@dataclass(frozen=True)
class PayRates:
    currency: str
    rates_by_user: dict[UUID, list[PayRate]]

    def get_rate(self, user_id: UUID, day: date) -> PayRate | None:
        """Return None for a day on which `user_id` is in no salary group."""
        for rate in self.rates_by_user.get(user_id, ()):
            if rate.start_date <= day < rate.next_date:
                return rate
        return None

    def calculate_hourly_pay(self, user_id: UUID, day: date, minutes: int) -> Decimal:
        """`minutes` must be the whole day's, because pay is rounded once per person and day."""
        rate = self.get_rate(user_id, day)
        return round_money(rate.hourly_rate * minutes / 60 if rate else ZERO, self.currency)

    def calculate_commission(
        self, user_id: UUID, day: date, commissionable_total: Decimal
    ) -> Decimal:
        """`commissionable_total` must be one receipt's, because commission is rounded on each."""
        rate = self.get_rate(user_id, day)
        commission = commissionable_total * rate.commission_pct / 100 if rate else ZERO
        return round_money(commission, self.currency)


def _build_rate_subquery() -> Subquery:
    """Return rows with the columns of `PayRate`: each assignment, split by its group's rates."""
    store_id = bindparam("store_id", type_=Uuid)
    assignments = (
        select(
            SalaryAssignment,
            func.lead(col(SalaryAssignment.effective_date), 1, date.max)
            .over(
                partition_by=col(SalaryAssignment.user_id),
                order_by=col(SalaryAssignment.effective_date),
            )
            .label("next_date"),
        )
        .where(col(SalaryAssignment.store_id) == store_id)
        .subquery()
    )
    rates = (
        select(
            SalaryRate,
            func.lead(col(SalaryRate.effective_date), 1, date.max)
            .over(
                partition_by=col(SalaryRate.salary_group_id),
                order_by=col(SalaryRate.effective_date),
            )
            .label("next_date"),
        )
        .where(col(SalaryRate.store_id) == store_id)
        .subquery()
    )
    start_date = func.greatest(assignments.c.effective_date, rates.c.effective_date)
    next_date = func.least(assignments.c.next_date, rates.c.next_date)
    return (
        select(
            assignments.c.user_id,
            start_date.label("start_date"),
            next_date.label("next_date"),
            rates.c.salary_group_id,
            rates.c.hourly_rate,
            rates.c.commission_pct,
        )
        .join_from(assignments, rates, assignments.c.salary_group_id == rates.c.salary_group_id)
        .where(start_date < next_date)
        .subquery()
    )


# A statement that uses this subquery needs the parameter `store_id`.
RATES = _build_rate_subquery()
_SELECT_RATES = select(RATES)


async def load_pay_rates(session: AsyncSession, store: StoreProfile) -> PayRates:
    """Load every rate that the session may read: an employee's session gets only their own."""
    rates_by_user = defaultdict(list)
    for row in await fetch_rows(session, _SELECT_RATES, {"store_id": store.id}):
        rates_by_user[row.user_id].append(PayRate(*row))
    return PayRates(store.currency, rates_by_user)
