"""Builds the responses that show one receipt."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from salonside.access.caller import Caller
from salonside.access.people import PersonRead, load_people
from salonside.core.errors import ForbiddenError
from salonside.core.store_profile import StoreProfile
from salonside.models.receipts import PriceApproval, Receipt, ReceiptHistoryEntry, ReceiptStatus
from salonside.pay.rates import load_pay_rates
from salonside.receipts.records import ReceiptRecord, find_record, get_record
from salonside.receipts.schemas import HistoryEntryRead, HistoryValues, ReceiptDetail, ReceiptRead


async def get_visible_record(
    session: AsyncSession, caller: Caller, receipt_id: UUID
) -> ReceiptRecord:
    """An employee gets the same 403 for a colleague's id and for an unknown one."""
    if caller.is_manager:
        return await get_record(session, caller.store.id, receipt_id)
    record = await find_record(session, caller.store.id, receipt_id)
    if record is None or record.receipt.employee_id != caller.id:
        raise ForbiddenError(f"An employee cannot access receipt {receipt_id}")
    return record


async def load_receipt_read(session: AsyncSession, record: ReceiptRecord) -> ReceiptRead:
    receipt = record.receipt
    select_approvals = (
        select(PriceApproval)
        .where(PriceApproval.receipt_id == receipt.id)
        .order_by(col(PriceApproval.created_at).desc(), col(PriceApproval.line_index))
    )
    approvals = (await session.exec(select_approvals)).all()
    user_ids = [receipt.employee_id, *(approval.decided_by for approval in approvals)]
    people = await load_people(session, receipt.store_id, user_ids)
    return ReceiptRead.model_validate(
        {
            **receipt.model_dump(),
            "employee": people[receipt.employee_id],
            "lines": record.lines,
            "payments": record.payments,
            "approvals": [dump_approval(approval, people) for approval in approvals],
        }
    )


def dump_approval(approval: PriceApproval, people: Mapping[UUID, PersonRead]) -> dict[str, Any]:
    """Return the fields of ReceiptApprovalRead."""
    decided_by_name = people[approval.decided_by].name if approval.decided_by else None
    return approval.model_dump() | {"decided_by_name": decided_by_name}


async def load_receipt_detail(
    session: AsyncSession, store: StoreProfile, record: ReceiptRecord
) -> ReceiptDetail:
    receipt = record.receipt
    rates = await load_pay_rates(session, store)
    rate = rates.get_rate(receipt.employee_id, receipt.business_date)
    commission = rates.calculate_commission(
        receipt.employee_id, receipt.business_date, receipt.commissionable_total
    )
    return ReceiptDetail(
        **dict(await load_receipt_read(session, record)),
        commissionable_total=receipt.commissionable_total,
        commission_pct=rate.commission_pct if rate else None,
        commission=commission if receipt.status is ReceiptStatus.COMPLETED else None,
        history=await _load_history(session, receipt),
    )


async def _load_history(session: AsyncSession, receipt: Receipt) -> list[HistoryEntryRead]:
    stored_entries = await session.exec(
        select(ReceiptHistoryEntry)
        .where(ReceiptHistoryEntry.receipt_id == receipt.id)
        .order_by(col(ReceiptHistoryEntry.created_at).desc())
    )
    actor_ids, entries = [], []
    for stored_entry in stored_entries:
        actor_ids.append(stored_entry.actor_id)
        entries.append(HistoryEntryRead.model_validate(stored_entry.model_dump() | {"actor": None}))
    all_values: list[HistoryValues] = [
        values for entry in entries for values in (entry.before, entry.after)
    ]

    user_ids = [*actor_ids, *(values.employee_id for values in all_values)]
    people = await load_people(session, receipt.store_id, user_ids)
    for entry, actor_id in zip(entries, actor_ids, strict=True):
        entry.actor = people[actor_id] if actor_id else None
    for values in all_values:
        values.employee_name = people[values.employee_id].name if values.employee_id else None
    return entries
