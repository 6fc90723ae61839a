"""Rounding and display of money. Amounts are always Decimal."""

from decimal import ROUND_HALF_UP, Decimal
from functools import cache

from babel.numbers import format_currency, get_currency_precision
from sqlalchemy import ColumnElement, Numeric, func

ZERO = Decimal(0)


@cache
def get_minor_unit(currency: str) -> Decimal:
    """Return the smallest amount of `currency`: 0.01 for USD, 1 for JPY."""
    return Decimal(1).scaleb(-get_currency_precision(currency))


def round_money(amount: Decimal, currency: str) -> Decimal:
    """Round half-up to the minor unit of `currency`."""
    # Adding zero turns -0.00 into 0.00.
    return amount.quantize(get_minor_unit(currency), rounding=ROUND_HALF_UP) + ZERO


def round_money_in_sql(amount: ColumnElement[Decimal], currency: str) -> ColumnElement[Decimal]:
    """Apply `round_money` inside a query: PostgreSQL rounds NUMERIC ties the same way."""
    return func.round(amount, get_currency_precision(currency), type_=Numeric())


def format_money(amount: Decimal, currency: str) -> str:
    """Format `amount` for text that people read: "$1,353.50"."""
    return format_currency(round_money(amount, currency), currency, locale="en_US")


def calculate_average(total: Decimal, count: int, currency: str) -> Decimal:
    return round_money(total / count if count else ZERO, currency)


def calculate_change_pct(value: Decimal | int, baseline: Decimal | int) -> int | None:
    """Return the change in whole percent, or None where `baseline` is not positive."""
    if baseline <= 0:
        return None
    return int((Decimal(value - baseline) * 100 / baseline).to_integral_value(ROUND_HALF_UP))
