from fastapi import APIRouter

from salonside.access.dependencies import CallerDep, RegisterStoreDep
from salonside.access.login_sessions import create_login_session, revoke_login_session
from salonside.auth import service
from salonside.auth.schemas import (
    LoginCredentials,
    LoginRead,
    PinCredentials,
    RegisterUserRead,
    UserRead,
)
from salonside.core.dependencies import ClientAddressDep, ContextDep, SessionDep
from salonside.core.store_profile import current_store
from salonside.stores.schemas import StoreRead

router = APIRouter(tags=["auth"])


@router.post("/auth/login")
async def log_in(
    session: SessionDep, context: ContextDep, address: ClientAddressDep, body: LoginCredentials
) -> LoginRead:
    user, store = await service.authenticate_login(session, context.settings, body, address)
    current_store.set(store)
    return LoginRead(
        token=create_login_session(session, context.settings, user),
        user=UserRead.model_validate(user),
        store=StoreRead.from_profile(store),
    )


@router.post("/auth/logout", status_code=204)
async def log_out(session: SessionDep, caller: CallerDep) -> None:
    await revoke_login_session(session, caller)


@router.post("/register/verify-pin")
async def verify_pin(
    session: SessionDep, context: ContextDep, store: RegisterStoreDep, body: PinCredentials
) -> RegisterUserRead:
    user, _ = await service.verify_credentials(session, context.settings, store.code, body)
    return RegisterUserRead.model_validate(user)
