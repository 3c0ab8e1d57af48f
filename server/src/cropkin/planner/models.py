from datetime import date
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from cropkin.accounts.models import RecordKind
from cropkin.accounts.records import SyncedRecord
from cropkin.activities.models import ActivityType
from cropkin.plots.models import Plot


class TaskStatus(StrEnum):
    OPEN = "open"
    DONE = "done"
    SKIPPED = "skipped"


class Task(SyncedRecord):
    __tablename__ = "tasks"
    __table_args__ = (
        Index(None, "owner_id", "revision"),
        Index(None, "due_date", postgresql_where="status = 'open'"),
        CheckConstraint("est_min >= 0", name="non_negative_estimate"),
        CheckConstraint("repeat_every_days > 0", name="positive_repeat_interval"),
    )

    record_kind = RecordKind.TASK

    title: Mapped[str]
    plot_id: Mapped[UUID | None] = mapped_column(ForeignKey(Plot.id), index=True)
    due_date: Mapped[date]
    est_min: Mapped[int]
    status: Mapped[TaskStatus]
    activity_type: Mapped[ActivityType | None]
    crop: Mapped[str | None]
    note: Mapped[str]
    repeat_every_days: Mapped[int | None]
    # Not a foreign key: the activity may still be in the phone's queue.
    activity_id: Mapped[UUID | None]
