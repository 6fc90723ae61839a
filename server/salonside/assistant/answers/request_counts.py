"""Ranks people by their number of time-off or approval requests."""

from collections import Counter
from decimal import Decimal
from uuid import UUID

from salonside.assistant.answers.answer import Answer, AnswerContext
from salonside.assistant.answers.phrases import Phrase, compose_phrase, create_phrase
from salonside.assistant.answers.rankings import (
    RankedEntry,
    build_bar_rows,
    describe_leaders,
    get_row_limit,
    is_ascending,
    sort_entries,
)
from salonside.assistant.query import Query
from salonside.assistant.schemas import AnswerLink


def answer_request_ranking(
    context: AnswerContext,
    query: Query,
    user_ids: list[UUID],
    noun: str,
    period: Phrase,
    link: AnswerLink,
) -> Answer:
    """`user_ids` has one element for each request, and is not empty."""
    counts = Counter(user_ids)
    if is_ascending(query):
        counts.update({user.id: 0 for user in context.directory.users.values() if user.active})
    entries = sort_entries(
        query, (RankedEntry(context.get_name(key), Decimal(count)) for key, count in counts.items())
    )
    superlative = "fewest" if is_ascending(query) else "most"
    result = compose_phrase("made the {} {} {}", superlative, noun, period)
    phrase = describe_leaders(entries, result, _describe_count(entries[0].figure))
    rows = build_bar_rows(entries, _describe_count)
    return Answer(phrase, rows, link, row_limit=get_row_limit(query))


def _describe_count(count: Decimal) -> Phrase:
    return create_phrase(f"{count:,}")
