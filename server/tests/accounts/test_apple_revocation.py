from datetime import UTC, datetime, timedelta

import jwt
import pytest
from sqlalchemy import select

from cropkin.accounts.models import User
from cropkin.jobs.accounts import purge_deleted_accounts
from dev.fake_identity_providers import DEV_AUDIENCE
from tests.accounts.factories import build_bearer_header


@pytest.fixture
async def apple_headers(provider_server, sign_in_with_provider):
    return build_bearer_header(await sign_in_with_provider(fields={"authorizationCode": "code-1"}))


def get_revoked_tokens(provider_server):
    return [form["token"] for form in provider_server.forms_by_path["/auth/revoke"]]


async def test_the_code_is_exchanged_with_a_signed_client_secret(
    apple_headers, provider_server, apple_private_key
):
    [form] = provider_server.forms_by_path["/auth/token"]

    secret = jwt.decode_complete(
        form.pop("client_secret"),
        jwt.Key.load(apple_private_key.public_key(), "ES256"),
        audience="https://appleid.apple.com",
        issuer="TEAM123456",
        subject=DEV_AUDIENCE,
    )

    assert secret["header"]["kid"] == "KEY1234567"
    assert form == {"client_id": DEV_AUDIENCE, "grant_type": "authorization_code", "code": "code-1"}


async def test_sign_in_proceeds_when_the_exchange_fails(
    apple_headers, provider_server, sign_in_with_provider
):
    provider_server.status = 500

    response = await sign_in_with_provider(fields={"authorizationCode": "code-2"})

    assert response.status_code == 200


async def test_deletion_revokes_the_refresh_token(apple_headers, provider_server, anonymous_client):
    await anonymous_client.delete("/me", headers=apple_headers)

    assert get_revoked_tokens(provider_server) == ["refresh-code-1"]


async def test_the_job_leaves_the_token_of_an_active_user(apple_headers, provider_server, run_job):
    await run_job(purge_deleted_accounts)

    assert get_revoked_tokens(provider_server) == []


async def test_a_failed_revocation_is_retried_until_it_succeeds(
    apple_headers, provider_server, anonymous_client, run_job
):
    provider_server.status = 500
    await anonymous_client.delete("/me", headers=apple_headers)
    provider_server.status = 200

    await run_job(purge_deleted_accounts)
    await run_job(purge_deleted_accounts)

    assert get_revoked_tokens(provider_server) == ["refresh-code-1"] * 2


async def test_deletion_and_purge_proceed_when_revocation_keeps_failing(
    apple_headers, provider_server, anonymous_client, run_job, session_factory
):
    provider_server.status = 500
    await anonymous_client.delete("/me", headers=apple_headers)

    await run_job(purge_deleted_accounts, datetime.now(UTC) + timedelta(days=8))

    async with session_factory() as session:
        assert await session.scalar(select(User.id)) is None
