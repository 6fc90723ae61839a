"""Orders named figures, and words the result."""

from collections.abc import Callable, Iterable, Sequence
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from salonside.assistant.answers.phrases import (
    Phrase,
    compose_phrase,
    describe_names,
    emphasize_phrase,
)
from salonside.assistant.query import Query
from salonside.assistant.schemas import AnswerRow
from salonside.core.money import ZERO
from salonside.core.text import fold_text

DEFAULT_RANKING_LIMIT = 5
MAX_RANKING_LIMIT = 25


@dataclass(frozen=True)
class RankedEntry:
    name: str
    figure: Decimal
    id: UUID | None = None


def is_ascending(query: Query) -> bool:
    return query.ranking is not None and query.ranking.is_ascending


def get_row_limit(query: Query, default: int = DEFAULT_RANKING_LIMIT) -> int:
    return min((query.ranking and query.ranking.limit) or default, MAX_RANKING_LIMIT)


def sort_entries(query: Query, entries: Iterable[RankedEntry]) -> list[RankedEntry]:
    sign = 1 if is_ascending(query) else -1
    return sorted(entries, key=lambda entry: (sign * entry.figure, fold_text(entry.name)))


def list_leaders(entries: Sequence[RankedEntry]) -> list[str]:
    """Return the first of the sorted `entries` and those that tie with it."""
    return [entry.name for entry in entries if entry.figure == entries[0].figure]


def describe_leaders(entries: Sequence[RankedEntry], result: Phrase, figure: Phrase) -> Phrase:
    """Return "Maya Chen `result`: `figure`.", with "each" for a tie."""
    leaders = list_leaders(entries)
    template = "{} {}: {}." if len(leaders) == 1 else "{} {}: {} each."
    return compose_phrase(template, describe_names(leaders), result, emphasize_phrase(figure))


def describe_rank(entries: Sequence[RankedEntry], entry: RankedEntry) -> Phrase:
    """Return "number 2 of 6", counted from the highest figure."""
    rank = 1 + sum(other.figure > entry.figure for other in entries)
    return emphasize_phrase(f"number {rank} of {len(entries)}")


def build_bar_rows(
    entries: Sequence[RankedEntry], describe_figure: Callable[[Decimal], Phrase]
) -> list[AnswerRow]:
    """A single entry has nothing to be compared with, so it gets no row."""
    if len(entries) < 2:
        return []
    highest_figure = max(entry.figure for entry in entries)
    return [
        AnswerRow(
            label=entry.name,
            value=describe_figure(entry.figure).text,
            fraction=round(float(max(entry.figure, ZERO) / highest_figure), 3)
            if highest_figure > 0
            else 0,
        )
        for entry in entries
    ]
