from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from salonside.auth.pin_hashing import hash_pin
from salonside.core.database import flush_or_raise, lock_store
from salonside.core.errors import ConflictError
from salonside.core.events import EventType, publish_event
from salonside.core.settings import Settings
from salonside.core.store_profile import StoreProfile
from salonside.core.text import fold_text
from salonside.models.salaries import FIRST_EFFECTIVE_DATE, SalaryAssignment
from salonside.models.users import User
from salonside.team.salary_groups import require_salary_group
from salonside.team.schemas import EmployeeCreate


class UsernameTakenError(ConflictError):
    code = "username_taken"

    def __init__(self, username: str) -> None:
        problem = f"The username {username!r} is already in use"
        super().__init__(problem, fields={"username": problem})


async def list_active_users(session: AsyncSession, store_id: UUID) -> list[User]:
    users = await session.exec(select(User).where(User.store_id == store_id, col(User.active)))
    return sorted(users, key=lambda user: fold_text(user.name))


async def create_employee(
    session: AsyncSession, settings: Settings, store: StoreProfile, values: EmployeeCreate
) -> User:
    pin_hash = await hash_pin(settings, values.pin)
    await lock_store(session, store.id)
    if existing_user := await session.get(User, values.id):
        return existing_user

    user = User(
        id=values.id,
        store_id=store.id,
        name=values.name,
        username=values.username,
        role=values.role,
        pin_hash=pin_hash,
    )
    session.add(user)
    await flush_or_raise(
        session, {"users_store_id_username_key": UsernameTakenError(values.username)}
    )
    if values.salary_group_id:
        await require_salary_group(session, store.id, values.salary_group_id)
        session.add(
            SalaryAssignment(
                store_id=store.id,
                user_id=user.id,
                effective_date=FIRST_EFFECTIVE_DATE,
                salary_group_id=values.salary_group_id,
            )
        )
    publish_event(session, EventType.EMPLOYEE_UPDATED, store.id, resource_id=user.id)
    return user
