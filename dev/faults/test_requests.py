"""Limits and logs as a client and an operator see them, through uvicorn."""

import asyncio

import pytest

from dev.faults.polling import wait_until
from salonside.web.body_limit import MEGABYTE
from tests.support.salon import DEFAULT_PIN


async def read_status_code(api, request):
    """Send `request`, which may be incomplete, and return the status of the response."""
    reader, writer = await asyncio.open_connection(*api.address)
    writer.write(request.encode())
    status_line = await asyncio.wait_for(reader.readline(), 15)
    writer.close()
    return int(status_line.split()[1])


@pytest.mark.parametrize(
    ("request_line", "content_type", "byte_count"),
    [
        ("POST /auth/login", "application/json", MEGABYTE + 1),
        ("PUT /me/photo", "multipart/form-data; boundary=x", 11 * MEGABYTE),
    ],
)
async def test_oversized_body_gets_413_before_it_is_sent(
    api, salon, request_line, content_type, byte_count
):
    request = (
        f"{request_line} HTTP/1.1\r\nHost: test\r\nAuthorization: Bearer {salon.manager.token}\r\n"
        f"Content-Type: {content_type}\r\nContent-Length: {byte_count}\r\n\r\n"
    )

    assert await read_status_code(api, request) == 413


async def test_chunked_body_gets_413_before_it_ends(api, salon):
    request = "POST /auth/login HTTP/1.1\r\nHost: test\r\nTransfer-Encoding: chunked\r\n\r\n"
    chunk = f"{MEGABYTE + 1:x}\r\n{'x' * (MEGABYTE + 1)}\r\n"

    assert await read_status_code(api, request + chunk) == 413


async def test_log_line_has_the_request_id_of_its_response(salon, read_log):
    response = await salon.manager.client.get("/receipts", params={"customer": "Erin Walsh"})

    request_id = response.headers["x-request-id"]
    await wait_until(lambda: request_id in read_log())
    assert f"request_id={request_id} GET '/receipts' 200 " in read_log()


async def test_log_has_no_query_string(salon, read_log):
    response = await salon.manager.client.get("/receipts", params={"customer": "Walsh"})

    await wait_until(lambda: response.headers["x-request-id"] in read_log())
    assert "Walsh" not in read_log()


async def test_log_has_no_pin_from_rejected_requests(salon, read_log):
    await salon.post_login("nobody")
    await salon.anonymous.post("/auth/login", json={"pin": DEFAULT_PIN})
    await salon.register.post("/register/verify-pin", json={"username": 1, "pin": DEFAULT_PIN})
    await salon.manager.client.post("/me/pin", json={"oldPin": DEFAULT_PIN, "newPin": "1234"})

    await wait_until(lambda: "'/me/pin' 422" in read_log())
    assert f'"{DEFAULT_PIN}"' not in read_log()
