import pytest

from tests.community.map_factories import create_place
from tests.notifications.factories import list_inbox_contents


async def test_a_moderator_is_notified_when_a_post_enters_the_queue(moderator, reported_post):
    assert await list_inbox_contents(moderator) == [
        {"kind": "content_reported", "contentKind": "post", "contentId": reported_post["id"]}
    ]


async def test_a_report_below_the_threshold_notifies_no_moderator(moderator, other_grower, post):
    await other_grower.report_post(post)

    assert await list_inbox_contents(moderator) == []


async def test_a_decision_deletes_the_notification_of_another_moderator(
    moderator, reported_post, create_grower
):
    other_moderator = await create_grower(is_moderator=True)

    await other_moderator.moderate_post(reported_post, "restore")

    assert await list_inbox_contents(moderator) == []


async def test_hiding_twice_notifies_the_author_once(grower, moderator, post):
    await moderator.moderate_post(post, "hide")
    await moderator.moderate_post(post, "hide")

    assert await list_inbox_contents(grower) == [{"kind": "post_hidden", "postId": post["id"]}]


async def test_a_restore_deletes_only_the_notification_of_the_hide(
    grower, other_grower, moderator, post
):
    await other_grower.create_comment(post)
    await moderator.moderate_post(post, "hide")

    await moderator.moderate_post(post, "restore")

    assert [item["kind"] for item in await list_inbox_contents(grower)] == ["new_comment"]


@pytest.mark.parametrize(
    ("actions", "expected_kinds"), [(["hide", "hide"], ["place_hidden"]), (["hide", "restore"], [])]
)
async def test_the_author_of_a_hidden_place_is_notified(grower, moderator, actions, expected_kinds):
    place = await create_place(grower)

    for action in actions:
        await moderator.send_command(
            "POST", f"/moderation/places/{place['id']}", {"action": action}
        )

    assert [item["kind"] for item in await list_inbox_contents(grower)] == expected_kinds


async def test_the_author_of_a_hidden_comment_gets_its_text(
    other_grower, moderator, reported_comment
):
    await moderator.post(f"/moderation/comments/{reported_comment['id']}", json={"action": "hide"})

    [content] = await list_inbox_contents(other_grower)
    assert (content["kind"], content["text"]) == ("comment_hidden", reported_comment["text"])


async def test_a_repeated_suspension_notifies_once(grower, moderator):
    await moderator.suspend_user(grower)

    await moderator.suspend_user(grower)

    assert [item["isSuspended"] for item in await list_inbox_contents(grower)] == [True]


async def test_a_reinstated_user_is_notified(grower, moderator):
    await moderator.suspend_user(grower)

    await moderator.delete(f"/moderation/suspensions/{grower.user.id}")

    assert [item["isSuspended"] for item in await list_inbox_contents(grower)] == [False, True]
