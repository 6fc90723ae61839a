"""Removes a person's own details from the messages, notes and reasons that they typed."""

import re

from sqlmodel import and_, col, func, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from salonside.models.notifications import Notification, NotificationType, TeamMessage
from salonside.models.receipts import PriceApproval, Receipt, ReceiptHistoryEntry
from salonside.models.timecards import TimecardCorrection
from salonside.models.users import User

REPLACEMENT = "[removed]"
QUOTING_TYPES = [NotificationType.TEAM_MESSAGE, NotificationType.TIMECARD_CORRECTED]


async def redact_authored_text(session: AsyncSession, user: User) -> None:
    """The rest of the text stays, because it explains the store's records."""
    is_history_of_user = col(ReceiptHistoryEntry.actor_id) == user.id
    changed_receipt_ids = select(ReceiptHistoryEntry.receipt_id).where(is_history_of_user)
    quotes_user = and_(
        col(Notification.subject_user_id) == user.id, col(Notification.type).in_(QUOTING_TYPES)
    )
    authored_texts = [
        (TeamMessage, col(TeamMessage.text), col(TeamMessage.author_id) == user.id),
        (Notification, col(Notification.body), quotes_user),
        (ReceiptHistoryEntry, col(ReceiptHistoryEntry.reason), is_history_of_user),
        (Receipt, col(Receipt.void_reason), col(Receipt.id).in_(changed_receipt_ids)),
        (PriceApproval, col(PriceApproval.note), col(PriceApproval.decided_by) == user.id),
        (
            TimecardCorrection,
            col(TimecardCorrection.reason),
            col(TimecardCorrection.actor_id) == user.id,
        ),
    ]
    pattern = _build_details_pattern(user)
    for table, text, is_authored in authored_texts:
        await session.exec(
            update(table)
            .where(is_authored, text.regexp_match(pattern, "i"))
            .values({text: func.regexp_replace(text, pattern, REPLACEMENT, "gi")})
            .execution_options(synchronize_session=False)
        )


def _build_details_pattern(user: User) -> str:
    name_words = re.findall(r"\w{2,}", user.name)
    details = [user.name, user.username, user.phone, user.address, user.alert_email, *name_words]
    alternatives = "|".join(re.escape(detail) for detail in details if detail)
    return rf"(?<!\w)({alternatives})(?!\w)"
