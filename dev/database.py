"""Creates, migrates and drops the database that DATABASE_URL names."""

import sys
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Annotated

import psycopg
import typer
from alembic import command
from alembic.config import Config
from psycopg.rows import TupleRow
from psycopg.sql import SQL, Identifier
from sqlalchemy import make_url

REPOSITORY_ROOT = Path(__file__).resolve().parents[1]
CONNECTION_ADVICE = """\
Start PostgreSQL, and give your user a role that may create databases and roles:

  sudo -u postgres createuser --createdb --createrole "$USER"

To use another server, set DATABASE_URL (for tests, TEST_DATABASE_URL) to
postgresql://user:password@host:5432/database."""

Connection = psycopg.Connection[TupleRow]
DatabaseUrl = Annotated[str, typer.Option(envvar="DATABASE_URL")]

app = typer.Typer(add_completion=False, pretty_exceptions_enable=False, rich_markup_mode=None)


@contextmanager
def explain_connection_errors() -> Iterator[None]:
    """Exit with advice instead of a traceback when PostgreSQL is down or refuses this user."""
    try:
        yield
    except (psycopg.OperationalError, psycopg.errors.InsufficientPrivilege) as error:
        sys.exit(f"PostgreSQL is not usable: {str(error).strip()}\n\n{CONNECTION_ADVICE}")


def get_database_name(database_url: str) -> str:
    name = make_url(database_url).database
    if not name:
        raise ValueError("DATABASE_URL must end with a database name")
    return name


def replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


def connect_to_cluster(database_url: str) -> Connection:
    return psycopg.connect(database_url, dbname="postgres", autocommit=True, connect_timeout=10)


def create_database_if_missing(database_url: str, template: str = "template0") -> None:
    name = get_database_name(database_url)
    with connect_to_cluster(database_url) as connection:
        if connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            return
        statement = SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE {}")
        connection.execute(statement.format(Identifier(name), Identifier(template)))


@app.command("prepare")
def prepare_database(database_url: DatabaseUrl) -> None:
    """Create the database if it is missing, and migrate it."""
    create_database_if_missing(database_url)
    config = Config(REPOSITORY_ROOT / "server/alembic.ini")
    config.attributes["database_url"] = database_url
    command.upgrade(config, "head")


@app.command("drop")
def drop_database(database_url: DatabaseUrl) -> None:
    """Drop the database if it exists."""
    name = Identifier(get_database_name(database_url))
    with connect_to_cluster(database_url) as connection:
        connection.execute(SQL("DROP DATABASE IF EXISTS {}").format(name))


if __name__ == "__main__":
    with explain_connection_errors():
        app()
