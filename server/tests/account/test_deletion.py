import asyncio

import pytest

from tests.support.busy_store import create_history
from tests.support.pay import get_payroll
from tests.support.salon import read_json

PERSONAL_VALUES = ["Xiomara", "Quarrington", "xq.login", "555-0142", "Alder Lane", "xq@example.com"]


def dump_database(database):
    tables = database.execute("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
    rows = [
        row
        for (table,) in tables.fetchall()
        for (row,) in database.execute(f"SELECT {table}::text FROM {table}")
    ]
    return "\n".join(rows).casefold()


def find_values(database, values):
    dump = dump_database(database)
    return [value for value in values if value.casefold() in dump]


@pytest.fixture
async def employee_with_history(salon):
    group = await salon.create_salary_group()
    person = await salon.create_employee("Leah Voss", group=group)
    await create_history(salon, person)
    return person


@pytest.mark.parametrize("role", ["employee", "manager"])
async def test_database_keeps_no_personal_value(salon, database, role):
    person = await salon.create_employee(
        "Xiomara Quarrington",
        username="xq.login",
        role=role,
        group=await salon.create_salary_group(),
    )
    profile = {"phone": "555-0142", "address": "9 Alder Lane"}
    alert_email = {"alertEmail": "xq@example.com"} if role == "manager" else {}
    read_json(await person.client.patch("/me", json=profile | alert_email))
    await create_history(salon, person)
    for _ in range(5):
        await salon.post_login("xq.login", "9999")
    assert find_values(database, PERSONAL_VALUES[:5]) == PERSONAL_VALUES[:5]

    await person.client.delete("/me")

    assert find_values(database, [*PERSONAL_VALUES, f"device-{person.id}"]) == []


@pytest.mark.parametrize(
    "query",
    [
        "SELECT FROM photos WHERE user_id = %s",
        "SELECT FROM time_off_requests WHERE user_id = %s AND reason IS NOT NULL",
        "SELECT FROM time_off_requests WHERE user_id = %s AND status = 'pending'",
        "SELECT FROM shifts WHERE user_id = %s",
    ],
)
async def test_deletion_removes_what_is_personal_or_planned(employee_with_history, database, query):
    assert database.execute(query, [employee_with_history.id]).rowcount > 0

    await employee_with_history.client.delete("/me")

    assert database.execute(query, [employee_with_history.id]).rowcount == 0


async def test_pay_stays_under_a_label(manager, employee_with_history):
    [expected] = (await get_payroll(manager))["rows"]

    await employee_with_history.client.delete("/me")

    [row] = (await get_payroll(manager))["rows"]
    assert (row["person"]["name"], row["estimatedPay"]) == (
        "Former employee 1",
        expected["estimatedPay"],
    )


async def test_labels_are_numbered_in_order_of_deletion(salon, database):
    for name in ("Ann Bell", "Cy Dunn"):
        await (await salon.create_employee(name)).client.delete("/me")

    query = "SELECT name FROM users WHERE store_id = %s AND NOT active ORDER BY deleted_at"
    assert database.execute(query, [salon.id]).fetchall() == [
        ("Former employee 1",),
        ("Former employee 2",),
    ]


async def test_deletion_signs_out_every_device(salon, employee, open_socket):
    other_device = await salon.sign_in("maya")

    async with open_socket(other_device) as socket:
        await employee.client.delete("/me")

        assert await socket.wait_for_close_code() == 4410
    assert (await other_device.client.get("/me")).status_code == 401


async def test_username_can_be_used_again(salon, employee):
    await employee.client.delete("/me")

    assert (await salon.create_employee("Maya Lin")).id != employee.id


async def test_deleted_account_cannot_be_reactivated(manager, employee):
    await employee.client.delete("/me")

    response = await manager.client.patch(f"/employees/{employee.id}", json={"active": True})

    assert response.status_code == 404


async def test_last_manager_cannot_delete_their_account(manager):
    response = await manager.client.delete("/me")

    assert (response.status_code, response.json()["code"]) == (409, "last_manager")


async def test_only_one_of_two_managers_can_leave_at_once(salon, manager):
    second_manager = await salon.create_employee("Sam Okafor", role="manager")

    responses = await asyncio.gather(
        manager.client.delete("/me"), second_manager.client.delete("/me")
    )

    assert sorted(response.status_code for response in responses) == [204, 409]


async def test_token_of_a_deleted_account_reports_the_deletion(employee):
    await employee.client.delete("/me")

    response = await employee.client.get("/me")

    assert (response.status_code, response.json()["code"]) == (401, "account_deleted")


async def test_token_of_a_deactivated_account_reports_no_deletion(manager, employee):
    read_json(await manager.client.patch(f"/employees/{employee.id}", json={"active": False}))

    response = await employee.client.get("/me")

    assert (response.status_code, response.json()["code"]) == (401, "unauthorized")
