"""Reads a query's metric from the reports, as one total or by employee.

Every figure is a `Decimal`: an amount, a count, or minutes for `Metric.HOURS`.
"""

from collections import Counter
from decimal import Decimal
from uuid import UUID

from sqlmodel import col

from salonside.assistant.answers.answer import AnswerContext, UnsupportedQueryError, get_date_range
from salonside.assistant.answers.filters import (
    build_line_filter,
    build_sales_scope,
    get_item_label,
    list_payment_methods,
    reject_item_filter,
)
from salonside.assistant.answers.metrics import METRIC_WORDING, get_metric
from salonside.assistant.query import Metric, Qualifier, Query
from salonside.core.money import ZERO, calculate_average
from salonside.models.receipts import ReceiptLine
from salonside.pay.calculation import PayFigures, calculate_daily_pay, sum_pay_by_user
from salonside.pay.schemas import PayTotals
from salonside.receipts.search import list_voided_receipts
from salonside.reports.pay_tables import build_payroll_table
from salonside.reports.profit import Profit, load_daily_profit
from salonside.reports.sales_totals import (
    LineTotals,
    ReceiptTotals,
    add_line_totals,
    add_receipt_totals,
    count_receipts_with_lines,
    sum_lines,
    sum_payments_by_employee,
    sum_receipts_by_day,
)

LINE_METRICS = (Metric.SALES, Metric.QUANTITY, Metric.DISCOUNTS, Metric.PROFIT)


async def load_receipt_totals(context: AnswerContext, query: Query) -> ReceiptTotals:
    totals_by_day = await sum_receipts_by_day(context.session, build_sales_scope(context, query))
    return add_receipt_totals(totals_by_day.values())


async def load_line_totals(context: AnswerContext, query: Query) -> LineTotals:
    scope = build_sales_scope(context, query)
    totals = await sum_lines(context.session, scope, line_filter=build_line_filter(query))
    return add_line_totals(totals.values())


async def load_profit(context: AnswerContext, query: Query) -> Profit:
    scope = build_sales_scope(context, query)
    daily_profit = await load_daily_profit(context.session, context.store, scope)
    return daily_profit.sum_range(scope.date_range)


async def load_pay_totals(context: AnswerContext, query: Query) -> dict[UUID, PayTotals]:
    """Return the rows of the payroll report, which are frozen for a closed pay period."""
    table = await build_payroll_table(context.session, context.store, get_date_range(query))
    return {
        row.resource_id: row.figures
        for row in table.rows
        if row.resource_id and query.employee_id in (None, row.resource_id)
    }


async def load_pay_figures(context: AnswerContext, query: Query) -> dict[UUID, PayFigures]:
    days = await calculate_daily_pay(
        context.session, context.store, get_date_range(query), query.employee_id
    )
    return sum_pay_by_user(days)


def get_line_figure(query: Query, totals: LineTotals) -> Decimal:
    """The query's metric must be one of `LINE_METRICS`."""
    reject_tax_breakdown(query)
    is_gross = Qualifier.GROSS in query.qualifiers
    return {
        Metric.SALES: totals.gross_sales if is_gross else totals.net_sales,
        Metric.QUANTITY: Decimal(totals.quantity),
        Metric.DISCOUNTS: totals.discounts,
        Metric.PROFIT: totals.margin,
    }[get_metric(query)]


def get_receipt_figure(query: Query, totals: ReceiptTotals) -> Decimal:
    if get_metric(query) is Metric.RECEIPT_COUNT:
        return Decimal(totals.receipt_count)
    if Qualifier.TAX in query.qualifiers:
        return totals.tax
    return totals.gross_sales if Qualifier.GROSS in query.qualifiers else totals.net_sales


def reject_tax_breakdown(query: Query) -> None:
    if Qualifier.TAX in query.qualifiers:
        raise UnsupportedQueryError("I have tax in total or by day, but not split that way.")


async def load_total(context: AnswerContext, query: Query) -> Decimal:
    metric = get_metric(query)
    if metric in (Metric.QUANTITY, Metric.DISCOUNTS) or (
        metric in LINE_METRICS and get_item_label(query)
    ):
        return get_line_figure(query, await load_line_totals(context, query))
    if metric is Metric.RECEIPT_COUNT and get_item_label(query):
        scope, line_filter = build_sales_scope(context, query), build_line_filter(query)
        return Decimal(await count_receipts_with_lines(context.session, scope, line_filter))

    reject_item_filter(query, METRIC_WORDING[metric].noun)
    match metric:
        case Metric.SALES | Metric.RECEIPT_COUNT:
            return get_receipt_figure(query, await load_receipt_totals(context, query))
        case Metric.AVERAGE_TICKET:
            totals = await load_receipt_totals(context, query)
            return calculate_average(totals.net_sales, totals.receipt_count, context.store.currency)
        case Metric.PROFIT:
            return (await load_profit(context, query)).amount
        case _:
            return sum((await load_totals_by_employee(context, query)).values(), ZERO)


async def load_totals_by_employee(context: AnswerContext, query: Query) -> dict[UUID, Decimal]:
    metric, scope = get_metric(query), build_sales_scope(context, query)
    if metric is Metric.PROFIT:
        raise UnsupportedQueryError("I can rank products by profit, but not people.")
    if metric in LINE_METRICS:
        return await _load_line_totals_by_employee(context, query)

    noun = METRIC_WORDING[metric].noun
    reject_item_filter(query, "each person’s receipts" if metric is Metric.RECEIPT_COUNT else noun)
    if metric is Metric.VOIDS:
        receipts = await list_voided_receipts(
            context.session, scope.store_id, scope.date_range, scope.employee_id
        )
        counts = Counter(receipt.employee_id for receipt in receipts)
        return {user_id: Decimal(count) for user_id, count in counts.items()}
    if metric is Metric.TIPS:
        methods = list_payment_methods(query)
        payments = await sum_payments_by_employee(context.session, scope, methods)
        return {user_id: totals.tips for user_id, totals in payments.items()}
    if metric in (Metric.PAY, Metric.COMMISSION):
        return {
            user_id: pay.estimated_pay if metric is Metric.PAY else pay.commission
            for user_id, pay in (await load_pay_totals(context, query)).items()
        }

    figures = await load_pay_figures(context, query)
    if metric is Metric.HOURS:
        return {key: Decimal(each.worked_minutes) for key, each in figures.items()}
    sellers = {key: each for key, each in figures.items() if each.receipt_count}
    if metric is Metric.RECEIPT_COUNT:
        return {key: Decimal(each.receipt_count) for key, each in sellers.items()}
    return {
        key: calculate_average(each.sales_total, each.receipt_count, context.store.currency)
        for key, each in sellers.items()
    }


async def _load_line_totals_by_employee(
    context: AnswerContext, query: Query
) -> dict[UUID, Decimal]:
    """Someone who sold only other products has a figure of zero, and so can rank last."""
    reject_tax_breakdown(query)
    scope, line_filter = build_sales_scope(context, query), build_line_filter(query)
    employee_id = col(ReceiptLine.employee_id)
    sellers = await sum_lines(context.session, scope, employee_id)
    matches = sellers
    if get_item_label(query):
        matches = await sum_lines(context.session, scope, employee_id, line_filter=line_filter)
    return {key[0]: get_line_figure(query, matches.get(key, LineTotals())) for key in sellers}
