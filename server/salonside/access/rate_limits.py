"""Fixed-window rate limits, counted in PostgreSQL so that all workers share them."""

import math
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import case, col, update
from sqlmodel.ext.asyncio.session import AsyncSession

from salonside.core.clock import get_current_time
from salonside.core.errors import RateLimitError
from salonside.core.row_security import run_as_owner
from salonside.models.operations import RateLimitCounter


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_request_count: int
    window: timedelta


async def consume_rate_limit(session: AsyncSession, limit: RateLimit, subject: str) -> None:
    """Count a request by `subject`, or raise RateLimitError.

    Commits, so that the request still counts if it fails later.
    """
    now = get_current_time()
    request_count, resets_at = col(RateLimitCounter.request_count), col(RateLimitCounter.resets_at)
    has_reset = resets_at <= now
    statement = (
        insert(RateLimitCounter)
        .values(key=f"{limit.name}:{subject}", request_count=1, resets_at=now + limit.window)
        .on_conflict_do_update(
            index_elements=["key"],
            set_={
                "request_count": case((has_reset, 1), else_=request_count + 1),
                "resets_at": case((has_reset, now + limit.window), else_=resets_at),
            },
        )
        .returning(request_count, resets_at)
    )
    async with run_as_owner(session):
        counter = (await session.exec(statement)).one()
        if counter.request_count > limit.max_request_count:
            raise RateLimitError(math.ceil((counter.resets_at - now).total_seconds()))
        await session.commit()


async def refund_rate_limit(session: AsyncSession, limit: RateLimit, subject: str) -> None:
    """Take back one request, for a limit that counts only failures."""
    request_count = col(RateLimitCounter.request_count)
    async with run_as_owner(session):
        await session.exec(
            update(RateLimitCounter)
            .where(col(RateLimitCounter.key) == f"{limit.name}:{subject}", request_count > 0)
            .values(request_count=request_count - 1)
        )
