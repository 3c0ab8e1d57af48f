"""No route lets one user read or change the records of another."""

import pytest

from tests.factories import build_activity_body
from tests.responses import get_error


@pytest.mark.parametrize("method", ["GET", "PATCH", "DELETE"])
async def test_record_of_another_user_is_not_found(other_grower, stored_resource, method):
    response = await other_grower.request(method, stored_resource.path, json={})

    assert get_error(response) == (404, f"{stored_resource.kind}_not_found")


async def test_create_with_the_id_of_another_user_is_a_conflict(other_grower, stored_resource):
    response = await other_grower.post(stored_resource.collection_path, json=stored_resource.body)

    assert get_error(response) == (409, "id_conflict")


async def test_writes_of_another_user_change_nothing(grower, other_grower, stored_resource):
    expected = await grower.get_json("/sync")
    body = stored_resource.body | stored_resource.changes

    await other_grower.post(stored_resource.collection_path, json=body)
    await other_grower.patch(stored_resource.path, json=stored_resource.changes)
    await other_grower.delete(stored_resource.path)

    assert await grower.get_json("/sync") == expected


async def test_list_omits_the_records_of_another_user(other_grower, stored_resource):
    assert await other_grower.list_items(stored_resource.collection_path) == []


async def test_sync_omits_the_rows_and_tombstones_of_another_user(create_grower, grower, plot):
    await grower.create_activity(plot)
    await grower.delete(f"/activities/{(await grower.create_activity(plot))['id']}")
    other_grower = await create_grower(last_revision=100)

    page = await other_grower.get_json("/sync")

    assert page["plots"] + page["activities"] + page["deleted"] == []


async def test_patch_cannot_transfer_a_record(grower, other_grower, stored_resource):
    record = await grower.patch_json(stored_resource.path, {"ownerId": str(other_grower.user.id)})

    assert record["ownerId"] == str(grower.user.id)


async def test_filter_by_the_plot_of_another_user_matches_nothing(grower, other_grower, plot):
    await grower.create_activity(plot)

    assert await other_grower.list_items("/activities", plotId=plot["id"]) == []


async def test_activity_cannot_be_created_on_the_plot_of_another_user(other_grower, plot):
    response = await other_grower.post("/activities", json=build_activity_body(plot))

    assert get_error(response) == (404, "plot_not_found")


async def test_activity_cannot_be_moved_to_the_plot_of_another_user(other_grower, plot):
    activity = await other_grower.create_activity(await other_grower.create_plot())

    response = await other_grower.patch(
        f"/activities/{activity['id']}", json={"plotId": plot["id"]}
    )

    assert get_error(response) == (404, "plot_not_found")
