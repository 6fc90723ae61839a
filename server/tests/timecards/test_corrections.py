import pytest

from tests.support.notifications import list_notifications
from tests.support.pay import (
    get_dashboard,
    list_timecards,
    post_timecard,
    post_timecard_review,
    put_timecard,
    select_fields,
)
from tests.support.salon import create_id, read_json


@pytest.fixture
async def entry(salon, employee):
    return await salon.create_time_clock_entry(employee, "2027-01-08T09:00", "2027-01-08T17:00")


@pytest.fixture
def retry_entry(salon, employee, entry):
    return lambda: salon.put_time_clock_entry(
        employee, "2027-01-08T09:00", "2027-01-08T17:00", entry["id"]
    )


async def test_correction_changes_pay(employee, manager, entry):
    await put_timecard(manager, entry, "09:00", "15:00")

    assert (await get_dashboard(employee))["hourlyPay"] == "120.00"


async def test_original_times_survive_two_corrections(manager, entry):
    await put_timecard(manager, entry, "08:00", "15:00")

    timecard = read_json(await put_timecard(manager, entry, "08:30", "16:00"))

    assert select_fields(timecard, "originalClockIn", "originalClockOut") == {
        "originalClockIn": "2027-01-08T09:00:00-05:00",
        "originalClockOut": "2027-01-08T17:00:00-05:00",
    }


async def test_correction_records_its_actor_reason_and_previous_times(manager, entry):
    timecard = read_json(await put_timecard(manager, entry, "09:00", "15:00", reason="Left early"))

    [correction] = timecard["corrections"]
    assert correction["actor"]["name"] == "Dana Reyes"
    assert select_fields(correction, "action", "reason", "previousClockOut") == {
        "action": "corrected",
        "reason": "Left early",
        "previousClockOut": "2027-01-08T17:00:00-05:00",
    }


async def test_correction_notifies_the_employee(employee, manager, entry):
    await put_timecard(manager, entry, "09:00", "15:00", reason="Left early")

    [notification] = await list_notifications(employee, "timecardCorrected")
    assert select_fields(notification, "title", "body") == {
        "title": "Dana Reyes corrected your timecard",
        "body": "Fri, Jan 8, 9:00 AM – 3:00 PM · “Left early”",
    }


async def test_repeated_correction_is_recorded_once(manager, entry):
    await put_timecard(manager, entry, "09:00", "15:00")

    timecard = read_json(await put_timecard(manager, entry, "09:00", "15:00"))

    assert len(timecard["corrections"]) == 1


async def test_register_retry_does_not_undo_a_correction(manager, entry, retry_entry):
    await put_timecard(manager, entry, "08:00", "15:00")

    assert select_fields(read_json(await retry_entry()), "clockIn", "clockOut") == {
        "clockIn": "2027-01-08T08:00:00-05:00",
        "clockOut": "2027-01-08T15:00:00-05:00",
    }


async def test_register_retry_does_not_restore_a_deleted_entry(
    employee, manager, entry, retry_entry
):
    await post_timecard_review(manager, entry, "delete")

    assert read_json(await retry_entry())["isDeleted"] is True
    assert (await get_dashboard(employee))["workedMinutes"] == 0


async def test_first_clock_out_applies_after_a_corrected_clock_in(salon, employee, manager):
    entry = await salon.create_time_clock_entry(employee, "2027-01-08T09:00")
    await put_timecard(manager, entry, "08:00")

    await salon.put_time_clock_entry(employee, "2027-01-08T09:00", "2027-01-08T17:00", entry["id"])

    assert (await get_dashboard(employee))["workedMinutes"] == 540


async def test_late_clock_out_does_not_replace_that_of_a_manager(salon, employee, manager):
    entry = await salon.create_time_clock_entry(employee, "2027-01-08T09:00")
    await put_timecard(manager, entry, "09:00", "15:00")

    await salon.put_time_clock_entry(employee, "2027-01-08T09:00", "2027-01-08T14:00", entry["id"])

    assert (await get_dashboard(employee))["workedMinutes"] == 360


async def test_deleted_entry_stays_in_the_list(manager, entry):
    await post_timecard_review(manager, entry, "delete")

    timecards = await list_timecards(manager)

    assert [item["isDeleted"] for item in timecards["items"]] == [True]
    assert timecards["workedMinutes"] == 0


async def test_deleted_entry_cannot_be_corrected(manager, entry):
    await post_timecard_review(manager, entry, "delete")

    response = await put_timecard(manager, entry, "09:00", "15:00")

    assert (response.status_code, response.json()["code"]) == (409, "timecard_deleted")


async def test_end_time_before_start_time_is_on_the_next_day(employee, manager):
    timecard = read_json(await post_timecard(manager, employee, "2027-01-06", "22:00", "02:00"))

    assert timecard["clockOut"] == "2027-01-07T02:00:00-05:00"


async def test_repeated_addition_creates_one_entry(employee, manager):
    entry_id = create_id()
    await post_timecard(manager, employee, "2027-01-08", "09:00", "10:00", id=entry_id)

    read_json(await post_timecard(manager, employee, "2027-01-08", "09:00", "10:00", id=entry_id))

    assert (await get_dashboard(employee))["workedMinutes"] == 60


async def test_added_entry_cannot_overlap_another(employee, manager, entry):
    response = await post_timecard(manager, employee, "2027-01-08", "16:00", "17:30")

    assert (response.status_code, response.json()["code"]) == (409, "timecard_overlap")


@pytest.mark.parametrize(
    ("values", "expected_field"),
    [
        ({"start_time": "09:00", "end_time": "19:00"}, "endTime"),
        ({"start_time": "09:00", "end_time": "09:00"}, "endTime"),
        ({"start_time": "17:30"}, "startTime"),
        ({"start_time": "02:30", "end_time": "08:00", "date": "2026-03-08"}, "startTime"),
        ({"start_time": "08:00", "reason": "  "}, "reason"),
    ],
    ids=["future end", "no duration", "start after the kept end", "skipped hour", "blank reason"],
)
async def test_invalid_correction_names_the_field(manager, entry, values, expected_field):
    response = await put_timecard(manager, entry, **values)

    assert response.status_code == 422
    assert list(response.json()["fields"]) == [expected_field]


async def test_employee_cannot_correct_their_own_entry(employee, entry):
    assert (await put_timecard(employee, entry, "06:00", "17:00")).status_code == 403


async def test_manager_of_another_store_cannot_find_the_entry(other_salon, entry):
    assert (await put_timecard(other_salon.manager, entry, "06:00")).status_code == 404


async def test_employee_lists_only_their_own_entries(salon, employee, manager, entry):
    await salon.create_time_clock_entry(manager, "2027-01-08T09:00")

    assert [item["id"] for item in (await list_timecards(employee))["items"]] == [entry["id"]]


async def test_employee_cannot_list_the_entries_of_a_colleague(employee, manager):
    response = await employee.client.get("/timecards", params={"userId": manager.id})

    assert response.status_code == 403
