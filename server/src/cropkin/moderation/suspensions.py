from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.community.models import Suspension
from cropkin.community.public_users import build_user_page, get_active_user
from cropkin.community.schemas import PublicUser
from cropkin.core.errors import ConflictError
from cropkin.core.pagination import Page, PageQuery, fetch_page
from cropkin.notifications.kinds import NotificationKind, SuspensionChanged
from cropkin.notifications.service import send_notification


async def notify_suspension_change(
    session: AsyncSession, *, user_id: UUID, is_suspended: bool
) -> None:
    content = SuspensionChanged(kind=NotificationKind.SUSPENSION_CHANGED, is_suspended=is_suspended)
    await send_notification(session, recipient_id=user_id, content=content)


async def suspend_user(session: AsyncSession, *, moderator_id: UUID, user_id: UUID) -> None:
    if user_id == moderator_id:
        raise ConflictError("own_account", f"user {user_id} is the caller")
    await get_active_user(session, user_id=user_id)
    statement = insert(Suspension).values(user_id=user_id).on_conflict_do_nothing()
    if await session.scalar(statement.returning(Suspension.user_id)):
        await notify_suspension_change(session, user_id=user_id, is_suspended=True)


async def lift_suspension(session: AsyncSession, *, user_id: UUID) -> None:
    statement = delete(Suspension).where(Suspension.user_id == user_id)
    if await session.scalar(statement.returning(Suspension.user_id)):
        await notify_suspension_change(session, user_id=user_id, is_suspended=False)


async def list_suspended_users(session: AsyncSession, *, query: PageQuery) -> Page[PublicUser]:
    page = await fetch_page(
        session,
        select(Suspension),
        timestamp_column=Suspension.created_at,
        id_column=Suspension.user_id,
        query=query,
    )
    user_ids = [suspension.user_id for suspension in page.items]
    return await build_user_page(session, user_ids=user_ids, next_cursor=page.next_cursor)
