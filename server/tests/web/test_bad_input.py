"""No generated request, to any operation, ends in a server error."""

import json

import pytest

from tests.support.operations import OPERATIONS
from tests.support.salon import DEFAULT_PIN, build_line, create_id, read_json
from tests.web.bad_requests import generate_requests

OPERATIONS_WITH_INPUT = [
    operation
    for operation in OPERATIONS
    if {"parameters", "requestBody"} & set(operation.specification)
]


@pytest.fixture
async def known_values(salon, manager, employee):
    """Real ids and valid values, so that a request gets past validation and into its service."""

    async def create_record(client, url, **body):
        record_id = create_id()
        read_json(await client.post(url, json={"id": record_id} | body))
        return record_id

    product = await salon.create_product(min_price="80.00")
    pending_receipt = await salon.create_receipt(employee, product, unit_price="70.00")
    entry = await salon.create_time_clock_entry(employee, "2027-01-07T09:00", "2027-01-07T17:00")
    times = {"date": "2027-01-12", "startTime": "09:00", "endTime": "17:00"}
    rule = {"name": "Goal", "metric": "sales", "target": "500", "amount": "5"}
    window = {"start": "2027-01-01", "end": "2027-01-31"}
    return {
        "approval_id": pending_receipt["approvals"][0]["id"],
        "entry_id": entry["id"],
        "group_id": (await salon.create_salary_group("Senior"))["id"],
        "product_id": product["id"],
        "receipt_id": (await salon.create_receipt(employee, product))["id"],
        "request_id": await create_record(employee.client, "/time-off", type="hours", **times),
        "rule_id": await create_record(manager.client, "/bonus-rules", **rule, **window),
        "shift_id": await create_record(manager.client, "/shifts", userId=employee.id, **times),
        "user_id": employee.id,
        "employeeId": employee.id,
        "userId": employee.id,
        "storeCode": salon.code,
        "pin": DEFAULT_PIN,
        "oldPin": DEFAULT_PIN,
        "newPin": DEFAULT_PIN,
        "endTime": "17:00",
        "lines": [build_line(product)],
        "payments": [{"method": "card", "amount": "100.00"}],
    }


@pytest.mark.parametrize("operation", OPERATIONS_WITH_INPUT, ids=str)
async def test_bad_input_never_gives_a_server_error(salon, known_values, operation):
    client = salon.register if operation.is_for_register else salon.manager.client
    if operation.is_for_register:
        # Without an existing id, each request creates a record instead of conflicting with one.
        del known_values["receipt_id"], known_values["entry_id"]

    status_codes = set()
    for url, query, body in generate_requests(operation, known_values):
        response = await client.request(
            operation.method,
            url,
            params=query,
            content=json.dumps(body),
            headers={"Content-Type": "application/json"},
        )
        status_codes.add(response.status_code)

    assert max(status_codes, default=0) < 500


@pytest.mark.parametrize("content", [b"{", b"\xff\xfe", b"[" * 100_000, b"1" * 5000, b""], ids=len)
async def test_body_that_is_not_json_gets_422(salon, content):
    headers = {"Content-Type": "application/json"}

    response = await salon.anonymous.post("/auth/login", content=content, headers=headers)

    assert (response.status_code, list(response.json()["fields"])) == (422, ["body"])
