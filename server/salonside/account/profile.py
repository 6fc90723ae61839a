"""Changes that people make to their own account."""

from sqlmodel.ext.asyncio.session import AsyncSession

from salonside.access.caller import Caller
from salonside.access.people import get_user
from salonside.account.schemas import PinChange, ProfileUpdate
from salonside.auth.pins import check_pin, set_pin
from salonside.core.errors import InvalidFieldError, UnauthorizedError
from salonside.core.events import EventType, publish_event
from salonside.core.settings import Settings
from salonside.models.users import User


class WrongPinError(InvalidFieldError):
    """A 422, because the app signs out on a 401."""

    code = "wrong_pin"


async def lock_own_user(session: AsyncSession, caller: Caller) -> User:
    """Lock the caller's row, so that a concurrent deletion cannot be followed by personal data."""
    user = await session.get_one(User, caller.id, with_for_update={"key_share": True})
    if user.deleted_at:
        raise UnauthorizedError("The account was deleted")
    return user


def publish_profile_change(session: AsyncSession, user: User) -> None:
    publish_event(
        session, EventType.EMPLOYEE_UPDATED, user.store_id, resource_id=user.id, user_id=user.id
    )


async def update_profile(session: AsyncSession, caller: Caller, values: ProfileUpdate) -> User:
    if values.alert_email and not caller.is_manager:
        raise InvalidFieldError("alertEmail", "Only a manager can set an alert email")

    user = await lock_own_user(session, caller)
    user.sqlmodel_update(
        values.model_dump(exclude_unset=True), update={"name": values.name or user.name}
    )
    publish_profile_change(session, user)
    return user


async def change_pin(
    session: AsyncSession, settings: Settings, caller: Caller, values: PinChange
) -> None:
    user = await get_user(session, caller.store.id, caller.id)
    if not await check_pin(session, settings, caller.store, user, values.old_pin):
        raise WrongPinError("oldPin", "The current PIN is incorrect")
    await set_pin(session, settings, user, values.new_pin, kept_session_id=caller.login_session_id)
