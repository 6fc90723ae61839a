from fastapi import APIRouter
from sqlmodel import literal, select

from salonside.core.dependencies import ClientAddressDep, SessionDep
from salonside.operations import crash_reports
from salonside.operations.schemas import CrashReportCreate, HealthRead

router = APIRouter(tags=["operations"])


@router.get("/health")
async def check_health(session: SessionDep) -> HealthRead:
    """200 when the database answers, otherwise 503."""
    await session.exec(select(literal(1)))
    return HealthRead()


@router.post("/crash-reports", status_code=204)
async def create_crash_report(
    session: SessionDep, client_address: ClientAddressDep, body: CrashReportCreate
) -> None:
    """Takes no token, so that a report cannot be tied to a person."""
    await crash_reports.create_crash_report(session, body, client_address)
