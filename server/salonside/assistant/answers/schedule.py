"""Who works when, and whether a week is published."""

from collections import Counter
from decimal import Decimal
from itertools import groupby

from salonside.assistant.answers.answer import (
    Answer,
    AnswerContext,
    UnsupportedQueryError,
    get_date_range,
)
from salonside.assistant.answers.filters import reject_item_filter
from salonside.assistant.answers.metrics import describe_actor, select_tense
from salonside.assistant.answers.periods import describe_day, describe_time
from salonside.assistant.answers.phrases import (
    Phrase,
    compose_phrase,
    describe_duration,
    describe_names,
    emphasize_phrase,
    join_list,
    join_sentences,
    select_verb,
)
from salonside.assistant.answers.rankings import (
    RankedEntry,
    build_bar_rows,
    describe_leaders,
    get_row_limit,
    is_ascending,
    list_leaders,
    sort_entries,
)
from salonside.assistant.answers.staff import STAFF_ROW_LIMIT
from salonside.assistant.query import Qualifier, Query
from salonside.assistant.schemas import AnswerLink, AnswerRow, LinkedScreen
from salonside.core.date_text import format_time
from salonside.core.text import pluralize
from salonside.models.schedule import Shift, TimeOffStatus
from salonside.schedule.queries import is_week_published, list_shifts, list_time_off
from salonside.schedule.times import get_duration_minutes


async def answer_schedule(context: AnswerContext, query: Query) -> Answer:
    reject_item_filter(query, "the schedule")
    date_range = get_date_range(query)
    link = AnswerLink(screen=LinkedScreen.SCHEDULE, start_date=date_range.start_date)
    if Qualifier.PUBLICATION in query.qualifiers:
        return Answer(await _describe_publication(context, query), link=link)

    shifts = _filter_shifts(query, await list_shifts(context.session, context.store, date_range))
    period = context.describe_period(date_range, is_elapsed=False)
    if not shifts:
        return Answer(await _describe_no_shifts(context, query, period), link=link)

    if query.employee:
        phrase, rows = _describe_own_shifts(context, query, shifts, period)
    elif query.ranking:
        phrase, rows = _describe_ranking(context, query, shifts, period)
    elif date_range.day_count == 1:
        phrase, rows = _describe_day_shifts(context, query, shifts, period)
    else:
        phrase, rows = _describe_range_shifts(context, query, shifts, period)
    draft_count = sum(not shift.published for shift in shifts)
    if draft_count == len(shifts):
        phrase = join_sentences(phrase, "That’s a draft: it isn’t published yet.")
    elif draft_count:
        phrase = join_sentences(phrase, f"That includes {pluralize(draft_count, 'draft shift')}.")
    return Answer(phrase, rows, link, row_limit=get_row_limit(query, STAFF_ROW_LIMIT))


def _filter_shifts(query: Query, shifts: list[Shift]) -> list[Shift]:
    return [shift for shift in shifts if query.employee_id in (None, shift.user_id)]


async def _describe_publication(context: AnswerContext, query: Query) -> Phrase:
    date_range = get_date_range(query)
    week = context.store.calendar.get_week_range(date_range.start_date)
    if date_range.end_date > week.end_date:
        raise UnsupportedQueryError("The schedule is published by week, so ask about one week.")
    is_published = await is_week_published(context.session, context.store, week.start_date)
    shifts = _filter_shifts(query, await list_shifts(context.session, context.store, week))
    return compose_phrase(
        "The schedule {} {}. {} has {}.",
        context.describe_period(week, is_elapsed=False),
        emphasize_phrase("is published" if is_published else "isn’t published yet"),
        describe_actor(query, "It"),
        pluralize(len(shifts), "shift" if is_published else "draft shift"),
    )


async def _describe_no_shifts(context: AnswerContext, query: Query, period: Phrase) -> Phrase:
    if query.employee is None:
        verb = select_tense(context, query, "is", "was")
        return compose_phrase("Nobody {} scheduled {}.", verb, period)
    verb = select_tense(context, query, "isn’t", "wasn’t")
    phrase = compose_phrase("{} {} scheduled {}", describe_actor(query), verb, period)
    requests = await list_time_off(
        context.session, context.store, get_date_range(query), [TimeOffStatus.APPROVED]
    )
    if any(request.user_id == query.employee_id for request in requests):
        verb = select_tense(context, query, "has", "had")
        return compose_phrase("{}, and {} approved time off.", phrase, verb)
    return compose_phrase("{}.", phrase)


def _describe_own_shifts(
    context: AnswerContext, query: Query, shifts: list[Shift], period: Phrase
) -> tuple[Phrase, list[AnswerRow]]:
    name = describe_actor(query)
    if get_date_range(query).day_count == 1:
        verb = select_tense(context, query, "works", "was scheduled")
        times = join_list([_describe_times(context, shift) for shift in shifts])
        return compose_phrase("{} {} {} {}.", name, verb, emphasize_phrase(times), period), []

    phrase = compose_phrase(
        "{} {} {} {}, {} in all.",
        name,
        select_tense(context, query, "has", "had"),
        emphasize_phrase(pluralize(len(shifts), "shift")),
        period,
        describe_duration(sum(map(get_duration_minutes, shifts))),
    )
    if upcoming := [shift for shift in shifts if shift.date >= context.today]:
        day, times = (
            describe_day(upcoming[0].date, context.today),
            _describe_times(context, upcoming[0]),
        )
        order = "next" if get_date_range(query).start_date <= context.today else "first"
        phrase = join_sentences(phrase, compose_phrase("The {} is {}, {}.", order, day, times))
    rows = [
        AnswerRow(
            label=describe_day(shift.date, context.today).text, value=_format_times(context, shift)
        )
        for shift in shifts
    ]
    return phrase, rows


def _describe_day_shifts(
    context: AnswerContext, query: Query, shifts: list[Shift], period: Phrase
) -> tuple[Phrase, list[AnswerRow]]:
    names = context.list_names(shifts)
    present, past = ("is", "was") if len(names) == 1 else ("are", "were")
    phrase = compose_phrase(
        "{} {} scheduled {}: {}.",
        emphasize_phrase(_format_person_count(len(names))),
        select_tense(context, query, present, past),
        period,
        join_list(names) if len(names) <= STAFF_ROW_LIMIT else describe_names(names),
    )
    rows = [
        AnswerRow(label=context.get_name(shift.user_id), value=_format_times(context, shift))
        for shift in shifts
    ]
    return phrase, rows


def _describe_range_shifts(
    context: AnswerContext, query: Query, shifts: list[Shift], period: Phrase
) -> tuple[Phrase, list[AnswerRow]]:
    phrase = compose_phrase(
        "The schedule {} {} {} for {}, {} in all.",
        period,
        select_tense(context, query, "has", "had"),
        emphasize_phrase(pluralize(len(shifts), "shift")),
        _format_person_count(len(context.list_names(shifts))),
        describe_duration(sum(map(get_duration_minutes, shifts))),
    )
    rows = []
    for day, day_shifts in groupby(shifts, key=lambda shift: shift.date):
        names = context.list_names(day_shifts)
        label, value = describe_day(day, context.today).text, _format_person_count(len(names))
        rows.append(AnswerRow(label=label, detail=describe_names(names, 6).text, value=value))
    return phrase, rows


def _describe_ranking(
    context: AnswerContext, query: Query, shifts: list[Shift], period: Phrase
) -> tuple[Phrase, list[AnswerRow]]:
    minutes_by_name: Counter[str] = Counter()
    for shift in shifts:
        minutes_by_name[context.get_name(shift.user_id)] += get_duration_minutes(shift)
    entries = sort_entries(
        query, (RankedEntry(name, Decimal(minutes)) for name, minutes in minutes_by_name.items())
    )
    verb = select_tense(
        context, query, select_verb(len(list_leaders(entries)), "has", "have"), "had"
    )
    superlative = "fewest" if is_ascending(query) else "most"
    result = compose_phrase("{} the {} scheduled hours {}", verb, superlative, period)
    phrase = describe_leaders(entries, result, describe_duration(int(entries[0].figure)))
    return phrase, build_bar_rows(entries, lambda minutes: describe_duration(int(minutes)))


def _format_person_count(count: int) -> str:
    return "1 person" if count == 1 else f"{count} people"


def _describe_times(context: AnswerContext, shift: Shift) -> Phrase:
    start, end = map(context.store.to_local_time, (shift.start_at, shift.end_at))
    return compose_phrase("{} to {}", describe_time(start), describe_time(end))


def _format_times(context: AnswerContext, shift: Shift) -> str:
    start, end = map(context.store.to_local_time, (shift.start_at, shift.end_at))
    return f"{format_time(start)} – {format_time(end)}"
