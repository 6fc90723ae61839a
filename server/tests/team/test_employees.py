import asyncio

import pytest

from tests.support.salon import DEFAULT_PIN, create_id, read_json

NEW_EMPLOYEE = {"name": "Jordan Lee", "username": "jordan", "pin": "7391", "role": "employee"}


async def post_employee(salon, **values):
    body = {"id": create_id()} | NEW_EMPLOYEE | values
    return await salon.manager.client.post("/employees", json=body)


async def patch_employee(manager, person, **values):
    return await manager.client.patch(f"/employees/{person.id}", json=values)


async def get_roster(salon):
    items = read_json(await salon.manager.client.get("/employees"))["items"]
    return {item["username"]: item for item in items}


async def test_repeated_create_returns_the_same_employee(salon):
    employee_id = create_id()
    first = read_json(await post_employee(salon, id=employee_id))

    assert read_json(await post_employee(salon, id=employee_id)) == first


async def test_username_is_unique_whatever_its_letter_case(salon):
    response = await post_employee(salon, username=" DANA ")

    assert (response.status_code, list(response.json()["fields"])) == (409, ["username"])


@pytest.mark.parametrize("pin", ["0000", "1234"])
async def test_guessable_pin_is_refused_for_a_new_employee(salon, pin):
    response = await post_employee(salon, pin=pin)

    assert (response.status_code, list(response.json()["fields"])) == (422, ["pin"])


@pytest.mark.parametrize("pin", ["0000", "1234"])
async def test_guessable_pin_is_refused_in_a_reset(manager, employee, pin):
    assert (await patch_employee(manager, employee, pin=pin)).status_code == 422


async def test_salary_group_of_another_store_creates_nobody(salon, other_salon):
    group = await other_salon.create_salary_group()

    response = await post_employee(salon, salaryGroupId=group["id"])

    assert (response.status_code, list(response.json()["fields"])) == (422, ["salaryGroupId"])
    assert list(await get_roster(salon)) == ["dana"]


async def test_manager_cannot_edit_an_employee_of_another_store(other_salon, employee):
    assert (await patch_employee(other_salon.manager, employee, name="X")).status_code == 404


async def test_roster_shows_who_is_on_the_clock(salon, employee):
    await salon.create_time_clock_entry(employee, "2027-01-08T09:02")

    assert (await get_roster(salon))["maya"]["clockedInAt"] == "2027-01-08T09:02:00-05:00"


async def test_roster_shows_a_lock_only_while_it_lasts(salon, employee, travel_to):
    for _ in range(5):
        await salon.post_login("maya", "9999")
    assert (await get_roster(salon))["maya"]["lockedUntil"] is not None

    travel_to("2027-01-08T18:16")

    assert (await get_roster(salon))["maya"]["lockedUntil"] is None


async def test_pin_reset_lifts_the_lock(salon, manager, employee):
    for _ in range(5):
        await salon.post_login("maya", "9999")

    await patch_employee(manager, employee, pin="7391")

    assert (await salon.post_login("maya", "7391")).status_code == 200


@pytest.mark.parametrize("change", [{"pin": "7391"}, {"active": False}, {"role": "manager"}])
async def test_change_of_access_signs_the_person_out(manager, employee, open_socket, change):
    async with open_socket(employee) as socket:
        await patch_employee(manager, employee, **change)

        assert await socket.wait_for_close_code() == 4401
    assert (await employee.client.get("/me")).status_code == 401


async def test_saving_the_same_role_keeps_the_person_signed_in(manager, employee):
    await patch_employee(manager, employee, name="Maya Lin", role="employee", active=True)

    assert read_json(await employee.client.get("/me"))["name"] == "Maya Lin"


async def test_inactive_person_cannot_sign_in_until_reactivated(salon, manager, employee):
    await patch_employee(manager, employee, active=False)
    assert (await salon.post_login("maya", DEFAULT_PIN)).status_code == 401

    await patch_employee(manager, employee, active=True)

    assert (await salon.post_login("maya", DEFAULT_PIN)).status_code == 200


async def test_register_lists_only_active_people(salon, manager, employee):
    await patch_employee(manager, employee, active=False)

    items = read_json(await salon.register.get("/register/employees"))["items"]

    assert [item["username"] for item in items] == ["dana"]


async def test_deactivation_ends_the_open_time_clock_entry(salon, manager, employee):
    await salon.create_time_clock_entry(employee, "2027-01-08T09:00")

    assert read_json(await patch_employee(manager, employee, active=False))["clockedInAt"] is None


async def test_deactivation_removes_future_shifts_and_keeps_past_ones(manager, employee):
    for date in ["2027-01-07", "2027-01-12"]:
        shift = {"userId": employee.id, "date": date, "startTime": "09:00", "endTime": "17:00"}
        read_json(await manager.client.post("/shifts", json={"id": create_id()} | shift))

    await patch_employee(manager, employee, active=False)

    response = await manager.client.get("/shifts?startDate=2027-01-04&endDate=2027-01-17")
    assert [shift["start"][:10] for shift in read_json(response)["items"]] == ["2027-01-07"]


async def test_deactivation_cancels_pending_time_off(manager, employee):
    request = {"id": create_id(), "type": "fullDay", "date": "2027-01-15"}
    read_json(await employee.client.post("/time-off", json=request))

    await patch_employee(manager, employee, active=False)

    requests = read_json(await manager.client.get("/time-off"))["items"]
    assert [item["status"] for item in requests] == ["cancelled"]


@pytest.mark.parametrize("change", [{"active": False}, {"role": "employee"}])
async def test_last_manager_stays_an_active_manager(manager, change):
    response = await patch_employee(manager, manager, **change)

    assert (response.status_code, response.json()["code"]) == (409, "last_manager")


@pytest.mark.parametrize("change", [{"active": False}, {"role": "employee"}])
async def test_two_managers_cannot_remove_each_other_at_once(salon, manager, database, change):
    second_manager = await salon.create_employee("Sam Okafor", role="manager")

    await asyncio.gather(
        patch_employee(manager, second_manager, **change),
        patch_employee(second_manager, manager, **change),
    )

    query = "SELECT count(*) FROM users WHERE store_id = %s AND role = 'manager' AND active"
    assert database.execute(query, [salon.id]).fetchone() == (1,)
