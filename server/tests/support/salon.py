"""A store of the test's own, filled through the API."""

from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from uuid import uuid4
from zoneinfo import ZoneInfo

from httpx2 import ASGITransport, AsyncClient
from pydantic.alias_generators import to_camel

from salonside.access.register_keys import rotate_register_key
from salonside.stores.schemas import StoreCreate
from salonside.stores.service import create_store
from salonside.team.employees import create_employee
from salonside.team.schemas import EmployeeCreate

DEFAULT_PIN = "4826"
DEFAULT_TIMEZONE = "America/New_York"


def create_id():
    return str(uuid4())


def to_timestamp(local_time):
    """Add New York's offset to a local time such as "2027-01-08T09:00"."""
    return datetime.fromisoformat(local_time).replace(tzinfo=ZoneInfo(DEFAULT_TIMEZONE)).isoformat()


def to_json_body(**values):
    return {to_camel(key): value for key, value in values.items()}


def read_json(response):
    """Return the body of a response that must have succeeded."""
    assert response.is_success, f"{response.status_code} {response.text}"
    return response.json()


def build_line(product, qty=1, unit_price=None):
    return {"productId": product["id"], "qty": qty, "unitPrice": unit_price or product["price"]}


def build_receipt_body(employee, lines, *, at=None, **values):
    """Return a register body. Unless `payments` is given, one card pays the untaxed total."""
    subtotal = sum(line["qty"] * Decimal(line["unitPrice"]) for line in lines)
    total = subtotal - Decimal(values.get("discount", 0))
    body = {"employeeId": employee.id, "lines": lines}
    body["payments"] = [{"method": "card", "amount": str(total)}]
    if at:
        body["createdAt"] = to_timestamp(at)
    return body | to_json_body(**values)


@dataclass
class Person:
    id: str
    username: str
    token: str
    client: AsyncClient


class Salon:
    """Has the manager Dana Reyes, biweekly periods from Monday 4 January 2027, and no tax."""

    def __init__(self, app):
        self.app = app
        self.code = f"salon-{uuid4().hex[:12]}"
        self.anonymous = self.create_client()

    async def set_up(self, **store_values):
        defaults = {
            "code": self.code,
            "name": "Juniper Salon & Spa",
            "timezone": DEFAULT_TIMEZONE,
            "currency": "USD",
            "tax_rate": "0",
            "pay_period_type": "biweekly",
            "pay_period_anchor": "2027-01-04",
        }
        manager = EmployeeCreate(
            id=uuid4(), name="Dana Reyes", username="dana", pin=DEFAULT_PIN, role="manager"
        )
        context = self.app.state.context
        async with context.session_factory.begin() as session:
            self.store = await create_store(session, StoreCreate(**defaults | store_values))
            await create_employee(session, context.settings, self.store, manager)
            self.register_key = await rotate_register_key(session, self.store.id)
        self.id = str(self.store.id)
        self.register = self.create_client(self.register_key)
        self.manager = await self.sign_in("dana")
        return self

    def create_client(self, token=None):
        # The store code serves as the client address, so tests share no rate limit.
        return AsyncClient(
            transport=ASGITransport(self.app, client=(self.code, 0)),
            base_url="http://testserver",
            headers={"Authorization": f"Bearer {token}"} if token else {},
        )

    async def post_login(self, username, pin=DEFAULT_PIN):
        body = {"storeCode": self.code, "username": username, "pin": pin}
        return await self.anonymous.post("/auth/login", json=body)

    async def sign_in(self, username, pin=DEFAULT_PIN):
        login = read_json(await self.post_login(username, pin))
        token = login["token"]
        return Person(login["user"]["id"], username, token, self.create_client(token))

    async def create_employee(self, name="Maya Chen", *, role="employee", group=None, **values):
        """Return a signed-in person, whose username is their first name unless one is given."""
        body = {"id": create_id(), "name": name, "username": name.split()[0].lower()}
        body |= {"pin": DEFAULT_PIN, "role": role, "salaryGroupId": group and group["id"]}
        body |= to_json_body(**values)
        read_json(await self.manager.client.post("/employees", json=body))
        return await self.sign_in(body["username"], body["pin"])

    async def create_salary_group(self, name="Stylist", *, hourly_rate="20", commission_pct="10"):
        body = to_json_body(
            id=create_id(), name=name, hourly_rate=hourly_rate, commission_pct=commission_pct
        )
        return read_json(await self.manager.client.post("/salary-groups", json=body))

    async def create_product(self, name="Haircut", **values):
        body = {"name": name, "category": "Hair", "productType": "service", "price": "100.00"}
        body |= {"minPrice": "0", "cost": "0", "taxable": True, "commissionable": True}
        body |= {"active": True, **to_json_body(**values)}
        return read_json(await self.manager.client.put(f"/products/{create_id()}", json=body))

    async def get_stock(self, product):
        products = read_json(await self.manager.client.get("/products"))["items"]
        return next(item["stock"] for item in products if item["id"] == product["id"])

    async def put_receipt(self, body, receipt_id=None):
        return await self.register.put(f"/register/receipts/{receipt_id or create_id()}", json=body)

    async def create_receipt(self, employee, product, *, qty=1, unit_price=None, **values):
        """Ring one line. `at` is a local time; other keywords are fields of the body."""
        body = build_receipt_body(employee, [build_line(product, qty, unit_price)], **values)
        return read_json(await self.put_receipt(body))

    async def put_time_clock_entry(self, employee, clock_in, clock_out=None, entry_id=None):
        body = {"employeeId": employee.id, "clockIn": to_timestamp(clock_in)}
        if clock_out:
            body["clockOut"] = to_timestamp(clock_out)
        return await self.register.put(f"/register/time-clock/{entry_id or create_id()}", json=body)

    async def create_time_clock_entry(self, employee, clock_in, clock_out=None):
        return read_json(await self.put_time_clock_entry(employee, clock_in, clock_out))
