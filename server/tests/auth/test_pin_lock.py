import asyncio
from collections import Counter

from tests.support.salon import DEFAULT_PIN


async def post_wrong_pins(salon, count):
    return [(await salon.post_login("maya", "9999")).status_code for _ in range(count)]


async def test_five_wrong_pins_get_401_and_the_sixth_423(salon, employee):
    assert await post_wrong_pins(salon, 6) == [401, 401, 401, 401, 401, 423]


async def test_lock_refuses_the_right_pin_for_15_minutes(salon, employee, travel_to):
    travel_to("2027-01-08T19:00")
    await post_wrong_pins(salon, 5)
    travel_to("2027-01-08T19:14")

    response = await salon.post_login("maya")

    assert response.status_code == 423
    assert response.json()["lockedUntil"].startswith("2027-01-08T19:15:")


async def test_lock_expiry_clears_the_count(salon, employee, travel_to):
    await post_wrong_pins(salon, 5)
    travel_to("2027-01-08T18:16")

    assert await post_wrong_pins(salon, 6) == [401, 401, 401, 401, 401, 423]


async def test_successful_login_clears_the_count(salon, employee):
    await post_wrong_pins(salon, 4)

    await salon.sign_in("maya")

    assert await post_wrong_pins(salon, 5) == [401, 401, 401, 401, 401]


async def test_register_shares_the_lock_with_the_app(salon, employee):
    await post_wrong_pins(salon, 5)

    body = {"username": "maya", "pin": DEFAULT_PIN}
    assert (await salon.register.post("/register/verify-pin", json=body)).status_code == 423


async def test_wrong_pins_at_the_register_lock_the_app(salon, employee):
    for _ in range(5):
        await salon.register.post("/register/verify-pin", json={"username": "maya", "pin": "9999"})

    assert (await salon.post_login("maya")).status_code == 423


async def test_five_of_50_concurrent_wrong_pins_are_evaluated(salon, employee):
    responses = await asyncio.gather(*(salon.post_login("maya", "9999") for _ in range(50)))

    assert Counter(response.status_code for response in responses) == {401: 5, 423: 45}


async def test_concurrent_correct_pins_do_not_lock_the_account(salon, employee):
    responses = await asyncio.gather(*(salon.post_login("maya") for _ in range(20)))

    assert Counter(response.status_code for response in responses) == {200: 20}


async def test_lock_notifies_the_manager_once(salon, manager, employee, database):
    await post_wrong_pins(salon, 7)

    rows = database.execute("SELECT type FROM notifications WHERE user_id = %s", [manager.id])
    assert rows.fetchall() == [("accountLocked",)]
