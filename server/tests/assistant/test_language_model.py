"""The client runs against a loopback mock of the chat-completions protocol, not a real model."""

import asyncio
import json
from datetime import date

import pytest

from salonside.assistant.language_model import LanguageModelParser
from salonside.core.errors import ServiceUnavailableError
from salonside.core.periods import DateRange
from tests.assistant.mock_model_server import EMPTY_OUTPUT
from tests.assistant.sample_store import create_context, parse_conversation


def parse_with_model(server, previous_query=None, timeout_seconds=30):
    parser = LanguageModelParser(
        f"http://127.0.0.1:{server.server_port}/v1/", "llama3.2", timeout_seconds
    )
    return asyncio.run(parser.parse_question("how did we do", create_context(previous_query)))


def get_prompt_facts(server):
    return json.loads(server.request_body["messages"][0]["content"].splitlines()[-1])


def test_request_is_a_chat_completion_with_a_json_schema(model_server):
    parse_with_model(model_server)

    body = model_server.request_body
    assert model_server.request_path == "/v1/chat/completions"
    assert body["model"] == "llama3.2"
    assert body["messages"][1] == {"role": "user", "content": "how did we do"}
    assert body["response_format"]["type"] == "json_schema"
    assert body["response_format"]["json_schema"]["schema"]["required"] == list(EMPTY_OUTPUT)


def test_prompt_holds_only_names_dates_and_the_previous_query(model_server):
    parse_with_model(model_server, parse_conversation("tips today"))

    facts = get_prompt_facts(model_server)
    assert list(facts) == ["schema", "today", "periods", "names", "previous_query"]
    assert facts["names"]["category"] == ["Hair", "Color", "Nails", "Skin Care", "Retail"]
    assert facts["periods"]["last pay period"] == "2026-12-21 to 2027-01-03"
    assert facts["previous_query"]["intent"] == "tips"


def test_output_becomes_a_query_with_the_directory_entity(model_server):
    model_server.set_output(
        intent="tips",
        names=["zoe"],
        date_range={"start_date": "2027-01-04", "end_date": "2027-01-10"},
    )

    query = parse_with_model(model_server)

    assert (query.intent, query.employee.name) == ("tips", "Zoë Dubois")
    assert query.date_range == DateRange(date(2027, 1, 4), date(2027, 1, 10))


def test_two_names_become_a_comparison(model_server):
    model_server.set_output(intent="comparison", names=["Maya Chen", "Hana"])

    query = parse_with_model(model_server)

    assert [entity.name for entity in query.comparison.entities] == ["Maya Chen", "Hana Sato"]


def test_name_outside_the_directory_is_refused(model_server):
    model_server.set_output(names=["Tiffany"])

    refusal = parse_with_model(model_server).refusal

    assert (refusal.reason, refusal.term) == ("unknown_name", "Tiffany")


def test_shared_first_name_is_ambiguous(model_server):
    model_server.set_output(names=["Jordan"])

    candidates = parse_with_model(model_server).ambiguity.candidates

    assert [entity.name for entity in candidates] == ["Jordan Lee", "Jordan Blake"]


def test_future_sales_are_refused_as_a_forecast(model_server):
    model_server.set_output(date_range={"start_date": "2027-02-01", "end_date": "2027-02-28"})

    assert parse_with_model(model_server).refusal.reason == "forecast"


@pytest.mark.parametrize(
    "fields",
    [
        {"intent": "weather"},
        {"intent": "comparison"},
        {"answer": "You made $500"},
        {"ranking": {"limit": -1}},
        {"date_range": {"start_date": "2027-01-10", "end_date": "2027-01-04"}},
    ],
    ids=str,
)
def test_invalid_output_is_unavailable(model_server, fields):
    model_server.set_output(**fields)

    with pytest.raises(ServiceUnavailableError):
        parse_with_model(model_server)


@pytest.mark.parametrize("content", ["Sales were good.", None])
def test_content_that_is_not_json_is_unavailable(model_server, content):
    model_server.content = content

    with pytest.raises(ServiceUnavailableError):
        parse_with_model(model_server)


def test_error_status_is_unavailable(model_server):
    model_server.status_code = 500

    with pytest.raises(ServiceUnavailableError):
        parse_with_model(model_server)


def test_timeout_is_unavailable(model_server):
    model_server.is_unresponsive = True

    with pytest.raises(ServiceUnavailableError):
        parse_with_model(model_server, timeout_seconds=0.2)
