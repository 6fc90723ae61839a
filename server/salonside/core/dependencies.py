"""FastAPI dependencies for the worker's context and the request's transaction."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request
from fastapi.requests import HTTPConnection
from sqlmodel.ext.asyncio.session import AsyncSession

from salonside.core.context import AppContext
from salonside.core.database import check_out_connection


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


async def open_session(request: Request) -> AsyncIterator[AsyncSession]:
    context = await get_context(request)
    async with context.session_factory() as session:
        await check_out_connection(session, request.app.state.checkout_limiter)
        yield session
        await session.commit()


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


ContextDep = Annotated[AppContext, Depends(get_context)]
ClientAddressDep = Annotated[str, Depends(get_client_address)]
# The "function" scope commits before the response is sent, so a failed commit is never a 200.
SessionDep = Annotated[AsyncSession, Depends(open_session, scope="function")]
