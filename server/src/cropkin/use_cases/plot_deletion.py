from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.accounts.records import add_tombstone
from cropkin.activities.models import Activity
from cropkin.core.errors import ConflictError
from cropkin.planner.service import unlink_plot_tasks
from cropkin.plots.models import Plot


async def delete_plot(session: AsyncSession, *, owner_id: UUID, plot_id: UUID) -> None:
    plot = await add_tombstone(session, Plot, owner_id=owner_id, record_id=plot_id)
    if plot is None:
        return
    if await session.scalar(select(exists().where(Activity.plot_id == plot_id))):
        raise ConflictError(
            "plot_has_activities", f"plot {plot_id} has activities; set archived instead"
        )
    await unlink_plot_tasks(session, plot=plot)
    await session.delete(plot)
