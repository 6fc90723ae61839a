"""Scheduled jobs. Every worker runs them all, so each job claims its rows in PostgreSQL."""

from collections.abc import Awaitable, Callable
from datetime import UTC, timedelta

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from salonside.approvals.alerts import email_overdue_approvals
from salonside.bonuses.announcements import announce_started_rules
from salonside.core.context import AppContext
from salonside.notifications.push import push_new_notifications
from salonside.operations.pruning import prune_old_rows
from salonside.schedule.reminders import send_shift_reminders
from salonside.timecards.flags import flag_overlong_entries

Job = Callable[[AppContext], Awaitable[None]]

JOB_INTERVALS: dict[Job, timedelta] = {
    announce_started_rules: timedelta(minutes=1),
    email_overdue_approvals: timedelta(seconds=10),
    flag_overlong_entries: timedelta(minutes=1),
    prune_old_rows: timedelta(hours=1),
    push_new_notifications: timedelta(seconds=2),
    send_shift_reminders: timedelta(seconds=15),
}


def create_scheduler(context: AppContext) -> AsyncIOScheduler:
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    for job, interval in JOB_INTERVALS.items():
        scheduler.add_job(job, "interval", args=[context], seconds=interval.total_seconds())
    return scheduler
