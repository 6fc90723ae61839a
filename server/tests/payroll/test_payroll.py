from tests.support.pay import get_dashboard, get_payroll, select_fields


async def create_workdays(salon, employee, days, end_time):
    for day in days:
        await salon.create_time_clock_entry(employee, f"{day}T07:00", f"{day}T{end_time}")


async def test_row_equals_the_dashboard_of_that_person(salon, employee, manager):
    await salon.create_time_clock_entry(employee, "2027-01-07T09:00", "2027-01-07T16:50")
    await salon.create_receipt(employee, await salon.create_product())

    [row] = (await get_payroll(manager))["rows"]

    assert row["estimatedPay"] == (await get_dashboard(employee, "payPeriod"))["estimatedPay"]
    assert row["estimatedPay"] == "166.67"


async def test_totals_add_up_the_rows_which_are_sorted_by_name(salon, employee, manager):
    group = await salon.create_salary_group("Senior", hourly_rate="30")
    colleague = await salon.create_employee("Élise Martin", username="elise", group=group)
    await create_workdays(salon, employee, ["2027-01-07"], "08:00")
    await create_workdays(salon, colleague, ["2027-01-07"], "08:00")

    payroll = await get_payroll(manager)

    assert [row["person"]["name"] for row in payroll["rows"]] == ["Élise Martin", "Maya Chen"]
    assert payroll["totals"]["estimatedPay"] == "50.00"


async def test_week_over_40_hours_is_flagged(salon, employee, manager):
    await create_workdays(salon, employee, [f"2027-01-0{day}" for day in "4567"], "17:01")

    [row] = (await get_payroll(manager))["rows"]

    assert row["overtimeWeeks"] == [
        {"startDate": "2027-01-04", "endDate": "2027-01-10", "workedMinutes": 2404}
    ]


async def test_week_of_exactly_40_hours_is_not_flagged(salon, employee, manager):
    await create_workdays(salon, employee, [f"2027-01-0{day}" for day in "4567"], "17:00")

    [row] = (await get_payroll(manager))["rows"]

    assert row["overtimeWeeks"] == []


async def test_overtime_week_includes_its_days_outside_the_period(create_salon):
    salon = await create_salon(pay_period_type="semimonthly")
    days = ["2026-12-29", "2026-12-30", "2026-12-31", "2027-01-01"]
    await create_workdays(salon, salon.manager, days, "18:00")

    [row] = (await get_payroll(salon.manager))["rows"]

    assert row["workedMinutes"] == 660
    assert [week["workedMinutes"] for week in row["overtimeWeeks"]] == [2640]


async def test_work_without_a_rate_is_flagged(salon, manager):
    await create_workdays(salon, manager, ["2027-01-07"], "08:00")

    [row] = (await get_payroll(manager))["rows"]

    assert row["isRateMissing"] is True


async def test_flagged_timecard_prevents_closing(salon, employee, manager):
    await create_workdays(salon, employee, ["2026-12-22"], "23:30")

    payroll = await get_payroll(manager, date="2026-12-22")

    assert select_fields(payroll, "flaggedTimecardCount", "canClose") == {
        "flaggedTimecardCount": 1,
        "canClose": False,
    }


async def test_employee_cannot_read_payroll(employee):
    assert (await employee.client.get("/payroll")).status_code == 403


async def test_previous_selects_the_period_before_the_current_one(manager):
    payroll = await get_payroll(manager, previous=True)

    assert (payroll["startDate"], payroll["endDate"]) == ("2026-12-21", "2027-01-03")


async def test_previous_selects_the_period_before_that_of_date(manager):
    payroll = await get_payroll(manager, date="2026-12-25", previous=True)

    assert (payroll["startDate"], payroll["endDate"]) == ("2026-12-07", "2026-12-20")
