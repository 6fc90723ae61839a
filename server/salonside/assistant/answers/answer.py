"""What every answer function receives and returns."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from itertools import groupby
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from salonside.assistant.answers.periods import describe_period
from salonside.assistant.answers.phrases import Phrase, describe_money
from salonside.assistant.directory import Directory
from salonside.assistant.query import Query
from salonside.assistant.schemas import AnswerLink, AnswerPresentation, AnswerRow, AnswerSegment
from salonside.core.periods import DateRange
from salonside.core.store_profile import StoreProfile
from salonside.models.schedule import Shift, TimeOffRequest
from salonside.models.timecards import TimeClockEntry

DEFAULT_ROW_LIMIT = 7


class UnsupportedQueryError(Exception):
    """An answer would have to ignore a part of the query. `explanation` is shown to the user."""

    def __init__(self, explanation: str) -> None:
        super().__init__(explanation)
        self.explanation = explanation


@dataclass(frozen=True)
class AnswerContext:
    session: AsyncSession
    store: StoreProfile
    directory: Directory
    today: date

    def get_name(self, user_id: UUID) -> str:
        return self.directory.users[user_id].name

    def list_names(self, records: Iterable[Shift | TimeClockEntry | TimeOffRequest]) -> list[str]:
        """Return one name per user, in the order of that user's first record."""
        user_ids = dict.fromkeys(record.user_id for record in records)
        return [self.get_name(user_id) for user_id in user_ids]

    def describe_money(self, amount: Decimal) -> Phrase:
        return describe_money(amount, self.store.currency)

    def describe_period(self, date_range: DateRange, *, is_elapsed: bool = True) -> Phrase:
        return describe_period(date_range, self.today, self.store.calendar, is_elapsed=is_elapsed)


@dataclass(frozen=True)
class Answer:
    phrase: Phrase
    rows: Sequence[AnswerRow] = ()
    link: AnswerLink | None = None
    suggestions: Sequence[str] = ()
    row_limit: int = DEFAULT_ROW_LIMIT

    def to_presentation(self) -> AnswerPresentation:
        span_groups = groupby(self.phrase.spans, key=lambda span: span.is_strong)
        return AnswerPresentation(
            segments=[
                AnswerSegment(text="".join(span.text for span in spans), is_strong=is_strong)
                for is_strong, spans in span_groups
            ],
            spoken_text=self.phrase.spoken_text,
            rows=list(self.rows[: self.row_limit]),
            omitted_row_count=max(len(self.rows) - self.row_limit, 0),
            link=self.link,
            suggestions=list(self.suggestions),
        )


def get_date_range(query: Query) -> DateRange:
    """Return the range that `complete_query` gives to every intent about a period."""
    if query.date_range is None:
        raise ValueError(f"A query with intent {query.intent} must have a date_range")
    return query.date_range
