from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.activities.models import Activity, ActivityType
from cropkin.catalog.service import load_crops
from cropkin.plots.models import Plot

# A crop that is absent from Plot.crops counts for this long after a sowing or another activity.
MAX_SOWING_AGE = timedelta(days=120)
MAX_ACTIVITY_AGE = timedelta(days=30)


def is_tender_crop(crop_id: str) -> bool:
    crop = load_crops().get(crop_id)
    return crop is not None and crop.frost_tolerance == "tender"


async def fetch_tender_crops(
    session: AsyncSession, *, owner_id: UUID, plots: Sequence[Plot], now: datetime
) -> dict[UUID, list[str]]:
    """Return, by plot id, the tender crops that are in Plot.crops or were recently logged."""
    rows = await session.execute(
        select(Activity.plot_id, Activity.crop)
        .where(
            Activity.owner_id == owner_id,
            Activity.at >= now - MAX_SOWING_AGE,
            (Activity.type == ActivityType.SOWING) | (Activity.at >= now - MAX_ACTIVITY_AGE),
        )
        .distinct()
        .order_by(Activity.crop)
    )
    crops_by_plot_id = {plot.id: list(plot.crops) for plot in plots}
    for plot_id, crop in rows:
        if crop is not None and plot_id in crops_by_plot_id:
            crops_by_plot_id[plot_id].append(crop)
    return {
        plot_id: [crop for crop in dict.fromkeys(crops) if is_tender_crop(crop)]
        for plot_id, crops in crops_by_plot_id.items()
    }
