"""Register keys. They are random and long, so a fast hash protects them at rest."""

import hashlib
import secrets
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from salonside.core.errors import UnauthorizedError
from salonside.core.store_profile import StoreProfile
from salonside.models.stores import RegisterKey, Store


def _hash_register_key(register_key: str) -> str:
    return hashlib.sha256(register_key.encode()).hexdigest()


async def set_register_key(session: AsyncSession, store_id: UUID, register_key: str) -> None:
    await session.merge(RegisterKey(store_id=store_id, key_hash=_hash_register_key(register_key)))


async def rotate_register_key(session: AsyncSession, store_id: UUID) -> str:
    """Replace the store's key, and return the new one, which cannot be read again."""
    register_key = f"rk_{secrets.token_urlsafe(32)}"
    await set_register_key(session, store_id, register_key)
    return register_key


async def authenticate_register(session: AsyncSession, register_key: str) -> StoreProfile:
    key_hash = _hash_register_key(register_key)
    statement = select(Store).join(RegisterKey).where(RegisterKey.key_hash == key_hash)
    store = (await session.exec(statement)).first()
    if store is None:
        raise UnauthorizedError("The register key is invalid")
    return store.to_profile()
