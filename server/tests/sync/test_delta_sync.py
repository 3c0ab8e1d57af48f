import asyncio
import json

import pytest

from cropkin.accounts.models import User
from cropkin.sync.service import fetch_changes_json
from tests.responses import get_error, get_field_errors, get_ids
from tests.sync.pull import pull_activities


async def test_first_sync_returns_the_record_as_its_own_route_does(grower, stored_resource):
    page = await grower.get_json("/sync")

    assert page[stored_resource.collection] == [await grower.get_json(stored_resource.path)]


async def test_empty_cursor_starts_at_the_beginning(grower, plot):
    assert (await grower.get_json("/sync", cursor=""))["plots"] == [plot]


async def test_sync_without_changes_is_empty_and_keeps_the_cursor(grower, stored_resource):
    cursor = (await grower.get_json("/sync"))["cursor"]

    page = await grower.get_json("/sync", cursor=cursor)

    empty_lists = {name: [] for name in ("plots", "activities", "tasks", "deleted")}
    assert page == empty_lists | {"cursor": cursor, "hasMore": False}


async def test_sync_returns_only_the_edited_activity(grower, plot):
    activity = await grower.create_activity(plot)
    await grower.create_activity(plot)
    cursor = (await grower.get_json("/sync"))["cursor"]
    await grower.patch_json(f"/activities/{activity['id']}", {"note": "Ripe"})

    page = await grower.get_json("/sync", cursor=cursor)

    assert (page["plots"], get_ids(page["activities"])) == ([], [activity["id"]])


async def test_delete_syncs_as_a_tombstone_with_a_higher_revision(grower, stored_resource):
    cursor = (await grower.get_json("/sync"))["cursor"]
    await grower.delete(stored_resource.path)

    page = await grower.get_json("/sync", cursor=cursor)

    assert page["deleted"] == [
        {"kind": stored_resource.kind, "id": stored_resource.body["id"], "revision": cursor + 1}
    ]


@pytest.mark.usefixtures("small_pages")
async def test_pages_return_each_activity_once(grower, plot):
    expected = [await grower.create_activity(plot) for _ in range(5)]

    activities, _ = await pull_activities(grower)

    assert sorted(get_ids(activities)) == sorted(get_ids(expected))


@pytest.mark.usefixtures("small_pages")
async def test_plot_edited_later_arrives_with_its_first_activity(grower, plot):
    activity = await grower.create_activity(plot)
    await grower.patch_json(f"/plots/{plot['id']}", {"name": "Tunnel"})

    page = await grower.get_json("/sync")

    assert get_ids(page["plots"] + page["activities"]) == get_ids([plot, activity])


async def test_plot_edited_during_a_pull_arrives_with_its_activity(grower, plot, session_factory):
    activity = await grower.create_activity(plot)
    async with session_factory() as session:
        user = await session.get_one(User, grower.user.id)
        await grower.patch_json(f"/plots/{plot['id']}", {"name": "Tunnel"})

        page = json.loads(await fetch_changes_json(session, user=user, cursor=0))

    assert get_ids(page["plots"] + page["activities"]) == get_ids([plot, activity])


@pytest.mark.usefixtures("small_pages")
async def test_edit_between_two_pages_arrives_in_a_later_page(grower, plot):
    first_activity, *_ = [await grower.create_activity(plot) for _ in range(3)]
    first_page = await grower.get_json("/sync")
    await grower.patch_json(f"/activities/{first_activity['id']}", {"note": "Ripe"})

    activities, _ = await pull_activities(grower, first_page["cursor"])

    assert "Ripe" in [activity["note"] for activity in activities]


async def test_pulls_during_concurrent_writes_miss_no_activity(grower, plot):
    writes = asyncio.gather(*[grower.create_activity(plot) for _ in range(8)])
    pulled_ids, cursor, is_last_pull = [], 0, False

    while not is_last_pull:
        is_last_pull = writes.done()
        activities, cursor = await pull_activities(grower, cursor)
        pulled_ids += get_ids(activities)

    assert sorted(pulled_ids) == sorted(get_ids(await writes))


@pytest.mark.parametrize("cursor", [1, 10**30])
async def test_cursor_above_the_last_revision_is_a_conflict(grower, cursor):
    response = await grower.get("/sync", params={"cursor": cursor})

    assert get_error(response) == (409, "cursor_ahead")


@pytest.mark.parametrize("cursor", ["-1", "1.5", "NaN", "\x00", "é"])
async def test_malformed_cursor_is_refused(grower, cursor):
    response = await grower.get("/sync", params={"cursor": cursor})

    assert list(get_field_errors(response)) == ["cursor"]
