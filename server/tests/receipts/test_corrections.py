import asyncio

import pytest

from tests.support.receipts import build_edit_body, get_receipt, pay_by_card, post_void, put_edit
from tests.support.salon import build_line, build_receipt_body, create_id, read_json


@pytest.fixture
async def receipt(salon, employee, shampoo):
    """Two shampoos for 40.00, which leaves a stock of 8."""
    return await salon.create_receipt(employee, shampoo, qty=2)


async def post_preview(manager, receipt, **changes):
    body = build_edit_body(receipt, **changes)
    return await manager.client.post(f"/receipts/{receipt['id']}/preview", json=body)


async def test_stock_follows_an_edit_and_is_restored_once(salon, manager, shampoo, receipt):
    await put_edit(manager, receipt, lines=[build_line(shampoo, 3)], payments=pay_by_card("60"))
    assert await salon.get_stock(shampoo) == 7

    await post_void(manager, receipt)
    assert await salon.get_stock(shampoo) == 10

    assert (await post_void(manager, receipt)).status_code == 409
    assert await salon.get_stock(shampoo) == 10


async def test_concurrent_voids_restore_stock_once(salon, manager, shampoo, receipt):
    responses = await asyncio.gather(*(post_void(manager, receipt) for _ in range(10)))

    assert sorted(response.status_code for response in responses) == [200] + [409] * 9
    assert await salon.get_stock(shampoo) == 10


async def test_void_records_its_actor_and_reason(manager, receipt):
    voided = read_json(await post_void(manager, receipt, "Rung twice"))

    assert (voided["status"], voided["voidReason"]) == ("voided", "Rung twice")
    [entry] = voided["history"]
    assert (entry["action"], entry["actor"]["name"]) == ("voided", "Dana Reyes")
    assert (entry["before"]["status"], entry["after"]["status"]) == ("completed", "voided")


async def test_void_needs_a_reason(manager, receipt):
    assert list((await post_void(manager, receipt, "  ")).json()["fields"]) == ["reason"]


async def test_edit_records_its_time(manager, receipt, travel_to):
    assert receipt["editedAt"] is None
    travel_to("2027-01-09 10:30")

    edited = read_json(await put_edit(manager, receipt, payments=pay_by_card("40.00", tip="5.00")))

    assert edited["editedAt"].startswith("2027-01-09T10:30")


@pytest.mark.parametrize("method", ["cash", "giftCard", "other"])
async def test_edit_changes_the_payment_method(manager, receipt, method):
    await put_edit(manager, receipt, payments=[{"method": method, "amount": "40.00"}])

    [payment] = (await get_receipt(manager, receipt))["payments"]
    assert payment["method"] == method


async def test_voided_receipt_cannot_be_edited(manager, receipt):
    voided = read_json(await post_void(manager, receipt))

    response = await put_edit(manager, voided, payments=pay_by_card("40.00", tip="5.00"))

    assert (response.status_code, response.json()["code"]) == (409, "receipt_status")


async def test_replacing_a_retail_line_returns_its_stock(
    salon, manager, shampoo, balayage, receipt
):
    await put_edit(manager, receipt, lines=[build_line(balayage)], payments=pay_by_card("200"))

    assert await salon.get_stock(shampoo) == 10


async def test_history_keeps_only_the_values_that_an_edit_changed(manager, receipt):
    payments = [{"method": "cash", "amount": "40.00", "tip": "5.00"}]

    edited = read_json(await put_edit(manager, receipt, payments=payments, reason="Paid cash"))

    [entry] = edited["history"]
    assert (entry["action"], entry["reason"]) == ("edited", "Paid cash")
    assert entry["before"]["payments"] == [{"method": "card", "amount": "40.00", "tip": "0.00"}]
    assert {key: value for key, value in entry["after"].items() if value} == {"payments": payments}


async def test_edit_moves_the_sale_to_the_credited_employee(salon, manager, employee, receipt):
    group = await salon.create_salary_group("Senior", commission_pct="25")
    jordan = await salon.create_employee("Jordan Lee", group=group)

    await put_edit(manager, receipt, employee_id=jordan.id)

    detail = await get_receipt(jordan, receipt)
    assert (detail["commission"], len(detail["lines"]), len(detail["payments"])) == ("10.00", 1, 1)
    assert detail["history"][0]["before"]["employeeName"] == "Maya Chen"
    assert (await employee.client.get(f"/receipts/{receipt['id']}")).status_code == 403


async def test_edit_from_a_stale_version_is_refused(manager, receipt):
    await put_edit(manager, receipt, discount="5.00", payments=pay_by_card("35.00"))

    response = await put_edit(manager, receipt, discount="9.00", payments=pay_by_card("31.00"))

    assert (response.status_code, response.json()["code"]) == (409, "stale_version")
    assert (await get_receipt(manager, receipt))["total"] == "35.00"


async def test_edit_below_the_minimum_needs_no_approval(salon, manager, employee, balayage):
    receipt = await salon.create_receipt(employee, balayage)

    edited = read_json(await put_edit(manager, receipt, discount="60", payments=pay_by_card("140")))

    assert (edited["status"], edited["approvals"]) == ("completed", [])


async def test_edit_without_a_change_is_refused(manager, receipt):
    response = await put_edit(manager, receipt)

    assert (response.status_code, response.json()["code"]) == (422, "no_changes")
    assert (await get_receipt(manager, receipt))["version"] == 1


@pytest.mark.parametrize(
    ("changes", "field"),
    [
        ({"discount": "5.00"}, "payments"),
        ({"discount": "40.01"}, "discount"),
        ({"reason": " "}, "reason"),
        ({"lines": []}, "lines"),
        ({"employee_id": "7b0c7d52-0000-4000-8000-000000000000"}, "employeeId"),
    ],
)
async def test_invalid_edit_names_the_field(manager, receipt, changes, field):
    response = await put_edit(manager, receipt, **changes)

    assert (response.status_code, list(response.json()["fields"])) == (422, [field])


async def test_kept_line_keeps_its_values_as_of_the_sale(manager, shampoo, receipt):
    changes = {"name": "Renamed", "commissionable": False}
    read_json(await manager.client.put(f"/products/{shampoo['id']}", json=shampoo | changes))

    response = await put_edit(
        manager, receipt, lines=[build_line(shampoo, 3)], payments=pay_by_card("60.00")
    )

    edited = read_json(response)
    assert (edited["lines"][0]["name"], edited["commission"]) == ("Shampoo", "6.00")


async def test_register_tax_survives_an_edit_of_the_payments(salon, manager, employee, shampoo):
    receipt = await salon.create_receipt(
        employee, shampoo, tax="1.50", payments=pay_by_card("21.5")
    )

    response = await put_edit(manager, receipt, payments=[{"method": "cash", "amount": "21.50"}])

    assert read_json(response)["tax"] == "1.50"


async def test_edit_of_the_discount_recomputes_tax_at_the_receipts_rate(create_salon, database):
    salon = await create_salon(tax_rate="10")
    receipt = await salon.create_receipt(
        salon.manager, await salon.create_product(), tax="1.50", payments=pay_by_card("101.50")
    )
    database.execute("UPDATE stores SET tax_rate = 20 WHERE id = %s", [salon.id])

    response = await put_edit(salon.manager, receipt, discount="10", payments=pay_by_card("99"))

    assert read_json(response)["tax"] == "9.00"


async def test_register_retry_after_an_edit_and_a_void_changes_nothing(
    salon, manager, employee, shampoo
):
    body, receipt_id = build_receipt_body(employee, [build_line(shampoo)]), create_id()
    receipt = read_json(await salon.put_receipt(body, receipt_id))
    await put_edit(manager, receipt, discount="5.00", payments=pay_by_card("15.00"))
    await post_void(manager, receipt)

    repeated = read_json(await salon.put_receipt(body, receipt_id))

    assert (repeated["status"], repeated["total"], repeated["version"]) == ("voided", "15.00", 3)
    assert await salon.get_stock(shampoo) == 10


async def test_preview_gives_the_amount_left_to_allocate(manager, shampoo, receipt):
    response = await post_preview(manager, receipt, lines=[build_line(shampoo, 3)], discount="5")

    assert read_json(response) == {
        "lineSubtotals": ["60.00"],
        "subtotal": "60.00",
        "discount": "5.00",
        "tax": "0.00",
        "total": "55.00",
        "unallocatedAmount": "15.00",
        "balancingAmounts": ["55.00"],
    }


async def test_preview_offers_no_negative_payment(manager, receipt):
    payments = [{"method": "card", "amount": "50.00"}, {"method": "cash", "amount": "5.00"}]

    preview = read_json(await post_preview(manager, receipt, payments=payments))

    assert preview["unallocatedAmount"] == "-15.00"
    assert preview["balancingAmounts"] == ["35.00", None]


async def test_preview_saves_nothing(manager, receipt):
    await post_preview(manager, receipt, discount="5.00")

    assert (await get_receipt(manager, receipt))["total"] == "40.00"
