import pytest

from salonside.reports.csv_export import escape_formula
from tests.support.reports import request_report


async def get_csv_lines(manager, report_type, *dates):
    response = await request_report(manager, report_type, *dates, format="csv")
    return response.content.decode("utf-8-sig").split("\r\n")


async def test_file_starts_with_a_byte_order_mark(manager):
    response = await request_report(manager, "sales", format="csv")

    assert response.content.startswith(b"\xef\xbb\xbf")


async def test_file_name_has_the_report_and_its_range(manager):
    response = await request_report(manager, "staff-hours", format="csv")

    expected = 'attachment; filename="staff-hours_2027-01-04_to_2027-01-10.csv"'
    assert response.headers["Content-Disposition"] == expected


@pytest.mark.parametrize(
    ("name", "expected_cell"),
    [('Argan Oil, 4 oz "Pro"', '"Argan Oil, 4 oz ""Pro"""'), ("=1+1", '"\'=1+1"')],
)
async def test_product_name_stays_text(salon, manager, name, expected_cell):
    await salon.create_receipt(manager, await salon.create_product(name))

    lines = await get_csv_lines(manager, "products")

    assert lines[1] == f"{expected_cell},1,100.00,0.00,100.00,0.00,100.00,100.0"


@pytest.mark.parametrize("prefix", ["=", "+", "-", "@", "\t", "\r"])
def test_text_that_could_start_a_formula_gets_an_apostrophe(prefix):
    assert escape_formula(f"{prefix}A1") == f"'{prefix}A1"


async def test_payroll_keeps_accents_and_has_decimal_hours(salon, manager):
    zoe = await salon.create_employee("Zoë", group=await salon.create_salary_group())
    await salon.create_time_clock_entry(zoe, "2027-01-05T09:00", "2027-01-05T16:50")

    assert await get_csv_lines(manager, "payroll", "2027-01-04", "2027-01-17") == [
        '"Employee","Hours","Hourly pay","Commission","Bonuses","Adjustments","Total pay","Tips"',
        '"Zoë",7.83,156.67,0.00,0.00,0.00,156.67,0.00',
        '"Total",7.83,156.67,0.00,0.00,0.00,156.67,0.00',
        "",
    ]


async def test_negative_amount_stays_a_number(salon, manager, employee):
    await salon.create_time_clock_entry(employee, "2027-01-05T09:00", "2027-01-05T10:00")

    lines = await get_csv_lines(manager, "profit-and-loss", "2027-01-05", "2027-01-05")

    assert lines[1] == '"2027-01-05",0.00,0.00,20.00,0.00,0.00,-20.00'


async def test_weekly_row_names_its_first_and_last_day(manager):
    lines = await get_csv_lines(manager, "sales", "2026-12-01", "2027-01-08")

    assert lines[1].startswith('"2026-12-01","2026-12-06",0,')
