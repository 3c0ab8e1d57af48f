from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.accounts.models import User
from cropkin.community.models import AuthoredContent, Comment, ContentStatus, Place
from cropkin.notifications.inbox import delete_notifications
from cropkin.notifications.kinds import (
    AnyNotification,
    CommentHidden,
    ContentReported,
    NotificationKind,
    PlaceHidden,
    PostHidden,
)
from cropkin.notifications.service import send_notification


def build_hidden_notification(content: AuthoredContent) -> AnyNotification:
    match content:
        case Comment():
            return CommentHidden(
                kind=NotificationKind.COMMENT_HIDDEN,
                post_id=content.post_id,
                comment_id=content.id,
                text=content.text,
            )
        case Place():
            return PlaceHidden(
                kind=NotificationKind.PLACE_HIDDEN, place_id=content.id, name=content.name
            )
        case _:
            return PostHidden(kind=NotificationKind.POST_HIDDEN, post_id=content.id)


async def update_author_notification(session: AsyncSession, content: AuthoredContent) -> None:
    """Notify the author of hidden content, or delete that notification once it is visible."""
    notification = build_hidden_notification(content)
    if content.status is ContentStatus.HIDDEN:
        await send_notification(session, recipient_id=content.author_id, content=notification)
    else:
        await delete_notifications(
            session,
            user_id=content.author_id,
            field=f"{content.content_kind}Id",
            value=content.id,
            kind=notification.kind,
        )


async def list_moderator_ids(session: AsyncSession) -> Sequence[UUID]:
    return (await session.scalars(select(User.id).where(User.is_moderator))).all()


async def update_moderator_notifications(session: AsyncSession, content: AuthoredContent) -> None:
    """Notify each moderator of queued content, or delete those notifications after a decision."""
    notification = ContentReported(
        kind=NotificationKind.CONTENT_REPORTED,
        content_kind=content.content_kind,
        content_id=content.id,
    )
    for moderator_id in await list_moderator_ids(session):
        if content.status is ContentStatus.REPORTED:
            await send_notification(
                session,
                recipient_id=moderator_id,
                content=notification,
                deduplication_key=str(content.id),
            )
        else:
            await delete_notifications(
                session, user_id=moderator_id, field="contentId", value=content.id
            )
