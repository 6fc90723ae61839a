"""Device tokens, and the job that hands new notifications to the push sender."""

import logging

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, func, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from salonside.access.caller import Caller
from salonside.core.clock import get_current_time
from salonside.core.context import AppContext
from salonside.core.row_security import run_as_owner
from salonside.core.senders import PushMessage
from salonside.models.notifications import DeviceToken, Notification
from salonside.models.users import User

BATCH_SIZE = 500

logger = logging.getLogger(__name__)


async def register_device_token(session: AsyncSession, caller: Caller, token: str) -> None:
    """Give `token` to this login session alone: the phone's previous user loses it."""
    is_replaced = or_(
        col(DeviceToken.token) == token,
        col(DeviceToken.login_session_id) == caller.login_session_id,
    )
    values = {"store_id": caller.store.id, "user_id": caller.id, "token": token}
    async with run_as_owner(session):
        await session.exec(delete(DeviceToken).where(is_replaced))
        await session.exec(
            insert(DeviceToken)
            .values(login_session_id=caller.login_session_id, **values)
            .on_conflict_do_nothing()
        )


async def unregister_device_token(session: AsyncSession, caller: Caller) -> None:
    async with run_as_owner(session):
        await session.exec(
            delete(DeviceToken).where(col(DeviceToken.login_session_id) == caller.login_session_id)
        )


async def push_new_notifications(context: AppContext) -> None:
    """Send each notification at most once. One that fails is still in the inbox."""
    while True:
        async with context.session_factory.begin() as session:
            messages = await _claim_push_messages(session)
        for message in messages:
            if message.device_tokens:
                await _send_push(context, message)
        if len(messages) < BATCH_SIZE:
            return


async def _send_push(context: AppContext, message: PushMessage) -> None:
    try:
        await context.push_sender.send_push(message)
    except Exception:
        logger.exception("Push of notification %s failed", message.notification_id)


async def _claim_push_messages(session: AsyncSession) -> list[PushMessage]:
    subject_name = select(User.name).where(User.id == Notification.subject_user_id)
    device_tokens = select(func.array_agg(DeviceToken.token)).where(
        DeviceToken.user_id == Notification.user_id
    )
    statement = (
        select(Notification, subject_name.scalar_subquery(), device_tokens.scalar_subquery())
        .where(col(Notification.pushed_at).is_(None))
        .order_by(col(Notification.created_at))
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    messages = []
    for notification, name, tokens in await session.exec(statement):
        notification.pushed_at = get_current_time()
        messages.append(
            PushMessage(
                device_tokens=list(tokens or []),
                notification_id=notification.id,
                type=notification.type,
                title=notification.render_title(name or ""),
                body=notification.body,
                resource_id=notification.resource_id,
                date=notification.date,
            )
        )
    return messages
