from tests.support.salon import read_json


async def test_manager_changes_the_name_and_tax_rate(manager, employee):
    await manager.client.patch("/store", json={"name": "Juniper Two", "taxRate": "8.875"})

    store = read_json(await employee.client.get("/store"))

    assert (store["name"], store["taxRate"]) == ("Juniper Two", "8.875")


async def test_tax_rate_above_100_names_the_field(manager):
    response = await manager.client.patch("/store", json={"taxRate": "887.5"})

    assert (response.status_code, list(response.json()["fields"])) == (422, ["taxRate"])
