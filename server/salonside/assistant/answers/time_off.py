"""Who is off, and which requests wait for an answer."""

from salonside.assistant.answers.answer import Answer, AnswerContext
from salonside.assistant.answers.filters import reject_item_filter
from salonside.assistant.answers.metrics import describe_actor
from salonside.assistant.answers.periods import describe_day
from salonside.assistant.answers.phrases import (
    Phrase,
    compose_phrase,
    create_phrase,
    describe_names,
    emphasize_phrase,
    join_list,
    join_sentences,
    select_verb,
)
from salonside.assistant.answers.request_counts import answer_request_ranking
from salonside.assistant.query import Qualifier, Query
from salonside.assistant.schemas import AnswerLink, AnswerRow, LinkedScreen
from salonside.core.field_types import MAX_DATE, MIN_DATE
from salonside.core.periods import DateRange
from salonside.core.text import pluralize
from salonside.models.schedule import TimeOffRequest, TimeOffStatus
from salonside.schedule.queries import list_time_off
from salonside.schedule.times import format_interval

_LINK = AnswerLink(screen=LinkedScreen.TIME_OFF)
_MAX_NAMED_DAYS = 3


async def answer_time_off(context: AnswerContext, query: Query) -> Answer:
    reject_item_filter(query, "time off")
    statuses = [TimeOffStatus(qualifier.value) for qualifier in query.qualifiers]
    if query.date_range:
        date_range = query.date_range
        period = context.describe_period(date_range, is_elapsed=False)
    elif query.qualifiers == (Qualifier.PENDING,):
        # The inbox keeps an unanswered request after its date has passed.
        date_range, period = DateRange(MIN_DATE, MAX_DATE), create_phrase("right now")
    else:
        date_range, period = DateRange(context.today, MAX_DATE), create_phrase("coming up")

    listed_statuses = statuses or [TimeOffStatus.APPROVED, TimeOffStatus.PENDING]
    requests = [
        request
        for request in await list_time_off(
            context.session, context.store, date_range, listed_statuses
        )
        if query.employee_id in (None, request.user_id)
    ]
    if query.ranking and requests and not query.employee:
        noun = f"{' or '.join(listed_statuses)} time-off requests"
        user_ids = [request.user_id for request in requests]
        return answer_request_ranking(context, query, user_ids, noun, period, _LINK)

    is_past = date_range.end_date < context.today
    first_status, *other_statuses = listed_statuses
    sentences = [
        _describe_requests(context, query, requests, first_status, period, is_past=is_past)
    ]
    for status in other_statuses:
        if statuses or any(request.status is status for request in requests):
            sentences.append(
                _describe_requests(context, query, requests, status, None, is_past=is_past)
            )
    rows = [
        AnswerRow(
            label=context.get_name(request.user_id),
            detail=format_interval(context.store, request),
            value=request.status.capitalize(),
        )
        for request in requests
    ]
    return Answer(join_sentences(*sentences), rows, _LINK)


def _describe_requests(
    context: AnswerContext,
    query: Query,
    requests: list[TimeOffRequest],
    status: TimeOffStatus,
    period: Phrase | None,
    *,
    is_past: bool,
) -> Phrase:
    matches = [request for request in requests if request.status is status]
    names = context.list_names(matches)
    verb = "had" if is_past else select_verb(max(len(names), 1), "has", "have")
    suffix = compose_phrase(" {}", period) if period else ""
    if not matches:
        actor, article = describe_actor(query, "Nobody"), "no" if query.employee else "any"
        return compose_phrase("{} {} {} {} time off{}.", actor, verb, article, status, suffix)

    subject = emphasize_phrase(pluralize(len(matches), f"{status} time-off request"))
    if status is TimeOffStatus.APPROVED:
        subject = create_phrase("approved time off")
    phrase = compose_phrase("{} {} {}{}", describe_names(names), verb, subject, suffix)
    days = list(dict.fromkeys(request.date for request in matches))
    is_day_stated = query.date_range is not None and query.date_range.day_count == 1
    if len(names) > 1 or is_day_stated:
        return compose_phrase("{}.", phrase)
    if len(days) > _MAX_NAMED_DAYS:
        return compose_phrase("{}, on {}.", phrase, emphasize_phrase(pluralize(len(days), "day")))
    described_days = join_list([describe_day(day, context.today) for day in days])
    return compose_phrase("{}: {}.", phrase, described_days)
