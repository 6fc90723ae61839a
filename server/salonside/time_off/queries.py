"""Reads time-off requests. Row-level security limits an employee to their own."""

from collections.abc import Sequence

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from salonside.access.people import load_people
from salonside.core.pagination import fetch_page
from salonside.core.schemas import Page
from salonside.core.store_profile import StoreProfile
from salonside.models.schedule import TimeOffRequest, TimeOffStatus
from salonside.schedule.queries import load_conflicting_shifts
from salonside.schedule.schemas import TimeOffSummary
from salonside.time_off.schemas import TimeOffQuery, TimeOffRead


async def list_requests(
    session: AsyncSession, store: StoreProfile, query: TimeOffQuery
) -> Page[TimeOffRead]:
    """Return one page of requests, latest date first."""
    statement = select(TimeOffRequest).where(TimeOffRequest.store_id == store.id)
    if query.status:
        statement = statement.where(TimeOffRequest.status == query.status)
    if query.decided:
        statement = statement.where(col(TimeOffRequest.decided_by).is_not(None))
    if query.start_date:
        statement = statement.where(TimeOffRequest.date >= query.start_date)
    if query.end_date:
        statement = statement.where(TimeOffRequest.date <= query.end_date)
    requests, next_cursor = await fetch_page(
        session,
        statement,
        query,
        timestamp_column=col(TimeOffRequest.start_at),
        id_column=col(TimeOffRequest.id),
    )
    return Page(items=await _describe_requests(session, store, requests), next_cursor=next_cursor)


async def list_pending_requests(session: AsyncSession, store: StoreProfile) -> list[TimeOffRead]:
    """Return every unanswered request, earliest date first."""
    statement = select(TimeOffRequest).where(
        TimeOffRequest.store_id == store.id, TimeOffRequest.status == TimeOffStatus.PENDING
    )
    requests = (await session.exec(statement.order_by(col(TimeOffRequest.start_at)))).all()
    return await _describe_requests(session, store, requests)


async def describe_request(
    session: AsyncSession, store: StoreProfile, request: TimeOffRequest
) -> TimeOffRead:
    return (await _describe_requests(session, store, [request]))[0]


async def _describe_requests(
    session: AsyncSession, store: StoreProfile, requests: Sequence[TimeOffRequest]
) -> list[TimeOffRead]:
    """Add the people's names and the conflicting shifts to `requests`."""
    user_ids = [
        user_id for request in requests for user_id in (request.user_id, request.decided_by)
    ]
    people = await load_people(session, store.id, user_ids)
    conflicts = await load_conflicting_shifts(session, store, requests)
    return [
        TimeOffRead(
            **dict(TimeOffSummary.from_request(store, request, conflicts[request.id])),
            person=people[request.user_id],
            reason=request.reason,
            decided_by_name=people[request.decided_by].name if request.decided_by else None,
            created_at=request.created_at,
        )
        for request in requests
    ]
