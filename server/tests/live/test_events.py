from benchmarks.api_process import run_api_process
from tests.factories import BRITTANY_GROUP_ID, Grower
from tests.live.sockets import receive_event, receive_pending_kinds


async def test_a_comment_reaches_a_socket_on_another_api_process(
    grower, other_grower, post, connect_grower, settings
):
    socket = await connect_grower(other_grower)

    with run_api_process(settings.database_url) as url:
        async with Grower(grower.user, grower.token, base_url=url, trust_env=False) as client:
            comment = await client.create_comment(post)

    expected = {"kind": "comment_added", "postId": post["id"], "commentId": comment["id"]}
    assert await receive_event(socket) == expected


async def test_a_record_change_carries_its_revision(grower, plot, connect_grower):
    socket = await connect_grower(grower)

    activity = await grower.create_activity(plot)

    expected = {"kind": "records_changed", "revision": activity["revision"]}
    assert await receive_event(socket) == expected


async def test_a_record_change_reaches_no_other_user(grower, other_grower, connect_grower):
    socket = await connect_grower(other_grower)

    await grower.create_plot()
    await grower.follow_user(other_grower)

    assert (await receive_event(socket))["kind"] == "notification"


async def test_a_new_post_reaches_only_members(grower, other_grower, connect_grower):
    await other_grower.join_group()
    socket = await connect_grower(other_grower)

    await grower.create_post(groupIds=[BRITTANY_GROUP_ID])
    post = await grower.create_post()

    assert (await receive_event(socket))["postId"] == post["id"]


async def test_a_follower_gets_each_change_of_a_share(grower, other_grower, plot, connect_grower):
    await other_grower.follow_user(grower)
    socket = await connect_grower(other_grower)

    activity = await grower.create_activity(plot, shared=True)
    for changes in [{"note": "Sweet"}, {"shared": False}, {"shared": True}]:
        await grower.patch_json(f"/activities/{activity['id']}", changes)

    expected = ["post_created", "post_updated", "post_removed", "post_restored"]
    assert await receive_pending_kinds(socket, other_grower) == expected


async def test_a_repeated_like_sends_one_event(grower, other_grower, post, connect_grower):
    socket = await connect_grower(grower)

    await other_grower.like_post(post)
    await other_grower.like_post(post)

    assert await receive_pending_kinds(socket, grower) == ["likes_changed"]


async def test_hiding_is_the_last_event_of_a_post(
    grower, other_grower, moderator, post, connect_grower
):
    socket = await connect_grower(other_grower)

    await moderator.moderate_post(post, "hide")
    await grower.delete(f"/posts/{post['id']}")

    assert await receive_pending_kinds(socket, other_grower) == ["post_hidden"]


async def test_a_blocked_user_gets_no_event_about_the_blocker(
    grower, other_grower, moderator, connect_grower
):
    third_party_post = await moderator.create_post()
    await other_grower.join_group()
    await grower.block_user(other_grower)
    socket = await connect_grower(other_grower)

    await moderator.create_comment(await grower.create_post())
    await grower.create_comment(third_party_post)

    assert await receive_pending_kinds(socket, other_grower) == []


async def test_a_like_reaches_no_user_outside_the_feed(grower, other_grower, post, connect_grower):
    socket = await connect_grower(other_grower)

    await grower.like_post(post)

    assert await receive_pending_kinds(socket, other_grower) == []


async def test_the_edit_of_a_private_field_sends_no_event(
    grower, other_grower, plot, connect_grower
):
    activity = await grower.create_activity(plot, shared=True)
    socket = await connect_grower(other_grower)

    await grower.patch_json(f"/activities/{activity['id']}", {"laborMin": 25})

    assert await receive_pending_kinds(socket, other_grower) == []
