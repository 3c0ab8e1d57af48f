import shutil
from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import exists, select

from cropkin.jobs.accounts import purge_deleted_accounts
from tests.factories import TOMATO_GROUP_ID
from tests.populated_account import dump_rows, list_user_foreign_keys, populate_account


@pytest.fixture
async def neighbor_post(grower, other_grower, create_grower, session_factory):
    return await populate_account(
        grower,
        neighbor=other_grower,
        blocked_grower=await create_grower(),
        session_factory=session_factory,
    )


@pytest.fixture
async def deleted_grower(grower, neighbor_post):
    await grower.send_command("DELETE", "/me")
    return grower


@pytest.fixture
def run_purge(run_job):
    return lambda days=7: run_job(purge_deleted_accounts, datetime.now(UTC) + timedelta(days=days))


@pytest.fixture
def find_references(session_factory, settings):
    """Returns the rows and media paths that contain the id of a grower anywhere."""

    async def find_rows_and_paths(grower):
        paths = {str(path) for path in settings.media_directory.rglob("*")}
        entries = await dump_rows(session_factory) | paths
        return {entry for entry in entries if str(grower.user.id) in entry}

    return find_rows_and_paths


def interrupt_file_removal(directory):
    next(directory.iterdir()).unlink()
    raise OSError("media volume is unavailable")


async def test_the_populated_account_covers_every_user_foreign_key(
    grower, neighbor_post, session_factory
):
    async with session_factory() as session:
        unused_columns = [
            str(column)
            for column in list_user_foreign_keys()
            if not await session.scalar(select(exists().where(column == grower.user.id)))
        ]

    assert unused_columns == []


async def test_no_row_or_file_of_the_user_remains(deleted_grower, run_purge, find_references):
    await run_purge()

    assert await find_references(deleted_grower) == set()


async def test_nothing_is_purged_before_the_delay(deleted_grower, run_purge, find_references):
    expected = await find_references(deleted_grower)

    await run_purge(days=6)

    assert await find_references(deleted_grower) == expected != set()


async def test_another_user_loses_only_their_interactions_with_the_purged_user(
    deleted_grower, other_grower, run_purge, find_references
):
    own_entries = await find_references(other_grower) - await find_references(deleted_grower)

    await run_purge()

    lost_entries = own_entries - await find_references(other_grower)
    assert sorted(entry.split()[0] for entry in lost_entries) == ["comments", "likes", "reports"]


async def test_counts_drop_only_the_purged_user(
    deleted_grower, other_grower, neighbor_post, run_purge
):
    await other_grower.like_post(neighbor_post)
    await other_grower.create_comment(neighbor_post)

    await run_purge()

    post = await other_grower.get_post(neighbor_post)
    group = await other_grower.get_json(f"/groups/{TOMATO_GROUP_ID}")
    assert (post["likeCount"], post["commentCount"], group["memberCount"]) == (1, 1, 1)


async def test_an_inbox_drops_only_the_purged_user(grower, other_grower, create_grower, run_purge):
    follower = await create_grower()
    await follower.follow_user(other_grower)
    await grower.follow_user(other_grower)
    await grower.delete("/me")

    await run_purge()

    notifications = await other_grower.list_items("/notifications")
    assert [item["content"]["actorId"] for item in notifications] == [str(follower.user.id)]


async def test_an_interrupted_purge_finishes_on_the_next_run(
    deleted_grower, run_purge, find_references, monkeypatch
):
    with monkeypatch.context() as patch:
        patch.setattr(shutil, "rmtree", interrupt_file_removal)
        await run_purge()
    assert await find_references(deleted_grower) != set()

    await run_purge()

    assert await find_references(deleted_grower) == set()


async def test_a_failing_purge_does_not_delay_the_next_account(
    grower, other_grower, run_purge, find_references, monkeypatch
):
    await grower.upload_photo()
    await grower.delete("/me")
    await other_grower.delete("/me")
    monkeypatch.setattr(shutil, "rmtree", interrupt_file_removal)

    await run_purge()

    assert await find_references(other_grower) == set()
