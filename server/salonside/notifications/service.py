"""Creates notifications, in the transaction of the change that causes them."""

import datetime as dt
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlmodel import and_, col, delete, or_, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from salonside.core.clock import get_current_time
from salonside.core.events import Audience, EventType, publish_event
from salonside.core.row_security import run_as_owner
from salonside.models.notifications import Notification, NotificationPreference, NotificationType
from salonside.models.users import Role, User
from salonside.notifications.preferences import MANAGER_ONLY_TYPES


@dataclass(frozen=True)
class NotificationContent:
    """No field may hold a staff name, because deleting an account must leave no copy of it.

    `title_template` is fixed text, in which `{name}` stands for `subject_user_id`. Text that
    people typed belongs in `body`. `resource_id` and `date` tell the app what a tap opens.
    """

    type: NotificationType
    title_template: str
    body: str
    subject_user_id: UUID | None = None
    resource_id: UUID | None = None
    date: dt.date | None = None


async def create_notifications(
    session: AsyncSession, deliveries: Sequence[tuple[UUID, NotificationContent]]
) -> None:
    """Notify each user id of its content, unless that user is inactive or turned the type off."""
    user_ids = {user_id for user_id, _ in deliveries}
    if not user_ids:
        return
    select_recipients = select(User.id, User.store_id).where(
        col(User.id).in_(user_ids), col(User.active)
    )
    select_disabled_types = select(
        NotificationPreference.user_id, NotificationPreference.type
    ).where(col(NotificationPreference.user_id).in_(user_ids), ~col(NotificationPreference.enabled))

    async with run_as_owner(session):
        store_ids = dict((await session.exec(select_recipients)).all())
        disabled_types = set(await session.exec(select_disabled_types))
        for user_id, content in deliveries:
            if user_id in store_ids and (user_id, content.type) not in disabled_types:
                _add_notification(session, store_ids[user_id], user_id, content)


def _add_notification(
    session: AsyncSession, store_id: UUID, user_id: UUID, content: NotificationContent
) -> None:
    notification = Notification(store_id=store_id, user_id=user_id, **vars(content))
    session.add(notification)
    publish_event(
        session,
        EventType.NOTIFICATION_CREATED,
        store_id,
        resource_id=notification.id,
        user_id=user_id,
        audience=Audience.USER_ONLY,
    )


async def notify_users(
    session: AsyncSession, user_ids: Iterable[UUID], content: NotificationContent
) -> None:
    await create_notifications(session, [(user_id, content) for user_id in user_ids])


async def notify_managers(
    session: AsyncSession, store_id: UUID, *contents: NotificationContent
) -> None:
    statement = select(User.id).where(User.store_id == store_id, User.role == Role.MANAGER)
    async with run_as_owner(session):
        manager_ids = (await session.exec(statement)).all()
        await create_notifications(
            session, [(user_id, content) for content in contents for user_id in manager_ids]
        )


async def resolve_manager_notifications(
    session: AsyncSession,
    store_id: UUID,
    notification_type: NotificationType,
    resource_ids: Sequence[UUID],
) -> None:
    """Mark each manager's notifications of `resource_ids` as read: they need no answer any more."""
    select_manager_ids = select(User.id).where(User.store_id == store_id, User.role == Role.MANAGER)
    statement = update(Notification).where(
        col(Notification.user_id).in_(select_manager_ids),
        col(Notification.type) == notification_type,
        col(Notification.resource_id).in_(resource_ids),
        col(Notification.read_at).is_(None),
    )
    async with run_as_owner(session):
        await session.exec(statement.values(read_at=get_current_time()))
    publish_event(session, EventType.NOTIFICATION_READ, store_id)


async def delete_manager_notifications(session: AsyncSession, user_id: UUID) -> None:
    """Delete what `user_id` received as a manager: it describes colleagues' sales and hours."""
    is_colleague_timecard = and_(
        col(Notification.type) == NotificationType.TIMECARD_FLAGGED,
        col(Notification.subject_user_id) != user_id,
    )
    statement = delete(Notification).where(
        col(Notification.user_id) == user_id,
        or_(col(Notification.type).in_(MANAGER_ONLY_TYPES), is_colleague_timecard),
    )
    async with run_as_owner(session):
        await session.exec(statement)
