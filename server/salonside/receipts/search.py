"""Lists receipts. A page is one statement over plain columns, whatever its size."""

import re
from datetime import date, timedelta
from functools import lru_cache
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, Row, Select, Text, all_, bindparam
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from salonside.access.caller import Caller
from salonside.core.database import fetch_rows
from salonside.core.errors import InvalidFieldError
from salonside.core.pagination import PageOrder, build_page_parameters
from salonside.core.periods import ONE_DAY, DateRange
from salonside.core.schemas import Page
from salonside.core.store_profile import StoreProfile
from salonside.core.text import fold_text
from salonside.models.receipts import Receipt, ReceiptStatus
from salonside.models.users import User, get_photo_url
from salonside.pay.calculation import IS_RATE_OF_RECEIPT, build_commission_column
from salonside.pay.rates import RATES
from salonside.receipts.schemas import ReceiptQuery, ReceiptSummary

# No index serves a substring search under row-level security, so a date range bounds its cost.
DEFAULT_CUSTOMER_SEARCH_DAYS = 90

_ORDER = PageOrder(col(Receipt.created_at), col(Receipt.id))
# Each condition, by the name of its parameter.
_FILTERS = {
    "store_id": col(Receipt.store_id) == bindparam("store_id"),
    "employee_id": col(Receipt.employee_id) == bindparam("employee_id"),
    # Bounds on created_at, the sort key, let the index scan stop at the end of the page.
    "start": col(Receipt.created_at) >= bindparam("start"),
    "end": col(Receipt.created_at) < bindparam("end"),
    "number": col(Receipt.number) == bindparam("number"),
    "status": col(Receipt.status) == bindparam("status"),
    "patterns": col(Receipt.customer_search_text).like(
        all_(bindparam("patterns", type_=ARRAY(Text)))
    ),
}


async def list_receipts(
    session: AsyncSession, caller: Caller, query: ReceiptQuery
) -> Page[ReceiptSummary]:
    """Return matching receipts, newest first. An employee gets only their own."""
    filter_values = _build_filter_values(caller, query)
    statement = _build_statement(caller.store.currency, tuple(filter_values), bool(query.cursor))
    rows = await fetch_rows(session, statement, filter_values | build_page_parameters(query))
    page_rows, next_cursor = _ORDER.split_rows(rows, query.limit)
    return Page[ReceiptSummary](items=_to_summaries(page_rows), next_cursor=next_cursor)


async def list_voided_receipts(
    session: AsyncSession, store_id: UUID, date_range: DateRange, employee_id: UUID | None
) -> list[Receipt]:
    """Return the voided receipts that were rung within `date_range`, newest first."""
    statement = select(Receipt).where(
        Receipt.store_id == store_id,
        col(Receipt.business_date).between(date_range.start_date, date_range.end_date),
        Receipt.status == ReceiptStatus.VOIDED,
    )
    if employee_id:
        statement = statement.where(Receipt.employee_id == employee_id)
    return list(await session.exec(statement.order_by(col(Receipt.created_at).desc())))


# SQLAlchemy takes longer to build and look up this statement than PostgreSQL takes to run it.
@lru_cache(maxsize=256)
def _build_statement(currency: str, filter_names: tuple[str, ...], has_cursor: bool) -> Select[Any]:
    statement: Select[Any] = (
        Select(
            col(Receipt.id),
            col(Receipt.number),
            col(Receipt.status),
            col(Receipt.employee_id),
            col(Receipt.customer_name),
            col(Receipt.created_at),
            col(Receipt.total),
            col(Receipt.item_count),
            col(Receipt.line_count),
            col(Receipt.first_line_name),
            col(User.name).label("employee_name"),
            col(User.photo_id),
            build_commission_column(currency).label("commission"),
        )
        # Every receipt has a user, but with an inner join PostgreSQL expects too few rows, and
        # sorts the store's whole history instead of reading the first page from the index.
        .outerjoin_from(Receipt, User)
        .outerjoin(RATES, IS_RATE_OF_RECEIPT)
        .where(*(_FILTERS[name] for name in filter_names))
    )
    return _ORDER.paginate_statement(statement, has_cursor=has_cursor)


def _build_filter_values(caller: Caller, query: ReceiptQuery) -> dict[str, object]:
    """Return the parameter of each entry of `_FILTERS` that applies."""
    store = caller.store
    if employee_id := query.employee_id or (None if caller.is_manager else caller.id):
        caller.require_access_to_user(employee_id)
    start_date, end_date = _resolve_dates(store, query)
    words = fold_text(query.customer or "").split()
    values = {
        "store_id": store.id,
        "employee_id": employee_id,
        "start": store.to_instant(start_date) if start_date else None,
        "end": store.to_instant(end_date + ONE_DAY) if end_date else None,
        "number": query.number,
        "status": query.status,
        "patterns": [f"%{_escape_like(word)}%" for word in words] or None,
    }
    return {name: value for name, value in values.items() if value is not None}


def _escape_like(text: str) -> str:
    return re.sub(r"([%_\\])", r"\\\1", text)


def _resolve_dates(store: StoreProfile, query: ReceiptQuery) -> tuple[date | None, date | None]:
    """Return the first and last date to search. None leaves that end open."""
    if query.period:
        period = store.calendar.get_period_range(query.period, query.date or store.get_today())
        return period.start_date, period.end_date
    if query.start_date and query.end_date and query.end_date < query.start_date:
        raise InvalidFieldError("endDate", f"Must not be before startDate {query.start_date}")
    if query.customer and not query.start_date and query.number is None:
        last_date = query.end_date or store.get_today()
        return last_date - timedelta(days=DEFAULT_CUSTOMER_SEARCH_DAYS - 1), query.end_date
    return query.start_date, query.end_date


def _to_summaries(rows: list[Row[Any]]) -> list[ReceiptSummary]:
    column_names = rows[0]._fields if rows else ()
    return [_to_summary(dict(zip(column_names, row, strict=True))) for row in rows]


def _to_summary(values: dict[str, Any]) -> ReceiptSummary:
    values["employee"] = {
        "id": values["employee_id"],
        "name": values["employee_name"],
        "photo_url": get_photo_url(values["photo_id"]),
    }
    if values["status"] is not ReceiptStatus.COMPLETED:
        values["commission"] = None
    return ReceiptSummary.model_validate(values)
