from uuid import UUID, uuid4

from tests.support.notifications import create_notification, list_notifications
from tests.support.salon import read_json


async def get_unread_count(person):
    return read_json(await person.client.get("/notifications/unread-count"))["count"]


async def test_title_takes_the_name_of_its_subject(context, manager, employee):
    await create_notification(
        context, employee, title_template="Message from {name}", subject_user_id=UUID(manager.id)
    )

    assert (await list_notifications(employee))[0]["title"] == "Message from Dana Reyes"


async def test_pages_continue_newest_first_without_repeats(context, employee):
    for body in ["first", "second", "third"]:
        await create_notification(context, employee, body=body)

    first_page = read_json(await employee.client.get("/notifications?limit=2"))
    second_page = await list_notifications(employee, cursor=first_page["nextCursor"])

    assert [item["body"] for item in first_page["items"]] == ["third", "second"]
    assert [item["body"] for item in second_page] == ["first"]


async def test_invalid_cursor_names_the_field(employee):
    response = await employee.client.get("/notifications?cursor=é")

    assert (response.status_code, list(response.json()["fields"])) == (422, ["cursor"])


async def test_updates_leave_out_sales(context, manager):
    await create_notification(context, manager, "approvalRequested")
    await create_notification(context, manager, "saleCompleted")

    updates = await list_notifications(manager, category="updates")

    assert [item["type"] for item in updates] == ["approvalRequested"]


async def test_unread_count_leaves_out_sales(context, manager):
    await create_notification(context, manager, "approvalRequested")
    await create_notification(context, manager, "saleCompleted")

    assert await get_unread_count(manager) == 1


async def test_reading_one_notification_keeps_the_others_unread(context, employee):
    await create_notification(context, employee)
    await create_notification(context, employee)
    newest = (await list_notifications(employee))[0]

    await employee.client.post(f"/notifications/{newest['id']}/read")

    assert [bool(item["readAt"]) for item in await list_notifications(employee)] == [True, False]


async def test_read_all_affects_only_the_caller(context, manager, employee):
    await create_notification(context, manager)
    await create_notification(context, employee)

    await manager.client.post("/notifications/read-all")

    assert (await get_unread_count(manager), await get_unread_count(employee)) == (0, 1)


async def test_shift_reminder_is_read_by_its_shift_id(context, employee):
    shift_id = uuid4()
    await create_notification(context, employee, "shiftReminder", resource_id=shift_id)

    await employee.client.post(f"/notifications/{shift_id}/read")

    assert await get_unread_count(employee) == 0


async def test_reading_all_sales_keeps_updates_unread(context, manager):
    await create_notification(context, manager, "approvalRequested")
    await create_notification(context, manager, "saleCompleted")

    await manager.client.post("/notifications/read-all", params={"category": "sales"})

    is_read = {item["type"]: bool(item["readAt"]) for item in await list_notifications(manager)}
    assert is_read == {"approvalRequested": False, "saleCompleted": True}


async def test_manager_cannot_read_the_notification_of_an_employee(context, manager, employee):
    await create_notification(context, employee)
    notification = (await list_notifications(employee))[0]

    assert (await manager.client.get(f"/notifications/{notification['id']}")).status_code == 404


async def test_recipient_socket_gets_the_notification_id(context, employee, open_socket):
    async with open_socket(employee) as socket:
        await create_notification(context, employee)

        event = (await socket.receive_until("notification.created"))[-1]

    assert read_json(await employee.client.get(f"/notifications/{event['id']}"))["body"] == "Body"
