from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.community.models import AuthoredContent, ContentStatus, Place, Post
from cropkin.notifications.inbox import delete_notifications
from cropkin.notifications.kinds import AnyNotification, NotificationKind, PlaceHidden, PostHidden
from cropkin.notifications.service import send_notification


def build_hidden_notification(content: AuthoredContent) -> AnyNotification | None:
    match content:
        case Post():
            return PostHidden(kind=NotificationKind.POST_HIDDEN, post_id=content.id)
        case Place():
            return PlaceHidden(
                kind=NotificationKind.PLACE_HIDDEN, place_id=content.id, name=content.name
            )
    return None


async def update_author_notification(session: AsyncSession, content: AuthoredContent) -> None:
    """Notify the author of hidden content, or delete that notification once it is visible."""
    notification = build_hidden_notification(content)
    if notification is None:
        return
    if content.status is ContentStatus.HIDDEN:
        await send_notification(session, recipient_id=content.author_id, content=notification)
    else:
        await delete_notifications(
            session,
            user_id=content.author_id,
            field=f"{content.content_kind}Id",
            value=content.id,
            kind=notification.kind,
        )
