"""Profile photos, stored in PostgreSQL so that every worker can serve them."""

from typing import IO
from uuid import UUID

import anyio
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from salonside.access.caller import Caller
from salonside.account.photo_processing import convert_photo
from salonside.account.profile import lock_own_user, publish_profile_change
from salonside.core.errors import NotFoundError, PayloadTooLargeError
from salonside.core.row_security import run_as_owner
from salonside.models.users import Photo, User

MAX_PHOTO_BYTES = 10 * 1024 * 1024

# Decoding a 50-megapixel PNG takes 200 MB, so a worker converts one photo at a time.
_conversion_limiter = anyio.CapacityLimiter(1)


async def save_photo(
    session: AsyncSession, caller: Caller, upload: IO[bytes], byte_count: int
) -> User:
    if byte_count > MAX_PHOTO_BYTES:
        raise PayloadTooLargeError(f"photo has {byte_count} bytes; the limit is 10 MB")
    await session.commit()  # Releases the connection for the duration of the conversion.
    content = await anyio.to_thread.run_sync(convert_photo, upload, limiter=_conversion_limiter)

    user = await remove_photo(session, caller)
    photo = Photo(store_id=user.store_id, user_id=user.id, content=content)
    session.add(photo)
    user.photo_id = photo.id
    return user


async def remove_photo(session: AsyncSession, caller: Caller) -> User:
    user = await lock_own_user(session, caller)
    await session.exec(delete(Photo).where(col(Photo.user_id) == user.id))
    user.photo_id = None
    publish_profile_change(session, user)
    return user


async def get_photo_content(session: AsyncSession, store_id: UUID, photo_id: UUID) -> bytes:
    statement = select(Photo.content).where(Photo.id == photo_id, Photo.store_id == store_id)
    async with run_as_owner(session):
        content = (await session.exec(statement)).first()
    if content is None:
        raise NotFoundError("Photo", photo_id)
    return content
