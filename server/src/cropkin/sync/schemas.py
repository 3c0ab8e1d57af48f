from uuid import UUID

from pydantic import MISSING

from cropkin.accounts.models import RecordKind
from cropkin.activities.schemas import ActivityResponse
from cropkin.core.schemas import Schema
from cropkin.planner.schemas import TaskResponse
from cropkin.plots.schemas import PlotResponse


class DeletedRecord(Schema):
    kind: RecordKind
    id: UUID
    revision: int


class SyncResponse(Schema):
    plots: list[PlotResponse]
    activities: list[ActivityResponse]
    tasks: list[TaskResponse]
    deleted: list[DeletedRecord]
    cursor: int
    has_more: bool
    # Present after a restore. A phone's row with a higher revision is not in the backup.
    backup_revision: int | MISSING = MISSING
