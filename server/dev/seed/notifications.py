from datetime import datetime, timedelta

from cropkin.accounts.models import User
from cropkin.notifications.kinds import AnyNotification, get_actor_id
from cropkin.notifications.models import Notification
from dev.random_ids import generate_id
from dev.seed.context import SeedContext

MAX_UNREAD_AGE = timedelta(days=1)


def add_notification(
    context: SeedContext, content: AnyNotification, *, recipient: User, at: datetime
) -> None:
    context.session.add(
        Notification(
            id=generate_id(context.random),
            user_id=recipient.id,
            actor_id=get_actor_id(content),
            content=content.model_dump(mode="json", by_alias=True),
            created_at=at,
            read_at=at if context.now - at >= MAX_UNREAD_AGE else None,
        )
    )
