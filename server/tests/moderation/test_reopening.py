import pytest

from tests.notifications.factories import list_inbox_contents
from tests.responses import get_ids


@pytest.mark.parametrize("action", ["hide", "restore"])
async def test_a_post_returns_to_the_queue_with_its_reports(moderator, reported_post, action):
    await moderator.moderate_post(reported_post, action)

    await moderator.moderate_post(reported_post, "reopen")

    assert [len(item["reports"]) for item in await moderator.list_items("/moderation")] == [3]


async def test_undoing_a_hide_keeps_earlier_reports_dismissed(moderator, reported_post):
    await moderator.moderate_post(reported_post, "restore")
    await moderator.moderate_post(reported_post, "hide")

    await moderator.moderate_post(reported_post, "reopen")

    assert (await moderator.get_post(reported_post))["status"] == "visible"


async def test_undoing_a_restore_keeps_earlier_reports_dismissed(
    create_grower, moderator, reported_post
):
    await moderator.moderate_post(reported_post, "restore")
    for _ in range(3):
        await (await create_grower()).report_post(reported_post)
    await moderator.moderate_post(reported_post, "restore")

    await moderator.moderate_post(reported_post, "reopen")

    assert [len(item["reports"]) for item in await moderator.list_items("/moderation")] == [3]


async def test_undoing_a_hide_deletes_its_notification(grower, moderator, reported_post):
    await moderator.moderate_post(reported_post, "hide")

    await moderator.moderate_post(reported_post, "reopen")

    assert await list_inbox_contents(grower) == []


async def test_a_post_that_is_hidden_again_keeps_its_reasons(moderator, reported_post):
    for action in ["hide", "restore", "hide"]:
        await moderator.moderate_post(reported_post, action)

    [item] = await moderator.list_items("/moderation", status="hidden")

    assert len(item["reports"]) == 3


async def test_a_post_returns_to_its_position_in_the_queue(
    grower, moderator, reporters, reported_post
):
    later_post = await grower.create_post()
    for reporter in reporters:
        await reporter.report_post(later_post)
    await moderator.moderate_post(reported_post, "hide")

    await moderator.moderate_post(reported_post, "reopen")

    assert get_ids(await moderator.list_items("/moderation")) == get_ids(
        [later_post, reported_post]
    )
