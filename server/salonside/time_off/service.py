"""Creates, cancels and decides time-off requests."""

from datetime import datetime
from uuid import UUID

from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from salonside.access.people import get_user
from salonside.core.clock import get_current_time
from salonside.core.database import lock_store
from salonside.core.errors import (
    AlreadyDecidedError,
    ConflictError,
    ForbiddenError,
    InvalidFieldError,
    NotFoundError,
)
from salonside.core.events import EventType, publish_event
from salonside.core.periods import DateRange
from salonside.core.row_security import run_as_owner
from salonside.core.store_profile import StoreProfile
from salonside.models.notifications import NotificationType
from salonside.models.schedule import TimeOffRequest, TimeOffStatus, TimeOffType
from salonside.notifications.service import (
    NotificationContent,
    notify_managers,
    notify_users,
    resolve_manager_notifications,
)
from salonside.schedule.queries import (
    ACTIVE_TIME_OFF_STATUSES,
    list_time_off,
    load_conflicting_shifts,
)
from salonside.schedule.shifts import delete_shifts
from salonside.schedule.times import format_interval, has_overlap
from salonside.time_off.schemas import TimeOffCreate, TimeOffDecision


class TimeOffOverlapError(ConflictError):
    code = "time_off_overlap"

    def __init__(self, store: StoreProfile, existing_request: TimeOffRequest) -> None:
        super().__init__(f"Overlaps the request for {format_interval(store, existing_request)}")


class TimeOffNotPendingError(ConflictError):
    code = "time_off_not_pending"

    def __init__(self, request: TimeOffRequest) -> None:
        super().__init__(f"Time-off request {request.id} is {request.status}; expected pending")


async def create_request(
    session: AsyncSession, store: StoreProfile, user_id: UUID, values: TimeOffCreate
) -> TimeOffRequest:
    await lock_store(session, store.id)
    select_stored_request = select(TimeOffRequest).where(
        TimeOffRequest.id == values.id, TimeOffRequest.user_id == user_id
    )
    if stored_request := (await session.exec(select_stored_request)).first():
        return stored_request

    if values.date < store.get_today():
        raise InvalidFieldError("date", "Date cannot be in the past")
    start_at, end_at = _resolve_bounds(store, values)
    request = TimeOffRequest(
        id=values.id,
        store_id=store.id,
        user_id=user_id,
        type=values.type,
        date=values.date,
        start_at=start_at,
        end_at=end_at,
        reason=values.reason,
    )
    await _reject_overlap(session, store, request)
    session.add(request)

    content = _build_notification(
        store, request, NotificationType.TIME_OFF_REQUESTED, "{name} asked for time off"
    )
    await notify_managers(session, store.id, content)
    _publish_request_event(session, EventType.TIME_OFF_CREATED, request)
    return request


async def cancel_request(
    session: AsyncSession, store: StoreProfile, user_id: UUID, request_id: UUID
) -> TimeOffRequest:
    request = await _lock_request(session, store, request_id)
    if request.user_id != user_id:
        raise ForbiddenError(f"Only its author can cancel time-off request {request_id}")
    if request.status is TimeOffStatus.CANCELLED:
        return request
    if request.status is not TimeOffStatus.PENDING:
        raise TimeOffNotPendingError(request)

    request.status = TimeOffStatus.CANCELLED
    await resolve_manager_notifications(
        session, store.id, NotificationType.TIME_OFF_REQUESTED, [request.id]
    )
    _publish_request_event(session, EventType.TIME_OFF_CANCELLED, request)
    return request


async def decide_request(
    session: AsyncSession,
    store: StoreProfile,
    manager_id: UUID,
    request_id: UUID,
    values: TimeOffDecision,
) -> TimeOffRequest:
    request = await _lock_request(session, store, request_id)
    if request.decided_by:
        raise AlreadyDecidedError((await get_user(session, store.id, request.decided_by)).name)
    if request.status is not TimeOffStatus.PENDING:
        raise TimeOffNotPendingError(request)

    request.status = TimeOffStatus(values.decision)
    request.decided_by = manager_id
    request.decided_at = get_current_time()
    conflicts = (await load_conflicting_shifts(session, store, [request]))[request.id]
    if shift_ids := [shift.id for shift in conflicts if shift.id in values.remove_shift_ids]:
        await delete_shifts(session, store, shift_ids)

    content = _build_notification(
        store, request, NotificationType.TIME_OFF_ANSWERED, f"Time off {values.decision}"
    )
    await notify_users(session, [request.user_id], content)
    await resolve_manager_notifications(
        session, store.id, NotificationType.TIME_OFF_REQUESTED, [request.id]
    )
    _publish_request_event(session, EventType.TIME_OFF_ANSWERED, request)
    return request


async def cancel_pending_requests(
    session: AsyncSession, store: StoreProfile, user_id: UUID
) -> None:
    """Cancel the unanswered requests of a departing `user_id`."""
    statement = update(TimeOffRequest).where(
        col(TimeOffRequest.store_id) == store.id,
        col(TimeOffRequest.user_id) == user_id,
        col(TimeOffRequest.status) == TimeOffStatus.PENDING,
    )
    async with run_as_owner(session):
        await session.exec(statement.values(status=TimeOffStatus.CANCELLED))
    publish_event(session, EventType.TIME_OFF_CANCELLED, store.id)


async def _lock_request(
    session: AsyncSession, store: StoreProfile, request_id: UUID
) -> TimeOffRequest:
    await lock_store(session, store.id)
    statement = select(TimeOffRequest).where(
        TimeOffRequest.store_id == store.id, TimeOffRequest.id == request_id
    )
    request = (await session.exec(statement)).first()
    if request is None:
        raise NotFoundError("Time-off request", request_id)
    return request


def _resolve_bounds(store: StoreProfile, values: TimeOffCreate) -> tuple[datetime, datetime]:
    if values.type is TimeOffType.FULL_DAY:
        return store.get_instant_bounds(DateRange(values.date, values.date))
    if values.start_time is None:
        raise InvalidFieldError("startTime", "Required when type is hours")
    if values.end_time is None:
        raise InvalidFieldError("endTime", "Required when type is hours")
    start_at = store.to_instant(values.date, values.start_time)
    end_at = store.to_instant(values.date, values.end_time)
    if values.end_time <= values.start_time or end_at <= start_at:
        raise InvalidFieldError("endTime", "End time must be after start time")
    return start_at, end_at


async def _reject_overlap(
    session: AsyncSession, store: StoreProfile, request: TimeOffRequest
) -> None:
    day = DateRange(request.date, request.date)
    for other in await list_time_off(session, store, day, ACTIVE_TIME_OFF_STATUSES):
        if other.user_id == request.user_id and has_overlap(other, request):
            raise TimeOffOverlapError(store, other)


def _build_notification(
    store: StoreProfile, request: TimeOffRequest, notification_type: NotificationType, title: str
) -> NotificationContent:
    # The reason stays out of the body: deleting an account must leave no copy of it.
    return NotificationContent(
        type=notification_type,
        title_template=title,
        body=format_interval(store, request),
        subject_user_id=request.user_id,
        resource_id=request.id,
        date=request.date,
    )


def _publish_request_event(
    session: AsyncSession, event_type: EventType, request: TimeOffRequest
) -> None:
    publish_event(
        session, event_type, request.store_id, resource_id=request.id, user_id=request.user_id
    )
