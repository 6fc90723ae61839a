import pytest

from tests.support.pay import get_dashboard, select_fields
from tests.support.salon import create_id, read_json


@pytest.mark.parametrize(
    ("period", "expected_range"),
    [
        ("today", ("2027-01-08", "2027-01-08")),
        ("week", ("2027-01-04", "2027-01-10")),
        ("payPeriod", ("2027-01-04", "2027-01-17")),
        ("month", ("2027-01-01", "2027-01-31")),
    ],
)
async def test_period_defaults_to_the_one_containing_today(employee, period, expected_range):
    dashboard = await get_dashboard(employee, period)

    assert (dashboard["startDate"], dashboard["endDate"]) == expected_range


async def test_today_is_the_date_in_the_store(employee, travel_to):
    travel_to("2027-01-08T23:30")

    assert (await get_dashboard(employee))["startDate"] == "2027-01-08"


async def test_next_date_selects_the_week_across_the_new_year(employee):
    week = await get_dashboard(employee, "week", date="2026-12-21")

    next_week = await get_dashboard(employee, "week", date=week["nextDate"])

    assert (next_week["startDate"], next_week["endDate"]) == ("2026-12-28", "2027-01-03")


async def test_current_period_has_a_previous_date_only(employee):
    dashboard = await get_dashboard(employee, "payPeriod")

    assert (dashboard["previousDate"], dashboard["nextDate"]) == ("2027-01-03", None)


async def test_person_without_a_salary_group_has_a_missing_rate(salon):
    employee = await salon.create_employee()

    assert (await get_dashboard(employee))["isRateMissing"] is True


async def test_work_without_a_rate_counts_but_pays_nothing(salon):
    employee = await salon.create_employee()
    await salon.create_time_clock_entry(employee, "2027-01-08T09:00", "2027-01-08T10:00")
    await salon.create_receipt(employee, await salon.create_product())

    assert select_fields(
        await get_dashboard(employee), "workedMinutes", "salesTotal", "estimatedPay"
    ) == {"workedMinutes": 60, "salesTotal": "100.00", "estimatedPay": "0.00"}


async def test_clock_status_has_the_open_entry(salon, employee):
    await salon.create_time_clock_entry(employee, "2027-01-08T09:02")

    assert (await get_dashboard(employee))["clock"] == {
        "clockIn": "2027-01-08T09:02:00-05:00",
        "isOverlong": False,
        "shiftStart": None,
        "shiftEnd": None,
    }


async def create_evening_shift(manager, employee):
    shift = {"id": create_id(), "userId": employee.id, "date": "2027-01-08"}
    shift |= {"startTime": "12:00", "endTime": "20:00"}
    read_json(await manager.client.post("/shifts", json=shift))


async def test_clock_status_has_the_end_of_the_published_shift(employee, manager):
    await create_evening_shift(manager, employee)

    await manager.client.post("/shifts/publish", json={"weekStart": "2027-01-04"})

    assert (await get_dashboard(employee))["clock"]["shiftEnd"] == "2027-01-08T20:00:00-05:00"


async def test_clock_status_leaves_out_an_unpublished_shift(manager):
    await create_evening_shift(manager, manager)

    assert (await get_dashboard(manager))["clock"]["shiftEnd"] is None


async def test_entry_open_for_over_16_hours_is_flagged_before_the_job_runs(salon, employee):
    await salon.create_time_clock_entry(employee, "2027-01-08T01:59")

    dashboard = await get_dashboard(employee)

    assert (dashboard["clock"]["isOverlong"], dashboard["flaggedTimecardCount"]) == (True, 1)


async def test_own_dashboard_of_a_manager_leaves_out_staff(salon, employee, manager):
    await salon.create_receipt(employee, await salon.create_product())

    assert (await get_dashboard(manager))["salesTotal"] == "0.00"


async def test_manager_reads_the_dashboard_of_an_employee(salon, employee, manager):
    await salon.create_receipt(employee, await salon.create_product())

    assert await get_dashboard(manager, user_id=employee.id) == await get_dashboard(employee)


@pytest.mark.parametrize("path", ["/dashboard", "/pay-breakdown"])
async def test_employee_cannot_read_the_pay_of_a_colleague(employee, manager, path):
    response = await employee.client.get(path, params={"userId": manager.id})

    assert response.status_code == 403


async def test_user_of_another_store_is_rejected(manager, other_salon):
    response = await manager.client.get("/dashboard", params={"userId": other_salon.manager.id})

    assert response.status_code == 422
    assert list(response.json()["fields"]) == ["userId"]


@pytest.mark.parametrize(("field", "value"), [("period", "year"), ("date", "9999-12-31")])
async def test_invalid_query_names_the_field(employee, field, value):
    response = await employee.client.get("/dashboard", params={field: value})

    assert response.status_code == 422
    assert list(response.json()["fields"]) == [field]
