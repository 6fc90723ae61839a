import asyncio

from salonside.core import database


async def test_request_that_gets_no_connection_in_time_returns_503(app, salon, monkeypatch):
    monkeypatch.setattr(app.state, "checkout_limiter", asyncio.Semaphore(0))
    monkeypatch.setattr(database, "CHECKOUT_TIMEOUT_SECONDS", 0)

    response = await salon.anonymous.get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")
