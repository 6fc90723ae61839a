"""Leaves only recent notifications unread, as in the inbox of someone who uses the app."""

from datetime import timedelta

from sqlmodel import col, update

from dev.seed.salon import Salon
from salonside.core.row_security import run_as_owner
from salonside.models.notifications import Notification

UNREAD_DURATION = timedelta(days=1)


async def seed_notifications(salon: Salon) -> None:
    statement = update(Notification).where(
        col(Notification.store_id) == salon.store.id,
        col(Notification.read_at).is_(None),
        col(Notification.created_at) < salon.now - UNREAD_DURATION,
    )
    async with run_as_owner(salon.session):
        await salon.session.exec(statement.values(read_at=salon.now))
