"""Voided receipts and discounts."""

from dataclasses import replace

from salonside.assistant.answers.answer import Answer, AnswerContext, get_date_range
from salonside.assistant.answers.figures import load_line_totals
from salonside.assistant.answers.filters import has_product_filter, reject_item_filter
from salonside.assistant.answers.links import create_metric_link
from salonside.assistant.answers.metrics import describe_actor, select_tense
from salonside.assistant.answers.phrases import (
    compose_phrase,
    describe_share,
    emphasize_phrase,
    join_sentences,
)
from salonside.assistant.answers.products import answer_top_products
from salonside.assistant.answers.staff import answer_staff_ranking, answer_staff_total
from salonside.assistant.query import Query
from salonside.assistant.schemas import AnswerRow
from salonside.core.date_text import format_date
from salonside.core.money import ZERO
from salonside.core.text import pluralize
from salonside.receipts.search import list_voided_receipts


async def answer_voids(context: AnswerContext, query: Query) -> Answer:
    """A void counts on the day of its sale, for the employee who was credited with it."""
    reject_item_filter(query, "voided receipts")
    if query.ranking:
        return await answer_staff_ranking(context, query)

    date_range = get_date_range(query)
    receipts = await list_voided_receipts(
        context.session, context.store.id, date_range, query.employee_id
    )
    actor, period = describe_actor(query), context.describe_period(date_range)
    verb = select_tense(context, query, "has" if query.employee else "have", "had")
    link = create_metric_link(context, query)
    if not receipts:
        phrase = compose_phrase("{} {} no voided receipts {}.", actor, verb, period)
        return Answer(phrase, link=link)

    count = emphasize_phrase(pluralize(len(receipts), "voided receipt"))
    total = context.describe_money(sum((receipt.total for receipt in receipts), ZERO))
    rows = [
        AnswerRow(
            label=f"#{receipt.number} · {context.get_name(receipt.employee_id)}",
            detail=f"{format_date(receipt.business_date)} · {receipt.void_reason}",
            value=context.describe_money(receipt.total).text,
        )
        for receipt in receipts
    ]
    phrase = compose_phrase("{} {} {} {}, worth {}.", actor, verb, count, period, total)
    return Answer(phrase, rows, link, row_limit=5)


async def answer_discounts(context: AnswerContext, query: Query) -> Answer:
    answer = await answer_staff_total(context, query)
    totals = await load_line_totals(context, query)
    if totals.discounts == 0:
        return answer
    if query.ranking is None:
        share = describe_share(totals.discounts, totals.gross_sales)
        addition = compose_phrase("That’s {} off the price of what was sold.", share)
    elif has_product_filter(query):
        return answer
    else:
        # The query does not say whether people or products are ranked, so the answer has both.
        addition = (await answer_top_products(context, query)).phrase
    return replace(answer, phrase=join_sentences(answer.phrase, addition))
