"""Runs the migrations against DATABASE_URL, in one transaction."""

import os
import sys
from typing import Literal

from alembic import context
from sqlalchemy import NullPool, create_engine
from sqlmodel import AutoString, SQLModel, UTCDateTime

import salonside.models  # noqa: F401 - registers the tables that autogenerate compares.
from salonside.core.database import get_sqlalchemy_url


def render_column_type(kind: str, item: object, _: object) -> str | Literal[False]:
    """Write SQLAlchemy's own types, so that a revision does not depend on SQLModel."""
    if kind == "type" and isinstance(item, AutoString):
        return "sa.String()"
    if kind == "type" and isinstance(item, UTCDateTime):
        return "sa.DateTime(timezone=True)"
    return False


def run_migrations() -> None:
    database_url = context.config.attributes.get("database_url") or os.environ.get("DATABASE_URL")
    if not database_url:
        sys.exit("DATABASE_URL is not set")
    engine = create_engine(get_sqlalchemy_url(database_url), poolclass=NullPool)
    with engine.connect() as connection:
        context.configure(
            connection=connection,
            target_metadata=SQLModel.metadata,
            render_item=render_column_type,
        )
        with context.begin_transaction():
            context.run_migrations()


run_migrations()
