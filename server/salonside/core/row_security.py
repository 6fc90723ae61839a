"""Selects the database role, store and user that row-level security applies to a session.

A session starts as the table owner, which sees every store. Authentication narrows it with
`restrict_session` or `record_scope`; `run_as_owner` is the only way back.
"""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Connection,
    SQLColumnExpression,
    Text,
    bindparam,
    cast,
    event,
    func,
    literal_column,
    select,
    true,
)
from sqlalchemy.orm import SessionTransaction
from sqlmodel import Session
from sqlmodel.ext.asyncio.session import AsyncSession


class DatabaseRole(StrEnum):
    EMPLOYEE = "salonside_employee"
    MANAGER = "salonside_manager"


@dataclass(frozen=True)
class AccessScope:
    role: DatabaseRole
    store_id: UUID
    user_id: UUID | None = None


def build_scope_columns(
    role: SQLColumnExpression[Any],
    store_id: SQLColumnExpression[Any],
    user_id: SQLColumnExpression[Any],
) -> list[ColumnElement[str]]:
    """Return columns that apply a scope to the rest of the transaction that selects them."""
    values = {"role": role, "salonside.store_id": store_id, "salonside.user_id": user_id}
    return [
        func.set_config(literal_column(f"'{name}'"), cast(value, Text), true())
        for name, value in values.items()
    ]


_SCOPE_KEY = "access_scope"
_SET_SCOPE = select(
    *build_scope_columns(bindparam("role"), bindparam("store_id"), bindparam("user_id"))
)


def _apply_scope(connection: Connection, scope: AccessScope | None) -> None:
    parameters = {
        "role": scope.role.value if scope else "none",
        "store_id": str(scope.store_id) if scope else "",
        "user_id": str(scope.user_id) if scope and scope.user_id else "",
    }
    connection.execute(_SET_SCOPE, parameters)


@event.listens_for(Session, "after_begin")
def _restore_scope(session: Session, _: SessionTransaction, connection: Connection) -> None:
    """The settings end with each transaction, so one that follows a commit needs them again."""
    if scope := session.info.get(_SCOPE_KEY):
        _apply_scope(connection, scope)


async def _switch_scope(session: AsyncSession, scope: AccessScope | None) -> None:
    # Pending rows are written under the scope that created them.
    await session.flush()
    session.info[_SCOPE_KEY] = scope
    if session.in_transaction():
        connection = await session.connection()
        await connection.run_sync(_apply_scope, scope)


async def restrict_session(session: AsyncSession, scope: AccessScope) -> None:
    await _switch_scope(session, scope)


def record_scope(session: AsyncSession, scope: AccessScope) -> None:
    """Restrict a session whose transaction has already selected the columns of `scope`."""
    session.info[_SCOPE_KEY] = scope


def is_employee_session(session: AsyncSession) -> bool:
    scope: AccessScope | None = session.info.get(_SCOPE_KEY)
    return scope is not None and scope.role is DatabaseRole.EMPLOYEE


@asynccontextmanager
async def run_as_owner(session: AsyncSession) -> AsyncIterator[None]:
    """Lift row-level security inside the block, whose queries must filter by store themselves.

    An exception that leaves the block rolls the transaction back.
    """
    scope = session.info.get(_SCOPE_KEY)
    if scope is None:
        yield
        return
    await _switch_scope(session, None)
    try:
        yield
        await _switch_scope(session, scope)
    except BaseException:
        session.info[_SCOPE_KEY] = scope
        await session.rollback()
        raise
