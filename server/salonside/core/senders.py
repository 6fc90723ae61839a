"""Outgoing channels that `create_app` receives from its entry point."""

from dataclasses import dataclass
from datetime import date
from email.message import EmailMessage
from typing import Protocol
from uuid import UUID


class EmailSender(Protocol):
    async def send_email(self, message: EmailMessage) -> None:
        """Deliver `message`, or raise EmailDeliveryError."""


@dataclass(frozen=True)
class PushMessage:
    device_tokens: list[str]
    notification_id: UUID
    type: str
    title: str
    body: str
    resource_id: UUID | None
    date: date | None


class PushSender(Protocol):
    async def send_push(self, message: PushMessage) -> None:
        """Deliver `message` to each of its devices."""


class NullPushSender:
    """Sends nothing: only APNs and FCM reach a closed app, and Salonside uses neither."""

    async def send_push(self, message: PushMessage) -> None:
        return None
