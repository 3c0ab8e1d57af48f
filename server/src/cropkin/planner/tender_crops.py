from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.activities.models import Activity, ActivityType
from cropkin.catalog.service import load_crops
from cropkin.plots.models import Plot

# A crop that is absent from Plot.crops counts for this long after a sowing or another activity.
MAX_SOWING_AGE = timedelta(days=120)
MAX_ACTIVITY_AGE = timedelta(days=30)

SELECT_RECENT_CROPS = (
    select(Activity.plot_id, Activity.crop)
    .where(
        Activity.owner_id == bindparam("owner_id"),
        Activity.at >= bindparam("min_sowing_at"),
        (Activity.type == ActivityType.SOWING) | (Activity.at >= bindparam("min_activity_at")),
    )
    .distinct()
    .order_by(Activity.crop)
)


def is_tender_crop(crop_id: str) -> bool:
    crop = load_crops().get(crop_id)
    return crop is not None and crop.frost_tolerance == "tender"


async def fetch_tender_crops(
    session: AsyncSession, *, owner_id: UUID, plots: Sequence[Plot], now: datetime
) -> dict[UUID, list[str]]:
    """Return, by plot id, the tender crops that are in Plot.crops or were recently logged."""
    parameters = {
        "owner_id": owner_id,
        "min_sowing_at": now - MAX_SOWING_AGE,
        "min_activity_at": now - MAX_ACTIVITY_AGE,
    }
    rows = await session.execute(SELECT_RECENT_CROPS, parameters)
    crops_by_plot_id = {plot.id: list(plot.crops) for plot in plots}
    for plot_id, crop in rows:
        if crop is not None and plot_id in crops_by_plot_id:
            crops_by_plot_id[plot_id].append(crop)
    return {
        plot_id: [crop for crop in dict.fromkeys(crops) if is_tender_crop(crop)]
        for plot_id, crops in crops_by_plot_id.items()
    }
