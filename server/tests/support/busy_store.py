"""Gives one person a row in nearly every table, for tests that inspect the whole database."""

from io import BytesIO

from PIL import Image

from tests.support.pay import close_pay_period, put_timecard
from tests.support.salon import create_id, read_json


async def create_history(salon, person):
    """`person` must be in a salary group."""
    await _create_profile_history(person)
    await _create_pay_history(salon, person)
    await _create_schedule_history(salon.manager, person)
    message = {"id": create_id(), "text": "Hello team"}
    read_json(await salon.manager.client.post("/messages", json=message))


async def _create_profile_history(person):
    photo = BytesIO()
    Image.new("RGB", (8, 8)).save(photo, "JPEG")
    read_json(await person.client.put("/me/photo", files={"photo": photo.getvalue()}))
    await person.client.put("/me/device-token", json={"token": f"device-{person.id}"})
    await person.client.put("/me/notification-preferences/shiftReminder", json={"enabled": False})


async def _create_pay_history(salon, person):
    manager = salon.manager
    product = await salon.create_product(min_price="80.00")
    rule = {"id": create_id(), "name": "Goal", "metric": "sales", "target": "50", "amount": "5"}
    rule |= {"start": "2026-12-01", "end": "2027-01-31"}
    read_json(await manager.client.post("/bonus-rules", json=rule))
    entry = await salon.create_time_clock_entry(person, "2026-12-22T09:00", "2026-12-22T17:00")
    read_json(await put_timecard(manager, entry, "09:30"))
    paid_receipt = await salon.create_receipt(person, product, at="2026-12-22T12:00")
    await salon.create_receipt(person, product)
    discounted_receipt = await salon.create_receipt(person, product, unit_price="70.00")
    approval_url = f"/approvals/{discounted_receipt['approvals'][0]['id']}/decision"
    read_json(await manager.client.post(approval_url, json={"decision": "approved"}))
    await close_pay_period(manager)
    void_url = f"/receipts/{paid_receipt['id']}/void"
    read_json(await manager.client.post(void_url, json={"reason": "Refunded"}))


async def _create_schedule_history(manager, person):
    for date in ("2027-01-12", "2027-01-19"):
        shift = {"userId": person.id, "date": date, "startTime": "09:00", "endTime": "17:00"}
        read_json(await manager.client.post("/shifts", json={"id": create_id()} | shift))
    read_json(await manager.client.post("/shifts/publish", json={"weekStart": "2027-01-11"}))
    request = {"id": create_id(), "type": "fullDay", "date": "2027-01-15", "reason": "Root canal"}
    read_json(await person.client.post("/time-off", json=request))
