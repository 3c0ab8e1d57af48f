"""Water use against its baseline, on each plot that has a watering in liters."""

from collections import Counter, defaultdict
from collections.abc import Iterable, Sequence
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from cropkin.analytics.formulas import ZERO, calculate_water_saved
from cropkin.analytics.periods import WeekPart
from cropkin.analytics.plantings import Planting, PlotSummary
from cropkin.analytics.references import CropReferences


class WaterBalance(NamedTuple):
    plot_id: UUID
    plot_name: str
    area_m2: Decimal
    is_area_approximate: bool
    watered_week_parts: list[WeekPart]
    watered_week_count: int
    baseline_water_l_per_m2: Decimal
    is_baseline_estimate: bool
    water_l: Decimal

    @property
    def baseline_water_l(self) -> Decimal:
        return self.baseline_water_l_per_m2 * self.area_m2

    @property
    def water_saved_l(self) -> Decimal | None:
        if self.is_area_approximate:
            return None
        return calculate_water_saved(baseline_water_l=self.baseline_water_l, water_l=self.water_l)


def build_water_balance(
    item: Planting | PlotSummary, *, references: CropReferences, weekly_rate: Decimal
) -> WaterBalance:
    """A plot takes the mean baseline of its crops. A plot without crops takes the default."""
    plantings = [item] if isinstance(item, Planting) else item.plantings
    own_baselines = [
        references[planting.crop].own_water_baseline_l_per_m2 for planting in plantings
    ] or [None]
    week_count = len({part.week_index for part in item.watered_week_parts})
    default_baseline = weekly_rate * week_count
    baselines = [default_baseline if baseline is None else baseline for baseline in own_baselines]
    return WaterBalance(
        plot_id=item.plot.id,
        plot_name=item.plot.name,
        area_m2=item.area_m2 if isinstance(item, Planting) else item.plot.area_m2,
        is_area_approximate=isinstance(item, Planting) and item.is_area_approximate,
        watered_week_parts=item.watered_week_parts,
        watered_week_count=week_count,
        baseline_water_l_per_m2=sum(baselines, ZERO) / len(baselines),
        is_baseline_estimate=None in own_baselines,
        water_l=item.sums.water_l,
    )


def build_water_balances(
    items: Iterable[Planting | PlotSummary], *, references: CropReferences, weekly_rate: Decimal
) -> list[WaterBalance]:
    return [
        build_water_balance(item, references=references, weekly_rate=weekly_rate)
        for item in items
        if item.sums.water_l
    ]


def sum_water_saved(balances: Sequence[WaterBalance]) -> Decimal | None:
    """Return None when balances is empty or holds an approximate area."""
    savings = [balance.water_saved_l for balance in balances]
    if not savings or None in savings:
        return None
    return sum(filter(None, savings), ZERO)


def split_baseline_by_month(balances: Iterable[WaterBalance]) -> dict[int, Decimal]:
    """Each watered week takes an equal part of its baseline, in the month of its first watering."""
    baselines_l: dict[int, Decimal] = defaultdict(Decimal)
    for balance in balances:
        latest_first = sorted(set(balance.watered_week_parts), reverse=True)
        month_by_week = {part.week_index: part.month for part in latest_first}
        weekly_baseline_l = balance.baseline_water_l / balance.watered_week_count
        for month, week_count in Counter(month_by_week.values()).items():
            baselines_l[month] += weekly_baseline_l * week_count
    return baselines_l
