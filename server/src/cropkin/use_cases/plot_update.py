from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.accounts.models import User
from cropkin.community.sharing import relocate_shared_posts
from cropkin.plots import service
from cropkin.plots.models import Plot
from cropkin.plots.schemas import PlotUpdate


async def update_plot(
    session: AsyncSession, *, owner: User, plot_id: UUID, changes: PlotUpdate
) -> Plot:
    plot = await service.update_plot(session, owner=owner, plot_id=plot_id, changes=changes)
    if "centroid" in changes.model_fields_set:
        await relocate_shared_posts(session, plot=plot)
    return plot
