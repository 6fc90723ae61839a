"""Logging. Every line carries the id of its request; none has a header, body or query string."""

import logging
import time
from contextvars import ContextVar
from uuid import uuid4

from starlette.types import ASGIApp, Message, Receive, Scope, Send

LOG_FORMAT = "%(asctime)s %(levelname)s %(name)s request_id=%(request_id)s %(message)s"

logger = logging.getLogger(__name__)
_request_id: ContextVar[str] = ContextVar("request_id", default="-")


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(logging.Formatter(LOG_FORMAT))
    handler.addFilter(attach_request_id)
    logging.basicConfig(level=logging.WARNING, handlers=[handler])
    logging.getLogger("salonside").setLevel(logging.INFO)
    # Uvicorn logs tracebacks, which need the request id too.
    logging.getLogger("uvicorn").handlers = [handler]
    # Its access log has query strings, which can hold customers' names.
    logging.getLogger("uvicorn.access").handlers = []


def attach_request_id(record: logging.LogRecord) -> bool:
    record.request_id = _request_id.get()
    return True


class RequestLogMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        request_id = uuid4().hex
        if scope["type"] != "lifespan":
            _request_id.set(request_id)
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        started_at = time.perf_counter()
        status_code = 500

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                message["headers"] = [*message["headers"], (b"x-request-id", request_id.encode())]
            await send(message)

        try:
            await self._app(scope, receive, send_with_request_id)
        finally:
            duration_ms = (time.perf_counter() - started_at) * 1000
            logger.info("%s %r %d %.1fms", scope["method"], scope["path"], status_code, duration_ms)
