from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlmodel.ext.asyncio.session import AsyncSession

from salonside.access.caller import Caller
from salonside.access.dependencies import CallerDep
from salonside.access.people import get_referenced_user
from salonside.core.dependencies import SessionDep
from salonside.pay import breakdown, dashboard
from salonside.pay.schemas import Dashboard, PayBreakdown, PayQuery

router = APIRouter(tags=["pay"])


async def _resolve_user_id(session: AsyncSession, caller: Caller, query: PayQuery) -> UUID:
    if query.user_id is None:
        return caller.id
    caller.require_access_to_user(query.user_id)
    return (await get_referenced_user(session, caller.store.id, query.user_id, field="userId")).id


@router.get("/dashboard")
async def get_dashboard(
    session: SessionDep, caller: CallerDep, query: Annotated[PayQuery, Query()]
) -> Dashboard:
    user_id = await _resolve_user_id(session, caller, query)
    return await dashboard.get_dashboard(session, caller.store, user_id, query)


@router.get("/pay-breakdown")
async def get_pay_breakdown(
    session: SessionDep, caller: CallerDep, query: Annotated[PayQuery, Query()]
) -> PayBreakdown:
    user_id = await _resolve_user_id(session, caller, query)
    return await breakdown.get_pay_breakdown(session, caller.store, user_id, query)
