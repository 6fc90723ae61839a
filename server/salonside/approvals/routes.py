from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from fastapi.responses import HTMLResponse

from salonside.access.dependencies import ManagerDep
from salonside.approvals import decisions, queries
from salonside.approvals.schemas import (
    ApprovalDecision,
    ApprovalQuery,
    ApprovalRead,
    PendingApprovalCount,
)
from salonside.core.dependencies import SessionDep
from salonside.core.schemas import Page
from salonside.core.templates import render_template

router = APIRouter(tags=["approvals"])


@router.get("/approvals")
async def list_approvals(
    session: SessionDep, manager: ManagerDep, query: Annotated[ApprovalQuery, Query()]
) -> Page[ApprovalRead]:
    return await queries.list_approvals(session, manager.store.id, query)


@router.get("/approvals/pending-count")
async def count_pending_approvals(session: SessionDep, manager: ManagerDep) -> PendingApprovalCount:
    return PendingApprovalCount(
        count=await queries.count_pending_approvals(session, manager.store.id)
    )


@router.get("/approvals/{approval_id}")
async def get_approval(session: SessionDep, manager: ManagerDep, approval_id: UUID) -> ApprovalRead:
    approval = await queries.get_approval(session, manager.store.id, approval_id)
    [approval_read] = await queries.load_approval_reads(session, manager.store.id, [approval])
    return approval_read


@router.post("/approvals/{approval_id}/decision")
async def decide_approval(
    session: SessionDep, manager: ManagerDep, approval_id: UUID, body: ApprovalDecision
) -> ApprovalRead:
    approval = await decisions.decide_approval(session, manager, approval_id, body)
    [approval_read] = await queries.load_approval_reads(session, manager.store.id, [approval])
    return approval_read


@router.get("/links/approvals/{approval_id}", response_class=HTMLResponse)
async def open_approval_link(approval_id: UUID) -> str:
    """Opens the app from an email, because mail clients strip `salonside://` links.

    It is public and reads no data.
    """
    deep_link = f"salonside://approvals/{approval_id}"
    return render_template("open_app.html", subject="Open Salonside", deep_link=deep_link)
