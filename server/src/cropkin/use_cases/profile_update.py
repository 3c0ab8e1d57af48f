from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.accounts.models import User
from cropkin.accounts.schemas import UserUpdate
from cropkin.accounts.service import update_user
from cropkin.community.group_catalog import find_group
from cropkin.community.groups import join_group
from cropkin.community.schemas import GroupKind


async def update_profile(session: AsyncSession, *, user: User, changes: UserUpdate) -> User:
    """Join the group of a new region or skill level. An unchanged value rejoins nothing."""
    previous_region_code, previous_skill_level = user.region_code, user.skill_level
    await update_user(session, user=user, changes=changes)

    # skill_level has a default, so onboarding can set it without changing it.
    is_onboarding = previous_region_code is None and user.region_code is not None
    groups = []
    if user.region_code != previous_region_code:
        groups.append(find_group(GroupKind.REGION, user.region_code))
    if is_onboarding or user.skill_level != previous_skill_level:
        groups.append(find_group(GroupKind.SKILL, user.skill_level))
    for group in filter(None, groups):
        await join_group(session, user_id=user.id, group=group)
    return user
