import asyncio

from tests.support.notifications import list_notifications
from tests.support.schedule import (
    copy_week,
    create_shift,
    create_time_off,
    list_shifts,
    post_decision,
    publish_week,
)


def get_skip_reasons(result):
    return [(item["person"]["name"], item["date"], item["reason"]) for item in result["skipped"]]


async def test_copy_is_a_draft_with_the_same_note(manager, employee):
    await create_shift(manager, employee, "2027-01-05", note="Color bar")
    await publish_week(manager, "2027-01-04")

    await copy_week(manager)

    [copy] = await list_shifts(manager, "2027-01-11")
    assert (copy["date"], copy["note"], copy["published"]) == ("2027-01-12", "Color bar", False)


async def test_copy_keeps_wall_clock_times_when_daylight_saving_starts(manager, employee):
    await create_shift(manager, employee, "2027-03-08", "09:00", "17:00")

    await copy_week(manager, "2027-03-15")

    starts = [shift["start"] for shift in await list_shifts(manager)]
    assert starts == ["2027-03-08T09:00:00-05:00", "2027-03-15T09:00:00-04:00"]


async def test_overnight_copy_keeps_wall_clock_times_when_daylight_saving_ends(manager, employee):
    await create_shift(manager, employee, "2027-10-30", "23:00", "07:00")

    await copy_week(manager, "2027-11-01")

    [copy] = await list_shifts(manager, "2027-11-01")
    assert copy["start"] == "2027-11-06T23:00:00-04:00"
    assert copy["end"] == "2027-11-07T07:00:00-05:00"


async def test_copy_fills_the_year_end_week(manager, employee):
    await create_shift(manager, employee, "2026-12-21")
    await create_shift(manager, employee, "2026-12-27")

    await copy_week(manager, "2026-12-28")

    copies = await list_shifts(manager, "2026-12-28", "2027-01-31")
    assert [copy["date"] for copy in copies] == ["2026-12-28", "2027-01-03"]


async def test_copy_skips_inactive_staff(manager, employee, database):
    await create_shift(manager, employee, "2027-01-05")
    database.execute("UPDATE users SET active = false WHERE id = %s", [employee.id])

    assert get_skip_reasons(await copy_week(manager)) == [("Maya Chen", "2027-01-12", "inactive")]


async def test_copy_skips_approved_time_off_but_not_pending(manager, employee):
    await create_shift(manager, employee, "2027-01-05")
    await create_shift(manager, employee, "2027-01-06")
    await post_decision(manager, await create_time_off(employee, "2027-01-12"))
    await create_time_off(employee, "2027-01-13")

    result = await copy_week(manager)

    assert result["copiedCount"] == 1
    assert get_skip_reasons(result) == [("Maya Chen", "2027-01-12", "timeOff")]


async def test_copy_skips_a_shift_that_would_last_25_hours(manager, employee):
    await create_shift(manager, employee, "2027-10-30", "09:00", "09:00")

    result = await copy_week(manager, "2027-11-01")

    assert get_skip_reasons(result) == [("Maya Chen", "2027-11-06", "daylightSaving")]


async def test_overnight_copy_skips_a_shift_of_the_following_week(manager, employee):
    await create_shift(manager, employee, "2027-01-10", "22:00", "06:00")
    await create_shift(manager, employee, "2027-01-18", "05:00", "09:00")

    result = await copy_week(manager)

    assert get_skip_reasons(result) == [("Maya Chen", "2027-01-17", "alreadyScheduled")]


async def test_concurrent_copies_do_not_duplicate(manager, employee):
    await create_shift(manager, employee, "2027-01-05")

    results = await asyncio.gather(copy_week(manager), copy_week(manager))

    assert sorted(result["copiedCount"] for result in results) == [0, 1]
    assert len(await list_shifts(manager, "2027-01-11")) == 1


async def test_copy_into_a_published_week_is_announced_at_once(manager, employee):
    await create_shift(manager, employee, "2027-01-05")
    await create_shift(manager, employee, "2027-01-06")
    await publish_week(manager)

    await copy_week(manager)

    assert len(await list_shifts(employee)) == 2
    assert len(await list_notifications(employee, "schedulePosted")) == 1
