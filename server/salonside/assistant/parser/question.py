"""Builds the query from an analyzed question and, for a follow-up, the previous query."""

import re

from salonside.assistant.completion import FUTURE_INTENTS, complete_query
from salonside.assistant.parser.analysis import Analysis, analyze_question
from salonside.assistant.parser.comparisons import apply_comparison
from salonside.assistant.parser.date_expressions import resolve_dates
from salonside.assistant.parser.dates import DateContext
from salonside.assistant.parser.entities import resolve_mentions
from salonside.assistant.parser.follow_ups import create_base_query
from salonside.assistant.parser.intents import find_intent
from salonside.assistant.parser.refusals import find_refusal
from salonside.assistant.parser.vocabulary import Concept
from salonside.assistant.query import (
    Intent,
    ProductScope,
    Qualifier,
    Query,
    QuestionContext,
    Ranking,
    RefusalReason,
)

_RANKING_LIMIT = re.compile(
    r"\b(?:top|bottom|best|worst) ([1-9]\d?)\b|\b([1-9]\d?) (?:best|worst|top|most|least|\w+est)\b"
)
_DATE_LIST = re.compile(r"@date .*\b(and|or)\b.* @date")
_QUALIFIER_CONCEPTS = {Concept(qualifier) for qualifier in Qualifier}


def parse_question(question: str, context: QuestionContext) -> Query:
    analysis = analyze_question(question, context.directory)
    previous = context.previous_query
    if previous and previous.refusal:
        previous = None

    intent = find_intent(analysis.concepts)
    if refusal := find_refusal(analysis, intent):
        return refusal
    query = create_base_query(analysis, intent, previous)
    if query.refusal:
        return query

    date_context = DateContext(
        today=context.today,
        calendar=context.calendar,
        prefers_future=_prefers_future(query.intent, analysis.concepts),
        reference_range=previous.date_range if previous else None,
    )
    try:
        ranges = resolve_dates(analysis.date_expressions, date_context)
    except ValueError:
        return Query.create_refusal(RefusalReason.UNRESOLVED_DATE)

    if (
        len(ranges) > 1
        and Concept.COMPARISON not in analysis.concepts
        and not _DATE_LIST.search(analysis.text)
    ):
        # One of the dates is something else, as in "April's tips this week".
        return Query.create_refusal(RefusalReason.UNRESOLVED_DATE)

    entities, ambiguity = resolve_mentions(analysis.mentions, previous)
    query = _apply_modifiers(query, analysis).model_copy(update={"ambiguity": ambiguity})
    query = apply_comparison(query, analysis.concepts, entities, ranges, context)
    return complete_query(query, context)


def _prefers_future(intent: Intent, concepts: set[Concept]) -> bool:
    """Past tense implies a past date, except in "did I publish" and "did she request"."""
    is_about_plans = not concepts.isdisjoint({Concept.PUBLICATION, Concept.REQUEST})
    return intent in (*FUTURE_INTENTS, Intent.STOCK) and (
        is_about_plans or Concept.PAST_TENSE not in concepts
    )


def _apply_modifiers(query: Query, analysis: Analysis) -> Query:
    concepts = analysis.concepts
    changes: dict[str, object] = {}
    if qualifiers := concepts & _QUALIFIER_CONCEPTS:
        changes["qualifiers"] = tuple(Qualifier(concept) for concept in qualifiers)
    if (
        concepts & {Concept.HIGHEST, Concept.LOWEST}
        or {Concept.STAFF, Concept.BREAKDOWN} <= concepts
    ):
        limit = _RANKING_LIMIT.search(analysis.text)
        changes["ranking"] = Ranking(
            is_ascending=Concept.LOWEST in concepts and Concept.HIGHEST not in concepts,
            limit=int(limit[1] or limit[2]) if limit else None,
        )
        if Concept.STAFF in concepts and Concept.NAMED_EMPLOYEE not in concepts:
            changes["employee"] = None
    if scope := _find_product_scope(query.intent, concepts):
        changes |= {"product_scope": scope, "item": None}
    return query.model_copy(update=changes)


def _find_product_scope(intent: Intent, concepts: set[Concept]) -> ProductScope | None:
    if concepts & {Concept.NAMED_PRODUCT, Concept.NAMED_CATEGORY} or intent is Intent.STOCK:
        return None
    # "Product sales" means retail, but "top products" ranks the whole catalog.
    ranks_catalog = intent in (Intent.TOP_PRODUCTS, Intent.PROFIT)
    is_retail = Concept.RETAIL in concepts or (Concept.PRODUCTS in concepts and not ranks_catalog)
    if is_retail == (Concept.SERVICES in concepts):
        return None
    return ProductScope.RETAIL if is_retail else ProductScope.SERVICE
