"""Raw SQL under each database role: the policies hold even where a query forgets its filter."""

import pytest
from psycopg.errors import InsufficientPrivilege

from tests.support.busy_store import create_history
from tests.support.database import connect_as
from tests.support.salon import create_id

EMPLOYEE = "salonside_employee"
MANAGER = "salonside_manager"


@pytest.fixture
async def history(salon, employee):
    await create_history(salon, employee)


def count_visible_rows(connection, store_id):
    """Return the number of rows of `store_id` in each table where the role sees any."""
    tables = connection.execute(
        "SELECT relname FROM pg_class"
        " WHERE relrowsecurity AND relname <> 'stores' AND has_table_privilege(oid, 'SELECT')"
    ).fetchall()
    counts = {
        table: connection.execute(f"SELECT FROM {table} WHERE store_id = %s", [store_id]).rowcount
        for (table,) in tables
    }
    return {table: count for table, count in counts.items() if count}


async def test_employee_role_sees_its_own_receipts(database_url, salon, employee, history):
    with connect_as(database_url, EMPLOYEE, salon.id, employee.id) as connection:
        assert connection.execute("SELECT FROM receipts").rowcount == 3


async def test_employee_role_sees_no_row_of_a_colleague(database_url, salon, history):
    colleague = await salon.create_employee("Jordan Lee")

    with connect_as(database_url, EMPLOYEE, salon.id, colleague.id) as connection:
        visible_rows = count_visible_rows(connection, salon.id)

    # Their own user row, and two facts that are the same for the whole store.
    assert visible_rows == {"users": 1, "bonus_rules": 1, "closed_pay_periods": 1}


async def test_employee_role_sees_only_published_shifts(database_url, salon, employee, history):
    with connect_as(database_url, EMPLOYEE, salon.id, employee.id) as connection:
        assert connection.execute("SELECT date::text FROM shifts").fetchall() == [("2027-01-12",)]


@pytest.mark.parametrize("role", [EMPLOYEE, MANAGER])
async def test_role_of_another_store_sees_nothing(
    database_url, salon, other_salon, employee, history, role
):
    with connect_as(database_url, role, other_salon.id, employee.id) as connection:
        assert count_visible_rows(connection, salon.id) == {}


async def test_role_without_a_store_sees_nothing(database_url, salon, history):
    with connect_as(database_url, MANAGER, "") as connection:
        assert count_visible_rows(connection, salon.id) == {}


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE users SET role = 'manager'",
        "UPDATE receipts SET status = 'completed'",
        "UPDATE salary_rates SET hourly_rate = 99",
        "UPDATE time_clock_entries SET clock_out = NULL",
        "SELECT FROM products",
        "SELECT FROM register_keys",
        "SELECT FROM login_sessions",
    ],
)
async def test_employee_role_is_denied(database_url, salon, employee, statement):
    with (
        connect_as(database_url, EMPLOYEE, salon.id, employee.id) as connection,
        pytest.raises(InsufficientPrivilege),
    ):
        connection.execute(statement)


async def test_manager_role_cannot_write_into_another_store(database_url, salon, other_salon):
    with (
        connect_as(database_url, MANAGER, salon.id) as connection,
        pytest.raises(InsufficientPrivilege, match="row-level security"),
    ):
        connection.execute(
            "INSERT INTO salary_groups (id, store_id, name) VALUES (%s, %s, 'Stylist')",
            [create_id(), other_salon.id],
        )
