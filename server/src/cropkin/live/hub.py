"""Routes channel messages to the sockets of this process."""

import asyncio
import logging
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from enum import IntEnum
from uuid import UUID

from sqlalchemy.exc import SQLAlchemyError

from cropkin.community.events import filter_recipients
from cropkin.core.database import SessionFactory
from cropkin.core.events import (
    ChannelMessage,
    PostEvent,
    PostMessage,
    SessionEndedMessage,
    UserEvent,
    UserMessage,
)

logger = logging.getLogger(__name__)

MAX_QUEUED_EVENTS = 256


class CloseCode(IntEnum):
    # Events may have been lost. The app reconnects with backoff and refetches.
    TRY_AGAIN_LATER = 1013
    INVALID_FIRST_MESSAGE = 4400
    SESSION_EXPIRED = 4401


class Subscription:
    """The outgoing queue of one socket: events as JSON, then at most one close code."""

    def __init__(self, *, token_hash: bytes) -> None:
        self.token_hash = token_hash
        self.queue: asyncio.Queue[str | CloseCode] = asyncio.Queue(MAX_QUEUED_EVENTS)
        self.is_closed = False

    def enqueue_event(self, event_json: str) -> None:
        if self.queue.full():
            self.close(CloseCode.TRY_AGAIN_LATER)
        if not self.is_closed:
            self.queue.put_nowait(event_json)

    def close(self, code: CloseCode) -> None:
        """Replace the unsent events with code."""
        self.is_closed = True
        while not self.queue.empty():
            self.queue.get_nowait()
        self.queue.put_nowait(code)


class EventHub:
    def __init__(self, session_factory: SessionFactory) -> None:
        self.session_factory = session_factory
        self.subscriptions_by_user_id: dict[UUID, set[Subscription]] = {}
        # Set while the LISTEN connection of this process is open.
        self.is_listening = asyncio.Event()

    @contextmanager
    def open_subscription(self, *, user_id: UUID, token_hash: bytes) -> Iterator[Subscription]:
        subscription = Subscription(token_hash=token_hash)
        subscriptions = self.subscriptions_by_user_id.setdefault(user_id, set())
        subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            subscriptions.remove(subscription)
            if not subscriptions:
                del self.subscriptions_by_user_id[user_id]

    def close_subscriptions(self, code: CloseCode) -> None:
        for subscriptions in self.subscriptions_by_user_id.values():
            for subscription in subscriptions:
                subscription.close(code)

    def send_event(self, event: UserEvent | PostEvent, *, user_ids: Iterable[UUID]) -> None:
        event_json = event.model_dump_json(by_alias=True)
        for user_id in user_ids:
            for subscription in self.subscriptions_by_user_id.get(user_id, ()):
                subscription.enqueue_event(event_json)

    async def dispatch_post_message(self, message: PostMessage) -> None:
        try:
            async with self.session_factory() as session:
                recipient_ids = await filter_recipients(
                    session, message, user_ids=list(self.subscriptions_by_user_id)
                )
        except SQLAlchemyError:
            # Raising would close every socket, and their reconnections would add to the load.
            logger.exception("%s event was dropped", message.event.kind)
        else:
            self.send_event(message.event, user_ids=recipient_ids)

    async def dispatch_message(self, message: ChannelMessage) -> None:
        if not self.subscriptions_by_user_id:
            return
        match message:
            case UserMessage():
                self.send_event(message.event, user_ids=[message.recipient_id])
            case PostMessage():
                await self.dispatch_post_message(message)
            case SessionEndedMessage():
                for subscription in self.subscriptions_by_user_id.get(message.user_id, ()):
                    if subscription.token_hash.hex() == message.token_hash_hex:
                        subscription.close(CloseCode.SESSION_EXPIRED)
