from fastapi import APIRouter

from salonside.access.dependencies import CallerDep, ManagerDep
from salonside.core.dependencies import SessionDep
from salonside.stores import service
from salonside.stores.schemas import StoreRead, StoreUpdate

router = APIRouter(tags=["store"])


@router.get("/store")
async def get_store(caller: CallerDep) -> StoreRead:
    return StoreRead.from_profile(caller.store)


@router.patch("/store")
async def update_store(session: SessionDep, manager: ManagerDep, body: StoreUpdate) -> StoreRead:
    return StoreRead.from_profile(await service.update_store(session, manager.store.id, body))
