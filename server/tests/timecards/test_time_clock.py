from tests.support.salon import create_id, read_json


async def test_timestamps_are_truncated_to_the_minute(salon, employee):
    entry = await salon.create_time_clock_entry(
        employee, "2027-01-08T09:00:59", "2027-01-08T17:00:01"
    )

    assert entry["clockIn"] == "2027-01-08T09:00:00-05:00"
    assert entry["clockOut"] == "2027-01-08T17:00:00-05:00"


async def test_retry_of_the_clock_in_keeps_the_clock_out(salon, employee):
    entry = await salon.create_time_clock_entry(employee, "2027-01-08T09:00")
    await salon.put_time_clock_entry(employee, "2027-01-08T09:00", "2027-01-08T17:00", entry["id"])

    response = await salon.put_time_clock_entry(employee, "2027-01-08T09:00", None, entry["id"])

    assert read_json(response)["clockOut"] == "2027-01-08T17:00:00-05:00"


async def test_second_clock_out_at_another_time_is_a_conflict(salon, employee):
    entry = await salon.create_time_clock_entry(employee, "2027-01-08T09:00", "2027-01-08T17:00")

    response = await salon.put_time_clock_entry(
        employee, "2027-01-08T09:00", "2027-01-08T17:30", entry["id"]
    )

    assert response.status_code == 409
    assert list(response.json()["fields"]) == ["clockOut"]


async def test_entry_cannot_move_to_another_person(salon, employee, manager):
    entry = await salon.create_time_clock_entry(employee, "2027-01-08T09:00")

    response = await salon.put_time_clock_entry(manager, "2027-01-08T09:00", None, entry["id"])

    assert response.status_code == 409
    assert list(response.json()["fields"]) == ["employeeId"]


async def test_overlapping_entries_are_a_conflict(salon, employee):
    await salon.create_time_clock_entry(employee, "2027-01-08T09:00", "2027-01-08T13:00")

    response = await salon.put_time_clock_entry(employee, "2027-01-08T12:59", "2027-01-08T17:00")

    assert response.status_code == 409
    assert response.json()["code"] == "timecard_overlap"


async def test_entry_may_start_when_another_ends(salon, employee):
    await salon.create_time_clock_entry(employee, "2027-01-08T09:00", "2027-01-08T13:00")

    response = await salon.put_time_clock_entry(employee, "2027-01-08T13:00", "2027-01-08T17:00")

    assert response.status_code == 200


async def test_clock_out_before_clock_in_is_rejected(salon, employee):
    response = await salon.put_time_clock_entry(employee, "2027-01-08T09:00", "2027-01-08T08:59")

    assert response.status_code == 422
    assert list(response.json()["fields"]) == ["clockOut"]


async def test_clock_in_over_five_minutes_in_the_future_is_rejected(salon, employee):
    response = await salon.put_time_clock_entry(employee, "2027-01-08T18:06")

    assert response.status_code == 422
    assert list(response.json()["fields"]) == ["clockIn"]


async def test_employee_of_another_store_is_rejected(salon, other_salon):
    response = await salon.put_time_clock_entry(other_salon.manager, "2027-01-08T09:00")

    assert response.status_code == 422
    assert list(response.json()["fields"]) == ["employeeId"]


async def test_entry_id_of_another_store_is_a_conflict(salon, employee, other_salon):
    entry_id = create_id()
    await other_salon.put_time_clock_entry(other_salon.manager, "2027-01-08T09:00", None, entry_id)

    response = await salon.put_time_clock_entry(employee, "2027-01-08T09:00", None, entry_id)

    assert response.status_code == 409


async def test_new_clock_in_ends_and_flags_the_open_entry(salon, employee):
    entry = await salon.create_time_clock_entry(employee, "2027-01-08T09:00")

    await salon.create_time_clock_entry(employee, "2027-01-08T13:00")

    retry = await salon.put_time_clock_entry(employee, "2027-01-08T09:00", None, entry["id"])
    assert read_json(retry)["clockOut"] == "2027-01-08T13:00:00-05:00"
    assert read_json(retry)["isFlagged"] is True


async def test_late_clock_out_replaces_the_end_set_by_a_new_clock_in(salon, employee):
    entry = await salon.create_time_clock_entry(employee, "2027-01-08T09:00")
    await salon.create_time_clock_entry(employee, "2027-01-08T13:00")

    response = await salon.put_time_clock_entry(
        employee, "2027-01-08T09:00", "2027-01-08T12:00", entry["id"]
    )

    assert read_json(response)["clockOut"] == "2027-01-08T12:00:00-05:00"


async def test_inactive_person_cannot_clock_in(salon, employee, manager):
    await manager.client.patch(f"/employees/{employee.id}", json={"active": False})

    response = await salon.put_time_clock_entry(employee, "2027-01-08T09:00")

    assert response.status_code == 422
    assert list(response.json()["fields"]) == ["employeeId"]


async def test_finished_entry_of_an_inactive_person_is_accepted(salon, employee, manager):
    await manager.client.patch(f"/employees/{employee.id}", json={"active": False})

    response = await salon.put_time_clock_entry(employee, "2027-01-08T09:00", "2027-01-08T12:00")

    assert response.status_code == 200
