import asyncio

from tests.support.salon import build_line, build_receipt_body, create_id, read_json


async def test_business_date_is_the_local_date(salon, employee, shampoo, travel_to):
    travel_to("2027-03-22T09:00")

    receipt = await salon.create_receipt(employee, shampoo, created_at="2027-03-22T00:30:00Z")

    assert receipt["businessDate"] == "2027-03-21"
    assert receipt["createdAt"] == "2027-03-21T20:30:00-04:00"


async def test_completed_sale_deducts_stock(salon, employee, shampoo):
    await salon.create_receipt(employee, shampoo, qty=2)

    assert await salon.get_stock(shampoo) == 8


async def test_sale_may_take_stock_below_zero(salon, employee, shampoo):
    await salon.put_receipt(build_receipt_body(employee, [build_line(shampoo, qty=6)] * 2))

    assert await salon.get_stock(shampoo) == -2


async def test_repeated_body_has_one_effect(salon, employee, shampoo, database):
    body, receipt_id = build_receipt_body(employee, [build_line(shampoo, qty=2)]), create_id()

    responses = await asyncio.gather(*(salon.put_receipt(body, receipt_id) for _ in range(2)))

    assert read_json(responses[0]) == read_json(responses[1])
    assert await salon.get_stock(shampoo) == 8
    notifications = database.execute(
        "SELECT type FROM notifications WHERE store_id = %s", [salon.id]
    )
    assert notifications.fetchall() == [("saleCompleted",)]


async def test_changed_body_for_a_completed_receipt_is_a_conflict(salon, employee, shampoo):
    receipt = await salon.create_receipt(employee, shampoo)
    body = build_receipt_body(employee, [build_line(shampoo, qty=2)])

    response = await salon.put_receipt(body, receipt["id"])

    assert (response.status_code, response.json()["code"]) == (409, "receipt_status")


async def test_50_concurrent_sales_get_sequential_numbers_and_exact_stock(salon, employee, shampoo):
    receipts = await asyncio.gather(*(salon.create_receipt(employee, shampoo) for _ in range(50)))

    assert sorted(receipt["number"] for receipt in receipts) == list(range(1, 51))
    assert await salon.get_stock(shampoo) == -40


async def test_each_store_has_its_own_numbers(salon, other_salon, employee, shampoo):
    await salon.create_receipt(employee, shampoo)

    receipt = await other_salon.create_receipt(
        other_salon.manager, await other_salon.create_product()
    )

    assert receipt["number"] == 1


async def test_open_receipt_is_saved_unpaid_and_deducts_no_stock(salon, employee, shampoo):
    receipt = await salon.create_receipt(employee, shampoo, is_open=True, payments=[])

    assert receipt["status"] == "open"
    assert await salon.get_stock(shampoo) == 10


async def test_paying_an_open_receipt_replaces_and_completes_it(salon, employee, shampoo):
    opened = await salon.create_receipt(employee, shampoo, is_open=True, payments=[])
    body = build_receipt_body(employee, [build_line(shampoo, qty=3)])

    paid = read_json(await salon.put_receipt(body, opened["id"]))

    assert (paid["number"], paid["status"], paid["total"]) == (1, "completed", "60.00")
    assert await salon.get_stock(shampoo) == 7


async def test_late_retry_of_the_open_body_does_not_reopen_the_receipt(salon, employee, shampoo):
    open_body = build_receipt_body(employee, [build_line(shampoo)], is_open=True, payments=[])
    receipt_id = read_json(await salon.put_receipt(open_body))["id"]
    await salon.put_receipt(build_receipt_body(employee, [build_line(shampoo)]), receipt_id)

    assert read_json(await salon.put_receipt(open_body, receipt_id))["status"] == "completed"


async def test_discount_cannot_bypass_the_minimum_price(salon, employee, balayage):
    receipt = await salon.create_receipt(employee, balayage, discount="60.00")

    assert receipt["status"] == "pendingApproval"
    [approval] = receipt["approvals"]
    assert (approval["lineTotal"], approval["minTotal"]) == ("140.00", "180.00")


async def test_line_at_exactly_the_minimum_needs_no_approval(salon, employee, balayage):
    receipt = await salon.create_receipt(employee, balayage, qty=2, discount="40.00")

    assert (receipt["status"], receipt["approvals"]) == ("completed", [])


async def test_catalog_edit_leaves_a_past_receipt_unchanged(salon, manager, employee, balayage):
    receipt = await salon.create_receipt(employee, balayage)
    changes = {"name": "Foils", "category": "Color", "minPrice": "1.00", "commissionable": False}

    read_json(await manager.client.put(f"/products/{balayage['id']}", json=balayage | changes))

    assert read_json(await salon.register.get(f"/register/receipts/{receipt['id']}")) == receipt


async def test_sale_of_a_product_deactivated_since_is_accepted(salon, employee):
    product = await salon.create_product(active=False)

    assert (await salon.create_receipt(employee, product))["status"] == "completed"


async def test_register_cannot_read_a_receipt_of_another_store(
    salon, other_salon, employee, shampoo
):
    receipt = await salon.create_receipt(employee, shampoo)

    response = await other_salon.register.get(f"/register/receipts/{receipt['id']}")

    assert response.status_code == 404
