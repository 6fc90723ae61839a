"""The entry point of `npm run dev` and the end-to-end tests."""

from fastapi import FastAPI

from dev.server import routes
from dev.server.settings import create_development_settings
from salonside.core.senders import NullPushSender
from salonside.core.smtp import SmtpEmailSender
from salonside.main import create_app


def create_development_app() -> FastAPI:
    settings = create_development_settings()
    app = create_app(settings, SmtpEmailSender(settings), NullPushSender())
    app.include_router(routes.router)
    return app
