"""Operator commands: `python -m salonside.cli --help`."""

import asyncio
import json
from collections.abc import AsyncIterator, Coroutine
from contextlib import asynccontextmanager
from enum import StrEnum
from pathlib import Path
from typing import Annotated, NoReturn
from uuid import uuid4

import typer
from pydantic import TypeAdapter, ValidationError
from pydantic.alias_generators import to_snake
from sqlalchemy.exc import OperationalError, ProgrammingError
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from salonside.access.register_keys import rotate_register_key
from salonside.auth.pins import set_pin
from salonside.auth.schemas import NewPin
from salonside.core.database import create_database_engine, create_session_factory
from salonside.core.errors import ApiError, InvalidFieldError
from salonside.core.periods import PayPeriodType
from salonside.core.settings import Settings, SettingsError, load_settings
from salonside.core.text import normalize_identifier
from salonside.main import create_api
from salonside.models.users import Role, User
from salonside.operations.crash_reports import list_crash_reports
from salonside.stores.schemas import StoreCreate
from salonside.stores.service import create_store, get_store_by_code
from salonside.team.employees import create_employee
from salonside.team.schemas import EmployeeCreate

app = typer.Typer(add_completion=False, pretty_exceptions_enable=False, rich_markup_mode=None)


class Weekday(StrEnum):
    MONDAY = "monday"
    TUESDAY = "tuesday"
    WEDNESDAY = "wednesday"
    THURSDAY = "thursday"
    FRIDAY = "friday"
    SATURDAY = "saturday"
    SUNDAY = "sunday"


def validate_pin_option(pin: str) -> str:
    try:
        return TypeAdapter[str](NewPin).validate_python(pin.strip())
    except ValidationError:
        raise typer.BadParameter("A PIN is 4 digits, and not 0000 or 1234") from None


TextOption = Annotated[str, typer.Option()]
PinOption = Annotated[
    str,
    typer.Option(
        prompt=True, hide_input=True, confirmation_prompt=True, callback=validate_pin_option
    ),
]


@asynccontextmanager
async def open_transaction() -> AsyncIterator[tuple[AsyncSession, Settings]]:
    settings = load_settings()
    engine = create_database_engine(settings)
    try:
        async with create_session_factory(engine).begin() as session:
            yield session, settings
    finally:
        await engine.dispose()


def exit_with_error(message: str) -> NoReturn:
    typer.echo(f"Error: {message}", err=True)
    raise typer.Exit(1)


def run_command(command: Coroutine[None, None, str]) -> None:
    """Print the result of `command`, or its expected failure without a traceback."""
    try:
        typer.echo(asyncio.run(command))
    except (ApiError, SettingsError) as error:
        exit_with_error(str(error))
    except ValidationError as error:
        exit_with_error(
            "; ".join(
                f"{to_snake(str(detail['loc'][0])).replace('_', '-')}: {detail['msg']}"
                for detail in error.errors()
            )
        )
    except OperationalError as error:
        exit_with_error(f"Cannot connect to DATABASE_URL: {error.orig}")
    except ProgrammingError as error:
        exit_with_error(f"{error.orig}\nRun `alembic upgrade head` first.")


@app.command("create-store")
def run_create_store(
    code: TextOption,
    name: TextOption,
    timezone: TextOption,
    currency: TextOption,
    tax_rate: Annotated[str, typer.Option(help="Percent, such as 8.875")],
    pay_period_type: Annotated[PayPeriodType, typer.Option(case_sensitive=False)],
    pay_period_anchor: Annotated[str, typer.Option(help="First day of any period, YYYY-MM-DD")],
    manager_name: TextOption,
    manager_username: TextOption,
    manager_pin: PinOption,
    first_weekday: Annotated[Weekday, typer.Option(case_sensitive=False)] = Weekday.MONDAY,
) -> None:
    """Create a store with its first manager, and print its register key."""

    async def create_store_and_manager() -> str:
        store_values = StoreCreate.model_validate(
            {
                "code": code,
                "name": name,
                "timezone": timezone,
                "currency": currency,
                "tax_rate": tax_rate.replace(",", ".").rstrip(" %"),
                "first_weekday": list(Weekday).index(first_weekday),
                "pay_period_type": pay_period_type,
                "pay_period_anchor": pay_period_anchor,
            }
        )
        manager_values = EmployeeCreate(
            id=uuid4(),
            name=manager_name,
            username=manager_username,
            pin=manager_pin,
            role=Role.MANAGER,
        )
        async with open_transaction() as (session, settings):
            store = await create_store(session, store_values)
            await create_employee(session, settings, store, manager_values)
            return f"Register key: {await rotate_register_key(session, store.id)}"

    run_command(create_store_and_manager())


@app.command("reset-pin")
def run_reset_pin(code: TextOption, username: TextOption, pin: PinOption) -> None:
    """Set a user's PIN, lift their lock and sign them out everywhere."""

    async def reset_pin() -> str:
        async with open_transaction() as (session, settings):
            store = await get_store_by_code(session, code)
            statement = select(User).where(
                User.store_id == store.id, User.username == normalize_identifier(username)
            )
            user = (await session.exec(statement)).first()
            if user is None:
                raise InvalidFieldError("username", f"{store.code} has no user {username!r}")
            await set_pin(session, settings, user, pin)
            return f"PIN reset for {user.username}"

    run_command(reset_pin())


@app.command("rotate-register-key")
def run_rotate_register_key(code: TextOption) -> None:
    """Print a new register key. The old one stops working at once."""

    async def rotate_key() -> str:
        async with open_transaction() as (session, _):
            store = await get_store_by_code(session, code)
            return f"Register key: {await rotate_register_key(session, store.id)}"

    run_command(rotate_key())


@app.command("list-crash-reports")
def run_list_crash_reports(limit: Annotated[int, typer.Option(min=1, max=1000)] = 20) -> None:
    """Print the newest crash reports from the app."""

    async def format_crash_reports() -> str:
        async with open_transaction() as (session, _):
            reports = await list_crash_reports(session, limit)
        blocks = [
            f"{report.created_at:%Y-%m-%d %H:%M} UTC | {report.error_name} | {report.app_version}"
            f" | {report.operating_system} | {report.device_model} | install {report.install_id}"
            f"\n{report.stack}"
            for report in reports
        ]
        return "\n\n".join(blocks) or "No crash reports"

    run_command(format_crash_reports())


@app.command("export-openapi")
def run_export_openapi(output_path: Path) -> None:
    """Write the OpenAPI document. Needs no settings or database."""
    output_path.write_text(json.dumps(create_api().openapi(), indent=2) + "\n", encoding="utf-8")


if __name__ == "__main__":
    app()
