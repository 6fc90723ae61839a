"""Creating and reading notifications in tests."""

from uuid import UUID

from salonside.models.notifications import NotificationType
from salonside.notifications.service import NotificationContent, notify_users
from tests.support.salon import read_json


async def create_notification(context, person, notification_type="teamMessage", **values):
    values = {"title_template": "Title", "body": "Body"} | values
    content = NotificationContent(type=NotificationType(notification_type), **values)
    async with context.session_factory.begin() as session:
        await notify_users(session, [UUID(person.id)], content)


async def list_notifications(person, notification_type=None, **query):
    """Return the inbox of `person`, newest first, optionally of one type."""
    response = await person.client.get("/notifications", params={"limit": 100} | query)
    items = read_json(response)["items"]
    return [item for item in items if notification_type in (None, item["type"])]
