"""Refuses an oversized request body before it is buffered."""

from collections.abc import Mapping

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MEGABYTE = 1024 * 1024


class BodyLimitMiddleware:
    """Starlette's own middleware answers in plain text, where the API promises JSON."""

    def __init__(self, app: ASGIApp, max_bytes: int, max_bytes_by_path: Mapping[str, int]) -> None:
        self._app = app
        self._max_bytes = max_bytes
        self._max_bytes_by_path = max_bytes_by_path

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        path = scope["path"].removeprefix(scope.get("root_path", ""))
        max_bytes = self._max_bytes_by_path.get(path, self._max_bytes)
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            _validate_size(int(Headers(scope=scope).get("content-length", 0)), max_bytes)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            _validate_size(received_bytes, max_bytes)
            return message

        await self._app(scope, receive_within_limit, send)


def _validate_size(byte_count: int, max_bytes: int) -> None:
    if byte_count > max_bytes:
        # FastAPI turns any other exception raised while it reads a body into a 400.
        raise HTTPException(413, f"The request body exceeds {max_bytes // MEGABYTE} MB")
