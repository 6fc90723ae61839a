"""Requests to sell below the minimum price."""

from collections import Counter

from salonside.approvals.queries import list_approvals_in_range
from salonside.assistant.answers.answer import Answer, AnswerContext
from salonside.assistant.answers.filters import get_item_label, list_matching_products
from salonside.assistant.answers.metrics import describe_actor
from salonside.assistant.answers.phrases import (
    Phrase,
    compose_phrase,
    create_phrase,
    describe_names,
    emphasize_phrase,
    join_list,
    join_sentences,
)
from salonside.assistant.answers.request_counts import answer_request_ranking
from salonside.assistant.query import Qualifier, Query
from salonside.assistant.schemas import AnswerLink, AnswerRow, LinkedScreen
from salonside.core.periods import DateRange, get_month_range
from salonside.core.text import pluralize
from salonside.models.receipts import ApprovalStatus, PriceApproval

_LINK = AnswerLink(screen=LinkedScreen.APPROVALS)
_ROW_LIMIT = 5


async def answer_approvals(context: AnswerContext, query: Query) -> Answer:
    date_range = _select_date_range(context, query)
    statuses = [ApprovalStatus(qualifier.value) for qualifier in query.qualifiers]
    if date_range is None:
        statuses = [ApprovalStatus.PENDING]
    approvals = await list_approvals_in_range(
        context.session, context.store, date_range, statuses or list(ApprovalStatus)
    )
    approvals = [each for each in approvals if query.employee_id in (None, each.requested_by)]
    label = get_item_label(query)
    if label:
        # An approval keeps its product's name and not its id.
        product_names = {product.name for product in list_matching_products(context, query)}
        approvals = [each for each in approvals if each.product_name in product_names]

    period = context.describe_period(date_range) if date_range else create_phrase("right now")
    noun = " ".join(filter(None, [" or ".join(statuses), label, "below-minimum price request"]))
    if query.ranking and approvals and not query.employee:
        user_ids = [approval.requested_by for approval in approvals]
        return answer_request_ranking(context, query, user_ids, f"{noun}s", period, _LINK)

    is_past = date_range is not None and date_range.end_date < context.today
    verb = "had" if is_past else "has" if query.employee else "have"
    count = emphasize_phrase(pluralize(len(approvals), noun)) if approvals else f"no {noun}s"
    phrase = compose_phrase("{} {} {} {}.", describe_actor(query), verb, count, period)
    if approvals:
        phrase = join_sentences(
            phrase,
            None if query.employee else _describe_requesters(context, approvals),
            _describe_statuses(approvals) if len(statuses) != 1 else None,
        )
    rows = [_build_row(context, approval) for approval in approvals]
    return Answer(phrase, rows, _LINK, row_limit=_ROW_LIMIT)


def _select_date_range(context: AnswerContext, query: Query) -> DateRange | None:
    """Without a date, a question is about what is pending, unless it asks about a history."""
    if query.date_range or query.qualifiers == (Qualifier.PENDING,):
        return query.date_range
    is_about_history = query.qualifiers or query.ranking or query.employee or get_item_label(query)
    return get_month_range(context.today) if is_about_history else None


def _describe_requesters(context: AnswerContext, approvals: list[PriceApproval]) -> Phrase:
    counts = Counter(approval.requested_by for approval in approvals)
    names = [context.get_name(user_id) for user_id, _ in counts.most_common()]
    pronoun = "It" if len(approvals) == 1 else "They"
    return compose_phrase("{} came from {}.", pronoun, describe_names(names))


def _describe_statuses(approvals: list[PriceApproval]) -> Phrase:
    if len(approvals) == 1:
        return compose_phrase("It is {}.", approvals[0].status)
    counts = Counter(approval.status for approval in approvals)
    parts = [f"{counts[status]:,} {status}" for status in ApprovalStatus if counts[status]]
    return compose_phrase("That’s {}.", join_list(parts))


def _build_row(context: AnswerContext, approval: PriceApproval) -> AnswerRow:
    price = context.describe_money(approval.line_total).text
    minimum = context.describe_money(approval.min_total).text
    return AnswerRow(
        label=approval.product_name,
        detail=f"{context.get_name(approval.requested_by)} · {price}, minimum {minimum}",
        value=approval.status.capitalize(),
    )
