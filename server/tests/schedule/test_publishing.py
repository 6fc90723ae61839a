import pytest

from tests.support.database import connect_as
from tests.support.notifications import list_notifications
from tests.support.salon import read_json
from tests.support.schedule import create_shift, list_shifts, publish_week, put_shift


async def list_messages(person, notification_type):
    notifications = await list_notifications(person, notification_type)
    return [(item["title"], item["body"]) for item in notifications]


async def test_draft_shift_is_hidden_from_its_employee(manager, employee):
    await create_shift(manager, employee)

    assert await list_shifts(employee) == []


async def test_employee_sees_only_their_own_published_shifts(salon, manager, employee):
    shift = await create_shift(manager, employee)
    await create_shift(manager, await salon.create_employee("Jordan Lee"))

    await publish_week(manager)

    assert await list_shifts(employee) == [shift | {"published": True}]


async def test_row_security_hides_drafts_and_colleagues(salon, manager, employee, database_url):
    shift = await create_shift(manager, employee, "2027-01-11")
    await create_shift(manager, employee, "2027-01-18")
    await create_shift(manager, manager, "2027-01-11")
    await publish_week(manager, "2027-01-11")

    with connect_as(database_url, "salonside_employee", salon.id, employee.id) as connection:
        assert connection.execute("SELECT id::text FROM shifts").fetchall() == [(shift["id"],)]


async def test_publish_notifies_once_with_a_summary(manager, employee):
    await create_shift(manager, employee, "2027-01-12", "09:00", "17:00")
    await create_shift(manager, employee, "2027-01-14", "09:00", "13:30")

    await publish_week(manager)

    assert await list_messages(employee, "schedulePosted") == [
        ("Schedule posted for Jan 11 – 17", "2 new shifts (12h 30m), starting Tue, Jan 12")
    ]


async def test_publish_notifies_only_people_with_a_shift(salon, manager, employee):
    colleague = await salon.create_employee("Jordan Lee")
    await create_shift(manager, employee)

    assert await publish_week(manager) == {"notifiedUserIds": [employee.id]}
    assert await list_messages(colleague, "schedulePosted") == []


async def test_second_publish_notifies_nobody(manager, employee):
    await create_shift(manager, employee)
    await publish_week(manager)

    assert await publish_week(manager) == {"notifiedUserIds": []}
    assert len(await list_messages(employee, "schedulePosted")) == 1


async def test_publish_reaches_the_employee_socket(manager, employee, open_socket):
    await create_shift(manager, employee)

    async with open_socket(employee) as socket:
        await publish_week(manager)
        events = await socket.receive_until("shift.published")

    assert [event["type"] for event in events] == ["notification.created", "shift.published"]


async def test_week_start_must_be_the_first_weekday(manager):
    response = await manager.client.post("/shifts/publish", json={"weekStart": "2027-01-12"})

    assert response.json()["fields"] == {
        "weekStart": "Must be the first day of a week, such as 2027-01-11"
    }


async def test_year_end_week_is_published_whole(manager, employee):
    for date in ["2026-12-27", "2026-12-28", "2027-01-03", "2027-01-04"]:
        await create_shift(manager, employee, date)

    await publish_week(manager, "2026-12-28")

    shifts = await list_shifts(employee, "2026-12-01", "2027-01-31")
    assert [shift["date"] for shift in shifts] == ["2026-12-28", "2027-01-03"]


async def test_draft_changes_notify_nobody(manager, employee):
    shift = await create_shift(manager, employee)
    await put_shift(manager, shift, start_time="10:00")
    await manager.client.delete(f"/shifts/{shift['id']}")

    assert await list_messages(employee, "shiftChanged") == []


async def test_shift_added_to_a_published_week_is_visible_at_once(manager, employee):
    await publish_week(manager)

    shift = await create_shift(manager, employee)

    assert await list_shifts(employee) == [shift]


async def test_shift_added_to_a_published_week_is_announced(manager, employee):
    await publish_week(manager)

    await create_shift(manager, employee, "2027-01-11", "09:00", "17:00")

    assert await list_messages(employee, "shiftChanged") == [
        ("Shift added", "Mon, Jan 11, 9:00 AM – 5:00 PM")
    ]


async def test_moved_shift_is_announced_with_its_previous_times(manager, employee):
    shift = await create_shift(manager, employee, "2027-01-11", "09:00", "17:00")
    await publish_week(manager)

    await put_shift(manager, shift, date="2027-01-12", start_time="10:00")

    assert await list_messages(employee, "shiftChanged") == [
        ("Shift changed", "Tue, Jan 12, 10:00 AM – 5:00 PM (was Mon, Jan 11, 9:00 AM – 5:00 PM)")
    ]


@pytest.mark.parametrize(
    ("note", "expected_body"),
    [
        ("Front desk", "Mon, Jan 11, 9:00 AM – 5:00 PM (note: Front desk)"),
        ("", "Mon, Jan 11, 9:00 AM – 5:00 PM (note removed)"),
    ],
)
async def test_changed_note_is_announced(manager, employee, note, expected_body):
    shift = await create_shift(manager, employee, note="Color bar")
    await publish_week(manager)

    await put_shift(manager, shift, note=note)

    assert await list_messages(employee, "shiftChanged") == [("Shift changed", expected_body)]


async def test_deleted_published_shift_is_announced(manager, employee):
    shift = await create_shift(manager, employee, "2027-01-11", "09:00", "17:00")
    await publish_week(manager)

    await manager.client.delete(f"/shifts/{shift['id']}")

    assert await list_messages(employee, "shiftChanged") == [
        ("Shift removed", "Mon, Jan 11, 9:00 AM – 5:00 PM")
    ]


async def test_edit_that_changes_nothing_notifies_nobody(manager, employee):
    shift = await create_shift(manager, employee)
    await publish_week(manager)

    read_json(await put_shift(manager, shift))

    assert await list_messages(employee, "shiftChanged") == []


async def test_reassigning_a_published_shift_notifies_both_people(salon, manager, employee):
    colleague = await salon.create_employee("Jordan Lee")
    shift = await create_shift(manager, employee)
    await publish_week(manager)

    await put_shift(manager, shift, user_id=colleague.id)

    times = "Mon, Jan 11, 9:00 AM – 5:00 PM"
    assert await list_messages(employee, "shiftChanged") == [("Shift removed", times)]
    assert await list_messages(colleague, "shiftChanged") == [("Shift added", times)]


async def test_shift_moved_into_a_draft_week_is_hidden_again(manager, employee):
    shift = await create_shift(manager, employee, "2027-01-11")
    await publish_week(manager, "2027-01-11")

    await put_shift(manager, shift, date="2027-01-18")

    assert await list_shifts(employee) == []
    assert await list_messages(employee, "shiftChanged") == [
        ("Shift removed", "Mon, Jan 11, 9:00 AM – 5:00 PM")
    ]
