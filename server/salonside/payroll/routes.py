from typing import Annotated

from fastapi import APIRouter, Query

from salonside.access.dependencies import ManagerDep
from salonside.core.dependencies import SessionDep
from salonside.payroll import closing, service
from salonside.payroll.schemas import PayPeriodClose, Payroll, PayrollQuery

router = APIRouter(tags=["payroll"])


@router.get("/payroll")
async def get_payroll(
    session: SessionDep, manager: ManagerDep, query: Annotated[PayrollQuery, Query()]
) -> Payroll:
    if query.previous:
        return await service.get_previous_payroll(session, manager.store, query.date)
    return await service.get_payroll(session, manager.store, query.date)


@router.post("/payroll/close")
async def close_pay_period(
    session: SessionDep, manager: ManagerDep, body: PayPeriodClose
) -> Payroll:
    return await closing.close_pay_period(session, manager.store, manager.id, body.date)
