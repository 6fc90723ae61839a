import pytest

from tests.support.salon import build_line, build_receipt_body, read_json


async def list_active_bonuses(person):
    return read_json(await person.client.get("/bonuses"))["active"]


@pytest.mark.parametrize(
    ("metric", "expected"),
    [("sales", "225.00"), ("productSales", "45.00"), ("serviceCount", "2.00")],
)
async def test_metric_uses_line_totals(salon, employee, haircut, create_rule, metric, expected):
    await create_rule(metric=metric)
    oil = await salon.create_product("Oil", product_type="retail", price="50.00", stock=5)
    lines = [build_line(haircut, qty=2), build_line(oil)]

    read_json(await salon.put_receipt(build_receipt_body(employee, lines, discount="25.00")))

    assert (await list_active_bonuses(employee))[0]["progress"]["current"] == expected


async def test_progress_says_what_remains_and_how_long(salon, employee, haircut, create_rule):
    await create_rule()
    await salon.create_receipt(employee, haircut, qty=2)

    [bonus] = await list_active_bonuses(employee)

    assert bonus["rule"]["daysLeft"] == 8
    assert bonus["progress"] == {
        "current": "200.00",
        "remaining": "100.00",
        "dailyPace": "13.00",
        "percent": 66,
        "earnedAmount": None,
        "earnedDate": None,
    }


async def test_progress_is_capped_at_100_percent(salon, employee, haircut, create_rule):
    await create_rule()

    await salon.create_receipt(employee, haircut, qty=9)

    assert (await list_active_bonuses(employee))[0]["progress"]["percent"] == 100


async def test_sale_that_awaits_approval_does_not_count(salon, employee, create_rule):
    await create_rule()
    color = await salon.create_product("Color", price="400.00", min_price="400.00")

    await salon.create_receipt(employee, color, unit_price="350.00")

    assert (await list_active_bonuses(employee))[0]["progress"]["current"] == "0.00"


async def test_employee_sees_only_running_rules_of_their_group(salon, employee, create_rule):
    other_group = await salon.create_salary_group("Senior")
    await create_rule(name="Running")
    await create_rule(name="Other group", appliesTo=[other_group["id"]])
    await create_rule(name="Upcoming", start="2027-01-09")
    await create_rule(name="Ended", end="2027-01-07")

    assert [bonus["rule"]["name"] for bonus in await list_active_bonuses(employee)] == ["Running"]


async def test_manager_sees_each_person_furthest_first(
    salon, manager, employee, haircut, create_rule
):
    rule = await create_rule()
    await salon.create_receipt(employee, haircut)

    people = read_json(await manager.client.get(f"/bonus-rules/{rule['id']}"))["people"]

    assert [(item["person"]["name"], item["progress"]["percent"]) for item in people] == [
        ("Maya Chen", 33),
        ("Dana Reyes", 0),
    ]
