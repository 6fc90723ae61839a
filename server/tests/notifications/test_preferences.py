from tests.support.notifications import create_notification, list_notifications
from tests.support.salon import read_json


async def save_preference(person, notification_type, enabled):
    url = f"/me/notification-preferences/{notification_type}"
    read_json(await person.client.put(url, json={"enabled": enabled}))


async def get_preferences(person):
    items = read_json(await person.client.get("/me/notification-preferences"))["items"]
    return {item["type"]: item["enabled"] for item in items}


async def test_every_type_starts_enabled(employee):
    assert set((await get_preferences(employee)).values()) == {True}


async def test_only_managers_are_offered_approval_notifications(manager, employee):
    assert "approvalRequested" in await get_preferences(manager)
    assert "approvalRequested" not in await get_preferences(employee)


async def test_disabled_type_creates_no_notification(context, employee):
    await save_preference(employee, "teamMessage", False)

    await create_notification(context, employee, "teamMessage")
    await create_notification(context, employee, "bonusActive")

    assert [item["type"] for item in await list_notifications(employee)] == ["bonusActive"]


async def test_type_can_be_enabled_again(employee):
    await save_preference(employee, "teamMessage", False)

    await save_preference(employee, "teamMessage", True)

    assert (await get_preferences(employee))["teamMessage"] is True
