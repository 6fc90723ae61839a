import asyncio

from tests.support.notifications import list_notifications
from tests.support.receipts import get_receipt, post_decision, post_void
from tests.support.salon import build_line, build_receipt_body, read_json


async def list_approvals(manager, **query):
    return read_json(await manager.client.get("/approvals", params=query))["items"]


async def test_pending_approval_shows_who_rang_what(manager, receipt):
    [item] = await list_approvals(manager, status="pending")

    assert (item["receiptId"], item["receiptNumber"]) == (receipt["id"], 1)
    assert (item["employee"]["name"], item["productName"]) == ("Maya Chen", "Argan Oil")
    assert (item["lineTotal"], item["minTotal"], item["shortfall"]) == ("50.00", "60.00", "10.00")


async def test_managers_are_notified_of_an_approval(manager, approval):
    [notification] = await list_notifications(manager)

    assert notification["title"] == "Maya Chen needs a price approval"
    assert notification["body"] == "2 × Argan Oil at $50.00 (minimum $60.00)"
    assert notification["resourceId"] == approval["id"]


async def test_decision_marks_only_its_own_notification_as_read(manager, two_approval_receipt):
    decided_approval = two_approval_receipt["approvals"][0]

    await post_decision(manager, decided_approval, "approved")

    notifications = await list_notifications(manager, "approvalRequested")
    assert [item["resourceId"] for item in notifications if item["readAt"]] == [
        decided_approval["id"]
    ]


async def test_approval_completes_the_receipt(manager, receipt, approval):
    await post_decision(manager, approval, "approved")

    assert (await get_receipt(manager, receipt))["status"] == "completed"


async def test_stock_is_deducted_only_on_approval(salon, manager, argan_oil, approval):
    assert await salon.get_stock(argan_oil) == 10

    await post_decision(manager, approval, "approved")

    assert await salon.get_stock(argan_oil) == 8


async def test_register_reads_the_decline_and_its_note(salon, manager, receipt, approval):
    await post_decision(manager, approval, "declined", "30.00 is the lowest")

    declined = read_json(await salon.register.get(f"/register/receipts/{receipt['id']}"))

    assert declined["status"] == "declined"
    assert declined["approvals"][0]["note"] == "30.00 is the lowest"


async def test_decision_is_appended_to_the_history(manager, receipt, approval):
    await post_decision(manager, approval, "approved", "A regular")

    [entry] = (await get_receipt(manager, receipt))["history"]
    assert (entry["action"], entry["reason"]) == ("approved", "A regular")
    assert (entry["actor"]["name"], entry["after"]["productName"]) == ("Dana Reyes", "Argan Oil")


async def test_second_decision_names_who_decided(salon, manager, approval):
    second_manager = await salon.create_employee("Sam Ito", role="manager")
    await post_decision(manager, approval, "approved")

    response = await post_decision(second_manager, approval, "declined")

    assert (response.status_code, response.json()["decidedByName"]) == (409, "Dana Reyes")


async def test_20_concurrent_decisions_give_one_success(salon, manager, argan_oil, approval):
    decisions = (post_decision(manager, approval, "approved") for _ in range(20))

    responses = await asyncio.gather(*decisions)

    assert sorted(response.status_code for response in responses) == [200] + [409] * 19
    assert await salon.get_stock(argan_oil) == 8


async def test_receipt_waits_for_all_of_its_approvals(manager, two_approval_receipt):
    response = await post_decision(manager, two_approval_receipt["approvals"][0], "approved")

    decided = read_json(response)
    assert (decided["receiptStatus"], decided["receiptPendingCount"]) == ("pendingApproval", 1)


async def test_concurrent_approvals_of_two_lines_complete_the_receipt_once(
    salon, manager, argan_oil, two_approval_receipt
):
    approvals = two_approval_receipt["approvals"]

    await asyncio.gather(*(post_decision(manager, item, "approved") for item in approvals))

    assert (await get_receipt(manager, two_approval_receipt))["status"] == "completed"
    assert await salon.get_stock(argan_oil) == 7


async def test_one_decline_closes_the_other_approvals(manager, two_approval_receipt):
    await post_decision(manager, two_approval_receipt["approvals"][0], "declined")

    declined = await get_receipt(manager, two_approval_receipt)
    assert declined["status"] == "declined"
    assert [item["status"] for item in declined["approvals"]] == ["declined", "declined"]


async def test_declined_receipt_is_repriced_under_the_same_number(
    salon, manager, employee, argan_oil, receipt, approval
):
    await post_decision(manager, approval, "declined")
    body = build_receipt_body(employee, [build_line(argan_oil, 2, "30.00")])

    await salon.put_receipt(body, receipt["id"])

    repriced = await get_receipt(manager, receipt)
    assert (repriced["number"], repriced["status"], repriced["total"]) == (1, "completed", "60.00")
    assert [entry["action"] for entry in repriced["history"]] == ["repriced", "declined"]


async def test_repricing_below_the_minimum_needs_a_new_approval(
    salon, manager, employee, argan_oil, receipt, approval
):
    await post_decision(manager, approval, "declined")
    body = build_receipt_body(employee, [build_line(argan_oil, 2, "28.00")])
    repriced = read_json(await salon.put_receipt(body, receipt["id"]))
    assert [item["status"] for item in repriced["approvals"]] == ["pending", "declined"]

    await post_decision(manager, repriced["approvals"][0], "approved")

    assert (await get_receipt(manager, receipt))["status"] == "completed"


async def test_retry_of_a_declined_body_asks_for_no_new_approval(
    salon, manager, employee, argan_oil, receipt, approval
):
    await post_decision(manager, approval, "declined")
    body = build_receipt_body(employee, [build_line(argan_oil, 2, "25.00")])

    assert read_json(await salon.put_receipt(body, receipt["id"]))["status"] == "declined"


async def test_pending_receipt_cannot_be_repriced(salon, employee, argan_oil, receipt):
    body = build_receipt_body(employee, [build_line(argan_oil)])

    assert (await salon.put_receipt(body, receipt["id"])).status_code == 409


async def test_pending_receipt_cannot_be_voided(manager, receipt):
    assert (await post_void(manager, receipt)).status_code == 409


async def test_decided_list_is_ordered_by_decision(manager, approval, two_approval_receipt):
    await post_decision(manager, two_approval_receipt["approvals"][0], "approved")
    await post_decision(manager, approval, "declined")

    items = await list_approvals(manager, status="decided")

    assert [item["status"] for item in items] == ["declined", "approved"]


async def test_pending_list_pages_oldest_first(manager, approval, two_approval_receipt):
    query = {"status": "pending", "limit": 1}
    first_page = read_json(await manager.client.get("/approvals", params=query))

    second_page = await list_approvals(manager, status="pending", cursor=first_page["nextCursor"])

    assert [item["receiptNumber"] for item in first_page["items"] + second_page] == [1, 2, 2]


async def test_pending_count_leaves_out_decided_approvals(manager, approval, two_approval_receipt):
    await post_decision(manager, approval, "approved")

    assert read_json(await manager.client.get("/approvals/pending-count")) == {"count": 2}


async def test_approval_read_by_id_names_who_decided(manager, approval):
    await post_decision(manager, approval, "approved")

    item = read_json(await manager.client.get(f"/approvals/{approval['id']}"))

    assert (item["status"], item["decidedByName"]) == ("approved", "Dana Reyes")


async def test_manager_of_another_store_cannot_decide(other_salon, approval):
    assert (await post_decision(other_salon.manager, approval, "approved")).status_code == 404
