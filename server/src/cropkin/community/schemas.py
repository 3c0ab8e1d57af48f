"""Responses list their fields one by one, so that a new private column never becomes public."""

from datetime import date, datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from cropkin.accounts.models import SkillLevel
from cropkin.activities.models import ActivityType, QuantityUnit
from cropkin.community.models import ContentStatus
from cropkin.core import limits
from cropkin.core.pagination import PageQuery, PageSize
from cropkin.core.schemas import JsonDecimal, Label, Schema, constrain_text
from cropkin.media.schemas import PhotoUrls


class GroupKind(StrEnum):
    REGION = "region"
    CROP = "crop"
    SKILL = "skill"


class ShareRefusal(StrEnum):
    POSTING_SUSPENDED = "posting_suspended"
    POST_HIDDEN = "post_hidden"
    RATE_LIMITED = "rate_limited"


class GroupQuery(PageQuery):
    kind: GroupKind | None = None
    key: Label | None = None
    search: Label = ""
    is_member: bool | None = None
    locale: Label = Field(default="", description="en-US sorts crop groups by their US names")


class GroupSummary(Schema):
    id: UUID
    kind: GroupKind
    key: str = Field(description="A region code, a crop id or a skill level")
    name: str = Field(description="In the language of the viewer's profile")


class GroupResponse(GroupSummary):
    country_name: str | None
    member_count: int
    is_member: bool


class PublicUser(Schema):
    id: UUID
    display_name: str
    skill_level: SkillLevel | None = Field(description="Null when isDeleted")
    is_deleted: bool


class PublicBadge(Schema):
    code: str
    title: str
    rule: str


class PublicProfile(PublicUser):
    badges: list[PublicBadge]
    region_code: str | None
    region_name: str | None
    post_count: int
    follower_count: int
    following_count: int
    is_own: bool
    is_followed: bool
    is_blocked: bool
    is_suspended: bool | None = Field(description="Null except for that user and moderators")


class PublicActivity(Schema):
    id: UUID
    type: ActivityType
    crop: str | None
    variety: str | None
    # In the owner's time zone. The time of day would tell when the owner is at the plot.
    date: date
    quantity: JsonDecimal | None
    unit: QuantityUnit | None
    note: str
    photo_urls: list[str]


class PublicLocation(Schema):
    """The center of a 1 km grid cell."""

    lat: float
    lng: float
    distance_km: float | None = Field(description="From the viewer's home, else their region")


class PostCreate(Schema):
    id: UUID
    text: Annotated[str, constrain_text(min_length=1, max_length=limits.MAX_POST_LENGTH)]
    group_ids: Annotated[
        list[UUID],
        Field(min_length=1, max_length=limits.MAX_POST_GROUPS),
        AfterValidator(lambda group_ids: list(dict.fromkeys(group_ids))),
    ]
    photo_urls: PhotoUrls = Field(default=[])
    activity_id: UUID | None = None


class PostQuery(PageQuery):
    limit: PageSize = 20
    group_id: UUID | None = None
    author_id: UUID | None = None


class ContentResponse(Schema):
    id: UUID
    author_id: UUID
    author: PublicUser
    text: str
    created_at: datetime
    is_own: bool
    is_reported_by_viewer: bool
    status: ContentStatus


class PostResponse(ContentResponse):
    group_ids: list[UUID]
    groups: list[GroupSummary]
    photo_urls: list[str]
    activity_id: UUID | None
    activity: PublicActivity | None
    is_shared_activity: bool = Field(
        description="When true, text (possibly empty) and photoUrls repeat those of activity"
    )
    location: PublicLocation | None
    like_count: int
    comment_count: int
    is_liked: bool


class LikeResponse(Schema):
    like_count: int
    is_liked: bool


class CommentCreate(Schema):
    id: UUID
    post_id: UUID
    text: Annotated[str, constrain_text(min_length=1, max_length=limits.MAX_COMMENT_LENGTH)]


class CommentQuery(PageQuery):
    post_id: UUID


class CommentResponse(ContentResponse):
    post_id: UUID
