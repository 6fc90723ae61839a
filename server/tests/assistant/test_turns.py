import asyncio

import pytest

from tests.support.assistant import (
    ask_question,
    get_answer,
    list_questions,
    list_turns,
    post_question,
)
from tests.support.salon import create_id


async def test_turn_reports_its_query(manager, team):
    turn = await ask_question(manager, "Maya's sales last week")

    assert turn["query"] == {
        "intent": "sales",
        "startDate": "2026-12-28",
        "endDate": "2027-01-03",
        "entity": "Maya Chen",
    }


async def test_follow_up_continues_the_previous_turn(manager, team):
    await ask_question(manager, "Maya's tips this week")

    answer = await get_answer(manager, "what about Luis?")

    assert answer == "Luis Ortega’s tips are $10.00 so far this week (Jan 4 – 8)."


async def test_follow_up_ignores_another_managers_turn(salon, manager, team):
    other_manager = await salon.create_employee("Marcus Bell", role="manager")
    await ask_question(manager, "tips today")
    await ask_question(other_manager, "staff hours today")

    turn = await ask_question(manager, "and last week?")

    assert turn["query"]["intent"] == "tips"


async def test_reply_to_a_question_back_completes_the_question(salon, manager, team):
    await salon.create_employee("Maya Singh", username="singh")
    question_back = await ask_question(manager, "Maya's tips this week")
    assert question_back["suggestions"] == ["Maya Chen", "Maya Singh"]

    answer = await get_answer(manager, "Maya Chen")

    assert answer == "Maya Chen’s tips are $25.00 so far this week (Jan 4 – 8)."


async def test_concurrent_retries_store_one_turn(manager):
    turn_id = create_id()

    turns = await asyncio.gather(*(ask_question(manager, "sales", id=turn_id) for _ in range(3)))

    assert [turn["id"] for turn in turns] == [turn_id] * 3
    assert await list_questions(manager) == ["sales"]


async def test_id_of_another_stores_turn_is_a_conflict(manager, other_salon):
    turn = await ask_question(other_salon.manager, "sales today")

    response = await post_question(manager, "tips today", id=turn["id"])

    assert response.status_code == 409


async def test_history_is_paged_newest_first(manager):
    for question in ("sales today", "tips today", "voids today"):
        await ask_question(manager, question)

    first_page = await list_turns(manager, limit=2)
    second_page = await list_turns(manager, limit=2, cursor=first_page["nextCursor"])

    assert [turn["question"] for turn in first_page["items"]] == ["voids today", "tips today"]
    assert [turn["question"] for turn in second_page["items"]] == ["sales today"]


async def test_history_returns_a_turn_as_it_was_answered(salon, manager, team):
    turn = await ask_question(manager, "who sold the most this week")

    await salon.create_receipt(team.luis, team.haircut, qty=9)

    assert (await list_turns(manager))["items"] == [turn]


async def test_history_omits_another_managers_turns(salon, manager):
    await ask_question(await salon.create_employee("Marcus Bell", role="manager"), "sales today")

    assert await list_questions(manager) == []


async def test_answer_omits_another_stores_sales(team, other_salon):
    answer = await get_answer(other_salon.manager, "sales this week")

    assert answer == "You have no sales so far this week (Jan 4 – 8)."


async def test_another_stores_employee_is_an_unknown_name(team, other_salon):
    turn = await ask_question(other_salon.manager, "how much did Maya sell this week")

    assert turn["query"]["intent"] == "out_of_scope"


async def test_employee_cannot_ask(employee):
    assert (await post_question(employee, "sales today")).status_code == 403


async def test_question_of_500_characters_is_accepted(manager):
    assert (await post_question(manager, "a" * 500)).status_code == 200


@pytest.mark.parametrize("question", ["a" * 501, "   ", "sales\0"], ids=["long", "blank", "nul"])
async def test_invalid_question_is_rejected(manager, question):
    response = await post_question(manager, question)

    assert (response.status_code, list(response.json()["fields"])) == (422, ["question"])


async def test_question_201_within_five_minutes_is_rate_limited(manager, database):
    await ask_question(manager, "sales today")
    database.execute(
        "UPDATE rate_limit_counters SET request_count = 200 WHERE key = %s",
        [f"assistant:{manager.id}"],
    )

    assert (await post_question(manager, "sales today")).status_code == 429


@pytest.mark.parametrize(
    "question",
    [
        "Luis's tips this week",
        "who sold the most this week",
        "ortaga sales today",
        "Luis's PIN",
        "ortaga commission on haircuts",
    ],
    ids=["subject", "row only", "typo", "refused question", "typo in an unsupported question"],
)
async def test_account_deletion_removes_a_turn_that_names_the_person(manager, team, question):
    await ask_question(manager, "sales last week")
    await ask_question(manager, question)

    await team.luis.client.delete("/me")

    assert await list_questions(manager) == ["sales last week"]


async def test_account_deletion_removes_a_turn_with_an_earlier_name(manager, team):
    await ask_question(manager, "who sold the most this week")
    await team.maya.client.patch("/me", json={"name": "Mia Singh"})

    await team.maya.client.delete("/me")

    assert await list_questions(manager) == []
