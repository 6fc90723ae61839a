"""Connections, sessions and locks."""

import asyncio
from collections.abc import Mapping, Sequence
from typing import Any
from uuid import UUID

import psycopg
from sqlalchemy import URL, Executable, Row, func, make_url
from sqlalchemy.exc import DBAPIError, IntegrityError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.ext.asyncio import AsyncEngine, async_sessionmaker, create_async_engine
from sqlalchemy.orm import Session
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from salonside.core.errors import ApiError
from salonside.core.settings import Settings

CONNECT_TIMEOUT_SECONDS = 3
CHECKOUT_TIMEOUT_SECONDS = 30
DATABASE_OUTAGE_ERRORS = (OperationalError, PoolTimeoutError)

SessionFactory = async_sessionmaker[AsyncSession]


def get_sqlalchemy_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(settings: Settings) -> AsyncEngine:
    return create_async_engine(
        get_sqlalchemy_url(settings.database_url),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        hide_parameters=True,
        connect_args={
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            # PostgreSQL moves a prepared statement to one plan for all parameters, but stores
            # and date ranges differ in size by orders of magnitude.
            "prepare_threshold": None,
        },
    )


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, class_=AsyncSession, expire_on_commit=False)


async def check_out_connection(session: AsyncSession, limiter: asyncio.Semaphore) -> None:
    """Give `session` its connection, in order of arrival.

    The pool lets a newcomer overtake a waiting request, which then starts again at the back of
    the queue. `limiter` is first in, first out, and keeps that queue short.
    """
    try:
        async with asyncio.timeout(CHECKOUT_TIMEOUT_SECONDS), limiter:
            await session.connection()
    except TimeoutError as error:
        raise PoolTimeoutError(f"No connection within {CHECKOUT_TIMEOUT_SECONDS} s") from error


async def lock_store(session: AsyncSession, store_id: UUID) -> None:
    """Run this transaction alone among the writers of `store_id`, until it ends.

    Call it before reading what a write depends on. A salon writes little, and one lock keeps
    receipt numbers, stock, awards, closed periods and the last manager consistent with no
    lock ordering to get wrong.
    """
    lock_key = func.hashtextextended(str(store_id), 0)
    await session.exec(select(func.pg_advisory_xact_lock(lock_key)))


async def fetch_rows(
    session: AsyncSession, statement: Executable, parameters: Mapping[str, object] | None = None
) -> Sequence[Row[Any]]:
    """Run a SQLAlchemy select of plain columns, which `session.exec` types only up to four."""

    def execute_statement(sync_session: Session) -> Sequence[Row[Any]]:
        sync_session.flush()
        return sync_session.connection().execute(statement, parameters).all()

    return await session.run_sync(execute_statement)


def describe_outage(error: Exception) -> str:
    """Return the first line of the driver's message. The others hold hints and the SQL."""
    cause = error.orig if isinstance(error, DBAPIError) else error
    return str(cause).partition("\n")[0]


def get_constraint_name(error: IntegrityError) -> str:
    if isinstance(error.orig, psycopg.Error):
        return error.orig.diag.constraint_name or ""
    return ""


async def flush_or_raise(session: AsyncSession, errors: Mapping[str, ApiError]) -> None:
    """Flush `session`, raising the entry of `errors` that names the violated constraint."""
    try:
        await session.flush()
    except IntegrityError as error:
        if api_error := errors.get(get_constraint_name(error)):
            raise api_error from error
        raise
