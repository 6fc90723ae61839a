"""Flags entries that probably miss a clock-out, and tells the employee and the managers."""

from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from salonside.core.clock import get_current_time
from salonside.core.context import AppContext
from salonside.core.database import lock_store
from salonside.core.date_text import format_time, format_weekday_date
from salonside.core.events import EventType, publish_event
from salonside.core.store_profile import StoreProfile
from salonside.models.notifications import NotificationType
from salonside.models.stores import Store
from salonside.models.timecards import MAX_ENTRY_DURATION, TimecardFlag, TimeClockEntry
from salonside.models.users import Role, User
from salonside.notifications.service import NotificationContent, notify_managers, notify_users
from salonside.pay.worked_time import list_open_entries, list_unsettled_entries

FLAG_EXPLANATIONS = {
    TimecardFlag.OVER_16_HOURS: "ran for more than 16 hours",
    TimecardFlag.ENDED_BY_CLOCK_IN: "was still open at the next clock-in",
    TimecardFlag.ENDED_BY_DEACTIVATION: "was still open when the account was closed",
}


async def flag_entry(
    session: AsyncSession, store: StoreProfile, entry: TimeClockEntry, flag: TimecardFlag
) -> None:
    """Set `flag`. An entry that already has one causes no second notification."""
    was_flagged = entry.flag is not TimecardFlag.NONE
    entry.flag = flag
    if was_flagged:
        return

    clock_in = store.to_local_time(entry.clock_in)
    body = (
        f"The timecard from {format_weekday_date(clock_in.date())}, {format_time(clock_in)}"
        f" {FLAG_EXPLANATIONS[flag]}."
    )

    def build_content(title_template: str, next_step: str) -> NotificationContent:
        return NotificationContent(
            type=NotificationType.TIMECARD_FLAGGED,
            title_template=title_template,
            body=f"{body} {next_step}",
            subject_user_id=entry.user_id,
            resource_id=entry.user_id,
            date=clock_in.date(),
        )

    manager_content = build_content("{name} may have missed a clock-out", "Correct or confirm it.")
    await notify_managers(session, store.id, manager_content)
    user = await session.get_one(User, entry.user_id)
    if user.role is Role.EMPLOYEE:
        content = build_content("Did you miss a clock-out?", "Tell your manager when you left.")
        await notify_users(session, [user.id], content)


async def list_flagged_entries(session: AsyncSession, store_id: UUID) -> list[TimeClockEntry]:
    """Return the entries of any date that await a manager's review, earliest first."""
    entries = await list_unsettled_entries(session, store_id)
    return [entry for entry in entries if entry.is_flagged]


async def flag_overlong_entries(context: AppContext) -> None:
    """Scheduled job. The store's lock lets exactly one worker flag each entry."""
    select_store_ids = select(TimeClockEntry.store_id).where(
        col(TimeClockEntry.clock_out).is_(None),
        col(TimeClockEntry.deleted_at).is_(None),
        TimeClockEntry.flag == TimecardFlag.NONE,
        TimeClockEntry.clock_in < get_current_time() - MAX_ENTRY_DURATION,
    )
    async with context.session_factory() as session:
        stores = await session.exec(select(Store).where(col(Store.id).in_(select_store_ids)))
        profiles = [store.to_profile() for store in stores]

    for store in profiles:
        async with context.session_factory.begin() as session:
            await lock_store(session, store.id)
            for entry in await list_open_entries(session, store.id):
                if entry.is_overlong and entry.flag is TimecardFlag.NONE:
                    await flag_entry(session, store, entry, TimecardFlag.OVER_16_HOURS)
                    publish_event(
                        session, EventType.TIME_CLOCK_UPDATED, store.id, user_id=entry.user_id
                    )
