"""Places a question's names and ranges in the query, as filters or as the sides of a comparison."""

from collections.abc import Set
from datetime import timedelta

from salonside.assistant.completion import complete_query
from salonside.assistant.parser.date_ranges import get_current_range, get_preceding_range
from salonside.assistant.parser.vocabulary import Concept
from salonside.assistant.query import (
    Comparison,
    Entity,
    EntityType,
    Intent,
    Qualifier,
    Query,
    QuestionContext,
    RefusalReason,
)
from salonside.core.periods import DateRange


def apply_comparison(
    query: Query,
    concepts: Set[Concept],
    entities: list[Entity],
    ranges: list[DateRange],
    context: QuestionContext,
) -> Query:
    """`query` holds the intent and the values inherited from the previous turn."""
    employees = [entity for entity in entities if entity.type is EntityType.EMPLOYEE]
    items = [entity for entity in entities if entity.type is not EntityType.EMPLOYEE]
    is_requested = Concept.COMPARISON in concepts
    if not is_requested:
        # In "Argan Oil retail sales" the category only describes the product.
        items = [item for item in items if item.type is EntityType.PRODUCT] or items
    if query.intent is Intent.CATEGORIES and (
        len(items) > 1 or (is_requested and Concept.SERVICES in concepts)
    ):
        # The category table already shows every side.
        items = []
    compared = _find_compared_entities(query, employees, items, is_requested)

    changes: dict[str, object] = {}
    if employees or any(entity.type is EntityType.EMPLOYEE for entity in compared):
        changes["employee"] = None if set(employees) <= set(compared) else employees[0]
    if items:
        changes |= {"item": None if items[0] in compared else items[0], "product_scope": None}
    if ranges:
        changes |= {"date_range": ranges[0], "is_default_range": False}
    updated = query.model_copy(update=changes)

    if len(ranges) > 2 or (len(ranges) == 2 and compared):
        return Query.create_refusal(RefusalReason.UNRESOLVED_DATE)
    if compared:
        return _create_comparison(updated, Comparison(entities=tuple(compared)))
    if len(ranges) == 2:
        first, second = sorted(ranges, key=lambda each: each.start_date)
        is_contiguous = (second.start_date - first.end_date).days == 1
        if is_contiguous and not is_requested and (first.day_count == 1 or query.metric is None):
            joined_range = DateRange(first.start_date, second.end_date)
            return updated.model_copy(update={"date_range": joined_range})
        return _compare_ranges(updated, *ranges)
    if query.intent in (Intent.PAYMENTS, Intent.CATEGORIES, Intent.TOP_STAFF, Intent.TOP_PRODUCTS):
        is_requested = is_requested and Concept.BASELINE in concepts
    if is_requested and Concept.STAFF in concepts and updated.employee:
        return updated.model_copy(update={"intent": Intent.TOP_STAFF})
    if is_requested and query.metric and Qualifier.OVERTIME not in query.qualifiers:
        if ranges and Concept.BASELINE in concepts:
            current = query.date_range or get_current_range(
                context.calendar, ranges[0], context.today
            )
            if current != ranges[0]:
                return _compare_ranges(updated, current, ranges[0])
        return _compare_with_preceding_range(updated, context)
    if is_requested and Concept.BASELINE in concepts:
        return Query.create_refusal(RefusalReason.UNSUPPORTED_DATA)
    if ranges and query.comparison and query.comparison.baseline_range:
        return _compare_with_preceding_range(updated, context)
    return updated


def _find_compared_entities(
    query: Query,
    employees: list[Entity],
    items: list[Entity],
    is_requested: bool,
) -> list[Entity]:
    if len(employees) > 1 or len(items) > 1:
        return employees if len(employees) > 1 else items
    named = employees or items
    if not named:
        return []
    if is_requested and query.ambiguity:
        return named
    if query.comparison and query.comparison.entities:
        previous_sides = list(query.comparison.entities)
        if previous_sides[0].type is named[0].type and named[0] not in previous_sides:
            return previous_sides + named
    inherited = query.employee if employees else query.item
    if is_requested and inherited and inherited != named[0]:
        return [inherited, *named]
    return []


def _compare_with_preceding_range(query: Query, context: QuestionContext) -> Query:
    current = complete_query(query.model_copy(update={"intent": Intent.COMPARISON}), context)
    if current.date_range is None:
        return current
    baseline = get_preceding_range(context.calendar, current.date_range)
    return _create_comparison(current, Comparison(baseline_range=baseline))


def _compare_ranges(query: Query, first: DateRange, second: DateRange) -> Query:
    """The later range is the subject and the earlier one the baseline."""
    baseline, current = sorted((first, second), key=lambda each: each.start_date)
    if current.day_count == 1 and baseline.day_count == 7:
        # "Today vs last week" means the same weekday, not one day against seven.
        day_offset = (current.start_date - baseline.start_date).days % 7
        day = baseline.start_date + timedelta(day_offset)
        baseline = DateRange(day, day) if day < current.start_date else baseline
    query = query.model_copy(update={"date_range": current, "is_default_range": False})
    return _create_comparison(query, Comparison(baseline_range=baseline))


def _create_comparison(query: Query, comparison: Comparison) -> Query:
    return query.model_copy(
        update={"intent": Intent.COMPARISON, "comparison": comparison, "ranking": None}
    )
