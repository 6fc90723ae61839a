"""The route with a language model configured, against a loopback mock and not a real model."""

import asyncio

import pytest

from tests.support.assistant import ask_question, get_answer, list_questions, post_question

THIS_WEEK = {"start_date": "2027-01-04", "end_date": "2027-01-10"}


@pytest.fixture(autouse=True)
def configure_model(context, model_server, monkeypatch):
    base_url = f"http://127.0.0.1:{model_server.server_port}/v1"
    monkeypatch.setattr(context.settings, "assistant_base_url", base_url)
    monkeypatch.setattr(context.settings, "assistant_model", "llama3.2")


async def test_models_query_is_answered_from_the_records(manager, team, model_server):
    model_server.set_output(intent="tips", names=["Maya Chen"], date_range=THIS_WEEK)

    answer = await get_answer(manager, "how generous were her clients")

    assert answer == "Maya Chen’s tips are $25.00 so far this week (Jan 4 – 8)."


async def test_model_failure_is_503_and_stores_no_turn(manager, model_server):
    model_server.status_code = 500

    response = await post_question(manager, "sales today")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")
    assert await list_questions(manager) == []


async def test_no_connection_is_held_while_the_model_runs(manager, context, model_server):
    pool = context.session_factory.kw["bind"].pool
    connection_counts = []
    model_server.on_request = lambda: connection_counts.append(pool.checkedout())

    await ask_question(manager, "sales today")

    assert connection_counts == [0]


async def test_metric_that_contradicts_the_intent_is_refused(manager, model_server):
    model_server.set_output(intent="tips", metric="hours")

    turn = await ask_question(manager, "tips today")

    assert turn["query"]["intent"] == "out_of_scope"


async def test_turn_is_not_stored_if_its_subject_was_deleted_meanwhile(manager, team, model_server):
    loop = asyncio.get_running_loop()
    model_server.set_output(intent="tips", names=["Maya Chen"])
    model_server.on_request = lambda: asyncio.run_coroutine_threadsafe(
        team.maya.client.delete("/me"), loop
    ).result()

    await ask_question(manager, "her tips")

    assert await list_questions(manager) == []
