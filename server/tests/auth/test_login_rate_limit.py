async def post_failed_logins(salon, count):
    return [(await salon.post_login("unknown")).status_code for _ in range(count)]


async def test_login_after_100_failures_from_one_address_gets_429(salon):
    assert set(await post_failed_logins(salon, 100)) == {401}

    response = await salon.post_login("dana")

    assert response.status_code == 429
    assert 0 < int(response.headers["Retry-After"]) <= 900


async def test_successful_logins_do_not_count(salon):
    await post_failed_logins(salon, 99)

    assert [(await salon.post_login("dana")).status_code for _ in range(3)] == [200, 200, 200]


async def test_limit_resets_after_15_minutes(salon, travel_to):
    await post_failed_logins(salon, 101)
    travel_to("2027-01-08T18:16")

    assert (await salon.post_login("dana")).status_code == 200


async def test_limit_does_not_affect_another_address(salon, other_salon):
    await post_failed_logins(salon, 101)

    assert (await other_salon.post_login("dana")).status_code == 200
