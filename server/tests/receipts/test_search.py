import pytest

from tests.support.receipts import get_receipt, pay_by_card, post_void
from tests.support.salon import build_line, build_receipt_body, create_id, read_json


async def list_receipts(person, **query):
    return read_json(await person.client.get("/receipts", params=query))["items"]


async def list_numbers(person, **query):
    return [receipt["number"] for receipt in await list_receipts(person, **query)]


async def test_pages_cover_every_receipt_once_newest_first(salon, manager, employee, shampoo):
    for hour in (11, 13, 12):
        await salon.create_receipt(employee, shampoo, at=f"2027-01-08T{hour}:00")

    first_page = read_json(await manager.client.get("/receipts", params={"limit": 2}))

    assert [receipt["number"] for receipt in first_page["items"]] == [2, 3]
    assert await list_numbers(manager, cursor=first_page["nextCursor"]) == [1]


async def test_summary_describes_the_lines(salon, manager, employee, shampoo, balayage):
    lines = [build_line(balayage), build_line(shampoo, qty=2)]
    await salon.put_receipt(build_receipt_body(employee, lines))

    [summary] = await list_receipts(manager)

    assert summary["employee"]["name"] == "Maya Chen"
    assert (summary["firstLineName"], summary["lineCount"]) == ("Balayage", 2)
    assert (summary["itemCount"], summary["total"]) == (3, "240.00")


async def test_date_range_includes_both_local_days(salon, manager, employee, shampoo):
    for local_time in ("04T23:59", "05T00:00", "06T23:59", "07T00:00"):
        await salon.create_receipt(employee, shampoo, at=f"2027-01-{local_time}")

    assert await list_numbers(manager, startDate="2027-01-05", endDate="2027-01-06") == [3, 2]


async def test_period_selects_the_range_that_contains_the_date(salon, manager, shampoo):
    for day in ("02", "03", "04"):
        await salon.create_receipt(manager, shampoo, at=f"2027-01-{day}T12:00")

    assert await list_numbers(manager, period="week") == [3]
    assert await list_numbers(manager, period="week", date="2026-12-28") == [2, 1]


async def test_manager_filters_by_employee(salon, manager, employee, shampoo):
    await salon.create_receipt(employee, shampoo)
    await salon.create_receipt(manager, shampoo)

    assert await list_numbers(manager, employeeId=employee.id) == [1]


async def test_manager_filters_by_status(salon, manager, employee, shampoo):
    await post_void(manager, await salon.create_receipt(employee, shampoo))
    await salon.create_receipt(employee, shampoo)

    assert await list_numbers(manager, status="voided") == [1]


@pytest.mark.parametrize("text", ["zoe", "  ZOË  ", "o’brien zoe", "zoe@example"])
async def test_customer_search_ignores_case_accents_and_order(salon, manager, shampoo, text):
    await salon.create_receipt(
        manager, shampoo, customer_name="Zoë O'Brien", customer_email="Zoe@example.com"
    )
    await salon.create_receipt(manager, shampoo, customer_name="Erin Walsh")

    assert await list_numbers(manager, customer=text) == [1]


@pytest.mark.parametrize("text", ["dang", "soren", "michal"])
async def test_customer_search_ignores_the_stroke_of_a_letter(salon, manager, shampoo, text):
    await salon.create_receipt(manager, shampoo, customer_name="Søren Michał Đặng")

    assert await list_numbers(manager, customer=text) == [1]


@pytest.mark.parametrize("text", ["%", "_", "\\"])
async def test_customer_search_treats_wildcards_as_text(salon, manager, shampoo, text):
    await salon.create_receipt(manager, shampoo, customer_name="Erin Walsh")

    assert await list_numbers(manager, customer=text) == []


async def test_customer_search_covers_90_days_unless_widened(salon, manager, shampoo):
    await salon.create_receipt(manager, shampoo, customer_name="Erin", at="2026-10-10T12:00")
    await salon.create_receipt(manager, shampoo, customer_name="Erin", at="2026-10-11T12:00")

    assert await list_numbers(manager, customer="erin") == [2]
    assert await list_numbers(manager, customer="erin", startDate="2026-01-01") == [2, 1]


async def test_employee_finds_their_own_old_receipt_by_number(salon, employee, shampoo):
    await salon.create_receipt(employee, shampoo, at="2024-02-01T12:00")
    await salon.create_receipt(employee, shampoo)

    assert await list_numbers(employee, number=1) == [1]


async def test_employee_does_not_find_a_colleagues_number(salon, manager, employee, shampoo):
    await salon.create_receipt(manager, shampoo)

    assert await list_numbers(employee, number=1) == []


async def test_employee_naming_a_colleague_is_forbidden(manager, employee):
    response = await employee.client.get("/receipts", params={"employeeId": manager.id})

    assert response.status_code == 403


async def test_employee_gets_403_for_a_colleagues_and_an_unknown_id(
    salon, manager, employee, shampoo
):
    receipt = await salon.create_receipt(manager, shampoo)

    assert (await employee.client.get(f"/receipts/{receipt['id']}")).status_code == 403
    assert (await employee.client.get(f"/receipts/{create_id()}")).status_code == 403


async def test_manager_sees_nothing_of_another_store(salon, other_salon, manager, shampoo):
    receipt = await salon.create_receipt(manager, shampoo)

    assert await list_numbers(other_salon.manager) == []
    assert (await other_salon.manager.client.get(f"/receipts/{receipt['id']}")).status_code == 404


async def test_commission_is_net_of_discount_and_excludes_tax(create_salon):
    salon = await create_salon(tax_rate="8")
    employee = await salon.create_employee(
        group=await salon.create_salary_group(commission_pct="40")
    )
    product = await salon.create_product(price="200.00")
    receipt = await salon.create_receipt(
        employee, product, discount="20.00", payments=pay_by_card("194.40", tip="30.00")
    )

    assert (await list_receipts(employee))[0]["commission"] == "72.00"
    detail = await get_receipt(employee, receipt)
    assert (detail["commissionPct"], detail["commission"]) == ("40.00", "72.00")


async def test_commission_rounds_half_up_in_list_and_detail(salon, employee):
    receipt = await salon.create_receipt(employee, await salon.create_product(price="10.05"))

    assert (await list_receipts(employee))[0]["commission"] == "1.01"
    assert (await get_receipt(employee, receipt))["commission"] == "1.01"


async def test_voided_receipt_has_no_commission(salon, manager, employee, shampoo):
    receipt = await salon.create_receipt(employee, shampoo)
    await post_void(manager, receipt)

    assert (await list_receipts(employee))[0]["commission"] is None
    assert (await get_receipt(employee, receipt))["commission"] is None


@pytest.mark.parametrize(
    ("query", "field"),
    [
        ({"number": "99999999999"}, "number"),
        ({"customer": "a\x00"}, "customer"),
        ({"startDate": "2027-01-08", "endDate": "2027-01-07"}, "endDate"),
        ({"endDate": "9999-12-31"}, "endDate"),
        ({"cursor": "nonsense"}, "cursor"),
    ],
)
async def test_invalid_query_names_the_field(manager, query, field):
    response = await manager.client.get("/receipts", params=query)

    assert (response.status_code, list(response.json()["fields"])) == (422, [field])
