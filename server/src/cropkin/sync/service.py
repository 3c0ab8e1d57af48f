from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.accounts.models import Tombstone, User
from cropkin.accounts.records import SyncedRecord
from cropkin.activities.models import Activity
from cropkin.core.errors import ConflictError
from cropkin.planner.models import Task
from cropkin.plots.models import Plot
from cropkin.sync.schemas import SyncResponse

REVISIONS_PER_PAGE = 2_500


async def list_changes(session: AsyncSession, *, user: User, cursor: int) -> SyncResponse:
    """Return one page of the rows and tombstones whose revision is above cursor.

    user.last_revision is read before the rows, so a write that commits in between is above the
    returned cursor and arrives with the next call.
    """
    if cursor > user.last_revision:
        raise ConflictError(
            "cursor_ahead", f"cursor {cursor} is above the last revision {user.last_revision}"
        )
    next_cursor = min(user.last_revision, cursor + REVISIONS_PER_PAGE)

    async def fetch_rows(
        model: type[SyncedRecord | Tombstone], *, max_revision: int
    ) -> list[dict[str, object]]:
        """Return dicts, which load and validate much faster than ORM objects."""
        result = await session.execute(
            select(model.__table__).where(
                model.owner_id == user.id, model.revision.between(cursor + 1, max_revision)
            )
        )
        column_names = list(result.keys())
        return [dict(zip(column_names, row, strict=True)) for row in result]

    return SyncResponse.model_validate(
        {
            # Plots ignore the page bound, so that no activity or task arrives before its plot.
            "plots": await fetch_rows(Plot, max_revision=user.last_revision),
            "activities": await fetch_rows(Activity, max_revision=next_cursor),
            "tasks": await fetch_rows(Task, max_revision=next_cursor),
            "deleted": await fetch_rows(Tombstone, max_revision=next_cursor),
            "cursor": next_cursor,
            "has_more": next_cursor < user.last_revision,
        }
    )
