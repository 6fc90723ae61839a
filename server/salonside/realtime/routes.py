"""`WS /events`. The client sends `{token}`, gets `{type: "ready"}`, then `{type, id?}` events."""

import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from pydantic import BaseModel, ValidationError

from salonside.access.caller import Caller
from salonside.access.login_sessions import AccountDeletedError, authenticate_token
from salonside.core.context import AppContext
from salonside.core.database import DATABASE_OUTAGE_ERRORS
from salonside.core.dependencies import ContextDep
from salonside.core.errors import UnauthorizedError
from salonside.core.events import EventType
from salonside.realtime.hub import EventHub, Subscription

AUTHENTICATION_TIMEOUT_SECONDS = 5
CLOSE_TRY_AGAIN_LATER = 1013
CLOSE_UNAUTHORIZED = 4401
CLOSE_TIMEOUT = 4408
CLOSE_ACCOUNT_DELETED = 4410

router = APIRouter()


class TokenMessage(BaseModel):
    token: str


@router.websocket("/events")
async def stream_events(socket: WebSocket, context: ContextDep) -> None:
    await socket.accept()
    close_code: int | None = None
    try:
        await _serve_socket(socket, context)
    except* WebSocketDisconnect:
        pass
    except* AccountDeletedError:
        close_code = CLOSE_ACCOUNT_DELETED
    except* (UnauthorizedError, ValidationError):
        close_code = CLOSE_UNAUTHORIZED
    except* TimeoutError:
        close_code = CLOSE_TIMEOUT
    except* DATABASE_OUTAGE_ERRORS:
        close_code = CLOSE_TRY_AGAIN_LATER
    if close_code:
        with suppress(WebSocketDisconnect):
            await socket.close(close_code)


async def _serve_socket(socket: WebSocket, context: AppContext) -> None:
    async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
        token = TokenMessage.model_validate_json(await _receive_message(socket)).token
    hub: EventHub = socket.app.state.event_hub
    with hub.subscribe(await _authenticate_socket(context, token)) as subscription:
        # A revocation between the first check and the subscription would otherwise be missed.
        await _authenticate_socket(context, token)
        await socket.send_json({"type": "ready"})
        async with asyncio.TaskGroup() as tasks:
            tasks.create_task(_answer_pings(socket))
            tasks.create_task(_send_events(socket, context, token, subscription))


async def _authenticate_socket(context: AppContext, token: str) -> Caller:
    async with context.session_factory() as session:
        return await authenticate_token(session, context.settings, token)


async def _receive_message(socket: WebSocket) -> str:
    message = await socket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or ""


async def _answer_pings(socket: WebSocket) -> None:
    while True:
        await _receive_message(socket)
        await socket.send_json({"type": "pong"})
        # Neither call above yields while messages are buffered, so a burst would hold the worker.
        await asyncio.sleep(0)


async def _send_events(
    socket: WebSocket, context: AppContext, token: str, subscription: Subscription
) -> None:
    while True:
        event = await subscription.queue.get()
        # A resync stands for lost events, which may include a revocation.
        if event.type in (EventType.SESSION_REVOKED, EventType.RESYNC):
            await _authenticate_socket(context, token)
        if event.type is not EventType.SESSION_REVOKED:
            resource = {"id": str(event.resource_id)} if event.resource_id else {}
            await socket.send_json({"type": event.type, **resource})
