"""Translates a query's filters into those of the reports."""

from salonside.assistant.answers.answer import AnswerContext, UnsupportedQueryError, get_date_range
from salonside.assistant.query import EntityType, ProductScope, Qualifier, Query
from salonside.models.catalog import Product, ProductType
from salonside.models.receipts import PaymentMethod
from salonside.reports.sales_totals import LineFilter, SalesScope

_PAYMENT_METHODS = {
    Qualifier.CASH: PaymentMethod.CASH,
    Qualifier.CARD: PaymentMethod.CARD,
    Qualifier.GIFT_CARD: PaymentMethod.GIFT_CARD,
}


def build_sales_scope(context: AnswerContext, query: Query) -> SalesScope:
    return SalesScope(context.store.id, get_date_range(query), query.employee_id)


def build_line_filter(query: Query) -> LineFilter:
    item = query.item
    return LineFilter(
        product_id=item.id if item else None,
        category=item.name if item and item.type is EntityType.CATEGORY else None,
        product_type=ProductType(query.product_scope) if query.product_scope else None,
    )


def list_matching_products(context: AnswerContext, query: Query) -> list[Product]:
    line_filter = build_line_filter(query)
    return [
        product
        for product in context.directory.products.values()
        if line_filter.product_id in (None, product.id)
        and line_filter.category in (None, product.category)
        and line_filter.product_type in (None, product.product_type)
    ]


def get_item_label(query: Query) -> str | None:
    """Return "Balayage", "Color", "retail" or "service", or None without a product filter."""
    if query.item and query.product_scope:
        return f"{query.item.name} {query.product_scope}"
    if query.item:
        return query.item.name
    return query.product_scope.value if query.product_scope else None


def get_item_noun(query: Query) -> str:
    """Return what one unit of the filtered products is called: "service" or "Color item"."""
    noun = "service" if query.product_scope is ProductScope.SERVICE else "item"
    if query.item:
        return f"{query.item.name} {noun}"
    return "retail item" if query.product_scope is ProductScope.RETAIL else noun


def has_product_filter(query: Query) -> bool:
    return query.item is not None and query.item.type is EntityType.PRODUCT


def list_payment_methods(query: Query) -> list[PaymentMethod]:
    return [_PAYMENT_METHODS[each] for each in query.qualifiers if each in _PAYMENT_METHODS]


def reject_item_filter(query: Query, topic: str) -> None:
    if get_item_label(query):
        raise UnsupportedQueryError(f"I don’t have {topic} by product, service or category.")
