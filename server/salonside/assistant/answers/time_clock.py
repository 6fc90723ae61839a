"""Clock-ins and missed clock-outs."""

from salonside.assistant.answers.answer import (
    Answer,
    AnswerContext,
    UnsupportedQueryError,
    get_date_range,
)
from salonside.assistant.answers.metrics import describe_actor
from salonside.assistant.answers.periods import describe_day, describe_time
from salonside.assistant.answers.phrases import (
    Phrase,
    compose_phrase,
    describe_names,
    emphasize_phrase,
    join_sentences,
    select_verb,
)
from salonside.assistant.query import Query
from salonside.assistant.schemas import AnswerLink, AnswerRow, LinkedScreen
from salonside.core.date_text import format_time
from salonside.core.periods import DateRange
from salonside.core.text import pluralize
from salonside.models.timecards import TimeClockEntry
from salonside.pay.worked_time import is_entry_in_range, list_entries
from salonside.timecards.flags import list_flagged_entries


async def answer_missed_clock_outs(context: AnswerContext, query: Query) -> Answer:
    """Without a date in the question, every timecard that awaits review counts."""
    date_range = None if query.is_default_range else get_date_range(query)
    if query.ranking:
        raise UnsupportedQueryError("I can list missed clock-outs, but I can’t rank them.")
    entries = [
        entry
        for entry in await list_flagged_entries(context.session, context.store.id)
        if query.employee_id in (None, entry.user_id)
        and (date_range is None or is_entry_in_range(context.store, entry, date_range))
    ]
    period = context.describe_period(date_range) if date_range else "right now"
    if entries:
        names = context.list_names(entries)
        phrase = compose_phrase(
            "{} {} {} to check for a missed clock-out {}.",
            describe_names(names),
            select_verb(len(names), "has", "have"),
            emphasize_phrase(pluralize(len(entries), "timecard")),
            period,
        )
    else:
        subject = (
            compose_phrase("{} has no", describe_actor(query)) if query.employee else "I see no"
        )
        phrase = compose_phrase("{} missed clock-outs to check {}.", subject, period)
    return Answer(phrase, _build_entry_rows(context, entries), _create_link(context, query))


async def answer_clock_ins(context: AnswerContext, query: Query) -> Answer:
    if query.ranking:
        raise UnsupportedQueryError("I can list clock-in times, but I can’t rank them.")
    date_range = get_date_range(query)
    entries = await list_entries(context.session, context.store, date_range, query.employee_id)
    period = context.describe_period(date_range)
    names = context.list_names(entries)
    open_names = context.list_names([entry for entry in entries if entry.clock_out is None])

    if not entries:
        subject = "{} has no clock-in {}." if query.employee else "{} clocked in {}."
        phrase = compose_phrase(subject, describe_actor(query, "Nobody"), period)
    elif query.employee and len(entries) == 1:
        phrase = _describe_entry(context, entries[0])
        return Answer(phrase, link=_create_link(context, query))
    elif date_range != DateRange(context.today, context.today):
        phrase = compose_phrase("{} clocked in {}.", describe_names(names), period)
    elif open_names:
        verb = select_verb(len(open_names), "is", "are")
        phrase = compose_phrase("{} {} on the clock right now.", describe_names(open_names), verb)
        entries.sort(key=lambda entry: entry.clock_out is not None)
    else:
        phrase = compose_phrase("{} clocked in {} and clocked out.", describe_names(names), period)
        phrase = phrase if query.employee else join_sentences("Nobody is on the clock now.", phrase)
    return Answer(phrase, _build_entry_rows(context, entries), _create_link(context, query))


def _describe_entry(context: AnswerContext, entry: TimeClockEntry) -> Phrase:
    clock_in = context.store.to_local_time(entry.clock_in)
    period = context.describe_period(DateRange(clock_in.date(), clock_in.date()))
    ending: Phrase | str = "is still on the clock"
    if entry.clock_out:
        clock_out = describe_time(context.store.to_local_time(entry.clock_out))
        ending = compose_phrase("out at {}", emphasize_phrase(clock_out))
    name = emphasize_phrase(context.get_name(entry.user_id))
    start = emphasize_phrase(describe_time(clock_in))
    return compose_phrase("{} clocked in at {} {} and {}.", name, start, period, ending)


def _build_entry_rows(context: AnswerContext, entries: list[TimeClockEntry]) -> list[AnswerRow]:
    rows = []
    for entry in entries:
        clock_in = context.store.to_local_time(entry.clock_in)
        times = f"Since {format_time(clock_in)}"
        if entry.clock_out:
            clock_out = context.store.to_local_time(entry.clock_out)
            times = f"{format_time(clock_in)} – {format_time(clock_out)}"
        day = clock_in.date()
        detail = None if day == context.today else describe_day(day, context.today).text
        rows.append(AnswerRow(label=context.get_name(entry.user_id), detail=detail, value=times))
    return rows


def _create_link(context: AnswerContext, query: Query) -> AnswerLink:
    return AnswerLink(
        screen=LinkedScreen.TIMECARDS,
        start_date=min(get_date_range(query).end_date, context.today),
        user_id=query.employee_id,
    )
