"""A request runs as many SQL statements in a busy store as in one with a single employee."""

from dataclasses import dataclass

import pytest
from sqlalchemy import event

from salonside.reports.schemas import ReportType
from tests.support.operations import OPERATIONS
from tests.support.pay import put_timecard
from tests.support.salon import (
    Person,
    Salon,
    build_line,
    build_receipt_body,
    create_id,
    read_json,
)

CLOSED_DATE = "2026-12-08"
UNCLOSED_DATE = "2026-12-22"
TODAY = "2027-01-08"
# Query strings that select another code path. Any other route is read without one.
QUERIES = {
    "/approvals": ["status=pending", "status=decided"],
    "/dashboard": ["period=payPeriod", f"period=payPeriod&date={CLOSED_DATE}"],
    "/pay-breakdown": ["period=payPeriod", f"period=payPeriod&date={CLOSED_DATE}"],
    "/payroll": ["", f"date={CLOSED_DATE}"],
    "/reports/{report_type}": ["preset=thisPayPeriod", "preset=lastMonth&format=csv"],
    "/shifts": ["startDate=2027-01-11&endDate=2027-01-17"],
    "/shifts/week": ["date=2027-01-11"],
}


@dataclass
class FilledStore:
    salon: Salon
    employee: Person
    products: list[dict]
    path_values: dict[str, str]


async def fill_store(salon, size):
    """Create `size` people and products, and `size` of every kind of record for each person."""
    products = [
        await salon.create_product(f"Oil {index}", product_type="retail", stock=9, min_price="80")
        for index in range(size)
    ]
    people = []
    for index in range(size):
        group = await salon.create_salary_group(f"Group {index}")
        people.append(await salon.create_employee(f"Stylist{index} Lee", group=group))
        rule = {"name": "Goal", "metric": "sales", "target": "50", "amount": "5"}
        rule = await post(salon.manager, "/bonus-rules", **rule, start=TODAY, end="2027-01-31")
        await post(salon.manager, "/messages", text="Hello team")
        await post(salon.manager, "/assistant", question="Who sold the most today?")
    for person in people:
        for index in range(size):
            receipt = await create_records(salon, person, products, index)
    await post(salon.manager, "/payroll/close", date=CLOSED_DATE)
    await post(salon.manager, "/shifts/publish", weekStart="2027-01-11")

    inbox = read_json(await salon.manager.client.get("/notifications"))
    path_values = {
        "approval_id": receipt["approvals"][0]["id"],
        "notification_id": inbox["items"][0]["id"],
        "photo_id": create_id(),
        "receipt_id": receipt["id"],
        "rule_id": rule["id"],
    }
    return FilledStore(salon, people[-1], products, path_values)


async def create_records(salon, person, products, index):
    """Return a receipt with a decided approval for each of `products`."""
    for day in (CLOSED_DATE, UNCLOSED_DATE, TODAY):
        start, end = f"{day}T1{index}:00", f"{day}T1{index}:45"
        entry = await salon.create_time_clock_entry(person, start, end)
        await salon.create_receipt(person, products[index], at=start)
    read_json(await put_timecard(salon.manager, entry, f"1{index}:05"))
    date = f"2027-01-1{index + 1}"
    times = {"date": date, "startTime": "09:00", "endTime": "17:00"}
    await post(salon.manager, "/shifts", userId=person.id, **times)
    await post(person, "/time-off", type="fullDay", date=date)

    await salon.create_receipt(person, products[index], unit_price="70.00")
    lines = [build_line(product, unit_price="70.00") for product in products]
    receipt = read_json(await salon.put_receipt(build_receipt_body(person, lines)))
    for approval in receipt["approvals"]:
        await post(salon.manager, f"/approvals/{approval['id']}/decision", decision="approved")
    return receipt


async def post(person, url, **body):
    return read_json(await person.client.post(url, json={"id": create_id()} | body))


@pytest.fixture
async def stores(create_salon):
    return [await fill_store(await create_salon(), size) for size in (1, 3)]


@pytest.fixture
def count_statements(app):
    statements = []

    def record_statement(statement, **_):
        statements.append(statement)

    async def count_request_statements(request):
        statements.clear()
        return (await request).status_code, len(statements)

    event.listen(
        app.state.engine.sync_engine, "before_cursor_execute", record_statement, named=True
    )
    yield count_request_statements
    event.remove(app.state.engine.sync_engine, "before_cursor_execute", record_statement)


async def count_read_statements(store, count_statements):
    """Return the status and statement count of every GET route, for every kind of caller."""
    clients = {
        "manager": store.salon.manager.client,
        "employee": store.employee.client,
        "register": store.salon.register,
    }
    counts = {}
    for path in (operation.path for operation in OPERATIONS if operation.method == "GET"):
        for report_type in ReportType if "report_type" in path else [None]:
            for query in QUERIES.get(path, [""]):
                url = f"{path}?{query}".format(**store.path_values, report_type=report_type)
                for role, client in clients.items():
                    counts[path, report_type, query, role] = await count_statements(client.get(url))
    return counts


async def count_write_statements(store, count_statements):
    """Return the status and statement count of each write whose rows grow with the store."""
    manager, employee = store.salon.manager.client, store.employee
    receipt_url = f"/receipts/{create_id()}"
    sale = build_receipt_body(employee, [build_line(product) for product in store.products])
    discounted_lines = [build_line(product, unit_price="70.00") for product in store.products]
    edit = build_receipt_body(employee, [build_line(product, 2) for product in store.products])
    rule = {"name": "All", "metric": "sales", "target": "1", "amount": "5"}
    rule |= {"id": create_id(), "start": CLOSED_DATE, "end": TODAY}
    group_id = read_json(await manager.get("/salary-groups"))["items"][0]["id"]
    pay_raise = {"hourlyRate": "30", "effectiveDate": CLOSED_DATE}
    register, next_week = store.salon.register, {"weekStart": "2027-01-18"}
    requests = {
        "sale": (register.put, f"/register{receipt_url}", sale),
        "sale below minimum": (
            register.put,
            f"/register/receipts/{create_id()}",
            build_receipt_body(employee, discounted_lines),
        ),
        "edit": (manager.put, receipt_url, edit | {"version": 1, "reason": "Two each"}),
        "void": (manager.post, f"{receipt_url}/void", {"reason": "Refunded"}),
        "copy week": (manager.post, "/shifts/copy-week", next_week),
        "publish week": (manager.post, "/shifts/publish", next_week),
        "close pay period": (manager.post, "/payroll/close", {"date": UNCLOSED_DATE}),
        "backdated raise": (manager.patch, f"/salary-groups/{group_id}", pay_raise),
        "backdated bonus rule": (manager.post, "/bonus-rules", rule),
        "message": (manager.post, "/messages", {"id": create_id(), "text": "Hello"}),
        "question": (manager.post, "/assistant", {"question": "Who sold the most this month?"}),
        "read all": (manager.post, "/notifications/read-all", None),
        "deactivation": (manager.patch, f"/employees/{employee.id}", {"active": False}),
    }
    return {
        name: await count_statements(send(url, json=body))
        for name, (send, url, body) in requests.items()
    }


async def test_read_routes_run_a_constant_number_of_statements(stores, count_statements):
    small_counts, busy_counts = [await count_read_statements(s, count_statements) for s in stores]

    paths = {key[0] for key in small_counts}
    served_paths = {key[0] for key, (status, _) in small_counts.items() if status == 200}
    assert paths - served_paths == {"/photos/{photo_id}"}
    assert busy_counts == small_counts


async def test_bulk_writes_run_a_constant_number_of_statements(stores, count_statements):
    small_counts, busy_counts = [await count_write_statements(s, count_statements) for s in stores]

    assert {status for status, _ in small_counts.values()} == {200, 204}
    assert busy_counts == small_counts
