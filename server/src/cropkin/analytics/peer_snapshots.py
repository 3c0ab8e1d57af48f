"""Keeps the PeerSnapshot rows current, with the code that computes a grower's own figures."""

from collections import defaultdict
from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    Uuid,
    and_,
    any_,
    bindparam,
    delete,
    func,
    literal,
    or_,
    select,
)
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.accounts.models import IS_ACTIVE_USER, SkillLevel, User
from cropkin.activities.models import Activity
from cropkin.analytics.models import PeerSnapshot
from cropkin.analytics.periods import Period
from cropkin.analytics.plantings import (
    PlotSummary,
    fetch_plots,
    group_plantings_by_crop,
    summarize_plots,
)
from cropkin.analytics.production import combine_plantings
from cropkin.analytics.sums import build_period_conditions, fetch_activity_groups
from cropkin.catalog.service import normalize_name

# Bounds the memory of a refresh and the time for which it blocks the event loop.
REFRESH_BATCH_SIZE = 100

# build_peer_parameters gives the values of the bound parameters.
IS_PEER = and_(
    User.region_code == bindparam("region_code"),
    User.skill_level == bindparam("skill_level"),
    User.peer_comparison_opt_in,
    IS_ACTIVE_USER,
    User.id.is_distinct_from(bindparam("caller_id")),
)
IS_SNAPSHOT_OF_PERIOD = and_(
    PeerSnapshot.region_code == bindparam("region_code"),
    PeerSnapshot.period_starts_at == bindparam("starts_at"),
)
IS_STALE = or_(
    PeerSnapshot.revision != User.last_revision,
    PeerSnapshot.region_code != User.region_code,
)
# Unlike EXISTS, a subquery with LIMIT is never planned as a hash of all users' activities.
FIRST_ACTIVITY_AT = (
    select(Activity.at)
    .where(
        Activity.owner_id == User.id,
        Activity.at >= bindparam("starts_at"),
        Activity.at < bindparam("ends_before"),
    )
    .order_by(Activity.at)
    .limit(1)
    .scalar_subquery()
)
# The peers whose snapshot is stale, or missing although they have an activity in the period.
SELECT_OUTDATED_PEERS = (
    select(User.id, User.last_revision)
    .outerjoin(PeerSnapshot, (PeerSnapshot.user_id == User.id) & IS_SNAPSHOT_OF_PERIOD)
    .where(IS_PEER, func.coalesce(IS_STALE, FIRST_ACTIVITY_AT.is_not(None)))
)


@dataclass(frozen=True)
class PeerGroup:
    region_code: str
    skill_level: SkillLevel
    # The user who is compared with the group, and so is not part of it.
    caller_id: UUID | None = None


def build_peer_parameters(group: PeerGroup, *, period: Period) -> dict[str, object]:
    return {
        "caller_id": group.caller_id,
        "region_code": group.region_code,
        "skill_level": group.skill_level,
        "starts_at": period.starts_at,
        "ends_before": period.ends_before,
    }


def convert_to_floats(values: Iterable[Decimal | None]) -> list[float | None]:
    return [None if value is None else float(value) for value in values]


def build_snapshot_arrays(summaries: Iterable[PlotSummary]) -> dict[str, object]:
    productions = {
        crop: production
        for crop, plantings in group_plantings_by_crop(summaries).items()
        if (production := combine_plantings(plantings)).sums.harvest_kg
    }
    items = productions.values()
    return {
        # Growers spell the id of the same custom crop in different ways.
        "normalized_crops": [normalize_name(crop) for crop in productions],
        "yields_kg_per_m2": convert_to_floats(
            None if item.is_area_approximate else item.yield_kg_per_m2 for item in items
        ),
        "costs_per_kg_eur": convert_to_floats(item.cost_per_kg_eur for item in items),
        "water_uses_l_per_m2": convert_to_floats(
            None if item.is_water_area_approximate else item.water_l_per_m2 for item in items
        ),
    }


async def replace_snapshots(
    session: AsyncSession, *, revisions: Mapping[UUID, int], region_code: str, period: Period
) -> None:
    """revisions must be read before this call, so that a concurrent write leaves a stale row."""
    user_ids = list(revisions)
    plots = await fetch_plots(session, owner_ids=user_ids)
    groups = await fetch_activity_groups(
        session, conditions=[Activity.owner_id.in_(user_ids), *build_period_conditions(period)]
    )
    summaries_by_user_id = defaultdict(list)
    for summary in summarize_plots(plots, groups=groups, period=period):
        summaries_by_user_id[summary.plot.owner_id].append(summary)

    await session.execute(
        delete(PeerSnapshot).where(
            PeerSnapshot.user_id == User.id, User.id.in_(user_ids), IS_STALE
        ),
        execution_options={"synchronize_session": False},
    )
    await session.execute(
        insert(PeerSnapshot).on_conflict_do_nothing(),
        [
            {
                "user_id": user_id,
                "period_starts_at": period.starts_at,
                "revision": revision,
                "region_code": region_code,
                **build_snapshot_arrays(summaries_by_user_id[user_id]),
            }
            for user_id, revision in revisions.items()
        ],
    )


async def refresh_snapshots(session: AsyncSession, *, group: PeerGroup, period: Period) -> None:
    """Requests for the same peers refresh one at a time, and reuse each other's rows."""
    parameters = build_peer_parameters(group, period=period)
    user_ids = (await session.scalars(SELECT_OUTDATED_PEERS, parameters)).all()
    if not user_ids:
        return
    lock_name = f"peer_snapshots:{group.region_code}:{group.skill_level}"
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtext(lock_name))))
    result = await session.execute(
        SELECT_OUTDATED_PEERS.where(User.id == any_(literal(user_ids, ARRAY(Uuid)))), parameters
    )
    entries = [(row.id, row.last_revision) for row in result]
    for start_index in range(0, len(entries), REFRESH_BATCH_SIZE):
        batch = dict(entries[start_index : start_index + REFRESH_BATCH_SIZE])
        await replace_snapshots(
            session, revisions=batch, region_code=group.region_code, period=period
        )
