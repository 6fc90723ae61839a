"""What a change to a receipt causes elsewhere: stock, pay, events and notifications."""

from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from salonside.bonuses.awards import evaluate_bonuses
from salonside.core.events import Audience, EventType, publish_event
from salonside.core.money import format_money
from salonside.core.periods import DateRange
from salonside.core.store_profile import StoreProfile
from salonside.models.notifications import NotificationType
from salonside.models.receipts import Receipt
from salonside.notifications.service import NotificationContent, notify_managers
from salonside.pay.adjustments import reconcile_closed_periods
from salonside.receipts.records import ReceiptRecord
from salonside.receipts.stock import adjust_stock


def publish_receipt_event(
    session: AsyncSession,
    event_type: EventType,
    receipt: Receipt,
    previous_employee_id: UUID | None = None,
) -> None:
    """Tell the managers, the credited employee and the one who was credited before."""
    publish_event(
        session, event_type, receipt.store_id, resource_id=receipt.id, user_id=receipt.employee_id
    )
    if previous_employee_id not in {None, receipt.employee_id}:
        publish_event(
            session,
            event_type,
            receipt.store_id,
            resource_id=receipt.id,
            user_id=previous_employee_id,
            audience=Audience.USER_ONLY,
        )


async def update_pay(
    session: AsyncSession,
    store: StoreProfile,
    receipt: Receipt,
    *,
    cause: str,
    is_correction: bool,
    previous_employee_id: UUID | None = None,
) -> None:
    """Bring bonuses and closed periods up to date. `cause` completes "Receipt #12 …"."""
    user_ids = {receipt.employee_id, previous_employee_id or receipt.employee_id}
    award_dates = await evaluate_bonuses(
        session, store, user_ids, receipt.business_date, can_revoke=is_correction
    )
    affected_dates = [receipt.business_date, *award_dates]
    date_range = DateRange(min(affected_dates), max(affected_dates))
    bonus_note = ", bonus recalculated" if award_dates else ""
    await reconcile_closed_periods(
        session, store, user_ids, date_range, f"Receipt #{receipt.number} {cause}{bonus_note}"
    )


async def apply_completed_sale(
    session: AsyncSession, store: StoreProfile, record: ReceiptRecord
) -> None:
    """Call once, in the transaction that completes the receipt."""
    receipt = record.receipt
    await adjust_stock(session, store.id, sold_lines=record.lines)
    await update_pay(session, store, receipt, cause="completed", is_correction=False)
    content = NotificationContent(
        type=NotificationType.SALE_COMPLETED,
        title_template="New sale by {name}",
        body=f"{format_money(receipt.total, store.currency)} · Receipt #{receipt.number}",
        subject_user_id=receipt.employee_id,
        resource_id=receipt.id,
    )
    await notify_managers(session, store.id, content)
