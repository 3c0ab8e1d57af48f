from datetime import date, datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from cropkin.accounts.models import SkillLevel
from cropkin.core.pagination import PageQuery
from cropkin.core.schemas import JsonDecimal, Schema
from cropkin.gamification.badge_metrics import BadgeMetric
from cropkin.gamification.models import ChallengeMetric

BOARD_KEY_PATTERN = r"^(region|crop):[A-Za-z0-9_-]{1,60}:[12][0-9]{3}-(0[1-9]|1[0-2])$"


class EarnedBadge(Schema):
    code: str
    title: str


class BadgeResponse(EarnedBadge):
    """title and rule are in the language and units of the user's profile."""

    id: UUID
    rule: str
    metric: BadgeMetric
    target: int
    progress: JsonDecimal = Field(description="From 0 to target")
    earned_at: datetime | None = Field(description="Null while the badge is locked")


class ChallengeProgress(Schema):
    user_id: UUID
    challenge_id: UUID
    value: JsonDecimal = Field(description="At least 0, in the unit of the metric")
    completed: bool


class ChallengeResponse(Schema):
    id: UUID
    title: str = Field(description="In the language of the user's profile, without quantities")
    metric: ChallengeMetric
    target: int
    skill_level: SkillLevel | None
    crop_types: list[str] | None = Field(description="When set, only these crops count")
    start: date
    end: date
    days_left: int = Field(description="Days after today; 0 on the last day and after it")
    has_ended: bool
    participant_count: int
    is_joined: bool
    progress: ChallengeProgress | None = Field(description="Null unless isJoined")


class FeaturedChallenge(Schema):
    challenge: ChallengeResponse | None


class LeaderboardQuery(PageQuery):
    board_key: str | None = Field(
        default=None,
        pattern=BOARD_KEY_PATTERN,
        description="kind:key:month. The default is the user's region in the current month",
    )


class LeaderboardRow(Schema):
    board_key: str
    user_id: UUID
    display_name: str
    skill_level: SkillLevel
    score: int
    rank: int


class LeaderboardPreferences(Schema):
    is_opted_out: bool


class LeaderboardResponse(LeaderboardPreferences):
    board_key: str | None = Field(description="Null when the default needs a missing region")
    items: list[LeaderboardRow]
    next_cursor: str | None
    own_entry: LeaderboardRow | None = Field(description="Null without points, or if isOptedOut")
    updated_at: datetime | None = Field(description="Null until the month's first nightly run")


class Board(Schema):
    kind: Literal["region", "crop"]
    key: str = Field(description="A region code or a crop id")
    name: str = Field(description="In the language of the user's profile")


class LeaderboardOptions(Schema):
    """Any board combines with any month into the boardKey kind:key:month."""

    boards: list[Board] = Field(description="The user's region, main crops, then other boards")
    months: list[str] = Field(description="Like 2026-07, from the current month backwards")
