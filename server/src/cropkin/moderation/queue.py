from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.accounts.models import User
from cropkin.community.comments import build_comment_responses
from cropkin.community.content import ContentT
from cropkin.community.map_schemas import PlaceSummary
from cropkin.community.models import (
    AuthoredContent,
    Comment,
    ContentStatus,
    Place,
    Post,
    Report,
    Suspension,
)
from cropkin.community.post_responses import build_post_responses
from cropkin.community.public_users import fetch_public_users
from cropkin.core.pagination import Page, RecordPage, fetch_page
from cropkin.moderation.reports import REPORT_TARGETS
from cropkin.moderation.schemas import (
    ModeratedComment,
    ModeratedPlace,
    ModeratedPost,
    ModerationCounts,
    ModerationDetails,
    ModerationQuery,
    ReportResponse,
)


def has_status(model: type[AuthoredContent], status: ContentStatus) -> ColumnElement[bool]:
    return and_(model.status == status, ~model.is_withdrawn)


async def fetch_queue_page(
    session: AsyncSession, model: type[ContentT], *, query: ModerationQuery
) -> RecordPage[ContentT]:
    return await fetch_page(
        session,
        select(model).where(has_status(model, ContentStatus(query.status))),
        timestamp_column=model.status_changed_at,
        id_column=model.id,
        query=query,
    )


async def fetch_moderation_details(
    session: AsyncSession, model: type[ContentT], contents: Sequence[ContentT]
) -> dict[UUID, ModerationDetails]:
    """Return the details by content id. Hidden content also lists its dismissed reports."""
    author_ids = [content.author_id for content in contents]
    suspended_ids = set(
        await session.scalars(select(Suspension.user_id).where(Suspension.user_id.in_(author_ids)))
    )
    details = {
        item.id: ModerationDetails(reports=[], is_author_suspended=item.author_id in suspended_ids)
        for item in contents
    }
    result = await session.execute(
        select(model.id, Report)
        .join(Report, REPORT_TARGETS[model].id_column == model.id)
        .where(
            model.id.in_(list(details)),
            Report.dismissed_at.is_(None) | (model.status == ContentStatus.HIDDEN),
        )
        .order_by(Report.created_at)
    )
    for content_id, report in result:
        details[content_id].reports.append(ReportResponse.model_validate(report))
    return details


async def list_moderated_posts(
    session: AsyncSession, *, moderator: User, query: ModerationQuery
) -> Page[ModeratedPost]:
    page = await fetch_queue_page(session, Post, query=query)
    details = await fetch_moderation_details(session, Post, page.items)
    posts = await build_post_responses(session, page.items, viewer=moderator)
    items = [ModeratedPost(**dict(post), **dict(details[post.id])) for post in posts]
    return Page[ModeratedPost](items=items, next_cursor=page.next_cursor)


async def list_moderated_comments(
    session: AsyncSession, *, moderator: User, query: ModerationQuery
) -> Page[ModeratedComment]:
    page = await fetch_queue_page(session, Comment, query=query)
    details = await fetch_moderation_details(session, Comment, page.items)
    comments = await build_comment_responses(session, page.items, viewer=moderator)
    result = await session.execute(
        select(Post.id, Post.text).where(Post.id.in_([comment.post_id for comment in comments]))
    )
    texts_by_post_id = {row.id: row.text for row in result}
    items = [
        ModeratedComment(
            **dict(comment),
            **dict(details[comment.id]),
            post_text=texts_by_post_id.get(comment.post_id, ""),
        )
        for comment in comments
    ]
    return Page[ModeratedComment](items=items, next_cursor=page.next_cursor)


async def list_moderated_places(
    session: AsyncSession, *, query: ModerationQuery
) -> Page[ModeratedPlace]:
    page = await fetch_queue_page(session, Place, query=query)
    details = await fetch_moderation_details(session, Place, page.items)
    authors = await fetch_public_users(session, user_ids=[place.author_id for place in page.items])
    items = [
        ModeratedPlace(
            **dict(PlaceSummary.model_validate(place)),
            **dict(details[place.id]),
            author=authors[place.author_id],
            status=place.status,
            created_at=place.created_at,
        )
        for place in page.items
        # An author is missing when purged after the page was read.
        if place.author_id in authors
    ]
    return Page[ModeratedPlace](items=items, next_cursor=page.next_cursor)


async def count_reported_content(session: AsyncSession) -> ModerationCounts:
    async def count_reported_rows(model: type[AuthoredContent]) -> int:
        statement = select(func.count()).where(has_status(model, ContentStatus.REPORTED))
        return (await session.execute(statement)).scalar_one()

    return ModerationCounts(
        reported_post_count=await count_reported_rows(Post),
        reported_comment_count=await count_reported_rows(Comment),
        reported_place_count=await count_reported_rows(Place),
    )
