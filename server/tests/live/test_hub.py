from unittest.mock import Mock
from uuid import uuid4

from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from cropkin.core.events import PostChangedEvent, PostMessage
from cropkin.live.hub import MAX_QUEUED_EVENTS, CloseCode, EventHub, Subscription


async def test_a_pool_timeout_drops_only_its_event():
    hub = EventHub(Mock(side_effect=PoolTimeoutError))
    event = PostChangedEvent(kind="likes_changed", post_id=uuid4())

    with hub.open_subscription(user_id=uuid4(), token_hash=b"hash") as subscription:
        await hub.dispatch_message(PostMessage(event=event, actor_id=uuid4()))

    assert subscription.queue.empty()


def test_a_full_queue_is_replaced_by_a_close_code():
    subscription = Subscription(token_hash=b"")

    for _ in range(MAX_QUEUED_EVENTS + 5):
        subscription.enqueue_event("{}")

    assert subscription.queue.get_nowait() is CloseCode.TRY_AGAIN_LATER
    assert subscription.queue.empty()
