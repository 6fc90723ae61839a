from collections.abc import Collection, Sequence
from datetime import datetime
from typing import cast
from uuid import UUID

from sqlalchemy.orm import Mapped
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from salonside.access.people import load_people
from salonside.approvals.schemas import ApprovalQuery, ApprovalRead
from salonside.core.errors import NotFoundError
from salonside.core.pagination import fetch_page
from salonside.core.periods import DateRange
from salonside.core.schemas import Page
from salonside.core.store_profile import StoreProfile
from salonside.models.receipts import ApprovalStatus, PriceApproval, Receipt
from salonside.receipts.views import dump_approval

IS_PENDING = col(PriceApproval.status) == ApprovalStatus.PENDING


async def get_approval(session: AsyncSession, store_id: UUID, approval_id: UUID) -> PriceApproval:
    approval = await session.get(PriceApproval, approval_id)
    if approval is None or approval.store_id != store_id:
        raise NotFoundError("Approval", approval_id)
    return approval


async def count_pending_approvals(session: AsyncSession, store_id: UUID) -> int:
    statement = select(func.count()).where(PriceApproval.store_id == store_id, IS_PENDING)
    return (await session.exec(statement)).one()


async def list_approvals(
    session: AsyncSession, store_id: UUID, query: ApprovalQuery
) -> Page[ApprovalRead]:
    """Return the newest first: by decision if only decided ones match, otherwise by request.

    `status=pending` is oldest first, so that a new request never moves the card being answered.
    """
    statement = select(PriceApproval).where(PriceApproval.store_id == store_id)
    if query.status == "decided":
        statement = statement.where(col(PriceApproval.decided_at).is_not(None))
    elif query.status:
        statement = statement.where(PriceApproval.status == ApprovalStatus(query.status))
    includes_pending = query.status in {None, "pending"}
    # `decided_at` is null only while an approval is pending.
    decided_at = cast("Mapped[datetime]", col(PriceApproval.decided_at))
    approvals, next_cursor = await fetch_page(
        session,
        statement,
        query,
        timestamp_column=col(PriceApproval.created_at) if includes_pending else decided_at,
        id_column=col(PriceApproval.id),
        is_oldest_first=query.status == "pending",
    )
    items = await load_approval_reads(session, store_id, approvals)
    return Page(items=items, next_cursor=next_cursor)


async def list_approvals_in_range(
    session: AsyncSession,
    store: StoreProfile,
    date_range: DateRange | None,
    statuses: Collection[ApprovalStatus],
) -> list[PriceApproval]:
    """Return the newest first. As in `list_approvals`, decided ones alone go by decision time."""
    includes_pending = ApprovalStatus.PENDING in statuses
    timestamp = col(PriceApproval.created_at if includes_pending else PriceApproval.decided_at)
    statement = select(PriceApproval).where(
        PriceApproval.store_id == store.id, col(PriceApproval.status).in_(statuses)
    )
    if date_range:
        start, end = store.get_instant_bounds(date_range)
        statement = statement.where(timestamp >= start, timestamp < end)
    return list(await session.exec(statement.order_by(timestamp.desc())))


async def load_approval_reads(
    session: AsyncSession, store_id: UUID, approvals: Sequence[PriceApproval]
) -> list[ApprovalRead]:
    pending_count = (
        select(func.count()).where(PriceApproval.receipt_id == Receipt.id, IS_PENDING)
    ).scalar_subquery()
    select_receipts = select(Receipt.id, Receipt.number, Receipt.status, pending_count).where(
        Receipt.store_id == store_id,
        col(Receipt.id).in_({approval.receipt_id for approval in approvals}),
    )
    receipt_fields = {
        receipt_id: {
            "receipt_number": number,
            "receipt_status": status,
            "receipt_pending_count": count,
        }
        for receipt_id, number, status, count in await session.exec(select_receipts)
    }
    user_ids = [
        user_id
        for approval in approvals
        for user_id in (approval.requested_by, approval.decided_by)
    ]
    people = await load_people(session, store_id, user_ids)
    return [
        ApprovalRead(
            **dump_approval(approval, people),
            **receipt_fields[approval.receipt_id],
            employee=people[approval.requested_by],
            shortfall=approval.shortfall,
        )
        for approval in approvals
    ]
