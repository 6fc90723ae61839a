"""A client of `WS /events`."""

import asyncio
import json
from contextlib import asynccontextmanager

from websockets.asyncio.client import connect

RECEIVE_TIMEOUT_SECONDS = 20


class EventSocket:
    def __init__(self, connection):
        self.connection = connection

    async def receive_event(self):
        return json.loads(await asyncio.wait_for(self.connection.recv(), RECEIVE_TIMEOUT_SECONDS))

    async def receive_until(self, event_type):
        """Return the events up to and including the first of `event_type`."""
        events = [await self.receive_event()]
        while events[-1]["type"] != event_type:
            events.append(await self.receive_event())
        return events

    async def wait_for_close_code(self):
        await asyncio.wait_for(self.connection.wait_closed(), RECEIVE_TIMEOUT_SECONDS)
        return self.connection.close_code


@asynccontextmanager
async def connect_event_socket(url, token):
    async with connect(url, proxy=None) as connection:
        await connection.send(json.dumps({"token": token}))
        yield EventSocket(connection)
