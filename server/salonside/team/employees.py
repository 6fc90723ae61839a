"""A manager's changes to the people of a store."""

from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from salonside.access.login_sessions import revoke_user_sessions
from salonside.access.people import get_user
from salonside.auth.pin_hashing import hash_pin
from salonside.auth.pins import set_pin
from salonside.core.database import flush_or_raise, lock_store
from salonside.core.errors import ConflictError, NotFoundError
from salonside.core.events import EventType, publish_event
from salonside.core.settings import Settings
from salonside.core.store_profile import StoreProfile
from salonside.models.users import Role, User
from salonside.notifications.service import delete_manager_notifications
from salonside.team.assignments import assign_salary_group
from salonside.team.deactivation import deactivate_user, require_another_manager
from salonside.team.schemas import EmployeeCreate, EmployeeUpdate


class UsernameTakenError(ConflictError):
    code = "username_taken"

    def __init__(self, username: str | None) -> None:
        problem = f"The username {username!r} is already in use"
        super().__init__(problem, fields={"username": problem})


async def get_employee(session: AsyncSession, store_id: UUID, user_id: UUID) -> User:
    user = await get_user(session, store_id, user_id)
    if user.deleted_at:
        raise NotFoundError("User", user_id)
    return user


async def create_employee(
    session: AsyncSession, settings: Settings, store: StoreProfile, values: EmployeeCreate
) -> User:
    pin_hash = await hash_pin(settings, values.pin)
    await lock_store(session, store.id)
    if await session.get(User, values.id):
        return await get_employee(session, store.id, values.id)

    user = User(
        id=values.id,
        store_id=store.id,
        name=values.name,
        username=values.username,
        role=values.role,
        pin_hash=pin_hash,
    )
    await _save_user(session, user)
    if values.salary_group_id:
        today = store.get_today()
        await assign_salary_group(session, store, user.id, values.salary_group_id, today)
    return user


async def update_employee(
    session: AsyncSession,
    settings: Settings,
    store: StoreProfile,
    user_id: UUID,
    values: EmployeeUpdate,
) -> User:
    await lock_store(session, store.id)
    user = await get_employee(session, store.id, user_id)
    user.sqlmodel_update(values.model_dump(include={"name", "username"}, exclude_none=True))
    await _save_user(session, user)

    if "salary_group_id" in values.model_fields_set:
        effective_date = values.effective_date or store.get_today()
        await assign_salary_group(session, store, user.id, values.salary_group_id, effective_date)
    if values.pin:
        await set_pin(session, settings, user, values.pin)
    if values.role and values.role is not user.role:
        await _change_role(session, user, values.role)
    if values.active:
        user.active = True
    elif values.active is False and user.active:
        await deactivate_user(session, store, user)
    return user


async def _change_role(session: AsyncSession, user: User, role: Role) -> None:
    await require_another_manager(session, user)
    user.role = role
    user.alert_email = None
    await delete_manager_notifications(session, user.id)
    await revoke_user_sessions(session, user)


async def _save_user(session: AsyncSession, user: User) -> None:
    session.add(user)
    await flush_or_raise(
        session, {"users_store_id_username_key": UsernameTakenError(user.username)}
    )
    publish_event(
        session, EventType.EMPLOYEE_UPDATED, user.store_id, resource_id=user.id, user_id=user.id
    )
