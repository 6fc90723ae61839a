"""Progress toward bonuses, and bonuses earned in a period."""

from dataclasses import dataclass
from decimal import Decimal

from salonside.assistant.answers.answer import Answer, AnswerContext
from salonside.assistant.answers.filters import get_item_label, list_matching_products
from salonside.assistant.answers.metrics import describe_actor
from salonside.assistant.answers.periods import describe_day
from salonside.assistant.answers.phrases import (
    Phrase,
    compose_phrase,
    create_phrase,
    describe_names,
    emphasize_phrase,
    join_sentences,
    select_verb,
)
from salonside.assistant.answers.rankings import get_row_limit, is_ascending
from salonside.assistant.query import Query
from salonside.assistant.schemas import AnswerLink, AnswerRow, LinkedScreen
from salonside.bonuses.queries import get_rule_details, list_rules_in_range
from salonside.bonuses.schemas import BonusProgressRead, BonusRuleRead, BonusRuleStatus
from salonside.core.field_types import MAX_DATE
from salonside.core.money import ZERO
from salonside.core.periods import DateRange
from salonside.core.text import fold_text, pluralize
from salonside.models.bonuses import BonusMetric, BonusRule
from salonside.models.catalog import ProductType

_LINK = AnswerLink(screen=LinkedScreen.BONUSES)
_ROW_LIMIT = 6
_MAX_DESCRIBED_RULES = 3
_METRICS_BY_PRODUCT_TYPE = {
    ProductType.RETAIL: BonusMetric.PRODUCT_SALES,
    ProductType.SERVICE: BonusMetric.SERVICE_COUNT,
}


@dataclass(frozen=True)
class Standing:
    """One person's progress on one rule."""

    name: str
    rule: BonusRuleRead
    progress: BonusProgressRead


async def answer_bonuses(context: AnswerContext, query: Query) -> Answer:
    date_range = query.date_range or DateRange(context.today, MAX_DATE)
    rules = await list_rules_in_range(context.session, context.store.id, date_range)
    rules = [rule for rule in rules if _matches_item_filter(context, query, rule)]
    standings = [
        Standing(item.person.name, detail.rule, item.progress)
        for detail in await get_rule_details(context.session, context.store, rules)
        for item in detail.people
        if query.employee_id in (None, item.person.id)
    ]
    if not standings:
        return Answer(_describe_no_bonus(context, query), link=_LINK)

    sentences: list[Phrase] = []
    rows: list[AnswerRow] = []
    if query.date_range and date_range.start_date <= context.today:
        awards = _list_awards(query, standings, date_range)
        sentences.append(_describe_awards(context, query, awards, date_range))
        rows = [_build_award_row(context, award) for award in awards]
    if date_range.end_date >= context.today:
        running = [each for each in standings if each.rule.status is not BonusRuleStatus.ENDED]
        running.sort(key=lambda each: each.rule.status is BonusRuleStatus.UPCOMING)
        running_rules = list({each.rule.id: each.rule for each in running}.values())
        sentences += [
            _describe_rule(context, query, [each for each in running if each.rule is rule])
            for rule in running_rules[:_MAX_DESCRIBED_RULES]
        ]
        active = [each for each in running if each.rule.status is BonusRuleStatus.ACTIVE]
        active.sort(key=lambda each: each.progress.percent, reverse=not is_ascending(query))
        rows = rows or [_build_progress_row(query, each) for each in active]
    return Answer(
        join_sentences(*sentences), rows, _LINK, row_limit=get_row_limit(query, _ROW_LIMIT)
    )


def _matches_item_filter(context: AnswerContext, query: Query, rule: BonusRule) -> bool:
    """In "the retail bonus", the filter describes a rule by its name or by what it counts."""
    label = get_item_label(query)
    if label is None or fold_text(label) in fold_text(rule.name):
        return True
    product_types = {product.product_type for product in list_matching_products(context, query)}
    return {_METRICS_BY_PRODUCT_TYPE[each] for each in product_types} == {rule.metric}


def _describe_no_bonus(context: AnswerContext, query: Query) -> Phrase:
    date_range = query.date_range
    is_past = date_range is not None and date_range.end_date < context.today
    return compose_phrase(
        "There {} no {} {}{}.",
        "was" if is_past else "is",
        " ".join(filter(None, [get_item_label(query), "bonus"])),
        f"for {query.employee.name} " if query.employee else "running ",
        context.describe_period(date_range, is_elapsed=False) if date_range else "right now",
    )


def _list_awards(query: Query, standings: list[Standing], date_range: DateRange) -> list[Standing]:
    awards = [
        each
        for each in standings
        if each.progress.earned_date and each.progress.earned_date in date_range
    ]
    return sorted(awards, key=_get_earned_amount, reverse=not is_ascending(query))


def _get_earned_amount(standing: Standing) -> Decimal:
    return standing.progress.earned_amount or ZERO


def _describe_awards(
    context: AnswerContext, query: Query, awards: list[Standing], date_range: DateRange
) -> Phrase:
    period = context.describe_period(date_range)
    noun = " ".join(filter(None, [get_item_label(query), "bonuses"]))
    if not awards:
        actor, article = describe_actor(query, "Nobody"), "no" if query.employee else "any"
        return compose_phrase("{} earned {} {} {}.", actor, article, noun, period)
    names = describe_names(list(dict.fromkeys(award.name for award in awards)))
    total = emphasize_phrase(context.describe_money(sum(map(_get_earned_amount, awards), ZERO)))
    return compose_phrase("{} earned a total of {} in {} {}.", names, total, noun, period)


def _describe_rule(context: AnswerContext, query: Query, standings: list[Standing]) -> Phrase:
    """`standings` belong to one rule, furthest along first."""
    rule = standings[0].rule
    reward = context.describe_money(rule.amount)
    if rule.status is BonusRuleStatus.UPCOMING:
        start = describe_day(rule.start, context.today)
        return compose_phrase("“{}” starts on {} and pays {}.", rule.name, start, reward)

    earners = [each.name for each in standings if each.progress.earned_date]
    others = [each for each in standings if not each.progress.earned_date]
    sentences = []
    if earners:
        verb = select_verb(len(earners), "has", "have")
        names = describe_names(earners)
        sentences.append(compose_phrase("{} {} earned “{}”.", names, verb, rule.name))
    if others:
        standing = others[-1] if is_ascending(query) else others[0]
        position = "is furthest from" if is_ascending(query) else "is closest to"
        sentences.append(
            compose_phrase(
                "{} {} {}, with {} to go and {} left.",
                emphasize_phrase(standing.name),
                "is working toward" if query.employee else position,
                "it" if earners else f"“{rule.name}”",
                emphasize_phrase(_describe_remaining(context, standing)),
                pluralize(rule.days_left, "day"),
            )
        )
    return join_sentences(*sentences)


def _describe_remaining(context: AnswerContext, standing: Standing) -> Phrase:
    if standing.rule.metric is BonusMetric.SERVICE_COUNT:
        return create_phrase(pluralize(int(standing.progress.remaining), "service"))
    return context.describe_money(standing.progress.remaining)


def _build_award_row(context: AnswerContext, award: Standing) -> AnswerRow:
    amount = context.describe_money(_get_earned_amount(award))
    return AnswerRow(label=award.name, detail=award.rule.name, value=amount.text)


def _build_progress_row(query: Query, standing: Standing) -> AnswerRow:
    progress = standing.progress
    return AnswerRow(
        label=standing.rule.name if query.employee else standing.name,
        detail=None if query.employee else standing.rule.name,
        value="Earned" if progress.earned_date else f"{progress.percent}%",
        fraction=progress.percent / 100,
    )
