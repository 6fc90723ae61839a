"""Rankings of products and of categories."""

from functools import partial

from sqlmodel import col

from salonside.assistant.answers.answer import (
    Answer,
    AnswerContext,
    UnsupportedQueryError,
    get_date_range,
)
from salonside.assistant.answers.figures import LINE_METRICS, get_line_figure, load_line_totals
from salonside.assistant.answers.filters import (
    build_line_filter,
    build_sales_scope,
    get_item_noun,
    has_product_filter,
    list_matching_products,
)
from salonside.assistant.answers.links import create_breakdown_link
from salonside.assistant.answers.metrics import (
    METRIC_WORDING,
    describe_figure,
    describe_subject,
    get_metric,
    select_tense,
)
from salonside.assistant.answers.phrases import (
    Phrase,
    compose_phrase,
    describe_share,
    emphasize_phrase,
    join_sentences,
    select_verb,
)
from salonside.assistant.answers.rankings import (
    RankedEntry,
    build_bar_rows,
    describe_leaders,
    describe_rank,
    get_row_limit,
    is_ascending,
    list_leaders,
    sort_entries,
)
from salonside.assistant.answers.sales import describe_no_sales
from salonside.assistant.query import Metric, ProductScope, Qualifier, Query
from salonside.core.money import ZERO
from salonside.models.receipts import ReceiptLine
from salonside.reports.sales_totals import sum_lines
from salonside.reports.schemas import ReportType

_CATEGORY_ROW_LIMIT = 8
# The adjectives for the first and the last of a ranking.
_RANK_ADJECTIVES = {
    Metric.SALES: ("top-selling", "lowest-selling"),
    Metric.QUANTITY: ("most popular", "least popular"),
    Metric.DISCOUNTS: ("most discounted", "least discounted"),
    Metric.PROFIT: ("most profitable", "least profitable"),
}


async def answer_top_products(context: AnswerContext, query: Query) -> Answer:
    """A product in the query is not a filter: the answer is its rank."""
    _require_line_metric(query)
    ranked_query = query.model_copy(update={"item": None}) if has_product_filter(query) else query
    entries = await _load_product_entries(context, ranked_query)
    link = create_breakdown_link(context, query, ReportType.PRODUCTS)
    if not any(entry.figure for entry in entries):
        return Answer(describe_no_sales(context, query), link=link)

    if query.item and has_product_filter(query):
        phrase = _describe_product_rank(context, query, entries)
    else:
        phrase = _describe_first_entries(context, query, entries, get_item_noun(query))
    describe = partial(describe_figure, context, get_metric(query))
    if get_metric(query) is Metric.PROFIT:
        phrase = join_sentences(phrase, "That’s sales less product cost, before pay.")
    elif query.employee and len(entries) > 1:
        # "What did Maya sell?" may ask for her products or for her total.
        total = describe(sum((entry.figure for entry in entries), ZERO))
        phrase = join_sentences(phrase, compose_phrase("That’s out of {} in all.", total))
    rows = build_bar_rows(entries, describe)
    return Answer(phrase, rows, link, row_limit=get_row_limit(query))


async def answer_categories(context: AnswerContext, query: Query) -> Answer:
    """A category or product in the query is not a filter: the answer is its share."""
    _require_line_metric(query)
    whole_query = query.model_copy(update={"item": None})
    is_scope_share = Qualifier.SHARE in query.qualifiers and query.product_scope and not query.item
    if is_scope_share:
        whole_query = query.model_copy(update={"product_scope": None})
    totals = await sum_lines(
        context.session,
        build_sales_scope(context, query),
        col(ReceiptLine.category),
        line_filter=build_line_filter(whole_query),
    )
    entries = sort_entries(
        query, (RankedEntry(name, get_line_figure(query, each)) for (name,), each in totals.items())
    )
    link = create_breakdown_link(context, query, ReportType.CATEGORIES)
    whole = sum((entry.figure for entry in entries), ZERO)
    if whole <= 0:
        return Answer(describe_no_sales(context, whole_query), link=link)

    describe = partial(describe_figure, context, get_metric(query))
    if query.item or is_scope_share:
        part = get_line_figure(query, await load_line_totals(context, query))
        phrase = compose_phrase(
            "{} {} {}, which is {} of the {} total.",
            describe_subject(context, query),
            emphasize_phrase(describe(part)),
            context.describe_period(get_date_range(query)),
            emphasize_phrase(describe_share(part, whole)),
            describe(whole),
        )
    elif query.product_scope:
        phrase = _describe_first_entries(context, query, entries, f"{query.product_scope} category")
    else:
        retail_query = query.model_copy(update={"product_scope": ProductScope.RETAIL})
        retail = get_line_figure(query, await load_line_totals(context, retail_query))
        split = compose_phrase(
            "Services came to {} and retail to {}.", describe(whole - retail), describe(retail)
        )
        phrase = join_sentences(_describe_first_entries(context, query, entries, "category"), split)
    rows = build_bar_rows(entries, describe)
    return Answer(phrase, rows, link, row_limit=get_row_limit(query, _CATEGORY_ROW_LIMIT))


async def _load_product_entries(context: AnswerContext, query: Query) -> list[RankedEntry]:
    totals = await sum_lines(
        context.session,
        build_sales_scope(context, query),
        col(ReceiptLine.product_id),
        line_filter=build_line_filter(query),
    )
    entries = [
        RankedEntry(context.directory.products[key].name, get_line_figure(query, each), key)
        for (key,), each in totals.items()
    ]
    # "What isn't selling?" is first of all about the products that did not sell once.
    is_about_sales = get_metric(query) in (Metric.SALES, Metric.QUANTITY)
    if is_ascending(query) and is_about_sales and not query.employee:
        entries += [
            RankedEntry(product.name, ZERO, product.id)
            for product in list_matching_products(context, query)
            if product.active and (product.id,) not in totals
        ]
    return sort_entries(query, entries)


def _describe_first_entries(
    context: AnswerContext, query: Query, entries: list[RankedEntry], noun: str
) -> Phrase:
    metric, leader_count = get_metric(query), len(list_leaders(entries))
    first_adjective, last_adjective = _RANK_ADJECTIVES[metric]
    result = compose_phrase(
        "{} {} {} {} {}",
        select_tense(
            context,
            query,
            select_verb(leader_count, "is", "tie as"),
            select_verb(leader_count, "was", "tied as"),
        ),
        f"{query.employee.name}’s" if query.employee else "the",
        last_adjective if is_ascending(query) else first_adjective,
        noun,
        context.describe_period(get_date_range(query)),
    )
    return describe_leaders(entries, result, describe_figure(context, metric, entries[0].figure))


def _describe_product_rank(
    context: AnswerContext, query: Query, entries: list[RankedEntry]
) -> Phrase:
    entry = next((each for each in entries if query.item and each.id == query.item.id), None)
    if entry is None or entry.figure == 0:
        return describe_no_sales(context, query)
    return compose_phrase(
        "{} {} {} for {}{} {}: {}.",
        emphasize_phrase(entry.name),
        select_tense(context, query, "is", "was"),
        describe_rank(entries, entry),
        f"{query.employee.name}’s " if query.employee else "",
        METRIC_WORDING[get_metric(query)].noun,
        context.describe_period(get_date_range(query)),
        describe_figure(context, get_metric(query), entry.figure),
    )


def _require_line_metric(query: Query) -> None:
    if get_metric(query) not in LINE_METRICS:
        noun = METRIC_WORDING[get_metric(query)].noun
        raise UnsupportedQueryError(f"I can’t rank products or categories by {noun}.")
