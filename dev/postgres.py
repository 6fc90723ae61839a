"""Creates, migrates and drops development and test databases."""

from pathlib import Path

import psycopg
from alembic import command
from alembic.config import Config
from psycopg.rows import TupleRow
from psycopg.sql import SQL, Identifier
from sqlalchemy import make_url

REPOSITORY_ROOT = Path(__file__).resolve().parents[1]

Connection = psycopg.Connection[TupleRow]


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


def migrate_database(database_url: str) -> None:
    config = Config(REPOSITORY_ROOT / "server/alembic.ini")
    config.attributes["database_url"] = database_url
    command.upgrade(config, "head")


def drop_database(database_url: str) -> None:
    name = Identifier(get_database_name(database_url))
    with connect_to_cluster(database_url) as connection:
        connection.execute(SQL("DROP DATABASE IF EXISTS {}").format(name))
