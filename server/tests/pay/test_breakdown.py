from tests.support.pay import get_breakdown, select_fields


async def test_day_lists_its_rates_and_pay(salon, employee):
    await salon.create_time_clock_entry(employee, "2027-01-08T09:00", "2027-01-08T17:00")
    await salon.create_receipt(employee, await salon.create_product())

    [day] = (await get_breakdown(employee))["days"]

    assert select_fields(day, "date", "hourlyRate", "commissionPct", "earnedPay") == {
        "date": "2027-01-08",
        "hourlyRate": "20.00",
        "commissionPct": "10.00",
        "earnedPay": "170.00",
    }


async def test_day_lists_the_commission_of_each_receipt(salon, employee):
    product = await salon.create_product()
    await salon.create_receipt(employee, product, unit_price="10.05", at="2027-01-08T10:00")
    await salon.create_receipt(employee, product, unit_price="60.00", at="2027-01-08T11:00")

    [day] = (await get_breakdown(employee))["days"]

    assert [receipt["commission"] for receipt in day["receipts"]] == ["1.01", "6.00"]


async def test_overnight_entry_has_a_punch_on_each_day_newest_first(salon, employee):
    await salon.create_time_clock_entry(employee, "2027-01-06T22:00", "2027-01-07T01:00")

    days = (await get_breakdown(employee, "week"))["days"]

    assert [select_fields(day["punches"][0], "start", "end", "minutes") for day in days] == [
        {"start": "2027-01-07T00:00:00-05:00", "end": "2027-01-07T01:00:00-05:00", "minutes": 60},
        {"start": "2027-01-06T22:00:00-05:00", "end": "2027-01-07T00:00:00-05:00", "minutes": 120},
    ]


async def test_open_entry_has_no_end_on_the_current_day_only(salon, employee):
    await salon.create_time_clock_entry(employee, "2027-01-07T22:00")

    days = (await get_breakdown(employee, "week"))["days"]

    assert [day["punches"][0]["end"] for day in days] == [None, "2027-01-08T00:00:00-05:00"]
