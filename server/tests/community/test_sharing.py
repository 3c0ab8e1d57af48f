import pytest

from cropkin.community import sharing
from cropkin.community.group_catalog import get_group_id
from tests.factories import BRITTANY_GROUP_ID, TOMATO_GROUP_ID
from tests.responses import get_error, get_ids


@pytest.fixture
async def activity_path(grower, plot):
    await grower.join_group()
    activity = await grower.create_activity(plot, shared=True, note="Sweet")
    return f"/activities/{activity['id']}"


@pytest.fixture
async def shared_post(grower, activity_path):
    [post] = await grower.list_items("/posts")
    return post


async def test_a_private_activity_has_no_post(grower, plot):
    await grower.create_activity(plot)

    assert await grower.list_items("/posts") == []


async def test_one_post_goes_to_the_joined_crop_and_region_groups(grower, plot):
    await grower.patch_json("/me", {"skillLevel": "pro"})
    await grower.join_group(TOMATO_GROUP_ID)
    await grower.join_group(BRITTANY_GROUP_ID)

    await grower.create_activity(plot, shared=True)

    [post] = await grower.list_items("/posts")
    assert get_ids(post["groups"]) == [TOMATO_GROUP_ID, BRITTANY_GROUP_ID]


async def test_without_a_group_the_post_reaches_followers(grower, other_grower, plot):
    await other_grower.follow_user(grower)

    activity = await grower.create_activity(plot, shared=True)

    [post] = await other_grower.list_items("/posts")
    assert (post["activity"]["id"], post["groups"]) == (activity["id"], [])


async def test_an_accepted_share_returns_the_synced_row_with_its_badges(grower, plot):
    activity = await grower.create_activity(plot, shared=True)

    [row] = (await grower.get_json("/sync"))["activities"]
    assert activity == row | {"earnedBadges": activity["earnedBadges"]}


async def test_a_replay_adds_no_post(grower, plot, shared_post):
    await grower.create_activity(plot, id=shared_post["activity"]["id"], shared=True)

    assert await grower.list_items("/posts") == [shared_post]


async def test_an_edit_updates_the_post(grower, activity_path, shared_post):
    await grower.patch_json(activity_path, {"note": "Very sweet", "quantity": 5})

    post = await grower.get_post(shared_post)
    assert (post["text"], post["activity"]["quantity"]) == ("Very sweet", 5)


async def test_moving_the_plot_moves_the_post(grower, plot, shared_post):
    await grower.patch_json(f"/plots/{plot['id']}", {"centroid": {"lat": 47.5, "lng": -2.5}})

    location = (await grower.get_post(shared_post))["location"]
    assert (location["lat"], location["lng"]) == pytest.approx((47.5, -2.5), abs=0.007)


@pytest.mark.parametrize(("method", "body"), [("PATCH", {"shared": False}), ("DELETE", None)])
async def test_the_post_is_withdrawn(grower, activity_path, shared_post, method, body):
    await grower.send_command(method, activity_path, body)

    assert get_error(await grower.get(f"/posts/{shared_post['id']}")) == (404, "post_not_found")


async def test_deleting_the_post_unshares_the_activity_in_the_next_sync(grower, shared_post):
    cursor = (await grower.get_json("/sync"))["cursor"]

    await grower.delete(f"/posts/{shared_post['id']}")

    [activity] = (await grower.get_json("/sync", cursor=cursor))["activities"]
    assert activity["shared"] is False


async def test_status_and_reports_survive_a_reshare(
    grower, create_grower, moderator, activity_path, shared_post
):
    for _ in range(3):
        await (await create_grower()).report_post(shared_post)
    await grower.patch_json(activity_path, {"shared": False})

    await grower.patch_json(activity_path, {"shared": True})

    [post] = await moderator.list_items("/moderation", status="reported")
    assert (post["id"], len(post["reports"])) == (shared_post["id"], 3)


async def test_the_reshare_of_a_hidden_post_is_refused(
    grower, moderator, activity_path, shared_post
):
    await moderator.moderate_post(shared_post, "hide")
    await grower.patch_json(activity_path, {"shared": False})

    activity = await grower.patch_json(activity_path, {"shared": True})

    assert (activity["shared"], activity["shareRefusal"]) == (False, "post_hidden")


async def test_an_edit_keeps_the_groups(grower, activity_path, shared_post):
    await grower.join_group(BRITTANY_GROUP_ID)

    await grower.patch_json(activity_path, {"note": "Very sweet"})

    assert get_ids((await grower.get_post(shared_post))["groups"]) == [TOMATO_GROUP_ID]


async def test_a_new_crop_replaces_only_the_crop_group(grower, plot):
    leek_group_id = str(get_group_id("crop", "leek"))
    for group_id in [TOMATO_GROUP_ID, BRITTANY_GROUP_ID, leek_group_id]:
        await grower.join_group(group_id)
    activity = await grower.create_activity(plot, shared=True)
    await grower.patch_json("/me", {"regionCode": "FR-OCC"})

    await grower.patch_json(f"/activities/{activity['id']}", {"crop": "leek"})

    [post] = await grower.list_items("/posts")
    assert get_ids(post["groups"]) == [leek_group_id, BRITTANY_GROUP_ID]


async def test_a_suspended_user_is_told_of_the_refusal(grower, moderator, plot):
    await moderator.suspend_user(grower)

    activity = await grower.create_activity(plot, shared=True)

    assert activity["shareRefusal"] == "posting_suspended"


async def test_a_suspended_user_saves_privately(grower, moderator, plot):
    await moderator.suspend_user(grower)

    await grower.create_activity(plot, shared=True)

    assert [item["shared"] for item in await grower.list_items("/activities")] == [False]
    assert await grower.list_items("/posts") == []


async def test_a_replay_repeats_the_refusal(grower, moderator, plot):
    await moderator.suspend_user(grower)
    activity = await grower.create_activity(plot, shared=True)

    assert await grower.create_activity(plot, id=activity["id"], shared=True) == activity


async def test_the_rate_limit_refuses_only_the_sharing(grower, plot, monkeypatch):
    monkeypatch.setattr(sharing, "MAX_SHARES_PER_DAY", 0)

    activity = await grower.create_activity(plot, shared=True)

    assert (activity["shared"], activity["shareRefusal"]) == (False, "rate_limited")
