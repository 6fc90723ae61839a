"""Reading pay and managing timecards in tests."""

from tests.support.salon import create_id, read_json, to_json_body

# With the test salon's calendar, the pay period before the current one is 21 Dec – 3 Jan.
LAST_PERIOD_DAY = "2026-12-22"


def select_fields(body, *names):
    return {name: body[name] for name in names}


async def get_dashboard(person, period="today", **query):
    params = to_json_body(period=period, **query)
    return read_json(await person.client.get("/dashboard", params=params))


async def get_breakdown(person, period="today", **query):
    params = to_json_body(period=period, **query)
    return read_json(await person.client.get("/pay-breakdown", params=params))


async def get_payroll(manager, **query):
    return read_json(await manager.client.get("/payroll", params=query))


async def post_close_pay_period(manager, day=LAST_PERIOD_DAY):
    return await manager.client.post("/payroll/close", json={"date": day})


async def close_pay_period(manager, day=LAST_PERIOD_DAY):
    return read_json(await post_close_pay_period(manager, day))


async def list_timecards(manager, **query):
    return read_json(await manager.client.get("/timecards", params=to_json_body(**query)))


async def post_timecard(manager, person, day, start_time, end_time, **values):
    body = {"id": create_id(), "userId": person.id, "reason": "Forgot to clock in"}
    body |= to_json_body(date=day, start_time=start_time, end_time=end_time, **values)
    return await manager.client.post("/timecards", json=body)


async def put_timecard(manager, entry, start_time, end_time=None, **values):
    body = {"date": entry["clockIn"][:10], "reason": "Checked the camera"}
    body |= to_json_body(start_time=start_time, end_time=end_time, **values)
    return await manager.client.put(f"/timecards/{entry['id']}", json=body)


async def post_timecard_review(manager, entry, action, reason="Checked the camera"):
    """`action` is "confirm" or "delete"."""
    return await manager.client.post(f"/timecards/{entry['id']}/{action}", json={"reason": reason})


async def patch_rates(manager, group, **values):
    body = to_json_body(**values)
    return read_json(await manager.client.patch(f"/salary-groups/{group['id']}", json=body))
