from datetime import date

import pytest
from hypothesis import given
from hypothesis import strategies as st

from salonside.core.field_types import MAX_DATE, MIN_DATE
from salonside.core.periods import ONE_DAY, DateRange, PayPeriodType, Period, StoreCalendar

days = st.dates(MIN_DATE, MAX_DATE)
periods = st.sampled_from(Period)
calendars = st.builds(StoreCalendar, st.integers(0, 6), st.sampled_from(PayPeriodType), days)


@given(calendars, periods, days)
def test_period_contains_its_day(calendar, period, day):
    assert day in calendar.get_period_range(period, day)


@given(calendars, periods, days)
def test_every_day_of_a_period_selects_that_period(calendar, period, day):
    date_range = calendar.get_period_range(period, day)

    selected_ranges = {calendar.get_period_range(period, day) for day in date_range.list_days()}

    assert selected_ranges == {date_range}


@given(calendars, periods, days)
def test_next_period_starts_on_the_day_after_the_end(calendar, period, day):
    next_day = calendar.get_period_range(period, day).end_date + ONE_DAY

    assert calendar.get_period_range(period, next_day).start_date == next_day


@pytest.mark.parametrize(
    ("pay_period_type", "day", "expected_start", "expected_end"),
    [
        ("weekly", "2027-01-06", "2027-01-06", "2027-01-12"),
        ("weekly", "2027-01-05", "2026-12-30", "2027-01-05"),
        ("biweekly", "2027-01-19", "2027-01-06", "2027-01-19"),
        ("biweekly", "2026-12-22", "2026-12-09", "2026-12-22"),
        ("semimonthly", "2027-02-15", "2027-02-01", "2027-02-15"),
        ("semimonthly", "2028-02-16", "2028-02-16", "2028-02-29"),
    ],
)
def test_pay_period_bounds(pay_period_type, day, expected_start, expected_end):
    calendar = StoreCalendar(0, PayPeriodType(pay_period_type), date(2027, 1, 6))

    assert calendar.get_pay_period_range(date.fromisoformat(day)) == DateRange(
        date.fromisoformat(expected_start), date.fromisoformat(expected_end)
    )


def test_week_starts_on_the_first_weekday_of_the_store():
    calendar = StoreCalendar(6, PayPeriodType.WEEKLY, date(2027, 1, 4))

    assert calendar.get_week_range(date(2027, 1, 8)).start_date == date(2027, 1, 3)
