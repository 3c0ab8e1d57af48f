"""Peer medians. No value, id or count of peers leaves this module."""

from collections.abc import Collection, Mapping, Sequence
from decimal import Decimal
from functools import cache
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Numeric,
    Select,
    case,
    cast,
    func,
    select,
    true,
)
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from cropkin.accounts.models import User
from cropkin.analytics.formulas import MIN_PEER_COUNT, calculate_difference_percent
from cropkin.analytics.models import PeerCrop
from cropkin.analytics.peer_snapshots import (
    CALLER_ID,
    GROUP_KEY,
    PERIOD_STARTS_AT,
    PeerGroup,
    build_peer_parameters,
    refresh_snapshots,
)
from cropkin.analytics.periods import Period
from cropkin.analytics.references import REQUESTED_CROPS
from cropkin.analytics.schemas.figures import CropFigures
from cropkin.analytics.schemas.peers import (
    Comparison,
    ComparisonMetric,
    ComparisonStatus,
    MetricComparison,
)
from cropkin.catalog.service import normalize_name
from cropkin.core.database import fetch_rows

# Maps (crop, metric) to its median. A pair with too few peers is absent.
PeerMedians = Mapping[tuple[str, ComparisonMetric], Decimal]

METRIC_COLUMNS = {
    ComparisonMetric.YIELD: PeerCrop.yield_kg_per_m2,
    ComparisonMetric.COST: PeerCrop.cost_per_kg_eur,
    ComparisonMetric.WATER: PeerCrop.water_l_per_m2,
}


def build_median_column(values: InstrumentedAttribute[float | None]) -> ColumnElement[Decimal]:
    median = cast(func.percentile_cont(0.5).within_group(values), Numeric[Decimal]())
    return case((func.count(values) >= MIN_PEER_COUNT, median))


@cache
def select_medians(metrics: tuple[ComparisonMetric, ...]) -> Select[*tuple[Any, ...]]:
    medians = (
        select(*(build_median_column(METRIC_COLUMNS[metric]) for metric in metrics))
        .where(
            PeerCrop.normalized_crop == REQUESTED_CROPS.c.crop,
            PeerCrop.group_key == GROUP_KEY,
            PeerCrop.period_starts_at == PERIOD_STARTS_AT,
            PeerCrop.user_id.is_distinct_from(CALLER_ID),
        )
        .lateral()
    )
    return select(REQUESTED_CROPS.c.crop, medians).join_from(REQUESTED_CROPS, medians, true())


async def fetch_peer_medians(
    session: AsyncSession,
    *,
    user: User,
    crops: Collection[str],
    metrics: Sequence[ComparisonMetric],
    period: Period,
) -> PeerMedians:
    """A user who opted out gets no median."""
    if not (crops and user.peer_comparison_opt_in and user.region_code):
        return {}
    group = PeerGroup(user.region_code, user.skill_level, caller_id=user.id)
    await refresh_snapshots(session, group=group, period=period)
    crops_by_normalized_name = {normalize_name(crop): crop for crop in crops}
    rows = await fetch_rows(
        session,
        select_medians(tuple(metrics)),
        {**build_peer_parameters(group, period=period), "crops": list(crops_by_normalized_name)},
    )
    return {
        (crops_by_normalized_name[normalized_name], metric): median
        for normalized_name, *medians in rows
        for metric, median in zip(metrics, medians, strict=True)
        if median is not None
    }


def get_comparison_status(user: User, *, has_median: bool) -> ComparisonStatus:
    if not user.peer_comparison_opt_in:
        return ComparisonStatus.OPTED_OUT
    return ComparisonStatus.OK if has_median else ComparisonStatus.TOO_FEW_PEERS


def build_comparison(*, user: User, figures: CropFigures, medians: PeerMedians) -> Comparison:
    values = {
        ComparisonMetric.YIELD: figures.yield_kg_per_m2,
        ComparisonMetric.COST: figures.cost_per_kg_eur,
        ComparisonMetric.WATER: figures.water_l_per_m2,
    }
    crop_medians = {metric: medians.get((figures.crop, metric)) for metric in values}
    return Comparison(
        status=get_comparison_status(user, has_median=any(crop_medians.values())),
        median_yield_kg_per_m2=crop_medians[ComparisonMetric.YIELD],
        median_cost_per_kg_eur=crop_medians[ComparisonMetric.COST],
        median_water_l_per_m2=crop_medians[ComparisonMetric.WATER],
        metrics=[
            MetricComparison(
                metric=metric,
                status=get_comparison_status(user, has_median=median is not None),
                value=values[metric],
                median=median,
                difference_percent=calculate_difference_percent(
                    value=values[metric], reference=median
                ),
            )
            for metric, median in crop_medians.items()
        ],
    )
