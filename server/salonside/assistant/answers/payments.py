"""What was collected by each payment method."""

from decimal import Decimal

from salonside.assistant.answers.answer import (
    Answer,
    AnswerContext,
    UnsupportedQueryError,
    get_date_range,
)
from salonside.assistant.answers.filters import (
    build_sales_scope,
    list_payment_methods,
    reject_item_filter,
)
from salonside.assistant.answers.links import create_breakdown_link, create_report_link
from salonside.assistant.answers.metrics import describe_actor, get_payment_method_label
from salonside.assistant.answers.phrases import (
    Phrase,
    compose_phrase,
    describe_share,
    emphasize_phrase,
    join_list,
    join_sentences,
)
from salonside.assistant.answers.rankings import (
    RankedEntry,
    build_bar_rows,
    describe_leaders,
    get_row_limit,
    is_ascending,
    sort_entries,
)
from salonside.assistant.answers.sales import describe_no_sales
from salonside.assistant.query import Query
from salonside.core.money import ZERO
from salonside.core.text import pluralize
from salonside.models.receipts import PAYMENT_METHOD_LABELS, PaymentMethod
from salonside.reports.sales_totals import (
    PaymentTotals,
    sum_payments_by_employee,
    sum_payments_by_method,
)
from salonside.reports.schemas import ReportType

_METHOD_PHRASES = {
    PaymentMethod.CASH: "in cash",
    PaymentMethod.CARD: "by card",
    PaymentMethod.GIFT_CARD: "by gift card",
    PaymentMethod.OTHER: "by other methods",
}


async def answer_payments(context: AnswerContext, query: Query) -> Answer:
    reject_item_filter(query, "payments")
    methods = list_payment_methods(query)
    # One method cannot be ranked against itself: "who took the most cash?"
    if query.ranking and len(methods) == 1:
        return await _answer_by_employee(context, query)

    by_method = await sum_payments_by_method(context.session, build_sales_scope(context, query))
    total = sum((totals.amount for totals in by_method.values()), ZERO)
    link = create_breakdown_link(context, query, ReportType.PAYMENTS)
    if total == 0:
        return Answer(describe_no_sales(context, query), link=link)

    entries = sort_entries(
        query,
        (RankedEntry(PAYMENT_METHOD_LABELS[key], each.amount) for key, each in by_method.items()),
    )
    if methods:
        requested = {method: by_method.get(method, PaymentTotals()) for method in methods}
        phrase = _describe_methods(context, query, requested, total)
    else:
        phrase = compose_phrase(
            "{} collected {} {}, with tax and without tips. {} brought in the {}: {}.",
            describe_actor(query),
            emphasize_phrase(context.describe_money(total)),
            context.describe_period(get_date_range(query)),
            emphasize_phrase(entries[0].name),
            "least" if is_ascending(query) else "most",
            describe_share(entries[0].figure, total),
        )
    rows = build_bar_rows(entries, context.describe_money)
    return Answer(phrase, rows, link, row_limit=get_row_limit(query))


def _describe_methods(
    context: AnswerContext,
    query: Query,
    requested: dict[PaymentMethod, PaymentTotals],
    total: Decimal,
) -> Phrase:
    amounts = [
        compose_phrase(
            "{} {}", emphasize_phrase(context.describe_money(each.amount)), _METHOD_PHRASES[method]
        )
        for method, each in requested.items()
    ]
    tips = sum((each.tips for each in requested.values()), ZERO)
    payment_count = sum(each.payment_count for each in requested.values())
    shares = join_list([describe_share(each.amount, total) for each in requested.values()])
    return join_sentences(
        compose_phrase(
            "{} collected {} {}.",
            describe_actor(query),
            join_list(amounts),
            context.describe_period(get_date_range(query)),
        ),
        compose_phrase(
            "That’s {} of the money taken, in {}.", shares, pluralize(payment_count, "payment")
        )
        if payment_count
        else None,
        compose_phrase("Tips of {} came on top.", context.describe_money(tips)) if tips else None,
    )


async def _answer_by_employee(context: AnswerContext, query: Query) -> Answer:
    if query.employee:
        raise UnsupportedQueryError("I have payment totals, but can’t rank single payments.")
    scope, methods = build_sales_scope(context, query), list_payment_methods(query)
    by_employee = await sum_payments_by_employee(context.session, scope, methods)
    entries = sort_entries(
        query,
        (RankedEntry(context.get_name(key), each.amount) for key, each in by_employee.items()),
    )
    period = context.describe_period(get_date_range(query))
    link = create_report_link(context, query, ReportType.PAYMENTS)
    if not entries:
        label = get_payment_method_label(query)
        return Answer(compose_phrase("Nobody took a {} payment {}.", label, period), link=link)

    superlative = "least" if is_ascending(query) else "most"
    result = compose_phrase(
        "collected the {} {} {}", superlative, _METHOD_PHRASES[methods[0]], period
    )
    phrase = describe_leaders(entries, result, context.describe_money(entries[0].figure))
    rows = build_bar_rows(entries, context.describe_money)
    return Answer(phrase, rows, link, row_limit=get_row_limit(query))
