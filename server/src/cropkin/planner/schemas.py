from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import MISSING, Field

from cropkin.activities.models import ActivityType
from cropkin.core import limits
from cropkin.core.dates import CalendarDate
from cropkin.core.schemas import NUMBER_ONLY, Minutes, Name, Note, Schema, constrain_text
from cropkin.planner.models import TaskStatus

TaskTitle = Annotated[str, constrain_text(min_length=1, max_length=limits.MAX_LABEL_LENGTH)]
RepeatDays = Annotated[int, Field(ge=1, le=limits.MAX_REPEAT_DAYS), NUMBER_ONLY]


class OptionalTaskFields(Schema):
    plot_id: UUID | None = None
    est_min: Minutes = 0
    status: TaskStatus = TaskStatus.OPEN
    activity_type: ActivityType | None = None
    crop: Name | None = None
    note: Note = ""
    repeat_every_days: RepeatDays | None = None
    activity_id: UUID | None = None


class TaskCreate(OptionalTaskFields):
    id: UUID
    title: TaskTitle
    due_date: CalendarDate


class TaskUpdate(OptionalTaskFields):
    title: TaskTitle | MISSING = MISSING
    due_date: CalendarDate | MISSING = MISSING


class TaskResponse(Schema):
    id: UUID
    owner_id: UUID
    revision: int
    created_at: datetime
    title: str
    plot_id: UUID | None
    due_date: date
    est_min: int
    status: TaskStatus
    activity_type: ActivityType | None
    crop: str | None
    note: str
    repeat_every_days: int | None
    activity_id: UUID | None
