"""Keeps the PeerSnapshot rows current, with the code that computes a grower's own figures."""

from collections import defaultdict
from collections.abc import Iterable, Mapping
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ColumnElement, delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.accounts.models import User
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
            None if item.is_area_approximate else item.water_l_per_m2 for item in items
        ),
    }


def build_stale_condition(period: Period) -> ColumnElement[bool]:
    return (PeerSnapshot.revision != User.last_revision) | (
        PeerSnapshot.season_start_month != period.calendar.start_month
    )


async def fetch_stale_revisions(
    session: AsyncSession, *, is_peer: ColumnElement[bool], period: Period
) -> dict[UUID, int]:
    """Return User.last_revision of each peer whose snapshot is outdated, or missing and needed."""
    is_stale = (
        select(build_stale_condition(period))
        .where(PeerSnapshot.user_id == User.id, PeerSnapshot.period_starts_at == period.starts_at)
        .correlate(User)
        .scalar_subquery()
    )
    # Unlike EXISTS, a subquery with LIMIT is never planned as a hash of all users' activities.
    first_activity_at = (
        select(Activity.at)
        .where(Activity.owner_id == User.id, *build_period_conditions(period))
        .order_by(Activity.at)
        .limit(1)
        .scalar_subquery()
    )
    needs_refresh = func.coalesce(is_stale, first_activity_at.is_not(None))
    result = await session.execute(
        select(User.id, User.last_revision).where(is_peer, needs_refresh)
    )
    return {row.id: row.last_revision for row in result}


async def replace_snapshots(
    session: AsyncSession, *, revisions: Mapping[UUID, int], period: Period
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
            PeerSnapshot.user_id == User.id,
            User.id.in_(user_ids),
            build_stale_condition(period),
        )
    )
    await session.execute(
        insert(PeerSnapshot).on_conflict_do_nothing(),
        [
            {
                "user_id": user_id,
                "period_starts_at": period.starts_at,
                "revision": revision,
                "season_start_month": period.calendar.start_month,
                **build_snapshot_arrays(summaries_by_user_id[user_id]),
            }
            for user_id, revision in revisions.items()
        ],
    )


async def refresh_snapshots(
    session: AsyncSession, *, is_peer: ColumnElement[bool], lock_name: str, period: Period
) -> None:
    """Requests with the same lock_name refresh one at a time and reuse each other's rows."""
    if not await fetch_stale_revisions(session, is_peer=is_peer, period=period):
        return
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtext(lock_name))))
    revisions = await fetch_stale_revisions(session, is_peer=is_peer, period=period)
    entries = list(revisions.items())
    for start_index in range(0, len(entries), REFRESH_BATCH_SIZE):
        batch = dict(entries[start_index : start_index + REFRESH_BATCH_SIZE])
        await replace_snapshots(session, revisions=batch, period=period)
