"""Builds the responses that show one receipt."""

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from salonside.access.people import load_people
from salonside.models.receipts import PriceApproval
from salonside.receipts.records import ReceiptRecord
from salonside.receipts.schemas import ReceiptRead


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
            "approvals": [
                {
                    **approval.model_dump(),
                    "decided_by_name": approval.decided_by and people[approval.decided_by].name,
                }
                for approval in approvals
            ],
        }
    )
