"""Adds, changes and removes shifts. In a published week each change takes effect at once."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from salonside.access.people import get_referenced_user
from salonside.core.clock import get_current_time
from salonside.core.database import lock_store
from salonside.core.errors import ConflictError, InvalidFieldError, NotFoundError
from salonside.core.events import EventType, publish_event
from salonside.core.periods import ONE_DAY
from salonside.core.row_security import run_as_owner
from salonside.core.store_profile import StoreProfile
from salonside.models.schedule import Shift
from salonside.schedule.announcements import announce_changes, announce_update
from salonside.schedule.queries import is_week_published
from salonside.schedule.reminders import delete_sent_reminders
from salonside.schedule.schemas import ShiftCreate, ShiftWrite
from salonside.schedule.times import format_interval, has_valid_duration, resolve_shift_bounds


class ShiftOverlapError(ConflictError):
    code = "shift_overlap"

    def __init__(self, store: StoreProfile, existing_shift: Shift) -> None:
        super().__init__(
            f"Overlaps the shift on {format_interval(store, existing_shift)}",
            details={"shiftId": str(existing_shift.id)},
        )


def build_shift(store: StoreProfile, shift_id: UUID, values: ShiftWrite) -> Shift:
    """Return an unsaved draft shift."""
    start_at, end_at = resolve_shift_bounds(store, values.date, values.start_time, values.end_time)
    return Shift(
        id=shift_id,
        store_id=store.id,
        user_id=values.user_id,
        date=values.date,
        week_start=store.calendar.get_week_range(values.date).start_date,
        start_at=start_at,
        end_at=end_at,
        note=values.note,
    )


async def create_shift(session: AsyncSession, store: StoreProfile, values: ShiftCreate) -> Shift:
    await lock_store(session, store.id)
    if stored_shift := await _find_shift(session, store, values.id):
        return stored_shift

    shift = await _prepare_shift(session, store, values.id, values)
    session.add(shift)
    await announce_changes(session, store, "Shift added", [shift])
    return shift


async def update_shift(
    session: AsyncSession, store: StoreProfile, shift_id: UUID, values: ShiftWrite
) -> Shift:
    await lock_store(session, store.id)
    shift = await _find_shift(session, store, shift_id)
    if shift is None:
        raise NotFoundError("Shift", shift_id)

    previous = Shift(**shift.model_dump())
    updated = await _prepare_shift(session, store, shift_id, values)
    if (updated.user_id, updated.start_at) == (previous.user_id, previous.start_at):
        updated.reminded_at = previous.reminded_at
    else:
        await delete_sent_reminders(session, [previous])
    if updated.model_dump() == previous.model_dump():
        return shift

    shift.sqlmodel_update(updated.model_dump())
    await announce_update(session, store, previous, shift)
    return shift


async def delete_shifts(
    session: AsyncSession, store: StoreProfile, shift_ids: Sequence[UUID]
) -> None:
    """Delete those of `shift_ids` that exist, so that a retry succeeds."""
    await lock_store(session, store.id)
    statement = delete(Shift).where(col(Shift.store_id) == store.id, col(Shift.id).in_(shift_ids))
    shifts = (await session.exec(statement.returning(Shift))).scalars().all()
    await delete_sent_reminders(session, shifts)
    await announce_changes(session, store, "Shift removed", shifts)


async def remove_future_shifts(session: AsyncSession, store: StoreProfile, user_id: UUID) -> None:
    """Delete the shifts that a departing `user_id` has not started, without notifying them."""
    statement = delete(Shift).where(
        col(Shift.store_id) == store.id,
        col(Shift.user_id) == user_id,
        col(Shift.start_at) > get_current_time(),
    )
    async with run_as_owner(session):
        shifts = (await session.exec(statement.returning(Shift))).scalars().all()
        await delete_sent_reminders(session, shifts)
    publish_event(session, EventType.SHIFT_UPDATED, store.id)


async def _find_shift(session: AsyncSession, store: StoreProfile, shift_id: UUID) -> Shift | None:
    # The row lock keeps the reminder job, which takes no store lock, off a shift being moved.
    statement = select(Shift).where(Shift.store_id == store.id, Shift.id == shift_id)
    return (await session.exec(statement.with_for_update())).first()


async def _prepare_shift(
    session: AsyncSession, store: StoreProfile, shift_id: UUID, values: ShiftWrite
) -> Shift:
    """Validate `values` and return them as an unsaved shift with its week's status."""
    user = await get_referenced_user(session, store.id, values.user_id, field="userId")
    if not user.active:
        raise InvalidFieldError("userId", "Must be an active employee")
    shift = build_shift(store, shift_id, values)
    if not has_valid_duration(shift):
        raise InvalidFieldError(
            "endTime", "The clocks change that night: a shift must last from 1 minute to 24 hours"
        )
    await _reject_overlap(session, store, shift)
    shift.published = await is_week_published(session, store, shift.date)
    return shift


async def _reject_overlap(session: AsyncSession, store: StoreProfile, shift: Shift) -> None:
    """Name the other shift, which a violation of `shifts_no_overlap` cannot do."""
    statement = select(Shift).where(
        Shift.store_id == store.id,
        Shift.user_id == shift.user_id,
        Shift.id != shift.id,
        col(Shift.date).between(shift.date - ONE_DAY, shift.date + ONE_DAY),
        Shift.start_at < shift.end_at,
        Shift.end_at > shift.start_at,
    )
    if existing_shift := (await session.exec(statement.order_by(col(Shift.start_at)))).first():
        raise ShiftOverlapError(store, existing_shift)
