"""The roles that row-level security applies to, and the extension for overlap constraints."""

import psycopg
from alembic import op
from alembic.util import CommandError
from sqlalchemy.exc import ProgrammingError

from migrations.row_security import EMPLOYEE_ROLE, MANAGER_ROLE

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gist")
    try:
        create_roles()
    except ProgrammingError as error:
        if not isinstance(error.orig, psycopg.errors.InsufficientPrivilege):
            raise
        raise CommandError(
            f"The role in DATABASE_URL must be a member of {EMPLOYEE_ROLE} and {MANAGER_ROLE}."
            ' See "Database" in docs/operating.md.'
        ) from error


def create_roles() -> None:
    # Roles belong to the cluster: an administrator or another database's migration may have
    # created them already, or may be doing so now.
    for role in (EMPLOYEE_ROLE, MANAGER_ROLE):
        op.execute(f"""
            DO $$ BEGIN
                IF to_regrole('{role}') IS NULL THEN
                    CREATE ROLE {role} NOLOGIN;
                END IF;
            EXCEPTION WHEN duplicate_object OR unique_violation THEN NULL;
            END $$
        """)
        op.execute(f"""
            DO $$ BEGIN
                IF NOT pg_has_role('{role}', 'USAGE') THEN
                    GRANT {role} TO CURRENT_USER;
                END IF;
            EXCEPTION WHEN unique_violation THEN NULL;
            END $$
        """)
