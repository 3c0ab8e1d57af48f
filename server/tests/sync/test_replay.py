import asyncio

import pytest

from cropkin.accounts.records import allocate_revision
from cropkin.accounts.sessions import AccountDeletedError
from tests.factories import build_activity_body
from tests.responses import get_error, get_ids


async def list_record_ids(grower, resource):
    return get_ids(await grower.list_items(resource.collection_path))


async def test_create_retried_3_times_stores_one_record(grower, stored_resource):
    for _ in range(3):
        await grower.post_json(stored_resource.collection_path, stored_resource.body)

    assert await list_record_ids(grower, stored_resource) == [stored_resource.body["id"]]


async def test_concurrent_creates_all_return_one_record(grower, resource):
    requests = [grower.post_json(resource.collection_path, resource.body) for _ in range(5)]

    records = await asyncio.gather(*requests)

    assert len({(record["id"], record["revision"]) for record in records}) == 1


async def test_replayed_create_keeps_a_later_edit(grower, stored_resource):
    await grower.patch_json(stored_resource.path, stored_resource.changes)

    record = await grower.post_json(stored_resource.collection_path, stored_resource.body)

    assert stored_resource.changes.items() <= record.items()


async def test_replayed_create_does_not_restore_a_deleted_record(grower, deleted_resource):
    response = await grower.post(deleted_resource.collection_path, json=deleted_resource.body)

    assert (response.status_code, await list_record_ids(grower, deleted_resource)) == (204, [])


async def test_repeated_delete_succeeds(grower, deleted_resource):
    assert (await grower.delete(deleted_resource.path)).status_code == 204


async def test_concurrent_deletes_all_succeed(grower, stored_resource):
    responses = await asyncio.gather(*[grower.delete(stored_resource.path) for _ in range(3)])

    assert [response.status_code for response in responses] == [204] * 3


async def test_edit_of_a_deleted_record_is_not_found(grower, deleted_resource):
    response = await grower.patch(deleted_resource.path, json=deleted_resource.changes)

    assert get_error(response) == (404, f"{deleted_resource.kind}_not_found")


async def test_delete_wins_over_a_concurrent_edit(grower, stored_resource):
    await asyncio.gather(
        grower.delete(stored_resource.path),
        grower.patch(stored_resource.path, json=stored_resource.changes),
    )

    assert await list_record_ids(grower, stored_resource) == []


async def test_concurrent_edits_of_different_fields_both_apply(grower, plot):
    path = f"/activities/{(await grower.create_activity(plot))['id']}"

    await asyncio.gather(
        grower.patch_json(path, {"note": "Ripe"}), grower.patch_json(path, {"laborMin": 15})
    )

    activity = await grower.get_json(path)
    assert (activity["note"], activity["laborMin"]) == ("Ripe", 15)


async def test_plot_delete_and_concurrent_activity_create_do_not_both_succeed(grower, plot):
    responses = await asyncio.gather(
        grower.delete(f"/plots/{plot['id']}"),
        grower.post("/activities", json=build_activity_body(plot)),
    )

    assert [response.status_code for response in responses] in ([204, 404], [409, 201])


async def test_write_authenticated_before_the_account_deletion_is_refused(grower, session_factory):
    await grower.send_command("DELETE", "/me")

    async with session_factory() as session:
        with pytest.raises(AccountDeletedError):
            await allocate_revision(session, owner_id=grower.user.id)


async def test_month_of_offline_work_is_not_rate_limited(grower, plot):
    bodies = [build_activity_body(plot) for _ in range(31 * 4)]

    status_codes = {(await grower.post("/activities", json=body)).status_code for body in bodies}

    assert status_codes == {201}
