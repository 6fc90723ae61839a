"""One metric over two ranges, or for several people or products."""

from functools import partial

from salonside.assistant.answers.answer import (
    Answer,
    AnswerContext,
    UnsupportedQueryError,
    get_date_range,
)
from salonside.assistant.answers.figures import load_total
from salonside.assistant.answers.links import create_metric_link
from salonside.assistant.answers.metrics import (
    describe_figure,
    describe_subject,
    get_metric,
    get_metric_noun,
    select_tense,
)
from salonside.assistant.answers.periods import describe_period_label
from salonside.assistant.answers.phrases import (
    Phrase,
    compose_phrase,
    create_phrase,
    emphasize_phrase,
    join_list,
)
from salonside.assistant.answers.rankings import RankedEntry, build_bar_rows, sort_entries
from salonside.assistant.query import Entity, EntityType, Qualifier, Query
from salonside.core.money import calculate_change_pct
from salonside.core.periods import DateRange

MAX_COMPARED_ENTITIES = 6
_UNSUPPORTED_QUALIFIERS = {
    Qualifier.OVERTIME: "overtime",
    Qualifier.MISSED_CLOCK_OUT: "missed clock-outs",
    Qualifier.CLOCKED_IN: "clock-in times",
    Qualifier.BY_DAY: "daily figures",
    Qualifier.AVERAGE: "averages",
    Qualifier.SHARE: "percentages",
}


async def answer_comparison(context: AnswerContext, query: Query) -> Answer:
    for qualifier in query.qualifiers:
        if topic := _UNSUPPORTED_QUALIFIERS.get(qualifier):
            raise UnsupportedQueryError(f"Ask about {topic} for one period or person at a time.")
    comparison = query.comparison
    if comparison and comparison.baseline_range and not query.ranking:
        return await _compare_ranges(context, query, comparison.baseline_range)
    if comparison and 2 <= len(comparison.entities) <= MAX_COMPARED_ENTITIES:
        return await _compare_entities(context, query, comparison.entities)
    raise UnsupportedQueryError(
        f"I can compare two periods, or up to {MAX_COMPARED_ENTITIES} people or products."
    )


async def _compare_ranges(context: AnswerContext, query: Query, baseline: DateRange) -> Answer:
    """Like the reports, compare a running period with as many days of the baseline."""
    date_range, today = get_date_range(query), context.today
    ranges = [date_range, baseline]
    baseline_period = context.describe_period(baseline)
    matching_end_date = baseline.start_date + (today - date_range.start_date)
    if today < date_range.end_date and matching_end_date < baseline.end_date:
        ranges.insert(1, DateRange(baseline.start_date, matching_end_date))
        baseline_period = context.describe_period(ranges[1])

    entries = [
        RankedEntry(
            describe_period_label(each, today),
            await load_total(context, query.model_copy(update={"date_range": each})),
        )
        for each in ranges
    ]
    describe = partial(describe_figure, context, get_metric(query))
    phrase = compose_phrase(
        "{} {}: {} {}, against {} {}.",
        describe_subject(context, query),
        emphasize_phrase(_describe_change(entries[0], entries[1])),
        emphasize_phrase(describe(entries[0].figure)),
        context.describe_period(date_range),
        describe(entries[1].figure),
        baseline_period,
    )
    return Answer(phrase, build_bar_rows(entries, describe), create_metric_link(context, query))


def _describe_change(current: RankedEntry, baseline: RankedEntry) -> Phrase:
    if current.figure == baseline.figure:
        return create_phrase("unchanged")
    direction = "up" if current.figure > baseline.figure else "down"
    change_pct = calculate_change_pct(current.figure, baseline.figure)
    if change_pct is None:
        return create_phrase(direction)
    if change_pct == 0:
        return create_phrase(f"{direction} slightly")
    change = f"{direction} {abs(change_pct):,}"
    return create_phrase(f"{change}%", f"{change} percent")


async def _compare_entities(
    context: AnswerContext, query: Query, entities: tuple[Entity, ...]
) -> Answer:
    is_by_employee = entities[0].type is EntityType.EMPLOYEE
    field_name = "employee" if is_by_employee else "item"
    sides = [query.model_copy(update={field_name: entity}) for entity in entities]
    entries = sort_entries(
        query.model_copy(update={"ranking": None}),
        [
            RankedEntry(entity.name, await load_total(context, side))
            for entity, side in zip(entities, sides, strict=True)
        ],
    )
    describe = partial(describe_figure, context, get_metric(query))
    first, *others = entries
    if first.figure == others[0].figure:
        position = select_tense(context, query, "is level with", "was level with")
        position = f"{position} {others[0].name}"
    else:
        position = select_tense(context, query, "is ahead", "was ahead")
    phrase = compose_phrase(
        "{} {} on {}{} {}: {}, against {}.",
        emphasize_phrase(first.name),
        position,
        f"{query.employee.name}’s " if query.employee else "",
        get_metric_noun(query if is_by_employee else query.model_copy(update={"item": None})),
        context.describe_period(get_date_range(query)),
        emphasize_phrase(describe(first.figure)),
        join_list(
            [compose_phrase("{} for {}", describe(each.figure), each.name) for each in others]
        ),
    )
    link_query = query if is_by_employee else sides[0]
    link = create_metric_link(context, link_query, is_by_employee=is_by_employee)
    return Answer(phrase, build_bar_rows(entries, describe), link)
