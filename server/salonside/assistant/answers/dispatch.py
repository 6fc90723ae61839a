"""Selects the function that answers a query."""

from collections.abc import Awaitable, Callable

from salonside.assistant.answers.answer import Answer, AnswerContext, UnsupportedQueryError
from salonside.assistant.answers.approvals import answer_approvals
from salonside.assistant.answers.bonuses import answer_bonuses
from salonside.assistant.answers.comparisons import answer_comparison
from salonside.assistant.answers.corrections import answer_discounts, answer_voids
from salonside.assistant.answers.hours import answer_hours
from salonside.assistant.answers.pay import answer_pay
from salonside.assistant.answers.payments import answer_payments
from salonside.assistant.answers.products import answer_categories, answer_top_products
from salonside.assistant.answers.profit import answer_profit
from salonside.assistant.answers.refusals import explain_refusal, request_clarification
from salonside.assistant.answers.sales import answer_sales
from salonside.assistant.answers.schedule import answer_schedule
from salonside.assistant.answers.staff import answer_staff_ranking, answer_staff_total
from salonside.assistant.answers.stock import answer_stock
from salonside.assistant.answers.time_off import answer_time_off
from salonside.assistant.parser.intents import METRICS_BY_INTENT
from salonside.assistant.query import Intent, Metric, Query
from salonside.core.field_types import MAX_DATE, MIN_DATE
from salonside.reports.ranges import MAX_DAY_COUNT

_ANSWER_FUNCTIONS: dict[Intent, Callable[[AnswerContext, Query], Awaitable[Answer]]] = {
    Intent.SALES: answer_sales,
    Intent.RECEIPT_COUNT: answer_sales,
    Intent.AVERAGE_TICKET: answer_sales,
    Intent.TOP_STAFF: answer_staff_ranking,
    Intent.TOP_PRODUCTS: answer_top_products,
    Intent.CATEGORIES: answer_categories,
    Intent.PAYMENTS: answer_payments,
    Intent.TIPS: answer_staff_total,
    Intent.HOURS: answer_hours,
    Intent.PAY: answer_pay,
    Intent.COMMISSION: answer_staff_total,
    Intent.PROFIT: answer_profit,
    Intent.STOCK: answer_stock,
    Intent.SCHEDULE: answer_schedule,
    Intent.TIME_OFF: answer_time_off,
    Intent.APPROVALS: answer_approvals,
    Intent.BONUSES: answer_bonuses,
    Intent.VOIDS: answer_voids,
    Intent.DISCOUNTS: answer_discounts,
    Intent.COMPARISON: answer_comparison,
}


async def create_answer(context: AnswerContext, query: Query) -> Answer:
    """Raise `UnsupportedQueryError` instead of ignoring any filter or qualifier of `query`."""
    if query.refusal:
        return explain_refusal(query.refusal)
    if query.ambiguity:
        return request_clarification(query.ambiguity)
    _validate_ranges(query)
    _validate_metric(query)
    return await _ANSWER_FUNCTIONS[query.intent](context, query)


def _validate_ranges(query: Query) -> None:
    baseline_range = query.comparison.baseline_range if query.comparison else None
    for date_range in filter(None, (query.date_range, baseline_range)):
        if date_range.start_date < MIN_DATE or date_range.end_date > MAX_DATE:
            raise UnsupportedQueryError("I have no records for those dates.")
        if date_range.day_count > MAX_DAY_COUNT:
            raise UnsupportedQueryError("I can cover up to 5 years at a time.")


def _validate_metric(query: Query) -> None:
    """A language model can return a metric that contradicts the intent."""
    expected_metric = METRICS_BY_INTENT.get(query.intent)
    is_quantity_sold = query.intent is Intent.SALES and query.metric is Metric.QUANTITY
    if expected_metric and query.metric is not expected_metric and not is_quantity_sold:
        raise UnsupportedQueryError("Ask about one figure at a time.")
