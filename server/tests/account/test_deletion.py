import asyncio

import pytest

from tests.support.busy_store import create_history
from tests.support.pay import get_payroll, put_timecard
from tests.support.salon import create_id, read_json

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


async def test_text_that_a_manager_typed_keeps_none_of_their_details(salon, employee, database):
    author = await salon.create_employee("Xiomara Quarrington", role="manager")
    await author.client.patch("/me", json={"phone": "+1 (212) 555-0142"})
    text = "Ask xiomara, +1 (212) 555-0142"
    product = await salon.create_product(min_price="80.00")
    receipt = await salon.create_receipt(employee, product, unit_price="70.00")
    entry = await salon.create_time_clock_entry(employee, "2027-01-07T09:00", "2027-01-07T17:00")
    decision_url = f"/approvals/{receipt['approvals'][0]['id']}/decision"
    read_json(await author.client.post(decision_url, json={"decision": "approved", "note": text}))
    read_json(await author.client.post(f"/receipts/{receipt['id']}/void", json={"reason": text}))
    read_json(await author.client.post("/messages", json={"id": create_id(), "text": text}))
    read_json(await put_timecard(author, entry, "09:30", reason=text))

    await author.client.delete("/me")

    assert find_values(database, PERSONAL_VALUES) == []


async def test_message_of_a_deleted_manager_keeps_its_other_words(salon, manager):
    author = await salon.create_employee("Ann Bell", role="manager")
    message = {"id": create_id(), "text": "Annual party on Friday. Ann Bell"}
    read_json(await author.client.post("/messages", json=message))

    await author.client.delete("/me")

    [item] = read_json(await manager.client.get("/messages"))["items"]
    assert item["text"] == "Annual party on Friday. [removed]"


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
