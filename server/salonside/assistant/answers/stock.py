"""Today's stock, as the stock report shows it."""

from decimal import Decimal

from salonside.assistant.answers.answer import Answer, AnswerContext
from salonside.assistant.answers.filters import has_product_filter, list_matching_products
from salonside.assistant.answers.phrases import (
    Phrase,
    compose_phrase,
    create_phrase,
    describe_names,
    emphasize_phrase,
    join_sentences,
    select_verb,
)
from salonside.assistant.answers.rankings import (
    RankedEntry,
    describe_leaders,
    get_row_limit,
    is_ascending,
    list_leaders,
    sort_entries,
)
from salonside.assistant.query import Qualifier, Query
from salonside.assistant.schemas import AnswerLink, AnswerRow, LinkedScreen
from salonside.core.money import ZERO
from salonside.core.periods import DateRange
from salonside.core.text import pluralize
from salonside.models.catalog import LOW_STOCK_THRESHOLD, Product
from salonside.reports.schemas import ReportType
from salonside.reports.stock_table import build_stock_table

_LINK = AnswerLink(screen=LinkedScreen.REPORT, report_type=ReportType.STOCK)


async def answer_stock(context: AnswerContext, query: Query) -> Answer:
    products = [each for each in list_matching_products(context, query) if each.stock is not None]
    if not products and (query.item or query.product_scope):
        subject = emphasize_phrase(query.item.name) if query.item else "A service"
        return Answer(compose_phrase("{} has no stock count: only retail products do.", subject))
    if has_product_filter(query):
        return Answer(_describe_product(products[0]), link=_LINK)

    noun = f"{query.item.name} product" if query.item else "product"
    products.sort(key=lambda product: product.stock or 0)
    active_products = [product for product in products if product.active]
    if query.qualifiers:
        return _answer_shortages(query, active_products, noun)
    if query.ranking and active_products:
        return _answer_ranking(query, active_products, noun)

    today = DateRange(context.today, context.today)
    product_ids = {product.id for product in products}
    table = await build_stock_table(context.session, context.store, today)
    figures = [row.figures for row in table.rows if row.resource_id in product_ids]
    low_count = sum(product.is_low_stock for product in products)
    phrase = join_sentences(
        compose_phrase(
            "Right now you have {} in stock across {}, worth {} at cost.",
            emphasize_phrase(pluralize(sum(each.stock for each in figures), "unit")),
            pluralize(len(figures), noun),
            emphasize_phrase(context.describe_money(sum((f.stock_value for f in figures), ZERO))),
        ),
        f"{low_count} {select_verb(low_count, 'is', 'are')} low or out." if low_count else None,
    )
    return Answer(phrase, _build_rows(active_products), _LINK, row_limit=get_row_limit(query))


def _describe_product(product: Product) -> Phrase:
    name, stock = emphasize_phrase(product.name), product.stock or 0
    if stock <= 0:
        return join_sentences(
            compose_phrase("{} is {} right now.", name, emphasize_phrase("out of stock")),
            f"The count is {-stock} below zero, so it needs a recount." if stock < 0 else None,
        )
    return join_sentences(
        compose_phrase(
            "You have {} of {} in stock right now.",
            emphasize_phrase(pluralize(stock, "unit")),
            name,
        ),
        "That’s low." if product.is_low_stock else None,
    )


def _answer_shortages(query: Query, products: list[Product], noun: str) -> Answer:
    low = [product for product in products if product.is_low_stock]
    out = [product for product in low if (product.stock or 0) <= 0]
    if Qualifier.LOW_STOCK in query.qualifiers:
        matches, state = low, f"low on stock right now, with {LOW_STOCK_THRESHOLD} or fewer left"
    else:
        matches, state = out, "out of stock right now"
    if not matches:
        return Answer(compose_phrase("No {} is {}.", noun, state), link=_LINK)
    names = describe_names([product.name for product in matches])
    verb = select_verb(len(matches), "is", "are")
    scope = f"In {query.item.name}, " if query.item else ""
    phrase = compose_phrase("{}{} {} {}.", scope, names, verb, state)
    return Answer(phrase, _build_rows(matches), _LINK, row_limit=get_row_limit(query, 10))


def _answer_ranking(query: Query, products: list[Product], noun: str) -> Answer:
    entries = sort_entries(
        query, (RankedEntry(product.name, Decimal(product.stock or 0)) for product in products)
    )
    result = compose_phrase(
        "{} the {} stock of any {} right now",
        select_verb(len(list_leaders(entries)), "has", "have"),
        "least" if is_ascending(query) else "most",
        noun,
    )
    units = create_phrase(pluralize(int(entries[0].figure), "unit"))
    rows = _build_rows(products if is_ascending(query) else products[::-1])
    phrase = describe_leaders(entries, result, units)
    return Answer(phrase, rows, _LINK, row_limit=get_row_limit(query))


def _build_rows(products: list[Product]) -> list[AnswerRow]:
    return [
        AnswerRow(label=each.name, value=f"{each.stock:,} left" if (each.stock or 0) > 0 else "Out")
        for each in products
    ]
