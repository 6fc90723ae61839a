"""Lists receipts. A page is one statement over plain columns, whatever its size."""

from datetime import date, timedelta
from functools import lru_cache
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from salonside.access.caller import Caller
from salonside.core.errors import InvalidFieldError
from salonside.core.pagination import fetch_page
from salonside.core.periods import ONE_DAY, DateRange
from salonside.core.schemas import Page
from salonside.core.store_profile import StoreProfile
from salonside.core.text import fold_text
from salonside.models.receipts import Receipt, ReceiptStatus
from salonside.models.users import User, get_photo_url
from salonside.pay.calculation import build_commission_column, build_receipt_rate_condition
from salonside.pay.rates import build_rate_subquery
from salonside.receipts.schemas import ReceiptQuery, ReceiptSummary

# No index serves a substring search under row-level security, so a date range bounds its cost.
DEFAULT_CUSTOMER_SEARCH_DAYS = 90


async def list_receipts(
    session: AsyncSession, caller: Caller, query: ReceiptQuery
) -> Page[ReceiptSummary]:
    """Return matching receipts, newest first. An employee gets only their own."""
    statement = _build_summary_statement(caller.store.id, caller.store.currency)
    rows, next_cursor = await fetch_page(
        session,
        statement.where(*_build_filters(caller, query)),
        query,
        timestamp_column=col(Receipt.created_at),
        id_column=col(Receipt.id),
    )
    return Page(items=[_to_summary(row) for row in rows], next_cursor=next_cursor)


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


# Building the statement takes longer than running it, and it depends on the store alone.
@lru_cache(maxsize=256)
def _build_summary_statement(store_id: UUID, currency: str) -> Select[Row[Any]]:
    rate = build_rate_subquery(store_id)
    statement: Select[Row[Any]] = Select(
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
        build_commission_column(rate, currency).label("commission"),
    )
    return (
        statement.join_from(Receipt, User)
        .outerjoin(rate, build_receipt_rate_condition(rate))
        .where(Receipt.store_id == store_id)
    )


def _build_filters(caller: Caller, query: ReceiptQuery) -> list[ColumnElement[bool]]:
    store = caller.store
    filters = []
    if employee_id := query.employee_id or (None if caller.is_manager else caller.id):
        caller.require_access_to_user(employee_id)
        filters.append(col(Receipt.employee_id) == employee_id)
    # Bounds on created_at, the sort key, let the index scan stop at the end of the page.
    start_date, end_date = _resolve_dates(store, query)
    if start_date:
        filters.append(col(Receipt.created_at) >= store.to_instant(start_date))
    if end_date:
        filters.append(col(Receipt.created_at) < store.to_instant(end_date + ONE_DAY))
    if query.number is not None:
        filters.append(col(Receipt.number) == query.number)
    if query.status:
        filters.append(col(Receipt.status) == query.status)
    for word in fold_text(query.customer or "").split():
        filters.append(col(Receipt.customer_search_text).contains(word, autoescape=True))
    return filters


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


def _to_summary(row: Row[Any]) -> ReceiptSummary:
    values = row._asdict()
    values["employee"] = {
        "id": values["employee_id"],
        "name": values["employee_name"],
        "photo_url": get_photo_url(values["photo_id"]),
    }
    if values["status"] is not ReceiptStatus.COMPLETED:
        values["commission"] = None
    return ReceiptSummary.model_validate(values)
