import pytest

from tests.support.pay import get_breakdown, get_dashboard, patch_rates


@pytest.fixture
async def group(salon):
    return await salon.create_salary_group(hourly_rate="20", commission_pct="10")


@pytest.fixture
async def employee(salon, group):
    return await salon.create_employee(group=group)


@pytest.fixture
async def work_60_hours_around_a_raise(salon, employee, manager, group, travel_to):
    travel_to("2027-01-09T20:00")
    for day in "456789":
        await salon.create_time_clock_entry(
            employee, f"2027-01-0{day}T08:00", f"2027-01-0{day}T18:00"
        )
    await patch_rates(manager, group, hourly_rate="22", effective_date="2027-01-07")


@pytest.mark.usefixtures("work_60_hours_around_a_raise")
async def test_each_day_uses_the_hourly_rate_in_force(employee):
    assert (await get_dashboard(employee, "payPeriod"))["hourlyPay"] == "1260.00"


@pytest.mark.usefixtures("work_60_hours_around_a_raise")
async def test_breakdown_has_a_line_for_each_hourly_rate(employee):
    assert (await get_breakdown(employee, "payPeriod"))["hourlyLines"] == [
        {"hourlyRate": "20.00", "workedMinutes": 1800},
        {"hourlyRate": "22.00", "workedMinutes": 1800},
    ]


async def test_each_receipt_uses_the_commission_of_its_day(salon, employee, manager, group):
    product = await salon.create_product(price="100.00")
    await salon.create_receipt(employee, product, at="2027-01-07T23:59")
    await salon.create_receipt(employee, product, at="2027-01-08T00:00")

    await patch_rates(manager, group, commission_pct="25")

    assert (await get_dashboard(employee, "week"))["commission"] == "35.00"


async def test_raise_of_a_former_group_changes_only_the_days_in_it(salon, employee, manager, group):
    await salon.create_time_clock_entry(employee, "2027-01-07T09:00", "2027-01-07T10:00")
    await salon.create_time_clock_entry(employee, "2027-01-08T09:00", "2027-01-08T10:00")
    senior_group = await salon.create_salary_group("Senior", hourly_rate="30")
    await manager.client.patch(
        f"/employees/{employee.id}", json={"salaryGroupId": senior_group["id"]}
    )

    await patch_rates(manager, group, hourly_rate="21", effective_date="2027-01-04")

    assert (await get_dashboard(employee, "week"))["hourlyPay"] == "51.00"
