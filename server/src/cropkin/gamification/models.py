"""Ranks and progress are computed on read, so that no deletion or edit leaves them wrong."""

from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Index, func, literal_column
from sqlalchemy.orm import Mapped, mapped_column

from cropkin.accounts.models import SkillLevel, User
from cropkin.activities.models import Activity
from cropkin.catalog.schemas import Language
from cropkin.core.database import Base

# The 0 is inline, so that a prepared statement matches ix_activities_with_photos.
HAS_PHOTOS = func.cardinality(Activity.photo_urls) > literal_column("0")


class ChallengeMetric(StrEnum):
    ACTIVITIES_COUNT = "activities_count"
    WATER_SAVED_L = "water_saved_L"
    HARVEST_KG = "harvest_kg"
    CO2_SAVED_KG = "co2_saved_kg"


class UserBadge(Base):
    __tablename__ = "user_badges"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    badge_code: Mapped[str] = mapped_column(primary_key=True)
    # The activity whose save earned the badge. Not a foreign key: the badge outlives it.
    activity_id: Mapped[UUID | None]
    earned_at: Mapped[datetime] = mapped_column(server_default=func.now())


class Challenge(Base):
    __tablename__ = "challenges"
    __table_args__ = (
        CheckConstraint("target > 0", name="positive_target"),
        CheckConstraint("start_date <= end_date", name="ordered_dates"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    title_en: Mapped[str]
    title_fr: Mapped[str]
    metric: Mapped[ChallengeMetric]
    target: Mapped[int]
    # None matches every skill level, and every crop.
    skill_level: Mapped[SkillLevel | None]
    crop_types: Mapped[list[str] | None]
    # Both are included, in the time zone of each member.
    start_date: Mapped[date]
    end_date: Mapped[date] = mapped_column(index=True)

    def get_title(self, language: Language) -> str:
        return self.title_fr if language is Language.FRENCH else self.title_en


class ChallengeMembership(Base):
    __tablename__ = "challenge_memberships"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    challenge_id: Mapped[UUID] = mapped_column(
        ForeignKey(Challenge.id, ondelete="CASCADE"), primary_key=True, index=True
    )
    joined_at: Mapped[datetime] = mapped_column(server_default=func.now())
    # User.last_revision at the last completion check.
    checked_revision: Mapped[int] = mapped_column(BigInteger, default=0)
    is_completion_notified: Mapped[bool] = mapped_column(default=False)


class LeaderboardMonth(Base):
    __tablename__ = "leaderboard_months"

    month_start: Mapped[date] = mapped_column(primary_key=True)
    updated_at: Mapped[datetime]


class LeaderboardEntry(Base):
    __tablename__ = "leaderboard_entries"
    __table_args__ = (Index(None, "board_key", "score", "user_id"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    board_key: Mapped[str] = mapped_column(primary_key=True)
    month_start: Mapped[date] = mapped_column(index=True)
    score: Mapped[int]


class LeaderboardOptOut(Base):
    __tablename__ = "leaderboard_opt_outs"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)


# With them, a locked badge's count reads only the activities that it counts.
Index(
    "ix_activities_compost", Activity.owner_id, Activity.type, postgresql_where=Activity.is_compost
)
Index("ix_activities_with_photos", Activity.owner_id, postgresql_where=HAS_PHOTOS)
Index("ix_activities_shared", Activity.owner_id, postgresql_where=Activity.shared)
