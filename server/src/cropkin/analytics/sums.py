"""Sums of activities per plot and crop, aggregated in SQL."""

import operator
from collections.abc import Iterable, Sequence
from datetime import datetime
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    DateTime,
    Integer,
    case,
    func,
    literal,
    null,
    select,
)
from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.activities.models import Activity, ActivityType, QuantityUnit
from cropkin.analytics.formulas import ZERO
from cropkin.analytics.periods import Period

TIMESTAMP_ARRAY = ARRAY(DateTime(timezone=True))

ActivityConditions = Sequence[ColumnElement[bool]]
SumColumns = Sequence[ColumnElement[Decimal | None] | ColumnElement[Decimal] | ColumnElement[int]]


class Sums(NamedTuple):
    """Additive values. A share of a whole-plot activity makes the counts fractional too."""

    harvest_kg: Decimal = ZERO
    sold_kg: Decimal = ZERO
    sales_eur: Decimal = ZERO
    cost_eur: Decimal = ZERO
    water_l: Decimal = ZERO
    fertilizer_kg: Decimal = ZERO
    treatment_kg: Decimal = ZERO
    labor_min: Decimal = ZERO
    compost_count: Decimal = ZERO
    unmeasured_input_count: Decimal = ZERO


class ActivityGroup(NamedTuple):
    """The activities of one crop on one plot. crop is None for whole-plot activities."""

    plot_id: UUID
    crop: str | None
    last_at: datetime
    watered_week_indexes: frozenset[int]
    sums: Sums


def add_sums(items: Iterable[Sums]) -> Sums:
    iterator = iter(items)
    total = next(iterator, Sums())
    for item in iterator:
        total = Sums._make(map(operator.add, total, item))
    return total


def add_share(sums: Sums, *, shared_sums: Sums, share: Decimal) -> Sums:
    pairs = zip(sums, shared_sums, strict=True)
    return Sums._make([own + shared * share if shared else own for own, shared in pairs])


def parse_sums(values: Iterable[Decimal | int | None]) -> Sums:
    """Read the leading fields of Sums from the matching SUM_COLUMNS of a row."""
    return Sums(*[Decimal(value) if value else ZERO for value in values])


IS_HARVEST = Activity.type == ActivityType.HARVEST
IS_FERTILIZING = Activity.type == ActivityType.FERTILIZING
IS_FERTILIZER_INPUT = IS_FERTILIZING & ~Activity.is_compost
IS_TREATMENT = Activity.type == ActivityType.TREATMENT
IS_MEASURED = Activity.quantity.is_not(None) & (Activity.unit != QuantityUnit.UNIT)
IS_WATERING_IN_LITERS = (
    (Activity.type == ActivityType.WATERING)
    & (Activity.unit == QuantityUnit.LITER)
    & Activity.quantity.is_not(None)
)
# A grouping key that separates whole-plot activities by plot, since their shares differ.
WHOLE_PLOT_ID = case((Activity.crop.is_(None), Activity.plot_id))
# 1 L of a product counts as 1 kg.
QUANTITY_KG = case(
    (Activity.unit == QuantityUnit.GRAM, Activity.quantity * Decimal("0.001")),
    else_=Activity.quantity,
)

# In the order of the fields of Sums. They read only columns of ix_activities_analytics.
HARVEST_AND_COST_COLUMNS: SumColumns = (
    func.sum(QUANTITY_KG).filter(IS_HARVEST),
    func.sum(QUANTITY_KG).filter(IS_HARVEST, Activity.sale_price_per_kg_eur.is_not(None)),
    func.sum(QUANTITY_KG * Activity.sale_price_per_kg_eur).filter(IS_HARVEST),
    func.sum(Activity.cost_eur),
)
SUM_COLUMNS: SumColumns = (
    *HARVEST_AND_COST_COLUMNS,
    func.sum(Activity.quantity).filter(IS_WATERING_IN_LITERS),
    func.sum(QUANTITY_KG).filter(IS_FERTILIZER_INPUT, IS_MEASURED),
    func.sum(QUANTITY_KG).filter(IS_TREATMENT, IS_MEASURED),
    func.sum(Activity.labor_min),
    func.count().filter(IS_FERTILIZING, Activity.is_compost),
    func.count().filter(IS_FERTILIZER_INPUT | IS_TREATMENT, ~IS_MEASURED),
)


def build_interval_index(interval_starts: Sequence[datetime]) -> ColumnElement[int]:
    """Build the index of the interval that holds Activity.at, which is -1 before the first."""
    return (
        func.width_bucket(Activity.at, literal(interval_starts, TIMESTAMP_ARRAY), type_=Integer) - 1
    )


def build_period_conditions(period: Period) -> ActivityConditions:
    return [Activity.at >= period.starts_at, Activity.at < period.ends_before]


async def fetch_activity_groups(
    session: AsyncSession,
    *,
    conditions: ActivityConditions,
    week_starts: Sequence[datetime] = (),
    season_starts: Sequence[datetime] = (),
) -> list[ActivityGroup]:
    """week_starts fills watered_week_indexes, and season_starts splits the groups by season."""
    week_indexes = (
        func.array_agg(build_interval_index(week_starts)).filter(IS_WATERING_IN_LITERS)
        if week_starts
        else null()
    )
    statement = (
        select(Activity.plot_id, Activity.crop, func.max(Activity.at), week_indexes, *SUM_COLUMNS)
        .where(*conditions)
        .group_by(Activity.plot_id, Activity.crop)
    )
    if season_starts:
        statement = statement.group_by(build_interval_index(season_starts))
    rows = (await session.execute(statement)).all()
    return [
        ActivityGroup(plot_id, crop, last_at, frozenset(weeks or ()), parse_sums(values))
        for plot_id, crop, last_at, weeks, *values in rows
    ]
