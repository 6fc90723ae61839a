"""Tells the managers about a changed shift, and its employee only if it is published."""

from collections.abc import Sequence

from sqlmodel.ext.asyncio.session import AsyncSession

from salonside.core.events import EventType, publish_event
from salonside.core.store_profile import StoreProfile
from salonside.models.notifications import NotificationType
from salonside.models.schedule import Shift
from salonside.notifications.service import NotificationContent, create_notifications
from salonside.schedule.times import format_interval


async def announce_changes(
    session: AsyncSession,
    store: StoreProfile,
    title: str,
    shifts: Sequence[Shift],
    *,
    body_suffix: str = "",
) -> None:
    deliveries = []
    for shift in shifts:
        user_id = shift.user_id if shift.published else None
        publish_event(
            session, EventType.SHIFT_UPDATED, store.id, resource_id=shift.id, user_id=user_id
        )
        if user_id:
            content = NotificationContent(
                type=NotificationType.SHIFT_CHANGED,
                title_template=title,
                body=format_interval(store, shift) + body_suffix,
                resource_id=shift.id,
                date=shift.date,
            )
            deliveries.append((user_id, content))
    await create_notifications(session, deliveries)


async def announce_update(
    session: AsyncSession, store: StoreProfile, previous: Shift, shift: Shift
) -> None:
    """A shift that changes person or visibility is announced as removed and added."""
    if (shift.user_id, shift.published) != (previous.user_id, previous.published):
        await announce_changes(session, store, "Shift removed", [previous])
        await announce_changes(session, store, "Shift added", [shift])
        return

    if (shift.start_at, shift.end_at) != (previous.start_at, previous.end_at):
        suffix = f" (was {format_interval(store, previous)})"
    else:
        suffix = f" (note: {shift.note})" if shift.note else " (note removed)"
    await announce_changes(session, store, "Shift changed", [shift], body_suffix=suffix)
