"""Shifts and time off through the API. The default clock is Friday 8 January 2027."""

from tests.support.salon import create_id, read_json, to_json_body

NEXT_WEEK = "2027-01-11"


def build_shift_body(person, date=NEXT_WEEK, start_time="09:00", end_time="17:00", **values):
    times = to_json_body(date=date, start_time=start_time, end_time=end_time)
    return {"id": create_id(), "userId": person.id, **times, **values}


async def post_shift(manager, *args, **values):
    return await manager.client.post("/shifts", json=build_shift_body(*args, **values))


async def create_shift(manager, *args, **values):
    return read_json(await post_shift(manager, *args, **values))


async def put_shift(manager, shift, **changes):
    return await manager.client.put(f"/shifts/{shift['id']}", json=shift | to_json_body(**changes))


async def list_shifts(person, start_date="2027-01-01", end_date="2027-12-31"):
    query = {"startDate": start_date, "endDate": end_date}
    return read_json(await person.client.get("/shifts", params=query))["items"]


async def get_week(manager, date=NEXT_WEEK):
    return read_json(await manager.client.get("/shifts/week", params={"date": date}))


async def publish_week(manager, week_start=NEXT_WEEK):
    return read_json(await manager.client.post("/shifts/publish", json={"weekStart": week_start}))


async def copy_week(manager, week_start=NEXT_WEEK):
    return read_json(await manager.client.post("/shifts/copy-week", json={"weekStart": week_start}))


async def post_time_off(person, date=NEXT_WEEK, start_time=None, end_time=None, **values):
    body = to_json_body(date=date, start_time=start_time, end_time=end_time)
    body |= {"id": create_id(), "type": "hours" if start_time else "fullDay", **values}
    return await person.client.post("/time-off", json=body)


async def create_time_off(person, *args, **values):
    return read_json(await post_time_off(person, *args, **values))


async def post_decision(manager, request, decision="approved", **values):
    body = to_json_body(decision=decision, **values)
    return await manager.client.post(f"/time-off/{request['id']}/decision", json=body)


async def post_cancellation(person, request):
    return await person.client.post(f"/time-off/{request['id']}/cancel")


async def list_time_off(person, **query):
    return read_json(await person.client.get("/time-off", params=to_json_body(**query)))["items"]
