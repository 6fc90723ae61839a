import asyncio

from salonside.notifications.push import push_new_notifications
from tests.support.notifications import create_notification
from tests.support.salon import create_id


async def register_token(person, token=None):
    token = token or create_id()
    assert (await person.client.put("/me/device-token", json={"token": token})).status_code == 204
    return token


def list_pushed_bodies(context, token):
    messages = context.push_sender.messages
    return [message.body for message in messages if token in message.device_tokens]


async def test_concurrent_workers_push_a_notification_once(context, employee):
    token = await register_token(employee)
    await create_notification(context, employee, body="Staff meeting")

    await asyncio.gather(*(push_new_notifications(context) for _ in range(3)))

    assert list_pushed_bodies(context, token) == ["Staff meeting"]


async def test_signed_out_device_gets_no_push(context, employee):
    token = await register_token(employee)
    await employee.client.post("/auth/logout")
    await create_notification(context, employee)

    await push_new_notifications(context)

    assert list_pushed_bodies(context, token) == []


async def test_unregistered_device_gets_no_push(context, employee):
    token = await register_token(employee)
    await employee.client.delete("/me/device-token")
    await create_notification(context, employee)

    await push_new_notifications(context)

    assert list_pushed_bodies(context, token) == []


async def test_token_moves_to_the_next_user_of_the_phone(context, manager, employee):
    token = await register_token(manager)
    await register_token(employee, token)
    await create_notification(context, manager, body="For Dana")
    await create_notification(context, employee, body="For Maya")

    await push_new_notifications(context)

    assert list_pushed_bodies(context, token) == ["For Maya"]
