"""Sales, receipt count and average ticket."""

from datetime import date
from decimal import Decimal
from functools import partial

from sqlmodel import col

from salonside.assistant.answers.answer import Answer, AnswerContext, get_date_range
from salonside.assistant.answers.figures import (
    get_line_figure,
    get_receipt_figure,
    load_line_totals,
    load_receipt_totals,
    load_total,
)
from salonside.assistant.answers.filters import (
    build_line_filter,
    build_sales_scope,
    get_item_label,
    get_item_noun,
    has_product_filter,
    reject_item_filter,
)
from salonside.assistant.answers.links import create_metric_link, create_receipts_link
from salonside.assistant.answers.metrics import (
    describe_actor,
    describe_figure,
    describe_subject,
    get_metric,
    get_metric_noun,
    select_tense,
)
from salonside.assistant.answers.periods import describe_day
from salonside.assistant.answers.phrases import (
    Phrase,
    compose_phrase,
    emphasize_phrase,
    join_sentences,
)
from salonside.assistant.answers.rankings import (
    RankedEntry,
    build_bar_rows,
    get_row_limit,
    is_ascending,
)
from salonside.assistant.answers.staff import answer_staff_ranking
from salonside.assistant.query import Metric, Qualifier, Query
from salonside.core.text import pluralize
from salonside.models.receipts import ReceiptLine
from salonside.reports.sales_totals import sum_lines, sum_receipts_by_day

_DAYS_PER_WEEK = 7


async def answer_sales(context: AnswerContext, query: Query) -> Answer:
    if Qualifier.BY_DAY in query.qualifiers:
        return await _answer_by_day(context, query)
    if query.ranking:
        return await answer_staff_ranking(context, query)

    metric = get_metric(query)
    if metric is Metric.RECEIPT_COUNT:
        phrase = await _describe_receipt_count(context, query)
    elif metric is Metric.QUANTITY or (metric is Metric.SALES and get_item_label(query)):
        phrase = await _describe_item_sales(context, query)
    else:
        phrase = await _describe_receipt_sales(context, query)
    return Answer(phrase, link=create_metric_link(context, query))


def describe_no_sales(context: AnswerContext, query: Query) -> Phrase:
    label = get_item_label(query)
    return compose_phrase(
        "{} {} no {} {}.",
        describe_actor(query),
        select_tense(context, query, "has" if query.employee else "have", "had"),
        f"{label} sales" if label else "sales",
        context.describe_period(get_date_range(query)),
    )


async def _describe_receipt_sales(context: AnswerContext, query: Query) -> Phrase:
    figure = await load_total(context, query)
    totals = await load_receipt_totals(context, query)
    if totals.receipt_count == 0:
        return describe_no_sales(context, query)
    phrase = compose_phrase(
        "{} {} {}, from {}.",
        describe_subject(context, query),
        emphasize_phrase(context.describe_money(figure)),
        context.describe_period(get_date_range(query)),
        pluralize(totals.receipt_count, "receipt"),
    )
    if Qualifier.TAX not in query.qualifiers:
        return phrase
    # The question may also have been about sales before or after tax.
    is_gross = Qualifier.GROSS in query.qualifiers
    sales = compose_phrase(
        "That’s on {} of {} sales.",
        context.describe_money(totals.gross_sales if is_gross else totals.net_sales),
        "gross" if is_gross else "net",
    )
    return join_sentences(phrase, sales)


async def _describe_item_sales(context: AnswerContext, query: Query) -> Phrase:
    totals = await load_line_totals(context, query)
    amount = context.describe_money(
        get_line_figure(query.model_copy(update={"metric": Metric.SALES}), totals)
    )
    period = context.describe_period(get_date_range(query))
    if totals.quantity == 0:
        return describe_no_sales(context, query)
    if get_metric(query) is Metric.SALES:
        subject, quantity = describe_subject(context, query), f"{totals.quantity:,}"
        return compose_phrase(
            "{} {} {}, with {} sold.", subject, emphasize_phrase(amount), period, quantity
        )

    if has_product_filter(query):
        units = f"{totals.quantity:,} {get_item_label(query)}"
    else:
        units = pluralize(totals.quantity, get_item_noun(query))
    actor = describe_actor(query)
    return compose_phrase("{} sold {} {}, for {}.", actor, emphasize_phrase(units), period, amount)


async def _describe_receipt_count(context: AnswerContext, query: Query) -> Phrase:
    count = int(await load_total(context, query))
    if count == 0:
        return describe_no_sales(context, query)
    label = get_item_label(query)
    return compose_phrase(
        "{} {} {}{} {}.",
        describe_actor(query),
        select_tense(context, query, "has" if query.employee else "have", "had"),
        emphasize_phrase(pluralize(count, "receipt")),
        f" with {label} sales" if label else "",
        context.describe_period(get_date_range(query)),
    )


async def _answer_by_day(context: AnswerContext, query: Query) -> Answer:
    figures = await _load_figures_by_day(context, query)
    link = (create_receipts_link if query.employee else create_metric_link)(context, query)
    if not figures:
        return Answer(describe_no_sales(context, query), link=link)
    # Today is not over, so it would nearly always be the slowest day.
    excludes_today = is_ascending(query) and len(figures) > 1 and context.today in figures
    if excludes_today:
        del figures[context.today]

    days = sorted(figures, key=lambda day: figures[day], reverse=not is_ascending(query))
    describe = partial(describe_figure, context, get_metric(query))
    date_range = get_date_range(query)
    phrase = compose_phrase(
        "{} {} day for {} {} {} {}: {}.",
        f"{query.employee.name}’s" if query.employee else "The",
        "slowest" if is_ascending(query) else "best",
        get_metric_noun(query),
        context.describe_period(date_range),
        select_tense(context, query, "is", "was"),
        emphasize_phrase(describe_day(days[0], context.today)),
        emphasize_phrase(describe(figures[days[0]])),
    )
    phrase = join_sentences(phrase, "Today isn’t counted yet." if excludes_today else None)
    if query.ranking is None and date_range.day_count <= _DAYS_PER_WEEK:
        days.sort()
    entries = [RankedEntry(describe_day(day, context.today).text, figures[day]) for day in days]
    row_limit = get_row_limit(query, _DAYS_PER_WEEK)
    return Answer(phrase, build_bar_rows(entries, describe), link, row_limit=row_limit)


async def _load_figures_by_day(context: AnswerContext, query: Query) -> dict[date, Decimal]:
    """Days without a sale are left out, since the salon was probably closed."""
    scope, metric = build_sales_scope(context, query), get_metric(query)
    if metric is Metric.RECEIPT_COUNT:
        reject_item_filter(query, "each day’s receipts")
    if metric is Metric.QUANTITY or get_item_label(query):
        business_date = col(ReceiptLine.business_date)
        line_filter = build_line_filter(query)
        lines = await sum_lines(context.session, scope, business_date, line_filter=line_filter)
        return {day: get_line_figure(query, totals) for (day,), totals in lines.items()}
    receipts = await sum_receipts_by_day(context.session, scope)
    return {day: get_receipt_figure(query, totals) for day, totals in sorted(receipts.items())}
