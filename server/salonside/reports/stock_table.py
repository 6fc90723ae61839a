"""The stock report: today's stock beside the units sold in the range."""

from dataclasses import dataclass
from decimal import Decimal

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from salonside.catalog.service import list_products
from salonside.core.money import ZERO
from salonside.core.periods import DateRange
from salonside.core.store_profile import StoreProfile
from salonside.models.catalog import Product, ProductType
from salonside.models.receipts import ReceiptLine
from salonside.reports.sales_totals import LineFilter, LineTotals, SalesScope, sum_lines
from salonside.reports.schemas import Unit
from salonside.reports.table import Column, Row, Table


@dataclass(frozen=True)
class StockFigures:
    units_sold: int
    stock: int
    stock_value: Decimal
    status: str = ""


COLUMNS: list[Column[StockFigures]] = [
    Column("unitsSold", "Sold", Unit.COUNT, lambda t: t.units_sold, is_primary=True),
    Column("stock", "In stock", Unit.COUNT, lambda t: t.stock, is_primary=True),
    Column("stockValue", "Stock value at cost", Unit.MONEY, lambda t: t.stock_value),
    Column("status", "Status", Unit.TEXT, lambda t: t.status),
]


async def build_stock_table(
    session: AsyncSession, store: StoreProfile, date_range: DateRange
) -> Table[StockFigures]:
    """List retail that is on sale, in stock or was sold in `date_range`, lowest stock first."""
    sold_by_product = await sum_lines(
        session,
        SalesScope(store.id, date_range),
        col(ReceiptLine.product_id),
        line_filter=LineFilter(product_type=ProductType.RETAIL),
    )
    rows = []
    for product in await list_products(session, store.id):
        units_sold = sold_by_product.get((product.id,), LineTotals()).quantity
        if units_sold or product.stock or (product.active and product.stock is not None):
            figures = _describe_stock(product, units_sold)
            rows.append(Row(product.name, figures, resource_id=product.id))
    rows.sort(key=lambda row: row.figures.stock)
    totals = StockFigures(
        units_sold=sum(row.figures.units_sold for row in rows),
        stock=sum(row.figures.stock for row in rows),
        stock_value=sum((row.figures.stock_value for row in rows), ZERO),
    )
    return Table("Product", COLUMNS, rows, totals)


def _describe_stock(product: Product, units_sold: int) -> StockFigures:
    stock = product.stock or 0
    status = ""
    if product.is_low_stock:
        status = "Low" if stock > 0 else "Out"
    # Negative stock is a counting error, not a debt, so it is worth nothing.
    return StockFigures(units_sold, stock, max(stock, 0) * product.cost, status)
