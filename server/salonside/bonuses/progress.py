"""Measures people's sales against a bonus goal."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select
from sqlmodel import col, func
from sqlmodel.ext.asyncio.session import AsyncSession

from salonside.core.database import fetch_rows
from salonside.core.money import ZERO
from salonside.models.bonuses import BonusAward, BonusMetric, BonusRule
from salonside.models.catalog import ProductType
from salonside.models.receipts import Receipt, ReceiptLine, ReceiptStatus
from salonside.pay.rates import PayRates

# Both have a metric, a target and a window.
Goal = BonusRule | BonusAward


@dataclass(frozen=True)
class DailyMetrics:
    """Each person's metrics on each day with sales, in date order."""

    days_by_user: dict[UUID, dict[date, dict[BonusMetric, Decimal]]]

    def get_total(self, user_id: UUID, goal: Goal) -> Decimal:
        return sum(self._get_daily_values(user_id, goal).values(), ZERO)

    def find_reached_date(self, user_id: UUID, goal: Goal) -> date | None:
        total = ZERO
        for day, value in self._get_daily_values(user_id, goal).items():
            total += value
            if total >= goal.target:
                return day
        return None

    def _get_daily_values(self, user_id: UUID, goal: Goal) -> dict[date, Decimal]:
        return {
            day: metrics[goal.metric]
            for day, metrics in self.days_by_user.get(user_id, {}).items()
            if goal.start_date <= day <= goal.end_date
        }


async def load_daily_metrics(
    session: AsyncSession, store_id: UUID, user_ids: Collection[UUID], goals: Sequence[Goal]
) -> DailyMetrics:
    """Load what is needed to measure `user_ids` against any of `goals`."""
    if not goals:
        return DailyMetrics({})
    window = (min(goal.start_date for goal in goals), max(goal.end_date for goal in goals))
    person_day = (col(ReceiptLine.employee_id), col(ReceiptLine.business_date))
    is_retail = col(ReceiptLine.product_type) == ProductType.RETAIL
    statement = (
        select(
            *person_day,
            func.sum(ReceiptLine.line_total).label("sales"),
            func.sum(ReceiptLine.line_total).filter(is_retail).label("product_sales"),
            func.sum(ReceiptLine.qty).filter(~is_retail).label("service_count"),
        )
        .join(Receipt)
        .where(col(Receipt.status) == ReceiptStatus.COMPLETED)
        .group_by(*person_day)
        .order_by(*person_day)
    )
    for table in (Receipt, ReceiptLine):
        statement = statement.where(
            col(table.store_id) == store_id,
            col(table.employee_id).in_(user_ids),
            col(table.business_date).between(*window),
        )

    days_by_user: dict[UUID, dict[date, dict[BonusMetric, Decimal]]] = defaultdict(dict)
    for row in await fetch_rows(session, statement):
        days_by_user[row.employee_id][row.business_date] = {
            BonusMetric.SALES: row.sales,
            BonusMetric.PRODUCT_SALES: row.product_sales or ZERO,
            BonusMetric.SERVICE_COUNT: Decimal(row.service_count or 0),
        }
    return DailyMetrics(days_by_user)


def is_eligible(rule: BonusRule, user_id: UUID, rates: PayRates, day: date) -> bool:
    """Judge by the person's salary group on the day of the window that is nearest to `day`."""
    if not rule.applies_to:
        return True
    rate = rates.get_rate(user_id, min(max(day, rule.start_date), rule.end_date))
    return rate is not None and rate.salary_group_id in rule.applies_to
