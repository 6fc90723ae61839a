import pytest

from tests.support.pay import get_dashboard


async def test_entry_across_the_end_of_a_pay_period_is_split(salon, employee):
    await salon.create_time_clock_entry(employee, "2027-01-03T22:00", "2027-01-04T02:00")

    earlier_period = await get_dashboard(employee, "payPeriod", date="2027-01-03")
    later_period = await get_dashboard(employee, "payPeriod", date="2027-01-04")

    assert (earlier_period["workedMinutes"], later_period["workedMinutes"]) == (120, 120)


@pytest.mark.parametrize(
    ("clock_in", "clock_out", "expected_minutes"),
    [
        ("2027-03-13T23:00", "2027-03-14T07:00", 7 * 60),
        ("2027-11-06T23:00", "2027-11-07T07:00", 9 * 60),
    ],
)
async def test_worked_time_is_elapsed_time_across_daylight_saving(
    salon, employee, travel_to, clock_in, clock_out, expected_minutes
):
    travel_to(clock_out)
    employee = await salon.sign_in("maya")
    await salon.create_time_clock_entry(employee, clock_in, clock_out)

    assert (await get_dashboard(employee, "week"))["workedMinutes"] == expected_minutes


async def test_open_entry_counts_up_to_now(salon, employee, travel_to):
    await salon.create_time_clock_entry(employee, "2027-01-08T17:00")
    travel_to("2027-01-08T19:30")

    assert (await get_dashboard(employee))["workedMinutes"] == 150


async def test_open_entry_adds_nothing_to_a_future_day(salon, employee):
    await salon.create_time_clock_entry(employee, "2027-01-08T17:00")

    assert (await get_dashboard(employee, date="2027-01-09"))["workedMinutes"] == 0


async def test_clock_in_slightly_ahead_of_the_server_counts_as_zero(salon, employee):
    await salon.create_time_clock_entry(employee, "2027-01-08T18:04")

    assert (await get_dashboard(employee))["workedMinutes"] == 0
