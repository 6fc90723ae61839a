"""Hours worked, overtime, clock-ins and missed clock-outs."""

from dataclasses import replace

from salonside.assistant.answers.answer import (
    Answer,
    AnswerContext,
    UnsupportedQueryError,
    get_date_range,
)
from salonside.assistant.answers.figures import load_total
from salonside.assistant.answers.filters import reject_item_filter
from salonside.assistant.answers.metrics import describe_actor, select_tense
from salonside.assistant.answers.periods import describe_day, describe_time
from salonside.assistant.answers.phrases import (
    Phrase,
    compose_phrase,
    describe_duration,
    describe_names,
    emphasize_phrase,
    join_sentences,
    select_verb,
)
from salonside.assistant.answers.rankings import get_row_limit, is_ascending
from salonside.assistant.answers.staff import answer_staff_total
from salonside.assistant.query import Qualifier, Query
from salonside.assistant.schemas import AnswerLink, AnswerRow, LinkedScreen
from salonside.core.date_text import format_date_range, format_duration, format_time
from salonside.core.periods import DateRange
from salonside.core.text import pluralize
from salonside.models.timecards import TimeClockEntry
from salonside.pay.worked_time import is_entry_in_range, list_entries
from salonside.payroll.service import OVERTIME_THRESHOLD_MINUTES, sum_minutes_by_week
from salonside.timecards.flags import list_flagged_entries


async def answer_hours(context: AnswerContext, query: Query) -> Answer:
    reject_item_filter(query, "hours")
    # "Who forgot to clock out?" also mentions the clock, so the narrower qualifier comes first.
    if Qualifier.MISSED_CLOCK_OUT in query.qualifiers:
        return await _answer_missed_clock_outs(context, query)
    if Qualifier.OVERTIME in query.qualifiers:
        return await _answer_overtime(context, query)
    if Qualifier.CLOCKED_IN in query.qualifiers:
        return await _answer_clock_ins(context, query)

    answer = await answer_staff_total(context, query)
    if query.ranking:
        return answer
    phrase = compose_phrase(
        "{} {} {} {}.",
        describe_actor(query, "The team"),
        select_tense(context, query, "has worked", "worked"),
        emphasize_phrase(describe_duration(int(await load_total(context, query)))),
        context.describe_period(get_date_range(query)),
    )
    return replace(answer, phrase=phrase)


async def _answer_overtime(context: AnswerContext, query: Query) -> Answer:
    """Overtime is counted over whole weeks, so the range is widened to them."""
    date_range = get_date_range(query)
    whole_weeks = context.store.calendar.extend_to_whole_weeks(date_range)
    minutes_by_week = await sum_minutes_by_week(context.session, context.store, whole_weeks)
    weeks = [
        (context.get_name(user_id), week, minutes)
        for (user_id, week), minutes in minutes_by_week.most_common()
        if query.employee_id in (None, user_id)
    ]
    names = list(
        dict.fromkeys(n for n, _, minutes in weeks if minutes > OVERTIME_THRESHOLD_MINUTES)
    )
    period = context.describe_period(whole_weeks)
    is_running = whole_weeks.end_date >= context.today
    limit = "40 hours" if whole_weeks.day_count == 7 else "40 hours in a week"
    if names:
        verb = select_verb(len(names), "has gone", "have gone") if is_running else "went"
        phrase = compose_phrase("{} {} over {} {}.", describe_names(names), verb, limit, period)
    elif query.employee:
        verb = "hasn’t gone" if is_running else "didn’t go"
        phrase = compose_phrase("{} {} over {} {}.", describe_actor(query), verb, limit, period)
    else:
        verb = "has gone" if is_running else "went"
        phrase = compose_phrase("Nobody {} over {} {}.", verb, limit, period)
    if weeks:
        name, _, minutes = weeks[0]
        duration = emphasize_phrase(describe_duration(minutes))
        verb = "has" if is_running else "had"
        phrase = join_sentences(
            phrase,
            compose_phrase("That week came to {}." if not is_running else "It’s {} now.", duration)
            if query.employee and len(weeks) == 1
            else compose_phrase("{} {} the longest week: {}.", name, verb, duration),
        )
    rows = [
        AnswerRow(
            label=name,
            detail=format_date_range(week) if week != whole_weeks else None,
            value=format_duration(minutes),
            fraction=round(min(minutes / OVERTIME_THRESHOLD_MINUTES, 1), 3),
        )
        for name, week, minutes in (reversed(weeks) if is_ascending(query) else weeks)
    ]
    link = AnswerLink(
        screen=LinkedScreen.PAYROLL, start_date=min(date_range.end_date, context.today)
    )
    return Answer(phrase, rows if len(rows) > 1 else [], link, row_limit=get_row_limit(query))


async def _answer_missed_clock_outs(context: AnswerContext, query: Query) -> Answer:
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
        names = _list_names(context, entries)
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


async def _answer_clock_ins(context: AnswerContext, query: Query) -> Answer:
    if query.ranking:
        raise UnsupportedQueryError("I can list clock-in times, but I can’t rank them.")
    date_range = get_date_range(query)
    entries = await list_entries(context.session, context.store, date_range, query.employee_id)
    period = context.describe_period(date_range)
    names = _list_names(context, entries)
    open_names = _list_names(context, [entry for entry in entries if entry.clock_out is None])

    if not entries:
        subject = "{} has no clock-in {}." if query.employee else "{} clocked in {}."
        phrase = compose_phrase(subject, describe_actor(query, "Nobody"), period)
    elif query.employee and len(entries) == 1:
        phrase = _describe_entry(context, entries[0], period)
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


def _describe_entry(context: AnswerContext, entry: TimeClockEntry, period: Phrase) -> Phrase:
    clock_in = context.store.to_local_time(entry.clock_in)
    if not period.spoken_text.endswith("today") or clock_in.date() != context.today:
        period = compose_phrase("on {}", describe_day(clock_in.date(), context.today))
    ending: Phrase | str = "is still on the clock"
    if entry.clock_out:
        clock_out = describe_time(context.store.to_local_time(entry.clock_out))
        ending = compose_phrase("out at {}", emphasize_phrase(clock_out))
    name = emphasize_phrase(context.get_name(entry.user_id))
    start = emphasize_phrase(describe_time(clock_in))
    return compose_phrase("{} clocked in at {} {} and {}.", name, start, period, ending)


def _list_names(context: AnswerContext, entries: list[TimeClockEntry]) -> list[str]:
    return [context.get_name(key) for key in dict.fromkeys(entry.user_id for entry in entries)]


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
