"""The store's profit, and the margin on products."""

from salonside.assistant.answers.answer import Answer, AnswerContext, get_date_range
from salonside.assistant.answers.figures import load_line_totals, load_profit
from salonside.assistant.answers.filters import get_item_label, has_product_filter
from salonside.assistant.answers.links import create_metric_link
from salonside.assistant.answers.metrics import describe_subject, select_tense
from salonside.assistant.answers.phrases import (
    compose_phrase,
    describe_share,
    emphasize_phrase,
    join_sentences,
)
from salonside.assistant.answers.products import answer_top_products
from salonside.assistant.answers.sales import describe_no_sales
from salonside.assistant.query import Query
from salonside.assistant.schemas import AnswerRow
from salonside.core.money import calculate_average


async def answer_profit(context: AnswerContext, query: Query) -> Answer:
    if query.ranking:
        return await answer_top_products(context, query)
    if get_item_label(query):
        return await _answer_margin(context, query)

    profit = await load_profit(context, query)
    net_sales = profit.sales.net_sales
    owner = f" on {query.employee.name}’s work" if query.employee else ""
    phrase = compose_phrase(
        "You {} {}{} {}, before rent and other overheads.",
        select_tense(context, query, "have made", "made"),
        emphasize_phrase(
            compose_phrase(
                "a loss of {}" if profit.amount < 0 else "a profit of {}",
                context.describe_money(abs(profit.amount)),
            )
        ),
        owner,
        context.describe_period(get_date_range(query)),
    )
    if profit.amount > 0:
        share = describe_share(profit.amount, net_sales)
        phrase = join_sentences(phrase, compose_phrase("That’s {} of net sales.", share))
    amounts = {
        "Net sales": net_sales,
        "Cost of goods": profit.sales.cost_of_goods,
        "Hourly pay": profit.pay.hourly_pay,
        "Commission": profit.pay.commission,
        "Bonuses": profit.pay.bonus_total,
    }
    rows = [
        AnswerRow(label=label, value=context.describe_money(amount).text)
        for label, amount in amounts.items()
        if amount
    ]
    return Answer(phrase, rows, create_metric_link(context, query))


async def _answer_margin(context: AnswerContext, query: Query) -> Answer:
    totals = await load_line_totals(context, query)
    link = create_metric_link(context, query)
    if totals.net_sales == 0:
        return Answer(describe_no_sales(context, query), link=link)

    phrase = compose_phrase(
        "{} {} {}, or {} of {} in sales. That’s after product cost and before pay.",
        describe_subject(context, query),
        emphasize_phrase(context.describe_money(totals.margin)),
        context.describe_period(get_date_range(query)),
        emphasize_phrase(describe_share(totals.margin, totals.net_sales)),
        context.describe_money(totals.net_sales),
    )
    if has_product_filter(query):
        unit_margin = calculate_average(totals.margin, totals.quantity, context.store.currency)
        per_unit = compose_phrase("Each one made {}.", context.describe_money(unit_margin))
        phrase = join_sentences(phrase, per_unit)
    return Answer(phrase, link=link)
