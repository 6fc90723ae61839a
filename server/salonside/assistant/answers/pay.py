"""Pay for the team or for one person, as payroll shows it."""

from dataclasses import replace

from salonside.assistant.answers.answer import Answer, AnswerContext, get_date_range
from salonside.assistant.answers.figures import load_pay_totals
from salonside.assistant.answers.phrases import compose_phrase, join_sentences
from salonside.assistant.answers.staff import answer_staff_total
from salonside.assistant.query import Query
from salonside.assistant.schemas import AnswerRow
from salonside.core.date_text import format_duration
from salonside.pay.rates import load_pay_rates


async def answer_pay(context: AnswerContext, query: Query) -> Answer:
    answer = await answer_staff_total(context, query)
    phrase = join_sentences(answer.phrase, "That’s before taxes, tips and overtime.")
    if query.employee_id is None or query.ranking:
        return replace(answer, phrase=phrase)

    rates = await load_pay_rates(context.session, context.store)
    if rates.get_rate(query.employee_id, get_date_range(query).end_date) is None:
        name = context.get_name(query.employee_id)
        phrase = join_sentences(answer.phrase, compose_phrase("{} has no pay rate set.", name))
    pay = (await load_pay_totals(context, query)).get(query.employee_id)
    if pay is None:
        return replace(answer, phrase=phrase)

    parts = [
        ("Hourly pay", format_duration(pay.worked_minutes), pay.hourly_pay),
        ("Commission", None, pay.commission),
        ("Bonuses", None, pay.bonus_total),
        ("Adjustments", None, pay.adjustment_total),
    ]
    rows = [
        AnswerRow(label=label, detail=detail, value=context.describe_money(amount).text)
        for label, detail, amount in parts
        if amount
    ]
    return replace(answer, phrase=phrase, rows=rows)
