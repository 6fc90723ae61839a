"""The sales, payments, categories and products reports."""

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from salonside.core.money import ZERO, calculate_average
from salonside.core.periods import DateRange
from salonside.core.store_profile import StoreProfile
from salonside.models.receipts import PAYMENT_METHOD_LABELS, ReceiptLine
from salonside.reports.sales_totals import (
    LineTotals,
    PaymentTotals,
    ReceiptTotals,
    SalesScope,
    add_line_totals,
    add_receipt_totals,
    sum_lines,
    sum_payments_by_method,
    sum_receipts_by_day,
)
from salonside.reports.schemas import Unit
from salonside.reports.table import Column, Row, Table, build_time_series, calculate_share_pct


async def build_sales_table(
    session: AsyncSession, store: StoreProfile, date_range: DateRange
) -> Table[ReceiptTotals]:
    totals_by_day = await sum_receipts_by_day(session, SalesScope(store.id, date_range))

    def sum_range(part: DateRange) -> ReceiptTotals:
        return add_receipt_totals(totals_by_day[d] for d in part.list_days() if d in totals_by_day)

    columns: list[Column[ReceiptTotals]] = [
        Column("receiptCount", "Receipts", Unit.COUNT, lambda t: t.receipt_count, is_primary=True),
        Column("grossSales", "Gross sales", Unit.MONEY, lambda t: t.gross_sales),
        Column("discounts", "Discounts", Unit.MONEY, lambda t: t.discounts),
        Column("netSales", "Net sales", Unit.MONEY, lambda t: t.net_sales, is_primary=True),
        Column("tax", "Tax", Unit.MONEY, lambda t: t.tax),
        Column("total", "Total with tax", Unit.MONEY, lambda t: t.net_sales + t.tax),
        Column("tips", "Tips", Unit.MONEY, lambda t: t.tips),
        Column(
            "averageTicket",
            "Average ticket",
            Unit.MONEY,
            lambda t: calculate_average(t.net_sales, t.receipt_count, store.currency),
        ),
    ]
    return build_time_series(store.calendar, date_range, columns, sum_range)


async def build_payments_table(
    session: AsyncSession, store: StoreProfile, date_range: DateRange
) -> Table[PaymentTotals]:
    by_method = await sum_payments_by_method(session, SalesScope(store.id, date_range))
    totals = PaymentTotals(
        payment_count=sum(row.payment_count for row in by_method.values()),
        amount=sum((row.amount for row in by_method.values()), ZERO),
        tips=sum((row.tips for row in by_method.values()), ZERO),
    )
    columns: list[Column[PaymentTotals]] = [
        Column("paymentCount", "Payments", Unit.COUNT, lambda t: t.payment_count),
        Column("tips", "Tips", Unit.MONEY, lambda t: t.tips, is_primary=True),
        Column("amount", "Collected", Unit.MONEY, lambda t: t.amount, is_primary=True),
        Column(
            "share", "Share", Unit.PERCENT, lambda t: calculate_share_pct(t.amount, totals.amount)
        ),
    ]
    rows = [Row(PAYMENT_METHOD_LABELS[method], row) for method, row in by_method.items()]
    return Table("Method", columns, rows, totals)


async def build_categories_table(
    session: AsyncSession, store: StoreProfile, date_range: DateRange
) -> Table[LineTotals]:
    scope = SalesScope(store.id, date_range)
    by_category = await sum_lines(session, scope, col(ReceiptLine.category))
    return _build_line_table("Category", [Row(name, row) for (name,), row in by_category.items()])


async def build_products_table(
    session: AsyncSession, store: StoreProfile, date_range: DateRange
) -> Table[LineTotals]:
    scope = SalesScope(store.id, date_range)
    by_product = await sum_lines(session, scope, col(ReceiptLine.name), col(ReceiptLine.product_id))
    rows = [
        Row(name, row, resource_id=product_id) for (name, product_id), row in by_product.items()
    ]
    return _build_line_table("Product", rows)


def _build_line_table(label_title: str, rows: list[Row[LineTotals]]) -> Table[LineTotals]:
    totals = add_line_totals(row.figures for row in rows)
    columns: list[Column[LineTotals]] = [
        Column("quantity", "Sold", Unit.COUNT, lambda t: t.quantity, is_primary=True),
        Column("grossSales", "Gross sales", Unit.MONEY, lambda t: t.gross_sales),
        Column("discounts", "Discounts", Unit.MONEY, lambda t: t.discounts),
        Column("netSales", "Net sales", Unit.MONEY, lambda t: t.net_sales, is_primary=True),
        Column("costOfGoods", "Cost of goods", Unit.MONEY, lambda t: t.cost_of_goods),
        Column("margin", "Margin", Unit.MONEY, lambda t: t.margin),
        Column(
            "share",
            "Share",
            Unit.PERCENT,
            lambda t: calculate_share_pct(t.net_sales, totals.net_sales),
        ),
    ]
    return Table(label_title, columns, rows, totals)
