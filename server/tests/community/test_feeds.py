import pytest

from tests.factories import BRITTANY_GROUP_ID, TOMATO_GROUP_ID
from tests.queries import count_queries
from tests.responses import get_ids


async def test_the_feed_omits_unjoined_groups(other_grower, post):
    await other_grower.join_group(BRITTANY_GROUP_ID)

    assert await other_grower.list_items("/posts") == []


async def test_the_feed_includes_followed_users(grower, other_grower, post):
    await other_grower.follow_user(grower)

    assert get_ids(await other_grower.list_items("/posts")) == [post["id"]]


async def test_a_post_from_several_sources_appears_once(grower, other_grower):
    post = await grower.create_post(groupIds=[TOMATO_GROUP_ID, BRITTANY_GROUP_ID])
    await other_grower.join_group(TOMATO_GROUP_ID)
    await other_grower.join_group(BRITTANY_GROUP_ID)
    await other_grower.follow_user(grower)

    assert get_ids(await other_grower.list_items("/posts")) == [post["id"]]


async def test_a_group_feed_omits_other_groups(grower, post):
    assert await grower.list_items("/posts", groupId=BRITTANY_GROUP_ID) == []


async def test_an_author_feed_omits_other_authors(grower, other_grower, post):
    await other_grower.create_post()

    posts = await other_grower.list_items("/posts", authorId=str(grower.user.id))

    assert get_ids(posts) == [post["id"]]


async def test_a_new_post_does_not_shift_the_next_page(grower):
    posts = [await grower.create_post() for _ in range(3)]
    first_page = await grower.get_json("/posts", limit=2)
    await grower.create_post()

    other_posts = await grower.list_items("/posts", cursor=first_page["nextCursor"])

    assert first_page["items"] + other_posts == posts[::-1]


@pytest.mark.parametrize("path", ["/posts", f"/posts?groupId={TOMATO_GROUP_ID}"])
async def test_more_posts_add_no_query(grower, create_grower, post, path):
    expected_count = await count_queries(grower, path)

    for _ in range(3):
        author = await create_grower()
        activity = await author.create_activity(await author.create_plot())
        await grower.create_comment(await author.create_post(activityId=activity["id"]))

    assert await count_queries(grower, path) == expected_count > 0
