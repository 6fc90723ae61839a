from uuid import UUID

from fastapi import APIRouter

from salonside.access.dependencies import RegisterStoreDep
from salonside.core.dependencies import SessionDep
from salonside.receipts import records, register, views
from salonside.receipts.schemas import ReceiptRead, RegisterReceiptWrite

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
