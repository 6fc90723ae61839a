"""Each person's switches for the notification types."""

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from salonside.access.caller import Caller
from salonside.models.notifications import NotificationPreference, NotificationType
from salonside.models.users import Role
from salonside.notifications.schemas import PreferenceRead

_STAFF_TYPES = [
    NotificationType.SCHEDULE_POSTED,
    NotificationType.SHIFT_CHANGED,
    NotificationType.SHIFT_REMINDER,
    NotificationType.BONUS_ACTIVE,
    NotificationType.BONUS_REACHED,
    NotificationType.TIMECARD_FLAGGED,
    NotificationType.TIMECARD_CORRECTED,
    NotificationType.PAY_PERIOD_CLOSED,
    NotificationType.TEAM_MESSAGE,
]
MANAGER_ONLY_TYPES = [
    NotificationType.APPROVAL_REQUESTED,
    NotificationType.TIME_OFF_REQUESTED,
    NotificationType.ACCOUNT_LOCKED,
    NotificationType.SALE_COMPLETED,
]
TYPES_BY_ROLE = {
    Role.EMPLOYEE: [NotificationType.TIME_OFF_ANSWERED, *_STAFF_TYPES],
    Role.MANAGER: [*MANAGER_ONLY_TYPES, *_STAFF_TYPES],
}


async def list_preferences(session: AsyncSession, caller: Caller) -> list[PreferenceRead]:
    statement = select(NotificationPreference).where(NotificationPreference.user_id == caller.id)
    stored_values = {row.type: row.enabled for row in await session.exec(statement)}
    return [
        PreferenceRead(type=notification_type, enabled=stored_values.get(notification_type, True))
        for notification_type in TYPES_BY_ROLE[caller.role]
    ]


async def save_preference(
    session: AsyncSession, caller: Caller, notification_type: NotificationType, *, enabled: bool
) -> PreferenceRead:
    await session.exec(
        insert(NotificationPreference)
        .values(
            store_id=caller.store.id, user_id=caller.id, type=notification_type, enabled=enabled
        )
        .on_conflict_do_update(index_elements=["user_id", "type"], set_={"enabled": enabled})
    )
    return PreferenceRead(type=notification_type, enabled=enabled)
