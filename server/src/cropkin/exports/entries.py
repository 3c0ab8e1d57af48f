"""Loads the activities of a CSV export, each with the context that its cells need."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import datetime
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import defer

from cropkin.accounts.models import User
from cropkin.activities.models import Activity
from cropkin.activities.schemas import ActivityFilters, TreatmentFields
from cropkin.activities.service import select_filtered_activities
from cropkin.catalog.schemas import Crop, Language
from cropkin.catalog.service import load_crops
from cropkin.plots.models import Plot

EMPTY_TREATMENT = TreatmentFields()
UNUSED_COLUMNS = [Activity.owner_id, Activity.created_at, Activity.photo_urls, Activity.import_id]


@dataclass(kw_only=True)
class Entry:
    activity: Activity
    owner: User
    plot: Plot
    local_time: datetime
    # None for a custom crop and for a whole-plot activity.
    catalog_crop: Crop | None
    treatment: TreatmentFields
    language: Language

    def select_text(self, english_text: str, french_text: str) -> str:
        return french_text if self.language is Language.FRENCH else english_text

    @property
    def crop_name(self) -> str | None:
        crop = self.catalog_crop
        return self.select_text(crop.name_en, crop.name_fr) if crop else self.activity.crop


async def fetch_entries(
    session: AsyncSession, *, owner: User, filters: ActivityFilters, language: Language
) -> Iterator[Entry]:
    """Return the entries oldest first. They are built during iteration, off the event loop."""
    statement = await select_filtered_activities(session, owner=owner, filters=filters)
    activities = await session.scalars(
        statement.options(*map(defer, UNUSED_COLUMNS)).order_by(Activity.at, Activity.revision)
    )
    plots = await session.scalars(select(Plot).where(Plot.owner_id == owner.id))
    plots_by_id = {plot.id: plot for plot in plots}
    zone = ZoneInfo(owner.time_zone)

    def build_entry(activity: Activity) -> Entry:
        treatment = activity.treatment
        return Entry(
            activity=activity,
            owner=owner,
            plot=plots_by_id[activity.plot_id],
            local_time=activity.at.astimezone(zone),
            catalog_crop=load_crops().get(activity.crop or ""),
            treatment=TreatmentFields.model_validate(treatment) if treatment else EMPTY_TREATMENT,
            language=language,
        )

    # A plot is missing only if it was deleted, with its activities, between the two queries.
    return (build_entry(item) for item in activities.all() if item.plot_id in plots_by_id)
