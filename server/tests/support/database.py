"""Temporary databases on the PostgreSQL server that TEST_DATABASE_URL names."""

import os
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

import psycopg
from alembic import command
from alembic.config import Config
from sqlalchemy import make_url

ADMIN_DATABASE_URL = os.environ.get("TEST_DATABASE_URL", "postgresql:///postgres")


def create_alembic_config(database_url):
    config = Config(Path(__file__).parents[2] / "alembic.ini")
    config.attributes["database_url"] = database_url
    return config


@contextmanager
def create_migrated_database():
    name = f"salonside_test_{uuid4().hex}"
    url = make_url(ADMIN_DATABASE_URL).set(database=name).render_as_string(hide_password=False)
    with psycopg.connect(ADMIN_DATABASE_URL, autocommit=True) as connection:
        connection.execute(f"CREATE DATABASE {name} ENCODING 'UTF8' TEMPLATE template0")
        try:
            connection.execute(f"ALTER DATABASE {name} SET synchronous_commit = off")
            command.upgrade(create_alembic_config(url), "head")
            yield url
        finally:
            connection.execute(f"DROP DATABASE {name}")


@contextmanager
def connect_as(database_url, role, store_id, user_id=None):
    """Open a raw SQL connection under the same settings as an authenticated request."""
    with psycopg.connect(database_url, autocommit=True) as connection:
        connection.execute(
            "SELECT set_config('role', %s, false), set_config('salonside.store_id', %s, false),"
            " set_config('salonside.user_id', %s, false)",
            [role, store_id, user_id or ""],
        )
        yield connection
