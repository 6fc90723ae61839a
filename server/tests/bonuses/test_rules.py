import asyncio

import pytest

from salonside.bonuses.announcements import announce_started_rules
from tests.support.notifications import list_notifications
from tests.support.salon import create_id, read_json


async def test_running_rule_is_announced_at_once(employee, create_rule):
    await create_rule()

    [notification] = await list_notifications(employee, "bonusActive")

    assert notification["body"] == "Winter goal: reach $300.00 in sales by Jan 15 to earn $50.00."


async def test_rule_is_not_announced_before_the_store_midnight(
    context, employee, create_rule, travel_to
):
    await create_rule(start="2027-01-09")
    travel_to("2027-01-08T23:58")

    await announce_started_rules(context)

    assert await list_notifications(employee, "bonusActive") == []


async def test_concurrent_workers_announce_a_started_rule_once(
    context, employee, create_rule, travel_to
):
    await create_rule(start="2027-01-09")
    travel_to("2027-01-09T00:01")

    await asyncio.gather(*(announce_started_rules(context) for _ in range(3)))

    assert len(await list_notifications(employee, "bonusActive")) == 1


async def test_edit_does_not_announce_again(employee, create_rule, update_rule):
    await update_rule(await create_rule(), name="Renamed")

    assert len(await list_notifications(employee, "bonusActive")) == 1


async def test_retry_creates_one_rule(manager, create_rule):
    rule = await create_rule()

    await create_rule(id=rule["id"])

    assert read_json(await manager.client.get("/bonus-rules"))["items"] == [rule]


async def test_ending_makes_today_the_last_day(manager, create_rule):
    rule = await create_rule()

    ended = read_json(await manager.client.post(f"/bonus-rules/{rule['id']}/end"))

    assert (ended["end"], ended["daysLeft"]) == ("2027-01-08", 1)


async def test_rule_that_nobody_earned_can_be_deleted(manager, create_rule):
    rule = await create_rule()

    await manager.client.delete(f"/bonus-rules/{rule['id']}")

    assert read_json(await manager.client.get("/bonus-rules"))["items"] == []


async def test_earned_rule_cannot_be_deleted(salon, manager, employee, haircut, create_rule):
    rule = await create_rule()
    await salon.create_receipt(employee, haircut, qty=3)

    assert (await manager.client.delete(f"/bonus-rules/{rule['id']}")).status_code == 409


@pytest.mark.parametrize(
    ("values", "expected_field"),
    [
        ({"end": "2026-12-31"}, "end"),
        ({"target": "0"}, "target"),
        ({"metric": "serviceCount", "target": "2.5"}, "target"),
        ({"appliesTo": [create_id()]}, "appliesTo"),
    ],
    ids=["end before start", "zero target", "fractional count", "unknown group"],
)
async def test_invalid_rule_names_the_field(post_rule, values, expected_field):
    response = await post_rule(**values)

    assert (response.status_code, list(response.json()["fields"])) == (422, [expected_field])
