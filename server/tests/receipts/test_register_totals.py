import pytest

from tests.support.receipts import pay_by_card
from tests.support.salon import build_line, build_receipt_body, read_json


@pytest.fixture
async def taxed_salon(create_salon):
    return await create_salon(tax_rate="8.875")


async def test_discount_remainder_goes_to_the_earliest_line(salon, employee):
    line = build_line(await salon.create_product(price="30.00"))
    body = build_receipt_body(employee, [line, line, line], discount="10.00")

    receipt = read_json(await salon.put_receipt(body))

    assert [line["discount"] for line in receipt["lines"]] == ["3.34", "3.33", "3.33"]
    assert [line["lineTotal"] for line in receipt["lines"]] == ["26.66", "26.67", "26.67"]


async def test_tax_applies_after_the_discount(taxed_salon):
    product = await taxed_salon.create_product(price="19.99")

    receipt = await taxed_salon.create_receipt(
        taxed_salon.manager, product, qty=3, discount="6.00", payments=pay_by_card("58.76")
    )

    assert (receipt["subtotal"], receipt["tax"], receipt["total"]) == ("59.97", "4.79", "58.76")


@pytest.mark.parametrize("amount", ["58.75", "58.77"])
async def test_payments_one_cent_from_the_total_are_rejected(taxed_salon, amount):
    line = build_line(await taxed_salon.create_product(price="19.99"), qty=3)
    body = build_receipt_body(
        taxed_salon.manager, [line], discount="6.00", payments=pay_by_card(amount)
    )

    response = await taxed_salon.put_receipt(body)

    assert response.status_code == 422
    assert response.json()["fields"] == {
        "payments": f"The amounts sum to {amount}; the total is 58.76"
    }


async def test_tax_is_rounded_once_per_receipt(taxed_salon):
    line = build_line(await taxed_salon.create_product(price="0.05"))
    body = build_receipt_body(taxed_salon.manager, [line] * 4, payments=pay_by_card("0.22"))

    assert read_json(await taxed_salon.put_receipt(body))["tax"] == "0.02"


async def test_half_a_cent_of_tax_rounds_up(taxed_salon):
    product = await taxed_salon.create_product(price="12.00")

    receipt = await taxed_salon.create_receipt(
        taxed_salon.manager, product, payments=pay_by_card("13.07")
    )

    assert receipt["tax"] == "1.07"


async def test_only_taxable_lines_are_taxed(taxed_salon):
    taxable = await taxed_salon.create_product(price="100.00")
    exempt = await taxed_salon.create_product(price="100.00", taxable=False)
    lines = [build_line(taxable), build_line(exempt)]
    body = build_receipt_body(
        taxed_salon.manager, lines, discount="40.00", payments=pay_by_card("167.10")
    )

    assert read_json(await taxed_salon.put_receipt(body))["tax"] == "7.10"


@pytest.mark.parametrize(("tax", "total"), [("9.00", "109.00"), ("0.00", "100.00")])
async def test_tax_sent_by_the_register_is_kept(taxed_salon, tax, total):
    product = await taxed_salon.create_product(price="100.00")

    receipt = await taxed_salon.create_receipt(
        taxed_salon.manager, product, tax=tax, payments=pay_by_card(total)
    )

    assert (receipt["tax"], receipt["total"]) == (tax, total)


async def test_tip_is_outside_the_total(salon, employee):
    product = await salon.create_product(price="100.00")

    receipt = await salon.create_receipt(employee, product, payments=pay_by_card("100", tip="18"))

    assert (receipt["total"], receipt["tipTotal"]) == ("100.00", "18.00")


async def test_fully_discounted_receipt_needs_no_payment(salon, employee):
    product = await salon.create_product(price="100.00")

    receipt = await salon.create_receipt(employee, product, discount="100.00", payments=[])

    assert (receipt["status"], receipt["total"]) == ("completed", "0.00")


async def test_currency_without_cents_rounds_to_whole_units(create_salon):
    salon = await create_salon(currency="JPY", tax_rate="10")
    product = await salon.create_product(price="1005")

    receipt = await salon.create_receipt(salon.manager, product, payments=pay_by_card("1106"))

    assert (receipt["tax"], receipt["total"]) == ("101", "1106")
