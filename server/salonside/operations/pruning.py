from datetime import timedelta

from sqlmodel import col, delete

from salonside.core.clock import get_current_time
from salonside.core.context import AppContext
from salonside.models.notifications import Notification
from salonside.models.operations import CrashReport, RateLimitCounter
from salonside.models.users import LoginSession

RETENTION_PERIOD = timedelta(days=90)


async def prune_old_rows(context: AppContext) -> None:
    now = get_current_time()
    statements = [
        delete(LoginSession).where(col(LoginSession.expires_at) < now),
        delete(RateLimitCounter).where(col(RateLimitCounter.resets_at) < now),
        delete(Notification).where(col(Notification.created_at) < now - RETENTION_PERIOD),
        delete(CrashReport).where(col(CrashReport.created_at) < now - RETENTION_PERIOD),
    ]
    for statement in statements:
        async with context.session_factory.begin() as session:
            await session.exec(statement)
