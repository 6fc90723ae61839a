"""Live events. They carry ids only, and leave with the commit of the change they describe."""

from enum import StrEnum
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import event as orm_event
from sqlalchemy import text
from sqlmodel import Session
from sqlmodel.ext.asyncio.session import AsyncSession

EVENT_CHANNEL = "salonside_events"


class EventType(StrEnum):
    APPROVAL_CREATED = "approval.created"
    APPROVAL_DECIDED = "approval.decided"
    BONUS_UPDATED = "bonus.updated"
    EMPLOYEE_UPDATED = "employee.updated"
    MESSAGE_CREATED = "message.created"
    NOTIFICATION_CREATED = "notification.created"
    NOTIFICATION_READ = "notification.read"
    PAY_UPDATED = "pay.updated"
    PRODUCT_UPDATED = "product.updated"
    RECEIPT_CREATED = "receipt.created"
    RECEIPT_UPDATED = "receipt.updated"
    RECEIPT_VOIDED = "receipt.voided"
    RESYNC = "resync"
    SESSION_REVOKED = "session.revoked"
    SHIFT_PUBLISHED = "shift.published"
    SHIFT_UPDATED = "shift.updated"
    STORE_UPDATED = "store.updated"
    TIME_CLOCK_UPDATED = "timeclock.updated"
    TIME_OFF_ANSWERED = "timeoff.answered"
    TIME_OFF_CANCELLED = "timeoff.cancelled"
    TIME_OFF_CREATED = "timeoff.created"


class Audience(StrEnum):
    """Who receives an event in addition to its `user_id`."""

    USER_ONLY = "userOnly"
    MANAGERS = "managers"
    STORE = "store"


class Event(BaseModel):
    type: EventType
    store_id: UUID
    resource_id: UUID | None = None
    user_id: UUID | None = None
    audience: Audience = Audience.MANAGERS


_PENDING_EVENTS_KEY = "pending_events"
_NOTIFY = text(
    "SELECT pg_notify(:channel, payload) FROM unnest(CAST(:payloads AS text[])) AS payload"
)


def publish_event(
    session: AsyncSession,
    event_type: EventType,
    store_id: UUID,
    *,
    resource_id: UUID | None = None,
    user_id: UUID | None = None,
    audience: Audience = Audience.MANAGERS,
) -> None:
    """Send an event to `user_id` and `audience` if the transaction commits."""
    event = Event(
        type=event_type,
        store_id=store_id,
        resource_id=resource_id,
        user_id=user_id,
        audience=audience,
    )
    session.info.setdefault(_PENDING_EVENTS_KEY, []).append(event.model_dump_json())


@orm_event.listens_for(Session, "before_commit")
def _notify_pending_events(session: Session) -> None:
    if payloads := session.info.pop(_PENDING_EVENTS_KEY, None):
        session.connection().execute(_NOTIFY, {"channel": EVENT_CHANNEL, "payloads": payloads})


@orm_event.listens_for(Session, "after_rollback")
def _discard_pending_events(session: Session) -> None:
    session.info.pop(_PENDING_EVENTS_KEY, None)
