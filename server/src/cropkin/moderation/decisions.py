from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.accounts.models import User
from cropkin.community.comments import retract_comment
from cropkin.community.events import publish_comment_change, publish_post_change
from cropkin.community.models import AuthoredContent, Comment, ContentStatus, Post, Report
from cropkin.core.errors import ConflictError
from cropkin.moderation.notifications import (
    update_author_notification,
    update_moderator_notifications,
)
from cropkin.moderation.reports import REPORT_TARGETS, apply_report_threshold, lock_content
from cropkin.moderation.schemas import ModerationAction, ModerationRequest


def check_expected_status(content: AuthoredContent, expected_status: ContentStatus | None) -> None:
    """Raise when another moderator's decision has replaced expected_status."""
    is_newly_reported = (
        expected_status is ContentStatus.VISIBLE and content.status is ContentStatus.REPORTED
    )
    if expected_status not in (None, content.status) and not is_newly_reported:
        raise ConflictError(
            "already_moderated",
            f"{content.content_kind} {content.id} is {content.status}, not {expected_status}",
        )


def set_status(content: AuthoredContent, status: ContentStatus) -> None:
    content.status, content.status_changed_at = status, datetime.now(UTC)


async def replace_dismissal_time(
    session: AsyncSession,
    content: AuthoredContent,
    *,
    old_time: datetime | None,
    new_time: datetime | None,
) -> None:
    """Update the reports of content whose dismissed_at is old_time. None means undismissed."""
    id_column = REPORT_TARGETS[type(content)].id_column
    await session.execute(
        update(Report)
        .where(id_column == content.id, Report.dismissed_at == old_time)
        .values(dismissed_at=new_time)
    )


async def apply_action(
    session: AsyncSession, content: AuthoredContent, *, action: ModerationAction
) -> None:
    match action:
        case ModerationAction.HIDE:
            set_status(content, ContentStatus.HIDDEN)
        case ModerationAction.RESTORE:
            set_status(content, ContentStatus.VISIBLE)
            await replace_dismissal_time(
                session, content, old_time=None, new_time=content.status_changed_at
            )
        case ModerationAction.REOPEN:
            # This matches only the reports that the last decision dismissed.
            await replace_dismissal_time(
                session, content, old_time=content.status_changed_at, new_time=None
            )
            set_status(content, ContentStatus.VISIBLE)
            await apply_report_threshold(session, content)


async def publish_visibility_change(session: AsyncSession, content: AuthoredContent) -> None:
    is_hidden = content.status is ContentStatus.HIDDEN
    match content:
        case Post() if is_hidden:
            await publish_post_change(session, content, kind="post_hidden")
        case Post():
            await publish_post_change(session, content, kind="post_restored")
        case Comment() if is_hidden:
            await retract_comment(session, content)
        case Comment():
            await publish_comment_change(session, content, kind="comment_added")


async def moderate_content(
    session: AsyncSession,
    model: type[AuthoredContent],
    *,
    moderator: User,
    content_id: UUID,
    request: ModerationRequest,
) -> None:
    content = await lock_content(session, model, viewer=moderator, content_id=content_id)
    check_expected_status(content, request.expected_status)
    was_hidden = content.status is ContentStatus.HIDDEN
    await apply_action(session, content, action=request.action)
    await update_moderator_notifications(session, content)
    if was_hidden != (content.status is ContentStatus.HIDDEN):
        await publish_visibility_change(session, content)
        await update_author_notification(session, content)
