"""Properties of the migrated database as a whole."""

from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import NullPool, create_engine
from sqlmodel import SQLModel

from salonside.core.database import get_sqlalchemy_url


def test_migrations_match_the_models(database_url):
    with create_engine(
        get_sqlalchemy_url(database_url), poolclass=NullPool
    ).connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), SQLModel.metadata) == []


def test_every_store_table_has_row_level_security_and_one_policy_per_role(database):
    rows = database.execute("""
        SELECT relname, relrowsecurity, ARRAY(
            SELECT roles[1]::text FROM pg_policies WHERE tablename = relname ORDER BY 1
        )
        FROM pg_class JOIN pg_attribute ON attrelid = pg_class.oid
        WHERE relkind = 'r' AND (attname = 'store_id' OR relname = 'stores')
    """).fetchall()

    expected = (True, ["salonside_employee", "salonside_manager"])
    assert "receipts" in [row[0] for row in rows]
    assert [row[0] for row in rows if row[1:] != expected] == []


def test_tables_without_a_store_are_closed_to_both_roles(database):
    rows = database.execute("""
        SELECT DISTINCT table_name FROM information_schema.column_privileges
        WHERE grantee LIKE 'salonside%' AND table_name NOT IN (SELECT tablename FROM pg_policies)
    """).fetchall()

    assert rows == []
