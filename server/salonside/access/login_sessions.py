"""Bearer tokens. A token names a session row, which every request checks."""

from datetime import timedelta
from functools import lru_cache
from typing import Any
from uuid import UUID

import jwt
from sqlalchemy import bindparam, case
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from salonside.access.caller import Caller
from salonside.core.clock import get_current_time
from salonside.core.database import fetch_rows
from salonside.core.errors import UnauthorizedError
from salonside.core.events import Audience, EventType, publish_event
from salonside.core.row_security import (
    DatabaseRole,
    build_scope_columns,
    record_scope,
    run_as_owner,
)
from salonside.core.settings import Settings
from salonside.models.stores import Store, build_store_profile
from salonside.models.users import LoginSession, Role, User

SESSION_LIFETIME = timedelta(days=365)
TOKEN_ALGORITHM = "HS256"

_DATABASE_ROLE = case(
    (col(User.role) == Role.MANAGER, DatabaseRole.MANAGER.value), else_=DatabaseRole.EMPLOYEE.value
)
# Applying the caller's scope in the same statement saves every request a round trip.
_SCOPE_COLUMNS = build_scope_columns(_DATABASE_ROLE, col(Store.id), col(User.id))
_SELECT_CALLER: Select[Any] = (
    Select(col(User.id).label("user_id"), col(User.role), Store, *_SCOPE_COLUMNS)
    .select_from(LoginSession)
    .join(User, col(User.id) == LoginSession.user_id)
    .join(Store, col(Store.id) == User.store_id)
    .where(
        col(LoginSession.id) == bindparam("login_session_id"),
        col(LoginSession.expires_at) > bindparam("now"),
        col(User.active),
    )
)


class AccountDeletedError(UnauthorizedError):
    """Tells each of the account's devices to remove the username and name that it remembers."""

    code = "account_deleted"


def create_login_session(session: AsyncSession, settings: Settings, user: User) -> str:
    """Sign `user` in on a new device, and return its token."""
    login_session = LoginSession(
        store_id=user.store_id, user_id=user.id, expires_at=get_current_time() + SESSION_LIFETIME
    )
    session.add(login_session)
    claims = {"sub": str(user.id), "sid": str(login_session.id)}
    return jwt.encode(claims, settings.token_signing_key, algorithm=TOKEN_ALGORITHM)


# A token's claims never change and have no expiry. Its session row is what every request checks.
@lru_cache(maxsize=4096)
def _decode_token(token: str, signing_key: bytes) -> tuple[UUID, UUID]:
    """Return the login session id and the user id."""
    try:
        claims = jwt.decode(token, signing_key, algorithms=[TOKEN_ALGORITHM])
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("The bearer token is invalid") from error
    return UUID(claims["sid"]), UUID(claims["sub"])


async def authenticate_token(session: AsyncSession, settings: Settings, token: str) -> Caller:
    """Return the caller that `token` names, and restrict `session` to that caller's rows."""
    login_session_id, user_id = _decode_token(token, settings.token_signing_key)
    parameters = {"login_session_id": login_session_id, "now": get_current_time()}
    rows = await fetch_rows(session, _SELECT_CALLER, parameters)
    if not rows:
        select_deleted_at = select(User.deleted_at).where(User.id == user_id)
        if (await session.exec(select_deleted_at)).first():
            raise AccountDeletedError("The account was deleted")
        raise UnauthorizedError("The session was revoked or has expired")
    row = rows[0]
    caller = Caller(row.user_id, row.role, login_session_id, build_store_profile(row))
    record_scope(session, caller.access_scope)
    return caller


async def revoke_login_session(session: AsyncSession, caller: Caller) -> None:
    """Sign out the device that `caller` is using."""
    async with run_as_owner(session):
        await session.exec(
            delete(LoginSession).where(col(LoginSession.id) == caller.login_session_id)
        )
    _publish_revocation(session, caller.store.id, caller.id)


async def revoke_user_sessions(
    session: AsyncSession, user: User, *, kept_session_id: UUID | None = None
) -> None:
    """Sign `user` out on every device but `kept_session_id`, and close those sockets."""
    statement = delete(LoginSession).where(
        col(LoginSession.user_id) == user.id, col(LoginSession.id) != kept_session_id
    )
    async with run_as_owner(session):
        await session.exec(statement)
    _publish_revocation(session, user.store_id, user.id)


def _publish_revocation(session: AsyncSession, store_id: UUID, user_id: UUID) -> None:
    publish_event(
        session, EventType.SESSION_REVOKED, store_id, user_id=user_id, audience=Audience.USER_ONLY
    )
