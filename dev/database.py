"""Prepares the database that DATABASE_URL names: `python -m dev.database --help`."""

import asyncio
import hashlib
import sys
from typing import Annotated

import psycopg
import typer

from dev.postgres import (
    REPOSITORY_ROOT,
    connect_to_cluster,
    create_database_if_missing,
    drop_database,
    migrate_database,
    replace_database_name,
)
from dev.seed.steps import ALL_STEPS, BASE_STEPS, run_seed

TEMPLATE_SOURCES = ("server/migrations/**/*.py", "dev/seed/base/*.py", "dev/testLogins.json")
CONNECTION_ADVICE = """\
Start PostgreSQL, and give your user a role that may create databases and roles:

  sudo -u postgres createuser --createdb --createrole "$USER"

To use another server, set DATABASE_URL (for tests, TEST_DATABASE_URL) to
postgresql://user:password@host:5432/database."""

app = typer.Typer(add_completion=False, pretty_exceptions_enable=False, rich_markup_mode=None)
DatabaseUrl = Annotated[str, typer.Option(envvar="DATABASE_URL")]


def get_template_name() -> str:
    """Name the template after its sources, so that a change to them builds a new one."""
    paths = sorted(path for pattern in TEMPLATE_SOURCES for path in REPOSITORY_ROOT.glob(pattern))
    digest = hashlib.sha256(b"".join(path.read_bytes() for path in paths))
    return f"salonside_seed_{digest.hexdigest()[:12]}"


@app.command("prepare")
def prepare_database(database_url: DatabaseUrl, seed: bool = False) -> None:
    """Create the database if it is missing, and migrate it."""
    create_database_if_missing(database_url)
    migrate_database(database_url)
    if seed:
        asyncio.run(run_seed(database_url, ALL_STEPS))


@app.command("copy-seeded")
def copy_seeded_database(database_url: DatabaseUrl) -> None:
    """Create a seeded database, copying the sales history from a template that is kept."""
    template = get_template_name()
    template_url = replace_database_name(database_url, template)
    with connect_to_cluster(database_url) as connection:
        # PostgreSQL refuses to copy a database that a concurrent run is connected to.
        connection.execute("SELECT pg_advisory_lock(hashtext(%s))", [template])
        prepare_database(template_url)
        asyncio.run(run_seed(template_url, BASE_STEPS))
        create_database_if_missing(database_url, template)
    asyncio.run(run_seed(database_url, ALL_STEPS))


@app.command("drop")
def run_drop(database_url: DatabaseUrl) -> None:
    """Drop the database if it exists."""
    drop_database(database_url)


if __name__ == "__main__":
    try:
        app()
    except (psycopg.OperationalError, psycopg.errors.InsufficientPrivilege) as error:
        sys.exit(f"PostgreSQL is not usable: {str(error).strip()}\n\n{CONNECTION_ADVICE}")
