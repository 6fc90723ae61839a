"""A receipt's arithmetic: discount allocation, tax and total. It reads no database."""

from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass
from decimal import Decimal
from typing import Self
from uuid import UUID

from salonside.core.errors import InvalidFieldError
from salonside.core.field_types import MAX_AMOUNT
from salonside.core.money import ZERO, get_minor_unit, round_money
from salonside.models.catalog import Product, ProductType
from salonside.models.receipts import ReceiptLine
from salonside.receipts.errors import ExcessiveDiscountError, PaymentMismatchError
from salonside.receipts.schemas import ReceiptContents


@dataclass(frozen=True)
class ProductSnapshot:
    """The product's values that a line keeps as of the sale. Each is a ReceiptLine column."""

    product_id: UUID
    name: str
    category: str
    product_type: ProductType
    unit_cost: Decimal
    min_price: Decimal
    taxable: bool
    commissionable: bool

    @classmethod
    def from_product(cls, product: Product) -> Self:
        return cls(
            product_id=product.id,
            name=product.name,
            category=product.category,
            product_type=product.product_type,
            unit_cost=product.cost,
            min_price=product.min_price,
            taxable=product.taxable,
            commissionable=product.commissionable,
        )

    @classmethod
    def from_line(cls, line: ReceiptLine) -> Self:
        return cls(**line.model_dump(include=set(cls.__dataclass_fields__)))


@dataclass(frozen=True)
class PricedLine:
    product: ProductSnapshot
    qty: int
    unit_price: Decimal
    subtotal: Decimal
    discount: Decimal

    @property
    def line_total(self) -> Decimal:
        return self.subtotal - self.discount

    @property
    def min_total(self) -> Decimal:
        return self.qty * self.product.min_price

    @property
    def needs_approval(self) -> bool:
        return self.line_total < self.min_total


@dataclass(frozen=True)
class Pricing:
    lines: list[PricedLine]
    subtotal: Decimal
    discount: Decimal
    tax: Decimal

    @property
    def total(self) -> Decimal:
        return self.subtotal - self.discount + self.tax


def sum_line_totals(lines: Iterable[PricedLine]) -> Decimal:
    return sum((line.line_total for line in lines), ZERO)


def allocate_discount(
    discount: Decimal, line_subtotals: Sequence[Decimal], currency: str
) -> list[Decimal]:
    """Split `discount` in proportion, by largest remainder, with ties to the earlier line."""
    if discount == 0:
        return [ZERO] * len(line_subtotals)
    minor_unit = get_minor_unit(currency)
    discount_units = int(discount / minor_unit)
    weights = [int(subtotal / minor_unit) for subtotal in line_subtotals]
    divisions = [divmod(discount_units * weight, sum(weights)) for weight in weights]
    shares = [quotient for quotient, _ in divisions]
    # The sort is stable, which gives a tie to the earlier line.
    indexes_by_remainder = sorted(range(len(shares)), key=lambda index: -divisions[index][1])
    for index in indexes_by_remainder[: discount_units - sum(shares)]:
        shares[index] += 1
    return [share * minor_unit for share in shares]


def calculate_pricing(
    contents: ReceiptContents,
    products: Mapping[UUID, ProductSnapshot],
    *,
    currency: str,
    tax_rate: Decimal,
    fixed_tax: Decimal | None,
) -> Pricing:
    """Price `contents`. A `fixed_tax` replaces the tax that `tax_rate` would give."""
    line_subtotals = [line.qty * line.unit_price for line in contents.lines]
    subtotal = sum(line_subtotals, ZERO)
    discount = contents.discount or ZERO
    if subtotal > MAX_AMOUNT:
        raise InvalidFieldError("lines", f"The subtotal of {subtotal} exceeds {MAX_AMOUNT}")
    if discount > subtotal:
        raise ExcessiveDiscountError(subtotal)

    shares = allocate_discount(discount, line_subtotals, currency)
    lines = [
        PricedLine(products[line.product_id], line.qty, line.unit_price, line_subtotal, share)
        for line, line_subtotal, share in zip(contents.lines, line_subtotals, shares, strict=True)
    ]
    taxable_total = sum_line_totals(line for line in lines if line.product.taxable)
    tax = round_money(taxable_total * tax_rate / 100, currency) if fixed_tax is None else fixed_tax
    return Pricing(lines, subtotal, discount, tax)


def validate_payments(
    contents: ReceiptContents, pricing: Pricing, *, allow_unpaid: bool = False
) -> None:
    unpaid_amount = pricing.total - contents.paid_total
    if unpaid_amount < 0 or (unpaid_amount > 0 and not allow_unpaid):
        raise PaymentMismatchError(paid_total=contents.paid_total, total=pricing.total)
