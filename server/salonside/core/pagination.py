"""Keyset pagination over a timestamp and an id."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from functools import cached_property
from typing import Any, TypeVar
from uuid import UUID

from pydantic import AwareDatetime, Field, TypeAdapter
from sqlalchemy import DateTime, Tuple, Uuid, asc, bindparam, desc, tuple_
from sqlalchemy import Select as AnySelect
from sqlalchemy.orm import Mapped
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select, SelectOfScalar

from salonside.core.errors import InvalidFieldError
from salonside.core.field_types import MAX_DATE, MIN_DATE
from salonside.core.schemas import ApiModel

RowT = TypeVar("RowT")
SelectT = TypeVar("SelectT", bound=AnySelect[Any])

_LAST_TIMESTAMP = bindparam("last_timestamp", type_=DateTime(timezone=True))
_LAST_ID = bindparam("last_id", type_=Uuid)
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


@dataclass(frozen=True)
class PageOrder:
    """The steps of `fetch_page`, for a caller that builds its statement only once."""

    timestamp_column: Mapped[datetime]
    id_column: Mapped[UUID]
    is_oldest_first: bool = False

    @cached_property
    def sort_key(self) -> Tuple:
        return tuple_(self.timestamp_column, self.id_column)

    def paginate_statement(self, statement: SelectT, *, has_cursor: bool) -> SelectT:
        """The result takes the parameters of `build_page_parameters`."""
        if has_cursor:
            sort_key, last_key = self.sort_key, tuple_(_LAST_TIMESTAMP, _LAST_ID)
            is_later = sort_key > last_key if self.is_oldest_first else sort_key < last_key
            statement = statement.where(is_later)
        direction = asc if self.is_oldest_first else desc
        statement = statement.order_by(direction(self.timestamp_column), direction(self.id_column))
        return statement.limit(bindparam("row_limit"))

    def split_rows(self, rows: Sequence[RowT], limit: int) -> tuple[list[RowT], str | None]:
        """Return the page's rows, and the next cursor if there are more than `limit`."""
        if len(rows) <= limit:
            return list(rows), None
        key_values = [getattr(rows[limit - 1], str(column.key)) for column in self.sort_key.clauses]
        return list(rows[:limit]), _encode_cursor(*key_values)


def build_page_parameters(query: PageQuery) -> dict[str, object]:
    parameters: dict[str, object] = {"row_limit": query.limit + 1}
    if query.cursor:
        parameters["last_timestamp"], parameters["last_id"] = _decode_cursor(query.cursor)
    return parameters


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
    order = PageOrder(timestamp_column, id_column, is_oldest_first)
    statement = order.paginate_statement(statement, has_cursor=bool(query.cursor))
    rows = await session.exec(statement, params=build_page_parameters(query))
    return order.split_rows(rows.all(), query.limit)
