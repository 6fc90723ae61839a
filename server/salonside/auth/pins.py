"""Checking and setting PINs, and the lock that follows five wrong ones."""

import asyncio
from datetime import timedelta
from uuid import UUID
from weakref import WeakValueDictionary

from sqlmodel import case, col, or_, update
from sqlmodel.ext.asyncio.session import AsyncSession

from salonside.access.login_sessions import revoke_user_sessions
from salonside.auth.pin_hashing import hash_pin, is_pin_correct
from salonside.core.clock import get_current_time
from salonside.core.errors import AccountLockedError
from salonside.core.events import EventType, publish_event
from salonside.core.row_security import run_as_owner
from salonside.core.settings import Settings
from salonside.core.store_profile import StoreProfile
from salonside.models.notifications import NotificationType
from salonside.models.users import User
from salonside.notifications.service import NotificationContent, notify_managers

MAX_FAILED_PINS = 5
LOCK_DURATION = timedelta(minutes=15)

# An attempt counts as failed while it is being evaluated, so five concurrent correct PINs would
# lock out a sixth. Each worker therefore evaluates one attempt per user at a time.
_mutexes_by_user_id: WeakValueDictionary[UUID, asyncio.Lock] = WeakValueDictionary()


async def check_pin(
    session: AsyncSession, settings: Settings, store: StoreProfile, user: User, pin: str
) -> bool:
    """Return whether `pin` is that of `user`, or raise AccountLockedError. Commits."""
    mutex = _mutexes_by_user_id.setdefault(user.id, asyncio.Lock())
    # Releases the database connection before the wait for `mutex`.
    await session.commit()
    async with mutex, run_as_owner(session):
        attempt_number, checked_hash = await _reserve_attempt(session, store, user)
        is_correct = checked_hash is not None and await is_pin_correct(settings, pin, checked_hash)
        if is_correct:
            return await _clear_failed_pins(session, user, checked_hash)
        if attempt_number == MAX_FAILED_PINS:
            await _announce_lock(session, user)
            await session.commit()
        return False


async def _reserve_attempt(
    session: AsyncSession, store: StoreProfile, user: User
) -> tuple[int, str | None]:
    """Count the attempt as failed before it is evaluated, so concurrent guesses share the five."""
    now = get_current_time()
    locked_until = col(User.locked_until)
    attempt_number = case((locked_until <= now, 1), else_=col(User.failed_pins) + 1)
    statement = (
        update(User)
        .where(col(User.id) == user.id, or_(locked_until.is_(None), locked_until <= now))
        .values(
            failed_pins=attempt_number,
            locked_until=case((attempt_number >= MAX_FAILED_PINS, now + LOCK_DURATION)),
        )
        .returning(col(User.failed_pins), col(User.pin_hash))
        .execution_options(synchronize_session=False)
    )
    attempt = (await session.exec(statement)).first()
    if attempt is None:
        await session.refresh(user)
        raise AccountLockedError(store.to_local_time(user.locked_until or now))
    await session.commit()
    return attempt.failed_pins, attempt.pin_hash


async def _clear_failed_pins(session: AsyncSession, user: User, checked_hash: str | None) -> bool:
    """Return False if the PIN was reset or the account deactivated during the hash check.

    The row stays locked until the commit, so a reset cannot miss the session being created.
    """
    result = await session.exec(
        update(User)
        .where(col(User.id) == user.id, col(User.pin_hash) == checked_hash, col(User.active))
        .values(failed_pins=0, locked_until=None)
    )
    return result.rowcount == 1


async def _announce_lock(session: AsyncSession, user: User) -> None:
    content = NotificationContent(
        type=NotificationType.ACCOUNT_LOCKED,
        title_template="{name} is locked out",
        body="Five wrong PINs. The lock lifts in 15 minutes, or when you reset their PIN.",
        subject_user_id=user.id,
        resource_id=user.id,
    )
    await notify_managers(session, user.store_id, content)
    publish_event(session, EventType.EMPLOYEE_UPDATED, user.store_id, resource_id=user.id)


async def set_pin(
    session: AsyncSession,
    settings: Settings,
    user: User,
    pin: str,
    *,
    kept_session_id: UUID | None = None,
) -> None:
    """Replace the PIN, lift the lock, and sign out every device but `kept_session_id`."""
    pin_hash = await hash_pin(settings, pin)
    async with run_as_owner(session):
        await session.exec(
            update(User)
            .where(col(User.id) == user.id)
            .values(pin_hash=pin_hash, failed_pins=0, locked_until=None)
        )
        await revoke_user_sessions(session, user, kept_session_id=kept_session_id)
