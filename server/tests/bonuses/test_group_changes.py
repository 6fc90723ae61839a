"""The rule is for the Senior group. Maya, a Stylist, passed its target on 5 January."""

import pytest

from tests.support.pay import get_dashboard
from tests.support.salon import read_json, to_json_body


@pytest.fixture
async def senior_group(salon, employee, haircut):
    await salon.create_receipt(employee, haircut, qty=3, at="2027-01-05T10:00")
    return await salon.create_salary_group("Senior")


async def move_employee(manager, employee, group_id, effective_date):
    body = to_json_body(salary_group_id=group_id, effective_date=effective_date)
    read_json(await manager.client.patch(f"/employees/{employee.id}", json=body))


async def get_bonus_total(person, period, day):
    return (await get_dashboard(person, period, date=day))["bonusTotal"]


async def test_move_into_the_group_awards_on_the_day_of_the_move(
    manager, employee, senior_group, create_rule
):
    await create_rule(appliesTo=[senior_group["id"]])

    await move_employee(manager, employee, senior_group["id"], "2027-01-08")

    assert await get_bonus_total(employee, "today", "2027-01-05") == "0.00"
    assert await get_bonus_total(employee, "today", "2027-01-08") == "50.00"


async def test_backdated_move_awards_a_rule_that_has_ended(
    manager, employee, senior_group, create_rule
):
    await create_rule(appliesTo=[senior_group["id"]], end="2027-01-06")

    await move_employee(manager, employee, senior_group["id"], "2027-01-04")

    assert await get_bonus_total(employee, "today", "2027-01-05") == "50.00"


async def test_move_after_the_last_day_awards_nothing(manager, employee, senior_group, create_rule):
    await create_rule(appliesTo=[senior_group["id"]], end="2027-01-06")

    await move_employee(manager, employee, senior_group["id"], "2027-01-07")

    assert await get_bonus_total(employee, "month", "2027-01-08") == "0.00"


async def test_leaving_the_group_keeps_the_award(manager, employee, senior_group, create_rule):
    await move_employee(manager, employee, senior_group["id"], "2027-01-04")
    await create_rule(appliesTo=[senior_group["id"]])

    await move_employee(manager, employee, None, "2027-01-04")

    assert await get_bonus_total(employee, "month", "2027-01-08") == "50.00"


async def test_late_sale_from_a_day_in_the_group_awards(
    salon, manager, employee, haircut, senior_group, create_rule
):
    await create_rule(appliesTo=[senior_group["id"]], target="400")
    await move_employee(manager, employee, senior_group["id"], "2027-01-04")
    await move_employee(manager, employee, None, "2027-01-08")

    await salon.create_receipt(employee, haircut, at="2027-01-07T10:00")

    assert await get_bonus_total(employee, "today", "2027-01-07") == "50.00"
