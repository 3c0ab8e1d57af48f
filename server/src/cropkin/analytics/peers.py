"""Peer medians. No value, id or count of peers leaves this module."""

from collections.abc import Collection, Mapping, Sequence
from decimal import Decimal
from functools import cache

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Executable,
    Numeric,
    Text,
    bindparam,
    case,
    cast,
    func,
    select,
)
from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.accounts.models import User
from cropkin.analytics.formulas import MIN_PEER_COUNT, calculate_difference_percent
from cropkin.analytics.models import PeerSnapshot
from cropkin.analytics.peer_snapshots import (
    IS_PEER,
    IS_SNAPSHOT_OF_PERIOD,
    PeerGroup,
    build_peer_parameters,
    refresh_snapshots,
)
from cropkin.analytics.periods import Period
from cropkin.analytics.schemas.figures import CropFigures
from cropkin.analytics.schemas.insights import (
    Comparison,
    ComparisonMetric,
    ComparisonStatus,
    MetricComparison,
)
from cropkin.catalog.service import normalize_name

# Maps (crop, metric) to its median. A pair with too few peers is absent.
PeerMedians = Mapping[tuple[str, ComparisonMetric], Decimal]

SNAPSHOT_COLUMNS = {
    ComparisonMetric.YIELD: PeerSnapshot.yields_kg_per_m2,
    ComparisonMetric.COST: PeerSnapshot.costs_per_kg_eur,
    ComparisonMetric.WATER: PeerSnapshot.water_uses_l_per_m2,
}


def build_median_column(values: ColumnElement[float]) -> ColumnElement[Decimal]:
    median = cast(func.percentile_cont(0.5).within_group(values), Numeric[Decimal]())
    return case((func.count(values) >= MIN_PEER_COUNT, median))


@cache
def select_medians(metrics: tuple[ComparisonMetric, ...]) -> Executable:
    entries = (
        select(
            func.unnest(PeerSnapshot.normalized_crops).label("crop"),
            *(func.unnest(SNAPSHOT_COLUMNS[metric]).label(metric.value) for metric in metrics),
        )
        .join_from(PeerSnapshot, User)
        .where(IS_PEER, IS_SNAPSHOT_OF_PERIOD)
        .subquery()
    )
    requested_crops = select(func.unnest(bindparam("crops", type_=ARRAY(Text))))
    return (
        select(
            entries.c.crop, *(build_median_column(entries.c[metric.value]) for metric in metrics)
        )
        .where(entries.c.crop.in_(requested_crops))
        .group_by(entries.c.crop)
    )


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
    result = await session.execute(
        select_medians(tuple(metrics)),
        {**build_peer_parameters(group, period=period), "crops": list(crops_by_normalized_name)},
    )
    return {
        (crops_by_normalized_name[normalized_name], metric): median
        for normalized_name, *medians in result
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
