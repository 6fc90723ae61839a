from datetime import date
from decimal import Decimal

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from dev.seed.salon import TEST_LOGINS
from salonside.access.register_keys import set_register_key
from salonside.core.periods import PayPeriodType
from salonside.core.store_profile import StoreProfile
from salonside.models.stores import Store
from salonside.stores.schemas import StoreCreate
from salonside.stores.service import create_store

STORE_VALUES = StoreCreate(
    code=TEST_LOGINS["storeCode"],
    name="Juniper Salon & Spa",
    timezone="America/New_York",
    currency="USD",
    tax_rate=Decimal("8.875"),
    pay_period_type=PayPeriodType.BIWEEKLY,
    pay_period_anchor=date(2027, 1, 4),
)


async def get_or_create_store(session: AsyncSession) -> StoreProfile:
    statement = select(Store).where(Store.code == STORE_VALUES.code)
    if existing_store := (await session.exec(statement)).first():
        return existing_store.to_profile()
    store = await create_store(session, STORE_VALUES)
    await set_register_key(session, store.id, TEST_LOGINS["registerKey"])
    return store
