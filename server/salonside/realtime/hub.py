"""Routes events to the sockets of one worker."""

import asyncio
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from salonside.access.caller import Caller
from salonside.core.events import Audience, Event, EventType

MAX_QUEUED_EVENTS = 200


class Subscription:
    def __init__(self, caller: Caller) -> None:
        self.caller = caller
        self.queue: asyncio.Queue[Event] = asyncio.Queue(MAX_QUEUED_EVENTS)

    def is_recipient(self, event: Event) -> bool:
        return (
            event.user_id == self.caller.id
            or event.audience is Audience.STORE
            or (event.audience is Audience.MANAGERS and self.caller.is_manager)
        )

    def enqueue_event(self, event: Event) -> None:
        """Never blocks: a client that falls behind gets one resync in place of its backlog."""
        try:
            self.queue.put_nowait(event)
        except asyncio.QueueFull:
            self.enqueue_resync()

    def enqueue_resync(self) -> None:
        while not self.queue.empty():
            self.queue.get_nowait()
        self.queue.put_nowait(Event(type=EventType.RESYNC, store_id=self.caller.store.id))


class EventHub:
    def __init__(self) -> None:
        self._subscriptions: defaultdict[UUID, set[Subscription]] = defaultdict(set)

    @contextmanager
    def subscribe(self, caller: Caller) -> Iterator[Subscription]:
        subscription = Subscription(caller)
        self._subscriptions[caller.store.id].add(subscription)
        try:
            yield subscription
        finally:
            self._subscriptions[caller.store.id].discard(subscription)

    def dispatch_event(self, event: Event) -> None:
        for subscription in self._subscriptions.get(event.store_id, ()):
            if subscription.is_recipient(event):
                subscription.enqueue_event(event)

    def resync_all(self) -> None:
        for store_subscriptions in self._subscriptions.values():
            for subscription in store_subscriptions:
                subscription.enqueue_resync()
