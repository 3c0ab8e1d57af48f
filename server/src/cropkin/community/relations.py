"""Follows and blocks."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.accounts.models import User
from cropkin.community.models import Block, Follow, UserRelation
from cropkin.community.public_users import build_user_page, get_active_user
from cropkin.community.schemas import PublicUser
from cropkin.core.errors import ConflictError, NotFoundError
from cropkin.core.pagination import Page, PageQuery, fetch_page
from cropkin.notifications.inbox import delete_notifications
from cropkin.notifications.kinds import NewFollower, NotificationKind
from cropkin.notifications.service import send_notification


async def add_relation(
    session: AsyncSession, model: type[UserRelation], *, user_id: UUID, target_id: UUID
) -> None:
    if target_id == user_id:
        raise ConflictError("own_account", f"user {target_id} is the caller")
    await get_active_user(session, user_id=target_id)
    await session.execute(
        insert(model).values(user_id=user_id, target_id=target_id).on_conflict_do_nothing()
    )


async def remove_relation(
    session: AsyncSession, model: type[UserRelation], *, user_id: UUID, target_id: UUID
) -> None:
    await session.execute(
        delete(model).where(model.user_id == user_id, model.target_id == target_id)
    )


def build_follower_notification(follower: User) -> NewFollower:
    return NewFollower(
        kind=NotificationKind.NEW_FOLLOWER, actor_id=follower.id, actor_name=follower.display_name
    )


async def follow_user(session: AsyncSession, *, user: User, target_id: UUID) -> None:
    if await session.get(Block, (target_id, user.id)):
        raise NotFoundError("user", target_id)
    if await session.get(Block, (user.id, target_id)):
        raise ConflictError("user_blocked", f"user {target_id} is blocked; unblock them first")
    await add_relation(session, Follow, user_id=user.id, target_id=target_id)
    await send_notification(
        session,
        recipient_id=target_id,
        content=build_follower_notification(user),
        deduplication_key=str(user.id),
    )


async def block_user(session: AsyncSession, *, user_id: UUID, target_id: UUID) -> None:
    await add_relation(session, Block, user_id=user_id, target_id=target_id)
    # Sorted, so that two users who block each other at once lock the rows in the same order.
    for first_id, second_id in sorted([(user_id, target_id), (target_id, user_id)]):
        await remove_relation(session, Follow, user_id=first_id, target_id=second_id)
        await delete_notifications(session, user_id=first_id, field="actorId", value=second_id)


async def list_related_users(
    session: AsyncSession,
    model: type[UserRelation],
    *,
    user_id: UUID,
    query: PageQuery,
    is_incoming: bool = False,
) -> Page[PublicUser]:
    """Return the targets of user_id or, with is_incoming, the users whose target is user_id."""
    page = await fetch_page(
        session,
        select(model).where((model.target_id if is_incoming else model.user_id) == user_id),
        timestamp_column=model.created_at,
        id_column=model.user_id if is_incoming else model.target_id,
        query=query,
    )
    user_ids = [item.user_id if is_incoming else item.target_id for item in page.items]
    return await build_user_page(session, user_ids=user_ids, next_cursor=page.next_cursor)
