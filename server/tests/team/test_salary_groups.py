import pytest

from tests.support.salon import create_id, read_json


@pytest.fixture
async def group(salon):
    return await salon.create_salary_group(hourly_rate="20", commission_pct="10")


@pytest.fixture
async def stylist(salon, group):
    """Worked 10 hours on Wednesday and 5 hours today, Friday."""
    stylist = await salon.create_employee(group=group)
    await salon.create_time_clock_entry(stylist, "2027-01-06T08:00", "2027-01-06T18:00")
    await salon.create_time_clock_entry(stylist, "2027-01-08T09:00", "2027-01-08T14:00")
    return stylist


async def patch_group(salon, group, **values):
    return read_json(await salon.manager.client.patch(f"/salary-groups/{group['id']}", json=values))


async def patch_employee(salon, person, **values):
    return read_json(await salon.manager.client.patch(f"/employees/{person.id}", json=values))


async def get_week_pay(person):
    return read_json(await person.client.get("/dashboard?period=week"))["hourlyPay"]


async def test_raise_applies_from_today_and_changes_no_earlier_day(salon, group, stylist):
    await patch_group(salon, group, hourlyRate="22")

    assert await get_week_pay(stylist) == "310.00"


async def test_backdated_raise_applies_from_its_date(salon, group, stylist):
    await patch_group(salon, group, hourlyRate="22", effectiveDate="2027-01-06")

    assert await get_week_pay(stylist) == "330.00"


async def test_scheduled_raise_leaves_the_current_rate(salon, group):
    updated = await patch_group(salon, group, hourlyRate="22", effectiveDate="2027-02-01")

    assert updated["hourlyRate"] == "20.00"
    assert updated["rates"] == [
        {"effectiveDate": "2027-02-01", "hourlyRate": "22.00", "commissionPct": "10.00"},
        {"effectiveDate": None, "hourlyRate": "20.00", "commissionPct": "10.00"},
    ]


async def test_entering_the_old_rate_cancels_a_scheduled_raise(salon, group):
    await patch_group(salon, group, hourlyRate="22", effectiveDate="2027-02-01")

    updated = await patch_group(salon, group, hourlyRate="20", effectiveDate="2027-02-01")

    assert updated["rates"] == group["rates"]


async def test_second_change_on_one_day_keeps_the_first(salon, group):
    await patch_group(salon, group, hourlyRate="22")

    updated = await patch_group(salon, group, commissionPct="12.5")

    assert (updated["hourlyRate"], updated["commissionPct"]) == ("22.00", "12.50")


async def test_renaming_adds_no_rate(salon, group):
    assert (await patch_group(salon, group, name="Senior"))["rates"] == group["rates"]


async def test_move_to_another_group_changes_no_earlier_day(salon, stylist):
    senior = await salon.create_salary_group("Senior", hourly_rate="30")

    await patch_employee(salon, stylist, salaryGroupId=senior["id"])

    assert await get_week_pay(stylist) == "350.00"


async def test_leaving_every_group_changes_no_earlier_day(salon, stylist):
    await patch_employee(salon, stylist, salaryGroupId=None)

    assert await get_week_pay(stylist) == "200.00"


async def test_first_assignment_covers_earlier_days(salon, group):
    person = await salon.create_employee()
    await salon.create_time_clock_entry(person, "2027-01-06T08:00", "2027-01-06T18:00")

    await patch_employee(salon, person, salaryGroupId=group["id"])

    assert await get_week_pay(person) == "200.00"


async def test_scheduled_move_is_shown_beside_the_current_group(salon, stylist):
    senior = await salon.create_salary_group("Senior")

    updated = await patch_employee(
        salon, stylist, salaryGroupId=senior["id"], effectiveDate="2027-02-01"
    )

    assert updated["salaryGroupName"] == "Stylist"
    assert updated["upcomingAssignment"]["salaryGroupName"] == "Senior"


async def test_group_counts_its_active_members(salon, manager, group, stylist):
    await patch_employee(salon, await salon.create_employee("Jo Lee", group=group), active=False)

    assert read_json(await manager.client.get("/salary-groups"))["items"][0]["memberCount"] == 1


async def test_commission_above_100_percent_names_the_field(manager):
    body = {"id": create_id(), "name": "Stylist", "hourlyRate": "20", "commissionPct": "100.01"}

    response = await manager.client.post("/salary-groups", json=body)

    assert (response.status_code, list(response.json()["fields"])) == (422, ["commissionPct"])
