from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import update

from cropkin.accounts.models import User
from cropkin.sync.restore import start_revision_range
from tests.responses import get_error, get_ids
from tests.sync.pull import pull_activities

NOW = datetime(2027, 3, 1, tzinfo=UTC)
MAX_SAFE_JAVASCRIPT_INTEGER = 2**53 - 1


@pytest.fixture
def finish_restore(session_factory):
    async def start_range(now=NOW):
        async with session_factory.begin() as session:
            await start_revision_range(session, now=now)

    return start_range


@pytest.mark.parametrize("cursor", [1, 2, 3])
async def test_earlier_cursor_is_a_conflict_after_later_writes(
    grower, plot, finish_restore, cursor
):
    await finish_restore()
    for _ in range(3):
        await grower.create_activity(plot)

    response = await grower.get("/sync", params={"cursor": cursor})

    assert get_error(response) == (409, "cursor_ahead")


async def test_second_restore_of_one_backup_invalidates_the_cursors_of_the_first(
    grower, plot, finish_restore, session_factory
):
    await finish_restore()
    _, cursor = await pull_activities(grower)
    async with session_factory.begin() as session:
        await session.execute(update(User).values(last_revision=1, revision_offsets=[0]))
    await finish_restore(NOW + timedelta(minutes=1))

    response = await grower.get("/sync", params={"cursor": cursor})

    assert get_error(response) == (409, "cursor_ahead")


@pytest.mark.usefixtures("small_pages")
async def test_pages_return_each_activity_once_across_restores(grower, plot, finish_restore):
    expected = []
    for _ in range(3):
        expected += [await grower.create_activity(plot) for _ in range(3)]
        await finish_restore()

    activities, _ = await pull_activities(grower)

    assert sorted(get_ids(activities)) == sorted(get_ids(expected))


async def test_new_cursor_returns_only_later_changes(grower, plot, finish_restore):
    await grower.create_activity(plot)
    await finish_restore()
    _, cursor = await pull_activities(grower)
    expected = await grower.create_activity(plot)

    activities, _ = await pull_activities(grower, cursor)

    assert get_ids(activities) == [expected["id"]]


async def test_revision_stays_a_safe_javascript_integer(grower, plot, finish_restore):
    await finish_restore(datetime(2127, 1, 1, tzinfo=UTC))

    assert (await grower.create_activity(plot))["revision"] <= MAX_SAFE_JAVASCRIPT_INTEGER


async def test_import_undone_after_a_restore_syncs_as_a_tombstone(grower, plot, finish_restore):
    await finish_restore()
    form = {"plotId": plot["id"], "type": "harvest"}
    files = {"file": b"Date,Crop,Weight (kg)\n2026-07-14,tomato,4.2\n"}
    import_id = (await grower.post("/imports", data=form, files=files)).json()["id"]
    activities, cursor = await pull_activities(grower)

    await grower.send_command("DELETE", f"/imports/{import_id}")

    [tombstone] = (await grower.get_json("/sync", cursor=cursor))["deleted"]
    assert [tombstone["id"]] == get_ids(activities)


async def test_sync_gives_the_last_revision_of_the_backup(grower, plot, finish_restore):
    await finish_restore()
    await grower.create_activity(plot)

    page = await grower.get_json("/sync")

    assert page["backupRevision"] == plot["revision"]
