"""Appends to a receipt's history."""

from typing import Any
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from salonside.models.receipts import Receipt, ReceiptAction, ReceiptHistoryEntry
from salonside.receipts.records import ReceiptRecord
from salonside.receipts.schemas import HistoryValues


def capture_values(record: ReceiptRecord) -> HistoryValues:
    return HistoryValues.model_validate(
        record.receipt.model_dump() | {"lines": record.lines, "payments": record.payments}
    )


def add_history_entry(
    session: AsyncSession,
    receipt: Receipt,
    action: ReceiptAction,
    *,
    actor_id: UUID | None,
    reason: str | None = None,
    before: HistoryValues | None = None,
    after: HistoryValues,
) -> None:
    """Store the values that differ between `before` and `after`. The register is no actor."""
    before_values = before.model_dump(mode="json", exclude_none=True) if before else {}
    after_values = after.model_dump(mode="json", exclude_none=True)
    entry = ReceiptHistoryEntry(
        store_id=receipt.store_id,
        receipt_id=receipt.id,
        action=action,
        actor_id=actor_id,
        reason=reason,
        before=_omit_shared_values(before_values, after_values),
        after=_omit_shared_values(after_values, before_values),
    )
    session.add(entry)


def _omit_shared_values(values: dict[str, Any], other_values: dict[str, Any]) -> dict[str, Any]:
    return {key: value for key, value in values.items() if other_values.get(key) != value}
