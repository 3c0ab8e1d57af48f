"""Keeps the PeerSnapshot rows current, with the code that computes a grower's own figures."""

from collections import defaultdict
from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    Numeric,
    Text,
    Uuid,
    and_,
    any_,
    bindparam,
    delete,
    exists,
    func,
    select,
)
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.accounts.models import IS_ACTIVE_USER, SkillLevel, User
from cropkin.activities.models import Activity
from cropkin.analytics.activity_groups import IS_IN_PERIOD, SELECT_GROUPS, fetch_activity_groups
from cropkin.analytics.models import PeerCrop, PeerSnapshot
from cropkin.analytics.periods import Period
from cropkin.analytics.plantings import PlotSummary, fetch_plots, summarize_plots
from cropkin.analytics.production import combine_plantings
from cropkin.catalog.service import normalize_name

# Bounds the memory of a refresh and the time for which it blocks the event loop.
REFRESH_BATCH_SIZE = 100


@dataclass(frozen=True)
class PeerGroup:
    region_code: str
    skill_level: SkillLevel
    # The user who is compared with the group, and so is not part of it.
    caller_id: UUID | None = None

    @property
    def key(self) -> str:
        return f"{self.region_code}:{self.skill_level}"


class PeerCropRow(NamedTuple):
    user_id: UUID
    normalized_crop: str
    yield_kg_per_m2: Decimal | None
    cost_per_kg_eur: Decimal | None
    water_l_per_m2: Decimal | None


# build_peer_parameters gives the values of the bound parameters.
GROUP_KEY = bindparam("key", type_=Text)
PERIOD_STARTS_AT = bindparam("starts_at", type_=PeerSnapshot.period_starts_at.type)
CALLER_ID = bindparam("caller_id", type_=Uuid[UUID]())
USER_IDS = bindparam("user_ids", type_=ARRAY(Uuid[UUID]()))

IS_PEER = and_(
    User.region_code == bindparam("region_code"),
    User.skill_level == bindparam("skill_level"),
    User.peer_comparison_opt_in,
    IS_ACTIVE_USER,
    User.id.is_distinct_from(CALLER_ID),
)
PEERS = select(User.id, User.last_revision).where(IS_PEER).subquery()
SNAPSHOTS = (
    select(PeerSnapshot.user_id, PeerSnapshot.revision)
    .where(
        PeerSnapshot.group_key == GROUP_KEY,
        PeerSnapshot.period_starts_at == PERIOD_STARTS_AT,
        PeerSnapshot.user_id.is_distinct_from(CALLER_ID),
    )
    .subquery()
)
# Unlike EXISTS, a subquery with LIMIT is never planned as a hash of all users' activities.
FIRST_ACTIVITY_AT = (
    select(Activity.at)
    .where(Activity.owner_id == PEERS.c.id, IS_IN_PERIOD)
    .order_by(Activity.at)
    .limit(1)
    .scalar_subquery()
)
# The users whose snapshot is stale, or missing although they have an activity in the period.
# last_revision is null for a user who is no longer a peer.
SELECT_OUTDATED_USERS = (
    select(func.coalesce(PEERS.c.id, SNAPSHOTS.c.user_id), PEERS.c.last_revision)
    .join_from(PEERS, SNAPSHOTS, SNAPSHOTS.c.user_id == PEERS.c.id, full=True)
    .where(
        SNAPSHOTS.c.revision.is_distinct_from(PEERS.c.last_revision),
        SNAPSHOTS.c.revision.is_not(None) | FIRST_ACTIVITY_AT.is_not(None),
    )
)
BEGIN_REFRESH = select(
    func.pg_advisory_xact_lock(func.hashtext("peer_snapshots:" + GROUP_KEY)),
    # Snapshots that a crash loses are computed again, so the commit need not wait for the disk.
    func.set_config("synchronous_commit", "off", True),
)
SELECT_PEER_ACTIVITY_GROUPS = SELECT_GROUPS.where(Activity.owner_id == any_(USER_IDS), IS_IN_PERIOD)
# Covers every period, so that the snapshots of periods that are no longer requested go too.
DELETE_STALE_SNAPSHOTS = (
    delete(PeerSnapshot)
    .where(
        PeerSnapshot.user_id == any_(USER_IDS),
        PeerSnapshot.group_key == GROUP_KEY,
        ~exists().where(
            IS_PEER, User.id == PeerSnapshot.user_id, User.last_revision == PeerSnapshot.revision
        ),
    )
    .execution_options(synchronize_session=False)
)
INSERT_SNAPSHOTS = insert(PeerSnapshot).on_conflict_do_nothing()
# Takes one array for each field of PeerCropRow.
INSERT_CROPS = (
    insert(PeerCrop)
    .from_select(
        ["group_key", "period_starts_at", *PeerCropRow._fields],
        select(
            GROUP_KEY,
            PERIOD_STARTS_AT,
            func.unnest(bindparam("user_id_array", type_=ARRAY(Uuid))),
            func.unnest(bindparam("normalized_crop_array", type_=ARRAY(Text))),
            func.unnest(bindparam("yield_kg_per_m2_array", type_=ARRAY(Numeric))),
            func.unnest(bindparam("cost_per_kg_eur_array", type_=ARRAY(Numeric))),
            func.unnest(bindparam("water_l_per_m2_array", type_=ARRAY(Numeric))),
        ),
    )
    .on_conflict_do_nothing()
    .execution_options(dml_strategy="raw")
)


def build_peer_parameters(group: PeerGroup, *, period: Period) -> dict[str, object]:
    return {
        "key": group.key,
        "caller_id": group.caller_id,
        "region_code": group.region_code,
        "skill_level": group.skill_level,
        "starts_at": period.starts_at,
        "ends_before": period.ends_before,
    }


def build_crop_rows(summaries: Iterable[PlotSummary]) -> list[PeerCropRow]:
    """Return a row for each owner and harvested crop."""
    plantings_by_key = defaultdict(list)
    for summary in summaries:
        for planting in summary.plantings:
            plantings_by_key[summary.plot.owner_id, planting.crop].append(planting)
    return [
        PeerCropRow(
            user_id,
            # Growers spell the id of the same custom crop in different ways.
            normalize_name(crop),
            None if production.is_area_approximate else production.yield_kg_per_m2,
            production.cost_per_kg_eur,
            None if production.is_water_area_approximate else production.water_l_per_m2,
        )
        for (user_id, crop), plantings in plantings_by_key.items()
        if (production := combine_plantings(plantings)).sums.harvest_kg
    ]


async def insert_snapshots(
    session: AsyncSession, *, revisions: Mapping[UUID, int], group: PeerGroup, period: Period
) -> None:
    """revisions must be read before this call, so that a concurrent write leaves a stale row."""
    parameters = build_peer_parameters(group, period=period)
    plots = await fetch_plots(session, owner_ids=list(revisions))
    groups = await fetch_activity_groups(
        session, SELECT_PEER_ACTIVITY_GROUPS, parameters | {"user_ids": list(revisions)}
    )
    crop_rows = build_crop_rows(summarize_plots(plots, groups=groups, period=period))

    key_columns = {"group_key": group.key, "period_starts_at": period.starts_at}
    await session.execute(
        INSERT_SNAPSHOTS,
        [
            {**key_columns, "user_id": user_id, "revision": revision}
            for user_id, revision in revisions.items()
        ],
    )
    arrays = {
        f"{name}_array": [getattr(row, name) for row in crop_rows] for name in PeerCropRow._fields
    }
    await session.execute(INSERT_CROPS, {"key": group.key, "starts_at": period.starts_at, **arrays})


async def refresh_snapshots(session: AsyncSession, *, group: PeerGroup, period: Period) -> None:
    """Requests for the same peers refresh one at a time, and reuse each other's rows.

    The transaction of session may commit asynchronously, so it must write no user's records.
    """
    parameters = build_peer_parameters(group, period=period)
    if not (await session.execute(SELECT_OUTDATED_USERS, parameters)).first():
        return
    await session.execute(BEGIN_REFRESH, parameters)
    rows = (await session.execute(SELECT_OUTDATED_USERS, parameters)).all()
    for start_index in range(0, len(rows), REFRESH_BATCH_SIZE):
        batch = rows[start_index : start_index + REFRESH_BATCH_SIZE]
        user_ids = [user_id for user_id, _ in batch]
        await session.execute(DELETE_STALE_SNAPSHOTS, parameters | {"user_ids": user_ids})
        if revisions := {user_id: revision for user_id, revision in batch if revision is not None}:
            await insert_snapshots(session, revisions=revisions, group=group, period=period)
