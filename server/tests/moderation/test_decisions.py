import re
from uuid import uuid4

import pytest

from cropkin.routers.moderation import router
from tests.factories import build_comment_body
from tests.responses import get_error, get_ids


@pytest.mark.parametrize("route", router.routes, ids=lambda route: route.name)
async def test_a_grower_is_refused(grower, route):
    [method] = route.methods

    response = await grower.request(method, re.sub(r"\{.+?\}", str(uuid4()), route.path))

    assert get_error(response) == (403, "not_moderator")


async def test_a_hidden_post_is_not_found_by_others(other_grower, moderator, post):
    await moderator.moderate_post(post, "hide")

    for path in [f"/posts/{post['id']}", f"/comments?postId={post['id']}"]:
        assert get_error(await other_grower.get(path)) == (404, "post_not_found")


async def test_the_author_still_opens_a_hidden_post(grower, moderator, post):
    await moderator.moderate_post(post, "hide")

    assert (await grower.get_post(post))["status"] == "hidden"


async def test_a_hidden_post_accepts_no_comment(grower, moderator, post):
    await moderator.moderate_post(post, "hide")

    response = await grower.post("/comments", json=build_comment_body(post))

    assert get_error(response) == (403, "post_hidden")


async def test_a_restored_post_returns_to_the_feed(grower, moderator, post):
    await moderator.moderate_post(post, "hide")

    await moderator.moderate_post(post, "restore")

    assert await grower.list_items("/posts") == [post]


async def test_dismissed_reports_no_longer_count(other_grower, moderator, reporters, reported_post):
    await moderator.moderate_post(reported_post, "restore")

    for reporter in [*reporters, other_grower]:
        await reporter.report_post(reported_post)

    assert await moderator.list_items("/moderation") == []


async def test_a_deleted_post_leaves_the_queue(grower, moderator, reported_post):
    await grower.delete(f"/posts/{reported_post['id']}")

    assert await moderator.list_items("/moderation") == []


async def test_blocking_a_moderator_does_not_prevent_hiding(grower, moderator, post):
    await grower.block_user(moderator)

    await moderator.moderate_post(post, "hide")

    assert get_ids(await moderator.list_items("/moderation", status="hidden")) == [post["id"]]


async def test_one_report_queues_a_comment_with_its_reason(moderator, reported_comment):
    [item] = await moderator.list_items("/moderation/comments")

    assert (item["id"], item["reports"][0]["reason"]) == (reported_comment["id"], "Rude")


async def test_a_queued_comment_has_the_text_of_its_post(moderator, post, reported_comment):
    [item] = await moderator.list_items("/moderation/comments")

    assert item["postText"] == post["text"]


async def test_a_hidden_comment_leaves_the_post(grower, moderator, post, reported_comment):
    await moderator.post(f"/moderation/comments/{reported_comment['id']}", json={"action": "hide"})

    assert await grower.list_items("/comments", postId=post["id"]) == []


async def test_counts_cover_only_reported_content(moderator, reported_comment):
    counts = await moderator.get_json("/moderation/counts")

    assert counts == {"reportedPostCount": 0, "reportedCommentCount": 1, "reportedPlaceCount": 0}
