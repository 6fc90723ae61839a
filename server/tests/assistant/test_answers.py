"""The wording of answers, and that each filter or qualifier is either applied or refused."""

from decimal import Decimal

import pytest

from salonside.assistant.answers.phrases import describe_money
from tests.support.assistant import ask_question, get_answer, get_row_values
from tests.support.receipts import post_decision as post_approval_decision
from tests.support.salon import create_id, read_json
from tests.support.schedule import create_shift, create_time_off, post_decision, publish_week

WEEK = "so far this week (Jan 4 – 8)"


@pytest.mark.parametrize(
    ("question", "expected"),
    [
        ("Maya's sales this week", f"Maya Chen’s net sales are $210.00 {WEEK}, from 2 receipts."),
        ("retail sales this week", f"Retail sales are $120.00 {WEEK}, with 4 sold."),
        (
            "how many argan oil did Luis sell this week",
            f"Luis Ortega sold 3 Argan Oil {WEEK}, for $90.00.",
        ),
        ("cash tips this week", f"Cash tips are $10.00 {WEEK}. All of it is Luis Ortega’s."),
        (
            "Maya's average tip this week",
            f"Maya Chen’s tips are $25.00 {WEEK}. That’s an average of $12.50 per receipt.",
        ),
        (
            "tip percentage this week",
            f"Tips are $35.00 {WEEK}. That comes to 12% of net sales.",
        ),
        (
            "what share of sales was retail this week",
            f"Retail sales are $120.00 {WEEK}, which is 40% of the $300.00 total.",
        ),
        (
            "who had the highest gross sales this week",
            f"Maya Chen has the highest gross sales {WEEK}: $230.00.",
        ),
        (
            "what did Maya sell this week",
            f"Haircut is Maya Chen’s top-selling item {WEEK}: $180.00."
            " That’s out of $210.00 in all.",
        ),
        ("Maya's hours this week", f"Maya Chen has worked 7h 50m {WEEK}."),
        (
            "who sold the most retail this week",
            f"Luis Ortega has the highest retail sales {WEEK}: $90.00."
            " The team’s total is $120.00.",
        ),
        (
            "who sold the least this week",
            f"Luis Ortega has the lowest net sales {WEEK}: $90.00.",
        ),
        (
            "where does Luis rank this week",
            f"Luis Ortega is number 2 of 2 for net sales {WEEK}: $90.00.",
        ),
        (
            "slowest day this week",
            f"The slowest day for net sales {WEEK} is Wed, Jan 6: $30.00. Today isn’t counted yet.",
        ),
        (
            "who took the most cash this week",
            f"Luis Ortega collected the most in cash {WEEK}: $97.20.",
        ),
        (
            "Maya vs Luis this week",
            f"Maya Chen is ahead on net sales {WEEK}: $210.00, against $90.00 for Luis Ortega.",
        ),
        (
            "sales this week vs last week",
            f"Net sales are up 50%: $300.00 {WEEK}, against $200.00 from Dec 28 to Jan 1.",
        ),
        (
            "sales tax this week vs last week",
            f"Sales tax is up: $7.20 {WEEK}, against $0.00 from Dec 28 to Jan 1.",
        ),
        (
            "is anyone in overtime",
            f"Nobody has gone over 40 hours {WEEK}. Maya Chen has the most: 7h 50m.",
        ),
        (
            "what time did Luis clock in today",
            "Luis Ortega clocked in at 9:00 AM today (Jan 8) and out at 3:10 PM.",
        ),
        ("what is low on stock", "Argan Oil is low on stock right now, with 5 or fewer left."),
        ("anything out of stock?", "No product is out of stock right now."),
    ],
)
async def test_answer_applies_and_states_the_questions_terms(manager, team, question, expected):
    assert await get_answer(manager, question) == expected


@pytest.mark.parametrize(
    "question",
    [
        "commission on retail this week",
        "sales tax on argan oil",
        "average ticket for haircuts",
        "overtime this week vs last week",
        "what was the biggest sale today",
        "sales since 2019",
        "how much did Beatrice sell today",
        "what will sales be next month",
        "void the last receipt",
        "how many appointments tomorrow",
    ],
)
async def test_unanswerable_question_gets_no_figure(manager, team, question):
    turn = await ask_question(manager, question)

    assert turn["answer"].startswith("I can’t answer that.")
    assert (turn["query"]["intent"], turn["rows"], turn["link"]) == ("out_of_scope", [], None)


async def test_tie_names_both_people(salon, manager, team):
    await salon.create_receipt(team.luis, team.oil, qty=4)

    answer = await get_answer(manager, "who sold the most this week")

    assert answer == f"Luis Ortega and Maya Chen have the highest net sales {WEEK}: $210.00 each."


async def test_ranking_is_cut_to_the_requested_length(manager, team):
    turn = await ask_question(manager, "top 1 products this week")

    assert (get_row_values(turn), turn["omittedRowCount"]) == ({"Haircut": "$180.00"}, 1)


async def test_worst_seller_can_be_a_product_without_sales(salon, manager, team):
    await salon.create_product("Lash Lift")

    answer = await get_answer(manager, "worst selling service this week")

    assert answer == f"Lash Lift is the lowest-selling service {WEEK}: $0.00."


async def test_product_name_with_braces_stays_text(salon, manager, employee):
    await salon.create_receipt(employee, await salon.create_product("Gloss {} {0}"))

    answer = await get_answer(manager, "top products today")

    assert answer == "Gloss {} {0} is the top-selling item today (Jan 8): $100.00."


async def test_schedule_says_that_it_is_a_draft(manager, employee):
    await create_shift(manager, employee, "2027-01-11")

    answer = await get_answer(manager, "is Maya working Monday")

    assert answer == (
        "Maya Chen works 9:00 AM to 5:00 PM on Mon, Jan 11. That’s a draft: it isn’t published yet."
    )


async def test_published_week_is_reported(manager, employee):
    await create_shift(manager, employee, "2027-01-11")
    await publish_week(manager)

    answer = await get_answer(manager, "did I publish next week's schedule")

    assert answer == "The schedule next week (Jan 11 – 17) is published. It has 1 shift."


async def test_pending_request_is_not_reported_as_time_off(manager, team):
    await post_decision(manager, await create_time_off(team.maya, "2027-01-11"))
    await create_time_off(team.luis, "2027-01-11")

    answer = await get_answer(manager, "who is off on Monday")

    assert answer == (
        "Maya Chen has approved time off on Mon, Jan 11."
        " Luis Ortega has 1 pending time-off request."
    )


async def test_approval_status_filters_the_requests(salon, manager, team):
    balayage = await salon.create_product("Balayage", price="200.00", min_price="180.00")
    await salon.create_receipt(team.maya, balayage, unit_price="150.00")
    receipt = await salon.create_receipt(team.luis, balayage, unit_price="140.00")
    await post_approval_decision(manager, receipt["approvals"][0], "declined")

    answer = await get_answer(manager, "which overrides were declined today")

    assert answer == (
        "You have 1 declined below-minimum price request today (Jan 8). It came from Luis Ortega."
    )


async def test_missed_clock_out_of_any_date_is_reported(salon, manager, employee):
    await salon.create_time_clock_entry(employee, "2026-12-23T09:00")

    answer = await get_answer(manager, "did anyone forget to clock out")

    assert answer == "Maya Chen has 1 timecard to check for a missed clock-out right now."


async def test_bonus_is_counted_in_the_period_of_its_award(manager, team):
    rule = {"name": "Winter goal", "metric": "sales", "target": "200", "amount": "50"}
    rule |= {"id": create_id(), "start": "2026-12-01", "end": "2026-12-31"}
    read_json(await manager.client.post("/bonus-rules", json=rule))

    answer = await get_answer(manager, "how much did we pay in bonuses last month")

    assert answer == "Maya Chen earned a total of $50.00 in bonuses last month (Dec 1 – 31)."


async def test_spoken_text_spells_out_dates_and_durations(manager, team):
    turn = await ask_question(manager, "Maya's hours on Jan 5")

    assert turn["spokenText"] == "Maya Chen worked 7 hours 50 minutes on Tuesday, January 5th."


@pytest.mark.parametrize(
    ("amount", "currency", "expected"),
    [
        ("1353.50", "USD", "1,353 dollars and 50 cents"),
        ("1.01", "USD", "1 dollar and 1 cent"),
        ("0.00", "USD", "0 dollars"),
        ("-0.40", "GBP", "minus 40 pence"),
        ("1200", "JPY", "1,200 Japanese yen"),
    ],
)
def test_amount_is_spelled_for_speech(amount, currency, expected):
    assert describe_money(Decimal(amount), currency).spoken_text == expected
