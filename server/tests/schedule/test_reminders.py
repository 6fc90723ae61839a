import asyncio
from dataclasses import replace

import pytest

from salonside.core.database import create_database_engine, create_session_factory
from salonside.schedule.reminders import send_shift_reminders
from tests.support.notifications import list_notifications
from tests.support.salon import read_json
from tests.support.schedule import create_shift, publish_week, put_shift


@pytest.fixture
async def shift(manager, employee):
    await publish_week(manager)
    return await create_shift(manager, employee, "2027-01-11", "09:00", "17:00")


@pytest.fixture
def run_job_at(context, travel_to):
    async def run_job(local_time):
        travel_to(local_time)
        await send_shift_reminders(context)

    return run_job


@pytest.fixture
async def other_worker_context(context, settings):
    engine = create_database_engine(settings)
    yield replace(context, session_factory=create_session_factory(engine))
    await engine.dispose()


async def list_reminder_titles(person):
    return [item["title"] for item in await list_notifications(person, "shiftReminder")]


async def list_upcoming_shifts(person):
    return read_json(await person.client.get("/shifts/upcoming"))["items"]


async def test_no_reminder_61_minutes_before(shift, employee, run_job_at):
    await run_job_at("2027-01-11T07:59")

    assert await list_reminder_titles(employee) == []


async def test_reminder_60_minutes_before_carries_the_shift_id(shift, employee, run_job_at):
    await run_job_at("2027-01-11T08:00")

    [reminder] = await list_notifications(employee, "shiftReminder")
    assert reminder["title"] == "Your shift starts at 9:00 AM"
    assert reminder["resourceId"] == shift["id"]


async def test_concurrent_workers_send_one_reminder(
    shift, employee, context, other_worker_context, travel_to
):
    travel_to("2027-01-11T08:00")

    await asyncio.gather(*map(send_shift_reminders, [context, other_worker_context] * 4))

    assert len(await list_reminder_titles(employee)) == 1


async def test_restarted_worker_does_not_repeat_a_reminder(
    shift, employee, run_job_at, other_worker_context
):
    await run_job_at("2027-01-11T08:00")

    await send_shift_reminders(other_worker_context)

    assert len(await list_reminder_titles(employee)) == 1


async def test_reminder_missed_during_an_outage_is_sent_late(shift, employee, run_job_at):
    await run_job_at("2027-01-11T08:45")

    assert await list_reminder_titles(employee) == ["Your shift starts at 9:00 AM"]


async def test_no_reminder_after_the_shift_starts(shift, employee, run_job_at):
    await run_job_at("2027-01-11T09:01")

    assert await list_reminder_titles(employee) == []


async def test_draft_shift_gets_no_reminder(manager, employee, run_job_at):
    await create_shift(manager, employee, "2027-01-11", "09:00", "17:00")

    await run_job_at("2027-01-11T08:00")

    assert await list_reminder_titles(employee) == []


async def test_moved_shift_gets_no_reminder_at_its_old_time(shift, manager, employee, run_job_at):
    await put_shift(manager, shift, start_time="12:00")

    await run_job_at("2027-01-11T08:00")

    assert await list_reminder_titles(employee) == []


async def test_moving_a_shift_replaces_its_sent_reminder(shift, manager, employee, run_job_at):
    await run_job_at("2027-01-11T08:00")

    await put_shift(manager, shift, start_time="12:00")
    await run_job_at("2027-01-11T11:00")

    assert await list_reminder_titles(employee) == ["Your shift starts at 12:00 PM"]


async def test_editing_the_note_does_not_repeat_the_reminder(shift, manager, employee, run_job_at):
    await run_job_at("2027-01-11T08:00")

    await put_shift(manager, shift, note="Front desk")
    await run_job_at("2027-01-11T08:05")

    assert len(await list_reminder_titles(employee)) == 1


async def test_deleting_a_shift_removes_its_sent_reminder(shift, manager, employee, run_job_at):
    await run_job_at("2027-01-11T08:00")

    await manager.client.delete(f"/shifts/{shift['id']}")

    assert await list_reminder_titles(employee) == []


async def test_upcoming_shift_states_its_reminder(shift, employee):
    assert await list_upcoming_shifts(employee) == [
        {
            "shift": shift,
            "remindAt": "2027-01-11T08:00:00-05:00",
            "reminderTitle": "Your shift starts at 9:00 AM",
            "reminderBody": "Mon, Jan 11, 9:00 AM – 5:00 PM",
        }
    ]


async def test_ended_shift_is_not_upcoming(shift, employee, travel_to):
    travel_to("2027-01-11T17:00")

    assert await list_upcoming_shifts(employee) == []


async def test_manager_upcoming_shifts_omit_drafts_and_colleagues(shift, manager):
    await create_shift(manager, manager, "2027-01-18")

    assert await list_upcoming_shifts(manager) == []
