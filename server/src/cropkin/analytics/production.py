"""The inputs and outputs of a crop, a plot, a variety or a whole account on its area."""

from collections.abc import Mapping, Sequence
from decimal import Decimal
from typing import NamedTuple

from cropkin.analytics.formulas import ZERO, calculate_ratio
from cropkin.analytics.plantings import (
    Planting,
    PlotSummary,
    filter_counted_in_area,
    filter_counted_in_water_area,
    group_plantings_by_crop,
)
from cropkin.analytics.sums import Sums, add_sums


class Production(NamedTuple):
    # sums exceeds the total of sums_by_crop by the whole-plot activities that have no shares.
    sums: Sums
    sums_by_crop: Mapping[str, Sums]
    area_m2: Decimal
    # area_m2 plus the area that is watered but not harvested.
    water_area_m2: Decimal
    is_area_approximate: bool = False
    is_water_area_approximate: bool = False

    @property
    def has_costs(self) -> bool:
        return self.sums.cost_eur > 0

    @property
    def logged_cost_eur(self) -> Decimal | None:
        return self.sums.cost_eur if self.has_costs else None

    @property
    def cost_per_kg_eur(self) -> Decimal | None:
        return calculate_ratio(self.logged_cost_eur, self.sums.harvest_kg)

    @property
    def yield_kg_per_m2(self) -> Decimal | None:
        return self.divide_by_area(self.sums.harvest_kg)

    @property
    def water_l_per_m2(self) -> Decimal | None:
        return calculate_ratio(self.sums.water_l or None, self.water_area_m2)

    def divide_by_area(self, quantity: Decimal) -> Decimal | None:
        """Return None when quantity is 0, which means that none was logged."""
        return calculate_ratio(quantity or None, self.area_m2)


def combine_plantings(plantings: Sequence[Planting]) -> Production:
    """All plantings must be of the same crop."""
    sums = add_sums(planting.sums for planting in plantings)
    area_plantings = filter_counted_in_area(plantings)
    water_plantings = filter_counted_in_water_area(plantings)
    return Production(
        sums=sums,
        sums_by_crop={plantings[0].crop: sums} if plantings else {},
        area_m2=sum((planting.area_m2 for planting in area_plantings), ZERO),
        water_area_m2=sum((planting.area_m2 for planting in water_plantings), ZERO),
        is_area_approximate=any(planting.is_area_approximate for planting in area_plantings),
        is_water_area_approximate=any(planting.is_area_approximate for planting in water_plantings),
    )


def combine_plots(summaries: Sequence[PlotSummary]) -> Production:
    water_summaries = filter_counted_in_water_area(summaries)
    return Production(
        sums=add_sums(summary.sums for summary in summaries),
        sums_by_crop={
            crop: add_sums(planting.sums for planting in plantings)
            for crop, plantings in group_plantings_by_crop(summaries).items()
        },
        area_m2=sum((summary.plot.area_m2 for summary in filter_counted_in_area(summaries)), ZERO),
        water_area_m2=sum((summary.plot.area_m2 for summary in water_summaries), ZERO),
    )


def combine_productions(productions: Sequence[Production], *, crop: str) -> Production:
    """Pool the productions of crop. Every area counts, with or without a harvest."""
    sums = add_sums(production.sums for production in productions)
    return Production(
        sums=sums,
        sums_by_crop={crop: sums},
        area_m2=sum((production.area_m2 for production in productions), ZERO),
        water_area_m2=sum((production.water_area_m2 for production in productions), ZERO),
        is_area_approximate=any(production.is_area_approximate for production in productions),
        is_water_area_approximate=any(item.is_water_area_approximate for item in productions),
    )
