"""The parts of a query that the regression set does not label."""

from datetime import date

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from salonside.assistant.parser import parse_question
from salonside.assistant.parser.vocabulary import KEYWORDS
from salonside.assistant.query import Query, QuestionContext, Ranking
from salonside.core.periods import DateRange, PayPeriodType, StoreCalendar
from tests.assistant.sample_store import TODAY, parse_conversation


@pytest.mark.parametrize(
    ("question", "expected_reason"),
    [
        ("how much did Tiffany sell today", "unknown_name"),
        ("how much did April sell", "unknown_name"),
        ("how much did she sell", "unknown_name"),
        ("Guy's hours this week", "unknown_name"),
        ("tips for Chance", "unknown_name"),
        ("sales on feb 30", "unresolved_date"),
        ("sales a few weeks ago", "unresolved_date"),
        ("sales after 5pm", "unresolved_date"),
        ("sales next week", "forecast"),
        ("void receipt 1042", "command"),
        ("should i raise prices", "advice"),
        ("how many appointments today", "unsupported_data"),
        ("tips on balayage", "unsupported_data"),
        ("commission on card sales", "unsupported_data"),
        ("who collected the most tax", "unsupported_data"),
        ("average hours per person", "unsupported_data"),
        ("who worked more than 30 hours", "unsupported_data"),
        ("who is not scheduled tomorrow", "unsupported_data"),
        ("who hasnt clocked in today", "unsupported_data"),
        ("sales for everyone but maya", "unsupported_data"),
        ("who is the most profitable", "unsupported_data"),
        ("hello", "unrecognized"),
    ],
)
def test_refusal_gives_its_reason(question, expected_reason):
    assert parse_conversation(question).refusal.reason == expected_reason


@pytest.mark.parametrize(
    ("question", "expected_qualifiers"),
    [
        ("cash vs card today", ("cash", "card")),
        ("gift card payments", ("gift_card",)),
        ("which overrides got declined", ("declined",)),
        ("time off requests i havent answered", ("pending",)),
        ("what do i need to reorder", ("low_stock",)),
        ("anybody close to 40 hours", ("overtime",)),
        ("did anyone forget to clock out", ("missed_clock_out",)),
        ("did i publish next weeks schedule", ("publication",)),
        ("busiest day last month", ("by_day",)),
    ],
)
def test_question_sets_its_qualifiers(question, expected_qualifiers):
    assert parse_conversation(question).qualifiers == expected_qualifiers


@pytest.mark.parametrize(
    ("question", "expected_metric"),
    [
        ("who has the best average ticket", "average_ticket"),
        ("most popular services", "quantity"),
        ("maya vs hana tips", "tips"),
        ("this week vs last week", "sales"),
    ],
)
def test_question_sets_the_ranked_or_compared_metric(question, expected_metric):
    assert parse_conversation(question).metric == expected_metric


def test_ranking_has_direction_and_limit():
    assert parse_conversation("bottom three stylists").ranking == Ranking(
        is_ascending=True, limit=3
    )


def test_top_services_are_limited_to_services():
    assert parse_conversation("top 5 services").product_scope == "service"


def test_baseline_alone_is_compared_with_the_current_period():
    query = parse_conversation("are we up or down vs last month")

    assert query.date_range == DateRange(date(2027, 1, 1), date(2027, 1, 31))
    assert query.comparison.baseline_range == DateRange(date(2026, 12, 1), date(2026, 12, 31))


def test_day_is_compared_with_the_same_weekday_of_a_week():
    query = parse_conversation("sales today vs last week")

    assert query.comparison.baseline_range == DateRange(date(2027, 1, 6), date(2027, 1, 6))


def test_ranking_follow_up_keeps_the_previous_metric():
    query = parse_conversation("average ticket this week", "who has the highest")

    assert (query.metric, query.ranking) == ("average_ticket", Ranking())


def test_shared_first_name_offers_both_employees():
    candidates = parse_conversation("jordans tips").ambiguity.candidates

    assert [entity.name for entity in candidates] == ["Jordan Lee", "Jordan Blake"]


def test_reply_to_an_ambiguous_name_completes_the_comparison():
    query = parse_conversation("maya vs jordan this month", "Jordan Lee")

    assert [entity.name for entity in query.comparison.entities] == ["Maya Chen", "Jordan Lee"]


def test_question_without_a_date_is_marked_as_default_range():
    query = parse_conversation("payroll")

    assert query.is_default_range
    assert query.date_range == DateRange(date(2027, 1, 4), date(2027, 1, 17))


@pytest.mark.parametrize(
    ("question", "expected_range"),
    [
        ("sales last week", DateRange(date(2027, 1, 3), date(2027, 1, 9))),
        ("payroll last pay period", DateRange(date(2026, 12, 16), date(2026, 12, 31))),
    ],
)
def test_ranges_follow_the_store_calendar(question, expected_range):
    calendar = StoreCalendar(6, PayPeriodType.SEMIMONTHLY, date(2027, 1, 1))

    query = parse_question(question, QuestionContext((), TODAY, calendar))

    assert query.date_range == expected_range


def test_query_survives_a_json_round_trip():
    query = parse_conversation("mayas balayage sales this week vs last week")

    assert Query.model_validate_json(query.model_dump_json()) == query


WORDS = st.sampled_from([*sorted(KEYWORDS), "maya", "jordan", "balayage", "0", "31", "999", "2/29"])


@settings(deadline=None, derandomize=True)
@given(st.text(max_size=500) | st.lists(WORDS, max_size=8).map(" ".join))
def test_any_text_is_refused_exactly_when_out_of_scope(question):
    query = parse_conversation("sales last week", question)

    assert (query.refusal is not None) == (query.intent == "out_of_scope")
