"""Decides the intent and the metric from the concepts of a question."""

from collections.abc import Set

from salonside.assistant.parser.vocabulary import Concept
from salonside.assistant.query import Intent, Metric

_RANKED = "highest/lowest/breakdown"
_ITEM = "named_product/named_category"
_CATALOG = "items/products/services"

# The first rule that holds wins. Every term must hold: "a/b" needs either concept, "!a/b" neither.
_INTENT_RULES: tuple[tuple[Intent, str], ...] = (
    (Intent.HOURS, "missed_clock_out/overtime/clocked_in"),
    (Intent.TIME_OFF, "time_off !discounts"),
    (Intent.APPROVALS, "approvals"),
    (Intent.VOIDS, "voids"),
    (Intent.SCHEDULE, "publication"),
    (Intent.APPROVALS, "pending/approved/declined !card/pay/bonuses/schedule !request"),
    (Intent.APPROVALS, "request receipts/sales/discounts"),
    (Intent.TIME_OFF, "request"),
    (Intent.PROFIT, "profit"),
    (Intent.BONUSES, "bonuses"),
    (Intent.DISCOUNTS, "discounts"),
    (Intent.TIPS, "tips"),
    (Intent.COMMISSION, "commission"),
    (Intent.PAYMENTS, "payments/cash/card/gift_card"),
    (Intent.HOURS, "hours quantity pay"),
    (Intent.PAY, "pay"),
    (Intent.STOCK, "stock/out_of_stock"),
    (Intent.STOCK, "low_stock !sales/hours/staff/receipts/average_ticket"),
    (Intent.SCHEDULE, "schedule !sales/hours/receipts/average_ticket/highest/lowest/earnings"),
    (Intent.HOURS, "hours"),
    (Intent.HOURS, "work highest/lowest"),
    (Intent.HOURS, "work past_tense !sales"),
    (Intent.SCHEDULE, "work !sales"),
    (Intent.CATEGORIES, "categories"),
    (Intent.PAY, f"earnings breakdown staff !highest/lowest/sales/retail/{_ITEM}"),
    (Intent.TOP_STAFF, f"staff {_RANKED}"),
    (
        Intent.TOP_STAFF,
        "staff sales/performance/receipts/average_ticket !whole_store !named_employee",
    ),
    (Intent.AVERAGE_TICKET, "average_ticket"),
    (Intent.RECEIPT_COUNT, "receipts"),
    (Intent.SALES, "by_day/tax"),
    (Intent.CATEGORIES, "services retail/products !highest/lowest"),
    (Intent.CATEGORIES, "services named_category comparison !baseline"),
    (Intent.CATEGORIES, "breakdown named_category !items/products/services"),
    (Intent.CATEGORIES, "share named_category/retail/services/products"),
    (Intent.TOP_PRODUCTS, f"{_CATALOG} {_RANKED} !named_product"),
    (Intent.TOP_PRODUCTS, "items named_product highest/lowest"),
    (Intent.TOP_PRODUCTS, "retail/named_category highest/lowest"),
    (Intent.TOP_PRODUCTS, "items !quantity/named_product"),
    (Intent.TOP_PRODUCTS, "sales highest/lowest !named_employee/named_product"),
    (Intent.STOCK, "possession named_product/retail/products !sales/past_tense/earnings"),
    (Intent.CATEGORIES, "breakdown sales !named_employee/named_product/staff"),
    (
        Intent.PAY,
        f"earnings named_employee/person_pronoun/staff !sales/retail/services !{_ITEM}",
    ),
    (Intent.AVERAGE_TICKET, "average"),
    (Intent.SALES, f"quantity {_ITEM} past_tense !follow_up"),
    (Intent.SALES, "sales/performance/earnings/gross"),
)

METRICS_BY_INTENT = {Intent(metric): metric for metric in Metric if metric is not Metric.QUANTITY}


def _parse_rule(rule: str) -> list[tuple[bool, set[Concept]]]:
    return [
        (term.startswith("!"), {Concept(name) for name in term.lstrip("!").split("/")})
        for term in rule.split()
    ]


_PARSED_RULES = [(intent, _parse_rule(rule)) for intent, rule in _INTENT_RULES]


def find_intent(concepts: Set[Concept]) -> Intent | None:
    """Return None if the question has no topic of its own, as in "and last week?"."""
    for intent, terms in _PARSED_RULES:
        if all(concepts.isdisjoint(options) == is_negated for is_negated, options in terms):
            return intent
    return None


def find_metric(intent: Intent, concepts: Set[Concept]) -> Metric | None:
    is_ranking = intent in (Intent.TOP_STAFF, Intent.TOP_PRODUCTS, Intent.CATEGORIES)
    if intent is Intent.TOP_STAFF and concepts & {Concept.AVERAGE_TICKET, Concept.AVERAGE}:
        return Metric.AVERAGE_TICKET
    if intent is Intent.TOP_STAFF and Concept.RECEIPTS in concepts:
        return Metric.RECEIPT_COUNT
    # "Who did the most blowouts?" counts them; "who sold the most" adds up their price.
    if intent is Intent.TOP_STAFF and Concept.NAMED_PRODUCT in concepts:
        is_about_amount = not concepts.isdisjoint({Concept.SALES, Concept.EARNINGS})
        if not is_about_amount:
            return Metric.QUANTITY
    if is_ranking or intent is Intent.SALES:
        return Metric.QUANTITY if Concept.QUANTITY in concepts else Metric.SALES
    return METRICS_BY_INTENT.get(intent)
