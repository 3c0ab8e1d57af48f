"""Loads a grower's activities for a period, as the input of all figures."""

from collections.abc import Mapping
from dataclasses import dataclass
from decimal import Decimal
from functools import cached_property
from uuid import UUID

from sqlalchemy import any_, bindparam, select, union
from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.accounts.models import User
from cropkin.activities.models import Activity
from cropkin.analytics.activity_groups import (
    FILTER_CROP,
    IS_OWNED,
    MATCHES_FILTER,
    SELECT_GROUPS,
    ActivityFilter,
    fetch_activity_groups,
)
from cropkin.analytics.figures import calculate_figures
from cropkin.analytics.periods import Period
from cropkin.analytics.plantings import (
    Planting,
    PlotRow,
    PlotSummary,
    fetch_plots,
    group_plantings_by_crop,
    summarize_plots,
)
from cropkin.analytics.production import Production, combine_plantings, combine_plots
from cropkin.analytics.references import CropReferences, fetch_references, get_default_water_rate
from cropkin.analytics.schemas.figures import CropFigures, Figures
from cropkin.analytics.water import WaterBalance, build_water_balances
from cropkin.core.errors import NotFoundError
from cropkin.plots.models import Plot

SELECT_REPORT_GROUPS = SELECT_GROUPS.where(MATCHES_FILTER)
SELECT_CROP_PLOT_IDS = union(
    select(Activity.plot_id).where(IS_OWNED, Activity.crop == FILTER_CROP),
    select(Plot.id).where(Plot.owner_id == bindparam("owner_id"), any_(Plot.crops) == FILTER_CROP),
)


@dataclass(frozen=True)
class Scope:
    owner: User
    period: Period
    plot_id: UUID | None = None
    # Narrows a report to the plots of this crop. Their other crops still count, for the shares.
    crop: str | None = None

    def build_activity_filter(self) -> ActivityFilter:
        return {
            "owner_id": self.owner.id,
            "starts_at": self.period.starts_at,
            "ends_before": self.period.ends_before,
            "plot_ids": [self.plot_id] if self.plot_id else None,
            "crop": self.crop,
        }


@dataclass(frozen=True)
class Report:
    scope: Scope
    activity_filter: ActivityFilter
    # All plots of the owner, whatever the scope.
    plots: Mapping[UUID, PlotRow]
    summaries: list[PlotSummary]
    plantings_by_crop: Mapping[str, list[Planting]]
    references: CropReferences

    @cached_property
    def productions_by_crop(self) -> dict[str, Production]:
        return {crop: combine_plantings(items) for crop, items in self.plantings_by_crop.items()}

    @cached_property
    def weekly_water_rate(self) -> Decimal:
        return get_default_water_rate(self.scope.owner)

    @cached_property
    def plot_water_balances(self) -> list[WaterBalance]:
        return build_water_balances(
            self.summaries, references=self.references, weekly_rate=self.weekly_water_rate
        )

    def list_crop_water_balances(self, crop: str) -> list[WaterBalance]:
        return build_water_balances(
            self.plantings_by_crop.get(crop, []),
            references=self.references,
            weekly_rate=self.weekly_water_rate,
        )

    def build_totals(self) -> Figures:
        fields = calculate_figures(
            combine_plots(self.summaries),
            references=self.references,
            water_balances=self.plot_water_balances,
        )
        return Figures(**fields)

    def build_crop_figures(self, crop: str) -> CropFigures:
        fields = calculate_figures(
            self.productions_by_crop.get(crop) or combine_plantings([]),
            references=self.references,
            water_balances=self.list_crop_water_balances(crop),
        )
        return CropFigures(crop=crop, **fields)


async def fetch_crop_plot_ids(
    session: AsyncSession, *, scope: Scope, plots: Mapping[UUID, PlotRow]
) -> list[UUID]:
    """Return the plots in scope that list its crop, or ever had an activity or an area of it."""
    parameters = {"owner_id": scope.owner.id, "crop": scope.crop}
    logged_plot_ids = set(await session.scalars(SELECT_CROP_PLOT_IDS, parameters))
    return [
        plot.id
        for plot in plots.values()
        if scope.plot_id in (None, plot.id)
        if plot.id in logged_plot_ids or any(item["crop"] == scope.crop for item in plot.crop_areas)
    ]


async def load_report(session: AsyncSession, *, scope: Scope) -> Report:
    plots = await fetch_plots(session, owner_ids=[scope.owner.id])
    if scope.plot_id and scope.plot_id not in plots:
        raise NotFoundError(Plot.record_kind, scope.plot_id)
    activity_filter = scope.build_activity_filter()
    if scope.crop:
        activity_filter["plot_ids"] = await fetch_crop_plot_ids(session, scope=scope, plots=plots)
    groups = await fetch_activity_groups(
        session, SELECT_REPORT_GROUPS, activity_filter, week_parts=scope.period.list_week_parts()
    )
    summaries = summarize_plots(plots, groups=groups, period=scope.period)
    plantings_by_crop = group_plantings_by_crop(summaries)
    crops = {*plantings_by_crop, scope.crop} if scope.crop else plantings_by_crop
    references = await fetch_references(session, owner_id=scope.owner.id, crops=crops)
    return Report(scope, activity_filter, plots, summaries, plantings_by_crop, references)
