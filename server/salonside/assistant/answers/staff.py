"""Any metric by employee: a ranking, one person's rank, or a total with its breakdown."""

from decimal import Decimal
from functools import partial

from salonside.assistant.answers.answer import (
    Answer,
    AnswerContext,
    UnsupportedQueryError,
    get_date_range,
)
from salonside.assistant.answers.figures import load_receipt_totals, load_totals_by_employee
from salonside.assistant.answers.filters import get_item_label, list_payment_methods
from salonside.assistant.answers.links import create_metric_link
from salonside.assistant.answers.metrics import (
    METRIC_WORDING,
    describe_figure,
    describe_subject,
    get_metric,
    get_metric_noun,
    select_tense,
)
from salonside.assistant.answers.phrases import (
    Phrase,
    compose_phrase,
    describe_share,
    emphasize_phrase,
    join_sentences,
    select_verb,
)
from salonside.assistant.answers.rankings import (
    RankedEntry,
    build_bar_rows,
    describe_leaders,
    describe_rank,
    get_row_limit,
    is_ascending,
    list_leaders,
    sort_entries,
)
from salonside.assistant.query import Metric, Qualifier, Query
from salonside.core.money import ZERO, calculate_average

# Most salons' whole team fits.
STAFF_ROW_LIMIT = 10
_RATIO_QUALIFIERS = frozenset({Qualifier.AVERAGE, Qualifier.SHARE})


async def answer_staff_ranking(context: AnswerContext, query: Query) -> Answer:
    if not _RATIO_QUALIFIERS.isdisjoint(query.qualifiers):
        raise UnsupportedQueryError("I can rank people by total, not by average or percentage.")
    team_query = query.model_copy(update={"employee": None})
    entries = await _load_entries(context, team_query)
    describe = partial(describe_figure, context, get_metric(query))
    period = context.describe_period(get_date_range(query))
    link = create_metric_link(context, team_query, is_by_employee=True)
    noun = get_metric_noun(query)

    if query.employee:
        entry = next((each for each in entries if each.id == query.employee_id), None)
        name = emphasize_phrase(query.employee.name)
        if entry and entry.figure:
            verb = select_tense(context, query, "is", "was")
            rank, figure = describe_rank(entries, entry), describe(entry.figure)
            phrase = compose_phrase(
                "{} {} {} for {} {}: {}.", name, verb, rank, noun, period, figure
            )
        else:
            verb = select_tense(context, query, "has", "had")
            phrase = compose_phrase("{} {} no {} {}.", name, verb, noun, period)
    elif any(entry.figure for entry in entries):
        phrase = _describe_staff_leaders(context, query, entries)
    else:
        verb = select_tense(context, query, "has", "had")
        return Answer(compose_phrase("Nobody {} any {} {}.", verb, noun, period), link=link)

    rows = build_bar_rows(entries, describe)
    return Answer(phrase, rows, link, row_limit=get_row_limit(query, STAFF_ROW_LIMIT))


async def answer_staff_total(context: AnswerContext, query: Query) -> Answer:
    """Answer for a metric whose store total is the sum of the employees' figures."""
    if query.ranking:
        return await answer_staff_ranking(context, query)
    entries = [entry for entry in await _load_entries(context, query) if entry.figure]
    describe = partial(describe_figure, context, get_metric(query))
    total = sum((entry.figure for entry in entries), ZERO)
    phrase = compose_phrase(
        "{} {} {}.",
        describe_subject(context, query),
        emphasize_phrase(describe(total)),
        context.describe_period(get_date_range(query)),
    )
    if len(entries) == 1 and not query.employee:
        phrase = join_sentences(phrase, compose_phrase("All of it is {}’s.", entries[0].name))
    phrase = join_sentences(phrase, await _describe_ratio(context, query, total))
    rows = build_bar_rows(entries, describe)
    return Answer(phrase, rows, create_metric_link(context, query), row_limit=STAFF_ROW_LIMIT)


async def _describe_ratio(context: AnswerContext, query: Query, total: Decimal) -> Phrase | None:
    """Relate `total` to the receipts, for "average tip" or "labor as a percent of sales"."""
    if _RATIO_QUALIFIERS.isdisjoint(query.qualifiers):
        return None
    if list_payment_methods(query):
        raise UnsupportedQueryError("I have averages and percentages, but not by payment method.")
    receipts = await load_receipt_totals(context, query)
    if receipts.net_sales <= 0:
        return None
    if Qualifier.SHARE in query.qualifiers:
        share = describe_share(total, receipts.net_sales)
        return compose_phrase("That comes to {} of net sales.", emphasize_phrase(share))
    average = calculate_average(total, receipts.receipt_count, context.store.currency)
    amount = emphasize_phrase(context.describe_money(average))
    return compose_phrase("That’s an average of {} per receipt.", amount)


async def _load_entries(context: AnswerContext, query: Query) -> list[RankedEntry]:
    figures = await load_totals_by_employee(context, query)
    entries = [
        RankedEntry(context.get_name(user_id), figure, user_id)
        for user_id, figure in figures.items()
        if figure or is_ascending(query)
    ]
    return sort_entries(query, entries)


def _describe_staff_leaders(
    context: AnswerContext, query: Query, entries: list[RankedEntry]
) -> Phrase:
    metric = get_metric(query)
    wording = METRIC_WORDING[metric]
    present_verb = select_verb(len(list_leaders(entries)), "has", "have")
    result = compose_phrase(
        "{} the {} {} {}",
        select_tense(context, query, present_verb, "had"),
        wording.lowest if is_ascending(query) else wording.highest,
        get_metric_noun(query),
        context.describe_period(get_date_range(query)),
    )
    phrase = describe_leaders(entries, result, describe_figure(context, metric, entries[0].figure))
    # A manager who asks "who" of such a metric usually needs its total too.
    if len(entries) > 1 and (get_item_label(query) or metric in (Metric.PAY, Metric.TIPS)):
        total = describe_figure(context, metric, sum((entry.figure for entry in entries), ZERO))
        verb = select_tense(context, query, "is", "was")
        return join_sentences(phrase, compose_phrase("The team’s total {} {}.", verb, total))
    return phrase
