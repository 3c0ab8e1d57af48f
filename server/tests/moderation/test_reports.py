import asyncio

from cropkin.moderation import reports
from tests.factories import TOMATO_GROUP_ID
from tests.responses import get_error, get_ids


async def test_acceptance_check_8_the_third_report_queues_a_post_and_hiding_removes_it(
    grower, moderator, post, reporters
):
    await reporters[0].report_post(post)
    await reporters[1].report_post(post)
    assert await moderator.list_items("/moderation") == []

    await reporters[2].report_post(post)
    assert get_ids(await moderator.list_items("/moderation")) == [post["id"]]

    await moderator.moderate_post(post, "hide")
    for viewer in (grower, moderator, reporters[0]):
        await viewer.join_group()
        for params in [{}, {"groupId": TOMATO_GROUP_ID}, {"authorId": str(grower.user.id)}]:
            assert await viewer.list_items("/posts", **params) == []


async def test_a_reported_post_stays_in_feeds(other_grower, reported_post):
    posts = await other_grower.list_items("/posts", groupId=TOMATO_GROUP_ID)

    assert get_ids(posts) == [reported_post["id"]]


async def test_every_viewer_gets_the_status(other_grower, reported_post):
    assert (await other_grower.get_post(reported_post))["status"] == "reported"


async def test_is_reported_by_viewer_depends_on_the_viewer(other_grower, reporters, reported_post):
    posts = [await viewer.get_post(reported_post) for viewer in (reporters[0], other_grower)]

    assert [post["isReportedByViewer"] for post in posts] == [True, False]


async def test_three_reports_by_one_user_count_once(grower, other_grower, post):
    for _ in range(3):
        await other_grower.report_post(post)

    assert (await grower.get_post(post))["status"] == "visible"


async def test_concurrent_reports_reach_the_threshold(grower, moderator, reporters):
    for _ in range(5):
        post = await grower.create_post()
        await asyncio.gather(*(reporter.report_post(post) for reporter in reporters * 2))

    queue = await moderator.list_items("/moderation")

    assert [len(item["reports"]) for item in queue] == [3] * 5


async def test_an_author_cannot_report_their_post(grower, post):
    response = await grower.post(f"/posts/{post['id']}/report", json={"reason": "spam"})

    assert get_error(response) == (409, "own_content")


async def test_reports_are_rate_limited(other_grower, post, monkeypatch):
    monkeypatch.setattr(reports, "MAX_REPORTS_PER_DAY", 0)

    response = await other_grower.post(f"/posts/{post['id']}/report", json={"reason": "spam"})

    assert get_error(response) == (429, "rate_limited")
