"""Asks the managers about lines that were rung below their minimum price."""

from sqlmodel.ext.asyncio.session import AsyncSession

from salonside.core.clock import get_current_time
from salonside.core.events import EventType, publish_event
from salonside.core.money import format_money
from salonside.core.store_profile import StoreProfile
from salonside.models.notifications import NotificationType
from salonside.models.receipts import PriceApproval, Receipt
from salonside.notifications.service import NotificationContent, notify_managers
from salonside.receipts.pricing import Pricing


async def request_approvals(
    session: AsyncSession, store: StoreProfile, receipt: Receipt, pricing: Pricing
) -> None:
    now = get_current_time()
    approvals = [
        PriceApproval(
            store_id=store.id,
            receipt_id=receipt.id,
            line_index=index,
            product_name=line.product.name,
            qty=line.qty,
            unit_price=line.unit_price,
            line_total=line.line_total,
            min_total=line.min_total,
            requested_by=receipt.employee_id,
            created_at=now,
        )
        for index, line in enumerate(pricing.lines)
        if line.needs_approval
    ]
    session.add_all(approvals)
    for approval in approvals:
        publish_event(session, EventType.APPROVAL_CREATED, store.id, resource_id=approval.id)
    contents = [_build_notification(approval, store.currency) for approval in approvals]
    await notify_managers(session, store.id, *contents)


def _describe_approval(approval: PriceApproval, currency: str) -> str:
    """Return "2 × Balayage at $280.00 (minimum $360.00)"."""
    qty_prefix = f"{approval.qty} × " if approval.qty > 1 else ""
    return (
        f"{qty_prefix}{approval.product_name} at {format_money(approval.line_total, currency)}"
        f" (minimum {format_money(approval.min_total, currency)})"
    )


def _build_notification(approval: PriceApproval, currency: str) -> NotificationContent:
    return NotificationContent(
        type=NotificationType.APPROVAL_REQUESTED,
        title_template="{name} needs a price approval",
        body=_describe_approval(approval, currency),
        subject_user_id=approval.requested_by,
        resource_id=approval.id,
    )
