import pytest

from tests.community.map_factories import (
    CENTER,
    build_place_body,
    create_place,
    mark_account_deleted,
    offset_latitude,
)
from tests.responses import get_error, get_field_errors, get_ids


@pytest.fixture
async def place(grower):
    return await create_place(grower, openingNote="Saturdays")


async def test_another_grower_sees_the_place_without_its_author(place, other_grower):
    places = await other_grower.list_items("/places", **offset_latitude(CENTER, 3.2))

    assert places == [
        place | {"addedBy": None, "isOwn": False, "distanceKm": 3.2, "isReportedByViewer": False}
    ]


async def test_a_replayed_create_adds_one_place(grower):
    body = build_place_body()

    for _ in range(2):
        await grower.post_json("/places", body)

    assert get_ids(await grower.list_items("/places", **CENTER)) == [body["id"]]


async def test_a_replayed_create_does_not_restore_a_deleted_place(grower, place):
    await grower.send_command("DELETE", f"/places/{place['id']}")

    await grower.send_command("POST", "/places", build_place_body(id=place["id"]))

    assert await grower.list_items("/places", **CENTER) == []


async def test_an_edit_changes_only_the_fields_sent(grower, place):
    await grower.patch_json(f"/places/{place['id']}", {"name": "Quay market"})

    [edited] = await grower.list_items("/places", **CENTER)
    assert (edited["name"], edited["openingNote"]) == ("Quay market", "Saturdays")


async def test_a_blank_opening_note_clears_it(grower, place):
    edited = await grower.patch_json(f"/places/{place['id']}", {"openingNote": " "})

    assert edited["openingNote"] is None


async def test_a_deleted_place_cannot_be_edited(grower, place):
    await grower.send_command("DELETE", f"/places/{place['id']}")

    response = await grower.patch(f"/places/{place['id']}", json={"name": "Quay market"})

    assert get_error(response) == (404, "place_not_found")


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
async def test_only_the_author_changes_a_place(place, other_grower, method):
    response = await other_grower.request(method, f"/places/{place['id']}", json={})

    assert get_error(response) == (404, "place_not_found")


@pytest.mark.parametrize(
    ("field", "value"), [("name", " "), ("kind", "shop"), ("lat", 91), ("openingNote", "x" * 201)]
)
async def test_an_invalid_field_is_named(grower, field, value):
    response = await grower.post("/places", json=build_place_body(**{field: value}))

    assert list(get_field_errors(response)) == [field]


async def test_a_suspended_user_cannot_add_a_place(grower, moderator):
    await moderator.suspend_user(grower)

    response = await grower.post("/places", json=build_place_body())

    assert get_error(response) == (403, "posting_suspended")


async def test_a_suspended_user_cannot_edit_a_place(grower, place, moderator):
    await moderator.suspend_user(grower)

    response = await grower.patch(f"/places/{place['id']}", json={"name": "Advert"})

    assert get_error(response) == (403, "posting_suspended")


async def test_pages_run_from_nearest_to_farthest_across_ties(grower):
    for distance_km in [9, 4, 1, 4]:
        await create_place(grower, **offset_latitude(CENTER, distance_km))

    page = await grower.get_json("/places", **CENTER, limit=2)
    places = page["items"] + await grower.list_items("/places", **CENTER, cursor=page["nextCursor"])

    assert [place["distanceKm"] for place in places] == [1, 4, 4, 9]


async def test_a_malformed_cursor_is_refused(grower):
    response = await grower.get("/places", params=CENTER | {"cursor": "nan_1"})

    assert get_error(response) == (422, "invalid_cursor")


@pytest.mark.parametrize(
    ("center", "position", "expected_count"),
    [
        pytest.param((48, 0), (48.2248, 0), 1, id="24.997 km north"),
        pytest.param((48, 0), (48.2249, 0), 0, id="25.008 km north"),
        pytest.param((60, 0), (60, 0.449), 1, id="24.96 km east"),
        pytest.param((60, 0), (60, 0.45), 0, id="25.02 km east"),
        pytest.param((0, 0), (0.2, 0.2), 0, id="corner of the box"),
        pytest.param((-16.8, 179.95), (-16.8, -179.95), 1, id="antimeridian eastward"),
        pytest.param((-16.8, -179.95), (-16.8, 179.95), 1, id="antimeridian westward"),
        pytest.param((89.9, 0), (89.9, 180), 1, id="across the north pole"),
        pytest.param((-90, 0), (-89.9, 77), 1, id="from the south pole"),
        pytest.param((89.85, 0), (89.85, 180), 0, id="33 km across the north pole"),
    ],
)
async def test_the_radius_is_25_km(grower, center, position, expected_count):
    await create_place(grower, lat=position[0], lng=position[1])

    places = await grower.list_items("/places", lat=center[0], lng=center[1])

    assert len(places) == expected_count


async def test_a_blocked_users_place_is_not_listed(grower, place, other_grower):
    await other_grower.block_user(grower)

    assert await other_grower.list_items("/places", **CENTER) == []


async def test_a_deleted_users_place_is_not_listed(grower, place, other_grower, session_factory):
    await mark_account_deleted(session_factory, grower)

    assert await other_grower.list_items("/places", **CENTER) == []


async def test_a_latitude_next_to_zero_does_not_underflow(grower):
    await create_place(grower, lat=0, lng=0)

    assert len(await grower.list_items("/places", lat=1e-200, lng=0)) == 1
