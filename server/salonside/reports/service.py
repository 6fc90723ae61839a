"""Runs a report, and gives it a headline that compares it with the previous range."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from decimal import Decimal
from typing import Any

from sqlmodel.ext.asyncio.session import AsyncSession

from salonside.core.errors import InvalidFieldError
from salonside.core.money import calculate_change_pct, round_money
from salonside.core.periods import DateRange
from salonside.core.store_profile import StoreProfile
from salonside.reports import pay_tables, sales_tables, stock_table
from salonside.reports.csv_export import write_csv
from salonside.reports.ranges import ReportRange, resolve_custom_range, resolve_preset
from salonside.reports.schemas import (
    Report,
    ReportColumn,
    ReportHeadline,
    ReportQuery,
    ReportRow,
    ReportType,
    Unit,
)
from salonside.reports.table import Column, Table


@dataclass(frozen=True)
class ReportDefinition:
    build_table: Callable[[AsyncSession, StoreProfile, DateRange], Awaitable[Table[Any]]]
    headline_key: str
    headline_title: str
    note: str


_NET_SALES_NOTE = "Net sales leave out discounts, tax and tips."

DEFINITIONS = {
    ReportType.SALES: ReportDefinition(
        sales_tables.build_sales_table, "netSales", "Net sales", _NET_SALES_NOTE
    ),
    ReportType.PAYMENTS: ReportDefinition(
        sales_tables.build_payments_table,
        "amount",
        "Collected",
        "Includes tax. Tips are counted separately.",
    ),
    ReportType.CATEGORIES: ReportDefinition(
        sales_tables.build_categories_table, "netSales", "Net sales", _NET_SALES_NOTE
    ),
    ReportType.PRODUCTS: ReportDefinition(
        sales_tables.build_products_table, "netSales", "Net sales", _NET_SALES_NOTE
    ),
    ReportType.STAFF_HOURS: ReportDefinition(
        pay_tables.build_staff_hours_table,
        "workedMinutes",
        "Hours worked",
        "Anyone still on the clock counts up to now.",
    ),
    ReportType.STOCK: ReportDefinition(
        stock_table.build_stock_table,
        "unitsSold",
        "Retail units sold",
        "Stock is today’s count, whichever dates you pick.",
    ),
    ReportType.PROFIT_AND_LOSS: ReportDefinition(
        pay_tables.build_profit_table, "profit", "Profit", "Before rent and other overheads."
    ),
    ReportType.PAYROLL: ReportDefinition(
        pay_tables.build_payroll_table, "total", "Total pay", "Before taxes, tips and overtime."
    ),
}


def resolve_report_range(store: StoreProfile, query: ReportQuery) -> ReportRange:
    if query.start_date and query.end_date:
        return resolve_custom_range(query.start_date, query.end_date)
    if query.start_date or query.end_date:
        missing_field = "endDate" if query.start_date else "startDate"
        raise InvalidFieldError(missing_field, "A custom range needs both startDate and endDate")
    return resolve_preset(store.calendar, query.preset, store.get_today())


async def export_report(
    session: AsyncSession, store: StoreProfile, report_type: ReportType, date_range: DateRange
) -> bytes:
    table = await DEFINITIONS[report_type].build_table(session, store, date_range)
    return write_csv(table, store.currency)


async def get_report(
    session: AsyncSession, store: StoreProfile, report_type: ReportType, ranges: ReportRange
) -> Report:
    definition = DEFINITIONS[report_type]
    table = await definition.build_table(session, store, ranges.current)
    previous_table = await definition.build_table(session, store, ranges.previous)

    def format_values(figures: object) -> dict[str, str]:
        return {column.key: _format_value(column, figures, store) for column in table.columns}

    column = next(column for column in table.columns if column.key == definition.headline_key)
    value = _format_value(column, table.totals, store)
    previous_value = _format_value(column, previous_table.totals, store)
    return Report(
        type=report_type,
        start_date=ranges.current.start_date,
        end_date=ranges.current.end_date,
        headline=ReportHeadline(
            column_key=column.key,
            title=definition.headline_title,
            unit=column.unit,
            value=value,
            previous_value=previous_value,
            previous_start_date=ranges.previous.start_date,
            previous_end_date=ranges.previous.end_date,
            change_pct=calculate_change_pct(Decimal(value), Decimal(previous_value)),
        ),
        note=definition.note,
        bucket=table.bucket,
        label_title=table.label_title,
        columns=[ReportColumn.model_validate(c, from_attributes=True) for c in table.columns],
        rows=[
            ReportRow(
                label=row.label,
                values=format_values(row.figures),
                start_date=row.date_range.start_date if row.date_range else None,
                end_date=row.date_range.end_date if row.date_range else None,
                resource_id=row.resource_id,
            )
            for row in table.rows
        ],
        totals=format_values(table.totals),
    )


def _format_value(column: Column[Any], figures: object, store: StoreProfile) -> str:
    value = column.get_value(figures)
    return str(round_money(Decimal(value), store.currency) if column.unit is Unit.MONEY else value)
