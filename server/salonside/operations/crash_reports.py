from datetime import timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from salonside.access.rate_limits import RateLimit, consume_rate_limit
from salonside.models.operations import CrashReport
from salonside.operations.schemas import CrashReportCreate

CRASH_REPORT_LIMIT = RateLimit("crash-report", max_request_count=20, window=timedelta(hours=1))


async def create_crash_report(
    session: AsyncSession, values: CrashReportCreate, client_address: str
) -> None:
    await consume_rate_limit(session, CRASH_REPORT_LIMIT, client_address)
    report = CrashReport(**values.model_dump())
    await session.exec(insert(CrashReport).values(report.model_dump()).on_conflict_do_nothing())


async def list_crash_reports(session: AsyncSession, limit: int) -> list[CrashReport]:
    statement = select(CrashReport).order_by(col(CrashReport.created_at).desc()).limit(limit)
    return list(await session.exec(statement))
