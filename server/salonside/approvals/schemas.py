from typing import Literal
from uuid import UUID

from pydantic import Field

from salonside.access.people import PersonRead
from salonside.core.field_types import Money, OptionalReason
from salonside.core.pagination import PageQuery
from salonside.core.schemas import ApiModel
from salonside.models.receipts import ReceiptStatus
from salonside.receipts.schemas import ReceiptApprovalRead


class ApprovalQuery(PageQuery):
    status: Literal["pending", "approved", "declined", "decided"] | None = Field(
        default=None, description="`decided` is approved or declined"
    )


class ApprovalDecision(ApiModel):
    decision: Literal["approved", "declined"]
    note: OptionalReason = None


class ApprovalRead(ReceiptApprovalRead):
    receipt_id: UUID
    receipt_number: int
    receipt_status: ReceiptStatus
    receipt_pending_count: int = Field(description="Pending approvals of the same receipt")
    requested_by: UUID
    employee: PersonRead = Field(description="Who rang the line")
    shortfall: Money = Field(description="minTotal − lineTotal")


class PendingApprovalCount(ApiModel):
    count: int
