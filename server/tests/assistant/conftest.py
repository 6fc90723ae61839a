from dataclasses import dataclass
from threading import Thread

import pytest

from tests.assistant.mock_model_server import MockModelServer
from tests.support.salon import Person


@pytest.fixture
def model_server():
    with MockModelServer() as server:
        Thread(target=server.serve_forever, args=(0.01,)).start()
        yield server
        server.shutdown_event.set()
        server.shutdown()


@dataclass
class Team:
    maya: Person
    luis: Person
    haircut: dict
    oil: dict


@pytest.fixture
async def team(salon, employee):
    """Three sales and 14 hours from Monday 4 to Friday 8 January, and one sale the week before."""
    group = await salon.create_salary_group("Junior", hourly_rate="15", commission_pct="5")
    luis = await salon.create_employee("Luis Ortega", group=group)
    haircut = await salon.create_product("Haircut", price="100.00", cost="5.00")
    oil = await salon.create_product(
        "Argan Oil", category="Hair care", product_type="retail", price="30.00", cost="12", stock=7
    )
    await salon.create_receipt(employee, haircut, qty=2, at="2026-12-29T10:00")
    await salon.create_receipt(
        employee,
        haircut,
        qty=2,
        at="2027-01-05T10:00",
        discount="20.00",
        payments=[{"method": "card", "amount": "180.00", "tip": "25.00"}],
    )
    await salon.create_receipt(employee, oil, at="2027-01-06T11:00")
    await salon.create_receipt(
        luis,
        oil,
        qty=3,
        at="2027-01-08T12:00",
        tax="7.20",
        payments=[{"method": "cash", "amount": "97.20", "tip": "10.00"}],
    )
    await salon.create_time_clock_entry(employee, "2027-01-05T09:00", "2027-01-05T16:50")
    await salon.create_time_clock_entry(luis, "2027-01-08T09:00", "2027-01-08T15:10")
    return Team(employee, luis, haircut, oil)
