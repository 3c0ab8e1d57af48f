import asyncio
from datetime import UTC, datetime

import pytest

from cropkin.cli import main


@pytest.fixture
def run_command(settings, monkeypatch):
    async def run_main(*arguments):
        monkeypatch.setenv("DATABASE_URL", settings.database_url)
        monkeypatch.setattr("sys.argv", ["cli", *arguments])
        await asyncio.to_thread(main)

    return run_main


async def test_the_role_is_granted_for_an_address_in_any_case(create_grower, run_command):
    grower = await create_grower(email_verified_at=datetime.now(UTC))

    await run_command("grant-moderator", grower.user.email.upper())

    assert (await grower.get("/moderation")).status_code == 200


async def test_the_role_is_revoked(moderator, run_command):
    await run_command("revoke-moderator", moderator.user.email)

    assert (await moderator.get("/moderation")).status_code == 403


async def test_an_unknown_address_is_named(run_command):
    with pytest.raises(SystemExit, match=r"user nobody@example\.com does not exist"):
        await run_command("grant-moderator", "nobody@example.com")


async def test_an_unverified_address_gets_no_role(grower, run_command):
    with pytest.raises(SystemExit, match="has not been verified"):
        await run_command("grant-moderator", grower.user.email)

    assert (await grower.get("/moderation")).status_code == 403
