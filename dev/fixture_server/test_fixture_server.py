import json
import re
from datetime import date
from decimal import Decimal
from uuid import uuid4

import pytest
from fastapi.routing import APIRoute
from fastapi.testclient import TestClient
from pydantic import TypeAdapter

from dev.fixture_server.app import RESPONSES_BY_ROLE, app
from dev.fixture_server.responses import FIXTURES
from salonside.core.periods import PayPeriodType
from salonside.core.store_profile import current_store
from salonside.models.stores import Store
from salonside.routers import ROUTERS

REAL_ROUTES = [
    route for router in ROUTERS for route in router.routes if isinstance(route, APIRoute)
]

client = TestClient(app)


@pytest.fixture(autouse=True)
def select_store():
    """The schemas serialize money and timestamps for the current store."""
    store = Store(
        code="juniper",
        name="Juniper Salon & Spa",
        timezone="America/New_York",
        currency="USD",
        tax_rate=Decimal("8.875"),
        pay_period_type=PayPeriodType.BIWEEKLY,
        pay_period_anchor=date(2027, 1, 4),
    )
    current_store.set(store.to_profile())


def find_real_route(method, url):
    path = url.partition("?")[0]
    return next(
        route for route in REAL_ROUTES if method in route.methods and route.path_regex.match(path)
    )


def list_objects(value):
    """Yield every JSON object in `value`, at any depth."""
    if isinstance(value, dict):
        yield value
        value = list(value.values())
    if isinstance(value, list):
        for item in value:
            yield from list_objects(item)


def is_served(fixture, served_objects):
    """A fixture may be served with more fields. A collection is served if its members are."""
    if isinstance(fixture, dict):
        if any(fixture.items() <= served.items() for served in served_objects):
            return True
        fixture = list(fixture.values())
    return isinstance(fixture, list) and all(is_served(item, served_objects) for item in fixture)


@pytest.mark.parametrize(
    ("role", "key"), [(role, key) for role, keys in RESPONSES_BY_ROLE.items() for key in keys]
)
def test_response_is_one_that_the_real_route_could_send(role, key):
    method, url = re.sub(r"\{\w+\}", str(uuid4()), key).split()
    route = find_real_route(method, url)
    body = {"username": FIXTURES["auth"][role]["username"]}

    response = client.request(method, url, json=body, headers={"Authorization": f"Bearer {role}"})

    assert response.status_code == (route.status_code or 200)
    schema = TypeAdapter(route.response_model)
    # The round trip exposes missing and unknown fields, which validation alone accepts.
    real_json = schema.dump_json(schema.validate_json(response.content or "null"), by_alias=True)
    assert json.loads(real_json) == RESPONSES_BY_ROLE[role][key]


@pytest.mark.parametrize("file_stem", sorted(FIXTURES))
def test_every_fixture_is_served_and_therefore_validated(file_stem):
    assert is_served(FIXTURES[file_stem], list(list_objects(RESPONSES_BY_ROLE)))


def test_unknown_username_gets_401():
    assert client.post("/auth/login", json={"username": "nobody"}).status_code == 401


def test_route_without_a_fixture_gets_404_that_names_it():
    response = client.post("/payroll/close")

    assert response.status_code == 404
    assert response.json()["message"] == "No fixture answers POST /payroll/close"


def test_report_is_served_as_csv():
    response = client.get("/reports/payments?format=csv")

    assert response.text == "Method,Collected,Share\r\nCard,4500.00,78.9\r\nCash,1200.00,21.1\r\n"


def test_socket_answers_the_token_and_then_each_ping():
    with client.websocket_connect("/events") as socket:
        socket.send_json({"token": "manager"})
        socket.send_json({"type": "ping"})

        assert [socket.receive_json(), socket.receive_json()] == [
            {"type": "ready"},
            {"type": "pong"},
        ]
