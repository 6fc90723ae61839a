"""Resolves the period that a request names, and whether it is closed."""

from datetime import date

from sqlmodel.ext.asyncio.session import AsyncSession

from salonside.core.periods import ONE_DAY, Period
from salonside.core.store_profile import StoreProfile
from salonside.models.payroll import ClosedPayPeriod
from salonside.pay.schemas import PeriodRead


async def load_period(
    session: AsyncSession, store: StoreProfile, period: Period, day: date | None
) -> PeriodRead:
    """Return the `period` that contains `day`, or today. Only a pay period can be final."""
    today = store.get_today()
    date_range = store.calendar.get_period_range(period, day or today)
    has_ended = date_range.end_date < today
    closed_period = None
    if period is Period.PAY_PERIOD and has_ended:
        closed_period = await session.get(ClosedPayPeriod, (store.id, date_range.start_date))
    return PeriodRead(
        start_date=date_range.start_date,
        end_date=date_range.end_date,
        previous_date=date_range.start_date - ONE_DAY,
        next_date=date_range.end_date + ONE_DAY if has_ended else None,
        is_final=closed_period is not None,
        closed_at=closed_period.closed_at if closed_period else None,
    )
