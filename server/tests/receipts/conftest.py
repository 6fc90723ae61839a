import pytest


@pytest.fixture
async def shampoo(salon):
    return await salon.create_product("Shampoo", product_type="retail", price="20.00", stock=10)


@pytest.fixture
async def balayage(salon):
    return await salon.create_product("Balayage", price="200.00", min_price="180.00")
