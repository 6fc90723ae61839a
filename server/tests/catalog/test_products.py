import pytest

from tests.support.salon import create_id, read_json


async def put_product(person, product, **changes):
    body = {key: value for key, value in product.items() if key != "stock"} | changes
    return await person.client.put(f"/products/{product['id']}", json=body)


async def test_amounts_are_returned_with_the_digits_of_the_currency(salon):
    product = await salon.create_product(price="180", min_price="165.5")

    assert (product["price"], product["minPrice"]) == ("180.00", "165.50")


async def test_currency_without_minor_units_has_whole_amounts(create_salon):
    salon = await create_salon(currency="JPY")

    assert (await salon.create_product(price="5000.00"))["price"] == "5000"


async def test_saving_without_stock_keeps_the_stock(salon, manager):
    product = await salon.create_product(product_type="retail", stock=10)

    assert read_json(await put_product(manager, product, name="Renamed"))["stock"] == 10


async def test_saving_with_stock_replaces_the_stock(salon, manager):
    product = await salon.create_product(product_type="retail", stock=10)

    assert read_json(await put_product(manager, product, stock=3))["stock"] == 3


async def test_service_has_no_stock(salon):
    assert (await salon.create_product(product_type="service", stock=10))["stock"] is None


@pytest.mark.parametrize(("stock", "expected"), [(6, False), (5, True), (-1, True)])
async def test_stock_of_five_or_less_is_low(salon, stock, expected):
    product = await salon.create_product(product_type="retail", stock=stock)

    assert product["isLowStock"] is expected


async def test_category_takes_the_spelling_that_the_store_already_uses(salon):
    await salon.create_product(category="Hair Color")

    assert (await salon.create_product(category=" hair  color"))["category"] == "Hair Color"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("minPrice", "100.01"),
        ("price", "-1"),
        ("price", "1e30"),
        ("price", "NaN"),
        ("cost", "1.005"),
        ("name", "  "),
        ("name", "A\0B"),
        ("stock", 10**12),
    ],
)
async def test_invalid_value_names_the_field_and_changes_nothing(salon, manager, field, value):
    product = await salon.create_product()

    response = await put_product(manager, product, **{field: value})

    assert (response.status_code, list(response.json()["fields"])) == (422, [field])
    assert read_json(await manager.client.get("/products"))["items"] == [product]


async def test_id_of_another_store_is_refused(salon, other_salon):
    product = await salon.create_product()

    response = await put_product(other_salon.manager, product, name="Taken over")

    assert (response.status_code, list(response.json()["fields"])) == (409, ["id"])


async def test_employee_cannot_save_a_product(salon, employee):
    product = await salon.create_product() | {"id": create_id()}

    assert (await put_product(employee, product)).status_code == 403


async def test_register_lists_only_active_products(salon):
    await salon.create_product("Balayage")
    await salon.create_product("Perm", active=False)

    products = read_json(await salon.register.get("/register/products"))["items"]

    assert [product["name"] for product in products] == ["Balayage"]
