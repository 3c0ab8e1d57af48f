import pytest

from tests.factories import TOMATO_GROUP_ID, build_comment_body
from tests.responses import get_error, get_ids


async def test_a_profile_has_only_public_fields(grower, other_grower, post):
    await other_grower.follow_user(grower)

    assert await other_grower.get_json(f"/users/{grower.user.id}") == {
        "id": str(grower.user.id),
        "displayName": "Hillside Garden",
        "skillLevel": "amateur",
        "isDeleted": False,
        "regionCode": "FR-BRE",
        "badges": [],
        "regionName": "Brittany",
        "postCount": 1,
        "followerCount": 1,
        "followingCount": 0,
        "isOwn": False,
        "isFollowed": True,
        "isBlocked": False,
        "isSuspended": None,
    }


async def test_following_is_one_way(grower, other_grower):
    await other_grower.follow_user(grower)

    assert get_ids(await grower.list_items("/me/followers")) == [str(other_grower.user.id)]
    assert await grower.list_items("/me/following") == []


async def test_following_again_notifies_once(grower, other_grower, services):
    await other_grower.follow_user(grower)
    await other_grower.delete(f"/users/{grower.user.id}/follow")

    await other_grower.follow_user(grower)

    assert [user_id for user_id, _ in services.notifier.messages] == [grower.user.id]


@pytest.mark.parametrize("relation", ["follow", "block"])
async def test_a_user_cannot_target_their_own_account(grower, relation):
    response = await grower.put(f"/users/{grower.user.id}/{relation}")

    assert get_error(response) == (409, "own_account")


async def test_a_block_hides_posts_in_both_directions(grower, other_grower, post):
    await other_grower.create_post()

    await grower.block_user(other_grower)

    for viewer in (grower, other_grower):
        posts = await viewer.list_items("/posts", groupId=TOMATO_GROUP_ID)
        assert [item["isOwn"] for item in posts] == [True]


async def test_a_block_deletes_the_notifications_of_comments(grower, other_grower, post):
    await other_grower.create_comment(post)

    await grower.block_user(other_grower)

    assert await grower.list_items("/notifications") == []


async def test_a_block_hides_comments_on_any_post(other_grower, create_grower, post):
    reader = await create_grower()
    await other_grower.create_comment(post)

    await reader.block_user(other_grower)

    assert await reader.list_items("/comments", postId=post["id"]) == []


async def test_the_comment_count_omits_blocked_users(grower, other_grower, post):
    await other_grower.create_comment(post)

    await grower.block_user(other_grower)

    assert (await grower.get_post(post))["commentCount"] == 0


async def test_a_block_ends_both_follows(grower, other_grower):
    await grower.follow_user(other_grower)
    await other_grower.follow_user(grower)

    await grower.block_user(other_grower)

    profile = await grower.get_json(f"/users/{grower.user.id}")
    assert (profile["followerCount"], profile["followingCount"]) == (0, 0)


async def test_a_blocked_user_gets_404_for_the_blocker(grower, other_grower, post):
    await grower.block_user(other_grower)

    responses = [
        await other_grower.get(f"/users/{grower.user.id}"),
        await other_grower.put(f"/users/{grower.user.id}/follow"),
        await other_grower.put(f"/posts/{post['id']}/like"),
        await other_grower.post("/comments", json=build_comment_body(post)),
    ]

    assert [response.status_code for response in responses] == [404] * 4


async def test_the_block_list_omits_unblocked_users(grower, other_grower, create_grower):
    unblocked_grower = await create_grower()
    await grower.block_user(other_grower)
    await grower.block_user(unblocked_grower)

    await grower.delete(f"/users/{unblocked_grower.user.id}/block")

    assert get_ids(await grower.list_items("/me/blocks")) == [str(other_grower.user.id)]
