"""Makes a week visible to its staff."""

from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from salonside.core.database import lock_store
from salonside.core.date_text import format_date_range, format_duration, format_weekday_date
from salonside.core.events import Audience, EventType, publish_event
from salonside.core.periods import DateRange
from salonside.core.store_profile import StoreProfile
from salonside.models.notifications import NotificationType
from salonside.models.schedule import PublishedWeek, Shift
from salonside.notifications.service import NotificationContent, create_notifications
from salonside.schedule.grouping import group_by_user
from salonside.schedule.queries import is_week_published, list_shifts
from salonside.schedule.times import get_duration_minutes, resolve_week


async def publish_week(session: AsyncSession, store: StoreProfile, week_start: date) -> list[UUID]:
    """Return the ids of the people with a shift that week, or none if it was published before."""
    week = resolve_week(store, week_start)
    await lock_store(session, store.id)
    if await is_week_published(session, store, week_start):
        return []

    session.add(PublishedWeek(store_id=store.id, week_start=week_start))
    return await publish_shifts(session, store, week, await list_shifts(session, store, week))


async def publish_shifts(
    session: AsyncSession, store: StoreProfile, week: DateRange, shifts: Sequence[Shift]
) -> list[UUID]:
    """Publish `shifts`, given earliest first, with one notification a person. Return their ids."""
    for shift in shifts:
        shift.published = True
    shifts_by_user = group_by_user(shifts)
    await create_notifications(
        session,
        [
            (user_id, _build_notification(week, user_shifts))
            for user_id, user_shifts in shifts_by_user.items()
        ],
    )
    publish_event(session, EventType.SHIFT_PUBLISHED, store.id, audience=Audience.STORE)
    return list(shifts_by_user)


def _build_notification(week: DateRange, shifts: Sequence[Shift]) -> NotificationContent:
    count = "1 new shift" if len(shifts) == 1 else f"{len(shifts)} new shifts"
    duration = format_duration(sum(get_duration_minutes(shift) for shift in shifts))
    return NotificationContent(
        type=NotificationType.SCHEDULE_POSTED,
        title_template=f"Schedule posted for {format_date_range(week)}",
        body=f"{count} ({duration}), starting {format_weekday_date(shifts[0].date)}",
        date=shifts[0].date,
    )
