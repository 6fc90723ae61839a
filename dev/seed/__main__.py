"""Creates, migrates and seeds the database that DATABASE_URL names: `python -m dev.seed`."""

import asyncio
import hashlib

import typer

from dev.database import (
    REPOSITORY_ROOT,
    DatabaseUrl,
    connect_to_cluster,
    create_database_if_missing,
    explain_connection_errors,
    prepare_database,
    replace_database_name,
)
from dev.seed.steps import ALL_STEPS, BASE_STEPS, run_seed

TEMPLATE_SOURCES = ("server/migrations/**/*.py", "dev/seed/base/*.py", "dev/testLogins.json")

app = typer.Typer(add_completion=False, pretty_exceptions_enable=False, rich_markup_mode=None)


def get_template_name() -> str:
    """Name the template after its sources, so that a change to them builds a new one."""
    paths = sorted(path for pattern in TEMPLATE_SOURCES for path in REPOSITORY_ROOT.glob(pattern))
    digest = hashlib.sha256(b"".join(path.read_bytes() for path in paths))
    return f"salonside_seed_{digest.hexdigest()[:12]}"


def copy_template(database_url: str) -> None:
    template = get_template_name()
    template_url = replace_database_name(database_url, template)
    with connect_to_cluster(database_url) as connection:
        # PostgreSQL refuses to copy a database that a concurrent run is connected to.
        connection.execute("SELECT pg_advisory_lock(hashtext(%s))", [template])
        prepare_database(template_url)
        asyncio.run(run_seed(template_url, BASE_STEPS))
        create_database_if_missing(database_url, template)


@app.command()
def seed_database(database_url: DatabaseUrl, from_template: bool = False) -> None:
    """With --from-template, copy the sales history from a database that is kept between runs."""
    with explain_connection_errors():
        if from_template:
            copy_template(database_url)
        else:
            prepare_database(database_url)
        asyncio.run(run_seed(database_url, ALL_STEPS))


app()
