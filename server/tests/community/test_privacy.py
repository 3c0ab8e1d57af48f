import re

import pytest
from sqlalchemy import delete

from cropkin.accounts.models import User
from tests.community.map_factories import mark_account_deleted
from tests.factories import TOMATO_GROUP_ID

COMMUNITY_TAGS = {"groups", "posts", "comments", "users", "moderation", "live"}
PRIVATE_FIELDS = {
    "email",
    "homeLat",
    "homeLng",
    "costs",
    "costEur",
    "amountEur",
    "salePricePerKgEur",
    "laborMin",
    "product",
    "plotId",
    "polygon",
    "centroid",
    "reporterId",
}
POLYGON = [
    {"lat": 48.123451, "lng": -1.765431},
    {"lat": 48.123551, "lng": -1.765431},
    {"lat": 48.123551, "lng": -1.765331},
]
PRIVATE_VALUES = ["@example", "Secret", "731.19", "86.53", "48.123", "1.765", "48.234", "1.876"]


def collect_field_names(node, schemas):
    """Return the property names in an OpenAPI node and in the schemas that it refers to."""
    if isinstance(node, list):
        return set().union(*(collect_field_names(item, schemas) for item in node))
    if not isinstance(node, dict):
        return set()
    if "$ref" in node:
        return collect_field_names(schemas[node["$ref"].split("/")[-1]], schemas)
    return set(node.get("properties", [])) | collect_field_names(list(node.values()), schemas)


@pytest.fixture
async def shared_post(grower):
    """The post of an activity that has a recognizable value in each private field."""
    await grower.patch_json("/me", {"homeLat": 48.234561, "homeLng": -1.876541})
    await grower.join_group()
    plot = await grower.create_plot(name="Secret plot", centroid=POLYGON[0], polygon=POLYGON)
    await grower.create_activity(
        plot,
        shared=True,
        costs=[{"label": "Secret cost", "amountEur": 731.19}],
        salePricePerKgEur=86.53,
        product="Secret product",
        photoUrls=[await grower.upload_photo()],
        **POLYGON[1],
    )
    [post] = await grower.list_items("/posts")
    return post


def test_no_community_response_schema_has_a_private_field(app):
    document = app.openapi()
    responses = [
        operation["responses"]
        for path_item in document["paths"].values()
        for operation in path_item.values()
        if COMMUNITY_TAGS.intersection(operation.get("tags", []))
    ]

    field_names = collect_field_names(responses, document["components"]["schemas"])

    assert {"displayName", "variety", "reason"} <= field_names
    assert field_names & PRIVATE_FIELDS == set()


async def test_no_community_response_has_a_private_value(grower, moderator, shared_post):
    linking_post = await grower.create_post(activityId=shared_post["activity"]["id"])
    comment = await grower.create_comment(shared_post)
    await grower.follow_user(moderator)
    await moderator.join_group()
    await moderator.post(f"/comments/{comment['id']}/report", json={"reason": "spam"})
    await moderator.moderate_post(linking_post, "hide")
    await moderator.suspend_user(grower)

    for path in [
        "/posts",
        f"/posts?groupId={TOMATO_GROUP_ID}",
        f"/posts?authorId={grower.user.id}",
        f"/posts/{shared_post['id']}",
        f"/comments?postId={shared_post['id']}",
        f"/users/{grower.user.id}",
        "/me/followers",
        "/notifications",
        "/moderation?status=hidden",
        "/moderation/comments",
        "/moderation/suspensions",
    ]:
        # The seconds of a timestamp could match a coordinate.
        text = re.sub(r"T[\d:.]+Z", "", (await moderator.get(path)).text)
        assert str(grower.user.id) in text, path
        assert [value for value in PRIVATE_VALUES if value in text] == [], path


async def test_two_positions_in_one_cell_give_one_location(grower, other_grower, plot):
    await other_grower.follow_user(grower)
    for position in POLYGON[0], {"lat": 48.125, "lng": -1.7665}:
        await grower.create_activity(plot, shared=True, **position)

    first_post, second_post = await other_grower.list_items("/posts")

    assert first_post["location"] == second_post["location"] is not None


async def test_a_linked_activity_has_no_location(grower, plot):
    activity = await grower.create_activity(plot)

    post = await grower.create_post(activityId=activity["id"])

    assert (post["activity"]["quantity"], post["location"]) == (4.2, None)


async def test_a_deleted_author_is_anonymous(grower, other_grower, shared_post, session_factory):
    await grower.create_comment(shared_post)

    await mark_account_deleted(session_factory, grower)

    post = await other_grower.get_post(shared_post)
    [comment] = await other_grower.list_items("/comments", postId=post["id"])
    expected = {"displayName": "deleted user", "skillLevel": None, "isDeleted": True}
    assert post["author"] == comment["author"] == expected | {"id": str(grower.user.id)}
    assert post["location"] is None


async def test_a_deleted_user_has_no_profile(grower, other_grower, session_factory):
    await mark_account_deleted(session_factory, grower)

    assert (await other_grower.get(f"/users/{grower.user.id}")).status_code == 404


async def test_a_deleted_user_leaves_the_inbox(grower, other_grower, post, session_factory):
    await other_grower.create_comment(post)

    await mark_account_deleted(session_factory, other_grower)

    assert await grower.list_items("/notifications") == []


async def test_counts_are_right_after_a_user_row_is_deleted(
    grower, other_grower, post, session_factory
):
    for user in (grower, other_grower):
        await user.like_post(post)
        await user.create_comment(post)

    async with session_factory.begin() as session:
        await session.execute(delete(User).filter_by(id=other_grower.user.id))

    post = await grower.get_post(post)
    assert (post["likeCount"], post["commentCount"]) == (1, 1)
