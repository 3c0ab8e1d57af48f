from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.accounts.models import User
from cropkin.community.group_catalog import find_group
from cropkin.community.models import Block, Follow, Post, Suspension
from cropkin.community.public_users import get_active_user
from cropkin.community.schemas import GroupKind, PublicBadge, PublicProfile
from cropkin.community.visibility import is_listed
from cropkin.core.errors import NotFoundError


async def get_public_profile(
    session: AsyncSession, *, viewer: User, user_id: UUID, badges: list[PublicBadge]
) -> PublicProfile:
    """A user whom viewer has blocked keeps a profile without posts, from which to unblock."""
    user = await get_active_user(session, user_id=user_id)
    if await session.get(Block, (user.id, viewer.id)) and not viewer.is_moderator:
        raise NotFoundError("user", user_id)

    result = await session.execute(
        select(
            select(func.count())
            .where(Post.author_id == user.id, is_listed(Post, viewer_id=viewer.id))
            .label("post_count"),
            select(func.count()).where(Follow.target_id == user.id).label("follower_count"),
            select(func.count()).where(Follow.user_id == user.id).label("following_count"),
            exists()
            .where(Follow.user_id == viewer.id, Follow.target_id == user.id)
            .label("is_followed"),
            exists()
            .where(Block.user_id == viewer.id, Block.target_id == user.id)
            .label("is_blocked"),
            exists().where(Suspension.user_id == user.id).label("is_suspended"),
        )
    )
    row = result.one()
    is_own = user.id == viewer.id
    region_group = find_group(GroupKind.REGION, user.region_code)
    return PublicProfile(
        id=user.id,
        display_name=user.display_name,
        skill_level=user.skill_level,
        is_deleted=False,
        badges=badges,
        region_code=user.region_code,
        region_name=region_group.get_name(viewer.language) if region_group else None,
        post_count=row.post_count,
        follower_count=row.follower_count,
        following_count=row.following_count,
        is_own=is_own,
        is_followed=row.is_followed,
        is_blocked=row.is_blocked,
        is_suspended=row.is_suspended if is_own or viewer.is_moderator else None,
    )
