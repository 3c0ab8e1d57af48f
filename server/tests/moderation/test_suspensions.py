from tests.factories import build_comment_body, build_post_body
from tests.responses import get_error, get_ids


async def test_a_suspended_user_cannot_post(grower, moderator, post):
    await moderator.suspend_user(grower)

    response = await grower.post("/posts", json=build_post_body())

    assert get_error(response) == (403, "posting_suspended")


async def test_a_suspended_user_cannot_comment(grower, moderator, post):
    await moderator.suspend_user(grower)

    response = await grower.post("/comments", json=build_comment_body(post))

    assert get_error(response) == (403, "posting_suspended")


async def test_a_moderator_cannot_suspend_their_own_account(moderator):
    response = await moderator.put(f"/moderation/suspensions/{moderator.user.id}")

    assert get_error(response) == (409, "own_account")


async def test_a_suspended_user_is_listed(grower, moderator):
    await moderator.suspend_user(grower)

    assert get_ids(await moderator.list_items("/moderation/suspensions")) == [str(grower.user.id)]


async def test_the_own_profile_shows_the_suspension(grower, moderator):
    await moderator.suspend_user(grower)

    assert (await grower.get_json(f"/users/{grower.user.id}"))["isSuspended"] is True


async def test_lifting_the_suspension_allows_posting(grower, moderator, post):
    await moderator.suspend_user(grower)

    await moderator.delete(f"/moderation/suspensions/{grower.user.id}")

    assert (await grower.post("/posts", json=build_post_body())).status_code == 201
