"""The figures of each month of a period, and its labor by activity type."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from datetime import datetime
from decimal import Decimal
from typing import NamedTuple

from sqlalchemy import case, select
from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.activities.models import Activity, ActivityType
from cropkin.analytics.activity_groups import (
    FILTER_CROP,
    HASH_ONLY_KEY,
    MATCHES_CROP,
    MATCHES_FILTER,
    WHOLE_PLOT_KEY,
    build_interval_index,
)
from cropkin.analytics.figures import build_savings_operands, calculate_main_figures
from cropkin.analytics.formulas import (
    ZERO,
    calculate_shares,
    calculate_water_saved,
    sort_amounts_descending,
)
from cropkin.analytics.production import Production
from cropkin.analytics.references import CropReferences
from cropkin.analytics.reports import Report
from cropkin.analytics.schemas.figures import Figures, MonthFigures, TypeLabor
from cropkin.analytics.sums import (
    IS_HARVEST,
    SUM_COLUMNS,
    ZERO_SUMS,
    Sums,
    add_share,
    add_sums,
    parse_sums,
)
from cropkin.analytics.valuation import calculate_profit
from cropkin.analytics.water import WaterBalance, split_baseline_by_month
from cropkin.core.database import fetch_rows

CHART_KEYS = (
    build_interval_index("month_starts"),
    Activity.type,
    # Only a harvest needs its crop, for a price and a baseline.
    case((IS_HARVEST, Activity.crop)),
    # Only the charts of one crop take shares.
    case((FILTER_CROP.is_not(None), WHOLE_PLOT_KEY)),
)
SELECT_CHART_SUMS = (
    select(*CHART_KEYS, *SUM_COLUMNS)
    .where(MATCHES_FILTER, MATCHES_CROP)
    .group_by(*CHART_KEYS, HASH_ONLY_KEY)
)


class Charts(NamedTuple):
    months: list[MonthFigures]
    labor_by_type: list[TypeLabor]


def build_month_figures(
    production: Production,
    *,
    month_start: datetime,
    references: CropReferences,
    baseline_water_l: Decimal | None,
) -> MonthFigures:
    water_saved_l = None
    if production.sums.water_l and baseline_water_l is not None:
        water_saved_l = calculate_water_saved(
            baseline_water_l=baseline_water_l, water_l=production.sums.water_l
        )
    fields = calculate_main_figures(
        production,
        profit=calculate_profit(production, references=references),
        savings=build_savings_operands(production, references=references),
        water_saved_l=water_saved_l,
    )
    return MonthFigures(month=f"{month_start:%Y-%m}", **fields)


def build_type_labor(labor_by_type: Mapping[str, Decimal]) -> list[TypeLabor]:
    shares = calculate_shares(labor_by_type)
    return [
        TypeLabor(type=ActivityType(key), labor_min=labor_min, share_percent=shares[key] * 100)
        for key, labor_min in sort_amounts_descending(labor_by_type)
        if labor_min
    ]


async def fetch_charts(
    session: AsyncSession,
    *,
    report: Report,
    figures: Figures,
    water_balances: Sequence[WaterBalance],
) -> Charts:
    """figures and water_balances are those of the scope's crop or, without one, of the totals."""
    scope = report.scope
    month_starts = scope.period.list_month_starts()
    plantings = report.plantings_by_crop.get(scope.crop, []) if scope.crop else []
    shares = {planting.plot.id: planting.whole_plot_share for planting in plantings}
    rows = await fetch_rows(
        session, SELECT_CHART_SUMS, {**report.activity_filter, "month_starts": month_starts}
    )

    month_sums: dict[int, list[Sums]] = defaultdict(list)
    harvest_sums: dict[int, dict[str, Sums]] = defaultdict(dict)
    labor_by_type: dict[str, Decimal] = defaultdict(Decimal)
    for month_index, activity_type, harvested_crop, whole_plot_id, *values in rows:
        sums = parse_sums(values)
        if whole_plot_id:
            sums = add_share(ZERO_SUMS, shared_sums=sums, share=shares.get(whole_plot_id, ZERO))
        month_sums[month_index].append(sums)
        labor_by_type[activity_type] += sums.labor_min
        # A crop first logged after report was loaded has no reference.
        if harvested_crop in report.references:
            harvest_sums[month_index][harvested_crop] = sums

    has_water_saving = figures.water_saved_l is not None
    baselines_l = split_baseline_by_month(water_balances)
    months = [
        build_month_figures(
            Production(
                add_sums(month_sums[index]),
                harvest_sums[index],
                area_m2=figures.area_m2 or ZERO,
                water_area_m2=figures.water_area_m2,
            ),
            month_start=month_start,
            references=report.references,
            baseline_water_l=baselines_l.get(month_start.month, ZERO) if has_water_saving else None,
        )
        for index, month_start in enumerate(month_starts)
    ]
    return Charts(months, build_type_labor(labor_by_type))
