"""The areas of one crop: those in use, and those that the grower can set."""

from cropkin.analytics.plantings import Planting, filter_counted_in_area
from cropkin.analytics.schemas.responses import CropPlotArea, PlotSeason


def build_crop_plot_areas(plantings: list[Planting]) -> list[CropPlotArea]:
    counted_plot_ids = {planting.plot.id for planting in filter_counted_in_area(plantings)}
    return [
        CropPlotArea(
            plot_id=planting.plot.id,
            plot_name=planting.plot.name,
            area_m2=planting.area_m2,
            harvest_kg=planting.sums.harvest_kg,
            plot_area_m2=planting.plot.area_m2,
            has_own_area=planting.has_own_area,
            is_area_approximate=planting.is_area_approximate,
            is_counted=planting.plot.id in counted_plot_ids,
            whole_plot_share_percent=planting.whole_plot_share * 100,
        )
        for planting in plantings
    ]


def list_area_seasons(
    plantings_by_season: dict[int, list[Planting]], *, period_seasons: range
) -> list[PlotSeason]:
    """Outside period_seasons, include each harvest without an own area, which affects the trend."""
    return [
        PlotSeason(plot_id=planting.plot.id, season=season)
        for season, plantings in reversed(plantings_by_season.items())
        for planting in plantings
        if season in period_seasons or (planting.sums.harvest_kg and not planting.has_own_area)
    ]
