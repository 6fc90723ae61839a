import pytest

from salonside.reports.schemas import ReportType
from tests.support.reports import get_column, get_report
from tests.support.salon import build_line, build_receipt_body, read_json


@pytest.fixture
async def haircut(salon):
    return await salon.create_product("Haircut", price="100.00", cost="5.00")


@pytest.fixture
async def oil(salon):
    values = {"product_type": "retail", "price": "30.00", "cost": "12.00", "stock": 7}
    return await salon.create_product("Argan Oil", category="Retail", **values)


@pytest.mark.parametrize("report_type", list(ReportType))
async def test_empty_store_has_a_zero_headline_without_a_change(manager, report_type):
    headline = (await get_report(manager, report_type.value))["headline"]

    assert (float(headline["value"]), headline["changePct"]) == (0, None)


async def test_sales_totals_separate_discounts_tax_and_tips(create_salon):
    salon = await create_salon(tax_rate="8")
    product = await salon.create_product(price="200.00")
    payments = [{"method": "card", "amount": "194.40", "tip": "30.00"}]
    await salon.create_receipt(salon.manager, product, discount="20.00", payments=payments)

    assert (await get_report(salon.manager, "sales"))["totals"] == {
        "receiptCount": "1",
        "grossSales": "200.00",
        "discounts": "20.00",
        "netSales": "180.00",
        "tax": "14.40",
        "total": "194.40",
        "tips": "30.00",
        "averageTicket": "180.00",
    }


async def test_day_without_sales_has_a_zero_row(salon, manager, employee, haircut):
    await salon.create_receipt(employee, haircut, at="2027-01-05T23:30")

    report = await get_report(manager, "sales", "2027-01-04", "2027-01-06")

    assert get_column(report, "netSales") == {
        "Mon, Jan 4": "0.00",
        "Tue, Jan 5": "100.00",
        "Wed, Jan 6": "0.00",
    }


async def test_headline_compares_with_the_range_before(salon, manager, employee, haircut):
    await salon.create_receipt(employee, haircut, qty=4, at="2027-01-03T12:00")
    await salon.create_receipt(employee, haircut, qty=3, at="2027-01-04T12:00")

    headline = (await get_report(manager, "sales"))["headline"]

    assert (headline["previousValue"], headline["changePct"]) == ("400.00", -25)


async def test_split_payment_is_counted_once_whatever_the_line_count(salon, manager, employee):
    product = await salon.create_product()
    lines = [build_line(product, unit_price=price) for price in ("20.00", "30.00", "50.00")]
    payments = [{"method": "cash", "amount": "40.00"}, {"method": "card", "amount": "60.00"}]
    read_json(await salon.put_receipt(build_receipt_body(employee, lines, payments=payments)))

    report = await get_report(manager, "payments")

    assert get_column(report, "amount") == {"Card": "60.00", "Cash": "40.00"}


async def test_categories_carry_their_share_of_the_discount(salon, manager, employee, haircut, oil):
    lines = [build_line(haircut), build_line(oil)]
    read_json(await salon.put_receipt(build_receipt_body(employee, lines, discount="13.00")))

    report = await get_report(manager, "categories")

    assert get_column(report, "netSales") == {"Hair": "90.00", "Retail": "27.00"}


async def test_catalog_edit_changes_no_past_report(salon, manager, employee, oil):
    await salon.create_receipt(employee, oil)
    expected = await get_report(manager, "products")

    changes = {"name": "Renamed", "category": "Other", "cost": "20.00"}
    read_json(await manager.client.put(f"/products/{oil['id']}", json=oil | changes))

    assert await get_report(manager, "products") == expected


async def test_staff_hours_list_the_longest_first(salon, manager, employee):
    await salon.create_time_clock_entry(manager, "2027-01-05T09:00", "2027-01-05T10:00")
    await salon.create_time_clock_entry(employee, "2027-01-05T09:00", "2027-01-05T16:50")

    report = await get_report(manager, "staff-hours")

    assert list(get_column(report, "workedMinutes").items()) == [
        ("Maya Chen", "470"),
        ("Dana Reyes", "60"),
    ]


async def test_stock_lists_retail_with_what_is_left(salon, manager, employee, haircut, oil):
    await salon.create_receipt(employee, oil, qty=2)

    [row] = (await get_report(manager, "stock"))["rows"]

    assert row["values"] == {"unitsSold": "2", "stock": "5", "stockValue": "60.00", "status": "Low"}


async def test_profit_is_negative_when_pay_exceeds_sales(salon, manager, employee, haircut):
    await salon.create_time_clock_entry(employee, "2027-01-05T09:00", "2027-01-05T17:00")
    await salon.create_receipt(employee, haircut)

    assert (await get_report(manager, "profit-and-loss"))["totals"] == {
        "netSales": "100.00",
        "costOfGoods": "5.00",
        "hourlyPay": "160.00",
        "commission": "10.00",
        "bonuses": "0.00",
        "profit": "-75.00",
    }


async def test_report_leaves_out_another_store(salon, other_salon, employee, haircut):
    await salon.create_receipt(employee, haircut)

    assert (await get_report(other_salon.manager, "products"))["rows"] == []
