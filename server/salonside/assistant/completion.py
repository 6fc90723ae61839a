"""The last step of both parsers: fills in defaults and refuses queries that have no answer."""

from salonside.assistant.query import (
    PAYMENT_METHOD_QUALIFIERS,
    QUALIFIERS_BY_INTENT,
    EntityType,
    Intent,
    Metric,
    Qualifier,
    Query,
    QuestionContext,
    Ranking,
    RefusalReason,
)
from salonside.core.periods import Period

# An intent that is not listed describes the current state and needs no range.
_DEFAULT_PERIODS = {
    Intent.SALES: Period.TODAY,
    Intent.RECEIPT_COUNT: Period.TODAY,
    Intent.AVERAGE_TICKET: Period.TODAY,
    Intent.PAYMENTS: Period.TODAY,
    Intent.TIPS: Period.TODAY,
    Intent.VOIDS: Period.TODAY,
    Intent.DISCOUNTS: Period.TODAY,
    Intent.SCHEDULE: Period.WEEK,
    Intent.HOURS: Period.WEEK,
    Intent.COMPARISON: Period.WEEK,
    Intent.PAY: Period.PAY_PERIOD,
    Intent.COMMISSION: Period.PAY_PERIOD,
    Intent.TOP_STAFF: Period.MONTH,
    Intent.TOP_PRODUCTS: Period.MONTH,
    Intent.CATEGORIES: Period.MONTH,
    Intent.PROFIT: Period.MONTH,
}
FUTURE_INTENTS = (Intent.SCHEDULE, Intent.TIME_OFF)
RANKING_INTENTS = (Intent.TOP_STAFF, Intent.TOP_PRODUCTS)
INTENTS_WITHOUT_ITEMS = (Intent.HOURS, Intent.PAY, Intent.TIPS, Intent.PAYMENTS, *FUTURE_INTENTS)
# These change the figure, so a query that cannot apply one is refused. Any other qualifier may be
# an incidental word, like "low" in "were sales low".
_BINDING_QUALIFIERS = frozenset(
    {
        *PAYMENT_METHOD_QUALIFIERS,
        Qualifier.TAX,
        Qualifier.GROSS,
        Qualifier.BY_DAY,
        Qualifier.AVERAGE,
    }
)


def complete_query(query: Query, context: QuestionContext) -> Query:
    if query.intent is Intent.STOCK and query.date_range:
        # Only the current stock level is recorded.
        if query.date_range.end_date < context.today:
            return Query.create_refusal(RefusalReason.UNSUPPORTED_DATA)
        query = query.model_copy(update={"date_range": None})
    if query.date_range and query.date_range.start_date > context.today:
        if query.intent is Intent.HOURS:
            query = query.model_copy(update={"intent": Intent.SCHEDULE, "metric": None})
        elif query.intent not in (*FUTURE_INTENTS, Intent.BONUSES):
            return Query.create_refusal(RefusalReason.FORECAST)
    if _has_unsupported_filter(query):
        return Query.create_refusal(RefusalReason.UNSUPPORTED_DATA)

    allowed_qualifiers = _get_allowed_qualifiers(query)
    changes: dict[str, object] = {
        "qualifiers": tuple(each for each in allowed_qualifiers if each in query.qualifiers)
    }
    if query.intent in RANKING_INTENTS:
        changes |= {"ranking": query.ranking or Ranking(), "metric": query.metric or Metric.SALES}
    if query.date_range is None and (period := _get_default_period(query)):
        date_range = context.calendar.get_period_range(period, context.today)
        changes |= {"date_range": date_range, "is_default_range": True}
    return query.model_copy(update=changes)


def _get_allowed_qualifiers(query: Query) -> tuple[Qualifier, ...]:
    """A comparison keeps its metric's qualifiers: "sales tax vs last month" is about tax."""
    if query.intent is Intent.COMPARISON and query.metric not in (None, Metric.QUANTITY):
        return QUALIFIERS_BY_INTENT.get(Intent(str(query.metric)), ())
    return QUALIFIERS_BY_INTENT.get(query.intent, ())


def _get_default_period(query: Query) -> Period | None:
    period = _DEFAULT_PERIODS.get(query.intent)
    if Qualifier.CLOCKED_IN in query.qualifiers:
        return Period.TODAY
    # One day has too few sales to rank, or to say how a single product is doing.
    has_item = any(entity.type is not EntityType.EMPLOYEE for entity in query.list_entities())
    needs_more_days = has_item or query.ranking or Qualifier.BY_DAY in query.qualifiers
    if period is Period.TODAY and needs_more_days:
        return Period.MONTH
    return period


def _has_unsupported_filter(query: Query) -> bool:
    """Whether an answer would have to ignore a name or a breakdown that the question has."""
    if query.intent is Intent.COMPARISON and query.metric is None:
        return True
    if query.employee is not None and query.intent is Intent.STOCK:
        return True
    if query.item is not None and query.intent in INTENTS_WITHOUT_ITEMS:
        return True
    ignored_qualifiers = set(query.qualifiers).difference(_get_allowed_qualifiers(query))
    if query.intent in FUTURE_INTENTS:
        # Shifts and time off are always listed by day.
        ignored_qualifiers.discard(Qualifier.BY_DAY)
    if query.metric is Metric.AVERAGE_TICKET or (query.metric is Metric.PROFIT and query.item):
        # These answers always give an average.
        ignored_qualifiers.discard(Qualifier.AVERAGE)
    return not ignored_qualifiers.isdisjoint(_BINDING_QUALIFIERS)
