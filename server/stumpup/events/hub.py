"""Routes events to the sockets of this process. Nothing here waits for a socket."""

import asyncio
from dataclasses import dataclass, field
from uuid import UUID

from stumpup.events.schemas import (
    AccessChangedEvent,
    Event,
    InboxChangedEvent,
    ReadyFrame,
    SquadChangedEvent,
)

HANDSHAKE_TIMEOUT_SECONDS = 10
MAX_QUEUED_FRAME_COUNT = 256

# An event class, and the squad or user id that its events concern.
Topic = tuple[type[Event], UUID]


@dataclass(eq=False)
class Subscription:
    """One socket's topics and unsent frames. None in `frames` ends the stream."""

    topics: set[Topic] = field(default_factory=set)
    frames: asyncio.Queue[str | None] = field(default_factory=asyncio.Queue)


class EventHub:
    def __init__(self, handshake_timeout_seconds: float = HANDSHAKE_TIMEOUT_SECONDS) -> None:
        self.handshake_timeout_seconds = handshake_timeout_seconds
        self._is_listening = asyncio.Event()
        self._subscriptions: dict[Topic, set[Subscription]] = {}

    def start_listening(self) -> None:
        self._is_listening.set()

    def stop_listening(self) -> None:
        """Close every subscription, because each one may miss events from now on."""
        self._is_listening.clear()
        for topic in list(self._subscriptions):
            self._close_topic(topic)

    async def register_subscription(self, subscription: Subscription, user_id: UUID) -> None:
        """Wait until the hub is listening. The next access change closes `subscription`."""
        while not self._is_listening.is_set():
            await self._is_listening.wait()
        self._add_topic(subscription, (AccessChangedEvent, user_id))

    def activate_subscription(
        self, subscription: Subscription, user_id: UUID, squad_ids: list[UUID]
    ) -> None:
        """Queue the ready frame and all later events. A stream that has ended sends none."""
        subscription.frames.put_nowait(ReadyFrame().model_dump_json())
        self._add_topic(subscription, (InboxChangedEvent, user_id))
        for squad_id in squad_ids:
            self._add_topic(subscription, (SquadChangedEvent, squad_id))

    def close_subscription(self, subscription: Subscription) -> None:
        """Remove the topics of `subscription`, discard its unsent frames and end its stream."""
        for topic in subscription.topics:
            self._subscriptions[topic].remove(subscription)
            if not self._subscriptions[topic]:
                del self._subscriptions[topic]
        subscription.topics.clear()
        while not subscription.frames.empty():
            subscription.frames.get_nowait()
        subscription.frames.put_nowait(None)

    def dispatch_event(self, event: Event) -> None:
        match event:
            case SquadChangedEvent():
                self._queue_event((SquadChangedEvent, event.squad_id), event)
            case InboxChangedEvent():
                self._queue_event((InboxChangedEvent, event.user_id), event)
            case AccessChangedEvent():
                self._close_topic((AccessChangedEvent, event.user_id))

    def _add_topic(self, subscription: Subscription, topic: Topic) -> None:
        subscription.topics.add(topic)
        self._subscriptions.setdefault(topic, set()).add(subscription)

    def _close_topic(self, topic: Topic) -> None:
        for subscription in list(self._subscriptions.get(topic, ())):
            self.close_subscription(subscription)

    def _queue_event(self, topic: Topic, event: Event) -> None:
        frame = event.model_dump_json()
        for subscription in list(self._subscriptions.get(topic, ())):
            if subscription.frames.qsize() < MAX_QUEUED_FRAME_COUNT:
                subscription.frames.put_nowait(frame)
            else:
                self.close_subscription(subscription)
