from datetime import UTC, datetime

import pytest
from sqlalchemy import select

from cropkin.analytics.models import PeerSnapshot
from cropkin.jobs.analytics import refresh_peer_snapshots
from tests.analytics.factories import TOMATO_PATH

HARVESTS_KG = [10, 20, 40, 70, 500]
NOW = datetime(2026, 8, 15, 12, tzinfo=UTC)
END_OF_PREVIOUS_MONTH = datetime(2026, 7, 31, 21, 52, tzinfo=UTC)


async def list_snapshot_keys(session_factory):
    async with session_factory() as session:
        return set(
            await session.execute(select(PeerSnapshot.user_id, PeerSnapshot.period_starts_at))
        )


@pytest.mark.parametrize(
    ("started_at", "params"), [(NOW, {}), (NOW, {"season": 2026}), (END_OF_PREVIOUS_MONTH, {})]
)
async def test_comparison_after_the_job_computes_no_snapshot(
    grower, create_peers, run_job, session_factory, started_at, params
):
    await create_peers(HARVESTS_KG, time_zone="Europe/London")
    await run_job(refresh_peer_snapshots, at=started_at)
    expected_keys = await list_snapshot_keys(session_factory)

    response = await grower.get_json(TOMATO_PATH, **params)

    assert response["comparison"]["medianYieldKgPerM2"] == 0.4
    assert await list_snapshot_keys(session_factory) == expected_keys


async def test_job_computes_no_snapshot_of_an_opted_out_user(
    grower, create_peers, run_job, session_factory
):
    await create_peers([10], peer_comparison_opt_in=False)

    await run_job(refresh_peer_snapshots, at=NOW)

    assert await list_snapshot_keys(session_factory) == set()
