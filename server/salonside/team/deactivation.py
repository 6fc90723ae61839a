"""Taking someone off the team, or off the managers. Callers hold the store lock."""

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from salonside.access.login_sessions import revoke_user_sessions
from salonside.core.errors import ConflictError
from salonside.core.store_profile import StoreProfile
from salonside.models.users import Role, User
from salonside.schedule.shifts import remove_future_shifts
from salonside.time_off.service import cancel_pending_requests
from salonside.timecards.time_clock import end_open_entry


class LastManagerError(ConflictError):
    code = "last_manager"


async def require_another_manager(session: AsyncSession, user: User) -> None:
    """Raise LastManagerError if `user` is the store's only active manager."""
    statement = select(User.id).where(
        User.store_id == user.store_id, User.role == Role.MANAGER, col(User.active)
    )
    if (await session.exec(statement)).all() == [user.id]:
        raise LastManagerError(f"User {user.id} is the last active manager of the store")


async def deactivate_user(session: AsyncSession, store: StoreProfile, user: User) -> None:
    await require_another_manager(session, user)
    user.active = False
    await revoke_user_sessions(session, user)
    await end_open_entry(session, store, user.id)
    await remove_future_shifts(session, store, user.id)
    await cancel_pending_requests(session, store, user.id)
