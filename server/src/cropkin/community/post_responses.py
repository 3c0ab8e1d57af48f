from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import BindParameter, bindparam, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.accounts.models import User
from cropkin.activities.models import Activity
from cropkin.community.group_catalog import get_group
from cropkin.community.models import Comment, Like, Post, Report
from cropkin.community.public_activities import PUBLIC_ACTIVITY_COLUMNS, build_public_activity
from cropkin.community.public_users import PUBLIC_USER_COLUMNS
from cropkin.community.schemas import PostResponse, PublicActivity, PublicLocation
from cropkin.community.visibility import is_comment_listed
from cropkin.core.geo import calculate_distance_km
from cropkin.core.schemas import Coordinate

VIEWER_ID: BindParameter[UUID] = bindparam("viewer_id")

# Built once, because every feed page runs it.
POST_DETAILS_STATEMENT = (
    select(
        Post.id.label("post_id"),
        PUBLIC_USER_COLUMNS,
        PUBLIC_ACTIVITY_COLUMNS,
        select(func.count()).where(Like.post_id == Post.id).label("like_count"),
        select(func.count())
        .where(
            Comment.post_id == Post.id,
            is_comment_listed(viewer_id=VIEWER_ID, post_author_id=Post.author_id),
        )
        .label("comment_count"),
        exists().where(Like.post_id == Post.id, Like.user_id == VIEWER_ID).label("is_liked"),
        exists()
        .where(Report.post_id == Post.id, Report.reporter_id == VIEWER_ID)
        .label("is_reported"),
    )
    .join_from(Post, User)
    .outerjoin(Activity, (Activity.id == Post.activity_id) & Post.is_shared_activity)
    .where(Post.id.in_(bindparam("post_ids")))
)


def build_public_location(post: Post, *, viewer: User) -> PublicLocation | None:
    if post.lat is None or post.lng is None:
        return None
    origin, position = viewer.default_position, Coordinate(lat=post.lat, lng=post.lng)
    distance_km = round(calculate_distance_km(origin, position), 1) if origin else None
    return PublicLocation(lat=post.lat, lng=post.lng, distance_km=distance_km)


def get_linked_activity(post: Post) -> PublicActivity | None:
    if post.activity_id is None or post.linked_activity is None:
        return None
    return PublicActivity.model_validate(post.linked_activity)


async def build_post_responses(
    session: AsyncSession, posts: Sequence[Post], *, viewer: User
) -> list[PostResponse]:
    """Run one query. The caller has checked that viewer may see posts."""
    result = await session.execute(
        POST_DETAILS_STATEMENT, {"viewer_id": viewer.id, "post_ids": [post.id for post in posts]}
    )
    rows_by_post_id = {row.post_id: row for row in result}
    return [
        PostResponse(
            id=post.id,
            author_id=post.author_id,
            author=row.public_user._asdict(),
            text=post.text,
            created_at=post.created_at,
            is_own=post.author_id == viewer.id,
            is_reported_by_viewer=row.is_reported,
            status=post.status,
            group_ids=post.group_ids,
            groups=[get_group(item).build_summary(viewer.language) for item in post.group_ids],
            photo_urls=post.photo_urls,
            activity_id=post.activity_id,
            activity=(
                build_public_activity(row.activity)
                if row.activity.id
                else get_linked_activity(post)
            ),
            is_shared_activity=post.is_shared_activity,
            location=(
                None if row.public_user.is_deleted else build_public_location(post, viewer=viewer)
            ),
            like_count=row.like_count,
            comment_count=row.comment_count,
            is_liked=row.is_liked,
        )
        for post in posts
        # A post has no row when its author was purged after it was read.
        if (row := rows_by_post_id.get(post.id))
    ]
