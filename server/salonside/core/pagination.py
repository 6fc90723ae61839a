"""Keyset pagination over a timestamp and an id."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from datetime import datetime
from typing import TypeVar
from uuid import UUID

from pydantic import AwareDatetime, Field, TypeAdapter
from sqlalchemy import asc, desc, literal, tuple_
from sqlalchemy.orm import Mapped
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select, SelectOfScalar

from salonside.core.errors import InvalidFieldError
from salonside.core.field_types import MAX_DATE, MIN_DATE
from salonside.core.schemas import ApiModel

RowT = TypeVar("RowT")

_cursor_adapter = TypeAdapter(tuple[AwareDatetime, UUID])


class PageQuery(ApiModel):
    cursor: str | None = Field(default=None, max_length=200)
    limit: int = Field(default=50, ge=1, le=100)


def _encode_cursor(timestamp: datetime, row_id: UUID) -> str:
    return urlsafe_b64encode(_cursor_adapter.dump_json((timestamp, row_id))).decode()


def _decode_cursor(cursor: str) -> tuple[datetime, UUID]:
    invalid_cursor = InvalidFieldError("cursor", "Must be the nextCursor of an earlier page")
    try:
        timestamp, row_id = _cursor_adapter.validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        raise invalid_cursor from error
    if not MIN_DATE.year - 1 <= timestamp.year <= MAX_DATE.year + 1:
        raise invalid_cursor
    return timestamp, row_id


async def fetch_page(
    session: AsyncSession,
    statement: Select[RowT] | SelectOfScalar[RowT],
    query: PageQuery,
    *,
    timestamp_column: Mapped[datetime],
    id_column: Mapped[UUID],
    is_oldest_first: bool = False,
) -> tuple[list[RowT], str | None]:
    """Return one page of `statement` and the next cursor. Rows must expose both columns."""
    sort_key = tuple_(timestamp_column, id_column)
    if query.cursor:
        timestamp, row_id = _decode_cursor(query.cursor)
        last_key = tuple_(literal(timestamp), literal(row_id))
        statement = statement.where(sort_key > last_key if is_oldest_first else sort_key < last_key)
    direction = asc if is_oldest_first else desc
    statement = statement.order_by(direction(timestamp_column), direction(id_column))
    rows = list(await session.exec(statement.limit(query.limit + 1)))
    if len(rows) <= query.limit:
        return rows, None
    last_row = rows[query.limit - 1]
    key_values = [getattr(last_row, str(column.key)) for column in sort_key.clauses]
    return rows[: query.limit], _encode_cursor(*key_values)
