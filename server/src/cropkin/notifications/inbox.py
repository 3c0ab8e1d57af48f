from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import ColumnElement, delete, exists, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.accounts.models import User
from cropkin.core.errors import NotFoundError
from cropkin.core.pagination import PageQuery, RecordPage, fetch_page
from cropkin.notifications.kinds import NotificationKind
from cropkin.notifications.models import Notification


def is_in_inbox(user_id: UUID) -> ColumnElement[bool]:
    is_actor_deleted = exists().where(
        User.id == Notification.actor_id, User.deletion_requested_at.is_not(None)
    )
    return (Notification.user_id == user_id) & ~is_actor_deleted


async def list_notifications(
    session: AsyncSession, *, user_id: UUID, query: PageQuery
) -> RecordPage[Notification]:
    return await fetch_page(
        session,
        select(Notification).where(is_in_inbox(user_id)),
        timestamp_column=Notification.created_at,
        id_column=Notification.id,
        query=query,
    )


async def count_unread_notifications(session: AsyncSession, *, user_id: UUID) -> int:
    result = await session.execute(
        select(func.count()).where(is_in_inbox(user_id), Notification.read_at.is_(None))
    )
    return result.scalar_one()


async def mark_notification_read(
    session: AsyncSession, *, user_id: UUID, notification_id: UUID
) -> None:
    notification = await session.get(Notification, notification_id)
    if notification is None or notification.user_id != user_id:
        raise NotFoundError("notification", notification_id)
    notification.read_at = notification.read_at or datetime.now(UTC)


async def mark_all_notifications_read(session: AsyncSession, *, user_id: UUID) -> None:
    await session.execute(
        update(Notification)
        .where(Notification.user_id == user_id, Notification.read_at.is_(None))
        .values(read_at=func.now())
    )


async def delete_notifications(
    session: AsyncSession,
    *,
    user_id: UUID,
    field: str,
    value: UUID,
    kind: NotificationKind | None = None,
) -> None:
    """Delete the notifications of user_id whose JSON content has value in field."""
    content = {field: str(value)}
    if kind is not None:
        content["kind"] = kind
    await session.execute(
        delete(Notification).where(
            Notification.user_id == user_id, Notification.content.contains(content)
        )
    )
