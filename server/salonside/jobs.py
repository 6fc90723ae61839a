"""Scheduled jobs. Every worker runs them all, so each job claims its rows in PostgreSQL."""

import logging
from collections.abc import Awaitable, Callable
from datetime import UTC, timedelta

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from salonside.approvals.alerts import email_overdue_approvals
from salonside.bonuses.announcements import announce_started_rules
from salonside.core.clock import get_current_time
from salonside.core.context import AppContext
from salonside.core.database import DATABASE_OUTAGE_ERRORS, describe_outage
from salonside.notifications.push import push_new_notifications
from salonside.operations.pruning import prune_old_rows
from salonside.schedule.reminders import send_shift_reminders
from salonside.timecards.flags import flag_overlong_entries

logger = logging.getLogger(__name__)

Job = Callable[[AppContext], Awaitable[None]]

JOB_INTERVALS: dict[Job, timedelta] = {
    announce_started_rules: timedelta(minutes=1),
    email_overdue_approvals: timedelta(seconds=10),
    flag_overlong_entries: timedelta(minutes=1),
    prune_old_rows: timedelta(hours=1),
    push_new_notifications: timedelta(seconds=2),
    send_shift_reminders: timedelta(seconds=15),
}


async def run_job(job: Job, context: AppContext) -> None:
    """A run that finds the database down is skipped. The next run finds the same rows."""
    try:
        await job(context)
    except DATABASE_OUTAGE_ERRORS as error:
        logger.warning("Job %s was skipped: %s", job.__name__, describe_outage(error))


def create_scheduler(context: AppContext) -> AsyncIOScheduler:
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    for job, interval in JOB_INTERVALS.items():
        scheduler.add_job(
            run_job,
            "interval",
            args=[job, context],
            name=job.__name__,
            seconds=interval.total_seconds(),
            # Otherwise a server that restarts within a job's interval would never run it.
            next_run_time=get_current_time(),
        )
    return scheduler
