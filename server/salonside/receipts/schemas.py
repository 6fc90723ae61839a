import datetime as dt
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import Field

from salonside.access.people import PersonRead
from salonside.core.field_types import (
    CLEAN_TEXT,
    Amount,
    Email,
    LocalDate,
    Money,
    OptionalEmail,
    OptionalName,
    PastInstant,
    Percent,
    Reason,
    Timestamp,
)
from salonside.core.money import ZERO
from salonside.core.pagination import PageQuery
from salonside.core.periods import Period
from salonside.core.schemas import ApiModel, ReadModel
from salonside.models.catalog import ProductType
from salonside.models.receipts import ApprovalStatus, PaymentMethod, ReceiptAction, ReceiptStatus

MAX_QTY = 999
MAX_LINE_COUNT = 100
MAX_PAYMENT_COUNT = 20
MAX_RECEIPT_NUMBER = 2**31 - 1


class ReceiptLineWrite(ApiModel):
    product_id: UUID
    qty: int = Field(ge=1, le=MAX_QTY)
    unit_price: Amount


class PaymentWrite(ApiModel):
    method: PaymentMethod
    amount: Amount
    tip: Amount | None = None


class ReceiptContents(ApiModel):
    """What was sold, by whom, and how it was paid."""

    employee_id: UUID
    lines: list[ReceiptLineWrite] = Field(min_length=1, max_length=MAX_LINE_COUNT)
    discount: Amount | None = None
    payments: list[PaymentWrite] = Field(default_factory=list, max_length=MAX_PAYMENT_COUNT)

    @property
    def paid_total(self) -> Decimal:
        return sum((payment.amount for payment in self.payments), ZERO)


class RegisterReceiptWrite(ReceiptContents):
    created_at: PastInstant | None = None
    customer_name: OptionalName = None
    customer_email: OptionalEmail = None
    tax: Amount | None = Field(default=None, description="Omit it to apply the store's tax rate.")
    is_open: bool = Field(default=False, description="Saves the receipt unpaid.")


class ReceiptEdit(ReceiptContents):
    version: int = Field(description="The version that the manager read")
    reason: Reason


class ReceiptVoid(ApiModel):
    reason: Reason


class ReceiptEmail(ApiModel):
    email: Email


class ReceiptQuery(PageQuery):
    period: Period | None = Field(default=None, description="Replaces startDate and endDate")
    date: LocalDate | None = Field(default=None, description="Any day of `period`; default today")
    start_date: LocalDate | None = None
    end_date: LocalDate | None = None
    number: int | None = Field(default=None, ge=0, le=MAX_RECEIPT_NUMBER)
    employee_id: UUID | None = None
    status: ReceiptStatus | None = None
    customer: Annotated[str, Field(max_length=254), CLEAN_TEXT] | None = Field(
        default=None,
        description="Part of a name or email. Without startDate, it covers 90 days.",
    )


class ReceiptSummary(ReadModel):
    id: UUID
    number: int
    status: ReceiptStatus
    employee_id: UUID
    employee: PersonRead
    customer_name: str | None
    created_at: Timestamp
    total: Money
    commission: Money | None = Field(description="Null unless the receipt is completed")
    item_count: int
    line_count: int
    first_line_name: str


class ReceiptLineRead(ReadModel):
    line_index: int
    product_id: UUID
    name: str
    category: str
    product_type: ProductType
    qty: int
    unit_price: Money
    min_price: Money
    subtotal: Money = Field(description="qty × unitPrice")
    discount: Money = Field(description="This line's share of the receipt's discount")
    line_total: Money
    taxable: bool
    commissionable: bool


class PaymentRead(ReadModel):
    method: PaymentMethod
    amount: Money
    tip: Money


class ReceiptApprovalRead(ReadModel):
    id: UUID
    line_index: int
    product_name: str
    qty: int
    unit_price: Money = Field(description="As rung, before the receipt's discount")
    line_total: Money
    min_total: Money
    status: ApprovalStatus
    note: str | None
    created_at: Timestamp
    decided_by: UUID | None
    decided_by_name: str | None
    decided_at: Timestamp | None


class ReceiptRead(ReadModel):
    id: UUID
    number: int
    version: int
    status: ReceiptStatus
    employee_id: UUID
    employee: PersonRead
    customer_name: str | None
    customer_email: str | None
    created_at: Timestamp
    business_date: dt.date
    subtotal: Money
    discount: Money
    tax_rate: Percent
    tax: Money
    total: Money
    tip_total: Money
    edited_at: Timestamp | None
    void_reason: str | None
    lines: list[ReceiptLineRead]
    payments: list[PaymentRead]
    approvals: list[ReceiptApprovalRead] = Field(
        description="Newest first, including those from before a re-pricing"
    )


class HistoryLine(ReadModel):
    name: str
    qty: int
    unit_price: Money


class HistoryValues(ReadModel):
    """The values before or after an action. Those that it left alone are null."""

    status: ReceiptStatus | None = None
    employee_id: UUID | None = None
    employee_name: str | None = None
    lines: list[HistoryLine] | None = None
    discount: Money | None = None
    tax: Money | None = None
    total: Money | None = None
    payments: list[PaymentRead] | None = None
    product_name: str | None = Field(default=None, description="The subject of a decision")
    email: str | None = Field(default=None, description="The recipient of an email")


class HistoryEntryRead(ReadModel):
    id: UUID
    action: ReceiptAction
    actor: PersonRead | None = Field(description="Null for the register")
    reason: str | None
    before: HistoryValues
    after: HistoryValues
    created_at: Timestamp


class ReceiptDetail(ReceiptRead):
    commissionable_total: Money
    commission_pct: Percent | None = Field(description="Null if the employee had no pay rate")
    commission: Money | None = Field(description="Null unless the receipt is completed")
    is_pay_period_closed: bool = Field(description="If so, a change in pay becomes an adjustment")
    history: list[HistoryEntryRead] = Field(description="Newest first")


class ReceiptPreview(ReadModel):
    line_subtotals: list[Money]
    subtotal: Money
    discount: Money
    tax: Money
    total: Money
    unallocated_amount: Money = Field(description="total − payments; negative when overpaid")
    balancing_amounts: list[Money | None] = Field(
        description="For each payment, the amount that would leave nothing unallocated, if any"
    )
