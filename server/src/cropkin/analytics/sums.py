"""Additive values of activities, and the SQL aggregates that compute them."""

import operator
from collections.abc import Iterable, Sequence
from decimal import Decimal
from enum import StrEnum
from typing import NamedTuple

from sqlalchemy import ColumnElement, case, func, literal_column

from cropkin.activities.models import Activity, ActivityType, QuantityUnit
from cropkin.analytics.formulas import ZERO
from cropkin.analytics.models import HAS_COSTS

SumColumns = Sequence[ColumnElement[Decimal | None] | ColumnElement[Decimal] | ColumnElement[int]]


class Sums(NamedTuple):
    """A share of a whole-plot activity makes the counts fractional too."""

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


ZERO_SUMS = Sums()


def add_sums(items: Iterable[Sums]) -> Sums:
    iterator = iter(items)
    total = next(iterator, ZERO_SUMS)
    for item in iterator:
        total = Sums._make(map(operator.add, total, item))
    return total


def add_share(sums: Sums, *, shared_sums: Sums, share: Decimal) -> Sums:
    pairs = zip(sums, shared_sums, strict=True)
    return Sums._make([own + shared * share if shared else own for own, shared in pairs])


def parse_sums(values: Iterable[Decimal | int | None]) -> Sums:
    """Read the leading fields of Sums from the matching SUM_COLUMNS of a row."""
    return Sums(*[Decimal(value) if value else ZERO for value in values])


def inline_constant(value: StrEnum) -> ColumnElement[str]:
    """Unlike a bound parameter, a constant is not looked up again for every row."""
    return literal_column(f"'{value}'")


IS_HARVEST = Activity.type == inline_constant(ActivityType.HARVEST)
IS_FERTILIZING = Activity.type == inline_constant(ActivityType.FERTILIZING)
IS_FERTILIZER_INPUT = IS_FERTILIZING & ~Activity.is_compost
IS_TREATMENT = Activity.type == inline_constant(ActivityType.TREATMENT)
IS_MEASURED = Activity.quantity.is_not(None) & (Activity.unit != inline_constant(QuantityUnit.UNIT))
IS_WATERING_IN_LITERS = (
    (Activity.type == inline_constant(ActivityType.WATERING))
    & (Activity.unit == inline_constant(QuantityUnit.LITER))
    & Activity.quantity.is_not(None)
)
# 1 L of a product counts as 1 kg.
QUANTITY_KG = case(
    (Activity.unit == inline_constant(QuantityUnit.GRAM), Activity.quantity * Decimal("0.001")),
    else_=Activity.quantity,
)

# In the order of the fields of Sums. They read only columns of ix_activities_analytics.
HARVEST_AND_COST_COLUMNS: SumColumns = (
    func.sum(QUANTITY_KG).filter(IS_HARVEST),
    func.sum(QUANTITY_KG).filter(IS_HARVEST, Activity.sale_price_per_kg_eur.is_not(None)),
    func.sum(QUANTITY_KG * Activity.sale_price_per_kg_eur).filter(IS_HARVEST),
    func.sum(Activity.cost_eur).filter(HAS_COSTS),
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
