"""The recommendation rules that need no weather forecast."""

from collections.abc import Collection, Iterator, Sequence
from uuid import UUID

from cropkin.analytics.costs import CostBreakdown, build_label_costs
from cropkin.analytics.formulas import calculate_difference_percent, is_above_threshold
from cropkin.analytics.peers import PeerMedians
from cropkin.analytics.reports import Report
from cropkin.analytics.schemas.figures import CropFigures
from cropkin.analytics.schemas.peers import ComparisonMetric
from cropkin.analytics.schemas.recommendations import (
    CostAbovePeers,
    CropWaterAboveBaseline,
    PlotWaterAboveBaseline,
    Recommendation,
)


def find_cost_excesses(
    report: Report,
    *,
    crops: Sequence[CropFigures],
    medians: PeerMedians,
    costs: CostBreakdown,
) -> Iterator[CostAbovePeers]:
    for figures in crops:
        value = figures.cost_per_kg_eur
        median = medians.get((figures.crop, ComparisonMetric.COST))
        if value is None or median is None or not is_above_threshold(value=value, reference=median):
            continue
        plantings = report.plantings_by_crop[figures.crop]
        cost_by_label = costs.sum_crop_costs(figures.crop, plantings=plantings)
        # costs comes from a later query than figures, so a concurrent delete can empty it.
        if largest_cost := next(build_label_costs(cost_by_label), None):
            yield CostAbovePeers(
                code="cost_above_peers",
                crop=figures.crop,
                cost_per_kg_eur=value,
                median_cost_per_kg_eur=median,
                difference_percent=calculate_difference_percent(value=value, reference=median),
                cost_eur=figures.cost_eur,
                largest_cost=largest_cost,
            )


def find_crop_water_excesses(crops: Sequence[CropFigures]) -> Iterator[CropWaterAboveBaseline]:
    for figures in crops:
        water_l, baseline_l = figures.water_l, figures.operands.water.baseline_water_l
        if figures.water_saved_l is None or baseline_l is None:
            continue
        if is_above_threshold(value=water_l, reference=baseline_l):
            yield CropWaterAboveBaseline(
                code="crop_water_above_baseline",
                crop=figures.crop,
                water_l=water_l,
                baseline_water_l=baseline_l,
                is_baseline_estimate=figures.operands.water.is_baseline_estimate,
                difference_percent=calculate_difference_percent(
                    value=water_l, reference=baseline_l
                ),
            )


def find_plot_water_excesses(report: Report) -> Iterator[PlotWaterAboveBaseline]:
    for balance in report.plot_water_balances:
        if is_above_threshold(value=balance.water_l, reference=balance.baseline_water_l):
            yield PlotWaterAboveBaseline(
                code="plot_water_above_baseline",
                plot_id=balance.plot_id,
                plot_name=balance.plot_name,
                water_l=balance.water_l,
                baseline_water_l=balance.baseline_water_l,
                is_baseline_estimate=balance.is_baseline_estimate,
                difference_percent=calculate_difference_percent(
                    value=balance.water_l, reference=balance.baseline_water_l
                ),
            )


def build_recommendations(
    report: Report,
    *,
    crops: Sequence[CropFigures],
    plot_ids: Collection[UUID],
    medians: PeerMedians,
    costs: CostBreakdown,
) -> list[Recommendation]:
    """A plot of plot_ids is flagged for water only when none of its crops is."""
    crop_excesses = list(find_crop_water_excesses(crops))
    unflagged_plot_ids = set(plot_ids) - {
        planting.plot.id
        for excess in crop_excesses
        for planting in report.plantings_by_crop[excess.crop]
    }
    return [
        *find_cost_excesses(report, crops=crops, medians=medians, costs=costs),
        *crop_excesses,
        *(item for item in find_plot_water_excesses(report) if item.plot_id in unflagged_plot_ids),
    ]
