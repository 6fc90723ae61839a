"""Decides what a question inherits from the previous query."""

import re

from salonside.assistant.completion import INTENTS_WITHOUT_ITEMS
from salonside.assistant.parser.analysis import Analysis
from salonside.assistant.parser.intents import find_metric
from salonside.assistant.parser.vocabulary import Concept
from salonside.assistant.query import Intent, Query, RefusalReason

_RANKING_CONCEPTS = {Concept.HIGHEST, Concept.LOWEST}
# Concepts that change a query without giving it a topic.
_MODIFIER_CONCEPTS = {
    *_RANKING_CONCEPTS,
    Concept.COMPARISON,
    Concept.BREAKDOWN,
    Concept.RETAIL,
    Concept.SERVICES,
    Concept.PRODUCTS,
}
_SALES_CONCEPTS = {Concept.SALES, Concept.PERFORMANCE, Concept.RECEIPTS, Concept.AVERAGE_TICKET}
# Intents whose own figure can be listed by employee.
_STAFF_INTENTS = (
    Intent.RECEIPT_COUNT,
    Intent.AVERAGE_TICKET,
    Intent.TIPS,
    Intent.HOURS,
    Intent.PAY,
    Intent.COMMISSION,
    Intent.VOIDS,
    Intent.DISCOUNTS,
    Intent.TOP_STAFF,
)
_ELLIPTICAL_RANKING = re.compile(r"\b(most|least|fewest|highest|lowest|by \w+)( \|)?$")
_WHO_DID_IT = re.compile(r"who \w+ (them|those|it|that)( \|)?$")
_WHOLE_TEAM = re.compile(r"(what about|how about|and|for|now) everyone\b")


def create_base_query(analysis: Analysis, intent: Intent | None, previous: Query | None) -> Query:
    """Return the intent and the inherited values, before the question's own names and dates."""
    concepts = analysis.concepts
    if previous and _keeps_previous_intent(analysis, intent, previous):
        if Concept.WHOLE_STORE in concepts and not analysis.subject_count:
            return previous.model_copy(update={"employee": None, "item": None})
        return previous

    intent = intent or _find_implied_intent(analysis)
    if intent is None:
        return Query.create_refusal(RefusalReason.UNRECOGNIZED)
    refers_to_employee = Concept.PERSON_PRONOUN in concepts and concepts.isdisjoint(
        {Concept.NAMED_EMPLOYEE, Concept.STAFF}
    )
    if refers_to_employee and not (previous and previous.employee):
        return Query.create_refusal(RefusalReason.UNKNOWN_NAME)

    query = Query(intent=intent, metric=find_metric(intent, concepts))
    refers_to_item = Concept.ITEM_PRONOUN in concepts
    is_follow_up = Concept.FOLLOW_UP in concepts or refers_to_employee or refers_to_item
    if previous is None:
        return query
    if not is_follow_up:
        # "Who was the top seller?" without a date continues in the period under discussion.
        is_same_period = (
            re.search(r"\b(was|were)\b", analysis.text) and not analysis.date_expressions
        )
        if is_same_period and intent is not Intent.STOCK and not previous.is_default_range:
            return query.model_copy(update={"date_range": previous.date_range})
        return query

    inherited: dict[str, object] = {}
    is_store_wide = bool(concepts & {Concept.WHOLE_STORE, Concept.STAFF})
    if refers_to_employee or not (is_store_wide or intent is Intent.STOCK):
        inherited["employee"] = previous.employee
    if intent not in INTENTS_WITHOUT_ITEMS and (refers_to_item or not is_store_wide):
        inherited["item"] = previous.item
    if intent is not Intent.STOCK and not previous.is_default_range:
        inherited["date_range"] = previous.date_range
    return query.model_copy(update=inherited)


def _find_implied_intent(analysis: Analysis) -> Intent | None:
    """A first question without a topic, such as "Maya last week", is about sales."""
    if analysis.concepts & _RANKING_CONCEPTS and Concept.COMPARISON not in analysis.concepts:
        return None if re.search(r"\b(what|which)\b", analysis.text) else Intent.TOP_STAFF
    is_bare_subject = analysis.subject_count > 0 and analysis.is_fragment
    return Intent.SALES if is_bare_subject or analysis.concepts & _MODIFIER_CONCEPTS else None


def _keeps_previous_intent(analysis: Analysis, intent: Intent | None, previous: Query) -> bool:
    concepts = analysis.concepts
    if intent is Intent.TOP_STAFF and concepts.isdisjoint(_SALES_CONCEPTS):
        # "Who had the most?" after a question about tips ranks tips.
        is_elliptical = _ELLIPTICAL_RANKING.search(analysis.text) is not None
        return _WHOLE_TEAM.match(analysis.text) is not None or (
            is_elliptical and previous.intent in _STAFF_INTENTS
        )
    if intent is Intent.APPROVALS and previous.intent is Intent.TIME_OFF:
        # "Any declined?" after a question about time off stays on time off.
        return concepts.isdisjoint({Concept.APPROVALS, Concept.PENDING, *_SALES_CONCEPTS})
    if intent is None and _WHO_DID_IT.match(analysis.text):
        return previous.intent in _STAFF_INTENTS
    if intent is not None:
        return False

    is_follow_up = Concept.FOLLOW_UP in concepts
    if Concept.COMPARISON in concepts and not is_follow_up:
        # "Better than last week?" continues; "Maya vs Jordan this month" stands alone.
        return analysis.subject_count < 2 and Concept.WHOLE_STORE not in concepts
    is_reference = is_follow_up or analysis.is_fragment or previous.ambiguity is not None
    has_subject = analysis.subject_count > 0 or Concept.WHOLE_STORE in concepts
    return (is_reference and has_subject) or bool(concepts & _MODIFIER_CONCEPTS)
