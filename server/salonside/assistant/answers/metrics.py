"""The wording of each metric and of its figures."""

from dataclasses import dataclass
from decimal import Decimal

from salonside.assistant.answers.answer import AnswerContext, get_date_range
from salonside.assistant.answers.filters import get_item_label, list_payment_methods
from salonside.assistant.answers.phrases import (
    Phrase,
    compose_phrase,
    create_phrase,
    describe_duration,
    emphasize_phrase,
)
from salonside.assistant.query import Metric, Qualifier, Query
from salonside.models.receipts import PAYMENT_METHOD_LABELS


@dataclass(frozen=True)
class MetricWording:
    noun: str
    is_plural: bool = True
    highest: str = "highest"
    lowest: str = "lowest"


METRIC_WORDING = {
    Metric.SALES: MetricWording("net sales"),
    Metric.QUANTITY: MetricWording("sales by number", highest="most", lowest="fewest"),
    Metric.RECEIPT_COUNT: MetricWording("receipts", highest="most", lowest="fewest"),
    Metric.AVERAGE_TICKET: MetricWording("average ticket", is_plural=False),
    Metric.TIPS: MetricWording("tips", highest="most"),
    Metric.HOURS: MetricWording("hours", highest="most", lowest="fewest"),
    Metric.PAY: MetricWording("pay", is_plural=False),
    Metric.COMMISSION: MetricWording("commission", is_plural=False),
    Metric.PROFIT: MetricWording("profit", is_plural=False),
    Metric.VOIDS: MetricWording("voided receipts", highest="most", lowest="fewest"),
    Metric.DISCOUNTS: MetricWording("discounts"),
}
_STORE_WIDE_PREFIXES = {
    Metric.AVERAGE_TICKET: "the ",
    Metric.PAY: "total ",
    Metric.COMMISSION: "total ",
}


def get_metric(query: Query) -> Metric:
    return query.metric or Metric.SALES


def get_metric_noun(query: Query) -> str:
    """Return the metric with its product filter and qualifiers: "Color sales", "card tips"."""
    metric, label = get_metric(query), get_item_label(query)
    if metric is Metric.SALES and Qualifier.TAX in query.qualifiers:
        return "sales tax"
    if metric is Metric.SALES and Qualifier.GROSS in query.qualifiers:
        return f"gross {label} sales" if label else "gross sales"
    if metric is Metric.TIPS and list_payment_methods(query):
        return f"{get_payment_method_label(query)} tips"
    if label is None:
        return METRIC_WORDING[metric].noun
    nouns = {Metric.SALES: "sales", Metric.QUANTITY: "sales", Metric.PROFIT: "margin"}
    return f"{label} {nouns.get(metric, METRIC_WORDING[metric].noun)}"


def get_payment_method_label(query: Query) -> str:
    """Return "cash" or "cash and card"."""
    methods = list_payment_methods(query)
    return " and ".join(PAYMENT_METHOD_LABELS[method].lower() for method in methods)


def describe_subject(context: AnswerContext, query: Query) -> Phrase:
    """Return the start of a sentence: "Net sales were" or "Maya Chen’s average ticket is"."""
    noun = get_metric_noun(query)
    is_plural = METRIC_WORDING[get_metric(query)].is_plural and noun != "sales tax"
    present, past = ("are", "were") if is_plural else ("is", "was")
    verb = select_tense(context, query, present, past)
    if query.employee:
        return compose_phrase("{}’s {} {}", emphasize_phrase(query.employee.name), noun, verb)
    noun = f"{_STORE_WIDE_PREFIXES.get(get_metric(query), '')}{noun}"
    return compose_phrase("{} {}", noun[0].upper() + noun[1:], verb)


def describe_actor(query: Query, store_wide_actor: str = "You") -> Phrase | str:
    return emphasize_phrase(query.employee.name) if query.employee else store_wide_actor


def describe_figure(context: AnswerContext, metric: Metric, figure: Decimal) -> Phrase:
    match metric:
        case Metric.HOURS:
            return describe_duration(int(figure))
        case Metric.QUANTITY:
            return create_phrase(f"{figure:,} sold")
        case Metric.RECEIPT_COUNT | Metric.VOIDS:
            return create_phrase(f"{figure:,}")
        case _:
            return context.describe_money(figure)


def select_tense(context: AnswerContext, query: Query, present: str, past: str) -> str:
    return past if get_date_range(query).end_date < context.today else present
