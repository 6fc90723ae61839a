import asyncio

from websockets.asyncio.client import connect

from salonside.realtime import routes
from tests.support.schedule import create_time_off, post_decision
from tests.support.sockets import EventSocket, connect_event_socket


async def publish_marker(salon):
    """Send an event to the whole store. Earlier events, if any, arrive before it."""
    await salon.manager.client.patch("/store", json={"name": "Renamed"})


async def test_manager_receives_the_id_of_a_changed_record(salon, manager, open_socket):
    async with open_socket(manager) as socket:
        product = await salon.create_product()

        events = await socket.receive_until("product.updated")

    assert events[-1] == {"type": "product.updated", "id": product["id"]}


async def test_manager_receives_an_under_minimum_sale(salon, manager, employee, open_socket):
    product = await salon.create_product(price="100.00", min_price="80.00")

    async with open_socket(manager) as socket:
        receipt = await salon.create_receipt(employee, product, unit_price="70.00")

        events = await socket.receive_until("approval.created")

    assert events[-1] == {"type": "approval.created", "id": receipt["approvals"][0]["id"]}


async def test_employee_receives_the_answer_to_their_time_off(manager, employee, open_socket):
    request = await create_time_off(employee)

    async with open_socket(employee) as socket:
        await post_decision(manager, request)

        events = await socket.receive_until("timeoff.answered")

    assert events[-1] == {"type": "timeoff.answered", "id": request["id"]}


async def test_employee_does_not_receive_manager_events(salon, employee, open_socket):
    async with open_socket(employee) as socket:
        await salon.create_product()
        await publish_marker(salon)

        assert await socket.receive_until("store.updated") == [{"type": "store.updated"}]


async def test_events_do_not_cross_stores(salon, other_salon, manager, open_socket):
    async with open_socket(manager) as socket:
        await other_salon.create_product()
        await publish_marker(salon)

        assert await socket.receive_until("store.updated") == [{"type": "store.updated"}]


async def test_ping_gets_pong(manager, open_socket):
    async with open_socket(manager) as socket:
        await socket.connection.send('{"type": "ping"}')

        assert await socket.receive_event() == {"type": "pong"}


async def test_invalid_token_closes_the_socket(socket_url):
    async with connect_event_socket(socket_url, "invalid") as socket:
        assert await socket.wait_for_close_code() == 4401


async def test_socket_that_never_authenticates_is_closed(socket_url, monkeypatch):
    monkeypatch.setattr(routes, "AUTHENTICATION_TIMEOUT_SECONDS", 0.05)

    async with connect(socket_url, proxy=None) as connection:
        assert await EventSocket(connection).wait_for_close_code() == 4408


async def test_logout_closes_the_socket_of_that_device(manager, open_socket):
    async with open_socket(manager) as socket:
        await manager.client.post("/auth/logout")

        assert await socket.wait_for_close_code() == 4401


async def test_logout_keeps_the_socket_of_another_device(salon, manager, open_socket):
    other_device = await salon.sign_in("dana")
    async with open_socket(manager) as socket:
        await other_device.client.post("/auth/logout")
        await publish_marker(salon)

        assert await socket.receive_event() == {"type": "store.updated"}


async def test_clients_resync_after_the_listener_reconnects(manager, open_socket, database):
    async with open_socket(manager) as socket:
        await asyncio.to_thread(
            database.execute,
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
            " WHERE datname = current_database() AND application_name = 'salonside-listener'",
        )

        assert await socket.receive_event() == {"type": "resync"}
