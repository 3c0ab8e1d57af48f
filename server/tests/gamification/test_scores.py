import asyncio
from datetime import datetime

import pytest

from cropkin.jobs.gamification import recompute_leaderboards
from tests.gamification.factories import WATERING, insert_imported_activity


@pytest.fixture
def run_nightly_job(run_job):
    async def run_leaderboard_job(day="2026-07-20"):
        await run_job(recompute_leaderboards, datetime.fromisoformat(f"{day}T02:10Z"))

    return run_leaderboard_job


async def list_scores(grower, board_key="region:FR-BRE:2026-07"):
    return [item["score"] for item in await grower.list_items("/leaderboards", boardKey=board_key)]


@pytest.mark.parametrize(("activity_count", "expected_score"), [(1, 12), (5, 20), (6, 20)])
async def test_a_day_scores_10_plus_2_for_up_to_5_activities(
    grower, plot, run_nightly_job, activity_count, expected_score
):
    for index in range(activity_count):
        await grower.create_activity(plot, crop=["tomato", "leek"][index % 2])

    await run_nightly_job()

    assert await list_scores(grower) == [expected_score]


async def test_days_change_at_local_midnight(grower, plot, run_nightly_job):
    await grower.create_activity(plot, at="2026-07-14T23:59:00+02:00")
    await grower.create_activity(plot, at="2026-07-15T00:00:00+02:00")

    await run_nightly_job()

    assert await list_scores(grower) == [24]


@pytest.mark.parametrize(
    ("time_zone", "at", "expected_month"),
    [
        ("Europe/Paris", "2026-06-30T23:59:59+02:00", "2026-06"),
        ("Europe/Paris", "2026-07-01T00:00:00+02:00", "2026-07"),
        ("America/New_York", "2026-06-30T23:30:00-04:00", "2026-06"),
        ("Pacific/Auckland", "2026-07-01T00:30:00+12:00", "2026-07"),
    ],
)
@pytest.mark.usefixtures("other_grower")
async def test_months_change_at_local_midnight(
    create_grower, run_nightly_job, time_zone, at, expected_month
):
    grower = await create_grower(time_zone=time_zone)
    await grower.create_activity(await grower.create_plot(), at=at)

    await run_nightly_job("2026-07-02")

    months = [
        month
        for month in ["2026-06", "2026-07"]
        if await list_scores(grower, f"region:FR-BRE:{month}")
    ]
    assert months == [expected_month]


async def test_a_crop_board_counts_only_that_crop(grower, plot, run_nightly_job):
    for crop in ["tomato", "leek", None]:
        await grower.create_activity(plot, **WATERING, crop=crop)

    await run_nightly_job()

    assert await list_scores(grower, "crop:tomato:2026-07") == [12]


async def test_a_custom_crop_has_no_board(grower, plot, run_nightly_job):
    await grower.create_activity(plot, crop="Yacon")

    await run_nightly_job()

    assert await list_scores(grower, "crop:Yacon:2026-07") == []


async def test_imported_rows_do_not_score(grower, plot, run_nightly_job, session_factory):
    await insert_imported_activity(session_factory, grower, plot)

    await run_nightly_job()

    assert await list_scores(grower) == []


async def test_running_the_job_twice_gives_the_same_scores(grower, plot, run_nightly_job):
    await grower.create_activity(plot)

    await asyncio.gather(run_nightly_job(), run_nightly_job())

    assert await list_scores(grower) == [12]


async def test_the_next_run_drops_the_points_of_a_deleted_activity(grower, plot, run_nightly_job):
    activity = await grower.create_activity(plot)
    await run_nightly_job()
    await grower.send_command("DELETE", f"/activities/{activity['id']}")

    await run_nightly_job("2026-07-21")

    assert await list_scores(grower) == []


@pytest.mark.parametrize(
    ("previous_run", "next_run", "expected_scores"),
    [
        pytest.param("2026-07-31", "2026-08-01", [12], id="month just ended"),
        pytest.param("2026-08-07", "2026-08-08", [12], id="final run"),
        pytest.param("2026-08-08", "2026-08-09", [], id="already final"),
        pytest.param("2026-07-20", "2026-10-01", [12], id="after a worker outage"),
    ],
)
async def test_an_ended_month_is_recomputed_until_final(
    grower, plot, run_nightly_job, previous_run, next_run, expected_scores
):
    await run_nightly_job(previous_run)
    await grower.create_activity(plot, at="2026-07-31T18:00:00+02:00")

    await run_nightly_job(next_run)

    assert await list_scores(grower) == expected_scores


@pytest.mark.parametrize(
    ("day", "expected_scores"), [("2026-07-21", [[], [12]]), ("2026-08-03", [[12], []])]
)
async def test_a_change_of_region_moves_the_score_only_during_its_month(
    grower, plot, run_nightly_job, day, expected_scores
):
    await grower.create_activity(plot)
    await run_nightly_job()
    await grower.patch_json("/me", {"regionCode": "FR-OCC"})

    await run_nightly_job(day)

    scores = [await list_scores(grower, f"region:{code}:2026-07") for code in ("FR-BRE", "FR-OCC")]
    assert scores == expected_scores
