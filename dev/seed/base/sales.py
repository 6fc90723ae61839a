"""Sends the planned sales of worked shifts to the register service."""

from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID

import time_machine
from sqlmodel import select

from dev.seed.base.punches import WorkedShift
from dev.seed.base.sale_plan import PlannedSale, plan_sales
from dev.seed.salon import Salon, get_product_id, get_seed_id, get_user_id
from salonside.core.money import round_money
from salonside.models.catalog import Product
from salonside.models.receipts import PaymentMethod, Receipt
from salonside.receipts.pricing import ProductSnapshot, calculate_pricing
from salonside.receipts.register import save_register_receipt
from salonside.receipts.schemas import PaymentWrite, ReceiptLineWrite, RegisterReceiptWrite


@dataclass(frozen=True)
class DueSale:
    receipt_id: UUID
    employee_id: UUID
    created_at: datetime
    plan: PlannedSale


def list_due_sales(shift: WorkedShift, day: date) -> list[DueSale]:
    username = shift.member.username
    sales = []
    for index, plan in enumerate(plan_sales(shift.member, day)):
        created_at = shift.clock_in + plan.time_after_clock_in
        if index == 0 and created_at > shift.worked_until:
            # Whoever has clocked in has a sale to show, however young the shift is.
            created_at = shift.clock_in + (shift.worked_until - shift.clock_in) * 0.8
        if created_at <= shift.worked_until:
            receipt_id = get_seed_id("receipt", username, day, index)
            sales.append(DueSale(receipt_id, get_user_id(username), created_at, plan))
    return sales


def build_receipt(salon: Salon, sale: DueSale, products: list[Product]) -> RegisterReceiptWrite:
    currency, plan = salon.store.currency, sale.plan
    subtotal = sum(product.price for product in products)
    body = RegisterReceiptWrite(
        employee_id=sale.employee_id,
        created_at=sale.created_at,
        customer_name=plan.customer_name,
        customer_email=plan.customer_email,
        discount=round_money(subtotal * plan.discount_rate, currency),
        lines=[
            ReceiptLineWrite(product_id=product.id, qty=1, unit_price=product.price)
            for product in products
        ],
    )
    snapshots = {product.id: ProductSnapshot.from_product(product) for product in products}
    pricing = calculate_pricing(
        body, snapshots, currency=currency, tax_rate=salon.store.tax_rate, fixed_tax=None
    )
    method = PaymentMethod(plan.payment_method)
    body.payments = [PaymentWrite(method=method, amount=pricing.total, tip=plan.tip)]
    return body


async def seed_sales(
    salon: Salon, day: date, shifts: list[WorkedShift], catalog: dict[UUID, Product]
) -> int:
    """Create the sales of `shifts` that are due and missing, and return their count."""
    select_ids = select(Receipt.id).where(
        Receipt.store_id == salon.store.id, Receipt.business_date == day
    )
    existing_ids = set(await salon.session.exec(select_ids))
    sales = [
        sale
        for shift in shifts
        for sale in list_due_sales(shift, day)
        if sale.receipt_id not in existing_ids
    ]
    for sale in sorted(sales, key=lambda sale: sale.created_at):
        products = [catalog[get_product_id(item.name)] for item in sale.plan.items]
        if all(product.active for product in products):
            body = build_receipt(salon, sale, products)
            # Notifications and bonus awards take their time from the clock.
            with time_machine.travel(sale.created_at):
                await save_register_receipt(salon.session, salon.store, sale.receipt_id, body)
    return len(sales)
