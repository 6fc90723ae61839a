"""Carries later changes to a closed pay period into the current one."""

from collections import defaultdict
from collections.abc import Iterable
from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from salonside.core.events import EventType, publish_event
from salonside.core.periods import DateRange
from salonside.core.store_profile import StoreProfile
from salonside.models.payroll import ClosedPayPeriod, PayAdjustment, PayStatement
from salonside.pay.calculation import calculate_daily_pay
from salonside.pay.schemas import AdjustmentRead


async def load_adjustments(
    session: AsyncSession, store: StoreProfile, pay_period: DateRange, user_id: UUID | None = None
) -> dict[UUID, list[AdjustmentRead]]:
    """Return the adjustments that are paid in `pay_period`, by user id, earliest first."""
    statement = select(PayAdjustment).where(
        PayAdjustment.store_id == store.id,
        col(PayAdjustment.business_date).between(pay_period.start_date, pay_period.end_date),
    )
    if user_id:
        statement = statement.where(PayAdjustment.user_id == user_id)

    adjustments_by_user = defaultdict(list)
    for adjustment in await session.exec(statement.order_by(col(PayAdjustment.created_at))):
        source_period = store.calendar.get_pay_period_range(adjustment.source_start_date)
        adjustments_by_user[adjustment.user_id].append(
            AdjustmentRead(
                id=adjustment.id,
                date=adjustment.business_date,
                amount=adjustment.amount,
                cause=adjustment.cause,
                source_start_date=source_period.start_date,
                source_end_date=source_period.end_date,
            )
        )
    return dict(adjustments_by_user)


async def reconcile_closed_periods(
    session: AsyncSession,
    store: StoreProfile,
    user_ids: Iterable[UUID],
    date_range: DateRange,
    cause: str,
) -> None:
    """Add an adjustment for each of `user_ids` and each closed period in `date_range`.

    Its amount is recomputed pay − frozen pay − earlier adjustments, so a repeat adds nothing.
    Call it under the store's lock, after the change. `cause` must hold no staff name.
    """
    select_periods = select(col(ClosedPayPeriod.start_date), col(ClosedPayPeriod.end_date)).where(
        ClosedPayPeriod.store_id == store.id,
        ClosedPayPeriod.start_date <= date_range.end_date,
        ClosedPayPeriod.end_date >= date_range.start_date,
    )
    periods = [DateRange(*bounds) for bounds in await session.exec(select_periods)]
    distinct_user_ids = set(user_ids)
    if not periods or not distinct_user_ids:
        return

    differences = await _calculate_differences(session, store, distinct_user_ids, periods)
    for (user_id, start_date), amount in differences.items():
        if amount:
            session.add(
                PayAdjustment(
                    store_id=store.id,
                    user_id=user_id,
                    source_start_date=start_date,
                    business_date=store.get_today(),
                    amount=amount,
                    cause=cause,
                )
            )
            publish_event(session, EventType.PAY_UPDATED, store.id, user_id=user_id)


async def _calculate_differences(
    session: AsyncSession, store: StoreProfile, user_ids: set[UUID], periods: list[DateRange]
) -> dict[tuple[UUID, date], Decimal]:
    """Return the pay not yet accounted for, by user id and period start date."""
    start_dates_by_day = {
        day: period.start_date for period in periods for day in period.list_days()
    }
    start_dates = [period.start_date for period in periods]
    covering_range = DateRange(min(start_dates_by_day), max(start_dates_by_day))
    only_user_id = next(iter(user_ids)) if len(user_ids) == 1 else None
    select_frozen_pay = select(
        PayStatement.user_id,
        col(PayStatement.start_date),
        col(PayStatement.hourly_pay) + PayStatement.commission + PayStatement.bonus_total,
    ).where(
        PayStatement.store_id == store.id,
        col(PayStatement.user_id).in_(user_ids),
        col(PayStatement.start_date).in_(start_dates),
    )
    select_adjustments = select(
        PayAdjustment.user_id, col(PayAdjustment.source_start_date), col(PayAdjustment.amount)
    ).where(
        PayAdjustment.store_id == store.id,
        col(PayAdjustment.user_id).in_(user_ids),
        col(PayAdjustment.source_start_date).in_(start_dates),
    )

    differences: dict[tuple[UUID, date], Decimal] = defaultdict(Decimal)
    for day in await calculate_daily_pay(session, store, covering_range, only_user_id):
        if day.user_id in user_ids and day.date in start_dates_by_day:
            differences[day.user_id, start_dates_by_day[day.date]] += day.earned_pay
    for statement in (select_frozen_pay, select_adjustments):
        for user_id, start_date, amount in await session.exec(statement):
            differences[user_id, start_date] -= amount
    return differences
