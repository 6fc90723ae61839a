"""Builds the responses that show one receipt."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from salonside.access.caller import Caller
from salonside.access.people import PersonRead, load_people
from salonside.core.errors import ForbiddenError
from salonside.core.periods import Period
from salonside.core.store_profile import StoreProfile
from salonside.models.receipts import PriceApproval, Receipt, ReceiptHistoryEntry, ReceiptStatus
from salonside.pay.periods import load_period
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
    pay_period = await load_period(session, store, Period.PAY_PERIOD, receipt.business_date)
    return ReceiptDetail(
        **dict(await load_receipt_read(session, record)),
        commissionable_total=receipt.commissionable_total,
        commission_pct=rate.commission_pct if rate else None,
        commission=commission if receipt.status is ReceiptStatus.COMPLETED else None,
        is_pay_period_closed=pay_period.is_final,
        history=await _load_history(session, receipt),
    )


async def _load_history(session: AsyncSession, receipt: Receipt) -> list[HistoryEntryRead]:
    select_entries = (
        select(ReceiptHistoryEntry)
        .where(ReceiptHistoryEntry.receipt_id == receipt.id)
        .order_by(col(ReceiptHistoryEntry.created_at).desc())
    )
    entries = (await session.exec(select_entries)).all()
    user_ids = [
        user_id
        for entry in entries
        for user_id in (
            entry.actor_id,
            _get_employee_id(entry.before),
            _get_employee_id(entry.after),
        )
    ]
    people = await load_people(session, receipt.store_id, user_ids)
    return [
        HistoryEntryRead(
            id=entry.id,
            action=entry.action,
            actor=people[entry.actor_id] if entry.actor_id else None,
            reason=entry.reason,
            before=_build_history_values(entry.before, people),
            after=_build_history_values(entry.after, people),
            created_at=entry.created_at,
        )
        for entry in entries
    ]


def _get_employee_id(stored_values: Mapping[str, Any]) -> UUID | None:
    return UUID(stored_values["employee_id"]) if "employee_id" in stored_values else None


def _build_history_values(
    stored_values: Mapping[str, Any], people: Mapping[UUID, PersonRead]
) -> HistoryValues:
    employee_id = _get_employee_id(stored_values)
    employee_name = people[employee_id].name if employee_id else None
    return HistoryValues.model_validate({**stored_values, "employee_name": employee_name})
