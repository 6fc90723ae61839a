from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from salonside.access.dependencies import CallerDep, ManagerDep, RegisterStoreDep
from salonside.core.dependencies import ContextDep, SessionDep
from salonside.core.schemas import Page
from salonside.receipts import corrections, email_copies, records, register, search, views
from salonside.receipts.schemas import (
    ReceiptContents,
    ReceiptDetail,
    ReceiptEdit,
    ReceiptEmail,
    ReceiptPreview,
    ReceiptQuery,
    ReceiptRead,
    ReceiptSummary,
    ReceiptVoid,
    RegisterReceiptWrite,
)

router = APIRouter(tags=["receipts"])


@router.put("/register/receipts/{receipt_id}")
async def save_register_receipt(
    session: SessionDep, store: RegisterStoreDep, receipt_id: UUID, body: RegisterReceiptWrite
) -> ReceiptRead:
    record = await register.save_register_receipt(session, store, receipt_id, body)
    return await views.load_receipt_read(session, record)


@router.get("/register/receipts/{receipt_id}")
async def get_register_receipt(
    session: SessionDep, store: RegisterStoreDep, receipt_id: UUID
) -> ReceiptRead:
    record = await records.get_record(session, store.id, receipt_id)
    return await views.load_receipt_read(session, record)


@router.get("/receipts")
async def list_receipts(
    session: SessionDep, caller: CallerDep, query: Annotated[ReceiptQuery, Query()]
) -> Page[ReceiptSummary]:
    return await search.list_receipts(session, caller, query)


@router.get("/receipts/{receipt_id}")
async def get_receipt(session: SessionDep, caller: CallerDep, receipt_id: UUID) -> ReceiptDetail:
    record = await views.get_visible_record(session, caller, receipt_id)
    return await views.load_receipt_detail(session, caller.store, record)


@router.post("/receipts/{receipt_id}/preview")
async def preview_receipt_edit(
    session: SessionDep, manager: ManagerDep, receipt_id: UUID, body: ReceiptContents
) -> ReceiptPreview:
    """The totals that an edit with these values would give. Nothing is saved."""
    return await corrections.preview_edit(session, manager.store, receipt_id, body)


@router.put("/receipts/{receipt_id}")
async def edit_receipt(
    session: SessionDep, manager: ManagerDep, receipt_id: UUID, body: ReceiptEdit
) -> ReceiptDetail:
    record = await corrections.edit_receipt(session, manager, receipt_id, body)
    return await views.load_receipt_detail(session, manager.store, record)


@router.post("/receipts/{receipt_id}/void")
async def void_receipt(
    session: SessionDep, manager: ManagerDep, receipt_id: UUID, body: ReceiptVoid
) -> ReceiptDetail:
    record = await corrections.void_receipt(session, manager, receipt_id, body.reason)
    return await views.load_receipt_detail(session, manager.store, record)


@router.post("/receipts/{receipt_id}/email")
async def email_receipt(
    session: SessionDep,
    context: ContextDep,
    manager: ManagerDep,
    receipt_id: UUID,
    body: ReceiptEmail,
) -> ReceiptDetail:
    record = await email_copies.email_receipt(session, context, manager, receipt_id, body.email)
    return await views.load_receipt_detail(session, manager.store, record)
