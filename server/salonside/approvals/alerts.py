"""Emails managers about approvals that nobody has decided: nothing else reaches a closed app."""

import asyncio
import logging
from collections import defaultdict
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from salonside.approvals.queries import IS_PENDING
from salonside.core.clock import get_current_time
from salonside.core.context import AppContext
from salonside.core.errors import EmailDeliveryError
from salonside.core.templates import build_email
from salonside.models.receipts import PriceApproval, Receipt
from salonside.models.stores import Store
from salonside.models.users import Role, User

logger = logging.getLogger(__name__)

ALERT_DELAY = timedelta(seconds=60)
RETRY_WINDOW = timedelta(minutes=10)


@dataclass(frozen=True)
class Alert:
    """The overdue approvals of one receipt."""

    store: Store
    receipt_number: int
    employee_name: str
    recipients: set[str]
    approvals: list[PriceApproval]


async def email_overdue_approvals(context: AppContext) -> None:
    """The claim commits before any SMTP traffic, so one worker sends and holds no lock."""
    async with context.session_factory.begin() as session:
        alerts = await _claim_alerts(session)
    await asyncio.gather(*(_send_alert(context, alert) for alert in alerts if alert.recipients))


async def _claim_alerts(session: AsyncSession) -> list[Alert]:
    now = get_current_time()
    rows = await session.exec(
        select(PriceApproval, Store, Receipt.number, User.name)
        .join(Store, col(Store.id) == PriceApproval.store_id)
        .join(Receipt, col(Receipt.id) == PriceApproval.receipt_id)
        .join(User, col(User.id) == PriceApproval.requested_by)
        .where(
            IS_PENDING,
            col(PriceApproval.alert_emailed_at).is_(None),
            PriceApproval.created_at <= now - ALERT_DELAY,
        )
        .order_by(col(PriceApproval.receipt_id), col(PriceApproval.line_index))
        .with_for_update(of=PriceApproval)
    )
    claimed_rows = rows.all()
    if not claimed_rows:
        return []
    recipients = await _load_recipients(session, {store.id for _, store, _, _ in claimed_rows})
    alerts: dict[UUID, Alert] = {}
    for approval, store, receipt_number, employee_name in claimed_rows:
        approval.alert_emailed_at = now
        new_alert = Alert(store, receipt_number, employee_name, recipients[store.id], [])
        alerts.setdefault(approval.receipt_id, new_alert).approvals.append(approval)
    return list(alerts.values())


async def _load_recipients(session: AsyncSession, store_ids: set[UUID]) -> dict[UUID, set[str]]:
    statement = select(User.store_id, User.alert_email).where(
        col(User.store_id).in_(store_ids), User.role == Role.MANAGER, col(User.active)
    )
    recipients = defaultdict(set)
    for store_id, alert_email in await session.exec(statement):
        if alert_email:
            recipients[store_id].add(alert_email)
    return recipients


async def _send_alert(context: AppContext, alert: Alert) -> None:
    """An alert that reached nobody is released for the next run, within RETRY_WINDOW."""
    deliveries = [await _deliver_email(context, alert, address) for address in alert.recipients]
    if any(deliveries):
        return
    async with context.session_factory.begin() as session:
        await session.exec(
            update(PriceApproval)
            .where(
                col(PriceApproval.id).in_([approval.id for approval in alert.approvals]),
                col(PriceApproval.created_at) > get_current_time() - RETRY_WINDOW,
            )
            .values(alert_emailed_at=None)
        )


async def _deliver_email(context: AppContext, alert: Alert, recipient: str) -> bool:
    """Return whether the SMTP server accepted the message."""
    approval_id = alert.approvals[0].id
    public_url = context.settings.public_url
    link_url = public_url and f"{public_url.rstrip('/')}/links/approvals/{approval_id}"
    try:
        message = build_email(
            context.settings,
            "approval_alert",
            sender_name="Salonside",
            recipient=recipient,
            subject=f"Receipt #{alert.receipt_number} is waiting for your approval",
            values={**vars(alert), "link_url": link_url},
        )
        await context.email_sender.send_email(message)
    except EmailDeliveryError as error:
        logger.warning("The alert for approval %s was not emailed: %s", approval_id, error.message)
        return False
    return True
