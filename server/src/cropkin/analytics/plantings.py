"""Gives each crop on a plot its area and its share of the whole-plot activities."""

from collections import defaultdict
from collections.abc import Iterable, Mapping, Sequence
from decimal import Decimal
from typing import NamedTuple, TypeVar
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.analytics.activity_groups import ActivityGroup
from cropkin.analytics.formulas import calculate_shares
from cropkin.analytics.periods import Period, WeekPart
from cropkin.analytics.sums import ZERO_SUMS, Sums, add_share, add_sums
from cropkin.core.database import fetch_rows
from cropkin.plots.models import CropAreaJson, Plot


class PlotRow(NamedTuple):
    id: UUID
    owner_id: UUID
    name: str
    area_m2: Decimal
    crop_areas: list[CropAreaJson]


class Planting(NamedTuple):
    """One crop on one plot in a period. sums includes its share of whole-plot activities."""

    plot: PlotRow
    crop: str
    area_m2: Decimal
    has_own_area: bool
    is_area_approximate: bool
    whole_plot_share: Decimal
    watered_week_parts: list[WeekPart]
    sums: Sums


class PlotSummary(NamedTuple):
    """All activities of a plot in a period, including those that no planting has a share of."""

    plot: PlotRow
    plantings: list[Planting]
    watered_week_parts: list[WeekPart]
    sums: Sums


ItemT = TypeVar("ItemT", Planting, PlotSummary)

SELECT_PLOTS = (
    select(Plot.id, Plot.owner_id, Plot.name, Plot.area_m2, Plot.crop_areas)
    .where(Plot.owner_id == any_(bindparam("owner_ids", type_=ARRAY(Uuid))))
    .order_by(Plot.created_at, Plot.id)
)


async def fetch_plots(session: AsyncSession, *, owner_ids: list[UUID]) -> dict[UUID, PlotRow]:
    rows = await fetch_rows(session, SELECT_PLOTS, {"owner_ids": owner_ids})
    return {plot.id: plot for plot in map(PlotRow._make, rows)}


def get_own_areas(plot: PlotRow, *, seasons: Sequence[int]) -> dict[str, Decimal]:
    """Return the largest area that each crop has on plot in seasons."""
    own_areas: dict[str, Decimal] = {}
    for entry in plot.crop_areas:
        if entry["season"] in seasons:
            area_m2 = Decimal(str(entry["areaM2"]))
            own_areas[entry["crop"]] = max(area_m2, own_areas.get(entry["crop"], area_m2))
    return own_areas


def calculate_whole_plot_shares(
    *, harvest_kg_by_crop: Mapping[str, Decimal], own_areas: Mapping[str, Decimal]
) -> dict[str, Decimal]:
    if len(harvest_kg_by_crop) == 1:
        return dict.fromkeys(harvest_kg_by_crop, Decimal(1))
    if harvest_kg_by_crop.keys() <= own_areas.keys():
        return calculate_shares({crop: own_areas[crop] for crop in harvest_kg_by_crop})
    return calculate_shares(harvest_kg_by_crop)


def summarize_plot(
    plot: PlotRow, *, groups: Sequence[ActivityGroup], period: Period
) -> PlotSummary:
    crop_groups = {group.crop: group for group in groups if group.crop is not None}
    whole_plot = next((group for group in groups if group.crop is None), None)
    shared_sums = whole_plot.sums if whole_plot else ZERO_SUMS
    shared_week_parts = whole_plot.watered_week_parts if whole_plot else []
    if whole_plot:
        # A crop with its own area takes its share even when no activity names it.
        season = period.calendar.get_season(whole_plot.last_at)
        for entry in plot.crop_areas:
            if entry["season"] == season and (crop := entry["crop"]) not in crop_groups:
                crop_groups[crop] = ActivityGroup(plot.id, crop, whole_plot.last_at, [], ZERO_SUMS)

    own_areas = get_own_areas(plot, seasons=period.seasons)
    harvest_kg_by_crop = {crop: group.sums.harvest_kg for crop, group in crop_groups.items()}
    harvested_crop_count = sum(harvest_kg > 0 for harvest_kg in harvest_kg_by_crop.values())
    shares = calculate_whole_plot_shares(harvest_kg_by_crop=harvest_kg_by_crop, own_areas=own_areas)

    plantings = []
    for crop, group in crop_groups.items():
        share = shares[crop]
        crop_count = harvested_crop_count if group.sums.harvest_kg else len(crop_groups)
        plantings.append(
            Planting(
                plot=plot,
                crop=crop,
                area_m2=own_areas.get(crop, plot.area_m2),
                has_own_area=crop in own_areas,
                is_area_approximate=crop not in own_areas and crop_count > 1,
                whole_plot_share=share,
                watered_week_parts=group.watered_week_parts + (shared_week_parts if share else []),
                sums=add_share(group.sums, shared_sums=shared_sums, share=share),
            )
        )
    week_parts = [part for group in groups for part in group.watered_week_parts]
    return PlotSummary(plot, plantings, week_parts, add_sums(group.sums for group in groups))


def summarize_plots(
    plots: Mapping[UUID, PlotRow], *, groups: Iterable[ActivityGroup], period: Period
) -> list[PlotSummary]:
    """Return a summary for each of plots that has activities in groups."""
    groups_by_plot_id = defaultdict(list)
    for group in groups:
        groups_by_plot_id[group.plot_id].append(group)
    return [
        summarize_plot(plot, groups=groups_by_plot_id[plot_id], period=period)
        for plot_id, plot in plots.items()
        if plot_id in groups_by_plot_id
    ]


def group_plantings_by_crop(summaries: Iterable[PlotSummary]) -> dict[str, list[Planting]]:
    plantings_by_crop: dict[str, list[Planting]] = {}
    for summary in summaries:
        for planting in summary.plantings:
            plantings_by_crop.setdefault(planting.crop, []).append(planting)
    return plantings_by_crop


def filter_counted_in_area(items: Sequence[ItemT]) -> Sequence[ItemT]:
    """Return the harvested items or, before any harvest, all items."""
    return [item for item in items if item.sums.harvest_kg] or items


def filter_counted_in_water_area(items: Sequence[ItemT]) -> Sequence[ItemT]:
    """Return the items that are counted in the area or have a watering in liters."""
    if not any(item.sums.harvest_kg for item in items):
        return items
    return [item for item in items if item.sums.harvest_kg or item.sums.water_l]
