import pytest

from tests.support.salon import DEFAULT_PIN, read_json


async def test_login_returns_the_role_from_the_store_record(salon, employee):
    login = read_json(await salon.post_login("maya"))

    assert (login["user"]["id"], login["user"]["role"]) == (employee.id, "employee")


async def test_login_returns_the_date_and_offset_of_the_store(salon, travel_to):
    travel_to("2027-03-21T20:30")

    store = read_json(await salon.post_login("dana"))["store"]

    assert store["today"] == "2027-03-21"
    assert store["now"].endswith("-04:00")


async def test_login_ignores_letter_case_and_surrounding_spaces(salon):
    body = {"storeCode": f" {salon.code.upper()} ", "username": " DANA ", "pin": DEFAULT_PIN}

    assert (await salon.anonymous.post("/auth/login", json=body)).status_code == 200


@pytest.mark.parametrize("override", [{"storeCode": "unknown"}, {"username": "unknown"}])
async def test_unknown_store_or_username_looks_like_a_wrong_pin(salon, override):
    body = {"storeCode": salon.code, "username": "dana", "pin": DEFAULT_PIN} | override

    response = await salon.anonymous.post("/auth/login", json=body)

    assert response.status_code == 401
    assert response.json() == (await salon.post_login("dana", "9999")).json()


@pytest.mark.parametrize("pin", ["123", "12345", "abcd", "١٢٣٤", "4826\n", 4826])
async def test_malformed_pin_names_the_field(salon, pin):
    response = await salon.post_login("dana", pin)

    assert (response.status_code, list(response.json()["fields"])) == (422, ["pin"])


async def test_nul_in_username_names_the_field(salon):
    response = await salon.post_login("da\0na")

    assert (response.status_code, list(response.json()["fields"])) == (422, ["username"])


async def test_logout_revokes_the_token(manager):
    await manager.client.post("/auth/logout")

    assert (await manager.client.get("/me")).status_code == 401


async def test_logout_keeps_other_devices_signed_in(salon, manager):
    other_device = await salon.sign_in("dana")

    await manager.client.post("/auth/logout")

    assert (await other_device.client.get("/me")).status_code == 200


async def test_token_expires_after_a_year(manager, travel_to):
    travel_to("2028-01-09T18:00")

    assert (await manager.client.get("/me")).status_code == 401


async def test_register_key_is_not_a_session_token(salon):
    assert (await salon.register.get("/me")).status_code == 401


async def test_session_token_is_not_a_register_key(manager):
    assert (await manager.client.get("/register/products")).status_code == 401


async def test_register_verifies_the_same_pin_as_the_app(salon, employee):
    body = {"username": "Maya", "pin": DEFAULT_PIN}

    user = read_json(await salon.register.post("/register/verify-pin", json=body))

    assert user["id"] == employee.id


async def test_register_cannot_verify_a_user_of_another_store(other_salon, employee):
    body = {"username": "maya", "pin": DEFAULT_PIN}

    assert (await other_salon.register.post("/register/verify-pin", json=body)).status_code == 401
