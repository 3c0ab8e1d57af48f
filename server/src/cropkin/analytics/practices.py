"""Rankings by margin, and the best plot or season of a crop beside the rest."""

from collections.abc import Iterable, Mapping, Sequence
from decimal import Decimal
from typing import NamedTuple

from cropkin.analytics.formulas import calculate_ratio, round_to_cents
from cropkin.analytics.plantings import Planting, PlotRow
from cropkin.analytics.production import (
    Production,
    combine_plantings,
    combine_plots,
    combine_productions,
)
from cropkin.analytics.references import CropReferences
from cropkin.analytics.reports import Report
from cropkin.analytics.schemas.practices import (
    PracticeComparison,
    PracticeFigures,
    Practices,
    Ranking,
    RankingEntry,
)
from cropkin.analytics.valuation import Profit, calculate_profit
from cropkin.analytics.varieties import VarietySums, combine_varieties

MAX_RANKING_LENGTH = 20
MIN_COMPARED_COUNT = 2


class Candidate(NamedTuple):
    """A production with whichever of the other fields identify it."""

    production: Production
    crop: str | None = None
    variety: str | None = None
    plot: PlotRow | None = None
    season: int | None = None


def build_ranking_entry(candidate: Candidate, profit: Profit) -> RankingEntry:
    production, plot = candidate.production, candidate.plot
    return RankingEntry(
        crop=candidate.crop,
        variety=candidate.variety,
        plot_id=plot.id if plot else None,
        plot_name=plot.name if plot else None,
        harvest_kg=production.sums.harvest_kg,
        area_m2=production.area_m2,
        is_area_approximate=production.is_area_approximate,
        yield_kg_per_m2=production.yield_kg_per_m2,
        cost_eur=round_to_cents(production.sums.cost_eur),
        has_costs=production.has_costs,
        cost_per_kg_eur=production.cost_per_kg_eur,
        revenue_eur=profit.revenue_eur,
        is_revenue_estimate=profit.is_revenue_estimate,
        margin_eur=profit.margin_eur,
        margin_per_m2_eur=profit.margin_per_m2_eur,
    )


def list_best_indexes(margins: Sequence[Decimal | None]) -> list[int]:
    """Return the indexes of the MAX_RANKING_LENGTH largest margins, largest first."""
    known_margins = {index: margin for index, margin in enumerate(margins) if margin is not None}
    return sorted(known_margins, key=lambda index: -known_margins[index])[:MAX_RANKING_LENGTH]


def build_ranking(candidates: Sequence[Candidate], *, references: CropReferences) -> Ranking:
    profits = [calculate_profit(item.production, references=references) for item in candidates]
    by_margin = list_best_indexes([profit.margin_eur for profit in profits])
    by_margin_per_m2 = list_best_indexes([profit.margin_per_m2_eur for profit in profits])
    entries = {
        index: build_ranking_entry(candidates[index], profits[index])
        for index in {*by_margin, *by_margin_per_m2}
    }
    return Ranking(
        by_margin=[entries[index] for index in by_margin],
        by_margin_per_m2=[entries[index] for index in by_margin_per_m2],
    )


def build_practice_figures(
    production: Production, *, references: CropReferences
) -> PracticeFigures:
    profit = calculate_profit(production, references=references)
    return PracticeFigures(
        area_m2=production.area_m2,
        is_area_approximate=production.is_area_approximate,
        yield_kg_per_m2=production.yield_kg_per_m2,
        margin_per_m2_eur=profit.margin_per_m2_eur,
        is_revenue_estimate=profit.is_revenue_estimate,
        water_l_per_m2=production.water_l_per_m2,
        fertilizer_kg_per_m2=production.divide_by_area(production.sums.fertilizer_kg),
        treatment_kg_per_m2=production.divide_by_area(production.sums.treatment_kg),
        has_compost=production.sums.compost_count > 0,
        labor_min_per_m2=production.divide_by_area(production.sums.labor_min),
        cost_per_m2_eur=calculate_ratio(production.logged_cost_eur, production.area_m2),
    )


def compare_candidates(
    candidates: Iterable[Candidate], *, crop: str, references: CropReferences
) -> PracticeComparison | None:
    """Return None unless MIN_COMPARED_COUNT candidates have a harvest."""

    def calculate_score(candidate: Candidate) -> Decimal:
        """Return the margin per m², or the yield for a crop that has no price."""
        production = candidate.production
        margin = calculate_profit(production, references=references).margin_per_m2_eur
        return production.sums.harvest_kg / production.area_m2 if margin is None else margin

    harvested = [candidate for candidate in candidates if candidate.production.sums.harvest_kg]
    if len(harvested) < MIN_COMPARED_COUNT:
        return None
    best, *others = sorted(harvested, key=calculate_score, reverse=True)
    rest = combine_productions([candidate.production for candidate in others], crop=crop)
    return PracticeComparison(
        crop=crop,
        best_plot_id=best.plot.id if best.plot else None,
        best_plot_name=best.plot.name if best.plot else None,
        best_season=best.season,
        best=build_practice_figures(best.production, references=references),
        rest=build_practice_figures(rest, references=references),
        rest_count=len(others),
    )


def compare_plots(
    plantings: Sequence[Planting], *, crop: str, references: CropReferences
) -> PracticeComparison | None:
    if len(plantings) < MIN_COMPARED_COUNT:
        return None
    candidates = [Candidate(combine_plantings([item]), plot=item.plot) for item in plantings]
    return compare_candidates(candidates, crop=crop, references=references)


def compare_seasons(
    history: Mapping[int, Production], *, crop: str, references: CropReferences
) -> PracticeComparison | None:
    candidates = [Candidate(production, season=season) for season, production in history.items()]
    return compare_candidates(candidates, crop=crop, references=references)


def build_practices(report: Report, *, variety_sums: VarietySums) -> Practices:
    references = report.references
    crop_plantings = sorted(report.plantings_by_crop.items())
    variety_productions = combine_varieties(report.summaries, variety_sums=variety_sums)
    crops = [Candidate(report.productions_by_crop[crop], crop=crop) for crop, _ in crop_plantings]
    plots = [Candidate(combine_plots([item]), plot=item.plot) for item in report.summaries]
    varieties = [
        Candidate(production, crop=crop, variety=variety)
        for (crop, variety), production in variety_productions.items()
    ]
    return Practices(
        crops=build_ranking(crops, references=references),
        plots=build_ranking(plots, references=references),
        varieties=build_ranking(varieties, references=references),
        plot_comparisons=[
            comparison
            for crop, plantings in crop_plantings
            if (comparison := compare_plots(plantings, crop=crop, references=references))
        ],
    )
