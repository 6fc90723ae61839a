"""Fills the last 90 days, up to now, with punches and sales."""

from datetime import date, timedelta
from uuid import UUID

from sqlmodel import col, update

from dev.seed.base.catalog import restock_products
from dev.seed.base.punches import load_entries, seed_shift
from dev.seed.base.sales import seed_sales
from dev.seed.base.staff_data import STAFF, StaffMember
from dev.seed.salon import Salon, get_user_id
from salonside.access.people import list_active_users
from salonside.catalog.service import list_products
from salonside.core.periods import ONE_DAY, DateRange
from salonside.core.row_security import run_as_owner
from salonside.models.catalog import Product
from salonside.models.notifications import Notification, NotificationType

HISTORY_DURATION = timedelta(days=90)


async def seed_day(
    salon: Salon, day: date, staff: list[StaffMember], catalog: dict[UUID, Product]
) -> int:
    """Return the number of sales that were missing."""
    entries = await load_entries(salon, day)
    shifts = [shift for member in staff if (shift := await seed_shift(salon, member, day, entries))]
    sale_count = await seed_sales(salon, day, shifts, catalog)
    await salon.session.commit()
    return sale_count


async def mark_past_sale_notifications_read(salon: Salon) -> None:
    statement = update(Notification).where(
        col(Notification.store_id) == salon.store.id,
        col(Notification.type) == NotificationType.SALE_COMPLETED,
        col(Notification.created_at) < salon.store.to_instant(salon.today),
        col(Notification.read_at).is_(None),
    )
    async with run_as_owner(salon.session):
        await salon.session.exec(statement.values(read_at=salon.now, pushed_at=salon.now))


async def seed_history(salon: Salon) -> None:
    active_user_ids = {user.id for user in await list_active_users(salon.session, salon.store.id)}
    staff = [member for member in STAFF if get_user_id(member.username) in active_user_ids]
    products = await list_products(salon.session, salon.store.id)
    catalog = {product.id: product for product in products}

    past_days = DateRange(salon.today - HISTORY_DURATION, salon.today - ONE_DAY).list_days()
    past_sale_count = sum([await seed_day(salon, day, staff, catalog) for day in past_days])
    if past_sale_count > 0:
        await restock_products(salon)
        await mark_past_sale_notifications_read(salon)
    await seed_day(salon, salon.today, staff, catalog)
