"""After random sales, edits, voids, punches, raises and a payday, every view agrees to the cent."""

from decimal import Decimal

import pytest
import time_machine

from tests.reports.random_salon import TAX_RATE, RandomSalon
from tests.support.pay import get_dashboard, get_payroll
from tests.support.reports import get_column, get_report
from tests.support.salon import Salon, to_timestamp

WHOLE_RANGE = ("2026-12-21", "2027-01-17")
PERIOD_DAYS = ["2026-12-21", "2027-01-04"]


@pytest.fixture(scope="module", params=[1, 2, 3])
async def store(app, request):
    with time_machine.travel(to_timestamp("2027-01-08T18:00")):
        salon = await Salon(app).set_up(tax_rate=TAX_RATE)
        return await RandomSalon(salon, seed=request.param).simulate(step_count=120)


@pytest.fixture(autouse=True)
def fixed_clock(travel_to):
    travel_to("2027-01-08T19:00")


def add_amounts(amounts):
    return sum(map(Decimal, amounts))


async def sum_report_column(store, report_type, key):
    return add_amounts(
        get_column(await get_report(store.manager, report_type, *WHOLE_RANGE), key).values()
    )


@pytest.mark.parametrize("report_type", ["sales", "categories", "products", "profit-and-loss"])
async def test_report_rows_add_up_to_net_sales(store, report_type):
    receipts = store.completed_receipts.values()
    expected = sum(Decimal(item["subtotal"]) - Decimal(item["discount"]) for item in receipts)

    assert await sum_report_column(store, report_type, "netSales") == expected > 0


async def test_payments_add_up_to_receipt_totals(store):
    expected = add_amounts(receipt["total"] for receipt in store.completed_receipts.values())

    assert await sum_report_column(store, "payments", "amount") == expected


@pytest.mark.parametrize("day", PERIOD_DAYS)
async def test_payroll_equals_the_sum_of_the_dashboards(store, day):
    dashboards = [await get_dashboard(person, "payPeriod", date=day) for person in store.people]

    payroll = await get_payroll(store.manager, date=day)

    expected = add_amounts(dashboard["estimatedPay"] for dashboard in dashboards)
    assert Decimal(payroll["totals"]["estimatedPay"]) == expected


async def test_profit_and_loss_uses_the_pay_of_payroll_adjustments_included(store):
    totals = [(await get_payroll(store.manager, date=day))["totals"] for day in PERIOD_DAYS]

    keys = ["hourlyPay", "commission", "bonuses"]
    pay = [await sum_report_column(store, "profit-and-loss", key) for key in keys]

    assert Decimal(totals[1]["adjustmentTotal"]) != 0
    assert sum(pay) == add_amounts(total["estimatedPay"] for total in totals)
