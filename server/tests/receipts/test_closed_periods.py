import pytest

from tests.support.pay import LAST_PERIOD_DAY, close_pay_period, get_dashboard
from tests.support.receipts import post_decision, post_void, put_edit

LAST_PERIOD_TIME = f"{LAST_PERIOD_DAY}T12:00"


async def get_adjustment_total(person):
    return (await get_dashboard(person, "payPeriod"))["adjustmentTotal"]


@pytest.fixture
async def paid_receipt(salon, manager, employee, balayage):
    """A sale of 200.00 whose 20.00 of commission is frozen in a closed period."""
    receipt = await salon.create_receipt(employee, balayage, at=LAST_PERIOD_TIME)
    await close_pay_period(manager)
    return receipt


async def test_void_takes_the_commission_back(manager, employee, paid_receipt):
    await post_void(manager, paid_receipt)

    assert await get_adjustment_total(employee) == "-20.00"


async def test_crediting_a_colleague_adjusts_both(salon, manager, employee, paid_receipt):
    group = await salon.create_salary_group("Senior", commission_pct="25")
    jordan = await salon.create_employee("Jordan Lee", group=group)

    await put_edit(manager, paid_receipt, employee_id=jordan.id)

    assert await get_adjustment_total(employee) == "-20.00"
    assert await get_adjustment_total(jordan) == "50.00"


async def test_late_sale_from_an_offline_register_is_paid(salon, employee, shampoo, paid_receipt):
    await salon.create_receipt(employee, shampoo, at=LAST_PERIOD_TIME)

    assert await get_adjustment_total(employee) == "2.00"


async def test_late_approval_is_paid(salon, manager, employee, balayage, paid_receipt):
    receipt = await salon.create_receipt(employee, balayage, unit_price="150", at=LAST_PERIOD_TIME)

    await post_decision(manager, receipt["approvals"][0], "approved")

    assert await get_adjustment_total(employee) == "15.00"
