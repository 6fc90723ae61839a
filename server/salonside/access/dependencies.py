"""FastAPI dependencies that authenticate a request and put it under row-level security."""

from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from salonside.access.caller import Caller
from salonside.access.login_sessions import authenticate_token
from salonside.access.register_keys import authenticate_register
from salonside.core.dependencies import ContextDep, SessionDep
from salonside.core.errors import ForbiddenError
from salonside.core.row_security import AccessScope, DatabaseRole, restrict_session
from salonside.core.store_profile import StoreProfile, current_store

SessionToken = Annotated[
    HTTPAuthorizationCredentials, Depends(HTTPBearer(scheme_name="sessionToken"))
]
RegisterKey = Annotated[
    HTTPAuthorizationCredentials, Depends(HTTPBearer(scheme_name="registerKey"))
]


async def require_user(session: SessionDep, context: ContextDep, token: SessionToken) -> Caller:
    caller = await authenticate_token(session, context.settings, token.credentials)
    current_store.set(caller.store)
    return caller


CallerDep = Annotated[Caller, Depends(require_user)]


async def require_manager(caller: CallerDep) -> Caller:
    if not caller.is_manager:
        raise ForbiddenError("This route requires the manager role")
    return caller


async def require_register(session: SessionDep, key: RegisterKey) -> StoreProfile:
    store = await authenticate_register(session, key.credentials)
    await restrict_session(session, AccessScope(DatabaseRole.MANAGER, store.id))
    current_store.set(store)
    return store


ManagerDep = Annotated[Caller, Depends(require_manager)]
RegisterStoreDep = Annotated[StoreProfile, Depends(require_register)]
