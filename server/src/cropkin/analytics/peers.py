"""Peer medians. No value, id or count of peers leaves this module."""

from collections.abc import Collection
from decimal import Decimal
from typing import NamedTuple

from sqlalchemy import ColumnElement, Numeric, and_, case, cast, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.accounts.models import User
from cropkin.analytics.formulas import MIN_PEER_COUNT, calculate_difference_percent
from cropkin.analytics.models import PeerSnapshot
from cropkin.analytics.peer_snapshots import refresh_snapshots
from cropkin.analytics.periods import Period
from cropkin.analytics.schemas.figures import Figures
from cropkin.analytics.schemas.insights import (
    Comparison,
    ComparisonMetric,
    ComparisonStatus,
    MetricComparison,
)
from cropkin.catalog.service import normalize_name


class PeerMedians(NamedTuple):
    yield_kg_per_m2: Decimal | None = None
    cost_per_kg_eur: Decimal | None = None
    water_l_per_m2: Decimal | None = None


def build_median_column(values: ColumnElement[float]) -> ColumnElement[Decimal]:
    median = cast(func.percentile_cont(0.5).within_group(values), Numeric[Decimal]())
    return case((func.count(values) >= MIN_PEER_COUNT, median))


async def fetch_peer_medians(
    session: AsyncSession, *, user: User, crops: Collection[str], period: Period
) -> dict[str, PeerMedians]:
    """Return an entry for each of crops. A user who opted out gets no median."""
    if not (crops and user.peer_comparison_opt_in and user.region_code):
        return dict.fromkeys(crops, PeerMedians())
    is_peer = and_(
        User.region_code == user.region_code,
        User.skill_level == user.skill_level,
        User.peer_comparison_opt_in,
        User.deletion_requested_at.is_(None),
        User.id != user.id,
    )
    lock_name = f"peer_snapshots:{user.region_code}:{user.skill_level}"
    await refresh_snapshots(session, is_peer=is_peer, lock_name=lock_name, period=period)

    entries = (
        select(
            func.unnest(PeerSnapshot.normalized_crops).label("crop"),
            func.unnest(PeerSnapshot.yields_kg_per_m2).label("yield_kg_per_m2"),
            func.unnest(PeerSnapshot.costs_per_kg_eur).label("cost_per_kg_eur"),
            func.unnest(PeerSnapshot.water_uses_l_per_m2).label("water_l_per_m2"),
        )
        .join_from(PeerSnapshot, User)
        .where(is_peer, PeerSnapshot.period_starts_at == period.starts_at)
        .subquery()
    )
    median_columns = [build_median_column(entries.c[name]) for name in PeerMedians._fields]
    result = await session.execute(
        select(entries.c.crop, *median_columns)
        .where(entries.c.crop.in_([normalize_name(crop) for crop in crops]))
        .group_by(entries.c.crop)
    )
    medians = {normalized_crop: PeerMedians(*values) for normalized_crop, *values in result}
    return {crop: medians.get(normalize_name(crop), PeerMedians()) for crop in crops}


def get_comparison_status(user: User, *, has_median: bool) -> ComparisonStatus:
    if not user.peer_comparison_opt_in:
        return ComparisonStatus.OPTED_OUT
    return ComparisonStatus.OK if has_median else ComparisonStatus.TOO_FEW_PEERS


def build_comparison(*, user: User, figures: Figures, medians: PeerMedians) -> Comparison:
    values_and_medians = {
        ComparisonMetric.YIELD: (figures.yield_kg_per_m2, medians.yield_kg_per_m2),
        ComparisonMetric.COST: (figures.cost_per_kg_eur, medians.cost_per_kg_eur),
        ComparisonMetric.WATER: (figures.water_l_per_m2, medians.water_l_per_m2),
    }
    return Comparison(
        status=get_comparison_status(user, has_median=medians != PeerMedians()),
        median_yield_kg_per_m2=medians.yield_kg_per_m2,
        median_cost_per_kg_eur=medians.cost_per_kg_eur,
        median_water_l_per_m2=medians.water_l_per_m2,
        metrics=[
            MetricComparison(
                metric=metric,
                status=get_comparison_status(user, has_median=median is not None),
                value=value,
                median=median,
                difference_percent=calculate_difference_percent(value=value, reference=median),
            )
            for metric, (value, median) in values_and_medians.items()
        ],
    )
