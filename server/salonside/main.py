"""Builds the ASGI application."""

import asyncio
import gc
import sys
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from uvicorn.config import STARTUP_FAILURE

from salonside.account.photos import MAX_PHOTO_BYTES
from salonside.core.context import AppContext
from salonside.core.database import create_database_engine, create_session_factory
from salonside.core.schemas import ErrorResponse
from salonside.core.senders import EmailSender, NullPushSender, PushSender
from salonside.core.settings import Settings, SettingsError, load_settings
from salonside.core.smtp import SmtpEmailSender
from salonside.jobs import create_scheduler
from salonside.realtime.hub import EventHub
from salonside.realtime.listener import listen_for_events
from salonside.routers import ROUTERS
from salonside.web.body_limit import MEGABYTE, BodyLimitMiddleware
from salonside.web.cache_control import NoStoreMiddleware
from salonside.web.error_handlers import register_error_handlers
from salonside.web.request_log import RequestLogMiddleware, configure_logging

MULTIPART_OVERHEAD_BYTES = 4096


def create_api() -> FastAPI:
    """Return the routes alone, which is enough to generate the OpenAPI document."""
    app = FastAPI(
        title="Salonside",
        version="1.0.0",
        lifespan=_run_background_tasks,
        responses={"4XX": {"model": ErrorResponse}},
        generate_unique_id_function=lambda route: route.name,
        # The interactive pages load their scripts from a third party.
        docs_url=None,
        redoc_url=None,
    )
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(settings: Settings, email_sender: EmailSender, push_sender: PushSender) -> FastAPI:
    app = create_api()
    app.add_middleware(
        BodyLimitMiddleware,
        max_bytes=MEGABYTE,
        max_bytes_by_path={"/me/photo": MAX_PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES},
    )
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(RequestLogMiddleware)
    app.state.engine = create_database_engine(settings)
    app.state.checkout_limiter = asyncio.Semaphore(settings.database_pool_size)
    app.state.event_hub = EventHub()
    app.state.context = AppContext(
        settings, create_session_factory(app.state.engine), email_sender, push_sender
    )
    return app


def create_production_app() -> FastAPI:
    try:
        settings = load_settings()
    except SettingsError as error:
        print(f"Salonside cannot start: {error}", file=sys.stderr)
        # After any other exit code, uvicorn starts the worker again without end.
        sys.exit(STARTUP_FAILURE)
    configure_logging()
    return create_app(settings, SmtpEmailSender(settings), NullPushSender())


@asynccontextmanager
async def _run_background_tasks(app: FastAPI) -> AsyncIterator[None]:
    context: AppContext = app.state.context
    listener = asyncio.create_task(
        listen_for_events(context.settings.database_url, app.state.event_hub)
    )
    scheduler = create_scheduler(context)
    scheduler.start(paused=not context.settings.run_jobs)
    # Full garbage collections would otherwise walk every imported module, and pause the worker.
    gc.freeze()
    yield
    scheduler.shutdown(wait=False)
    listener.cancel()
    await asyncio.wait([listener])
    await app.state.engine.dispose()
