"""The long-lived objects of one worker, shared by its requests and jobs."""

from dataclasses import dataclass

from salonside.core.database import SessionFactory
from salonside.core.senders import EmailSender, PushSender
from salonside.core.settings import Settings


@dataclass(frozen=True)
class AppContext:
    settings: Settings
    session_factory: SessionFactory
    email_sender: EmailSender
    push_sender: PushSender
