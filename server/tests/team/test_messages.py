import pytest

from tests.support.notifications import list_notifications
from tests.support.salon import create_id, read_json


async def post_message(manager, text, message_id=None):
    return await manager.client.post(
        "/messages", json={"id": message_id or create_id(), "text": text}
    )


async def test_employee_reads_the_message_in_their_inbox(manager, employee):
    await post_message(manager, "Meeting at 9, {name} brings coffee")

    [notification] = await list_notifications(employee)

    assert notification["title"] == "Message from Dana Reyes"
    assert notification["body"] == "Meeting at 9, {name} brings coffee"


async def test_author_is_not_notified(manager):
    await post_message(manager, "Hello")

    assert await list_notifications(manager) == []


async def test_retry_notifies_once(manager, employee):
    message_id = create_id()

    await post_message(manager, "Hello", message_id)
    await post_message(manager, "Hello", message_id)

    assert len(await list_notifications(employee)) == 1


async def test_history_lists_the_newest_first(manager):
    await post_message(manager, "First")
    await post_message(manager, "Second")

    items = read_json(await manager.client.get("/messages"))["items"]

    assert [item["text"] for item in items] == ["Second", "First"]


@pytest.mark.parametrize(("length", "expected_status"), [(0, 422), (280, 200), (281, 422)])
async def test_message_has_1_to_280_characters(manager, length, expected_status):
    assert (await post_message(manager, "é" * length)).status_code == expected_status
