"""Loads the activities of a CSV export, each with the context that its cells need."""

from collections.abc import AsyncIterator, Iterator
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.accounts.models import User
from cropkin.activities.models import (
    Activity,
    ActivityType,
    CostLineJson,
    QuantityUnit,
    TreatmentJson,
)
from cropkin.activities.schemas import ActivityFilters, TreatmentFields
from cropkin.activities.service import select_filtered_activities
from cropkin.catalog.schemas import Crop, Language
from cropkin.catalog.service import load_crops
from cropkin.plots.models import Plot

EMPTY_TREATMENT = TreatmentFields()
ROWS_PER_PAGE = 2_000


class ActivityRow(NamedTuple):
    """The exported columns of Activity, which load several times faster than its instances."""

    id: UUID
    plot_id: UUID
    at: datetime
    type: ActivityType
    crop: str | None
    variety: str | None
    quantity: Decimal | None
    unit: QuantityUnit | None
    item_count: int | None
    labor_min: int
    costs: list[CostLineJson]
    cost_eur: Decimal
    sale_price_per_kg_eur: Decimal | None
    product: str | None
    is_compost: bool
    treatment: TreatmentJson | None
    note: str
    lat: float | None
    lng: float | None


@dataclass(kw_only=True, slots=True)
class Entry:
    activity: ActivityRow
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


async def stream_entry_pages(
    session: AsyncSession, *, owner: User, filters: ActivityFilters, language: Language
) -> AsyncIterator[Iterator[Entry]]:
    """Yield the entries oldest first. A page builds them during iteration, off the event loop."""
    plots = await session.scalars(select(Plot).where(Plot.owner_id == owner.id))
    plots_by_id = {plot.id: plot for plot in plots}
    zone = ZoneInfo(owner.time_zone)

    def build_entry(activity: ActivityRow) -> Entry:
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

    statement = await select_filtered_activities(session, owner=owner, filters=filters)
    result = await session.stream(
        statement.with_only_columns(*(getattr(Activity, name) for name in ActivityRow._fields))
        # Excludes a plot that was created between the two queries.
        .where(Activity.plot_id.in_(plots_by_id))
        .order_by(Activity.at, Activity.revision)
        .execution_options(yield_per=ROWS_PER_PAGE)
    )
    async for rows in result.partitions():
        yield map(build_entry, map(ActivityRow._make, rows))
