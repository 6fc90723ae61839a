"""Each person's pay for one period: frozen if it is a closed pay period, otherwise recomputed."""

from collections.abc import Iterable
from dataclasses import asdict, dataclass, fields
from uuid import UUID

from sqlalchemy import select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from salonside.core.database import fetch_rows
from salonside.core.money import ZERO
from salonside.core.periods import Period
from salonside.core.store_profile import StoreProfile
from salonside.models.payroll import PayStatement
from salonside.pay.adjustments import load_adjustments
from salonside.pay.calculation import PayFigures, calculate_daily_pay, sum_pay_by_user
from salonside.pay.periods import load_period
from salonside.pay.rates import load_pay_rates
from salonside.pay.schemas import AdjustmentRead, PayQuery, PaySummary, PayTotals, PeriodRead

FIGURE_NAMES = [field.name for field in fields(PayFigures)]


@dataclass(frozen=True)
class PeriodFigures:
    figures_by_user: dict[UUID, PayFigures]
    user_ids_without_rate: set[UUID]

    def get_figures(self, user_id: UUID) -> PayFigures:
        return self.figures_by_user.get(user_id) or PayFigures()


def build_pay_totals(figures: PayFigures, adjustments: Iterable[AdjustmentRead]) -> PayTotals:
    adjustment_total = sum((adjustment.amount for adjustment in adjustments), ZERO)
    return PayTotals(
        **asdict(figures),
        adjustment_total=adjustment_total,
        estimated_pay=figures.earned_pay + adjustment_total,
    )


async def load_period_figures(
    session: AsyncSession, store: StoreProfile, period: PeriodRead, user_id: UUID | None = None
) -> PeriodFigures:
    if period.is_final:
        return await _load_frozen_figures(session, store, period, user_id)

    rates = await load_pay_rates(session, store)
    days = await calculate_daily_pay(session, store, period.date_range, user_id, rates=rates)
    paid_days = [(day.user_id, day.date) for day in days]
    if user_id and not period.has_ended:
        # Someone who has not worked yet should still learn that today would pay nothing.
        paid_days.append((user_id, store.get_today()))
    user_ids_without_rate = {
        day_user_id for day_user_id, day in paid_days if rates.get_rate(day_user_id, day) is None
    }
    return PeriodFigures(sum_pay_by_user(days), user_ids_without_rate)


async def _load_frozen_figures(
    session: AsyncSession, store: StoreProfile, period: PeriodRead, user_id: UUID | None
) -> PeriodFigures:
    statement = select(
        col(PayStatement.user_id),
        col(PayStatement.is_rate_missing),
        *(getattr(PayStatement, name) for name in FIGURE_NAMES),
    ).where(
        col(PayStatement.store_id) == store.id, col(PayStatement.start_date) == period.start_date
    )
    if user_id:
        statement = statement.where(col(PayStatement.user_id) == user_id)
    rows = await fetch_rows(session, statement)
    return PeriodFigures(
        figures_by_user={
            row.user_id: PayFigures(**{name: getattr(row, name) for name in FIGURE_NAMES})
            for row in rows
        },
        user_ids_without_rate={row.user_id for row in rows if row.is_rate_missing},
    )


async def get_pay_summary(
    session: AsyncSession, store: StoreProfile, user_id: UUID, query: PayQuery
) -> PaySummary:
    period = await load_period(session, store, query.period, query.date)
    period_figures = await load_period_figures(session, store, period, user_id)
    adjustments: list[AdjustmentRead] = []
    # Other periods are recomputed, so they already hold the changes that adjustments stand for.
    if query.period is Period.PAY_PERIOD:
        adjustments_by_user = await load_adjustments(session, store, period.date_range, user_id)
        adjustments = adjustments_by_user.get(user_id, [])
    return PaySummary(
        **dict(period),
        **dict(build_pay_totals(period_figures.get_figures(user_id), adjustments)),
        period=query.period,
        is_rate_missing=user_id in period_figures.user_ids_without_rate,
        adjustments=adjustments,
    )
