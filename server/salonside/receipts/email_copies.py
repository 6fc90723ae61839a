"""Emails a copy of a receipt to a customer."""

import logging
from datetime import timedelta
from email.message import EmailMessage
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from salonside.access.caller import Caller
from salonside.access.people import get_user
from salonside.access.rate_limits import RateLimit, consume_rate_limit
from salonside.core.context import AppContext
from salonside.core.date_text import format_time, format_weekday_date
from salonside.core.errors import EmailDeliveryError
from salonside.core.events import EventType
from salonside.core.settings import Settings
from salonside.core.store_profile import StoreProfile
from salonside.core.templates import build_email
from salonside.models.receipts import (
    PAYMENT_METHOD_LABELS,
    Receipt,
    ReceiptAction,
    ReceiptStatus,
)
from salonside.receipts.effects import publish_receipt_event
from salonside.receipts.errors import require_status
from salonside.receipts.history import add_history_entry
from salonside.receipts.records import ReceiptRecord, get_record
from salonside.receipts.schemas import HistoryValues

logger = logging.getLogger(__name__)

RECEIPT_EMAIL_LIMIT = RateLimit("receipt-email", max_request_count=60, window=timedelta(hours=1))


async def email_receipt(
    session: AsyncSession, context: AppContext, manager: Caller, receipt_id: UUID, recipient: str
) -> ReceiptRecord:
    """Send the receipt and log the attempt in its history, whether or not it is delivered."""
    store = manager.store
    await consume_rate_limit(session, RECEIPT_EMAIL_LIMIT, str(manager.id))
    record = await get_record(session, store.id, receipt_id)
    receipt = record.receipt
    require_status(receipt, ReceiptStatus.COMPLETED)
    employee = await get_user(session, store.id, receipt.employee_id)
    employee_name = None if employee.deleted_at else employee.name
    # Committing returns the connection to the pool, so a slow SMTP server delays no one else.
    await session.commit()

    try:
        message = _build_message(context.settings, store, record, employee_name, recipient)
        await context.email_sender.send_email(message)
    except EmailDeliveryError as error:
        logger.warning("Receipt %s was not emailed: %s", receipt.id, error.message)
        _log_attempt(session, manager, receipt, ReceiptAction.EMAIL_FAILED, recipient)
        await session.commit()
        raise
    _log_attempt(session, manager, receipt, ReceiptAction.EMAILED, recipient)
    return record


def _log_attempt(
    session: AsyncSession, manager: Caller, receipt: Receipt, action: ReceiptAction, recipient: str
) -> None:
    after = HistoryValues(email=recipient)
    add_history_entry(session, receipt, action, actor_id=manager.id, after=after)
    publish_receipt_event(session, EventType.RECEIPT_UPDATED, receipt)


def _build_message(
    settings: Settings,
    store: StoreProfile,
    record: ReceiptRecord,
    employee_name: str | None,
    recipient: str,
) -> EmailMessage:
    receipt = record.receipt
    sold_at = store.to_local_time(receipt.created_at)
    return build_email(
        settings,
        "receipt",
        sender_name=store.name,
        recipient=recipient,
        subject=f"Your receipt from {store.name} (#{receipt.number})",
        values={
            "store": store,
            "receipt": receipt,
            "lines": record.lines,
            "payments": record.payments,
            "employee_name": employee_name,
            "sold_at": f"{format_weekday_date(sold_at)}, {sold_at.year} at {format_time(sold_at)}",
            "method_labels": PAYMENT_METHOD_LABELS,
        },
    )
