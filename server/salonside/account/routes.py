from fastapi import APIRouter

from salonside.access.dependencies import CallerDep
from salonside.access.people import get_user
from salonside.auth.schemas import UserRead
from salonside.core.dependencies import SessionDep

router = APIRouter(tags=["account"])


@router.get("/me")
async def get_profile(session: SessionDep, caller: CallerDep) -> UserRead:
    return UserRead.model_validate(await get_user(session, caller.store.id, caller.id))
