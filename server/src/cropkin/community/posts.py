from uuid import UUID

from sqlalchemy import delete, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.accounts.models import User
from cropkin.accounts.records import check_ownership, is_record_deleted
from cropkin.activities.models import Activity
from cropkin.community.content import authorize_create, find_created_content, get_accessible_content
from cropkin.community.events import publish_post_change, publish_post_creation
from cropkin.community.group_catalog import get_group
from cropkin.community.groups import list_joined_group_ids
from cropkin.community.models import Comment, ContentStatus, Like, Post, Report
from cropkin.community.public_activities import find_public_activity
from cropkin.community.schemas import LikeResponse, PostCreate, PublicActivity
from cropkin.community.visibility import has_block
from cropkin.core.errors import ForbiddenError, NotFoundError
from cropkin.media.service import check_photo_ownership
from cropkin.notifications.inbox import delete_notifications


async def check_memberships(session: AsyncSession, *, user_id: UUID, group_ids: list[UUID]) -> None:
    joined_ids = await list_joined_group_ids(session, user_id=user_id)
    for group in map(get_group, group_ids):
        if group.id not in joined_ids:
            raise ForbiddenError("not_group_member", f"user is not a member of group {group.id}")


async def find_linked_activity(
    session: AsyncSession, *, owner_id: UUID, activity_id: UUID | None
) -> PublicActivity | None:
    """Return None for an activity that was deleted while the post was queued."""
    if activity_id is None:
        return None
    if await is_record_deleted(session, Activity, owner_id=owner_id, record_id=activity_id):
        return None
    await check_ownership(session, Activity, owner_id=owner_id, record_id=activity_id)
    return await find_public_activity(session, activity_id=activity_id)


async def create_post(session: AsyncSession, *, author: User, fields: PostCreate) -> Post | None:
    """On a replay, return the stored post, or None when it has since been deleted."""
    post = await find_created_content(session, Post, author=author, content_id=fields.id)
    if post is not None:
        return None if post.is_withdrawn else post

    await authorize_create(session, Post, author_id=author.id)
    await check_memberships(session, user_id=author.id, group_ids=fields.group_ids)
    await check_photo_ownership(session, owner_id=author.id, photo_urls=fields.photo_urls)
    activity = await find_linked_activity(
        session, owner_id=author.id, activity_id=fields.activity_id
    )
    post = Post(author_id=author.id, **fields.model_dump(exclude={"activity_id"}))
    if activity is not None:
        post.activity_id = activity.id
        post.linked_activity = activity.model_dump(mode="json", by_alias=True)
    session.add(post)
    await session.flush()
    await publish_post_creation(session, post)
    return post


async def get_interactive_post(session: AsyncSession, *, viewer: User, post_id: UUID) -> Post:
    """Return a post that viewer may like or comment on."""
    post = await get_accessible_content(session, Post, viewer=viewer, content_id=post_id)
    # Moderators can open a post across a block, but only to review it.
    if viewer.is_moderator and await session.scalar(select(has_block(viewer.id, post.author_id))):
        raise NotFoundError(Post.content_kind, post_id)
    if post.status is ContentStatus.HIDDEN:
        raise ForbiddenError("post_hidden", f"post {post_id} is hidden")
    return post


async def withdraw_post(session: AsyncSession, post: Post) -> None:
    """Empty post. Its status, reports, likes and comments stay for a reshare."""
    if post.is_withdrawn:
        return
    post.is_withdrawn = True
    post.text, post.photo_urls, post.group_ids = "", [], []
    post.lat = post.lng = None
    await publish_post_change(session, post, kind="post_removed")


async def erase_post(session: AsyncSession, post: Post) -> None:
    """Withdraw post permanently, with everything attached to it."""
    await withdraw_post(session, post)
    post.activity_id = post.linked_activity = None
    await session.execute(
        update(Comment).where(Comment.post_id == post.id).values(text="", is_withdrawn=True)
    )
    await session.execute(delete(Like).where(Like.post_id == post.id))
    await session.execute(delete(Report).where(Report.post_id == post.id))
    await delete_notifications(session, user_id=post.author_id, field="postId", value=post.id)


async def unlink_activity(session: AsyncSession, *, owner_id: UUID, activity_id: UUID) -> None:
    await session.execute(
        update(Post)
        .where(Post.activity_id == activity_id, Post.author_id == owner_id)
        .values(activity_id=None, linked_activity=None)
    )


async def set_like(
    session: AsyncSession, *, user: User, post_id: UUID, is_liked: bool
) -> LikeResponse:
    post = await get_interactive_post(session, viewer=user, post_id=post_id)
    statement = (
        insert(Like).values(post_id=post.id, user_id=user.id).on_conflict_do_nothing()
        if is_liked
        else delete(Like).where(Like.post_id == post.id, Like.user_id == user.id)
    )
    if await session.scalar(statement.returning(Like.post_id)):
        await publish_post_change(session, post, kind="likes_changed")
    result = await session.execute(select(func.count()).where(Like.post_id == post.id))
    return LikeResponse(like_count=result.scalar_one(), is_liked=is_liked)
