from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.accounts.models import User
from cropkin.community.comments import retract_comment
from cropkin.community.events import publish_comment_change, publish_post_change
from cropkin.community.models import AuthoredContent, Comment, ContentStatus, Place, Post, Report
from cropkin.moderation.reports import REPORT_TARGETS, lock_content, set_status
from cropkin.moderation.schemas import ModerationAction
from cropkin.notifications.inbox import delete_notifications
from cropkin.notifications.kinds import NotificationKind, PlaceHidden, PostHidden
from cropkin.notifications.service import send_notification


async def apply_action(
    session: AsyncSession, content: AuthoredContent, *, action: ModerationAction
) -> bool:
    """Return whether the visibility of content changed."""
    was_hidden = content.status is ContentStatus.HIDDEN
    if action is ModerationAction.HIDE:
        set_status(content, ContentStatus.HIDDEN)
        return not was_hidden

    set_status(content, ContentStatus.VISIBLE)
    id_column = REPORT_TARGETS[type(content)].id_column
    await session.execute(update(Report).where(id_column == content.id).values(is_dismissed=True))
    return was_hidden


async def moderate_post(
    session: AsyncSession, *, moderator: User, post_id: UUID, action: ModerationAction
) -> None:
    post = await lock_content(session, Post, viewer=moderator, content_id=post_id)
    if not await apply_action(session, post, action=action):
        return
    if action is ModerationAction.HIDE:
        await publish_post_change(session, post, kind="post_hidden")
        content = PostHidden(kind=NotificationKind.POST_HIDDEN, post_id=post.id)
        await send_notification(session, recipient_id=post.author_id, content=content)
    else:
        await publish_post_change(session, post, kind="post_restored")
        await delete_notifications(
            session,
            user_id=post.author_id,
            field="postId",
            value=post.id,
            kind=NotificationKind.POST_HIDDEN,
        )


async def moderate_comment(
    session: AsyncSession, *, moderator: User, comment_id: UUID, action: ModerationAction
) -> None:
    comment = await lock_content(session, Comment, viewer=moderator, content_id=comment_id)
    if not await apply_action(session, comment, action=action):
        return
    if action is ModerationAction.HIDE:
        await retract_comment(session, comment)
    else:
        await publish_comment_change(session, comment, kind="comment_added")


async def moderate_place(
    session: AsyncSession, *, moderator: User, place_id: UUID, action: ModerationAction
) -> None:
    place = await lock_content(session, Place, viewer=moderator, content_id=place_id)
    if not await apply_action(session, place, action=action):
        return
    if action is ModerationAction.HIDE:
        content = PlaceHidden(
            kind=NotificationKind.PLACE_HIDDEN, place_id=place.id, name=place.name
        )
        await send_notification(session, recipient_id=place.author_id, content=content)
    else:
        await delete_notifications(
            session, user_id=place.author_id, field="placeId", value=place.id
        )
