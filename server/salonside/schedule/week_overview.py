"""Assembles the manager's grid of people and days."""

from collections import Counter
from collections.abc import Sequence
from datetime import date, timedelta

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from salonside.access.people import PersonRead
from salonside.core.periods import DateRange
from salonside.core.store_profile import StoreProfile
from salonside.core.text import fold_text
from salonside.models.schedule import Shift
from salonside.models.users import Role, User
from salonside.schedule.grouping import group_by_user
from salonside.schedule.hourly_cost import calculate_hourly_cost
from salonside.schedule.queries import (
    ACTIVE_TIME_OFF_STATUSES,
    is_week_published,
    list_shifts,
    list_time_off,
    load_conflicting_shifts,
)
from salonside.schedule.schemas import ShiftRead, ShiftSuggestion, TimeOffSummary, WeekRead, WeekRow
from salonside.schedule.times import get_duration_minutes, get_wall_clock_time

SUGGESTION_HISTORY = timedelta(weeks=4)
MAX_SUGGESTIONS = 4


async def get_week_overview(session: AsyncSession, store: StoreProfile, day: date) -> WeekRead:
    """Return the week that contains `day`, with a row for each active or scheduled person."""
    week = store.calendar.get_week_range(day)
    recent_range = DateRange(week.start_date - SUGGESTION_HISTORY, week.end_date)
    recent_shifts = await list_shifts(session, store, recent_range)
    shifts = [shift for shift in recent_shifts if shift.date in week]
    time_off = await list_time_off(session, store, week, ACTIVE_TIME_OFF_STATUSES)
    conflicts = await load_conflicting_shifts(session, store, time_off)
    cost = await calculate_hourly_cost(session, store, shifts)

    shifts_by_user = group_by_user(shifts)
    recent_shifts_by_user = group_by_user(recent_shifts)
    time_off_by_user = group_by_user(time_off)
    store_suggestions = _suggest_times(store, recent_shifts)
    rows = [
        WeekRow(
            person=PersonRead.model_validate(user),
            active=user.active,
            scheduled_minutes=sum(map(get_duration_minutes, shifts_by_user[user.id])),
            shifts=[ShiftRead.from_shift(store, shift) for shift in shifts_by_user[user.id]],
            time_off=[
                TimeOffSummary.from_request(store, request, conflicts[request.id])
                for request in time_off_by_user[user.id]
            ],
            suggestions=_suggest_times(store, recent_shifts_by_user[user.id])
            or [suggestion.model_copy(update={"note": None}) for suggestion in store_suggestions],
        )
        for user in await _list_staff(session, store)
        if user.active or shifts_by_user[user.id]
    ]
    return WeekRead(
        start_date=week.start_date,
        end_date=week.end_date,
        published=await is_week_published(session, store, day),
        scheduled_minutes=sum(row.scheduled_minutes for row in rows),
        hourly_cost=cost.amount,
        unrated_staff_count=len(cost.unrated_user_ids),
        rows=rows,
    )


async def _list_staff(session: AsyncSession, store: StoreProfile) -> list[User]:
    """Return employees by name, then managers by name."""
    users = await session.exec(select(User).where(User.store_id == store.id))
    return sorted(users, key=lambda user: (user.role is Role.MANAGER, fold_text(user.name)))


def _suggest_times(store: StoreProfile, shifts: Sequence[Shift]) -> list[ShiftSuggestion]:
    """Rank the times of `shifts` by use, then by recency. Each keeps its latest note."""
    times = [
        (get_wall_clock_time(store, shift.start_at), get_wall_clock_time(store, shift.end_at))
        for shift in shifts
    ]
    latest_notes = dict(zip(times, (shift.note for shift in shifts), strict=True))
    return [
        ShiftSuggestion(start_time=start, end_time=end, note=latest_notes[start, end])
        for (start, end), _ in Counter(reversed(times)).most_common(MAX_SUGGESTIONS)
    ]
