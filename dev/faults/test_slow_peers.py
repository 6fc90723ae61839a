"""Each test holds a peer in its stalled state for as long as the other requests run."""

import asyncio
import json
import socket
import struct
import time
from contextlib import AsyncExitStack, asynccontextmanager, suppress

import pytest
from websockets.asyncio.client import connect

from dev.faults.polling import TIMEOUT_SECONDS, wait_until
from salonside.core.smtp import MAX_CONCURRENT_DELIVERIES
from tests.support.sockets import EventSocket

# More than the workers have database connections (20) or SMTP threads (16).
STALLED_PEER_COUNT = 50
SOCKET_BUFFER_BYTES = 2048
SEND_TIMEOUT_SECONDS = 2


@pytest.fixture
async def use_store(salon, open_socket):
    """Returns a function that signs in, rings a sale and waits for its event."""
    product = await salon.create_product()

    async def sign_in_and_sell():
        started_at = time.monotonic()
        manager = await salon.sign_in("dana")
        async with open_socket(manager) as events:
            await salon.create_receipt(manager, product)
            await events.receive_until("receipt.created")
        print(f"Sign-in, socket, sale and event: {time.monotonic() - started_at:.2f} s")

    await sign_in_and_sell()
    return sign_in_and_sell


def reset_connection(connection):
    """Drop `connection` with a TCP reset and no closing handshake."""
    tcp_socket = connection.transport.get_extra_info("socket")
    tcp_socket.setsockopt(socket.SOL_SOCKET, socket.SO_LINGER, struct.pack("ii", 1, 0))
    connection.transport.abort()


@asynccontextmanager
async def open_unread_socket(api, token):
    """Open a socket, and ping without reading until the server can write no more replies."""
    tcp_socket = socket.socket()
    for option in (socket.SO_RCVBUF, socket.SO_SNDBUF):
        tcp_socket.setsockopt(socket.SOL_SOCKET, option, SOCKET_BUFFER_BYTES)
    tcp_socket.connect(api.address)
    connection = await connect(api.socket_url, sock=tcp_socket, ping_interval=None)
    await connection.send(json.dumps({"token": token}))
    connection.transport.pause_reading()
    with suppress(TimeoutError):
        deadline = time.monotonic() + TIMEOUT_SECONDS
        while time.monotonic() < deadline:
            async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
                await connection.send("ping")
        pytest.fail(f"The server still accepted pings after {TIMEOUT_SECONDS} s")
    try:
        yield
    finally:
        reset_connection(connection)


async def test_hanging_smtp_server_delays_only_the_emails(salon, smtp_server, use_store):
    receipt = await salon.create_receipt(salon.manager, await salon.create_product("Perm"))
    path, body = f"/receipts/{receipt['id']}/email", {"email": "erin@example.com"}
    smtp_server.is_responsive.clear()
    emails = [
        asyncio.create_task(salon.manager.client.post(path, json=body, timeout=120))
        for _ in range(STALLED_PEER_COUNT)
    ]
    await wait_until(lambda: smtp_server.connection_count >= MAX_CONCURRENT_DELIVERIES)

    # The first round can overlap with the work that precedes each email's SMTP connection.
    for _ in range(3):
        await use_store()

    assert not any(email.done() for email in emails)
    smtp_server.is_responsive.set()
    assert {response.status_code for response in await asyncio.gather(*emails)} == {200}


async def test_socket_that_never_reads_delays_nobody(salon, api, use_store):
    async with open_unread_socket(api, salon.manager.token):
        # Several rounds, so that some reach the worker that holds the stalled socket.
        for _ in range(4):
            await use_store()


async def test_sockets_that_never_authenticate_delay_nobody_and_are_closed(api, use_store):
    async with AsyncExitStack() as stack:
        connections = [
            await stack.enter_async_context(connect(api.socket_url, proxy=None))
            for _ in range(STALLED_PEER_COUNT)
        ]

        await use_store()

        close_codes = {await EventSocket(each).wait_for_close_code() for each in connections}
    assert close_codes == {4408}


async def test_oversized_socket_message_closes_the_socket(salon, open_socket):
    async with open_socket(salon.manager) as events:
        await events.connection.send("x" * 4097)

        assert await events.wait_for_close_code() == 1009


@pytest.mark.parametrize("token_state", ["valid", "revoked"])
async def test_socket_that_vanishes_logs_no_error(salon, api, use_store, read_log, token_state):
    device = await salon.sign_in("dana")
    if token_state == "revoked":
        await device.client.post("/auth/logout")

    for _ in range(10):
        connection = await connect(api.socket_url, proxy=None)
        await connection.send(json.dumps({"token": device.token}))
        reset_connection(connection)
    await use_store()

    assert " ERROR " not in read_log()


async def test_client_that_vanishes_during_an_upload_logs_no_error(api, use_store, read_log):
    _, writer = await asyncio.open_connection(*api.address)
    writer.write(b"POST /crash-reports HTTP/1.1\r\nHost: test\r\nContent-Length: 100\r\n\r\n{")
    writer.close()

    await wait_until(lambda: "/crash-reports" in read_log())

    assert " ERROR " not in read_log()
