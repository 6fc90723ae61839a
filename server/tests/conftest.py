"""One database and one running app serve every test; each test has its own store."""

import asyncio
from contextlib import asynccontextmanager
from datetime import UTC, datetime

import psycopg
import pytest
import time_machine
import uvicorn
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings

from salonside.core.settings import Settings
from salonside.main import create_app
from tests.support.database import create_migrated_database
from tests.support.salon import Salon, to_timestamp
from tests.support.senders import RecordingEmailSender, RecordingPushSender
from tests.support.sockets import connect_event_socket

DEFAULT_LOCAL_TIME = "2027-01-08T18:00"  # A Friday.

hypothesis_settings.register_profile(
    "seeded", derandomize=True, deadline=None, suppress_health_check=[HealthCheck.too_slow]
)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def anyio_backend():
    return "asyncio"


@pytest.fixture(scope="session")
def database_url():
    with create_migrated_database() as url:
        yield url


@pytest.fixture(scope="session")
def settings(database_url):
    return Settings(
        database_url=database_url,
        secret_key="test-secret-key",
        pin_pepper="test-pin-pepper",
        pin_hash_rounds=4,
        run_jobs=False,
        public_url="https://salonside.example",
        smtp_sender="receipts@salonside.example",
    )


@pytest.fixture(scope="session")
async def running_server(settings):
    app = create_app(settings, RecordingEmailSender(), RecordingPushSender())
    server = uvicorn.Server(uvicorn.Config(app, host="127.0.0.1", port=0, log_config=None))
    task = asyncio.create_task(server.serve())
    while not (server.started or task.done()):  # noqa: ASYNC110 - uvicorn offers no event.
        await asyncio.sleep(0.01)
    yield server
    server.should_exit = True
    await task


@pytest.fixture(scope="session")
def app(running_server):
    return running_server.config.app


@pytest.fixture(scope="session")
def context(app):
    """The argument of every scheduled job."""
    return app.state.context


@pytest.fixture
def email_sender(context):
    context.email_sender.messages.clear()
    yield context.email_sender
    context.email_sender.error = None


@pytest.fixture
def database(database_url):
    """A raw SQL connection as the table owner."""
    with psycopg.connect(database_url, autocommit=True) as connection:
        yield connection


@pytest.fixture
def travel_to():
    """Set the clock, which keeps ticking, to a New York local time."""

    def parse_local_time(local_time):
        return datetime.fromisoformat(to_timestamp(local_time)).astimezone(UTC).timestamp()

    with time_machine.travel(parse_local_time(DEFAULT_LOCAL_TIME)) as traveller:
        yield lambda local_time: traveller.move_to(parse_local_time(local_time))


@pytest.fixture
def create_salon(app, travel_to):
    return lambda **store_values: Salon(app).set_up(**store_values)


@pytest.fixture
async def salon(create_salon):
    return await create_salon()


@pytest.fixture
async def other_salon(create_salon):
    return await create_salon(name="Other Salon")


@pytest.fixture
def manager(salon):
    return salon.manager


@pytest.fixture
async def employee(salon):
    """Maya Chen, paid 20.00 an hour and 10% commission."""
    return await salon.create_employee(group=await salon.create_salary_group())


@pytest.fixture(scope="session")
def socket_url(running_server):
    return f"ws://127.0.0.1:{running_server.servers[0].sockets[0].getsockname()[1]}/events"


@pytest.fixture
def open_socket(socket_url):
    @asynccontextmanager
    async def open_ready_socket(person):
        async with connect_event_socket(socket_url, person.token) as socket:
            await socket.receive_until("ready")
            yield socket

    return open_ready_socket
