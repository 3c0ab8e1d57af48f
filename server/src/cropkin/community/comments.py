from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.accounts.models import User
from cropkin.community.content import (
    authorize_create,
    find_created_content,
    get_accessible_content,
    get_own_content,
)
from cropkin.community.events import publish_comment_change
from cropkin.community.models import Comment, Post, Report
from cropkin.community.posts import get_interactive_post
from cropkin.community.public_users import PUBLIC_USER_COLUMNS
from cropkin.community.schemas import CommentCreate, CommentQuery, CommentResponse
from cropkin.community.visibility import is_comment_listed
from cropkin.core.pagination import Page, fetch_page
from cropkin.notifications.inbox import delete_notifications
from cropkin.notifications.kinds import NewComment, NotificationKind
from cropkin.notifications.service import send_notification


async def build_comment_responses(
    session: AsyncSession, comments: Sequence[Comment], *, viewer: User
) -> list[CommentResponse]:
    """Run one query. The caller has checked that viewer may see comments."""
    is_reported = exists().where(Report.comment_id == Comment.id, Report.reporter_id == viewer.id)
    result = await session.execute(
        select(
            Comment.id.label("comment_id"), PUBLIC_USER_COLUMNS, is_reported.label("is_reported")
        )
        .join_from(Comment, User)
        .where(Comment.id.in_([comment.id for comment in comments]))
    )
    rows_by_comment_id = {row.comment_id: row for row in result}
    return [
        CommentResponse(
            id=comment.id,
            post_id=comment.post_id,
            author_id=comment.author_id,
            author=row.public_user._asdict(),
            text=comment.text,
            created_at=comment.created_at,
            is_own=comment.author_id == viewer.id,
            is_reported_by_viewer=row.is_reported,
            status=comment.status,
        )
        for comment in comments
        if (row := rows_by_comment_id.get(comment.id))
    ]


async def list_comments(
    session: AsyncSession, *, viewer: User, query: CommentQuery
) -> Page[CommentResponse]:
    post = await get_accessible_content(session, Post, viewer=viewer, content_id=query.post_id)
    page = await fetch_page(
        session,
        select(Comment).where(
            Comment.post_id == post.id,
            is_comment_listed(viewer_id=viewer.id, post_author_id=post.author_id),
        ),
        timestamp_column=Comment.created_at,
        id_column=Comment.id,
        query=query,
    )
    items = await build_comment_responses(session, page.items, viewer=viewer)
    return Page[CommentResponse](items=items, next_cursor=page.next_cursor)


def build_comment_notification(comment: Comment, *, author: User) -> NewComment:
    return NewComment(
        kind=NotificationKind.NEW_COMMENT,
        post_id=comment.post_id,
        comment_id=comment.id,
        actor_id=author.id,
        actor_name=author.display_name,
        text=comment.text,
    )


async def create_comment(
    session: AsyncSession, *, author: User, fields: CommentCreate
) -> Comment | None:
    """On a replay, return the stored comment, or None when it has since been deleted."""
    comment = await find_created_content(session, Comment, author=author, content_id=fields.id)
    if comment is not None:
        return None if comment.is_withdrawn else comment

    await authorize_create(session, Comment, author_id=author.id)
    post = await get_interactive_post(session, viewer=author, post_id=fields.post_id)
    comment = Comment(author_id=author.id, **fields.model_dump())
    session.add(comment)
    await session.flush()
    await publish_comment_change(session, comment, kind="comment_added")
    if post.author_id != author.id:
        content = build_comment_notification(comment, author=author)
        await send_notification(session, recipient_id=post.author_id, content=content)
    return comment


async def retract_comment(session: AsyncSession, comment: Comment) -> None:
    """Remove a deleted or hidden comment from open screens and from the post author's inbox."""
    post = await session.get_one(Post, comment.post_id)
    await delete_notifications(session, user_id=post.author_id, field="commentId", value=comment.id)
    await publish_comment_change(session, comment, kind="comment_removed")


async def delete_comment(session: AsyncSession, *, author_id: UUID, comment_id: UUID) -> None:
    comment = await get_own_content(session, Comment, author_id=author_id, content_id=comment_id)
    if comment.is_withdrawn:
        return
    comment.text, comment.is_withdrawn = "", True
    await retract_comment(session, comment)
