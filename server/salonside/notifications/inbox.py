"""Reading one's own notifications."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_, true
from sqlmodel import col, func, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from salonside.access.caller import Caller
from salonside.access.people import load_people
from salonside.core.clock import get_current_time
from salonside.core.errors import NotFoundError
from salonside.core.events import Audience, EventType, publish_event
from salonside.core.pagination import fetch_page
from salonside.core.schemas import Page
from salonside.models.notifications import Notification, NotificationType
from salonside.notifications.schemas import (
    NotificationCategory,
    NotificationQuery,
    NotificationRead,
)


def _match_category(category: NotificationCategory | None) -> ColumnElement[bool]:
    match category:
        case None:
            return true()
        case NotificationCategory.SALES:
            return col(Notification.type) == NotificationType.SALE_COMPLETED
        case NotificationCategory.UPDATES:
            return col(Notification.type) != NotificationType.SALE_COMPLETED


async def _render_notifications(
    session: AsyncSession, store_id: UUID, notifications: Sequence[Notification]
) -> list[NotificationRead]:
    people = await load_people(session, store_id, (row.subject_user_id for row in notifications))
    return [
        NotificationRead(
            id=row.id,
            type=row.type,
            title=row.render_title(people[row.subject_user_id].name if row.subject_user_id else ""),
            body=row.body,
            resource_id=row.resource_id,
            date=row.date,
            created_at=row.created_at,
            read_at=row.read_at,
        )
        for row in notifications
    ]


async def list_notifications(
    session: AsyncSession, caller: Caller, query: NotificationQuery
) -> Page[NotificationRead]:
    statement = select(Notification).where(
        Notification.user_id == caller.id, _match_category(query.category)
    )
    notifications, next_cursor = await fetch_page(
        session,
        statement,
        query,
        timestamp_column=col(Notification.created_at),
        id_column=col(Notification.id),
    )
    items = await _render_notifications(session, caller.store.id, notifications)
    return Page(items=items, next_cursor=next_cursor)


async def get_notification(
    session: AsyncSession, caller: Caller, notification_id: UUID
) -> NotificationRead:
    notification = await session.get(Notification, notification_id)
    if notification is None or notification.user_id != caller.id:
        raise NotFoundError("Notification", notification_id)
    return (await _render_notifications(session, caller.store.id, [notification]))[0]


async def count_unread_updates(session: AsyncSession, caller: Caller) -> int:
    statement = select(func.count()).where(
        Notification.user_id == caller.id,
        col(Notification.read_at).is_(None),
        _match_category(NotificationCategory.UPDATES),
    )
    return (await session.exec(statement)).one()


async def mark_as_read(
    session: AsyncSession,
    caller: Caller,
    notification_id: UUID | None = None,
    *,
    category: NotificationCategory | None = None,
) -> None:
    """Mark `notification_id` as read, or all of `caller`'s in `category` if it is None."""
    statement = update(Notification).where(
        col(Notification.user_id) == caller.id,
        col(Notification.read_at).is_(None),
        _match_category(category),
    )
    if notification_id:
        # A phone knows a shift reminder by its shift's id, which its locally scheduled copy shares.
        is_shift_reminder = and_(
            col(Notification.type) == NotificationType.SHIFT_REMINDER,
            col(Notification.resource_id) == notification_id,
        )
        statement = statement.where(or_(col(Notification.id) == notification_id, is_shift_reminder))
    await session.exec(statement.values(read_at=get_current_time()))
    publish_event(
        session,
        EventType.NOTIFICATION_READ,
        caller.store.id,
        user_id=caller.id,
        audience=Audience.USER_ONLY,
    )
