"""Walks every route. A new one is for managers only unless it is listed here."""

import re

from tests.support.operations import OPERATIONS
from tests.support.salon import create_id

PUBLIC_ROUTES = {
    "GET /health",
    "GET /links/approvals/{approval_id}",
    "POST /auth/login",
    "POST /crash-reports",
}
EMPLOYEE_ROUTE_PATTERN = re.compile(
    r"""
    \w+\ /(me|notifications|bonuses)(/.*)?
    | GET\ /(store|dashboard|pay-breakdown|photos/.*|shifts|shifts/upcoming|timecards)
    | GET\ /receipts(/\{receipt_id\})?
    | (GET|POST)\ /time-off
    | POST\ /time-off/\{request_id\}/cancel
    | POST\ /auth/logout
    """,
    re.VERBOSE,
)


async def list_routes_without_status(client, operations, expected_status):
    routes = []
    for operation in operations:
        url = re.sub(r"\{\w+\}", create_id(), operation.path)
        if (await client.request(operation.method, url, json={})).status_code != expected_status:
            routes.append(str(operation))
    return routes


def list_private_operations():
    return [operation for operation in OPERATIONS if str(operation) not in PUBLIC_ROUTES]


async def test_only_the_public_routes_accept_an_anonymous_caller(salon):
    routes = await list_routes_without_status(salon.anonymous, OPERATIONS, 401)

    assert set(routes) == PUBLIC_ROUTES


async def test_manager_routes_refuse_an_employee(employee):
    operations = [
        operation
        for operation in list_private_operations()
        if not operation.is_for_register and not EMPLOYEE_ROUTE_PATTERN.fullmatch(str(operation))
    ]

    assert len(operations) > 30
    assert await list_routes_without_status(employee.client, operations, 403) == []


async def test_register_routes_refuse_a_manager_token(manager):
    operations = [operation for operation in OPERATIONS if operation.is_for_register]

    assert await list_routes_without_status(manager.client, operations, 401) == []


async def test_app_routes_refuse_a_register_key(salon):
    operations = [item for item in list_private_operations() if not item.is_for_register]

    assert await list_routes_without_status(salon.register, operations, 401) == []
