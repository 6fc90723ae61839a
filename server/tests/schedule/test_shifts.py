import asyncio

import psycopg
import pytest

from tests.support.salon import create_id
from tests.support.schedule import create_shift, list_shifts, post_shift, put_shift


async def test_shift_times_carry_the_store_offset(manager, employee):
    shift = await create_shift(manager, employee, "2027-01-11", "09:00", "17:00")

    assert shift["start"] == "2027-01-11T09:00:00-05:00"
    assert shift["end"] == "2027-01-11T17:00:00-05:00"


async def test_overnight_shift_ends_on_the_next_day(manager, employee):
    shift = await create_shift(manager, employee, "2027-01-11", "22:00", "02:00")

    assert (shift["end"], shift["durationMinutes"]) == ("2027-01-12T02:00:00-05:00", 240)


@pytest.mark.parametrize(("date", "expected_minutes"), [("2027-03-13", 420), ("2027-11-06", 540)])
async def test_duration_across_daylight_saving_is_elapsed_time(
    manager, employee, date, expected_minutes
):
    shift = await create_shift(manager, employee, date, "23:00", "07:00")

    assert shift["durationMinutes"] == expected_minutes


async def test_shift_may_last_24_hours(manager, employee):
    shift = await create_shift(manager, employee, "2027-01-11", "09:00", "09:00")

    assert shift["durationMinutes"] == 1440


@pytest.mark.parametrize(
    "times", [("2027-11-06", "09:00", "09:00"), ("2027-03-14", "02:30", "03:00")]
)
async def test_duration_that_daylight_saving_puts_out_of_range_is_rejected(
    manager, employee, times
):
    response = await post_shift(manager, employee, *times)

    assert (response.status_code, list(response.json()["fields"])) == (422, ["endTime"])


async def test_blank_note_is_stored_as_null(manager, employee):
    assert (await create_shift(manager, employee, note="  "))["note"] is None


async def test_repeated_request_creates_one_shift(manager, employee):
    shift = await create_shift(manager, employee)

    assert await create_shift(manager, employee, id=shift["id"]) == shift
    assert await list_shifts(manager) == [shift]


async def test_overlap_error_names_the_existing_shift(manager, employee):
    shift = await create_shift(manager, employee, "2027-01-11", "09:00", "17:00")

    response = await post_shift(manager, employee, "2027-01-11", "16:00", "20:00")

    assert response.status_code == 409
    assert response.json() == {
        "code": "shift_overlap",
        "message": "Overlaps the shift on Mon, Jan 11, 9:00 AM – 5:00 PM",
        "shiftId": shift["id"],
    }


async def test_overnight_shift_blocks_the_next_morning(manager, employee):
    await create_shift(manager, employee, "2027-01-10", "22:00", "06:00")

    assert (await post_shift(manager, employee, "2027-01-11", "05:00", "09:00")).status_code == 409


async def test_adjacent_shifts_do_not_overlap(manager, employee):
    await create_shift(manager, employee, "2027-01-11", "09:00", "13:00")

    assert (await post_shift(manager, employee, "2027-01-11", "13:00", "17:00")).status_code == 200


async def test_one_of_ten_concurrent_overlapping_shifts_is_created(manager, employee):
    responses = await asyncio.gather(*(post_shift(manager, employee) for _ in range(10)))

    messages = [response.json()["message"] for response in responses if response.status_code == 409]
    assert messages == ["Overlaps the shift on Mon, Jan 11, 9:00 AM – 5:00 PM"] * 9
    assert len(await list_shifts(manager)) == 1


async def test_database_refuses_an_overlap_that_skips_the_api(manager, employee, database):
    await create_shift(manager, employee, "2027-01-11", "09:00", "13:00")
    shift = await create_shift(manager, employee, "2027-01-11", "13:00", "17:00")

    with pytest.raises(psycopg.errors.ExclusionViolation, match="shifts_no_overlap"):
        database.execute(
            "UPDATE shifts SET start_at = start_at - interval '1 minute' WHERE id = %s",
            [shift["id"]],
        )


async def test_edit_may_overlap_the_times_that_it_replaces(manager, employee):
    shift = await create_shift(manager, employee, "2027-01-11", "09:00", "17:00")

    await put_shift(manager, shift, start_time="10:00")

    assert [item["startTime"] for item in await list_shifts(manager)] == ["10:00"]


async def test_edit_onto_another_shift_changes_nothing(manager, employee):
    morning = await create_shift(manager, employee, "2027-01-11", "09:00", "12:00")
    evening = await create_shift(manager, employee, "2027-01-11", "16:00", "20:00")

    response = await put_shift(manager, evening, start_time="11:00")

    assert response.status_code == 409
    assert await list_shifts(manager) == [morning, evening]


async def test_edit_of_an_unknown_shift_is_not_found(manager, employee):
    shift = await create_shift(manager, employee)

    assert (await put_shift(manager, shift | {"id": create_id()})).status_code == 404


async def test_repeated_delete_succeeds(manager, employee):
    shift = await create_shift(manager, employee)
    await manager.client.delete(f"/shifts/{shift['id']}")

    response = await manager.client.delete(f"/shifts/{shift['id']}")

    assert (response.status_code, await list_shifts(manager)) == (204, [])


async def test_inactive_employee_cannot_be_scheduled(manager, employee, database):
    database.execute("UPDATE users SET active = false WHERE id = %s", [employee.id])

    response = await post_shift(manager, employee)

    assert response.json()["fields"] == {"userId": "Must be an active employee"}


async def test_employee_of_another_store_cannot_be_scheduled(other_salon, employee):
    response = await post_shift(other_salon.manager, employee)

    assert (response.status_code, list(response.json()["fields"])) == (422, ["userId"])


async def test_manager_of_another_store_cannot_delete_a_shift(other_salon, manager, employee):
    shift = await create_shift(manager, employee)

    await other_salon.manager.client.delete(f"/shifts/{shift['id']}")

    assert await list_shifts(manager) == [shift]


async def test_employee_cannot_create_a_shift(employee):
    assert (await post_shift(employee, employee)).status_code == 403


@pytest.mark.parametrize("end_date", ["2027-01-10", "2029-01-11"])
async def test_reversed_or_oversized_range_is_rejected(manager, end_date):
    query = {"startDate": "2027-01-11", "endDate": end_date}

    response = await manager.client.get("/shifts", params=query)

    assert response.json()["fields"] == {"endDate": "The range must cover 1 to 366 days"}
