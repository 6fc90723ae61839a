"""The reminder that precedes each published shift."""

from collections.abc import Sequence
from datetime import timedelta

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from salonside.core.clock import get_current_time
from salonside.core.context import AppContext
from salonside.core.date_text import format_time
from salonside.core.row_security import run_as_owner
from salonside.core.store_profile import StoreProfile
from salonside.models.notifications import Notification, NotificationType
from salonside.models.schedule import Shift
from salonside.models.stores import Store
from salonside.notifications.service import NotificationContent, create_notifications
from salonside.schedule.times import format_interval

REMINDER_LEAD_TIME = timedelta(minutes=60)


def build_reminder(store: StoreProfile, shift: Shift) -> NotificationContent:
    """The phone shows this and its own scheduled copy under `resource_id`, so only one appears."""
    return NotificationContent(
        type=NotificationType.SHIFT_REMINDER,
        title_template=f"Your shift starts at {format_time(store.to_local_time(shift.start_at))}",
        body=format_interval(store, shift),
        resource_id=shift.id,
        date=shift.date,
    )


async def send_shift_reminders(context: AppContext) -> None:
    """Send each due reminder once: its claim and its notification commit together."""
    now = get_current_time()
    statement = (
        select(Shift, Store)
        .join(Store)
        .where(
            col(Shift.published),
            col(Shift.reminded_at).is_(None),
            Shift.start_at > now,
            Shift.start_at <= now + REMINDER_LEAD_TIME,
        )
        .with_for_update(of=Shift, skip_locked=True)
    )
    async with context.session_factory.begin() as session:
        deliveries = []
        for shift, store in await session.exec(statement):
            shift.reminded_at = now
            deliveries.append((shift.user_id, build_reminder(store.to_profile(), shift)))
        await create_notifications(session, deliveries)


async def delete_sent_reminders(session: AsyncSession, shifts: Sequence[Shift]) -> None:
    """Remove the reminders of `shifts` from their recipients' inboxes."""
    statement = delete(Notification).where(
        col(Notification.user_id).in_({shift.user_id for shift in shifts}),
        col(Notification.type) == NotificationType.SHIFT_REMINDER,
        col(Notification.resource_id).in_([shift.id for shift in shifts]),
    )
    async with run_as_owner(session):
        await session.exec(statement)
