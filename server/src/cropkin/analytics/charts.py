"""The figures of each month of a period, and its labor by activity type."""

from collections import defaultdict
from datetime import datetime
from decimal import Decimal
from typing import NamedTuple

from sqlalchemy import Uuid, case, cast, null, select
from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.activities.models import Activity, ActivityType
from cropkin.analytics.figures import estimate_co2e
from cropkin.analytics.formulas import (
    ZERO,
    calculate_shares,
    round_to_cents,
    sort_amounts_descending,
)
from cropkin.analytics.production import Production
from cropkin.analytics.references import CropReferences
from cropkin.analytics.reports import Report
from cropkin.analytics.schemas.figures import Figures, MonthFigures, TypeLabor
from cropkin.analytics.sums import (
    IS_HARVEST,
    SUM_COLUMNS,
    WHOLE_PLOT_ID,
    Sums,
    add_share,
    add_sums,
    build_interval_index,
    parse_sums,
)
from cropkin.analytics.valuation import calculate_profit

# Only a harvest without a sale price needs its crop, to look up another price.
UNSOLD_CROP = case((IS_HARVEST & Activity.sale_price_per_kg_eur.is_(None), Activity.crop))


class Charts(NamedTuple):
    months: list[MonthFigures]
    labor_by_type: list[TypeLabor]


def build_month_figures(
    production: Production, *, month_start: datetime, references: CropReferences
) -> MonthFigures:
    sums = production.sums
    return MonthFigures(
        month=f"{month_start:%Y-%m}",
        harvest_kg=sums.harvest_kg,
        yield_kg_per_m2=production.yield_kg_per_m2,
        cost_eur=round_to_cents(sums.cost_eur),
        revenue_eur=calculate_profit(production, references=references).revenue_eur,
        water_l=sums.water_l,
        water_l_per_m2=production.water_l_per_m2,
        co2e_kg=estimate_co2e(sums),
        labor_min=sums.labor_min,
    )


def build_type_labor(labor_by_type: dict[str, Decimal]) -> list[TypeLabor]:
    shares = calculate_shares(labor_by_type)
    return [
        TypeLabor(type=ActivityType(key), labor_min=labor_min, share_percent=shares[key] * 100)
        for key, labor_min in sort_amounts_descending(labor_by_type)
        if labor_min
    ]


async def fetch_charts(
    session: AsyncSession, *, report: Report, figures: Figures, crop: str | None = None
) -> Charts:
    """With crop, count only its activities and its share of the whole-plot activities."""
    scope = report.scope
    month_starts = scope.period.list_month_starts()
    conditions = scope.build_crop_conditions(crop) if crop else scope.conditions
    plantings = report.plantings_by_crop.get(crop, []) if crop else []
    shares = {planting.plot.id: planting.whole_plot_share for planting in plantings}
    whole_plot_key = WHOLE_PLOT_ID if crop else cast(null(), Uuid)
    keys = (build_interval_index(month_starts), Activity.type, UNSOLD_CROP, whole_plot_key)
    result = await session.execute(select(*keys, *SUM_COLUMNS).where(*conditions).group_by(*keys))

    month_sums: dict[int, list[Sums]] = defaultdict(list)
    unsold_sums: dict[int, dict[str, Sums]] = defaultdict(dict)
    labor_by_type: dict[str, Decimal] = defaultdict(Decimal)
    for month_index, activity_type, unsold_crop, whole_plot_id, *values in result.all():
        sums = parse_sums(values)
        if whole_plot_id:
            sums = add_share(Sums(), shared_sums=sums, share=shares.get(whole_plot_id, ZERO))
        month_sums[month_index].append(sums)
        labor_by_type[activity_type] += sums.labor_min
        # A crop first logged after report was loaded has no reference.
        if unsold_crop in report.references:
            unsold_sums[month_index][unsold_crop] = sums
    months = [
        build_month_figures(
            Production(
                add_sums(month_sums[index]),
                unsold_sums[index],
                area_m2=figures.area_m2 or ZERO,
                water_area_m2=figures.water_area_m2,
            ),
            month_start=month_start,
            references=report.references,
        )
        for index, month_start in enumerate(month_starts)
    ]
    return Charts(months, build_type_labor(labor_by_type))
