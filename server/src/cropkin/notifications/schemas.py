from datetime import datetime
from uuid import UUID

from pydantic import Field

from cropkin.core.schemas import Schema
from cropkin.notifications.kinds import AnyNotification, NotificationKind

MAX_PUSH_TOKEN_LENGTH = 1_024


class NotificationResponse(Schema):
    id: UUID
    content: AnyNotification
    created_at: datetime
    read_at: datetime | None


class UnreadCountResponse(Schema):
    unread_count: int


class NotificationPreferences(Schema):
    muted_kinds: list[NotificationKind]


class PushTokenRequest(Schema):
    token: str = Field(max_length=MAX_PUSH_TOKEN_LENGTH, pattern=r"^[!-~]+$")
