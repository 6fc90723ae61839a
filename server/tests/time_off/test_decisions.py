import asyncio

import pytest

from tests.support.notifications import list_notifications
from tests.support.salon import read_json
from tests.support.schedule import (
    create_shift,
    create_time_off,
    list_shifts,
    list_time_off,
    post_cancellation,
    post_decision,
    publish_week,
)


async def list_pending(manager):
    return read_json(await manager.client.get("/time-off/pending"))["items"]


async def test_inbox_lists_pending_requests_earliest_first(manager, employee):
    await create_time_off(employee, "2027-01-20")
    await create_time_off(employee, "2027-01-12")
    await post_decision(manager, await create_time_off(employee, "2027-01-15"))

    assert [item["date"] for item in await list_pending(manager)] == ["2027-01-12", "2027-01-20"]


async def test_decision_marks_the_request_notification_as_read(manager, employee):
    await post_decision(manager, await create_time_off(employee, "2027-01-15"))

    [notification] = await list_notifications(manager, "timeOffRequested")
    assert notification["readAt"] is not None


async def test_cancellation_marks_the_request_notification_as_read(manager, employee):
    await post_cancellation(employee, await create_time_off(employee, "2027-01-15"))

    [notification] = await list_notifications(manager, "timeOffRequested")
    assert notification["readAt"] is not None


async def test_decided_filter_omits_pending_and_cancelled_requests(manager, employee):
    await create_time_off(employee, "2027-01-20")
    await post_cancellation(employee, await create_time_off(employee, "2027-01-21"))
    await post_decision(manager, await create_time_off(employee, "2027-01-22"), "declined")

    assert [item["date"] for item in await list_time_off(manager, decided=True)] == ["2027-01-22"]


async def test_inbox_shows_only_the_shifts_that_a_request_overlaps(manager, employee):
    await create_shift(manager, employee, "2027-01-14", "09:00", "14:00")
    shift = await create_shift(manager, employee, "2027-01-14", "16:00", "20:00")
    await create_time_off(employee, "2027-01-14", "14:00", "17:00")

    assert (await list_pending(manager))[0]["conflictingShifts"] == [shift]


async def test_full_day_conflicts_with_the_previous_overnight_shift(manager, employee):
    shift = await create_shift(manager, employee, "2027-01-13", "22:00", "02:00")
    await create_time_off(employee, "2027-01-14")

    assert (await list_pending(manager))[0]["conflictingShifts"] == [shift]


@pytest.mark.parametrize(
    ("decision", "expected_title"),
    [("approved", "Time off approved"), ("declined", "Time off declined")],
)
async def test_decision_notifies_the_employee(manager, employee, decision, expected_title):
    await post_decision(manager, await create_time_off(employee, "2027-01-14"), decision)

    [notification] = await list_notifications(employee, "timeOffAnswered")
    assert notification["title"] == expected_title
    assert notification["body"] == "Thu, Jan 14, full day"


async def test_employee_sees_who_decided(manager, employee):
    await post_decision(manager, await create_time_off(employee))

    [request] = await list_time_off(employee)
    assert (request["status"], request["decidedByName"]) == ("approved", "Dana Reyes")


async def test_approval_keeps_the_conflicting_shift_by_default(manager, employee):
    shift = await create_shift(manager, employee)

    await post_decision(manager, await create_time_off(employee))

    assert await list_shifts(manager) == [shift]


async def test_approval_removes_only_named_shifts_that_conflict(manager, employee):
    conflicting_shift = await create_shift(manager, employee, "2027-01-11")
    other_shift = await create_shift(manager, employee, "2027-01-12")
    request = await create_time_off(employee, "2027-01-11")

    await post_decision(
        manager, request, remove_shift_ids=[conflicting_shift["id"], other_shift["id"]]
    )

    assert await list_shifts(manager) == [other_shift]


async def test_removing_a_published_shift_notifies_the_employee(manager, employee):
    shift = await create_shift(manager, employee)
    await publish_week(manager)

    await post_decision(manager, await create_time_off(employee), remove_shift_ids=[shift["id"]])

    [notification] = await list_notifications(employee, "shiftChanged")
    assert notification["title"] == "Shift removed"


async def test_decline_removes_no_shift(manager, employee):
    shift = await create_shift(manager, employee)
    request = await create_time_off(employee)

    await post_decision(manager, request, "declined", remove_shift_ids=[shift["id"]])

    assert await list_shifts(manager) == [shift]


async def test_second_decision_names_the_first_manager(salon, manager, employee):
    other_manager = await salon.create_employee("Sam Ito", role="manager")
    request = await create_time_off(employee)
    await post_decision(manager, request)

    response = await post_decision(other_manager, request, "declined")

    assert response.status_code == 409
    assert response.json()["message"] == "Already decided by Dana Reyes"


async def test_one_of_two_concurrent_decisions_is_accepted(manager, employee):
    request = await create_time_off(employee)

    responses = await asyncio.gather(
        post_decision(manager, request), post_decision(manager, request, "declined")
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_cancelled_request_cannot_be_decided(manager, employee):
    request = await create_time_off(employee)
    await post_cancellation(employee, request)

    assert (await post_decision(manager, request)).json()["code"] == "time_off_not_pending"


async def test_employee_cannot_decide(employee):
    assert (await post_decision(employee, await create_time_off(employee))).status_code == 403


async def test_manager_of_another_store_cannot_decide(other_salon, employee):
    request = await create_time_off(employee)

    assert (await post_decision(other_salon.manager, request)).status_code == 404
