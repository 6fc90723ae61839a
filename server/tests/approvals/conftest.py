import pytest

from tests.support.salon import build_line, build_receipt_body, read_json


@pytest.fixture
async def argan_oil(salon):
    return await salon.create_product(
        "Argan Oil", product_type="retail", price="34.00", min_price="30.00", stock=10
    )


@pytest.fixture
async def receipt(salon, employee, argan_oil):
    """Has one pending approval: 2 × 25.00 against a minimum of 60.00."""
    return await salon.create_receipt(employee, argan_oil, qty=2, unit_price="25.00")


@pytest.fixture
def approval(receipt):
    return receipt["approvals"][0]


@pytest.fixture
async def two_approval_receipt(salon, employee, argan_oil):
    lines = [build_line(argan_oil, unit_price=price) for price in ("25.00", "34.00", "20.00")]
    return read_json(await salon.put_receipt(build_receipt_body(employee, lines)))
