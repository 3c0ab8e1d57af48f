from tests.responses import get_error


async def send_decision(moderator, post, action, expected_status):
    body = {"action": action, "expectedStatus": expected_status}
    return await moderator.post(f"/moderation/{post['id']}", json=body)


async def test_keeping_a_post_does_not_undo_an_unseen_hide(moderator, reported_post):
    await moderator.moderate_post(reported_post, "hide")

    await send_decision(moderator, reported_post, "restore", "reported")

    assert (await moderator.get_post(reported_post))["status"] == "hidden"


async def test_a_decision_on_a_post_that_left_the_queue_is_refused(moderator, reported_post):
    await moderator.moderate_post(reported_post, "restore")

    response = await send_decision(moderator, reported_post, "hide", "reported")

    assert get_error(response) == (409, "already_moderated")


async def test_unseen_reports_do_not_prevent_a_hide(moderator, reported_post):
    response = await send_decision(moderator, reported_post, "hide", "visible")

    assert response.status_code == 204
