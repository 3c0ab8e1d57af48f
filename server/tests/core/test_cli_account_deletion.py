import asyncio
import logging
from datetime import UTC, datetime
from uuid import uuid4

import pytest

from cropkin.accounts.models import User
from cropkin.cli import main
from tests.responses import get_error


@pytest.fixture
def delete_account(settings, monkeypatch):
    async def run_command(user_id):
        monkeypatch.setenv("DATABASE_URL", settings.database_url)
        monkeypatch.setattr("sys.argv", ["cli", "delete-account", str(user_id)])
        await asyncio.to_thread(main)

    return run_command


async def test_a_deletion_logs_the_id_that_the_command_takes(grower, caplog):
    with caplog.at_level(logging.INFO):
        await grower.send_command("DELETE", "/me")

    assert f"deletion requested by user {grower.user.id}" in caplog.messages


async def test_the_command_deletes_the_account(grower, delete_account):
    await delete_account(grower.user.id)

    assert get_error(await grower.get("/me")) == (401, "account_deleted")


async def test_the_command_does_not_postpone_a_purge(
    create_grower, delete_account, session_factory
):
    expected = datetime(2026, 7, 14, tzinfo=UTC)
    grower = await create_grower(deletion_requested_at=expected)

    await delete_account(grower.user.id)

    async with session_factory() as session:
        assert (await session.get_one(User, grower.user.id)).deletion_requested_at == expected


async def test_an_unknown_id_is_named(delete_account):
    user_id = uuid4()

    with pytest.raises(SystemExit, match=f"user {user_id} does not exist"):
        await delete_account(user_id)
