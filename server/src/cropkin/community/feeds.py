from sqlalchemy import ColumnElement, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.accounts.models import User
from cropkin.community.group_catalog import get_group
from cropkin.community.models import Follow, Membership, Post
from cropkin.community.post_responses import build_post_responses
from cropkin.community.public_users import get_active_user
from cropkin.community.schemas import PostQuery, PostResponse
from cropkin.community.visibility import is_listed
from cropkin.core.pagination import Page, fetch_page


async def build_home_feed_condition(session: AsyncSession, *, viewer: User) -> ColumnElement[bool]:
    # Given values instead of subqueries, the planner uses its statistics to choose between the
    # time index for a dense feed and the group and author indexes for a sparse one.
    result = await session.execute(
        select(
            select(func.array_agg(Membership.group_id))
            .where(Membership.user_id == viewer.id)
            .scalar_subquery(),
            select(func.array_agg(Follow.target_id))
            .where(Follow.user_id == viewer.id)
            .scalar_subquery(),
        )
    )
    group_ids, followed_ids = result.one()
    author_ids = [viewer.id, *(followed_ids or [])]
    return or_(Post.author_id.in_(author_ids), Post.group_ids.overlap(group_ids or []))


async def list_posts(
    session: AsyncSession, *, viewer: User, query: PostQuery
) -> Page[PostResponse]:
    statement = select(Post).where(is_listed(Post, viewer_id=viewer.id))
    if query.group_id:
        statement = statement.where(Post.group_ids.contains([get_group(query.group_id).id]))
    if query.author_id:
        author = await get_active_user(session, user_id=query.author_id)
        statement = statement.where(Post.author_id == author.id)
    if not query.group_id and not query.author_id:
        statement = statement.where(await build_home_feed_condition(session, viewer=viewer))

    page = await fetch_page(
        session, statement, timestamp_column=Post.created_at, id_column=Post.id, query=query
    )
    items = await build_post_responses(session, page.items, viewer=viewer)
    return Page[PostResponse](items=items, next_cursor=page.next_cursor)
