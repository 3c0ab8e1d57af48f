from datetime import date
from uuid import uuid4

import pytest
from sqlalchemy import select

from cropkin.accounts.models import User
from cropkin.gamification.models import LeaderboardEntry
from tests.accounts.factories import build_bearer_header, get_user_id
from tests.factories import TOMATO_GROUP_ID
from tests.responses import get_error


async def test_acceptance_check_12_deletion_signs_out_and_posts_show_deleted_user(
    grower, post, other_grower
):
    response = await grower.delete("/me")

    assert response.json()["deletionRequestedAt"] is not None
    assert get_error(await grower.get("/me")) == (401, "account_deleted")
    assert (await other_grower.get_post(post))["author"]["displayName"] == "deleted user"


async def test_only_the_comments_of_the_deleted_user_lose_their_name(grower, post, other_grower):
    await grower.create_comment(post)
    await other_grower.create_comment(post)

    await grower.delete("/me")

    comments = await other_grower.list_items("/comments", postId=post["id"])
    names = {comment["author"]["displayName"] for comment in comments}
    assert names == {"deleted user", other_grower.user.display_name}


async def test_credentials_name_and_home_are_cleared(create_grower, session_factory):
    grower = await create_grower(password_hash="hash", home_lat=48.1, home_lng=-1.7)

    await grower.delete("/me")

    statement = select(User.email, User.password_hash, User.display_name, User.home_lat)
    async with session_factory() as session:
        assert (await session.execute(statement)).one() == (None, None, "", None)


async def test_the_address_can_register_a_new_account(grower, sign_up):
    await grower.delete("/me")

    assert get_user_id(await sign_up(email=grower.user.email)) != str(grower.user.id)


async def test_the_identity_gets_a_new_account(sign_in_with_provider, anonymous_client):
    first_response = await sign_in_with_provider()

    await anonymous_client.delete("/me", headers=build_bearer_header(first_response))

    assert get_user_id(await sign_in_with_provider()) != get_user_id(first_response)


async def test_the_user_leaves_their_groups(grower, other_grower):
    await grower.join_group()
    await other_grower.join_group()

    await grower.delete("/me")

    assert (await other_grower.get_json(f"/groups/{TOMATO_GROUP_ID}"))["memberCount"] == 1


async def test_follows_end_in_both_directions(grower, other_grower):
    await grower.follow_user(other_grower)
    await other_grower.follow_user(grower)

    await grower.delete("/me")

    profile = await other_grower.get_json(f"/users/{other_grower.user.id}")
    assert (profile["followerCount"], profile["followingCount"]) == (0, 0)


@pytest.mark.parametrize("path", ["/places", "/nearby/activities"])
async def test_only_the_markers_of_the_deleted_user_leave_the_map(grower, other_grower, path):
    position = {"lat": 48.1, "lng": -1.7}
    for author in (grower, other_grower):
        await author.create_activity(await author.create_plot(centroid=position), shared=True)
        place = {"id": str(uuid4()), "kind": "farm", "name": "Farm"} | position
        await author.post_json("/places", place)

    await grower.delete("/me")

    assert len(await other_grower.list_items(path, **position)) == 1


async def test_leaderboard_entries_are_erased(grower, session_factory):
    async with session_factory.begin() as session:
        session.add(
            LeaderboardEntry(
                user_id=grower.user.id, board_key="key", month_start=date(2026, 7, 1), score=12
            )
        )

    await grower.delete("/me")

    async with session_factory() as session:
        assert await session.scalar(select(LeaderboardEntry)) is None
