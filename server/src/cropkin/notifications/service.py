from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.accounts.models import User
from cropkin.core.events import NotificationEvent, UserMessage, publish_message
from cropkin.notifications.delivery import defer_notifier_call
from cropkin.notifications.kinds import AnyNotification, NotificationKind, get_actor_id
from cropkin.notifications.models import Notification, NotificationPreference


async def list_muted_kinds(session: AsyncSession, *, user_id: UUID) -> list[NotificationKind]:
    preference = await session.get(NotificationPreference, user_id)
    return [kind for kind in NotificationKind if preference and kind in preference.muted_kinds]


async def set_muted_kinds(
    session: AsyncSession, *, user_id: UUID, kinds: list[NotificationKind]
) -> None:
    muted_kinds = sorted({kind.value for kind in kinds})
    await session.execute(
        insert(NotificationPreference)
        .values(user_id=user_id, muted_kinds=muted_kinds)
        .on_conflict_do_update(
            index_elements=[NotificationPreference.user_id], set_={"muted_kinds": muted_kinds}
        )
    )


async def send_notification(
    session: AsyncSession,
    *,
    recipient_id: UUID,
    content: AnyNotification,
    deduplication_key: str | None = None,
) -> None:
    """Write content to the inbox. The live event and the push message follow the commit.

    Nothing is sent when the recipient is deleted, has muted the kind, or already has a
    notification of that kind with deduplication_key.
    """
    recipient = await session.get(User, recipient_id)
    if recipient is None or recipient.deletion_requested_at is not None:
        return
    if content.kind in await list_muted_kinds(session, user_id=recipient_id):
        return

    notification_id = await session.scalar(
        insert(Notification)
        .values(
            user_id=recipient_id,
            actor_id=get_actor_id(content),
            content=content.model_dump(mode="json", by_alias=True),
            deduplication_key=f"{content.kind}:{deduplication_key}" if deduplication_key else None,
        )
        .on_conflict_do_nothing()
        .returning(Notification.id)
    )
    if notification_id is None:
        return

    event = NotificationEvent(kind="notification", id=notification_id)
    await publish_message(session, UserMessage(event=event, recipient_id=recipient_id))
    message = content.build_push_message(recipient)
    defer_notifier_call(session, lambda notifier: notifier.send(recipient_id, message))
