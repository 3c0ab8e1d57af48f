import asyncio

import pytest

from tests.factories import build_comment_body
from tests.notifications.factories import list_inbox_contents
from tests.responses import get_error, get_field_errors, get_ids


@pytest.fixture
async def comment(other_grower, post):
    return await other_grower.create_comment(post)


async def test_comments_are_listed_newest_first(grower, post, comment):
    reply = await grower.create_comment(post)

    comments = await grower.list_items("/comments", postId=post["id"])

    assert get_ids(comments) == get_ids([reply, comment])


async def test_501_characters_are_refused(grower, post):
    response = await grower.post("/comments", json=build_comment_body(post, text="a" * 501))

    assert get_field_errors(response) == {"text": "string_too_long"}


async def test_concurrent_replays_count_and_notify_once(other_grower, post, services):
    body = build_comment_body(post)

    await asyncio.gather(*(other_grower.post_json("/comments", body) for _ in range(4)))

    assert (await other_grower.get_post(post))["commentCount"] == 1
    assert len(services.notifier.messages) == 1


async def test_a_replay_does_not_restore_a_deleted_comment(other_grower, post, comment):
    await other_grower.delete(f"/comments/{comment['id']}")

    response = await other_grower.post("/comments", json=build_comment_body(post, id=comment["id"]))

    assert (response.status_code, (await other_grower.get_post(post))["commentCount"]) == (204, 0)


async def test_only_the_author_deletes_a_comment(grower, comment):
    response = await grower.delete(f"/comments/{comment['id']}")

    assert get_error(response) == (404, "comment_not_found")


async def test_a_comment_notifies_the_author_of_the_post(grower, services, comment):
    [(user_id, message)] = services.notifier.messages

    assert (user_id, message.title) == (grower.user.id, "Hillside Garden commented on your post")


async def test_a_comment_on_an_own_post_notifies_nobody(grower, post, services):
    await grower.create_comment(post)

    assert services.notifier.messages == []


async def test_a_deleted_comment_leaves_the_inbox(grower, other_grower, post, comment):
    await other_grower.create_comment(post, text="Kept")

    await other_grower.delete(f"/comments/{comment['id']}")

    assert [content["text"] for content in await list_inbox_contents(grower)] == ["Kept"]


async def test_a_deleted_post_accepts_no_comment(grower, other_grower, post):
    await grower.delete(f"/posts/{post['id']}")

    response = await other_grower.post("/comments", json=build_comment_body(post))

    assert get_error(response) == (404, "post_not_found")


@pytest.mark.parametrize("is_blocked_by_commenter", [True, False])
async def test_a_block_with_the_post_author_removes_the_comment_for_everyone(
    grower, other_grower, create_grower, post, is_blocked_by_commenter
):
    reader = await create_grower()
    expected_comment = await reader.create_comment(post)
    await other_grower.create_comment(post)
    blocker, target = (other_grower, grower) if is_blocked_by_commenter else (grower, other_grower)

    await blocker.block_user(target)

    assert await reader.list_items("/comments", postId=post["id"]) == [expected_comment]
    assert (await reader.get_post(post))["commentCount"] == 1


async def test_a_blocked_moderator_cannot_comment(grower, moderator, post):
    await grower.block_user(moderator)

    response = await moderator.post("/comments", json=build_comment_body(post))

    assert get_error(response) == (404, "post_not_found")
