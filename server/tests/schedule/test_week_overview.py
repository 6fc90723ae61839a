from tests.support.salon import read_json
from tests.support.schedule import create_shift, create_time_off, get_week, publish_week


def get_row(week, person):
    return next(row for row in week["rows"] if row["person"]["id"] == person.id)


async def test_default_week_contains_the_store_date(manager, travel_to):
    travel_to("2027-01-10T23:30")

    week = read_json(await manager.client.get("/shifts/week"))

    assert (week["startDate"], week["endDate"]) == ("2027-01-04", "2027-01-10")


async def test_week_spans_the_year_end(manager):
    week = await get_week(manager, "2027-01-01")

    assert (week["startDate"], week["endDate"]) == ("2026-12-28", "2027-01-03")


async def test_week_starts_on_the_store_first_weekday(create_salon):
    salon = await create_salon(first_weekday=6)

    assert (await get_week(salon.manager, "2027-01-11"))["startDate"] == "2027-01-10"


async def test_only_the_published_week_is_marked_published(manager):
    await publish_week(manager, "2027-01-11")

    assert (await get_week(manager, "2027-01-17"))["published"] is True
    assert (await get_week(manager, "2027-01-18"))["published"] is False


async def test_rows_list_employees_by_name_before_managers(salon, manager, employee):
    await salon.create_employee("Émile Roux", username="emile")

    names = [row["person"]["name"] for row in (await get_week(manager))["rows"]]

    assert names == ["Émile Roux", "Maya Chen", "Dana Reyes"]


async def test_inactive_person_has_a_row_only_in_weeks_with_a_shift(manager, employee, database):
    await create_shift(manager, employee, "2027-01-05")
    database.execute("UPDATE users SET active = false WHERE id = %s", [employee.id])

    assert len((await get_week(manager, "2027-01-05"))["rows"]) == 2
    assert len((await get_week(manager, "2027-01-12"))["rows"]) == 1


async def test_minutes_are_summed_per_person_and_week(manager, employee):
    await create_shift(manager, employee, "2027-01-11", "09:00", "12:00")
    await create_shift(manager, employee, "2027-01-11", "16:00", "20:30")
    await create_shift(manager, manager, "2027-01-12", "09:00", "10:00")

    week = await get_week(manager)

    assert (get_row(week, employee)["scheduledMinutes"], week["scheduledMinutes"]) == (450, 510)


async def test_cost_is_rounded_once_per_person_and_day(manager, employee):
    await create_shift(manager, employee, "2027-01-11", "09:00", "09:50")
    await create_shift(manager, employee, "2027-01-11", "10:00", "10:50")

    assert (await get_week(manager))["hourlyCost"] == "33.33"


async def test_cost_uses_the_rate_in_force_on_each_day(salon, manager):
    group = await salon.create_salary_group(hourly_rate="20")
    employee = await salon.create_employee(group=group)
    new_rate = {"hourlyRate": "22", "effectiveDate": "2027-01-12"}
    read_json(await manager.client.patch(f"/salary-groups/{group['id']}", json=new_rate))
    await create_shift(manager, employee, "2027-01-11", "22:00", "02:00")

    assert (await get_week(manager))["hourlyCost"] == "84.00"


async def test_person_without_a_rate_is_counted_and_costs_nothing(manager):
    await create_shift(manager, manager)

    week = await get_week(manager)

    assert (week["hourlyCost"], week["unratedStaffCount"]) == ("0.00", 1)


async def test_row_has_time_off_with_its_conflicting_shift(manager, employee):
    shift = await create_shift(manager, employee, "2027-01-14", "10:00", "19:00")
    await create_time_off(employee, "2027-01-14", "14:00", "17:00")

    [time_off] = get_row(await get_week(manager), employee)["timeOff"]

    assert time_off["conflictingShifts"] == [shift]


async def test_suggestions_put_the_most_used_times_first(manager, employee):
    await create_shift(manager, employee, "2027-01-04", "09:00", "17:00")
    await create_shift(manager, employee, "2027-01-05", "09:00", "17:00", note="Color bar")
    await create_shift(manager, employee, "2027-01-06", "12:00", "19:00")

    assert get_row(await get_week(manager), employee)["suggestions"] == [
        {"startTime": "09:00", "endTime": "17:00", "note": "Color bar"},
        {"startTime": "12:00", "endTime": "19:00", "note": None},
    ]


async def test_new_person_is_offered_the_store_times_without_notes(manager, employee):
    await create_shift(manager, manager, "2027-01-05", "08:00", "16:00", note="Front desk")

    assert get_row(await get_week(manager), employee)["suggestions"] == [
        {"startTime": "08:00", "endTime": "16:00", "note": None}
    ]


async def test_employee_cannot_read_the_week(employee):
    assert (await employee.client.get("/shifts/week")).status_code == 403
