from fastapi import APIRouter

from salonside.access.dependencies import ManagerDep
from salonside.core.dependencies import SessionDep
from salonside.today import service
from salonside.today.schemas import TodayRead

router = APIRouter(tags=["today"])


@router.get("/today")
async def get_today(session: SessionDep, manager: ManagerDep) -> TodayRead:
    return await service.get_today(session, manager)
