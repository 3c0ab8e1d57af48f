from tests.factories import TOMATO_GROUP_ID


async def test_a_post_has_the_ids_of_its_author_groups_and_activity(grower, other_grower, plot):
    activity = await grower.create_activity(plot)

    post = await other_grower.get_post(await grower.create_post(activityId=activity["id"]))

    expected = (str(grower.user.id), [TOMATO_GROUP_ID], activity["id"])
    assert (post["authorId"], post["groupIds"], post["activityId"]) == expected


async def test_a_comment_has_the_id_of_its_author(other_grower, post):
    assert (await other_grower.create_comment(post))["authorId"] == str(other_grower.user.id)
