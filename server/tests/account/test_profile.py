import pytest

from tests.support.salon import DEFAULT_PIN, read_json


async def patch_profile(person, **values):
    return await person.client.patch("/me", json=values)


async def change_pin(person, old_pin=DEFAULT_PIN, new_pin="7391"):
    return await person.client.post("/me/pin", json={"oldPin": old_pin, "newPin": new_pin})


async def test_omitted_fields_keep_their_values(employee):
    await patch_profile(employee, phone="555 0100", address="1 Elm St")

    await patch_profile(employee, name="  Maya   Lin ")

    profile = read_json(await employee.client.get("/me"))
    assert (profile["name"], profile["phone"]) == ("Maya Lin", "555 0100")


async def test_blank_text_clears_a_field(employee):
    await patch_profile(employee, phone="555 0100")

    assert read_json(await patch_profile(employee, phone=" "))["phone"] is None


async def test_role_cannot_be_changed_through_the_profile(employee):
    assert read_json(await patch_profile(employee, role="manager"))["role"] == "employee"


async def test_manager_sets_an_alert_email(manager):
    profile = read_json(await patch_profile(manager, alertEmail=" dana@Example.com "))

    assert profile["alertEmail"] == "dana@example.com"


async def test_employee_cannot_set_an_alert_email(employee):
    assert (await patch_profile(employee, alertEmail="maya@example.com")).status_code == 422


async def test_sign_in_requires_the_new_pin(salon, employee):
    await change_pin(employee)

    assert (await salon.post_login("maya", DEFAULT_PIN)).status_code == 401
    assert (await salon.post_login("maya", "7391")).status_code == 200


async def test_new_pin_works_at_the_register(salon, employee):
    await change_pin(employee)

    body = {"username": "maya", "pin": "7391"}
    assert (await salon.register.post("/register/verify-pin", json=body)).status_code == 200


async def test_pin_change_signs_out_only_the_other_devices(salon, employee):
    other_device = await salon.sign_in("maya")

    await change_pin(employee)

    assert (await employee.client.get("/me")).status_code == 200
    assert (await other_device.client.get("/me")).status_code == 401


@pytest.mark.parametrize("pin", ["0000", "1234"])
async def test_guessable_new_pin_is_refused(employee, pin):
    response = await change_pin(employee, new_pin=pin)

    assert (response.status_code, list(response.json()["fields"])) == (422, ["newPin"])


async def test_wrong_old_pin_gets_422(employee):
    response = await change_pin(employee, old_pin="9999")

    assert (response.status_code, list(response.json()["fields"])) == (422, ["oldPin"])


async def test_wrong_old_pins_count_toward_the_lock(salon, employee):
    for _ in range(5):
        await change_pin(employee, old_pin="9999")

    assert (await salon.post_login("maya")).status_code == 423
