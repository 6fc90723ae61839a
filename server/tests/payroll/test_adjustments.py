import pytest

from tests.support.pay import (
    LAST_PERIOD_DAY,
    close_pay_period,
    get_breakdown,
    get_dashboard,
    get_payroll,
    patch_rates,
    post_timecard,
    post_timecard_review,
    put_timecard,
    select_fields,
)
from tests.support.receipts import post_void
from tests.support.salon import create_id, read_json


@pytest.fixture
async def group(salon):
    return await salon.create_salary_group(hourly_rate="20", commission_pct="10")


@pytest.fixture
async def employee(salon, group):
    return await salon.create_employee(group=group)


@pytest.fixture
async def product(salon):
    return await salon.create_product(price="100.00")


@pytest.fixture
async def entry(salon, employee):
    return await salon.create_time_clock_entry(employee, "2027-01-02T09:00", "2027-01-02T17:00")


@pytest.fixture
async def receipt(salon, employee, product):
    return await salon.create_receipt(employee, product, at="2027-01-02T12:00")


@pytest.fixture(autouse=True)
async def closed_payroll(manager, entry, receipt):
    """21 Dec – 3 Jan, closed at 170.00: 8 hours and one sale, both on 2 January."""
    return await close_pay_period(manager)


async def list_adjustments(person, **query):
    dashboard = await get_dashboard(person, "payPeriod", **query)
    return [(item["amount"], item["cause"]) for item in dashboard["adjustments"]]


async def test_void_adds_one_adjustment_to_the_current_period(employee, manager, receipt):
    await post_void(manager, receipt)

    dashboard = await get_dashboard(employee, "payPeriod")

    [adjustment] = dashboard["adjustments"]
    assert select_fields(adjustment, "amount", "cause", "sourceStartDate", "sourceEndDate") == {
        "amount": "-10.00",
        "cause": "Receipt #1 voided",
        "sourceStartDate": "2026-12-21",
        "sourceEndDate": "2027-01-03",
    }
    assert (dashboard["adjustmentTotal"], dashboard["estimatedPay"]) == ("-10.00", "-10.00")


async def test_void_leaves_the_closed_payroll_unchanged(manager, receipt, closed_payroll):
    read_json(await post_void(manager, receipt))

    assert await get_payroll(manager, date=LAST_PERIOD_DAY) == closed_payroll


async def test_void_leaves_the_closed_breakdown_unchanged(employee, manager, receipt):
    breakdown = await get_breakdown(employee, "payPeriod", date=LAST_PERIOD_DAY)

    read_json(await post_void(manager, receipt))

    assert await get_breakdown(employee, "payPeriod", date=LAST_PERIOD_DAY) == breakdown


async def test_month_that_spans_both_periods_counts_the_void_once(employee, manager, receipt):
    await post_void(manager, receipt)

    month = await get_dashboard(employee, "month")

    assert (month["adjustmentTotal"], month["estimatedPay"]) == ("0.00", "160.00")


async def test_late_sale_adds_its_commission(salon, employee, product):
    await salon.create_receipt(employee, product, qty=2, at="2026-12-23T12:00")

    assert [amount for amount, _ in await list_adjustments(employee)] == ["20.00"]


async def test_late_punch_adds_its_hourly_pay(salon, employee):
    await salon.create_time_clock_entry(employee, "2026-12-23T09:00", "2026-12-23T10:00")

    assert await list_adjustments(employee) == [("20.00", "Timecard for Dec 23 arrived late")]


async def test_each_correction_adds_only_its_own_difference(employee, manager, entry):
    await put_timecard(manager, entry, "09:00", "18:00")
    await post_timecard_review(manager, entry, "delete")

    assert await list_adjustments(employee) == [
        ("20.00", "Timecard for Jan 2 corrected"),
        ("-180.00", "Timecard for Jan 2 deleted"),
    ]


async def test_entry_moved_into_the_current_period_is_paid_once(employee, manager, entry):
    await put_timecard(manager, entry, "09:00", "17:00", date="2027-01-05")

    assert select_fields(
        await get_dashboard(employee, "payPeriod"), "hourlyPay", "adjustmentTotal"
    ) == {"hourlyPay": "160.00", "adjustmentTotal": "-160.00"}


async def test_change_that_leaves_pay_the_same_adds_nothing(employee, manager, entry):
    read_json(await put_timecard(manager, entry, "10:00", "18:00"))

    assert await list_adjustments(employee) == []


async def test_backdated_raise_adds_the_difference(employee, manager, group):
    await patch_rates(manager, group, hourly_rate="22", effective_date="2027-01-01")

    assert await list_adjustments(employee) == [("16.00", "Pay rate changed")]


async def test_raise_from_today_adds_nothing(employee, manager, group):
    await patch_rates(manager, group, hourly_rate="22")

    assert await list_adjustments(employee) == []


async def create_reached_bonus_rule(manager):
    rule = {"id": create_id(), "name": "New Year", "metric": "sales", "target": "100"}
    rule |= {"amount": "50.00", "start": "2027-01-01", "end": "2027-01-31", "appliesTo": []}

    read_json(await manager.client.post("/bonus-rules", json=rule))


async def test_bonus_earned_in_the_closed_period_is_added(employee, manager):
    await create_reached_bonus_rule(manager)

    assert [amount for amount, _ in await list_adjustments(employee)] == ["50.00"]


async def test_void_that_revokes_a_bonus_says_so(employee, manager, receipt):
    await create_reached_bonus_rule(manager)

    await post_void(manager, receipt)

    assert ("-60.00", "Receipt #1 voided, bonus recalculated") in await list_adjustments(employee)


@pytest.mark.parametrize(
    ("sold_at", "is_closed"),
    [("2026-12-20T12:00", False), ("2027-01-03T12:00", True), ("2027-01-04T12:00", False)],
)
async def test_receipt_says_whether_its_pay_period_is_closed(
    salon, employee, product, sold_at, is_closed
):
    receipt = await salon.create_receipt(employee, product, at=sold_at)

    detail = read_json(await employee.client.get(f"/receipts/{receipt['id']}"))

    assert detail["isPayPeriodClosed"] is is_closed


async def test_person_without_a_statement_is_paid_by_adjustment(salon, manager, group):
    colleague = await salon.create_employee("Jordan Lee", group=group)

    await post_timecard(manager, colleague, "2026-12-23", "09:00", "12:00")

    closed_period = await get_dashboard(colleague, "payPeriod", date=LAST_PERIOD_DAY)
    [current_row] = (await get_payroll(manager))["rows"]
    assert (closed_period["estimatedPay"], current_row["estimatedPay"]) == ("0.00", "60.00")


async def test_adjustment_stays_in_its_period_after_that_is_closed(
    employee, manager, receipt, product, salon, travel_to
):
    await post_void(manager, receipt)
    travel_to("2027-01-18T09:00")
    await close_pay_period(manager, "2027-01-04")

    await salon.create_receipt(employee, product, qty=3, at="2027-01-02T13:00")

    totals = [
        (await get_payroll(manager, date=day))["totals"]["estimatedPay"]
        for day in ("2026-12-21", "2027-01-04", "2027-01-18")
    ]
    assert totals == ["170.00", "-10.00", "30.00"]
