"""A range equals the sum of its days, and a day the sum of its punches and receipts."""

from datetime import datetime, timedelta
from decimal import Decimal

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tests.support.pay import get_breakdown, get_dashboard, patch_rates

# Clocks go back on the last day of this week.
WEEK_START = datetime.fromisoformat("2026-10-26")
WEEK_DAYS = [f"{WEEK_START + timedelta(days=index):%Y-%m-%d}" for index in range(7)]
FIGURES = ["workedMinutes", "hourlyPay", "salesTotal", "commission", "tipTotal", "estimatedPay"]

# Up to 12 hours outside the week, so that entries cross both of its ends.
local_times = st.integers(-720, 7 * 1440 + 720).map(
    lambda minutes: (WEEK_START + timedelta(minutes=minutes)).isoformat()
)
amounts = st.decimals("0.01", "500", places=2).map(str)
rates = st.fixed_dictionaries(
    {"hourly_rate": amounts, "commission_pct": st.decimals("0", "100", places=3).map(str)}
)
histories = st.fixed_dictionaries(
    {
        "first_rates": rates,
        "raised_rates": rates,
        "raise_date": st.sampled_from(WEEK_DAYS),
        "punch_times": st.lists(local_times, min_size=2, max_size=8, unique=True).map(sorted),
        "sales": st.lists(st.tuples(local_times, amounts, amounts), min_size=1, max_size=6),
    }
)
# Each example creates its own store, so sharing the fixture is safe.
database_examples = settings(
    max_examples=12, suppress_health_check=[HealthCheck.function_scoped_fixture]
)


async def create_history(salon, first_rates, raised_rates, raise_date, punch_times, sales):
    group = await salon.create_salary_group(**first_rates)
    employee = await salon.create_employee(group=group)
    product = await salon.create_product()
    await patch_rates(salon.manager, group, **raised_rates, effective_date=raise_date)
    for clock_in, clock_out in zip(punch_times[::2], punch_times[1::2], strict=False):
        await salon.create_time_clock_entry(employee, clock_in, clock_out)
    for local_time, price, tip in sales:
        payments = [{"method": "card", "amount": price, "tip": tip}]
        await salon.create_receipt(
            employee, product, unit_price=price, at=local_time, payments=payments
        )
    return employee


def sum_field(rows, name):
    return sum(Decimal(row[name]) for row in rows)


@database_examples
@given(history=histories)
async def test_week_equals_the_sum_of_its_days(create_salon, history):
    employee = await create_history(await create_salon(), **history)

    week = await get_dashboard(employee, "week", date=WEEK_DAYS[0])
    days = [await get_dashboard(employee, date=day) for day in WEEK_DAYS]

    assert {name: Decimal(week[name]) for name in FIGURES} == {
        name: sum_field(days, name) for name in FIGURES
    }


@database_examples
@given(history=histories)
async def test_day_equals_the_sum_of_its_punches_and_receipts(create_salon, history):
    employee = await create_history(await create_salon(), **history)

    breakdown = await get_breakdown(employee, "week", date=WEEK_DAYS[0])

    for day in breakdown["days"]:
        assert day["workedMinutes"] == sum_field(day["punches"], "minutes")
        assert Decimal(day["commission"]) == sum_field(day["receipts"], "commission")
