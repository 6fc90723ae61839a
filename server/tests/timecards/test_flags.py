import asyncio

from salonside.timecards.flags import flag_overlong_entries
from tests.support.notifications import list_notifications
from tests.support.pay import list_timecards, post_timecard_review, put_timecard
from tests.support.salon import read_json


async def test_job_notifies_the_employee_and_managers(salon, employee, manager, context):
    await salon.create_time_clock_entry(employee, "2027-01-08T01:59")

    await flag_overlong_entries(context)

    [employee_notification] = await list_notifications(employee, "timecardFlagged")
    [manager_notification] = await list_notifications(manager, "timecardFlagged")
    assert employee_notification["title"] == "Did you miss a clock-out?"
    assert manager_notification["title"] == "Maya Chen may have missed a clock-out"


async def test_concurrent_jobs_notify_once(salon, employee, context):
    await salon.create_time_clock_entry(employee, "2027-01-08T01:59")

    await asyncio.gather(*(flag_overlong_entries(context) for _ in range(4)))

    assert len(await list_notifications(employee, "timecardFlagged")) == 1


async def test_job_leaves_an_entry_under_16_hours(salon, employee, context):
    await salon.create_time_clock_entry(employee, "2027-01-08T02:01")

    await flag_overlong_entries(context)

    assert await list_notifications(employee, "timecardFlagged") == []


async def test_next_clock_in_does_not_notify_about_a_flagged_entry_again(salon, employee, context):
    await salon.create_time_clock_entry(employee, "2027-01-07T09:00")
    await flag_overlong_entries(context)

    await salon.create_time_clock_entry(employee, "2027-01-08T09:00")

    assert len(await list_notifications(employee, "timecardFlagged")) == 1


async def test_clock_out_after_16_hours_is_flagged(salon, employee):
    entry = await salon.create_time_clock_entry(employee, "2027-01-07T09:00", "2027-01-08T01:01")

    assert entry["isFlagged"] is True


async def test_entry_sent_days_late_is_not_flagged(salon, employee):
    entry = await salon.create_time_clock_entry(employee, "2027-01-05T09:00")

    response = await salon.put_time_clock_entry(
        employee, "2027-01-05T09:00", "2027-01-05T17:00", entry["id"]
    )

    assert read_json(response)["isFlagged"] is False


async def test_flag_stays_after_the_register_clocks_out(salon, employee, context):
    entry = await salon.create_time_clock_entry(employee, "2027-01-07T09:00")
    await flag_overlong_entries(context)

    response = await salon.put_time_clock_entry(
        employee, "2027-01-07T09:00", "2027-01-07T17:00", entry["id"]
    )

    assert read_json(response)["isFlagged"] is True


async def test_correction_clears_the_flag(salon, employee, manager, context):
    entry = await salon.create_time_clock_entry(employee, "2027-01-07T09:00")
    await flag_overlong_entries(context)

    assert read_json(await put_timecard(manager, entry, "09:00", "17:00"))["flag"] == "none"


async def test_confirmation_clears_the_flag(salon, employee, manager):
    entry = await salon.create_time_clock_entry(employee, "2027-01-07T06:00", "2027-01-07T23:00")

    timecard = read_json(await post_timecard_review(manager, entry, "confirm"))

    assert (timecard["flag"], timecard["minutes"]) == ("none", 1020)


async def test_open_entry_cannot_be_confirmed(salon, employee, manager):
    entry = await salon.create_time_clock_entry(employee, "2027-01-07T09:00")

    response = await post_timecard_review(manager, entry, "confirm")

    assert (response.status_code, response.json()["code"]) == (409, "timecard_open")


async def test_list_has_flagged_entries_first_then_the_newest(salon, employee, manager):
    await salon.create_time_clock_entry(employee, "2027-01-04T09:00", "2027-01-04T17:00")
    await salon.create_time_clock_entry(employee, "2027-01-05T09:00")
    await salon.create_time_clock_entry(employee, "2027-01-06T09:00", "2027-01-06T17:00")

    items = (await list_timecards(manager, user_id=employee.id))["items"]

    assert [(item["date"], item["flag"]) for item in items] == [
        ("2027-01-05", "endedByClockIn"),
        ("2027-01-06", "none"),
        ("2027-01-04", "none"),
    ]


async def test_list_points_to_flagged_entries_of_other_periods(salon, employee, manager):
    await salon.create_time_clock_entry(employee, "2026-12-22T06:00", "2026-12-22T23:00")

    timecards = await list_timecards(manager)

    assert timecards["items"] == []
    assert [item["date"] for item in timecards["flaggedOutsidePeriod"]] == ["2026-12-22"]


async def test_deactivation_ends_and_flags_the_open_entry(salon, employee, manager):
    await salon.create_time_clock_entry(employee, "2027-01-08T09:00")

    await manager.client.patch(f"/employees/{employee.id}", json={"active": False})

    [timecard] = (await list_timecards(manager))["items"]
    assert timecard["clockOut"] == "2027-01-08T18:00:00-05:00"
    assert timecard["flag"] == "endedByDeactivation"
