from typing import Annotated

from fastapi import APIRouter, Query, Response

from salonside.access.dependencies import ManagerDep
from salonside.core.dependencies import SessionDep
from salonside.reports import service
from salonside.reports.schemas import Report, ReportQuery, ReportType

router = APIRouter(tags=["reports"])


@router.get(
    "/reports/{report_type}",
    response_model=Report,
    responses={200: {"content": {"text/csv": {"schema": {"type": "string"}}}}},
)
async def get_report(
    session: SessionDep,
    manager: ManagerDep,
    report_type: ReportType,
    query: Annotated[ReportQuery, Query()],
) -> Report | Response:
    ranges = service.resolve_report_range(manager.store, query)
    if query.format == "json":
        return await service.get_report(session, manager.store, report_type, ranges)

    date_range = ranges.current
    file_name = f"{report_type}_{date_range.start_date}_to_{date_range.end_date}.csv"
    return Response(
        await service.export_report(session, manager.store, report_type, date_range),
        media_type="text/csv; charset=utf-8",
        headers={"Content-Disposition": f'attachment; filename="{file_name}"'},
    )
