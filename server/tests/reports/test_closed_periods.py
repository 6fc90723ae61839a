import pytest

from tests.support.pay import close_pay_period
from tests.support.reports import get_report
from tests.support.salon import read_json

CLOSED_PERIOD = ("2026-12-21", "2027-01-03")
CURRENT_PERIOD = ("2027-01-04", "2027-01-17")
BOTH_PERIODS = ("2026-12-21", "2027-01-17")


@pytest.fixture(autouse=True)
async def void_after_payday(salon, manager, employee):
    """Two sales earned 10.00 each in a period that was closed; one was voided afterwards."""
    haircut = await salon.create_product(price="100.00")
    await salon.create_receipt(employee, haircut, at="2027-01-02T11:00")
    receipt = await salon.create_receipt(employee, haircut, at="2027-01-02T12:00")
    await close_pay_period(manager)
    read_json(await manager.client.post(f"/receipts/{receipt['id']}/void", json={"reason": "Redo"}))


@pytest.mark.parametrize(
    ("dates", "expected"),
    [
        (CLOSED_PERIOD, ("20.00", "0.00")),
        (CURRENT_PERIOD, ("0.00", "-10.00")),
        (BOTH_PERIODS, ("10.00", "0.00")),
    ],
)
async def test_payroll_report_counts_the_void_once(manager, dates, expected):
    totals = (await get_report(manager, "payroll", *dates))["totals"]

    assert (totals["commission"], totals["adjustments"]) == expected


async def test_profit_and_loss_counts_the_void_once(manager):
    totals = (await get_report(manager, "profit-and-loss", *BOTH_PERIODS))["totals"]

    assert (totals["netSales"], totals["commission"], totals["profit"]) == (
        "100.00",
        "10.00",
        "90.00",
    )
