"""What scheduled shifts would cost in hourly pay, by the rules that apply to worked time."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from salonside.core.money import ZERO
from salonside.core.periods import DateRange
from salonside.core.store_profile import StoreProfile
from salonside.models.schedule import Shift
from salonside.pay.rates import load_pay_rates
from salonside.pay.worked_time import split_minutes_by_day


@dataclass(frozen=True)
class HourlyCost:
    amount: Decimal
    unrated_user_ids: set[UUID]


async def calculate_hourly_cost(
    session: AsyncSession, store: StoreProfile, shifts: Sequence[Shift]
) -> HourlyCost:
    scheduled_minutes: Counter[tuple[UUID, date]] = Counter()
    for shift in shifts:
        days = DateRange(shift.date, store.get_business_date(shift.end_at))
        for day, minutes in split_minutes_by_day(store, shift.start_at, shift.end_at, days).items():
            scheduled_minutes[shift.user_id, day] += minutes

    rates = await load_pay_rates(session, store)
    daily_costs = [
        rates.calculate_hourly_pay(user_id, day, minutes)
        for (user_id, day), minutes in scheduled_minutes.items()
    ]
    return HourlyCost(
        amount=sum(daily_costs, ZERO),
        unrated_user_ids={
            user_id for user_id, day in scheduled_minutes if rates.get_rate(user_id, day) is None
        },
    )
