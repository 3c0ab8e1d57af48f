import pytest

from tests.community.map_factories import CENTER, create_place
from tests.responses import get_error, get_ids


@pytest.fixture
async def place(grower, other_grower):
    place = await create_place(grower)
    await other_grower.send_command("POST", f"/places/{place['id']}/report", {"reason": "Closed"})
    return place


async def moderate_place(moderator, place, action):
    await moderator.send_command("POST", f"/moderation/places/{place['id']}", {"action": action})


async def test_one_report_queues_the_place_with_its_author_and_reason(grower, moderator, place):
    [item] = await moderator.list_items("/moderation/places")

    assert (item["id"], item["author"]["id"]) == (place["id"], str(grower.user.id))
    assert [report["reason"] for report in item["reports"]] == ["Closed"]


async def test_reported_places_are_counted(moderator, place):
    assert (await moderator.get_json("/moderation/counts"))["reportedPlaceCount"] == 1


async def test_the_reporter_sees_the_place_marked_as_reported(other_grower, place):
    [item] = await other_grower.list_items("/places", **CENTER)

    assert item["isReportedByViewer"]


async def test_a_removed_place_stays_off_the_map_after_an_edit(grower, moderator, place):
    await moderate_place(moderator, place, "hide")

    await grower.patch_json(f"/places/{place['id']}", {"name": "Quay market"})

    assert await grower.list_items("/places", **CENTER) == []


async def test_dismissing_empties_the_queue_and_keeps_the_place(moderator, place):
    await moderate_place(moderator, place, "restore")

    assert await moderator.list_items("/moderation/places") == []
    assert get_ids(await moderator.list_items("/places", **CENTER)) == [place["id"]]


async def test_a_grower_cannot_remove_a_place(other_grower, place):
    response = await other_grower.post(f"/moderation/places/{place['id']}", json={"action": "hide"})

    assert get_error(response) == (403, "not_moderator")
