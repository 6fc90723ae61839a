import pytest

from tests.support.receipts import pay_by_card
from tests.support.salon import build_line, build_receipt_body, read_json

UNKNOWN_ID = "7b0c7d52-0000-4000-8000-000000000000"


@pytest.fixture
def body(employee, shampoo):
    """A valid sale of 20.00."""
    return build_receipt_body(employee, [build_line(shampoo)])


@pytest.fixture
def assert_rejected(salon, shampoo):
    """Assert that a body gets a 422 naming `field`, and leaves no receipt or stock change."""

    async def check_body(body, field):
        response = await salon.put_receipt(body)
        assert (response.status_code, list(response.json()["fields"])) == (422, [field])
        assert read_json(await salon.manager.client.get("/receipts"))["items"] == []
        assert await salon.get_stock(shampoo) == 10

    return check_body


@pytest.mark.parametrize(
    ("changes", "field"),
    [
        ({"employeeId": UNKNOWN_ID}, "employeeId"),
        ({"lines": []}, "lines"),
        ({"discount": "-1.00"}, "discount"),
        ({"discount": "20.01"}, "discount"),
        ({"tax": "NaN"}, "tax"),
        ({"customerName": "Erin\x00"}, "customerName"),
        ({"customerEmail": "erin@example.com\r\nBcc: x@example.com"}, "customerEmail"),
        ({"createdAt": "2027-01-08T18:06:00-05:00"}, "createdAt"),
        ({"createdAt": "2027-01-08T12:00:00"}, "createdAt"),
        ({"payments": []}, "payments"),
        ({"payments": pay_by_card("25.00"), "isOpen": True}, "payments"),
        ({"payments": pay_by_card("20.00", tip="-1")}, "payments.0.tip"),
        ({"payments": [{"method": "cheque", "amount": "20.00"}]}, "payments.0.method"),
    ],
)
async def test_invalid_field_is_named(assert_rejected, body, changes, field):
    await assert_rejected(body | changes, field)


@pytest.mark.parametrize(
    ("changes", "field"),
    [
        ({"productId": UNKNOWN_ID}, "lines.0.productId"),
        ({"qty": 0}, "lines.0.qty"),
        ({"qty": 10**12}, "lines.0.qty"),
        ({"unitPrice": "-20.00"}, "lines.0.unitPrice"),
        ({"unitPrice": "1e30"}, "lines.0.unitPrice"),
        ({"unitPrice": "20.001"}, "lines.0.unitPrice"),
        ({"qty": 999, "unitPrice": "9999999.99"}, "lines"),
    ],
)
async def test_invalid_line_is_named(assert_rejected, body, changes, field):
    await assert_rejected(body | {"lines": [body["lines"][0] | changes]}, field)


async def test_employee_of_another_store_is_rejected(assert_rejected, body, other_salon):
    await assert_rejected(body | {"employeeId": other_salon.manager.id}, "employeeId")


async def test_product_of_another_store_is_rejected(assert_rejected, body, other_salon):
    line = build_line(await other_salon.create_product(price="20.00"))

    await assert_rejected(body | {"lines": [line]}, "lines.0.productId")


async def test_receipt_id_of_another_store_is_a_conflict(salon, other_salon, body):
    receipt = await other_salon.create_receipt(
        other_salon.manager, await other_salon.create_product()
    )

    response = await salon.put_receipt(body, receipt["id"])

    assert (response.status_code, list(response.json()["fields"])) == (409, ["id"])


async def test_rejected_sale_uses_no_number(salon, body):
    await salon.put_receipt(body | {"payments": []})

    assert read_json(await salon.put_receipt(body))["number"] == 1


async def test_rejected_replacement_leaves_the_open_receipt_unchanged(salon, body):
    opened = read_json(await salon.put_receipt(body | {"isOpen": True}))

    await salon.put_receipt(body | {"payments": []}, opened["id"])

    assert read_json(await salon.register.get(f"/register/receipts/{opened['id']}")) == opened
