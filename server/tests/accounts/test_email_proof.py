"""Registering another person's address gives no access once they prove it."""

import pytest

from cropkin.accounts import service
from cropkin.accounts.passwords import verify_password
from tests.accounts.factories import build_bearer_header
from tests.responses import get_error


@pytest.fixture(params=["code", "provider"])
def prove_email(request, sign_in_with_code, sign_in_with_provider):
    return sign_in_with_code if request.param == "code" else sign_in_with_provider


async def test_the_first_proof_ends_earlier_sessions(sign_up, prove_email, anonymous_client):
    headers = build_bearer_header(await sign_up())

    await prove_email()

    assert get_error(await anonymous_client.get("/me", headers=headers)) == (401, "session_expired")


async def test_the_first_proof_revokes_the_password(sign_up, prove_email, sign_in_with_password):
    await sign_up()

    response = await prove_email()

    assert response.json()["user"]["hasPassword"] is False
    assert get_error(await sign_in_with_password()) == (401, "invalid_credentials")


async def test_a_proof_during_a_password_check_refuses_that_sign_in(
    sign_up, sign_in_with_provider, sign_in_with_password, monkeypatch
):
    async def verify_password_after_proof(password, password_hash):
        await sign_in_with_provider()
        return await verify_password(password, password_hash)

    await sign_up()
    monkeypatch.setattr(service, "verify_password", verify_password_after_proof)

    assert get_error(await sign_in_with_password()) == (401, "invalid_credentials")


async def test_a_later_proof_keeps_the_password_and_sessions(prove_email, anonymous_client):
    headers = build_bearer_header(await prove_email())
    await anonymous_client.put("/me/password", json={"newPassword": "new secret"}, headers=headers)

    await prove_email()

    assert (await anonymous_client.get("/me", headers=headers)).json()["hasPassword"] is True
