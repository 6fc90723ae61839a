"""Grants and row-level security policies, for use in revisions.

Each role gets one policy per table, holding all of its conditions: PostgreSQL ORs separate
policies, which leaks rows and defeats indexes. The sub-selects make each setting a constant
that an index can use.
"""

from dataclasses import dataclass

from alembic import op

EMPLOYEE_ROLE = "salonside_employee"
MANAGER_ROLE = "salonside_manager"

STORE_ID = "(SELECT nullif(current_setting('salonside.store_id', true), '')::uuid)"
USER_ID = "(SELECT nullif(current_setting('salonside.user_id', true), '')::uuid)"

READ = "SELECT"
APPEND = "SELECT, INSERT"
READ_WRITE = "SELECT, INSERT, UPDATE, DELETE"


@dataclass(frozen=True)
class Access:
    """`privileges` on the current store's rows that also meet `condition`."""

    privileges: str
    condition: str = "true"


def allow_own_rows(privileges: str, user_column: str = "user_id") -> Access:
    return Access(privileges, f"{user_column} = {USER_ID}")


def declare_store_dependency(table: str, user_column: str) -> None:
    """Tell the planner that a user implies a store.

    Every policy adds a store condition. Taken as independent of the user's, it shrinks the row
    estimate until sorting all of a person's rows looks cheaper than reading one page in order.
    """
    op.execute(
        f"CREATE STATISTICS {table}_store_dependency (dependencies)"
        f" ON {user_column}, store_id FROM {table}"
    )


def protect_table(
    table: str,
    *,
    manager: Access | None,
    employee: Access | None,
    store_column: str = "store_id",
) -> None:
    """Enable row-level security on `table`. A role whose access is None is denied every row."""
    op.execute(f"ALTER TABLE {table} ENABLE ROW LEVEL SECURITY")
    for role, access in ((MANAGER_ROLE, manager), (EMPLOYEE_ROLE, employee)):
        condition = f"{store_column} = {STORE_ID} AND {access.condition}" if access else "false"
        op.execute(f"CREATE POLICY {role} ON {table} TO {role} USING ({condition})")
        if access:
            op.execute(f"GRANT {access.privileges} ON {table} TO {role}")
