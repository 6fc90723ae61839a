import asyncio
import time
from contextlib import asynccontextmanager

from dev.faults.polling import TIMEOUT_SECONDS, wait_until
from tests.support.sockets import connect_event_socket

REQUEST_COUNT = 20


async def send_requests(salon):
    """Return the responses of enough concurrent requests to reach every worker."""
    return await asyncio.gather(*(salon.manager.client.get("/today") for _ in range(REQUEST_COUNT)))


@asynccontextmanager
async def stop_database(cluster, salon):
    """Stop PostgreSQL inside the block. Leaving it waits until requests succeed again."""
    await asyncio.to_thread(cluster.stop, "fast")
    try:
        yield
    finally:
        await asyncio.to_thread(cluster.start)
        started_at = time.monotonic()
        async with asyncio.timeout(TIMEOUT_SECONDS):
            while not all(response.is_success for response in await send_requests(salon)):
                pass
        print(f"Recovered {time.monotonic() - started_at:.2f} s after PostgreSQL started")


async def test_requests_get_503_while_the_database_is_down(cluster, salon):
    async with stop_database(cluster, salon):
        responses = await send_requests(salon)

    print(f"Slowest 503: {max(response.elapsed.total_seconds() for response in responses):.2f} s")
    assert {(response.status_code, response.json()["code"]) for response in responses} == {
        (503, "database_unavailable")
    }


async def test_health_check_fails_while_the_database_is_down(cluster, salon):
    async with stop_database(cluster, salon):
        response = await salon.anonymous.get("/health")

    assert response.status_code == 503


async def test_same_workers_serve_requests_after_a_restart(cluster, salon, api):
    worker_pids = api.list_worker_pids()

    async with stop_database(cluster, salon):
        pass

    assert (await salon.manager.client.get("/today")).status_code == 200
    assert api.list_worker_pids() == worker_pids


async def test_open_socket_resyncs_and_then_receives_events(cluster, salon, open_socket, read_log):
    async with open_socket(salon.manager) as socket:
        async with stop_database(cluster, salon):
            # Each worker's job has now failed, which discards the worker's stale connections.
            await wait_until(lambda: read_log().count("push_new_notifications") >= 4)
        await socket.receive_until("resync")
        product = await salon.create_product()

        events = await socket.receive_until("product.updated")

    assert events[-1]["id"] == product["id"]


async def test_new_socket_is_told_to_try_again_later(cluster, salon, api):
    async with (
        stop_database(cluster, salon),
        connect_event_socket(api.socket_url, salon.manager.token) as socket,
    ):
        assert await socket.wait_for_close_code() == 1013


async def test_each_failure_during_an_outage_is_logged_on_one_line(cluster, salon, read_log):
    async with stop_database(cluster, salon):
        await send_requests(salon)
        await wait_until(lambda: read_log().count("push_new_notifications") >= 4)

    assert [line for line in read_log().splitlines() if "request_id=" not in line] == []
