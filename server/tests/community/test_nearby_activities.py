import pytest

from cropkin.core.geo import snap_to_grid
from cropkin.core.schemas import Coordinate
from tests.community.map_factories import CENTER, mark_account_deleted, offset_latitude
from tests.responses import get_ids

CELL_CENTER = snap_to_grid(Coordinate(**CENTER)).model_dump()


async def list_nearby(grower, center=CENTER, **params):
    return await grower.list_items("/nearby/activities", **center, **params)


@pytest.fixture
async def activity(grower, plot):
    costs = [{"label": "Crates", "amountEur": 3}]
    return await grower.create_activity(plot, shared=True, costs=costs, laborMin=20)


async def test_an_item_holds_only_public_fields_at_the_grid_position(
    grower, other_grower, activity
):
    [post] = await grower.list_items("/posts", authorId=str(grower.user.id))
    public_names = ["id", "type", "crop", "variety", "quantity", "unit", "note", "photoUrls"]

    [item] = await list_nearby(other_grower, offset_latitude(CELL_CENTER, 6))

    assert item == {
        **{name: activity[name] for name in public_names},
        **CELL_CENTER,
        "date": "2026-07-14",
        "postId": post["id"],
        "author": post["author"],
        "isOwn": False,
        "distanceKm": 6,
    }


@pytest.mark.parametrize(
    ("distance_km", "expected_count"), [(24.99, 1), (25.01, 0), (-24.99, 1), (-25.01, 0)]
)
async def test_the_radius_is_measured_to_the_grid_position(
    other_grower, activity, distance_km, expected_count
):
    items = await list_nearby(other_grower, offset_latitude(CELL_CENTER, distance_km))

    assert len(items) == expected_count


async def test_a_page_holds_the_latest_shares_sorted_by_distance(grower, plot):
    _oldest, nearer, farther = [
        await grower.create_activity(plot, shared=True, **offset_latitude(CENTER, distance_km))
        for distance_km in [0, 5, 10]
    ]

    assert get_ids(await list_nearby(grower, limit=2)) == get_ids([nearer, farther])


async def test_the_next_page_holds_the_earlier_shares(grower, plot):
    oldest, *_ = [await grower.create_activity(plot, shared=True) for _ in range(3)]
    first_page = await grower.get_json("/nearby/activities", **CENTER, limit=2)

    assert get_ids(await list_nearby(grower, cursor=first_page["nextCursor"])) == [oldest["id"]]


async def test_a_private_activity_linked_to_a_post_is_not_listed(grower, plot):
    activity = await grower.create_activity(plot)
    await grower.create_post(activityId=activity["id"])

    assert await list_nearby(grower) == []


async def test_unsharing_removes_the_item(grower, activity):
    await grower.patch_json(f"/activities/{activity['id']}", {"shared": False})

    assert await list_nearby(grower) == []


async def test_hiding_the_post_removes_the_item(grower, moderator, activity):
    [item] = await list_nearby(grower)

    await moderator.moderate_post({"id": item["postId"]}, "hide")

    assert await list_nearby(grower) == []


async def test_a_user_blocked_by_the_author_sees_no_item(grower, other_grower, activity):
    await grower.block_user(other_grower)

    assert await list_nearby(other_grower) == []


async def test_account_deletion_removes_the_item(grower, other_grower, activity, session_factory):
    await mark_account_deleted(session_factory, grower)

    assert await list_nearby(other_grower) == []
