from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.accounts.models import User
from cropkin.catalog.service import normalize_name
from cropkin.community.group_catalog import Group, find_group, sort_groups
from cropkin.community.models import Membership
from cropkin.community.schemas import GroupKind, GroupQuery, GroupResponse
from cropkin.core.pagination import InvalidCursorError, Page
from cropkin.plots.models import Plot

MAX_SUGGESTIONS = 20


async def list_joined_group_ids(session: AsyncSession, *, user_id: UUID) -> set[UUID]:
    return set(
        await session.scalars(select(Membership.group_id).where(Membership.user_id == user_id))
    )


async def build_group_responses(
    session: AsyncSession, groups: Sequence[Group], *, viewer: User
) -> list[GroupResponse]:
    result = await session.execute(
        select(Membership.group_id, func.count(), func.bool_or(Membership.user_id == viewer.id))
        .where(Membership.group_id.in_([group.id for group in groups]))
        .group_by(Membership.group_id)
    )
    rows = result.all()
    member_counts = {group_id: member_count for group_id, member_count, _ in rows}
    joined_ids = {group_id for group_id, _, is_member in rows if is_member}
    return [
        GroupResponse(
            **dict(group.build_summary(viewer.language)),
            country_name=group.get_country_name(viewer.language),
            member_count=member_counts.get(group.id, 0),
            is_member=group.id in joined_ids,
        )
        for group in groups
    ]


def skip_to_cursor(groups: list[Group], cursor: str) -> list[Group]:
    """cursor is the id of the last group of the previous page."""
    for index, group in enumerate(groups):
        if group.id.hex == cursor:
            return groups[index + 1 :]
    raise InvalidCursorError


async def list_groups(
    session: AsyncSession, *, viewer: User, query: GroupQuery
) -> Page[GroupResponse]:
    groups = sort_groups(
        language=viewer.language,
        region_code=viewer.region_code,
        is_us_english=query.locale == "en-US",
    )
    if query.cursor:
        groups = skip_to_cursor(groups, query.cursor)
    if query.kind:
        groups = [group for group in groups if group.kind is query.kind]
    if query.key:
        groups = [group for group in groups if group.key.lower() == query.key.lower()]
    for word in normalize_name(query.search).replace("-", " ").split():
        groups = [group for group in groups if word in group.search_text]
    if query.is_member is not None:
        joined_ids = await list_joined_group_ids(session, user_id=viewer.id)
        groups = [group for group in groups if (group.id in joined_ids) == query.is_member]

    items = await build_group_responses(session, groups[: query.limit], viewer=viewer)
    next_cursor = items[-1].id.hex if len(groups) > query.limit else None
    return Page[GroupResponse](items=items, next_cursor=next_cursor)


async def list_suggested_groups(session: AsyncSession, *, viewer: User) -> list[GroupResponse]:
    """Return the unjoined groups that match the profile of viewer or the crops on their plots."""
    plot_crops = await session.scalars(
        select(func.unnest(Plot.crops))
        .where(Plot.owner_id == viewer.id, ~Plot.archived)
        .order_by(Plot.created_at)
    )
    crops = dict.fromkeys([*viewer.crop_types, *plot_crops])
    candidates = [
        find_group(GroupKind.REGION, viewer.region_code),
        find_group(GroupKind.SKILL, viewer.skill_level),
        *(find_group(GroupKind.CROP, crop) for crop in crops),
    ]
    joined_ids = await list_joined_group_ids(session, user_id=viewer.id)
    groups = [group for group in candidates if group and group.id not in joined_ids]
    return await build_group_responses(session, groups[:MAX_SUGGESTIONS], viewer=viewer)


async def join_group(session: AsyncSession, *, user_id: UUID, group: Group) -> None:
    await session.execute(
        insert(Membership).values(user_id=user_id, group_id=group.id).on_conflict_do_nothing()
    )


async def leave_group(session: AsyncSession, *, user_id: UUID, group: Group) -> None:
    await session.execute(
        delete(Membership).where(Membership.user_id == user_id, Membership.group_id == group.id)
    )
