from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from salonside.access.dependencies import CallerDep, ManagerDep
from salonside.core.dependencies import SessionDep
from salonside.core.schemas import Page
from salonside.time_off import queries, service
from salonside.time_off.schemas import TimeOffCreate, TimeOffDecision, TimeOffQuery, TimeOffRead

router = APIRouter(tags=["time off"])


@router.get("/time-off")
async def list_time_off(
    session: SessionDep, caller: CallerDep, query: Annotated[TimeOffQuery, Query()]
) -> Page[TimeOffRead]:
    """A manager gets the store's requests; an employee gets their own. Latest date first."""
    return await queries.list_requests(session, caller.store, query)


@router.get("/time-off/pending")
async def list_pending_time_off(session: SessionDep, manager: ManagerDep) -> Page[TimeOffRead]:
    """Every unanswered request, earliest date first."""
    return Page(items=await queries.list_pending_requests(session, manager.store))


@router.post("/time-off")
async def request_time_off(
    session: SessionDep, caller: CallerDep, body: TimeOffCreate
) -> TimeOffRead:
    request = await service.create_request(session, caller.store, caller.id, body)
    return await queries.describe_request(session, caller.store, request)


@router.post("/time-off/{request_id}/cancel")
async def cancel_time_off(session: SessionDep, caller: CallerDep, request_id: UUID) -> TimeOffRead:
    request = await service.cancel_request(session, caller.store, caller.id, request_id)
    return await queries.describe_request(session, caller.store, request)


@router.post("/time-off/{request_id}/decision")
async def decide_time_off(
    session: SessionDep, manager: ManagerDep, request_id: UUID, body: TimeOffDecision
) -> TimeOffRead:
    request = await service.decide_request(session, manager.store, manager.id, request_id, body)
    return await queries.describe_request(session, manager.store, request)
