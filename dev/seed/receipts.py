"""Edits two of yesterday's sales and voids a third."""

from datetime import timedelta
from decimal import Decimal

import time_machine
from sqlmodel import col, select

from dev.seed.salon import Salon
from salonside.models.receipts import PaymentMethod, Receipt, ReceiptStatus
from salonside.receipts.corrections import edit_receipt, preview_edit, void_receipt
from salonside.receipts.records import get_record
from salonside.receipts.schemas import (
    PaymentWrite,
    ReceiptEdit,
)

CORRECTION_DELAY = timedelta(minutes=13)


async def seed_receipts(salon: Salon) -> None:
    statement = select(Receipt).where(
        Receipt.store_id == salon.store.id,
        Receipt.business_date == salon.today - timedelta(days=1),
    )
    receipts = (await salon.session.exec(statement.order_by(col(Receipt.number)).limit(3))).all()
    is_untouched = all(
        receipt.version == 1 and receipt.status is ReceiptStatus.COMPLETED for receipt in receipts
    )
    if not is_untouched:
        return
    for receipt, apply_correction in zip(
        receipts, (split_payment, add_discount, void_duplicate), strict=False
    ):
        with time_machine.travel(receipt.created_at + CORRECTION_DELAY):
            await apply_correction(salon, receipt)


async def build_edit(salon: Salon, receipt: Receipt, reason: str) -> ReceiptEdit:
    record = await get_record(salon.session, salon.store.id, receipt.id)
    values = receipt.model_dump() | {"lines": record.lines, "payments": record.payments}
    return ReceiptEdit.model_validate(values | {"reason": reason}, from_attributes=True)


async def split_payment(salon: Salon, receipt: Receipt) -> None:
    edit = await build_edit(salon, receipt, "Gift card was missed")
    gift_amount = min(Decimal(25), edit.payments[0].amount // 2)
    edit.payments[0].amount -= gift_amount
    edit.payments.append(PaymentWrite(method=PaymentMethod.GIFT_CARD, amount=gift_amount))
    await edit_receipt(salon.session, salon.get_caller("dana"), receipt.id, edit)


async def add_discount(salon: Salon, receipt: Receipt) -> None:
    edit = await build_edit(salon, receipt, "Birthday discount wasn’t applied")
    edit.discount = receipt.discount + 5
    preview = await preview_edit(salon.session, salon.store, receipt.id, edit)
    edit.payments[0].amount += preview.unallocated_amount
    await edit_receipt(salon.session, salon.get_caller("marcus"), receipt.id, edit)


async def void_duplicate(salon: Salon, receipt: Receipt) -> None:
    await void_receipt(salon.session, salon.get_caller("dana"), receipt.id, "Rung twice")
