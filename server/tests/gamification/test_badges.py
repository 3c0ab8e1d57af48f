import asyncio

import pytest

from cropkin.gamification.badge_catalog import load_badges
from cropkin.gamification.badge_metrics import BadgeMetric
from cropkin.gamification.badges import award_badges
from tests.factories import build_activity_body
from tests.gamification.factories import WATERING, insert_imported_activity

FIRST_HARVEST = {"code": "first_harvest", "title": "First harvest"}


async def save_activity(grower, plot, **fields):
    """Return the titles of the earned badges."""
    response = await grower.post_json("/activities", build_activity_body(plot, **fields))
    return [badge["title"] for badge in response["earnedBadges"]]


async def get_badge(grower, code):
    return next(badge for badge in await grower.list_items("/badges") if badge["code"] == code)


async def list_earned_codes(grower):
    return [badge["code"] for badge in await grower.list_items("/badges") if badge["earnedAt"]]


async def test_the_first_harvest_awards_its_badge(grower, plot):
    response = await grower.post_json("/activities", build_activity_body(plot))

    assert response["earnedBadges"] == [FIRST_HARVEST]
    assert await list_earned_codes(grower) == ["first_harvest"]


async def test_the_second_harvest_awards_nothing(grower, plot):
    await save_activity(grower, plot)

    assert await save_activity(grower, plot) == []


async def test_a_lost_response_and_3_retries_give_one_activity_and_one_badge(grower, plot):
    body = build_activity_body(plot)

    for _ in range(4):
        await grower.post_json("/activities", body)

    assert len(await grower.list_items("/activities")) == 1
    assert await list_earned_codes(grower) == ["first_harvest"]


async def test_a_replayed_create_returns_its_badge_again(grower, plot):
    body = build_activity_body(plot)
    await grower.post_json("/activities", body)

    response = await grower.post_json("/activities", body)

    assert response["earnedBadges"] == [FIRST_HARVEST]


async def test_concurrent_harvests_award_the_badge_once(grower, plot):
    title_lists = await asyncio.gather(*(save_activity(grower, plot) for _ in range(3)))

    assert sorted(title_lists) == [[], [], ["First harvest"]]


async def test_the_tenth_watering_awards_its_badge(grower, plot):
    title_lists = [await save_activity(grower, plot, **WATERING) for _ in range(10)]

    assert title_lists == [[]] * 9 + [["10 waterings logged"]]


async def test_the_fifth_distinct_crop_awards_its_badge(grower, plot):
    for crop in ["tomato", "leek", "carrot", "pea", "pea"]:
        await save_activity(grower, plot, crop=crop)

    assert await save_activity(grower, plot, crop="kale") == ["5 crops grown"]


async def test_an_edit_returns_only_the_badges_that_it_earned(grower, plot):
    activity = await grower.create_activity(plot)

    response = await grower.patch_json(f"/activities/{activity['id']}", {"quantity": 100})

    assert [badge["code"] for badge in response["earnedBadges"]] == ["harvest_kg_100"]


async def test_a_refused_share_earns_no_sharing_badge(grower, plot, moderator):
    await moderator.suspend_user(grower)

    assert await save_activity(grower, plot, **WATERING, shared=True) == []


async def test_a_new_user_has_only_locked_badges_without_progress(grower):
    badges = await grower.list_items("/badges")

    assert {(badge["progress"], badge["earnedAt"]) for badge in badges} == {(0, None)}


def test_badge_codes_are_unique():
    assert len({badge.code for badge in load_badges()}) == len(load_badges())


def test_every_metric_has_a_badge():
    assert {badge.metric for badge in load_badges()} == set(BadgeMetric)


@pytest.mark.parametrize(
    ("code", "fields", "expected_progress"),
    [
        ("harvest_kg_100", {"quantity": 750, "unit": "g"}, 0.75),
        ("labor_hours_100", {"laborMin": 150}, 2),
        ("costs_10", {"costs": [{"label": "Crates", "amountEur": 3}]}, 1),
        ("compost_5", {"type": "fertilizing", "isCompost": True}, 1),
        ("compost_5", {"type": "fertilizing"}, 0),
        ("sowings_25", {"type": "sowing", "unit": "g"}, 1),
        ("shares_25", {"shared": True}, 1),
        ("crops_5", WATERING, 0),
    ],
)
async def test_progress_follows_the_metric(grower, plot, code, fields, expected_progress):
    await grower.create_activity(plot, **fields)

    assert (await get_badge(grower, code))["progress"] == expected_progress


async def test_photo_progress_counts_activities_with_photos(grower, plot):
    await grower.create_activity(plot)
    await grower.create_activity(plot, photoUrls=[await grower.upload_photo()])

    assert (await get_badge(grower, "photos_10"))["progress"] == 1


async def test_another_growers_activities_do_not_count(grower, other_grower, plot):
    await grower.create_activity(plot)

    assert (await get_badge(other_grower, "activities_25"))["progress"] == 0


async def test_a_deleted_activity_lowers_progress(grower, plot):
    activity, _ = [await grower.create_activity(plot, **WATERING) for _ in range(2)]

    await grower.send_command("DELETE", f"/activities/{activity['id']}")

    assert (await get_badge(grower, "waterings_10"))["progress"] == 1


async def test_a_badge_outlives_its_activity(grower, plot):
    activity = await grower.create_activity(plot)

    await grower.send_command("DELETE", f"/activities/{activity['id']}")

    assert await list_earned_codes(grower) == ["first_harvest"]


async def test_the_title_is_in_the_users_language(grower, plot):
    await grower.patch_json("/me", {"language": "fr"})

    assert await save_activity(grower, plot) == ["Première récolte"]


async def test_the_rule_is_in_the_users_units(grower):
    await grower.patch_json("/me", {"unitSystem": "imperial"})

    assert (await get_badge(grower, "harvest_kg_1000"))["rule"] == "Harvest 2,205 lb in all."


async def test_a_public_profile_lists_earned_badges(grower, other_grower, plot):
    await grower.create_activity(plot)

    profile = await other_grower.get_json(f"/users/{grower.user.id}")

    assert profile["badges"] == [FIRST_HARVEST | {"rule": "Log your first harvest."}]


async def test_badges_can_be_awarded_after_a_bulk_change(grower, plot, session_factory):
    await insert_imported_activity(session_factory, grower, plot, quantity=100)

    async with session_factory.begin() as session:
        await award_badges(session, user=grower.user)

    assert await list_earned_codes(grower) == ["first_harvest", "harvest_kg_100"]
