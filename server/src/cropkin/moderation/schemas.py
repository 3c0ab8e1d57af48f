from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from cropkin.community.map_schemas import PlaceSummary
from cropkin.community.models import ContentStatus
from cropkin.community.schemas import CommentResponse, PostResponse, PublicUser
from cropkin.core import limits
from cropkin.core.pagination import PageQuery
from cropkin.core.schemas import Schema, constrain_text


class ModerationAction(StrEnum):
    HIDE = "hide"
    RESTORE = "restore"


class ReportCreate(Schema):
    reason: Annotated[str, constrain_text(min_length=1, max_length=limits.MAX_REASON_LENGTH)]


class ModerationRequest(Schema):
    action: ModerationAction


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
    pass


class ModeratedPlace(ModerationDetails, PlaceSummary):
    author: PublicUser
    status: ContentStatus
    created_at: datetime


class ModerationCounts(Schema):
    reported_post_count: int
    reported_comment_count: int
    reported_place_count: int
