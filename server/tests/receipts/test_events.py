from tests.support.notifications import list_notifications
from tests.support.receipts import post_void, put_edit


async def receive_until_marker(salon, socket):
    """Return the events before a store update, which reaches everyone in the store."""
    await salon.manager.client.patch("/store", json={"name": "Renamed"})
    events = await socket.receive_until("store.updated")
    return events[:-1]


async def test_sale_reaches_its_employee_and_the_managers(
    salon, manager, employee, balayage, open_socket
):
    async with open_socket(employee) as employee_socket, open_socket(manager) as manager_socket:
        receipt = await salon.create_receipt(employee, balayage)

        for socket in (employee_socket, manager_socket):
            assert (await socket.receive_until("receipt.created"))[-1]["id"] == receipt["id"]


async def test_employees_socket_never_carries_a_colleagues_sale(
    salon, manager, employee, shampoo, balayage, open_socket
):
    jordan = await salon.create_employee("Jordan Lee")
    async with open_socket(jordan) as socket:
        await post_void(manager, await salon.create_receipt(employee, shampoo))
        await salon.create_receipt(employee, balayage, unit_price="100.00")

        assert await receive_until_marker(salon, socket) == []


async def test_sale_never_reaches_another_store(salon, other_salon, employee, shampoo, open_socket):
    async with open_socket(other_salon.manager) as socket:
        await salon.create_receipt(employee, shampoo)

        assert await receive_until_marker(other_salon, socket) == []


async def test_employee_who_loses_a_sale_is_told(salon, manager, employee, balayage, open_socket):
    receipt = await salon.create_receipt(employee, balayage)
    async with open_socket(employee) as socket:
        await put_edit(manager, receipt, employee_id=manager.id)

        assert (await socket.receive_until("receipt.updated"))[-1]["id"] == receipt["id"]


async def test_only_managers_are_notified_of_a_sale(salon, manager, employee, shampoo):
    await salon.create_receipt(employee, shampoo)

    [notification] = await list_notifications(manager)
    assert notification["title"] == "New sale by Maya Chen"
    assert notification["body"] == "$20.00 · Receipt #1"
    assert await list_notifications(employee) == []
