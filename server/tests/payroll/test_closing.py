import asyncio

from tests.support.notifications import list_notifications
from tests.support.pay import (
    LAST_PERIOD_DAY,
    close_pay_period,
    get_breakdown,
    get_dashboard,
    post_close_pay_period,
    post_timecard_review,
    select_fields,
)


async def test_employee_sees_a_closed_period_as_final(salon, employee, manager):
    await salon.create_time_clock_entry(employee, "2026-12-22T09:00", "2026-12-22T17:00")

    await close_pay_period(manager)

    dashboard = await get_dashboard(employee, "payPeriod", date=LAST_PERIOD_DAY)
    assert (dashboard["isFinal"], dashboard["estimatedPay"]) == (True, "160.00")


async def test_week_inside_a_closed_period_is_not_final(employee, manager):
    await close_pay_period(manager)

    assert (await get_dashboard(employee, "week", date=LAST_PERIOD_DAY))["isFinal"] is False


async def test_closing_keeps_the_breakdown_as_it_was(salon, employee, manager):
    await salon.create_time_clock_entry(employee, "2026-12-22T22:00", "2026-12-23T02:00")
    await salon.create_receipt(employee, await salon.create_product(), at="2026-12-22T23:00")
    estimate = await get_breakdown(employee, "payPeriod", date=LAST_PERIOD_DAY)

    payroll = await close_pay_period(manager)

    final = await get_breakdown(employee, "payPeriod", date=LAST_PERIOD_DAY)
    assert final == estimate | {"isFinal": True, "closedAt": payroll["closedAt"]}


async def test_concurrent_closes_notify_the_employee_once(salon, employee, manager):
    await salon.create_time_clock_entry(employee, "2026-12-22T09:00", "2026-12-22T17:00")

    await asyncio.gather(close_pay_period(manager), close_pay_period(manager))

    [notification] = await list_notifications(employee, "payPeriodClosed")
    assert select_fields(notification, "title", "body") == {
        "title": "Your pay for Dec 21 – Jan 3 is final",
        "body": "$160.00 before taxes, tips and overtime.",
    }


async def test_period_cannot_be_closed_on_its_last_day(manager, travel_to):
    travel_to("2027-01-17T23:58")

    response = await post_close_pay_period(manager, "2027-01-17")

    assert (response.status_code, response.json()["code"]) == (409, "pay_period_not_ended")


async def test_flagged_timecard_blocks_closing(salon, employee, manager):
    await salon.create_time_clock_entry(employee, "2026-12-22T09:00")

    response = await post_close_pay_period(manager)

    assert (response.status_code, response.json()["code"]) == (409, "flagged_timecards")


async def test_confirmed_timecard_no_longer_blocks_closing(salon, employee, manager):
    entry = await salon.create_time_clock_entry(employee, "2026-12-22T06:00", "2026-12-22T23:00")
    await post_timecard_review(manager, entry, "confirm")

    assert (await close_pay_period(manager))["isFinal"] is True


async def test_flagged_timecard_of_another_period_does_not_block_closing(salon, employee, manager):
    await salon.create_time_clock_entry(employee, "2027-01-04T00:00")

    assert (await close_pay_period(manager))["isFinal"] is True


async def test_employee_cannot_close_a_period(employee):
    assert (await post_close_pay_period(employee)).status_code == 403
