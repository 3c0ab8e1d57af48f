"""Publishes the live events of posts and comments, and decides who receives them."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, exists, literal, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.accounts.models import User
from cropkin.community.models import Comment, ContentStatus, Follow, Membership, Post
from cropkin.community.visibility import has_no_block
from cropkin.core.events import (
    CommentChangedEvent,
    CommentChangeKind,
    PostChangedEvent,
    PostChangeKind,
    PostCreatedEvent,
    PostMessage,
    publish_message,
)


async def publish_post_creation(session: AsyncSession, post: Post) -> None:
    event = PostCreatedEvent(
        kind="post_created", post_id=post.id, author_id=post.author_id, group_ids=post.group_ids
    )
    await publish_message(session, PostMessage(event=event, actor_id=post.author_id))


async def publish_post_change(session: AsyncSession, post: Post, *, kind: PostChangeKind) -> None:
    event = PostChangedEvent(kind=kind, post_id=post.id)
    await publish_message(session, PostMessage(event=event, actor_id=post.author_id))


async def publish_comment_change(
    session: AsyncSession, comment: Comment, *, kind: CommentChangeKind
) -> None:
    event = CommentChangedEvent(kind=kind, post_id=comment.post_id, comment_id=comment.id)
    await publish_message(session, PostMessage(event=event, actor_id=comment.author_id))


async def filter_recipients(
    session: AsyncSession, message: PostMessage, *, user_ids: list[UUID]
) -> Sequence[UUID]:
    """Return those of user_ids who may receive the event of message."""
    post = await session.get(Post, message.event.post_id)
    if post is None:
        return []

    is_author = User.id == post.author_id
    statement = select(User.id).where(
        User.id == any_(literal(user_ids, ARRAY(Uuid))),
        has_no_block(User.id, user_id=post.author_id),
        has_no_block(User.id, user_id=message.actor_id),
    )
    if post.status is ContentStatus.HIDDEN and message.event.kind != "post_hidden":
        statement = statement.where(is_author | User.is_moderator)
    # The other kinds are rare, and must also reach a visitor who opened the post from the map.
    if message.event.kind in ("post_created", "likes_changed"):
        is_member = exists().where(
            Membership.user_id == User.id, Membership.group_id.in_(post.group_ids)
        )
        is_follower = exists().where(Follow.user_id == User.id, Follow.target_id == post.author_id)
        statement = statement.where(or_(is_author, is_member, is_follower))
    return (await session.scalars(statement)).all()
