"""Keeps the post of a shared activity consistent with it. Callers hold the owner's row lock."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.accounts.models import User
from cropkin.activities.models import Activity
from cropkin.community.content import is_suspended
from cropkin.community.events import publish_post_change, publish_post_creation
from cropkin.community.group_catalog import find_group, get_group
from cropkin.community.groups import list_joined_group_ids
from cropkin.community.models import ContentStatus, Post
from cropkin.community.posts import withdraw_post
from cropkin.community.public_activities import find_public_activity
from cropkin.community.schemas import GroupKind, PublicActivity, ShareRefusal
from cropkin.core.errors import RateLimitError
from cropkin.core.geo import snap_to_grid
from cropkin.core.rate_limits import enforce_rate_limit
from cropkin.core.schemas import Coordinate
from cropkin.plots.models import Plot

# A month of a large farm's queued activities, all shared, stays below it.
MAX_SHARES_PER_DAY = 3_000


async def find_shared_post(
    session: AsyncSession, *, owner_id: UUID, activity_id: UUID
) -> Post | None:
    """Also return the withdrawn post of an activity that is no longer shared."""
    return await session.scalar(
        select(Post).where(
            Post.activity_id == activity_id, Post.is_shared_activity, Post.author_id == owner_id
        )
    )


async def find_share_refusal(
    session: AsyncSession, *, owner_id: UUID, post: Post | None
) -> ShareRefusal | None:
    if await is_suspended(session, user_id=owner_id):
        return ShareRefusal.POSTING_SUSPENDED
    if post is None:
        try:
            await enforce_rate_limit(
                session, key=f"share:{owner_id}", limit=MAX_SHARES_PER_DAY, window=timedelta(days=1)
            )
        except RateLimitError:
            return ShareRefusal.RATE_LIMITED
    elif post.is_withdrawn and post.status is ContentStatus.HIDDEN:
        return ShareRefusal.POST_HIDDEN
    return None


async def get_public_position(session: AsyncSession, activity: Activity) -> Coordinate:
    if activity.lat is not None and activity.lng is not None:
        return snap_to_grid(Coordinate(lat=activity.lat, lng=activity.lng))
    plot = await session.get_one(Plot, activity.plot_id)
    return snap_to_grid(Coordinate(**plot.centroid))


async def filter_joined_group_ids(
    session: AsyncSession, *, user_id: UUID, keys_by_kind: dict[GroupKind, str | None]
) -> list[UUID]:
    joined_ids = await list_joined_group_ids(session, user_id=user_id)
    groups = [find_group(kind, key) for kind, key in keys_by_kind.items()]
    return [group.id for group in groups if group and group.id in joined_ids]


async def copy_content(session: AsyncSession, *, activity: Activity, post: Post) -> None:
    position = await get_public_position(session, activity)
    post.text, post.photo_urls = activity.note, activity.photo_urls
    post.lat, post.lng = position.lat, position.lng


async def copy_activity_to_post(
    session: AsyncSession, *, owner: User, activity: Activity, post: Post
) -> None:
    """Fill a new or withdrawn post."""
    post.group_ids = await filter_joined_group_ids(
        session,
        user_id=owner.id,
        keys_by_kind={GroupKind.CROP: activity.crop, GroupKind.REGION: owner.region_code},
    )
    await copy_content(session, activity=activity, post=post)
    post.activity_id, post.is_shared_activity = activity.id, True
    post.is_withdrawn = False


async def update_shared_post(
    session: AsyncSession, *, activity: Activity, post: Post, previous: PublicActivity
) -> None:
    """The post stays in its groups, except that a new crop replaces the crop group."""
    if activity.crop != previous.crop:
        crop_group_ids = await filter_joined_group_ids(
            session, user_id=post.author_id, keys_by_kind={GroupKind.CROP: activity.crop}
        )
        post.group_ids = crop_group_ids + [
            group.id for group in map(get_group, post.group_ids) if group.kind != GroupKind.CROP
        ]
    previous_position = post.lat, post.lng
    await copy_content(session, activity=activity, post=post)
    current = await find_public_activity(session, activity_id=activity.id)
    if current != previous or (post.lat, post.lng) != previous_position:
        await publish_post_change(session, post, kind="post_updated")


async def apply_sharing(
    session: AsyncSession,
    *,
    owner: User,
    activity: Activity,
    previous: PublicActivity | None = None,
) -> ShareRefusal | None:
    """Publish, update or withdraw the post of activity. A refusal makes activity private.

    After an edit, previous holds the public fields from before it.
    """
    post = await find_shared_post(session, owner_id=owner.id, activity_id=activity.id)
    refusal = None
    if activity.shared:
        refusal = await find_share_refusal(session, owner_id=owner.id, post=post)
        activity.shared = refusal is None

    if not activity.shared:
        if post is not None:
            await withdraw_post(session, post)
    elif post is None:
        post = Post(id=uuid4(), author_id=owner.id)
        await copy_activity_to_post(session, owner=owner, activity=activity, post=post)
        session.add(post)
        await publish_post_creation(session, post)
    elif post.is_withdrawn:
        await copy_activity_to_post(session, owner=owner, activity=activity, post=post)
        await publish_post_change(session, post, kind="post_restored")
    elif previous is not None:
        await update_shared_post(session, activity=activity, post=post, previous=previous)
    return refusal


async def relocate_shared_posts(session: AsyncSession, *, plot: Plot) -> None:
    """Move the shared activities that take their position from plot to its current cell."""
    position = snap_to_grid(Coordinate(**plot.centroid))
    activity_ids = select(Activity.id).where(
        Activity.plot_id == plot.id, Activity.shared, Activity.lat.is_(None)
    )
    await session.execute(
        update(Post)
        .where(Post.is_shared_activity, Post.activity_id.in_(activity_ids))
        .values(lat=position.lat, lng=position.lng)
    )
