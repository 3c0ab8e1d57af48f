from datetime import datetime
from uuid import UUID

from cropkin.core.schemas import Schema
from cropkin.notifications.kinds import AnyNotification, NotificationKind


class NotificationResponse(Schema):
    id: UUID
    content: AnyNotification
    created_at: datetime
    read_at: datetime | None


class UnreadCountResponse(Schema):
    unread_count: int


class NotificationPreferences(Schema):
    muted_kinds: list[NotificationKind]
