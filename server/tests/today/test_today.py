import pytest

from tests.support.receipts import post_void
from tests.support.salon import read_json


@pytest.fixture
async def haircut(salon):
    return await salon.create_product(price="100.00", min_price="50.00")


async def get_today(manager):
    return read_json(await manager.client.get("/today"))


async def test_day_without_sales_has_zero_figures(manager):
    today = await get_today(manager)

    assert (today["date"], today["currentHour"]) == ("2027-01-08", 18)
    assert (today["grossSales"], today["averageTicket"]) == ("0.00", "0.00")
    assert today["comparison"] == {"date": "2027-01-01", "grossSales": "0.00", "changePct": None}


async def test_average_ticket_is_net_of_discounts(salon, manager, employee, haircut):
    await salon.create_receipt(employee, haircut)
    await salon.create_receipt(employee, haircut, discount="19.99")

    today = await get_today(manager)

    assert (today["grossSales"], today["netSales"]) == ("200.00", "180.01")
    assert (today["receiptCount"], today["averageTicket"]) == (2, "90.01")


async def test_only_todays_completed_receipts_count(salon, manager, employee, haircut):
    await salon.create_receipt(employee, haircut, at="2027-01-08T00:00")
    await salon.create_receipt(employee, haircut, at="2027-01-07T23:59")
    await salon.create_receipt(employee, haircut, unit_price="10.00")
    await salon.create_receipt(employee, haircut, is_open=True)
    await post_void(manager, await salon.create_receipt(employee, haircut))

    assert (await get_today(manager))["grossSales"] == "100.00"


async def test_comparison_stops_at_the_same_time_last_week(salon, manager, employee, haircut):
    await salon.create_receipt(employee, haircut, at="2027-01-01T17:59", unit_price="80.00")
    await salon.create_receipt(employee, haircut, at="2027-01-01T18:30")
    await salon.create_receipt(employee, haircut, unit_price="70.00")

    comparison = (await get_today(manager))["comparison"]

    assert (comparison["grossSales"], comparison["changePct"]) == ("80.00", -13)


async def test_hours_extend_to_cover_an_early_sale(salon, manager, employee, haircut):
    await salon.create_receipt(employee, haircut, at="2027-01-08T07:59")

    hours = (await get_today(manager))["salesByHour"]

    assert [item["hour"] for item in hours] == list(range(7, 19))
    assert [item["grossSales"] for item in hours[:2]] == ["100.00", "0.00"]


async def test_top_staff_are_ranked_by_net_sales(salon, manager, employee, haircut):
    await salon.create_receipt(manager, haircut, discount="30.00")
    await salon.create_receipt(employee, haircut, unit_price="80.00")

    top_staff = (await get_today(manager))["topStaff"]

    assert [(item["employee"]["name"], item["salesTotal"]) for item in top_staff] == [
        ("Maya Chen", "80.00"),
        ("Dana Reyes", "70.00"),
    ]


async def test_only_open_entries_are_on_the_clock(salon, manager, employee):
    await salon.create_time_clock_entry(manager, "2027-01-08T08:00", "2027-01-08T12:00")
    await salon.create_time_clock_entry(employee, "2027-01-08T09:02")

    [item] = (await get_today(manager))["onTheClock"]

    assert (item["employee"]["name"], item["clockIn"]) == ("Maya Chen", "2027-01-08T09:02:00-05:00")


async def test_latest_receipts_are_todays_newest_first(salon, manager, employee, haircut):
    for local_time in ("07T12:00", "08T10:00", "08T11:00"):
        await salon.create_receipt(employee, haircut, at=f"2027-01-{local_time}")

    assert [item["number"] for item in (await get_today(manager))["latestReceipts"]] == [3, 2]


async def test_setup_shows_what_a_new_store_lacks(manager, haircut):
    setup = (await get_today(manager))["setup"]

    assert setup == {"hasProducts": True, "hasStaff": False, "hasReceipts": False}
