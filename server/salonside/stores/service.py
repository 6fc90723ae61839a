from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from salonside.core.database import flush_or_raise
from salonside.core.errors import ConflictError, InvalidFieldError
from salonside.core.events import Audience, EventType, publish_event
from salonside.core.store_profile import StoreProfile
from salonside.core.text import normalize_identifier
from salonside.models.stores import Store
from salonside.stores.schemas import StoreCreate, StoreUpdate


async def create_store(session: AsyncSession, values: StoreCreate) -> StoreProfile:
    store = Store(**values.model_dump())
    session.add(store)
    code_conflict = ConflictError(f"A store with code {values.code!r} already exists")
    await flush_or_raise(session, {"stores_code_key": code_conflict})
    return store.to_profile()


async def get_store(session: AsyncSession, store_id: UUID) -> StoreProfile:
    return (await session.get_one(Store, store_id)).to_profile()


async def get_store_by_code(session: AsyncSession, code: str) -> StoreProfile:
    statement = select(Store).where(Store.code == normalize_identifier(code))
    store = (await session.exec(statement)).first()
    if store is None:
        raise InvalidFieldError("code", f"No store has the code {code!r}")
    return store.to_profile()


async def update_store(session: AsyncSession, store_id: UUID, values: StoreUpdate) -> StoreProfile:
    store = await session.get_one(Store, store_id)
    store.sqlmodel_update(values.model_dump(exclude_none=True))
    publish_event(session, EventType.STORE_UPDATED, store_id, audience=Audience.STORE)
    return store.to_profile()
