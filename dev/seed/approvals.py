"""Sales rung under the minimum price: two that await a manager and two that were decided."""

from dataclasses import dataclass
from datetime import timedelta
from decimal import Decimal

import time_machine
from sqlmodel import select

from dev.seed.salon import Salon, get_product_id, get_seed_id, get_user_id
from salonside.approvals.decisions import decide_approval
from salonside.approvals.schemas import ApprovalDecision
from salonside.core.money import round_money
from salonside.models.receipts import PaymentMethod, PriceApproval, Receipt
from salonside.receipts.register import save_register_receipt
from salonside.receipts.schemas import PaymentWrite, ReceiptLineWrite, RegisterReceiptWrite


@dataclass(frozen=True)
class UnderMinimumSale:
    username: str
    product_name: str
    unit_price: int
    minutes_ago: int
    decision: ApprovalDecision | None = None


SALES = (
    UnderMinimumSale(
        "maya",
        "Root Touch-Up",
        65,
        95,
        ApprovalDecision(decision="approved", note="Redo of last week's color"),
    ),
    UnderMinimumSale(
        "jordan",
        "Keratin Smoothing",
        180,
        50,
        ApprovalDecision(decision="declined", note="Offer $220 at the lowest"),
    ),
    UnderMinimumSale("jordan", "Balayage", 140, 2),
    UnderMinimumSale("hana", "Gel Manicure", 36, 1),
)


async def seed_approvals(salon: Salon) -> None:
    for sale in SALES:
        receipt_id = get_seed_id("under-minimum-receipt", sale.product_name)
        if await salon.session.get(Receipt, receipt_id):
            continue
        price = Decimal(sale.unit_price)
        line = ReceiptLineWrite(
            product_id=get_product_id(sale.product_name), qty=1, unit_price=price
        )
        tax = round_money(price * salon.store.tax_rate / 100, salon.store.currency)
        body = RegisterReceiptWrite(
            employee_id=get_user_id(sale.username),
            lines=[line],
            tax=tax,
            payments=[PaymentWrite(method=PaymentMethod.CARD, amount=price + tax)],
        )
        with time_machine.travel(salon.now - timedelta(minutes=sale.minutes_ago)):
            await save_register_receipt(salon.session, salon.store, receipt_id, body)
            if sale.decision:
                select_id = select(PriceApproval.id).where(PriceApproval.receipt_id == receipt_id)
                approval_id = (await salon.session.exec(select_id)).one()
                await decide_approval(
                    salon.session, salon.get_caller("dana"), approval_id, sale.decision
                )
