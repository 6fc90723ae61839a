from typing import Literal

from fastapi import APIRouter
from sqlmodel import literal, select

from salonside.core.dependencies import SessionDep
from salonside.core.schemas import ApiModel

router = APIRouter(tags=["operations"])


class HealthRead(ApiModel):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def check_health(session: SessionDep) -> HealthRead:
    """200 when the database answers, otherwise 503."""
    await session.exec(select(literal(1)))
    return HealthRead()
