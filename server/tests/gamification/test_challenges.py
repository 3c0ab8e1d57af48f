from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import func, select

from cropkin.catalog.service import load_crops
from cropkin.gamification.challenge_templates import CHALLENGE_TEMPLATES
from cropkin.gamification.challenges import list_challenges
from cropkin.gamification.models import Challenge, ChallengeMetric
from cropkin.jobs.gamification import create_challenges
from tests.community.map_factories import mark_account_deleted
from tests.gamification.challenge_requests import find_challenge, join_challenge, log_activity_now
from tests.responses import get_error, get_ids


async def get_featured_challenge(grower):
    return (await grower.get_json("/challenges/featured"))["challenge"]


@pytest.mark.parametrize("skill_level", ["amateur", "pro"])
async def test_a_new_database_offers_every_metric_at_the_users_level(create_grower, skill_level):
    grower = await create_grower(skill_level=skill_level)

    challenges = await grower.list_items("/challenges")

    assert sorted((item["metric"], item["skillLevel"]) for item in challenges) == [
        (metric, skill_level) for metric in sorted(ChallengeMetric)
    ]


async def test_a_crop_challenge_is_offered_to_growers_of_that_crop(create_grower):
    grower = await create_grower(crop_types=["tomato"])

    challenges = await grower.list_items("/challenges")

    assert [item["cropTypes"] for item in challenges if item["cropTypes"]] == [
        ["tomato", "cherry_tomato"]
    ]


def test_templates_name_catalog_crops():
    crops = {crop for template in CHALLENGE_TEMPLATES for crop in template.crop_types or []}

    assert crops <= load_crops().keys()


async def test_running_the_job_twice_creates_two_months_once(run_job, session_factory):
    for _ in range(2):
        await run_job(create_challenges, datetime(2028, 1, 15, tzinfo=UTC))

    async with session_factory() as session:
        rows = await session.execute(
            select(Challenge.end_date, func.count()).group_by(Challenge.end_date)
        )
    assert {str(end_date): count for end_date, count in rows} == {
        "2028-01-31": 12,
        "2028-02-29": 12,
    }


async def test_joining_twice_counts_one_participant(grower):
    for _ in range(2):
        await join_challenge(grower)

    assert (await find_challenge(grower))["participantCount"] == 1


async def test_a_deleted_user_is_not_a_participant(grower, other_grower, session_factory):
    await join_challenge(grower)

    await mark_account_deleted(session_factory, grower)

    assert (await find_challenge(other_grower))["participantCount"] == 0


async def test_leaving_returns_the_challenge_to_its_unjoined_state(grower):
    unjoined_challenge = await join_challenge(grower)

    await grower.send_command("DELETE", f"/challenges/{unjoined_challenge['id']}/membership")

    assert await find_challenge(grower) == unjoined_challenge


async def test_a_challenge_of_another_skill_level_cannot_be_joined(grower, create_grower):
    challenge = await find_challenge(await create_grower(skill_level="pro"))

    response = await grower.put(f"/challenges/{challenge['id']}/membership")

    assert get_error(response) == (404, "challenge_not_found")


async def test_an_ended_challenge_cannot_be_joined(grower, run_job, session_factory):
    await run_job(create_challenges, datetime(2025, 1, 15, tzinfo=UTC))
    async with session_factory() as session:
        challenge_id = await session.scalar(select(Challenge.id))

    response = await grower.put(f"/challenges/{challenge_id}/membership")

    assert get_error(response) == (409, "challenge_ended")


async def test_a_joined_challenge_stays_listed_after_a_profile_change(grower):
    challenge = await join_challenge(grower)

    await grower.patch_json("/me", {"skillLevel": "pro"})

    assert challenge["id"] in get_ids(await grower.list_items("/challenges"))


async def test_only_joined_challenges_stay_listed_after_their_end(grower, session_factory):
    challenge = await join_challenge(grower)
    now = datetime.fromisoformat(f"{challenge['end']}T12:00Z") + timedelta(days=1)

    async with session_factory.begin() as session:
        challenges = await list_challenges(session, user=grower.user, now=now)

    assert [str(item.id) for item in challenges if item.has_ended] == [challenge["id"]]


async def test_the_most_joined_challenge_is_suggested(grower, other_grower):
    challenge = await join_challenge(other_grower, "water_saved_L")

    featured = await get_featured_challenge(grower)

    assert (featured["id"], featured["isJoined"]) == (challenge["id"], False)


async def test_the_most_advanced_unfinished_challenge_is_featured(grower, plot):
    for metric in ["water_saved_L", "harvest_kg", "activities_count"]:
        await join_challenge(grower, metric)

    await log_activity_now(grower, plot, quantity=500)

    assert (await get_featured_challenge(grower))["metric"] == "activities_count"
