import asyncio

from tests.support.notifications import list_notifications
from tests.support.receipts import post_void
from tests.support.salon import read_json


async def list_awards(person):
    items = read_json(await person.client.get("/bonuses/awards"))["items"]
    return [(item["date"], item["amount"]) for item in items]


async def test_reaching_the_target_adds_the_award_to_pay(salon, employee, haircut, create_rule):
    await create_rule()

    await salon.create_receipt(employee, haircut, qty=3)

    assert read_json(await employee.client.get("/dashboard?period=today"))["bonusTotal"] == "50.00"


async def test_one_cent_short_earns_nothing(salon, employee, haircut, create_rule):
    await create_rule()

    await salon.create_receipt(employee, haircut, qty=3, discount="0.01")

    assert await list_awards(employee) == []


async def test_concurrent_sales_give_one_award_and_one_notification(
    salon, employee, haircut, create_rule
):
    await create_rule()

    await asyncio.gather(*(salon.create_receipt(employee, haircut) for _ in range(20)))

    assert await list_awards(employee) == [("2027-01-08", "50.00")]
    assert len(await list_notifications(employee, "bonusReached")) == 1


async def test_new_rule_awards_on_the_day_the_target_was_reached(
    salon, employee, haircut, create_rule
):
    for day in ["04", "05", "06", "07"]:
        await salon.create_receipt(employee, haircut, at=f"2027-01-{day}T12:00")

    await create_rule()

    assert await list_awards(employee) == [("2027-01-06", "50.00")]


async def test_lowering_the_target_awards_at_once(
    salon, employee, haircut, create_rule, update_rule
):
    rule = await create_rule()
    await salon.create_receipt(employee, haircut)

    await update_rule(rule, target="100")

    assert await list_awards(employee) == [("2027-01-08", "50.00")]


async def test_editing_the_rule_leaves_an_award_as_it_was(
    salon, employee, haircut, create_rule, update_rule
):
    rule = await create_rule()
    await salon.create_receipt(employee, haircut, qty=3)

    await update_rule(rule, target="900", amount="10")

    assert await list_awards(employee) == [("2027-01-08", "50.00")]


async def test_void_below_the_target_revokes_the_award(
    salon, manager, employee, haircut, create_rule
):
    await create_rule()
    receipt = await salon.create_receipt(employee, haircut, qty=3)

    read_json(await post_void(manager, receipt))

    assert await list_awards(employee) == []


async def test_void_is_judged_by_the_target_that_was_reached(
    salon, manager, employee, haircut, create_rule, update_rule
):
    rule = await create_rule()
    await salon.create_receipt(employee, haircut, qty=3)
    extra_receipt = await salon.create_receipt(employee, haircut)
    await update_rule(rule, target="900")

    read_json(await post_void(manager, extra_receipt))

    assert await list_awards(employee) == [("2027-01-08", "50.00")]


async def test_reaching_the_target_again_reinstates_the_same_award(
    salon, manager, employee, haircut, create_rule
):
    await create_rule()
    receipt = await salon.create_receipt(employee, haircut, qty=3, at="2027-01-05T12:00")
    read_json(await post_void(manager, receipt))

    await salon.create_receipt(employee, haircut, qty=3)

    assert await list_awards(employee) == [("2027-01-05", "50.00")]
    assert len(await list_notifications(employee, "bonusReached")) == 1


async def test_sales_outside_the_window_do_not_count(salon, employee, haircut, create_rule):
    await create_rule(start="2027-01-05", end="2027-01-07")

    await salon.create_receipt(employee, haircut, qty=3, at="2027-01-04T23:59")
    await salon.create_receipt(employee, haircut, qty=3, at="2027-01-08T00:00")

    assert await list_awards(employee) == []


async def test_only_the_listed_salary_groups_earn(salon, employee, haircut, create_rule):
    senior_group = await salon.create_salary_group("Senior")
    senior = await salon.create_employee("Jordan Lee", group=senior_group)
    await create_rule(appliesTo=[senior_group["id"]])

    await salon.create_receipt(employee, haircut, qty=3)
    await salon.create_receipt(senior, haircut, qty=3)

    assert (len(await list_awards(employee)), len(await list_awards(senior))) == (0, 1)
