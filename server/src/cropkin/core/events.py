"""Live events. They carry ids only: the app refetches the record, which checks its access."""

from typing import Literal
from uuid import UUID

from pydantic import RootModel
from sqlalchemy import ColumnElement, SQLColumnExpression, Text, cast, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.core.schemas import Schema

EVENT_CHANNEL = "live_events"

PostChangeKind = Literal[
    "post_updated", "post_removed", "post_hidden", "post_restored", "likes_changed"
]
CommentChangeKind = Literal["comment_added", "comment_removed"]


class ReadyEvent(Schema):
    """Acknowledges the token. Earlier events are not replayed, so the app refetches on it."""

    kind: Literal["ready"]


class RecordsChangedEvent(Schema):
    """A plot, activity or task of the user was written with revision."""

    kind: Literal["records_changed"]
    revision: int


class NotificationEvent(Schema):
    kind: Literal["notification"]
    id: UUID


class PostCreatedEvent(Schema):
    kind: Literal["post_created"]
    post_id: UUID
    author_id: UUID
    group_ids: list[UUID]


class PostChangedEvent(Schema):
    kind: PostChangeKind
    post_id: UUID


class CommentChangedEvent(Schema):
    kind: CommentChangeKind
    post_id: UUID
    comment_id: UUID


UserEvent = RecordsChangedEvent | NotificationEvent
PostEvent = PostCreatedEvent | PostChangedEvent | CommentChangedEvent


class LiveEvent(RootModel[ReadyEvent | UserEvent | PostEvent]):
    """A message from the server on WS /live."""


class UserMessage(Schema):
    event: UserEvent
    recipient_id: UUID


class PostMessage(Schema):
    """Each listener resolves the recipients, because a NOTIFY payload holds only 8,000 bytes."""

    event: PostEvent
    # The author of the post or comment that event is about.
    actor_id: UUID


class SessionEndedMessage(Schema):
    user_id: UUID
    token_hash_hex: str


ChannelMessage = UserMessage | PostMessage | SessionEndedMessage


async def publish_message(session: AsyncSession, message: ChannelMessage) -> None:
    """PostgreSQL delivers message to the listeners of EVENT_CHANNEL when session commits."""
    await session.execute(
        select(func.pg_notify(EVENT_CHANNEL, message.model_dump_json(by_alias=True)))
    )


def build_revision_notify(
    owner_id: SQLColumnExpression[UUID], revision: SQLColumnExpression[int]
) -> ColumnElement[object]:
    """Return an expression that publishes the UserMessage of a RecordsChangedEvent.

    The statement that allocates revision returns it, which saves every write a round trip.
    """
    event = func.json_build_object("kind", "records_changed", "revision", revision)
    message = func.json_build_object("event", event, "recipientId", owner_id)
    return func.pg_notify(EVENT_CHANNEL, cast(message, Text))
