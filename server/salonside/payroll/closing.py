"""Closes a finished pay period, which freezes each person's figures."""

from dataclasses import asdict
from datetime import date
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from salonside.core.database import lock_store
from salonside.core.date_text import format_date_range
from salonside.core.errors import ConflictError
from salonside.core.events import Audience, EventType, publish_event
from salonside.core.money import format_money
from salonside.core.periods import Period
from salonside.core.store_profile import StoreProfile
from salonside.models.notifications import NotificationType
from salonside.models.payroll import ClosedPayPeriod, PayStatement
from salonside.notifications.service import NotificationContent, create_notifications
from salonside.pay.breakdown import load_pay_days
from salonside.pay.periods import load_period
from salonside.pay.schemas import PeriodRead
from salonside.pay.summary import load_period_figures
from salonside.payroll.schemas import Payroll, PayrollRow
from salonside.payroll.service import count_flagged_entries, get_payroll


class PayPeriodNotEndedError(ConflictError):
    code = "pay_period_not_ended"

    def __init__(self, end_date: date) -> None:
        super().__init__(f"The pay period cannot be closed until {end_date} has ended")


class FlaggedTimecardsError(ConflictError):
    code = "flagged_timecards"

    def __init__(self, flagged_count: int) -> None:
        super().__init__(
            f"Flagged timecards must be corrected or confirmed first: {flagged_count} remaining"
        )


async def close_pay_period(
    session: AsyncSession, store: StoreProfile, manager_id: UUID, day: date
) -> Payroll:
    """Close the pay period that contains `day`. A repeat changes nothing."""
    await lock_store(session, store.id)
    period = await load_period(session, store, Period.PAY_PERIOD, day)
    if period.is_final:
        return await get_payroll(session, store, day)
    if not period.has_ended:
        raise PayPeriodNotEndedError(period.end_date)
    if flagged_counts := await count_flagged_entries(session, store, period.date_range):
        raise FlaggedTimecardsError(flagged_counts.total())

    await _freeze_statements(session, store, period)
    session.add(
        ClosedPayPeriod(
            store_id=store.id,
            start_date=period.start_date,
            end_date=period.end_date,
            closed_by=manager_id,
        )
    )
    await session.flush()

    payroll = await get_payroll(session, store, day)
    await create_notifications(
        session,
        [(row.person.id, _build_notification(store, period, row)) for row in payroll.rows],
    )
    publish_event(session, EventType.PAY_UPDATED, store.id, audience=Audience.STORE)
    return payroll


async def _freeze_statements(
    session: AsyncSession, store: StoreProfile, period: PeriodRead
) -> None:
    figures = await load_period_figures(session, store, period)
    days_by_user = await load_pay_days(session, store, period.date_range)
    session.add_all(
        PayStatement(
            store_id=store.id,
            user_id=user_id,
            start_date=period.start_date,
            **asdict(figures.get_figures(user_id)),
            is_rate_missing=user_id in figures.user_ids_without_rate,
            days=[day.model_dump(mode="json") for day in days],
        )
        for user_id, days in days_by_user.items()
    )


def _build_notification(
    store: StoreProfile, period: PeriodRead, row: PayrollRow
) -> NotificationContent:
    pay = format_money(row.estimated_pay, store.currency)
    return NotificationContent(
        type=NotificationType.PAY_PERIOD_CLOSED,
        title_template=f"Your pay for {format_date_range(period.date_range)} is final",
        body=f"{pay} before taxes, tips and overtime.",
        date=period.start_date,
    )
