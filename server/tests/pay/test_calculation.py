from tests.support.pay import get_dashboard, select_fields
from tests.support.salon import build_line, build_receipt_body, read_json


async def test_estimated_pay_adds_hourly_pay_and_commission(salon, employee):
    await salon.create_time_clock_entry(employee, "2027-01-08T09:00", "2027-01-08T17:00")
    await salon.create_receipt(employee, await salon.create_product(price="100.00"))

    dashboard = await get_dashboard(employee)

    assert select_fields(dashboard, "workedMinutes", "hourlyPay", "commission", "estimatedPay") == {
        "workedMinutes": 480,
        "hourlyPay": "160.00",
        "commission": "10.00",
        "estimatedPay": "170.00",
    }


async def test_hourly_pay_rounds_half_up(salon, employee):
    await salon.create_time_clock_entry(employee, "2027-01-08T09:00", "2027-01-08T16:50")

    assert (await get_dashboard(employee))["hourlyPay"] == "156.67"


async def test_hourly_pay_is_rounded_per_day_and_not_per_entry(salon, employee):
    await salon.create_time_clock_entry(employee, "2027-01-08T09:00", "2027-01-08T09:01")
    await salon.create_time_clock_entry(employee, "2027-01-08T10:00", "2027-01-08T10:01")

    assert (await get_dashboard(employee))["hourlyPay"] == "0.67"


async def test_hourly_pay_is_rounded_per_day_and_not_per_period(salon, employee):
    await salon.create_time_clock_entry(employee, "2027-01-07T09:00", "2027-01-07T09:01")
    await salon.create_time_clock_entry(employee, "2027-01-08T09:00", "2027-01-08T09:01")

    assert (await get_dashboard(employee, "week"))["hourlyPay"] == "0.66"


async def test_commission_is_rounded_per_receipt(salon, employee):
    product = await salon.create_product(price="10.05")
    await salon.create_receipt(employee, product)
    await salon.create_receipt(employee, product)

    assert (await get_dashboard(employee))["commission"] == "2.02"


async def test_commission_applies_after_discount_and_before_tax(create_salon):
    salon = await create_salon(tax_rate="8")
    employee = await salon.create_employee(
        group=await salon.create_salary_group(commission_pct="40")
    )
    product = await salon.create_product(price="200.00")
    payments = [{"method": "card", "amount": "194.40"}]
    await salon.create_receipt(employee, product, discount="20.00", payments=payments)

    dashboard = await get_dashboard(employee)

    assert (dashboard["salesTotal"], dashboard["commission"]) == ("180.00", "72.00")


async def test_line_without_commission_counts_only_toward_sales(salon, employee):
    haircut = await salon.create_product(price="100.00")
    gift_wrap = await salon.create_product("Gift wrap", price="30.00", commissionable=False)
    body = build_receipt_body(employee, [build_line(haircut), build_line(gift_wrap)])
    read_json(await salon.put_receipt(body))

    dashboard = await get_dashboard(employee)

    assert (dashboard["salesTotal"], dashboard["commission"]) == ("130.00", "10.00")


async def test_tips_are_outside_sales_and_pay(salon, employee):
    payments = [{"method": "card", "amount": "100.00", "tip": "15.00"}]
    await salon.create_receipt(employee, await salon.create_product(), payments=payments)

    assert select_fields(
        await get_dashboard(employee), "tipTotal", "salesTotal", "estimatedPay"
    ) == {"tipTotal": "15.00", "salesTotal": "100.00", "estimatedPay": "10.00"}


async def test_only_completed_receipts_count(salon, employee):
    product = await salon.create_product(price="100.00", min_price="90.00")
    await salon.create_receipt(employee, product, unit_price="50.00")
    await salon.create_receipt(employee, product, is_open=True, payments=[])

    dashboard = await get_dashboard(employee)

    assert (dashboard["receiptCount"], dashboard["salesTotal"]) == (0, "0.00")


async def test_sale_belongs_to_its_store_local_date(salon, employee, travel_to):
    product = await salon.create_product()
    travel_to("2027-03-22T09:00")
    employee = await salon.sign_in("maya")
    await salon.create_receipt(employee, product, created_at="2027-03-22T00:30:00Z")

    assert (await get_dashboard(employee, date="2027-03-21"))["salesTotal"] == "100.00"


async def test_currency_without_minor_units_rounds_to_whole_amounts(create_salon):
    salon = await create_salon(currency="JPY")
    employee = await salon.create_employee(
        group=await salon.create_salary_group(hourly_rate="1000")
    )
    await salon.create_time_clock_entry(employee, "2027-01-08T09:00", "2027-01-08T09:10")
    await salon.create_receipt(employee, await salon.create_product(price="1005"))

    dashboard = await get_dashboard(employee)

    assert (dashboard["hourlyPay"], dashboard["commission"]) == ("167", "101")
