import asyncio

import pytest

from cropkin.community import content
from tests.factories import TOMATO_GROUP_ID, build_post_body
from tests.responses import get_error, get_field_errors, get_ids


async def test_acceptance_check_7_a_post_with_a_photo_appears_in_the_group_feed(
    grower, other_grower
):
    [group] = await grower.list_items("/groups", kind="crop", key="tomato", isMember=False)
    await grower.join_group(group["id"])
    photo_url = await grower.upload_photo()

    await grower.post_json("/posts", build_post_body(groupIds=[group["id"]], photoUrls=[photo_url]))

    [post] = await other_grower.list_items("/posts", groupId=group["id"])
    assert (post["text"], post["photoUrls"]) == ("First crate.", [photo_url])
    assert (await other_grower.get(photo_url)).status_code == 200


async def test_only_a_member_posts_to_a_group(grower):
    response = await grower.post("/posts", json=build_post_body())

    assert get_error(response) == (403, "not_group_member")


@pytest.mark.parametrize(
    ("field", "value"),
    [("text", " "), ("text", "a" * 2001), ("groupIds", [])],
    ids=["blank", "long", "no_group"],
)
async def test_an_invalid_field_is_named(grower, field, value):
    response = await grower.post("/posts", json=build_post_body(**{field: value}))

    assert list(get_field_errors(response)) == [field]


async def test_the_photo_of_another_user_is_refused(grower, other_grower):
    await grower.join_group()
    body = build_post_body(photoUrls=[await other_grower.upload_photo()])

    assert get_error(await grower.post("/posts", json=body)) == (404, "photo_not_found")


async def test_the_activity_of_another_user_is_refused(grower, other_grower, plot):
    await other_grower.join_group()
    body = build_post_body(activityId=(await grower.create_activity(plot))["id"])

    assert get_error(await other_grower.post("/posts", json=body)) == (404, "activity_not_found")


async def test_a_queued_post_survives_the_deletion_of_its_activity(grower, plot):
    activity = await grower.create_activity(plot)
    await grower.delete(f"/activities/{activity['id']}")

    post = await grower.create_post(activityId=activity["id"])

    assert post["activity"] is None


async def test_deleting_a_linked_activity_keeps_the_post(grower, plot):
    activity = await grower.create_activity(plot)
    post = await grower.create_post(activityId=activity["id"])

    await grower.delete(f"/activities/{activity['id']}")

    assert await grower.get_post(post) == post | {"activity": None, "activityId": None}


async def test_concurrent_replays_return_one_post(grower):
    await grower.join_group()
    body = build_post_body()

    posts = await asyncio.gather(*(grower.post_json("/posts", body) for _ in range(4)))

    assert posts == await grower.list_items("/posts") * 4


async def test_a_replay_succeeds_after_leaving_the_group(grower, post):
    await grower.delete(f"/groups/{TOMATO_GROUP_ID}/membership")

    assert await grower.post_json("/posts", build_post_body(id=post["id"])) == post


async def test_a_replay_does_not_restore_a_deleted_post(grower, post):
    await grower.delete(f"/posts/{post['id']}")

    response = await grower.post("/posts", json=build_post_body(id=post["id"]))

    assert (response.status_code, await grower.list_items("/posts")) == (204, [])


async def test_the_id_of_another_users_post_is_refused(other_grower, post):
    response = await other_grower.post("/posts", json=build_post_body(id=post["id"]))

    assert get_error(response) == (409, "id_conflict")


async def test_a_repeated_delete_succeeds(grower, post):
    await grower.delete(f"/posts/{post['id']}")

    assert (await grower.delete(f"/posts/{post['id']}")).status_code == 204


async def test_only_the_author_deletes_a_post(other_grower, post):
    assert get_error(await other_grower.delete(f"/posts/{post['id']}")) == (404, "post_not_found")


async def test_a_month_of_queued_posts_is_accepted(grower):
    await grower.join_group()
    bodies = [build_post_body() for _ in range(31 * 3)]

    posts = [await grower.post_json("/posts", body) for body in bodies]

    assert get_ids(posts) == get_ids(bodies)


async def test_the_rate_limit_refuses_a_new_post_but_no_replay(grower, post, monkeypatch):
    monkeypatch.setattr(content, "MAX_CREATES_PER_DAY", 1)
    bodies = [build_post_body(), build_post_body(id=post["id"])]

    responses = [await grower.post("/posts", json=body) for body in bodies]

    assert [response.status_code for response in responses] == [429, 201]


async def test_concurrent_likes_count_each_user_once(grower, create_grower, post):
    users = [await create_grower() for _ in range(6)]

    await asyncio.gather(*(user.like_post(post) for user in users * 2))

    assert (await grower.get_post(post))["likeCount"] == 6


async def test_is_liked_depends_on_the_viewer(grower, other_grower, post):
    await other_grower.like_post(post)

    flags = [(await viewer.get_post(post))["isLiked"] for viewer in (grower, other_grower)]

    assert flags == [False, True]


async def test_an_unlike_removes_only_the_callers_like(grower, other_grower, post):
    await grower.like_post(post)
    await other_grower.like_post(post)

    response = await other_grower.delete(f"/posts/{post['id']}/like")

    assert response.json() == {"likeCount": 1, "isLiked": False}
