"""The worker's LISTEN connection."""

import asyncio
import logging

import psycopg

from salonside.core.database import CONNECT_TIMEOUT_SECONDS, describe_outage
from salonside.core.events import EVENT_CHANNEL, Event
from salonside.realtime.hub import EventHub

RECONNECT_DELAY_SECONDS = 1
LIVENESS_CHECK_SECONDS = 30

logger = logging.getLogger(__name__)


async def listen_for_events(database_url: str, hub: EventHub) -> None:
    """Feed `hub` until cancelled, reconnecting whenever the database goes away."""
    while True:
        try:
            await _forward_events(database_url, hub)
        except psycopg.OperationalError as error:
            logger.warning("The event listener is disconnected: %s", describe_outage(error))
        except Exception:
            logger.exception("The event listener failed")
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


async def _forward_events(database_url: str, hub: EventHub) -> None:
    connection = await psycopg.AsyncConnection.connect(
        database_url,
        autocommit=True,
        connect_timeout=CONNECT_TIMEOUT_SECONDS,
        application_name="salonside-listener",
    )
    async with connection:
        await connection.execute(f"LISTEN {EVENT_CHANNEL}")
        # Events published while this worker was not listening are lost.
        hub.resync_all()
        while True:
            async for notification in connection.notifies(timeout=LIVENESS_CHECK_SECONDS):
                hub.dispatch_event(Event.model_validate_json(notification.payload))
            await connection.execute("SELECT 1")
