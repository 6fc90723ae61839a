import asyncio
from uuid import uuid4

import pytest
from typer.testing import CliRunner

from salonside import cli
from salonside.main import create_production_app
from tests.support.salon import read_json

STORE_OPTIONS = {
    "name": "Juniper Salon & Spa",
    "timezone": "America/New_York",
    "currency": "USD",
    "tax-rate": "8.875",
    "pay-period-type": "biweekly",
    "pay-period-anchor": "2027-01-04",
    "manager-name": "Dana Reyes",
    "manager-username": "dana",
    "manager-pin": "7391",
}


@pytest.fixture(autouse=True)
def environment(monkeypatch, settings):
    monkeypatch.setenv("DATABASE_URL", settings.database_url)
    monkeypatch.setenv("SECRET_KEY", settings.secret_key.get_secret_value())
    monkeypatch.setenv("PIN_PEPPER", settings.pin_pepper.get_secret_value())
    monkeypatch.setenv("PIN_HASH_ROUNDS", "4")


async def run_cli(command, options, stdin=None):
    arguments = [f"--{name}={value}" for name, value in options.items() if value is not None]
    return await asyncio.to_thread(CliRunner().invoke, cli.app, [command, *arguments], stdin)


async def run_create_store(overrides=None, stdin=None):
    options = {"code": f"store-{uuid4().hex[:8]}"} | STORE_OPTIONS | (overrides or {})
    return options["code"], await run_cli("create-store", options, stdin)


async def post_login(salon, code, pin="7391"):
    body = {"storeCode": code, "username": "dana", "pin": pin}
    return await salon.anonymous.post("/auth/login", json=body)


async def test_create_store_prints_a_working_register_key(salon):
    _, result = await run_create_store()

    register = salon.create_client(result.stdout.removeprefix("Register key: ").strip())

    assert read_json(await register.get("/register/employees"))["items"][0]["role"] == "manager"


async def test_create_store_prompts_for_an_omitted_pin(salon):
    code, _ = await run_create_store({"manager-pin": None}, stdin="5820\n5820\n")

    assert (await post_login(salon, code, "5820")).status_code == 200


async def test_create_store_accepts_a_decimal_comma_and_any_letter_case(salon):
    options = {"tax-rate": "8,875", "timezone": "america/new_york", "currency": "usd"}

    code, _ = await run_create_store(options)

    store = read_json(await post_login(salon, code))["store"]
    assert [store[key] for key in ("taxRate", "timezone", "currency")] == [
        "8.875",
        "America/New_York",
        "USD",
    ]


@pytest.mark.parametrize(
    ("option", "value"),
    [
        ("manager-pin", "1234"),
        ("manager-pin", "0000"),
        ("timezone", "Mars/Base"),
        ("currency", "dollars"),
        ("tax-rate", "120"),
        ("pay-period-anchor", "01/04/2027"),
    ],
)
async def test_create_store_names_the_invalid_option(option, value):
    _, result = await run_create_store({option: value})

    assert result.exit_code != 0
    assert option in result.stderr


async def test_create_store_refuses_a_code_in_use(salon):
    _, result = await run_create_store({"code": salon.code.upper()})

    assert (result.exit_code, "already exists" in result.stderr) == (1, True)


async def test_reset_pin_replaces_the_pin(salon):
    await run_cli("reset-pin", {"code": salon.code, "username": "Dana", "pin": "5820"})

    assert (await salon.post_login("dana", "5820")).status_code == 200


async def test_rotate_register_key_revokes_the_old_key(salon):
    await run_cli("rotate-register-key", {"code": salon.code})

    assert (await salon.register.get("/register/products")).status_code == 401


async def test_list_crash_reports_prints_the_stack(salon):
    report = {"id": str(uuid4()), "installId": str(uuid4()), "errorName": "TypeError"}
    report |= {"stack": "at renderDashboard", "appVersion": "1.0.0"}
    report |= {"operatingSystem": "Android 16", "deviceModel": "Pixel 9"}
    await salon.anonymous.post("/crash-reports", json=report)

    assert "at renderDashboard" in (await run_cli("list-crash-reports", {"limit": 1000})).stdout


@pytest.mark.parametrize("name", ["DATABASE_URL", "SECRET_KEY", "PIN_PEPPER"])
def test_server_refuses_to_start_and_names_the_missing_setting(monkeypatch, capsys, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=r"^3$"):
        create_production_app()

    assert f"{name} is not set" in capsys.readouterr().err
