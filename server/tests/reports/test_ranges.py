from datetime import date

import pytest

from salonside.core.periods import DateRange, PayPeriodType, StoreCalendar
from salonside.reports.ranges import RangePreset, resolve_preset, split_into_buckets
from tests.support.reports import request_report

CALENDAR = StoreCalendar(0, PayPeriodType.BIWEEKLY, date(2027, 1, 4))


def format_range(date_range):
    return f"{date_range.start_date} {date_range.end_date}"


@pytest.mark.parametrize(
    ("preset", "expected_current", "expected_previous"),
    [
        ("today", "2027-03-31 2027-03-31", "2027-03-30 2027-03-30"),
        ("yesterday", "2027-03-30 2027-03-30", "2027-03-29 2027-03-29"),
        ("last7Days", "2027-03-25 2027-03-31", "2027-03-18 2027-03-24"),
        ("thisWeek", "2027-03-29 2027-03-31", "2027-03-22 2027-03-24"),
        ("lastPayPeriod", "2027-03-15 2027-03-28", "2027-03-01 2027-03-14"),
        ("thisMonth", "2027-03-01 2027-03-31", "2027-02-01 2027-02-28"),
        ("lastMonth", "2027-02-01 2027-02-28", "2027-01-01 2027-01-31"),
        ("thisYear", "2027-01-01 2027-03-31", "2026-01-01 2026-03-31"),
    ],
)
def test_preset_is_compared_with_the_matching_earlier_days(
    preset, expected_current, expected_previous
):
    ranges = resolve_preset(CALENDAR, RangePreset(preset), date(2027, 3, 31))

    assert format_range(ranges.current) == expected_current
    assert format_range(ranges.previous) == expected_previous


@pytest.mark.parametrize(
    ("end_date", "expected_first", "expected_count"),
    [
        (date(2027, 2, 5), "2027-01-06 2027-01-06", 31),
        (date(2027, 2, 6), "2027-01-06 2027-01-10", 5),
        (date(2028, 1, 5), "2027-01-06 2027-01-31", 13),
    ],
)
def test_bucket_size_follows_the_range_length(end_date, expected_first, expected_count):
    buckets = split_into_buckets(CALENDAR, DateRange(date(2027, 1, 6), end_date))

    assert (format_range(buckets[0]), len(buckets)) == (expected_first, expected_count)


async def test_range_of_five_years_is_accepted(manager):
    assert (await request_report(manager, "sales", "2020-01-01", "2024-12-31")).status_code == 200


async def test_range_over_five_years_says_so(manager):
    response = await request_report(manager, "sales", "2020-01-01", "2025-01-01")

    assert response.status_code == 422
    assert response.json()["fields"] == {"endDate": "A report covers at most 5 years"}


async def test_reversed_range_names_the_field(manager):
    response = await request_report(manager, "sales", "2027-01-08", "2027-01-07")

    assert (response.status_code, list(response.json()["fields"])) == (422, ["endDate"])
