from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from salonside.access.dependencies import CallerDep
from salonside.core.dependencies import SessionDep
from salonside.core.schemas import Page
from salonside.models.notifications import NotificationType
from salonside.notifications import inbox, preferences, push
from salonside.notifications.schemas import (
    DeviceTokenWrite,
    NotificationCategory,
    NotificationQuery,
    NotificationRead,
    PreferenceRead,
    PreferenceWrite,
    UnreadCountRead,
)

router = APIRouter(tags=["notifications"])


@router.get("/notifications")
async def list_notifications(
    session: SessionDep, caller: CallerDep, query: Annotated[NotificationQuery, Query()]
) -> Page[NotificationRead]:
    return await inbox.list_notifications(session, caller, query)


@router.get("/notifications/unread-count")
async def count_unread_notifications(session: SessionDep, caller: CallerDep) -> UnreadCountRead:
    return UnreadCountRead(count=await inbox.count_unread_updates(session, caller))


@router.post("/notifications/read-all", status_code=204)
async def mark_all_notifications_read(
    session: SessionDep, caller: CallerDep, category: NotificationCategory | None = None
) -> None:
    await inbox.mark_as_read(session, caller, category=category)


@router.get("/notifications/{notification_id}")
async def get_notification(
    session: SessionDep, caller: CallerDep, notification_id: UUID
) -> NotificationRead:
    return await inbox.get_notification(session, caller, notification_id)


@router.post("/notifications/{notification_id}/read", status_code=204)
async def mark_notification_read(
    session: SessionDep, caller: CallerDep, notification_id: UUID
) -> None:
    await inbox.mark_as_read(session, caller, notification_id)


@router.get("/me/notification-preferences")
async def list_notification_preferences(
    session: SessionDep, caller: CallerDep
) -> Page[PreferenceRead]:
    return Page(items=await preferences.list_preferences(session, caller))


@router.put("/me/notification-preferences/{notification_type}")
async def save_notification_preference(
    session: SessionDep,
    caller: CallerDep,
    notification_type: NotificationType,
    body: PreferenceWrite,
) -> PreferenceRead:
    return await preferences.save_preference(
        session, caller, notification_type, enabled=body.enabled
    )


@router.put("/me/device-token", status_code=204)
async def register_device_token(
    session: SessionDep, caller: CallerDep, body: DeviceTokenWrite
) -> None:
    await push.register_device_token(session, caller, body.token)


@router.delete("/me/device-token", status_code=204)
async def unregister_device_token(session: SessionDep, caller: CallerDep) -> None:
    await push.unregister_device_token(session, caller)
