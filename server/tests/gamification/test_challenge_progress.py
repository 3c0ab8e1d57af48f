from datetime import date
from uuid import uuid4

import pytest

from cropkin.gamification.challenge_progress import calculate_progress
from cropkin.gamification.models import Challenge, ChallengeMetric
from tests.gamification.challenge_requests import find_challenge, join_challenge, log_activity_now
from tests.gamification.factories import WATERING


@pytest.fixture
def get_july_progress(grower, session_factory):
    async def get_progress_value(metric):
        challenge = Challenge(
            id=uuid4(),
            metric=metric,
            target=600,
            start_date=date(2026, 7, 1),
            end_date=date(2026, 7, 31),
        )
        async with session_factory() as session:
            progress_by_id = await calculate_progress(
                session, user=grower.user, challenges=[challenge]
            )
        return progress_by_id[challenge.id].value

    return get_progress_value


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


async def test_progress_covers_the_local_month(grower, plot, get_july_progress):
    await grower.create_activity(plot, quantity=1, at="2026-06-30T23:59:59+02:00")
    await grower.create_activity(plot, quantity=2, at="2026-07-01T00:00:00+02:00")
    await grower.create_activity(plot, quantity=4, at="2026-07-31T23:59:59+02:00")
    await grower.create_activity(plot, quantity=8, at="2026-08-01T00:00:00+02:00")

    assert await get_july_progress(ChallengeMetric.HARVEST_KG) == 6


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


@pytest.mark.parametrize(
    ("days", "expected_value"), [([6, 7, 8], 200), ([6, 13], 400), ([6, 13, 20], 4200)]
)
async def test_the_water_target_needs_three_watered_weeks(
    grower, plot, get_july_progress, days, expected_value
):
    for day in days:
        await grower.create_activity(plot, **WATERING, at=f"2026-07-{day:02}T09:00:00+02:00")

    assert await get_july_progress(ChallengeMetric.WATER_SAVED_L) == expected_value


async def test_a_watering_without_a_quantity_unlocks_no_share_of_the_water_target(
    grower, plot, get_july_progress
):
    await grower.create_activity(plot, **WATERING, at="2026-07-06T09:00:00+02:00")
    await grower.create_activity(
        plot, **WATERING | {"quantity": None}, at="2026-07-13T09:00:00+02:00"
    )

    assert await get_july_progress(ChallengeMetric.WATER_SAVED_L) == 200
