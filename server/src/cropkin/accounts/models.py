from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, BigInteger, ForeignKey, Index, false, func
from sqlalchemy.orm import Mapped, mapped_column

from cropkin.catalog.schemas import Language, Region
from cropkin.catalog.service import load_regions
from cropkin.core.database import Base
from cropkin.core.schemas import Coordinate


class SkillLevel(StrEnum):
    PRO = "pro"
    AMATEUR = "amateur"


class UnitSystem(StrEnum):
    METRIC = "metric"
    IMPERIAL = "imperial"


class RecordKind(StrEnum):
    PLOT = "plot"
    ACTIVITY = "activity"
    TASK = "task"


class Provider(StrEnum):
    APPLE = "apple"
    GOOGLE = "google"


class CodePurpose(StrEnum):
    SIGN_IN = "sign_in"
    DELETION = "deletion"


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str | None] = mapped_column(unique=True)
    # Set when a code or a provider first proves the address. Sign-up does not.
    email_verified_at: Mapped[datetime | None]
    password_hash: Mapped[str | None]
    display_name: Mapped[str] = mapped_column(default="")
    skill_level: Mapped[SkillLevel] = mapped_column(default=SkillLevel.AMATEUR)
    region_code: Mapped[str | None] = mapped_column(index=True)
    crop_types: Mapped[list[str]] = mapped_column(default=list)
    home_lat: Mapped[float | None]
    home_lng: Mapped[float | None]
    time_zone: Mapped[str] = mapped_column(default="UTC")
    language: Mapped[Language] = mapped_column(default=Language.ENGLISH)
    unit_system: Mapped[UnitSystem] = mapped_column(default=UnitSystem.METRIC)
    peer_comparison_opt_in: Mapped[bool] = mapped_column(default=True)
    siret: Mapped[str | None]
    is_organic: Mapped[bool] = mapped_column(default=False, server_default=false())
    is_moderator: Mapped[bool] = mapped_column(default=False)
    last_revision: Mapped[int] = mapped_column(BigInteger, default=0)
    # Newest first. Each restore from a backup adds one: see cropkin.sync.service.
    revision_offsets: Mapped[list[int]] = mapped_column(ARRAY(BigInteger), server_default="{0}")
    # last_revision as the most recently restored backup held it.
    backup_revision: Mapped[int | None] = mapped_column(BigInteger)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    deletion_requested_at: Mapped[datetime | None]

    @property
    def has_password(self) -> bool:
        return self.password_hash is not None

    @property
    def region(self) -> Region | None:
        return load_regions().get(self.region_code) if self.region_code else None

    @property
    def default_position(self) -> Coordinate | None:
        """The home location, else the region's centroid."""
        if self.home_lat is not None and self.home_lng is not None:
            return Coordinate(lat=self.home_lat, lng=self.home_lng)
        return self.region.position if self.region else None


IS_ACTIVE_USER = User.deletion_requested_at.is_(None)
Index("ix_users_deleted", User.id, postgresql_where=~IS_ACTIVE_USER)


class AuthSession(Base):
    __tablename__ = "auth_sessions"

    token_hash: Mapped[bytes] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]
    # Set when the session started with a mailed code, until it changes the password.
    code_verified_at: Mapped[datetime | None]


class DeletedAccountToken(Base):
    """Tells a device to erase its local data. It outlives the purge, so it references no user."""

    __tablename__ = "deleted_account_tokens"

    token_hash: Mapped[bytes] = mapped_column(primary_key=True)
    expires_at: Mapped[datetime]


class Identity(Base):
    __tablename__ = "identities"

    provider: Mapped[Provider] = mapped_column(primary_key=True)
    subject: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())


class AppleToken(Base):
    """Kept only to be revoked. It outlives its Identity until Apple accepts the revocation."""

    __tablename__ = "apple_tokens"

    subject: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    refresh_token: Mapped[str]


class MailCode(Base):
    """The latest code sent to an address, which need not have an account."""

    __tablename__ = "mail_codes"

    email_hash: Mapped[bytes] = mapped_column(primary_key=True)
    purpose: Mapped[CodePurpose] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class Tombstone(Base):
    """Marks a deleted record, so that other devices remove it and no replay restores it."""

    __tablename__ = "tombstones"
    __table_args__ = (Index(None, "owner_id", "revision"),)

    owner_id: Mapped[UUID] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), primary_key=True
    )
    kind: Mapped[RecordKind] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    revision: Mapped[int] = mapped_column(BigInteger)
