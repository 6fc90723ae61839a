"""Sums over completed receipts, their lines and their payments. The assistant uses them too."""

from collections.abc import Collection, Iterable
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, distinct, func, select
from sqlalchemy.orm import Mapped
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from salonside.core.database import fetch_rows
from salonside.core.money import ZERO
from salonside.core.periods import DateRange
from salonside.models.catalog import ProductType
from salonside.models.receipts import Payment, PaymentMethod, Receipt, ReceiptLine
from salonside.pay.calculation import build_receipt_filter


@dataclass(frozen=True)
class SalesScope:
    store_id: UUID
    date_range: DateRange
    employee_id: UUID | None = None


@dataclass(frozen=True)
class LineFilter:
    product_id: UUID | None = None
    category: str | None = None
    product_type: ProductType | None = None


@dataclass(frozen=True)
class ReceiptTotals:
    receipt_count: int = 0
    gross_sales: Decimal = ZERO
    discounts: Decimal = ZERO
    tax: Decimal = ZERO
    tips: Decimal = ZERO
    cost_of_goods: Decimal = ZERO

    @property
    def net_sales(self) -> Decimal:
        return self.gross_sales - self.discounts


@dataclass(frozen=True)
class LineTotals:
    quantity: int = 0
    net_sales: Decimal = ZERO
    discounts: Decimal = ZERO
    cost_of_goods: Decimal = ZERO

    @property
    def gross_sales(self) -> Decimal:
        return self.net_sales + self.discounts

    @property
    def margin(self) -> Decimal:
        return self.net_sales - self.cost_of_goods


@dataclass(frozen=True)
class PaymentTotals:
    payment_count: int = 0
    amount: Decimal = ZERO
    tips: Decimal = ZERO


ALL_LINES = LineFilter()


def add_receipt_totals(rows: Iterable[ReceiptTotals]) -> ReceiptTotals:
    parts = list(rows)
    return ReceiptTotals(
        receipt_count=sum(part.receipt_count for part in parts),
        gross_sales=sum((part.gross_sales for part in parts), ZERO),
        discounts=sum((part.discounts for part in parts), ZERO),
        tax=sum((part.tax for part in parts), ZERO),
        tips=sum((part.tips for part in parts), ZERO),
        cost_of_goods=sum((part.cost_of_goods for part in parts), ZERO),
    )


def add_line_totals(rows: Iterable[LineTotals]) -> LineTotals:
    parts = list(rows)
    return LineTotals(
        quantity=sum(part.quantity for part in parts),
        net_sales=sum((part.net_sales for part in parts), ZERO),
        discounts=sum((part.discounts for part in parts), ZERO),
        cost_of_goods=sum((part.cost_of_goods for part in parts), ZERO),
    )


async def sum_receipts_by_day(
    session: AsyncSession, scope: SalesScope
) -> dict[date, ReceiptTotals]:
    """Days without a sale are left out."""
    amounts = [
        Receipt.subtotal,
        Receipt.discount,
        Receipt.tax,
        Receipt.tip_total,
        Receipt.cost_total,
    ]
    statement = (
        select(col(Receipt.business_date), func.count(), *map(func.sum, amounts))
        .where(build_receipt_filter(scope.store_id, scope.date_range, scope.employee_id))
        .group_by(col(Receipt.business_date))
    )
    return {day: ReceiptTotals(*totals) for day, *totals in await fetch_rows(session, statement)}


async def sum_lines(
    session: AsyncSession,
    scope: SalesScope,
    *group_columns: Mapped[Any],
    line_filter: LineFilter = ALL_LINES,
) -> dict[tuple[Any, ...], LineTotals]:
    """Return totals by the values of `group_columns`, highest net sales first.

    Lines hold a product's name and category as of the sale, so a catalog edit changes no report.
    """
    statement = (
        select(
            func.sum(ReceiptLine.qty),
            func.sum(ReceiptLine.line_total),
            func.sum(ReceiptLine.discount),
            func.sum(col(ReceiptLine.qty) * col(ReceiptLine.unit_cost)),
            *group_columns,
        )
        .join_from(ReceiptLine, Receipt)
        .where(_match_parts(ReceiptLine, scope), _match_lines(line_filter))
        .group_by(*group_columns)
        .having(func.count() > 0)
        .order_by(func.sum(ReceiptLine.line_total).desc(), *group_columns)
    )
    return {tuple(row[4:]): LineTotals(*row[:4]) for row in await fetch_rows(session, statement)}


async def count_receipts_with_lines(
    session: AsyncSession, scope: SalesScope, line_filter: LineFilter
) -> int:
    statement = (
        select(func.count(distinct(col(ReceiptLine.receipt_id))))
        .join_from(ReceiptLine, Receipt)
        .where(_match_parts(ReceiptLine, scope), _match_lines(line_filter))
    )
    return int((await fetch_rows(session, statement))[0][0])


async def sum_payments_by_method(
    session: AsyncSession, scope: SalesScope
) -> dict[PaymentMethod, PaymentTotals]:
    """Return the methods that were used, largest amount first."""
    rows = await fetch_rows(session, _select_payment_totals(scope, col(Payment.method)))
    return {method: PaymentTotals(*totals) for method, *totals in rows}


async def sum_payments_by_employee(
    session: AsyncSession, scope: SalesScope, methods: Collection[PaymentMethod]
) -> dict[UUID, PaymentTotals]:
    """Empty `methods` means every method."""
    statement = _select_payment_totals(scope, col(Payment.employee_id)).where(
        col(Payment.method).in_(methods or list(PaymentMethod))
    )
    rows = await fetch_rows(session, statement)
    return {employee_id: PaymentTotals(*totals) for employee_id, *totals in rows}


def _select_payment_totals(scope: SalesScope, group_column: Mapped[Any]) -> Select[Any]:
    return (
        select(group_column, func.count(), func.sum(Payment.amount), func.sum(Payment.tip))
        .join_from(Payment, Receipt)
        .where(_match_parts(Payment, scope))
        .group_by(group_column)
        .order_by(func.sum(Payment.amount).desc(), group_column)
    )


def _match_parts(table: type[ReceiptLine | Payment], scope: SalesScope) -> ColumnElement[bool]:
    """Filter both sides of the join, so that each is read through its own index."""
    date_range = scope.date_range
    conditions = [
        build_receipt_filter(scope.store_id, date_range, scope.employee_id),
        col(table.store_id) == scope.store_id,
        col(table.business_date).between(date_range.start_date, date_range.end_date),
    ]
    if scope.employee_id:
        conditions.append(col(table.employee_id) == scope.employee_id)
    return and_(*conditions)


def _match_lines(line_filter: LineFilter) -> ColumnElement[bool]:
    conditions = []
    if line_filter.product_id:
        conditions.append(col(ReceiptLine.product_id) == line_filter.product_id)
    if line_filter.category:
        conditions.append(col(ReceiptLine.category) == line_filter.category)
    if line_filter.product_type:
        conditions.append(col(ReceiptLine.product_type) == line_filter.product_type)
    return and_(True, *conditions)
