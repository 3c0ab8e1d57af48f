from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from cropkin.community.map_schemas import PlaceSummary
from cropkin.community.models import ContentStatus
from cropkin.community.schemas import CommentResponse, PostResponse, PublicUser
from cropkin.core import limits
from cropkin.core.pagination import PageQuery
from cropkin.core.schemas import Schema, constrain_text


class ModerationAction(StrEnum):
    """restore dismisses the reports. reopen undoes a decision: the reports set the status again."""

    HIDE = "hide"
    RESTORE = "restore"
    REOPEN = "reopen"


class ReportCreate(Schema):
    reason: Annotated[str, constrain_text(min_length=1, max_length=limits.MAX_REASON_LENGTH)]


class ModerationRequest(Schema):
    action: ModerationAction
    expected_status: ContentStatus | None = Field(
        default=None,
        description="The status that the moderator saw. If a decision has changed it, 409",
    )


class ModerationQuery(PageQuery):
    status: Literal["reported", "hidden"] = "reported"


class ReportResponse(Schema):
    id: UUID
    reason: str
    created_at: datetime


class ModerationDetails(Schema):
    reports: list[ReportResponse]
    is_author_suspended: bool


class ModeratedPost(ModerationDetails, PostResponse):
    pass


class ModeratedComment(ModerationDetails, CommentResponse):
    post_text: str


class ModeratedPlace(ModerationDetails, PlaceSummary):
    author: PublicUser
    status: ContentStatus
    created_at: datetime


class ModerationCounts(Schema):
    reported_post_count: int
    reported_comment_count: int
    reported_place_count: int
