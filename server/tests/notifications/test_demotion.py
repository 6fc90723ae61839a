from uuid import UUID

import pytest

from tests.support.notifications import create_notification, list_notifications
from tests.support.salon import read_json


@pytest.fixture
async def second_manager(salon):
    return await salon.create_employee("Sam Ortiz", role="manager", username="sam")


async def demote_and_sign_in(salon, person):
    url = f"/employees/{person.id}"
    username = read_json(await salon.manager.client.patch(url, json={"role": "employee"}))[
        "username"
    ]
    return await salon.sign_in(username)


async def test_demotion_removes_the_sales_of_colleagues(salon, second_manager, employee):
    balayage = await salon.create_product("Balayage", price="200.00", min_price="180.00")
    await salon.create_receipt(employee, balayage)
    await salon.create_receipt(employee, balayage, unit_price="140.00")

    demoted_manager = await demote_and_sign_in(salon, second_manager)

    assert await list_notifications(demoted_manager) == []


async def test_demotion_keeps_only_own_timecard_flags(context, salon, second_manager, employee):
    for subject, body in [(second_manager, "Own"), (employee, "Colleague")]:
        await create_notification(
            context, second_manager, "timecardFlagged", subject_user_id=UUID(subject.id), body=body
        )

    demoted_manager = await demote_and_sign_in(salon, second_manager)

    assert [item["body"] for item in await list_notifications(demoted_manager)] == ["Own"]
