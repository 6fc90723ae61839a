import asyncio

import pytest

from tests.support.notifications import list_notifications
from tests.support.schedule import (
    create_shift,
    create_time_off,
    list_time_off,
    post_cancellation,
    post_decision,
    post_time_off,
)


async def test_full_day_request_is_pending_and_has_no_times(employee):
    request = await create_time_off(employee, "2027-03-17")

    assert (request["date"], request["status"]) == ("2027-03-17", "pending")
    assert (request["startTime"], request["endTime"]) == (None, None)


async def test_hours_request_keeps_its_wall_clock_times(employee):
    request = await create_time_off(employee, "2027-03-14", "14:00", "17:00")

    assert (request["startTime"], request["endTime"]) == ("14:00", "17:00")


@pytest.mark.parametrize("end_time", ["13:00", "14:00"])
async def test_end_must_be_after_start(employee, end_time):
    response = await post_time_off(employee, "2027-01-14", "14:00", end_time)

    assert response.json()["fields"] == {"endTime": "End time must be after start time"}


async def test_hours_request_needs_times(employee):
    response = await post_time_off(employee, type="hours")

    assert response.json()["fields"] == {"startTime": "Required when type is hours"}


async def test_past_date_is_rejected(employee):
    response = await post_time_off(employee, "2027-01-07")

    assert response.json()["fields"] == {"date": "Date cannot be in the past"}


async def test_store_date_is_not_past_after_utc_midnight(employee, travel_to):
    travel_to("2027-01-08T23:30")

    assert (await post_time_off(employee, "2027-01-08")).status_code == 200


@pytest.mark.parametrize(("length", "expected_status"), [(200, 200), (201, 422)])
async def test_reason_is_limited_to_200_characters(employee, length, expected_status):
    assert (await post_time_off(employee, reason="x" * length)).status_code == expected_status


async def test_managers_are_notified_without_the_reason(manager, employee):
    await create_time_off(employee, "2027-01-14", "14:00", "17:00", reason="Dentist")

    [notification] = await list_notifications(manager, "timeOffRequested")
    assert notification["title"] == "Maya Chen asked for time off"
    assert notification["body"] == "Thu, Jan 14, 2:00 PM – 5:00 PM"


async def test_repeated_request_creates_one_record(manager, employee):
    request = await create_time_off(employee)

    assert await create_time_off(employee, id=request["id"]) == request
    assert len(await list_notifications(manager, "timeOffRequested")) == 1


async def test_id_of_a_colleague_request_is_a_conflict(salon, employee):
    request = await create_time_off(await salon.create_employee("Jordan Lee"))

    assert (await post_time_off(employee, id=request["id"])).status_code == 409


async def test_overlap_error_names_the_active_request(employee):
    await create_time_off(employee, "2027-01-14")

    response = await post_time_off(employee, "2027-01-14", "14:00", "17:00")

    assert response.status_code == 409
    assert response.json()["message"] == "Overlaps the request for Thu, Jan 14, full day"


async def test_one_of_five_concurrent_overlapping_requests_is_created(employee):
    responses = await asyncio.gather(*(post_time_off(employee) for _ in range(5)))

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409, 409]


async def test_declined_date_can_be_requested_again(manager, employee):
    await post_decision(manager, await create_time_off(employee), "declined")

    assert (await post_time_off(employee)).status_code == 200


async def test_pending_request_can_be_cancelled(employee):
    await post_cancellation(employee, await create_time_off(employee))

    assert [request["status"] for request in await list_time_off(employee)] == ["cancelled"]


async def test_approved_request_cannot_be_cancelled(manager, employee):
    request = await create_time_off(employee)
    await post_decision(manager, request)

    response = await post_cancellation(employee, request)

    assert (response.status_code, response.json()["code"]) == (409, "time_off_not_pending")


async def test_colleague_cannot_cancel_a_request(salon, employee):
    request = await create_time_off(employee)

    response = await post_cancellation(await salon.create_employee("Jordan Lee"), request)

    assert response.status_code == 404


async def test_employee_lists_only_their_own_requests(salon, employee):
    await create_time_off(await salon.create_employee("Jordan Lee"))

    assert await list_time_off(employee) == []


async def test_conflicts_do_not_reveal_a_draft_shift(manager, employee):
    await create_shift(manager, employee)

    assert (await create_time_off(employee))["conflictingShifts"] == []


async def test_list_filters_by_status_and_date(manager, employee):
    for date in ["2027-01-20", "2027-01-31", "2027-02-01"]:
        await post_decision(manager, await create_time_off(employee, date))
    await create_time_off(employee, "2027-01-25")

    requests = await list_time_off(
        employee, status="approved", start_date="2027-01-21", end_date="2027-01-31"
    )

    assert [request["date"] for request in requests] == ["2027-01-31"]
