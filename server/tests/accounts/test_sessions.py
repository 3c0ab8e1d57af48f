import asyncio
from datetime import UTC, datetime, timedelta
from hashlib import sha256

import pytest
from sqlalchemy import select, update

from cropkin.accounts.models import AuthSession
from cropkin.accounts.sessions import (
    SESSION_LIFETIME,
    authenticate_token,
    issue_token,
    revoke_token,
)
from tests.responses import get_error

LOCK_TIMEOUT_SECONDS = 10


async def set_remaining_lifetime(session_factory, lifetime):
    async with session_factory.begin() as session:
        await session.execute(update(AuthSession).values(expires_at=datetime.now(UTC) + lifetime))


async def test_token_is_stored_hashed(grower, session_factory):
    async with session_factory() as session:
        token_hash = await session.scalar(select(AuthSession.token_hash))

    assert token_hash == sha256(grower.token.encode()).digest()


async def test_sign_out_revokes_the_token(grower):
    await grower.post("/auth/logout")

    assert get_error(await grower.get("/me")) == (401, "session_expired")


async def test_repeated_sign_out_succeeds(grower):
    await grower.post("/auth/logout")

    assert (await grower.post("/auth/logout")).status_code == 204


async def test_sign_out_keeps_the_session_of_another_device(grower, session_factory):
    async with session_factory.begin() as session:
        other_token = issue_token(session, user_id=grower.user.id)

    await grower.post("/auth/logout")

    response = await grower.get("/me", headers={"Authorization": f"Bearer {other_token}"})
    assert response.status_code == 200


async def test_expired_token_is_unauthorized(grower, session_factory):
    await set_remaining_lifetime(session_factory, timedelta(seconds=-1))

    assert get_error(await grower.get("/me")) == (401, "session_expired")


async def test_request_extends_the_expiry(grower, session_factory):
    await set_remaining_lifetime(session_factory, timedelta(hours=1))
    requested_at = datetime.now(UTC)

    await grower.get_json("/me")

    async with session_factory() as session:
        expires_at = await session.scalar(select(AuthSession.expires_at))
    assert expires_at >= requested_at + SESSION_LIFETIME


@pytest.mark.parametrize(
    "authorization",
    [b"", b"Bearer", b"Basic YTpi", b"Bearer unknown", "Bearer clé🌱".encode(), b"Bearer \xff\x00"],
)
async def test_malformed_authorization_header_is_unauthorized(anonymous_client, authorization):
    response = await anonymous_client.get("/me", headers={b"Authorization": authorization})

    assert response.status_code == 401


async def test_a_revocation_does_not_wait_for_a_renewing_request(grower, session_factory):
    await set_remaining_lifetime(session_factory, timedelta(hours=1))

    async with session_factory.begin() as session, asyncio.timeout(LOCK_TIMEOUT_SECONDS):
        await authenticate_token(session, token=grower.token)
        response = await grower.post("/auth/logout")

    assert response.status_code == 204


async def test_a_renewing_request_does_not_wait_for_a_revocation(grower, session_factory):
    await set_remaining_lifetime(session_factory, timedelta(hours=1))

    async with session_factory.begin() as session, asyncio.timeout(LOCK_TIMEOUT_SECONDS):
        await revoke_token(session, token=grower.token)
        response = await grower.get("/me")

    assert response.status_code == 200
