"""Figures by month, by cost label and by activity type."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from decimal import Decimal
from typing import Generic, NamedTuple, TypeVar
from uuid import UUID

from sqlalchemy import Numeric, Text, Uuid, case, cast, column, func, null, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.activities.models import Activity, ActivityType
from cropkin.analytics.figures import estimate_co2e
from cropkin.analytics.formulas import ZERO, calculate_shares, round_to_cents
from cropkin.analytics.models import HAS_COSTS
from cropkin.analytics.periods import Period
from cropkin.analytics.plantings import Planting
from cropkin.analytics.production import Production
from cropkin.analytics.references import CropReferences
from cropkin.analytics.schemas.figures import LabelCost, MonthFigures, TypeLabor
from cropkin.analytics.sums import (
    IS_HARVEST,
    SUM_COLUMNS,
    ActivityConditions,
    Sums,
    add_share,
    add_sums,
    build_interval_index,
    parse_sums,
)
from cropkin.analytics.valuation import calculate_profit
from cropkin.catalog.service import normalize_name

KeyT = TypeVar("KeyT")

# Only whole-plot activities are grouped by plot, because a crop's share differs between plots.
WHOLE_PLOT_ID = case((Activity.crop.is_(None), Activity.plot_id))
NO_PLOT_ID = cast(null(), Uuid)


class BreakdownRow(NamedTuple, Generic[KeyT]):
    """crop is None where the query does not group by it. whole_plot_id marks a row to split."""

    key: KeyT
    crop: str | None
    whole_plot_id: UUID | None
    sums: Sums


async def fetch_month_rows(
    session: AsyncSession, *, conditions: ActivityConditions, period: Period, by_plot: bool = False
) -> list[BreakdownRow[int]]:
    """allocate_rows needs by_plot."""
    month_index_column = build_interval_index(period.list_month_starts())
    harvested_crop = case((IS_HARVEST, Activity.crop))
    keys = (month_index_column, harvested_crop, WHOLE_PLOT_ID if by_plot else NO_PLOT_ID)
    result = await session.execute(select(*keys, *SUM_COLUMNS).where(*conditions).group_by(*keys))
    return [
        BreakdownRow(month_index, crop, plot_id, parse_sums(values))
        for month_index, crop, plot_id, *values in result.all()
    ]


async def fetch_cost_rows(
    session: AsyncSession, *, conditions: ActivityConditions
) -> list[BreakdownRow[str]]:
    lines = (
        func.jsonb_to_recordset(Activity.costs)
        .table_valued(column("label", Text), column("amountEur", Numeric))
        .render_derived(with_types=True)
    )
    keys = (lines.c["label"], Activity.crop, WHOLE_PLOT_ID)
    result = await session.execute(
        select(*keys, func.sum(lines.c["amountEur"]))
        .join_from(Activity, lines, true())
        .where(*conditions, HAS_COSTS)
        .group_by(*keys)
    )
    return [
        BreakdownRow(label, crop, plot_id, Sums(cost_eur=cost_eur))
        for label, crop, plot_id, cost_eur in result.all()
    ]


async def fetch_labor_rows(
    session: AsyncSession, *, conditions: ActivityConditions, by_plot: bool = False
) -> list[BreakdownRow[ActivityType]]:
    """allocate_rows needs by_plot."""
    keys = (Activity.type, WHOLE_PLOT_ID if by_plot else NO_PLOT_ID)
    result = await session.execute(
        select(*keys, func.sum(Activity.labor_min))
        .where(*conditions, Activity.labor_min > 0)
        .group_by(*keys)
    )
    return [
        BreakdownRow(activity_type, None, plot_id, Sums(labor_min=Decimal(labor_min)))
        for activity_type, plot_id, labor_min in result.all()
    ]


def allocate_rows(
    rows: Sequence[BreakdownRow[KeyT]], *, crop: str, plantings: Iterable[Planting]
) -> list[BreakdownRow[KeyT]]:
    """Return the rows of crop, and its share of the whole-plot rows."""
    shares = {planting.plot.id: planting.whole_plot_share for planting in plantings}
    crop_rows = []
    for row in rows:
        if row.whole_plot_id is None:
            if row.crop in (crop, None):
                crop_rows.append(row)
        elif share := shares.get(row.whole_plot_id):
            sums = add_share(Sums(), shared_sums=row.sums, share=share)
            crop_rows.append(BreakdownRow(row.key, None, row.whole_plot_id, sums))
    return crop_rows


def build_months(
    rows: Sequence[BreakdownRow[int]],
    *,
    period: Period,
    area_m2: Decimal | None,
    references: CropReferences,
) -> list[MonthFigures]:
    months = []
    for month_index, month_start in enumerate(period.list_month_starts()):
        month_rows = [row for row in rows if row.key == month_index]
        sums = add_sums(row.sums for row in month_rows)
        sums_by_crop = {row.crop: row.sums for row in month_rows if row.crop is not None}
        production = Production(sums, sums_by_crop, area_m2 or ZERO)
        months.append(
            MonthFigures(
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
        )
    return months


def build_label_costs(rows: Iterable[BreakdownRow[str]]) -> list[LabelCost]:
    """Merge the spellings of a label under the costliest one, and sort by descending cost."""
    cost_by_spelling: dict[str, Decimal] = defaultdict(Decimal)
    for row in rows:
        cost_by_spelling[row.key] += row.sums.cost_eur
    labels: dict[str, str] = {}
    cost_by_label: dict[str, Decimal] = defaultdict(Decimal)
    for spelling, cost_eur in sort_descending(cost_by_spelling):
        cost_by_label[labels.setdefault(normalize_name(spelling), spelling)] += cost_eur
    shares = calculate_shares(cost_by_label)
    return [
        LabelCost(label=label, cost_eur=round_to_cents(cost_eur), share_percent=shares[label] * 100)
        for label, cost_eur in sort_descending(cost_by_label)
        if cost_eur
    ]


def build_type_labor(rows: Iterable[BreakdownRow[ActivityType]]) -> list[TypeLabor]:
    labor_by_type: dict[str, Decimal] = defaultdict(Decimal)
    for row in rows:
        labor_by_type[row.key] += row.sums.labor_min
    shares = calculate_shares(labor_by_type)
    return [
        TypeLabor(type=ActivityType(key), labor_min=labor_min, share_percent=shares[key] * 100)
        for key, labor_min in sort_descending(labor_by_type)
    ]


def sort_descending(amounts: dict[str, Decimal]) -> list[tuple[str, Decimal]]:
    return sorted(amounts.items(), key=lambda item: (-item[1], item[0]))
