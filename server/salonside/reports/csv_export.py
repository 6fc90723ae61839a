"""Writes a report's table as CSV that Excel and LibreOffice open correctly."""

import csv
from decimal import ROUND_HALF_UP, Decimal
from io import StringIO
from typing import Any

from salonside.core.money import round_money
from salonside.reports.ranges import Bucket
from salonside.reports.schemas import Unit
from salonside.reports.table import Column, Row, Table, Value

FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r")


def escape_formula(text: str) -> str:
    """A spreadsheet evaluates such text even inside quotes, unless an apostrophe leads it."""
    return f"'{text}" if text.startswith(FORMULA_PREFIXES) else text


def write_csv(table: Table[Any], currency: str) -> bytes:
    """Return UTF-8 with a byte order mark, with text quoted and numbers plain."""
    label_titles = _get_label_titles(table)
    total_labels = ["Total", *[""] * (len(label_titles) - 1)]

    def list_cells(figures: object) -> list[Value]:
        return [_convert_cell(column, figures, currency) for column in table.columns]

    output = StringIO()
    writer = csv.writer(output, quoting=csv.QUOTE_NONNUMERIC)
    writer.writerow([*label_titles, *map(_get_column_title, table.columns)])
    writer.writerows([*_get_labels(table, row), *list_cells(row.figures)] for row in table.rows)
    writer.writerow([*total_labels, *list_cells(table.totals)])
    return output.getvalue().encode("utf-8-sig")


def _get_label_titles(table: Table[Any]) -> list[str]:
    if table.bucket is None:
        return [table.label_title]
    return ["Date"] if table.bucket is Bucket.DAY else ["From", "To"]


def _get_labels(table: Table[Any], row: Row[Any]) -> list[str]:
    if row.date_range is None:
        return [escape_formula(row.label)]
    dates = [row.date_range.start_date.isoformat(), row.date_range.end_date.isoformat()]
    return dates[:1] if table.bucket is Bucket.DAY else dates


def _get_column_title(column: Column[Any]) -> str:
    return f"{column.title} (%)" if column.unit is Unit.PERCENT else column.title


def _convert_cell(column: Column[Any], figures: object, currency: str) -> Value:
    value = column.get_value(figures)
    if isinstance(value, str):
        return escape_formula(value)
    if column.unit is Unit.MONEY:
        return round_money(Decimal(value), currency)
    if column.unit is Unit.MINUTES:
        return (Decimal(value) / 60).quantize(Decimal("0.01"), ROUND_HALF_UP)
    return value
