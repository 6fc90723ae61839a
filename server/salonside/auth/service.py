"""Sign-in, for the app and for the register."""

from datetime import timedelta

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from salonside.access.rate_limits import RateLimit, consume_rate_limit, refund_rate_limit
from salonside.auth.pin_hashing import hash_pin
from salonside.auth.pins import check_pin
from salonside.auth.schemas import LoginCredentials, PinCredentials
from salonside.core.errors import UnauthorizedError
from salonside.core.settings import Settings
from salonside.core.store_profile import StoreProfile
from salonside.models.stores import Store
from salonside.models.users import User

FAILED_LOGIN_LIMIT = RateLimit("failed-login", max_request_count=100, window=timedelta(minutes=15))


class InvalidCredentialsError(UnauthorizedError):
    code = "invalid_credentials"

    def __init__(self) -> None:
        super().__init__("The store code, username or PIN is incorrect")


async def authenticate_login(
    session: AsyncSession, settings: Settings, credentials: LoginCredentials, client_address: str
) -> tuple[User, StoreProfile]:
    await consume_rate_limit(session, FAILED_LOGIN_LIMIT, client_address)
    user, store = await verify_credentials(session, settings, credentials.store_code, credentials)
    await refund_rate_limit(session, FAILED_LOGIN_LIMIT, client_address)
    return user, store


async def verify_credentials(
    session: AsyncSession, settings: Settings, store_code: str, credentials: PinCredentials
) -> tuple[User, StoreProfile]:
    statement = (
        select(User, Store)
        .join(Store)
        .where(Store.code == store_code, User.username == credentials.username, col(User.active))
    )
    row = (await session.exec(statement)).first()
    if row is None:
        # Release the connection and hash anyway, so that timing does not reveal who exists.
        await session.commit()
        await hash_pin(settings, credentials.pin)
        raise InvalidCredentialsError
    user, store = row[0], row[1].to_profile()
    if not await check_pin(session, settings, store, user, credentials.pin):
        raise InvalidCredentialsError
    return user, store
