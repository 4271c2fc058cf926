from uuid import uuid4

import pytest

from stumpup.events.hub import MAX_QUEUED_FRAME_COUNT, EventHub, Subscription
from stumpup.events.schemas import AccessChangedEvent, InboxChangedEvent

USER_ID = uuid4()
EVENT = InboxChangedEvent(user_id=USER_ID)


def drain_frames(subscription):
    return [subscription.frames.get_nowait() for _ in range(subscription.frames.qsize())]


async def create_subscription(hub):
    subscription = Subscription()
    await hub.register_subscription(subscription, USER_ID)
    hub.activate_subscription(subscription, USER_ID, [])
    drain_frames(subscription)
    return subscription


@pytest.fixture
def hub():
    hub = EventHub()
    hub.start_listening()
    return hub


async def test_subscription_with_full_queue_is_closed(hub):
    subscription = await create_subscription(hub)

    for _ in range(MAX_QUEUED_FRAME_COUNT + 1):
        hub.dispatch_event(EVENT)

    assert drain_frames(subscription) == [None]


async def test_unread_subscription_does_not_block_another(hub):
    await create_subscription(hub)
    subscription = await create_subscription(hub)
    event_count = MAX_QUEUED_FRAME_COUNT * 2

    frames = []
    for _ in range(event_count):
        hub.dispatch_event(EVENT)
        frames += drain_frames(subscription)

    assert frames == [EVENT.model_dump_json()] * event_count


async def test_access_change_discards_unsent_frames(hub):
    subscription = await create_subscription(hub)
    hub.dispatch_event(EVENT)

    hub.dispatch_event(AccessChangedEvent(user_id=USER_ID))

    assert drain_frames(subscription) == [None]


async def test_closed_subscription_receives_nothing(hub):
    subscription = await create_subscription(hub)
    hub.close_subscription(subscription)

    hub.dispatch_event(EVENT)

    assert drain_frames(subscription) == [None]
