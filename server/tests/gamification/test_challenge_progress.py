from datetime import date
from unittest.mock import AsyncMock
from uuid import uuid4

import pytest

from cropkin.gamification.challenge_progress import calculate_progress
from cropkin.gamification.models import Challenge, ChallengeMetric
from cropkin.jobs import gamification
from cropkin.jobs.gamification import notify_challenge_completions
from tests.gamification.challenge_requests import find_challenge, join_challenge, log_activity_now
from tests.gamification.factories import WATERING
from tests.notifications.factories import list_inbox_contents


@pytest.mark.parametrize(
    ("metric", "fields", "expected_value"),
    [
        ("activities_count", WATERING, 1),
        ("harvest_kg", {"quantity": 750, "unit": "g"}, 0.75),
        ("harvest_kg", WATERING, 0),
        ("water_saved_L", WATERING | {"quantity": 1400}, 100),
        ("water_saved_L", WATERING | {"quantity": 9000}, 0),
        ("water_saved_L", {}, 0),
        ("co2_saved_kg", {"quantity": 40}, 30),
    ],
)
async def test_progress_follows_the_metric(grower, plot, metric, fields, expected_value):
    await join_challenge(grower, metric)

    await log_activity_now(grower, plot, **fields)

    assert (await find_challenge(grower, metric))["progress"]["value"] == expected_value


async def test_a_crop_challenge_counts_only_its_crops(grower, plot):
    await grower.patch_json("/me", {"cropTypes": ["lettuce"]})
    await join_challenge(grower, has_crops=True)

    await log_activity_now(grower, plot, crop="lettuce", quantity=1)
    await log_activity_now(grower, plot, crop="tomato", quantity=5)

    assert (await find_challenge(grower, has_crops=True))["progress"]["value"] == 1


async def test_progress_covers_the_local_month(grower, plot, session_factory):
    await grower.create_activity(plot, quantity=1, at="2026-06-30T23:59:59+02:00")
    await grower.create_activity(plot, quantity=2, at="2026-07-01T00:00:00+02:00")
    await grower.create_activity(plot, quantity=4, at="2026-07-31T23:59:59+02:00")
    await grower.create_activity(plot, quantity=8, at="2026-08-01T00:00:00+02:00")
    challenge = Challenge(
        id=uuid4(),
        metric=ChallengeMetric.HARVEST_KG,
        target=20,
        start_date=date(2026, 7, 1),
        end_date=date(2026, 7, 31),
    )

    async with session_factory() as session:
        progress_by_id = await calculate_progress(session, user=grower.user, challenges=[challenge])

    assert progress_by_id[challenge.id].value == 6


async def test_a_deleted_activity_lowers_progress_and_undoes_completion(grower, plot):
    await join_challenge(grower)
    await log_activity_now(grower, plot, quantity=3)
    activity = await log_activity_now(grower, plot, quantity=500)

    await grower.send_command("DELETE", f"/activities/{activity['id']}")

    challenge = await find_challenge(grower)
    assert challenge["progress"] == {
        "userId": str(grower.user.id),
        "challengeId": challenge["id"],
        "value": 3,
        "completed": False,
    }


async def test_an_edit_up_to_the_target_completes_the_challenge(grower, plot):
    challenge = await join_challenge(grower)
    activity = await log_activity_now(grower, plot)

    await grower.patch_json(f"/activities/{activity['id']}", {"quantity": challenge["target"]})

    assert (await find_challenge(grower))["progress"]["completed"]


async def test_no_notification_below_the_target(grower, plot, run_job):
    await join_challenge(grower)
    await log_activity_now(grower, plot)

    await run_job(notify_challenge_completions)

    assert await list_inbox_contents(grower) == []


async def test_completion_is_notified_once_over_repeated_runs(grower, plot, run_job):
    challenge = await join_challenge(grower)

    for quantity in [1, challenge["target"], 1]:
        await log_activity_now(grower, plot, quantity=quantity)
        await run_job(notify_challenge_completions)

    assert await list_inbox_contents(grower) == [
        {"kind": "challenge_completed", "challengeId": challenge["id"], "title": challenge["title"]}
    ]


async def test_rejoining_a_completed_challenge_does_not_notify_again(grower, plot):
    await log_activity_now(grower, plot, quantity=500)
    challenge = await join_challenge(grower)
    await grower.send_command("DELETE", f"/challenges/{challenge['id']}/membership")

    await join_challenge(grower)

    assert len(await list_inbox_contents(grower)) == 1


@pytest.mark.parametrize(
    ("days", "expected_value"), [([6, 7, 8], 200), ([6, 13], 400), ([6, 13, 20], 4200)]
)
async def test_the_water_target_needs_three_watered_weeks(
    grower, plot, session_factory, days, expected_value
):
    for day in days:
        await grower.create_activity(plot, **WATERING, at=f"2026-07-{day:02}T09:00:00+02:00")
    challenge = Challenge(
        id=uuid4(),
        metric=ChallengeMetric.WATER_SAVED_L,
        target=600,
        start_date=date(2026, 7, 1),
        end_date=date(2026, 7, 31),
    )

    async with session_factory() as session:
        progress_by_id = await calculate_progress(session, user=grower.user, challenges=[challenge])

    assert progress_by_id[challenge.id].value == expected_value


async def test_a_failing_check_does_not_stop_the_next_user(
    grower, other_grower, run_job, monkeypatch
):
    for member in (grower, other_grower):
        await join_challenge(member)
        await member.create_plot()
    notify_completions = AsyncMock(side_effect=ArithmeticError)
    monkeypatch.setattr(gamification, "notify_completions", notify_completions)

    await run_job(notify_challenge_completions)

    assert notify_completions.await_count == 2
