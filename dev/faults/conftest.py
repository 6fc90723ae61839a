"""One cluster and one server serve every test. Each test has its own store and its log checked."""

import re
from contextlib import asynccontextmanager

import pytest
from alembic import command
from httpx2 import AsyncClient, Limits

from dev.faults.api_process import run_api_process
from dev.faults.postgres_cluster import run_postgres_cluster
from salonside.core.senders import NullPushSender
from salonside.core.settings import Settings
from salonside.main import create_app
from tests.support.database import create_alembic_config
from tests.support.salon import DEFAULT_PIN, Salon
from tests.support.senders import RecordingEmailSender
from tests.support.smtp_server import run_smtp_server
from tests.support.sockets import connect_event_socket

APP_TIMEOUT_SECONDS = 15


class RemoteSalon(Salon):
    """Creates its store through `app`, and sends every request to the server at `base_url`."""

    def __init__(self, app, base_url):
        self.base_url = base_url
        self.tokens = []
        super().__init__(app)

    def create_client(self, token=None):
        if token:
            self.tokens.append(token)
        return AsyncClient(
            base_url=self.base_url,
            headers={"Authorization": f"Bearer {token}"} if token else {},
            timeout=APP_TIMEOUT_SECONDS,
            # A new connection for each request spreads them over the workers.
            limits=Limits(max_keepalive_connections=0),
            trust_env=False,
        )


@pytest.fixture(scope="session")
def anyio_backend():
    return "asyncio"


@pytest.fixture(scope="session")
def cluster():
    with run_postgres_cluster() as cluster:
        command.upgrade(create_alembic_config(cluster.database_url), "head")
        yield cluster


@pytest.fixture(scope="session")
def smtp_server():
    with run_smtp_server() as server:
        yield server


@pytest.fixture(scope="session")
def environment(cluster, smtp_server):
    return {
        "DATABASE_URL": cluster.database_url,
        "SECRET_KEY": "fault-test-secret-key",
        "PIN_PEPPER": "fault-test-pin-pepper",
        "PIN_HASH_ROUNDS": "4",
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(smtp_server.port),
        "SMTP_SENDER": "receipts@salonside.example",
        "SMTP_TIMEOUT_SECONDS": "120",
    }


@pytest.fixture(scope="session")
async def api(environment, tmp_path_factory):
    with run_api_process(environment, tmp_path_factory.mktemp("api") / "server.log") as api:
        await api.wait_for_workers()
        yield api


@pytest.fixture
def read_log(api):
    """Returns what the server has logged since this test began."""
    start_index = len(api.read_log())
    return lambda: api.read_log()[start_index:]


@pytest.fixture
async def salon(api, environment, read_log):
    settings = Settings(**{name.lower(): value for name, value in environment.items()})
    app = create_app(settings, RecordingEmailSender(), NullPushSender())
    salon = await RemoteSalon(app, api.url).set_up()
    await app.state.engine.dispose()
    yield salon
    check_log(read_log(), [*salon.tokens, environment["SECRET_KEY"], environment["PIN_PEPPER"]])


def check_log(log, secrets):
    assert "Traceback" not in log, log[log.find("Traceback") :][:20_000]
    assert [secret for secret in secrets if secret in log] == []
    # The same digits may occur inside an id or as a process id.
    assert re.findall(rf"(?<![\w\[-]){DEFAULT_PIN}(?![\w.-])", log) == []


@pytest.fixture
def open_socket(api):
    @asynccontextmanager
    async def open_ready_socket(person):
        async with connect_event_socket(api.socket_url, person.token) as socket:
            await socket.receive_until("ready")
            yield socket

    return open_ready_socket
