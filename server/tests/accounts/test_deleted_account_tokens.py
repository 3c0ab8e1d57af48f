from datetime import UTC, datetime, timedelta

import pytest

from cropkin.accounts import service
from cropkin.accounts.passwords import verify_password
from cropkin.accounts.sessions import SESSION_LIFETIME, AccountDeletedError, authenticate_token
from cropkin.jobs.accounts import purge_deleted_accounts
from cropkin.jobs.cleanup import delete_expired_rows
from tests.accounts.factories import build_bearer_header
from tests.responses import get_error


async def test_another_device_gets_account_deleted(
    sign_up, sign_in_with_password, anonymous_client
):
    headers = build_bearer_header(await sign_up())

    await anonymous_client.delete("/me", headers=build_bearer_header(await sign_in_with_password()))

    assert get_error(await anonymous_client.get("/me", headers=headers)) == (401, "account_deleted")


async def test_account_deleted_outlives_the_purge(grower, run_job):
    await grower.delete("/me")

    await run_job(purge_deleted_accounts, datetime.now(UTC) + timedelta(days=30))

    assert get_error(await grower.get("/me")) == (401, "account_deleted")


@pytest.mark.parametrize(
    ("extra_days", "expected_code"), [(-1, "account_deleted"), (1, "session_expired")]
)
async def test_a_token_is_kept_until_its_session_would_have_expired(
    grower, run_job, extra_days, expected_code
):
    await grower.delete("/me")

    await run_job(delete_expired_rows, datetime.now(UTC) + SESSION_LIFETIME + timedelta(extra_days))

    assert get_error(await grower.get("/me")) == (401, expected_code)


async def test_a_token_revoked_before_the_deletion_gets_session_expired(
    sign_up, sign_in_with_password, anonymous_client
):
    headers = build_bearer_header(await sign_up())
    await anonymous_client.post("/auth/logout", headers=headers)

    await anonymous_client.delete("/me", headers=build_bearer_header(await sign_in_with_password()))

    assert get_error(await anonymous_client.get("/me", headers=headers)) == (401, "session_expired")


async def test_the_token_of_another_user_is_not_marked(grower, other_grower):
    await grower.delete("/me")

    await other_grower.post("/auth/logout")

    assert get_error(await other_grower.get("/me")) == (401, "session_expired")


async def test_a_sign_in_concurrent_with_the_deletion_gets_invalid_credentials(
    sign_up, sign_in_with_password, anonymous_client, monkeypatch
):
    async def verify_password_after_deletion(password, password_hash):
        await anonymous_client.delete("/me", headers=headers)
        return await verify_password(password, password_hash)

    headers = build_bearer_header(await sign_up())
    monkeypatch.setattr(service, "verify_password", verify_password_after_deletion)

    assert get_error(await sign_in_with_password()) == (401, "invalid_credentials")


async def test_a_write_authenticated_before_the_deletion_cannot_lock_the_user(
    grower, session_factory
):
    async with session_factory() as session:
        user = await authenticate_token(session, token=grower.token)
        await grower.delete("/me")

        with pytest.raises(AccountDeletedError):
            await service.lock_user(session, user)
