"""The quantities that badges measure, each an SQL aggregate over a user's activities."""

from decimal import Decimal
from enum import StrEnum
from functools import lru_cache
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, Executable, bindparam, case, exists, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from cropkin.activities.models import Activity, ActivityType
from cropkin.analytics.models import HAS_COSTS
from cropkin.analytics.sums import IS_FERTILIZING, IS_HARVEST, QUANTITY_KG
from cropkin.gamification.models import HAS_PHOTOS


class BadgeMetric(StrEnum):
    ACTIVITY_COUNT = "activity_count"
    SOWING_COUNT = "sowing_count"
    HARVEST_COUNT = "harvest_count"
    WATERING_COUNT = "watering_count"
    MAINTENANCE_COUNT = "maintenance_count"
    COMPOST_COUNT = "compost_count"
    COST_COUNT = "cost_count"
    PHOTO_COUNT = "photo_count"
    SHARED_COUNT = "shared_count"
    CROP_COUNT = "crop_count"
    HARVEST_KG = "harvest_kg"
    LABOR_HOURS = "labor_hours"


class MetricDefinition(NamedTuple):
    # Matches the activities that count.
    condition: ColumnElement[bool]
    aggregate: ColumnElement[int] | ColumnElement[Decimal] = func.count()
    # False for a matching activity that cannot have raised the value.
    can_increase: ColumnElement[bool] = true()


OtherActivity = aliased(Activity)
CROP_ACTIVITY_TYPES = [ActivityType.SOWING, ActivityType.HARVEST]
IS_FIRST_OF_CROP = ~exists().where(
    OtherActivity.owner_id == Activity.owner_id,
    OtherActivity.crop == Activity.crop,
    OtherActivity.type.in_(CROP_ACTIVITY_TYPES),
    OtherActivity.at < Activity.at,
)

METRIC_DEFINITIONS = {
    BadgeMetric.ACTIVITY_COUNT: MetricDefinition(true()),
    BadgeMetric.SOWING_COUNT: MetricDefinition(Activity.type == ActivityType.SOWING),
    BadgeMetric.HARVEST_COUNT: MetricDefinition(IS_HARVEST),
    BadgeMetric.WATERING_COUNT: MetricDefinition(Activity.type == ActivityType.WATERING),
    BadgeMetric.MAINTENANCE_COUNT: MetricDefinition(Activity.type == ActivityType.MAINTENANCE),
    BadgeMetric.COMPOST_COUNT: MetricDefinition(IS_FERTILIZING & Activity.is_compost),
    BadgeMetric.COST_COUNT: MetricDefinition(HAS_COSTS),
    BadgeMetric.PHOTO_COUNT: MetricDefinition(HAS_PHOTOS),
    BadgeMetric.SHARED_COUNT: MetricDefinition(Activity.shared == true()),
    BadgeMetric.CROP_COUNT: MetricDefinition(
        Activity.type.in_(CROP_ACTIVITY_TYPES),
        func.count(Activity.crop.distinct()),
        can_increase=IS_FIRST_OF_CROP,
    ),
    BadgeMetric.HARVEST_KG: MetricDefinition(IS_HARVEST, func.sum(QUANTITY_KG)),
    BadgeMetric.LABOR_HOURS: MetricDefinition(
        Activity.labor_min > 0, func.sum(Activity.labor_min) // 60
    ),
}


@lru_cache(maxsize=256)
def build_metrics_statement(metrics: frozenset[BadgeMetric], *, has_activity: bool) -> Executable:
    columns = []
    for metric in sorted(metrics):
        condition, aggregate, can_increase = METRIC_DEFINITIONS[metric]
        total = (
            select(aggregate)
            .where(Activity.owner_id == bindparam("user_id"), condition)
            .correlate(None)
            .scalar_subquery()
        )
        # PostgreSQL runs the subquery only when its CASE branch is taken.
        column = case((condition & can_increase, total)) if has_activity else total
        columns.append(column.label(metric.value))
    statement = select(*columns)
    return statement.where(Activity.id == bindparam("activity_id")) if has_activity else statement


async def measure_metrics(
    session: AsyncSession,
    *,
    user_id: UUID,
    metrics: frozenset[BadgeMetric],
    activity_id: UUID | None = None,
) -> dict[BadgeMetric, Decimal]:
    """With activity_id, the metrics which that activity cannot have raised are skipped, as 0."""
    if not metrics:
        return {}
    result = await session.execute(
        build_metrics_statement(metrics, has_activity=activity_id is not None),
        {"user_id": user_id, "activity_id": activity_id},
    )
    row = result.mappings().one()
    return {metric: Decimal(row[metric.value] or 0) for metric in metrics}
