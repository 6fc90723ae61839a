"""Routes that only the development entry point serves."""

from datetime import datetime
from uuid import UUID

from fastapi import APIRouter
from sqlmodel import col, select

from salonside.access.dependencies import RegisterStoreDep
from salonside.access.register_keys import rotate_register_key
from salonside.core.dependencies import ContextDep, SessionDep
from salonside.core.schemas import ApiModel, ReadModel
from salonside.models.timecards import TimeClockEntry
from salonside.stores.schemas import StoreCreate
from salonside.stores.service import create_store
from salonside.team.employees import create_employee
from salonside.team.schemas import EmployeeCreate

router = APIRouter(prefix="/dev", include_in_schema=False)


class TestStoreCreate(ApiModel):
    store: StoreCreate
    manager: EmployeeCreate


class TestStoreRead(ApiModel):
    id: UUID
    register_key: str


class OpenEntryRead(ReadModel):
    id: UUID
    clock_in: datetime


@router.post("/stores")
async def create_test_store(
    session: SessionDep, context: ContextDep, body: TestStoreCreate
) -> TestStoreRead:
    """Do what `create-store` does, without the start of a process for each test."""
    store = await create_store(session, body.store)
    await create_employee(session, context.settings, store, body.manager)
    return TestStoreRead(id=store.id, register_key=await rotate_register_key(session, store.id))


@router.get("/employees/{employee_id}/open-entry")
async def get_open_entry(
    session: SessionDep, store: RegisterStoreDep, employee_id: UUID
) -> OpenEntryRead | None:
    """A real register remembers its open entries. The simulator keeps no state, so it asks."""
    statement = select(TimeClockEntry).where(
        TimeClockEntry.store_id == store.id,
        TimeClockEntry.user_id == employee_id,
        col(TimeClockEntry.clock_out).is_(None),
        col(TimeClockEntry.deleted_at).is_(None),
    )
    entry = (await session.exec(statement)).first()
    return OpenEntryRead.model_validate(entry) if entry else None
