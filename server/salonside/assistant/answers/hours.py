"""Hours worked and overtime."""

from dataclasses import dataclass, replace

from salonside.assistant.answers.answer import (
    Answer,
    AnswerContext,
    get_date_range,
)
from salonside.assistant.answers.figures import load_total
from salonside.assistant.answers.filters import reject_item_filter
from salonside.assistant.answers.metrics import describe_actor, select_tense
from salonside.assistant.answers.phrases import (
    Phrase,
    compose_phrase,
    create_phrase,
    describe_duration,
    describe_names,
    emphasize_phrase,
    select_verb,
)
from salonside.assistant.answers.rankings import get_row_limit, is_ascending
from salonside.assistant.answers.staff import answer_staff_total
from salonside.assistant.answers.time_clock import answer_clock_ins, answer_missed_clock_outs
from salonside.assistant.query import Qualifier, Query
from salonside.assistant.schemas import AnswerLink, AnswerRow, LinkedScreen
from salonside.core.date_text import format_date_range, format_duration
from salonside.core.periods import DateRange
from salonside.payroll.service import OVERTIME_THRESHOLD_MINUTES, sum_minutes_by_week


@dataclass(frozen=True)
class WorkedWeek:
    name: str
    week: DateRange
    minutes: int


async def answer_hours(context: AnswerContext, query: Query) -> Answer:
    reject_item_filter(query, "hours")
    # "Who forgot to clock out?" also mentions the clock, so the narrower qualifier comes first.
    if Qualifier.MISSED_CLOCK_OUT in query.qualifiers:
        return await answer_missed_clock_outs(context, query)
    if Qualifier.OVERTIME in query.qualifiers:
        return await _answer_overtime(context, query)
    if Qualifier.CLOCKED_IN in query.qualifiers:
        return await answer_clock_ins(context, query)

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
        WorkedWeek(context.get_name(user_id), week, minutes)
        for (user_id, week), minutes in minutes_by_week.most_common()
        if query.employee_id in (None, user_id)
    ]
    rows = [
        AnswerRow(
            label=each.name,
            detail=format_date_range(each.week) if each.week != whole_weeks else None,
            value=format_duration(each.minutes),
            fraction=round(min(each.minutes / OVERTIME_THRESHOLD_MINUTES, 1), 3),
        )
        for each in (reversed(weeks) if is_ascending(query) else weeks)
    ]
    phrase = _describe_overtime(context, query, whole_weeks, weeks)
    payroll_date = min(date_range.end_date, context.today)
    link = AnswerLink(screen=LinkedScreen.PAYROLL, start_date=payroll_date)
    return Answer(phrase, rows if len(rows) > 1 else [], link, row_limit=get_row_limit(query))


def _describe_overtime(
    context: AnswerContext, query: Query, whole_weeks: DateRange, weeks: list[WorkedWeek]
) -> Phrase:
    """`weeks` is sorted longest first."""
    overtime_weeks = [each for each in weeks if each.minutes > OVERTIME_THRESHOLD_MINUTES]
    names = list(dict.fromkeys(each.name for each in overtime_weeks))
    is_running = whole_weeks.end_date >= context.today
    if names:
        actor = describe_names(names)
        verb = select_verb(len(names), "has gone", "have gone") if is_running else "went"
    elif query.employee:
        actor = emphasize_phrase(query.employee.name)
        verb = "hasn’t gone" if is_running else "didn’t go"
    else:
        actor, verb = create_phrase("Nobody"), "has gone" if is_running else "went"
    is_one_week = whole_weeks == context.store.calendar.get_week_range(whole_weeks.start_date)
    limit = "40 hours" if is_one_week else "40 hours in a week"
    period = context.describe_period(whole_weeks)
    phrase = compose_phrase("{} {} over {} {}", actor, verb, limit, period)
    if not weeks:
        return compose_phrase("{}.", phrase)

    duration = emphasize_phrase(describe_duration(weeks[0].minutes))
    if query.employee or len(names) == 1:
        template = "{}, with {}." if is_one_week else "{}, with {} in the longest."
        return compose_phrase(template, phrase, duration)
    verb = "has" if is_running else "had"
    return compose_phrase("{}. {} {} the most: {}.", phrase, weeks[0].name, verb, duration)
