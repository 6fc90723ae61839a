from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import CheckConstraint, Field, Index, UniqueConstraint, text

from salonside.core.clock import get_current_time
from salonside.core.money import ZERO
from salonside.models.base import StoreOwned, create_enum_column
from salonside.models.catalog import ProductType


class ReceiptStatus(StrEnum):
    OPEN = "open"
    PENDING_APPROVAL = "pendingApproval"
    COMPLETED = "completed"
    DECLINED = "declined"
    VOIDED = "voided"


class PaymentMethod(StrEnum):
    CASH = "cash"
    CARD = "card"
    GIFT_CARD = "giftCard"
    OTHER = "other"


PAYMENT_METHOD_LABELS = {
    PaymentMethod.CASH: "Cash",
    PaymentMethod.CARD: "Card",
    PaymentMethod.GIFT_CARD: "Gift card",
    PaymentMethod.OTHER: "Other",
}


class ApprovalStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    DECLINED = "declined"


class ReceiptAction(StrEnum):
    REPRICED = "repriced"
    APPROVED = "approved"
    DECLINED = "declined"
    EDITED = "edited"
    VOIDED = "voided"
    EMAILED = "emailed"
    EMAIL_FAILED = "emailFailed"


class Receipt(StoreOwned, table=True):
    __tablename__ = "receipts"
    __table_args__ = (
        UniqueConstraint("store_id", "number"),
        Index(None, "store_id", "created_at", "id"),
        Index(None, "store_id", "status", "created_at", "id"),
        Index(None, "employee_id", "store_id", "created_at", "id"),
        # Pay and reports add up a date range from these two indexes alone.
        Index(
            None,
            "store_id",
            "business_date",
            postgresql_include=[
                "id",
                "status",
                "employee_id",
                "subtotal",
                "discount",
                "tax",
                "tip_total",
                "cost_total",
                "commissionable_total",
            ],
        ),
        Index(
            None,
            "employee_id",
            "store_id",
            "business_date",
            postgresql_include=[
                "id",
                "status",
                "subtotal",
                "discount",
                "tip_total",
                "commissionable_total",
            ],
        ),
        CheckConstraint("discount BETWEEN 0 AND subtotal AND tax >= 0", name="amounts"),
        CheckConstraint("total = subtotal - discount + tax", name="total"),
    )

    id: UUID = Field(primary_key=True)
    number: int
    version: int = 1
    status: ReceiptStatus = Field(
        default=ReceiptStatus.OPEN, sa_column=create_enum_column(ReceiptStatus)
    )
    employee_id: UUID = Field(foreign_key="users.id")
    customer_name: str | None = None
    customer_email: str | None = None
    customer_search_text: str | None = None
    created_at: datetime
    business_date: date
    subtotal: Decimal = ZERO
    discount: Decimal = ZERO
    tax_rate: Decimal = ZERO
    tax: Decimal = ZERO
    total: Decimal = ZERO
    edited_at: datetime | None = None
    void_reason: str | None = None

    # Derived from the lines and payments, so that lists and pay read this table alone.
    commissionable_total: Decimal = ZERO
    cost_total: Decimal = ZERO
    tip_total: Decimal = ZERO
    item_count: int = 0
    line_count: int = 0
    first_line_name: str = ""


class ReceiptPart(StoreOwned):
    """Repeats the receipt's employee and date, so that policies and indexes need no join."""

    receipt_id: UUID = Field(foreign_key="receipts.id", primary_key=True)
    employee_id: UUID = Field(foreign_key="users.id")
    business_date: date


class ReceiptLine(ReceiptPart, table=True):
    """A sold item, with the product's values as of the sale."""

    __tablename__ = "receipt_lines"
    __table_args__ = (
        # The first covers the reports, and the second covers bonus progress.
        Index(
            None,
            "store_id",
            "business_date",
            postgresql_include=[
                "receipt_id",
                "product_id",
                "name",
                "category",
                "product_type",
                "qty",
                "unit_cost",
                "discount",
                "line_total",
            ],
        ),
        Index(
            None,
            "employee_id",
            "store_id",
            "business_date",
            postgresql_include=["receipt_id", "product_type", "qty", "line_total"],
        ),
        CheckConstraint("qty > 0 AND unit_price >= 0 AND line_total >= 0", name="amounts"),
        CheckConstraint("line_total = qty * unit_price - discount", name="line_total"),
    )

    line_index: int = Field(primary_key=True)
    product_id: UUID = Field(foreign_key="products.id")
    name: str
    category: str
    product_type: ProductType = Field(sa_column=create_enum_column(ProductType))
    qty: int
    unit_price: Decimal
    unit_cost: Decimal
    min_price: Decimal
    discount: Decimal
    line_total: Decimal
    taxable: bool
    commissionable: bool

    @property
    def subtotal(self) -> Decimal:
        return self.qty * self.unit_price


class Payment(ReceiptPart, table=True):
    __tablename__ = "payments"
    __table_args__ = (
        Index(
            None,
            "store_id",
            "business_date",
            postgresql_include=["receipt_id", "method", "amount", "tip"],
        ),
        CheckConstraint("amount >= 0 AND tip >= 0", name="amounts"),
    )

    payment_index: int = Field(primary_key=True)
    method: PaymentMethod = Field(sa_column=create_enum_column(PaymentMethod))
    amount: Decimal
    tip: Decimal


class ReceiptSubmission(StoreOwned, table=True):
    """The hash of a register body that was accepted, which makes its repeats no-ops."""

    __tablename__ = "receipt_submissions"

    receipt_id: UUID = Field(foreign_key="receipts.id", primary_key=True)
    body_hash: str = Field(primary_key=True)


class PriceApproval(StoreOwned, table=True):
    """A line below its minimum. It keeps the line's values, which re-pricing replaces."""

    __tablename__ = "price_approvals"
    __table_args__ = (
        Index(None, "store_id", "created_at", "id"),
        Index(None, "store_id", "decided_at", "id"),
        Index(None, "store_id", postgresql_where=text("status = 'pending'")),
        CheckConstraint("(status = 'pending') = (decided_by IS NULL)", name="decision"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    receipt_id: UUID = Field(foreign_key="receipts.id", index=True)
    line_index: int
    product_name: str
    qty: int
    unit_price: Decimal
    line_total: Decimal
    min_total: Decimal
    requested_by: UUID = Field(foreign_key="users.id")
    created_at: datetime = Field(default_factory=get_current_time)
    status: ApprovalStatus = Field(
        default=ApprovalStatus.PENDING, sa_column=create_enum_column(ApprovalStatus)
    )
    decided_by: UUID | None = Field(default=None, foreign_key="users.id")
    decided_at: datetime | None = None
    note: str | None = None
    alert_emailed_at: datetime | None = None

    @property
    def shortfall(self) -> Decimal:
        return self.min_total - self.line_total


class ReceiptHistoryEntry(StoreOwned, table=True):
    """Append-only. `before` and `after` refer to people by id, never by name."""

    __tablename__ = "receipt_history"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    receipt_id: UUID = Field(foreign_key="receipts.id", index=True)
    action: ReceiptAction = Field(sa_column=create_enum_column(ReceiptAction))
    actor_id: UUID | None = Field(foreign_key="users.id")
    reason: str | None = None
    before: dict[str, Any] = Field(default_factory=dict, sa_type=JSONB)
    after: dict[str, Any] = Field(default_factory=dict, sa_type=JSONB)
    created_at: datetime = Field(default_factory=get_current_time)
