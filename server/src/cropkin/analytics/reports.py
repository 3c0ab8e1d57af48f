"""Loads a grower's activities for a period, as the input of all figures."""

from collections.abc import Collection, Mapping
from dataclasses import dataclass
from functools import cached_property
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.accounts.models import User
from cropkin.activities.models import Activity
from cropkin.analytics.figures import build_figures
from cropkin.analytics.periods import Period
from cropkin.analytics.plantings import (
    Planting,
    PlotRow,
    PlotSummary,
    fetch_plots,
    group_plantings_by_crop,
    summarize_plots,
)
from cropkin.analytics.production import combine_plantings, combine_plots
from cropkin.analytics.references import CropReferences, fetch_references, get_default_water_rate
from cropkin.analytics.schemas.figures import CropFigures, Figures
from cropkin.analytics.sums import (
    ActivityConditions,
    build_period_conditions,
    fetch_activity_groups,
)
from cropkin.analytics.water import WaterBalance, build_water_balances
from cropkin.core.errors import NotFoundError
from cropkin.plots.models import Plot


@dataclass(frozen=True)
class Scope:
    owner: User
    period: Period
    plot_id: UUID | None = None

    @cached_property
    def all_time_conditions(self) -> ActivityConditions:
        conditions = [Activity.owner_id == self.owner.id]
        if self.plot_id:
            conditions.append(Activity.plot_id == self.plot_id)
        return conditions

    @cached_property
    def conditions(self) -> ActivityConditions:
        return [*self.all_time_conditions, *build_period_conditions(self.period)]

    def build_crop_conditions(self, crop: str) -> ActivityConditions:
        """Match the activities of crop and the whole-plot activities."""
        return [*self.conditions, (Activity.crop == crop) | Activity.crop.is_(None)]


@dataclass(frozen=True)
class Report:
    scope: Scope
    plots: Mapping[UUID, PlotRow]
    summaries: list[PlotSummary]
    plantings_by_crop: Mapping[str, list[Planting]]
    references: CropReferences

    def list_water_balances(self, crop: str | None = None) -> list[WaterBalance]:
        """Return the balance of crop on each plot, or of each whole plot when crop is None."""
        items = self.summaries if crop is None else self.plantings_by_crop.get(crop, [])
        weekly_rate = get_default_water_rate(self.scope.owner)
        return build_water_balances(items, references=self.references, weekly_rate=weekly_rate)

    def build_totals(self) -> Figures:
        return build_figures(
            combine_plots(self.summaries),
            references=self.references,
            water_balances=self.list_water_balances(),
        )

    def build_crop_figures(self, crop: str) -> CropFigures:
        figures = build_figures(
            combine_plantings(self.plantings_by_crop.get(crop, [])),
            references=self.references,
            water_balances=self.list_water_balances(crop),
        )
        return CropFigures(crop=crop, **dict(figures))


async def load_report(
    session: AsyncSession, *, scope: Scope, extra_crops: Collection[str] = ()
) -> Report:
    """extra_crops get a reference even when they have no activity in scope."""
    plots = await fetch_plots(session, owner_ids=[scope.owner.id])
    if scope.plot_id and scope.plot_id not in plots:
        raise NotFoundError(Plot.record_kind, scope.plot_id)
    groups = await fetch_activity_groups(
        session, conditions=scope.conditions, week_starts=scope.period.list_week_starts()
    )
    summaries = summarize_plots(plots, groups=groups, period=scope.period)
    plantings_by_crop = group_plantings_by_crop(summaries)
    references = await fetch_references(
        session, owner_id=scope.owner.id, crops={*plantings_by_crop, *extra_crops}
    )
    return Report(scope, plots, summaries, plantings_by_crop, references)
