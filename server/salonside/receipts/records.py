"""Reads and writes a receipt together with its lines and payments."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from salonside.core.errors import InvalidFieldError, NotFoundError
from salonside.core.money import ZERO
from salonside.models.catalog import Product
from salonside.models.receipts import Payment, Receipt, ReceiptLine
from salonside.receipts.pricing import Pricing, ProductSnapshot, sum_line_totals
from salonside.receipts.schemas import ReceiptContents


@dataclass(frozen=True)
class ReceiptRecord:
    receipt: Receipt
    lines: Sequence[ReceiptLine]
    payments: Sequence[Payment]


async def find_record(
    session: AsyncSession, store_id: UUID, receipt_id: UUID
) -> ReceiptRecord | None:
    receipt = await session.get(Receipt, receipt_id)
    if receipt is None or receipt.store_id != store_id:
        return None
    lines = await session.exec(
        select(ReceiptLine)
        .where(ReceiptLine.receipt_id == receipt_id)
        .order_by(col(ReceiptLine.line_index))
    )
    payments = await session.exec(
        select(Payment).where(Payment.receipt_id == receipt_id).order_by(col(Payment.payment_index))
    )
    return ReceiptRecord(receipt, lines.all(), payments.all())


async def get_record(session: AsyncSession, store_id: UUID, receipt_id: UUID) -> ReceiptRecord:
    record = await find_record(session, store_id, receipt_id)
    if record is None:
        raise NotFoundError("Receipt", receipt_id)
    return record


async def load_product_snapshots(
    session: AsyncSession, store_id: UUID, contents: ReceiptContents
) -> dict[UUID, ProductSnapshot]:
    """Inactive products are included: a register that was offline may have sold them."""
    product_ids = {line.product_id for line in contents.lines}
    products = await session.exec(
        select(Product).where(Product.store_id == store_id, col(Product.id).in_(product_ids))
    )
    snapshots = {product.id: ProductSnapshot.from_product(product) for product in products}
    for index, line in enumerate(contents.lines):
        if line.product_id not in snapshots:
            problem = NotFoundError("Product", line.product_id).message
            raise InvalidFieldError(f"lines.{index}.productId", problem)
    return snapshots


async def delete_contents(session: AsyncSession, receipt_id: UUID) -> None:
    await session.exec(delete(ReceiptLine).where(col(ReceiptLine.receipt_id) == receipt_id))
    await session.exec(delete(Payment).where(col(Payment.receipt_id) == receipt_id))


async def save_contents(
    session: AsyncSession, receipt: Receipt, contents: ReceiptContents, pricing: Pricing
) -> ReceiptRecord:
    """Write `receipt` with the totals of `pricing`, and add its lines and payments."""
    _set_totals(receipt, contents, pricing)
    session.add(receipt)
    # The models declare no relationships, so the session would not insert the parent first.
    await session.flush()

    shared_columns: dict[str, Any] = {
        "store_id": receipt.store_id,
        "receipt_id": receipt.id,
        "employee_id": receipt.employee_id,
        "business_date": receipt.business_date,
    }
    lines = [
        ReceiptLine(
            **shared_columns,
            **vars(line.product),
            line_index=index,
            qty=line.qty,
            unit_price=line.unit_price,
            discount=line.discount,
            line_total=line.line_total,
        )
        for index, line in enumerate(pricing.lines)
    ]
    payments = [
        Payment(
            **shared_columns,
            payment_index=index,
            method=payment.method,
            amount=payment.amount,
            tip=payment.tip or ZERO,
        )
        for index, payment in enumerate(contents.payments)
    ]
    session.add_all([*lines, *payments])
    return ReceiptRecord(receipt, lines, payments)


def _set_totals(receipt: Receipt, contents: ReceiptContents, pricing: Pricing) -> None:
    lines = pricing.lines
    receipt.employee_id = contents.employee_id
    receipt.subtotal = pricing.subtotal
    receipt.discount = pricing.discount
    receipt.tax = pricing.tax
    receipt.total = pricing.total
    receipt.commissionable_total = sum_line_totals(
        line for line in lines if line.product.commissionable
    )
    receipt.cost_total = sum((line.qty * line.product.unit_cost for line in lines), ZERO)
    receipt.tip_total = sum((payment.tip or ZERO for payment in contents.payments), ZERO)
    receipt.item_count = sum(line.qty for line in lines)
    receipt.line_count = len(lines)
    receipt.first_line_name = lines[0].product.name
