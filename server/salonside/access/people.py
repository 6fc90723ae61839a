"""Looks up a store's people. Records hold user ids and get their names here, when read."""

from collections.abc import Iterable
from contextlib import nullcontext
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from salonside.core.errors import InvalidFieldError, NotFoundError
from salonside.core.row_security import is_employee_session, run_as_owner
from salonside.core.schemas import ReadModel
from salonside.core.text import fold_text
from salonside.models.users import User, get_photo_url


class PersonRead(ReadModel):
    """What anyone in the store may see of a colleague."""

    id: UUID
    name: str
    photo_url: str | None


async def load_people(
    session: AsyncSession, store_id: UUID, user_ids: Iterable[UUID | None]
) -> dict[UUID, PersonRead]:
    """Return the people among `user_ids`. An employee cannot read those rows directly."""
    distinct_ids = {user_id for user_id in user_ids if user_id}
    if not distinct_ids:
        return {}
    statement = select(User.id, User.name, User.photo_id).where(
        User.store_id == store_id, col(User.id).in_(distinct_ids)
    )
    async with run_as_owner(session) if is_employee_session(session) else nullcontext():
        rows = await session.exec(statement)
    return {
        user_id: PersonRead(id=user_id, name=name, photo_url=get_photo_url(photo_id))
        for user_id, name, photo_id in rows
    }


async def list_active_users(session: AsyncSession, store_id: UUID) -> list[User]:
    users = await session.exec(select(User).where(User.store_id == store_id, col(User.active)))
    return sorted(users, key=lambda user: fold_text(user.name))


async def get_user(session: AsyncSession, store_id: UUID, user_id: UUID) -> User:
    """Return the user that a URL names, or raise NotFoundError."""
    user = await session.get(User, user_id)
    if user is None or user.store_id != store_id:
        raise NotFoundError("User", user_id)
    return user


async def get_referenced_user(
    session: AsyncSession, store_id: UUID, user_id: UUID, *, field: str
) -> User:
    """Return the user that the request's `field` names, or raise InvalidFieldError."""
    try:
        return await get_user(session, store_id, user_id)
    except NotFoundError as error:
        raise InvalidFieldError(field, error.message) from error
