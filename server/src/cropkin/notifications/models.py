from datetime import datetime
from uuid import UUID, uuid4

from pydantic import JsonValue
from sqlalchemy import ForeignKey, Index, UniqueConstraint, func
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from cropkin.accounts.models import AuthSession, User
from cropkin.core.database import Base


class Notification(Base):
    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        UniqueConstraint("user_id", "deduplication_key"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"))
    # The other user whom content names. Purging that user deletes the row.
    actor_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), index=True
    )
    # A kind with its parameters. As JSON, a new kind needs no migration.
    content: Mapped[dict[str, JsonValue]] = mapped_column(JSONB)
    deduplication_key: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    read_at: Mapped[datetime | None]


class NotificationPreference(Base):
    __tablename__ = "notification_preferences"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    muted_kinds: Mapped[list[str]]


class PushToken(Base):
    """The push address of one signed-in phone. It is deleted with the phone's session."""

    __tablename__ = "push_tokens"

    session_token_hash: Mapped[bytes] = mapped_column(
        ForeignKey(AuthSession.token_hash, ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    token: Mapped[str] = mapped_column(unique=True)
