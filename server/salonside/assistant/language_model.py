"""The optional parser: a language model behind an OpenAI-compatible chat-completions endpoint.

The model receives the question, the store's names and calendar dates, and never a figure.
"""

import asyncio
import json
import logging
from dataclasses import dataclass
from datetime import date
from typing import Annotated, Self

import httpx2
from pydantic import BaseModel, ConfigDict, Field, model_validator

from salonside.assistant.completion import complete_query
from salonside.assistant.parser.date_ranges import Unit, get_unit_range
from salonside.assistant.parser.entities import Mention, NameIndex, resolve_mentions
from salonside.assistant.parser.intents import METRICS_BY_INTENT
from salonside.assistant.query import (
    Comparison,
    EntityType,
    Intent,
    Metric,
    ProductScope,
    Qualifier,
    Query,
    QuestionContext,
    Ranking,
    RefusalReason,
)
from salonside.core.errors import ServiceUnavailableError
from salonside.core.periods import DateRange

logger = logging.getLogger(__name__)

# Below the app's 15-second request timeout, so that the app receives the 503.
DEFAULT_TIMEOUT_SECONDS = 12.0

_INSTRUCTIONS = """\
Convert a salon manager's question into a JSON query that follows the schema. Never answer it.
- names: every employee, product or category in the question. Use the store's spelling when one \
name clearly matches. Otherwise copy the question's words, even if the store has no such name.
- date_range: both ends inclusive, or null if the question gives no time.
- A comparison has a metric, and either baseline_range or two names.
- hours is time worked; schedule is planned shifts; approvals are sales below the minimum price.
- A forecast, a command, advice, a time that you cannot resolve, or data that no intent covers \
(appointments, clients, rent, PINs, reviews) is out_of_scope with a refusal_reason.
- For a follow-up, repeat the parts of previous_query that the question does not change."""


class ModelDateRange(BaseModel):
    start_date: date
    end_date: date

    @model_validator(mode="after")
    def check_order(self) -> Self:
        if self.end_date < self.start_date:
            raise ValueError(f"end_date {self.end_date} is before start_date {self.start_date}")
        return self

    def to_date_range(self) -> DateRange:
        return DateRange(self.start_date, self.end_date)


class ModelOutput(BaseModel):
    """A query with names instead of ids. Every field is required, so none is skipped."""

    model_config = ConfigDict(extra="forbid")

    intent: Intent
    refusal_reason: RefusalReason | None
    date_range: ModelDateRange | None
    baseline_range: ModelDateRange | None
    names: list[str]
    product_scope: ProductScope | None
    metric: Metric | None
    ranking: Ranking | None
    qualifiers: list[Qualifier]


class _Message(BaseModel):
    content: str


class _Choice(BaseModel):
    message: _Message


class _ChatCompletion(BaseModel):
    choices: Annotated[list[_Choice], Field(min_length=1)]


@dataclass(frozen=True)
class LanguageModelParser:
    """`base_url` includes the API version, as in `http://localhost:11434/v1`."""

    base_url: str
    model: str
    timeout_seconds: float = DEFAULT_TIMEOUT_SECONDS

    async def parse_question(self, question: str, context: QuestionContext) -> Query:
        """Raise `ServiceUnavailableError` on a failed request, a timeout or invalid output."""
        try:
            content = await self._request_completion(question, context)
            return _create_query(ModelOutput.model_validate_json(content), context)
        except (httpx2.HTTPError, TimeoutError, ValueError) as error:
            # The error's text may quote the question, so only its type is logged.
            logger.warning("Chat completion with %s failed: %s", self.model, type(error).__name__)
            raise ServiceUnavailableError("Assistant unavailable, try again") from error

    async def _request_completion(self, question: str, context: QuestionContext) -> str:
        schema = ModelOutput.model_json_schema()
        # The server enforces the schema but does not show it to the model, so the prompt does.
        facts = json.dumps({"schema": schema, **_describe_context(context)}, ensure_ascii=False)
        body = {
            "model": self.model,
            "messages": [
                {"role": "system", "content": f"{_INSTRUCTIONS}\n{facts}"},
                {"role": "user", "content": question},
            ],
            "response_format": {
                "type": "json_schema",
                "json_schema": {"name": "query", "schema": schema},
            },
            "temperature": 0,
            "stream": False,
        }
        # httpx2's own timeout applies to each read, not to the whole request.
        async with (
            asyncio.timeout(self.timeout_seconds),
            httpx2.AsyncClient(timeout=None) as client,
        ):
            response = await client.post(f"{self.base_url.rstrip('/')}/chat/completions", json=body)
        response.raise_for_status()
        return _ChatCompletion.model_validate_json(response.content).choices[0].message.content


def _describe_context(context: QuestionContext) -> dict[str, object]:
    periods = {}
    for unit in (Unit.WEEK, Unit.PAY_PERIOD, Unit.MONTH):
        for label, offset in (("last", -1), ("this", 0), ("next", 1)):
            period = get_unit_range(context.calendar, unit, context.today, offset)
            periods[f"{label} {unit}"] = f"{period.start_date} to {period.end_date}"
    previous = context.previous_query
    return {
        "today": f"{context.today:%A %Y-%m-%d}",
        "periods": periods,
        "names": {
            entity_type: [entity.name for entity in context.directory if entity.type is entity_type]
            for entity_type in EntityType
        },
        "previous_query": previous and previous.model_dump(mode="json", exclude_defaults=True),
    }


def _create_query(output: ModelOutput, context: QuestionContext) -> Query:
    if output.intent is Intent.OUT_OF_SCOPE or output.refusal_reason:
        return Query.create_refusal(output.refusal_reason or RefusalReason.UNRECOGNIZED)

    name_index = NameIndex(context.directory)
    mentions: list[Mention] = []
    for name in output.names:
        mention = name_index.find_mention(name)
        if mention is None:
            return Query.create_refusal(RefusalReason.UNKNOWN_NAME, name)
        mentions.append(mention)
    entities, ambiguity = resolve_mentions(mentions, context.previous_query)
    employees = [entity for entity in entities if entity.type is EntityType.EMPLOYEE]
    items = [entity for entity in entities if entity.type is not EntityType.EMPLOYEE]
    compared = tuple(next((group for group in (employees, items) if len(group) > 1), ()))

    baseline_range = output.baseline_range and output.baseline_range.to_date_range()
    is_comparison = bool(compared or baseline_range)
    if compared and baseline_range:
        raise ValueError("baseline_range cannot be combined with several names")
    if output.intent is Intent.COMPARISON and not (is_comparison or ambiguity):
        raise ValueError("intent comparison needs baseline_range or two names")

    metric = output.metric or METRICS_BY_INTENT.get(output.intent)
    query = Query(
        intent=Intent.COMPARISON if is_comparison else output.intent,
        date_range=output.date_range and output.date_range.to_date_range(),
        employee=employees[0] if len(employees) == 1 else None,
        item=items[0] if len(items) == 1 else None,
        product_scope=output.product_scope,
        metric=metric or (Metric.SALES if output.intent is Intent.COMPARISON else None),
        ranking=output.ranking,
        comparison=(
            Comparison(baseline_range=baseline_range, entities=compared) if is_comparison else None
        ),
        qualifiers=tuple(output.qualifiers),
        ambiguity=ambiguity,
    )
    return complete_query(query, context)
