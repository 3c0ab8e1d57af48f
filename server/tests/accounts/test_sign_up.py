import asyncio

import bcrypt
import pytest
from sqlalchemy import select

from cropkin.accounts.models import User
from tests.responses import get_error, get_field_errors


async def test_sign_up_returns_a_token_for_the_new_user(sign_up, anonymous_client):
    body = (await sign_up()).json()

    response = await anonymous_client.get(
        "/me", headers={"Authorization": f"Bearer {body['token']}"}
    )

    assert response.json() == body["user"]


async def test_password_is_stored_as_a_bcrypt_hash(sign_up, session_factory):
    await sign_up(password="broad beans")

    async with session_factory() as session:
        password_hash = await session.scalar(select(User.password_hash))
    assert bcrypt.checkpw(b"broad beans", password_hash.encode())


async def test_email_in_another_case_is_already_taken(sign_up, create_grower):
    await create_grower(email="grower@example.com")

    response = await sign_up(email="Grower@Example.com")

    assert get_error(response) == (409, "email_taken")


async def test_concurrent_sign_ups_create_one_account(sign_up):
    requests = [sign_up() for _ in range(2)]

    responses = await asyncio.gather(*requests)

    assert sorted(response.status_code for response in responses) == [201, 409]


async def test_sign_up_ignores_the_moderator_flag(sign_up):
    response = await sign_up(isModerator=True)

    assert response.json()["user"]["isModerator"] is False


@pytest.mark.parametrize("password", ["a" * 8, "é" * 36], ids=["8 characters", "72 bytes"])
async def test_password_at_a_limit_is_accepted(sign_up, password):
    response = await sign_up(password=password)

    assert response.status_code == 201


@pytest.mark.parametrize(
    ("password", "expected_code"),
    [("a" * 7, "string_too_short"), ("é" * 37, "password_too_long")],
    ids=["7 characters", "74 bytes"],
)
async def test_password_past_a_limit_is_refused(sign_up, password, expected_code):
    response = await sign_up(password=password)

    assert get_field_errors(response) == {"password": expected_code}


async def test_validation_error_does_not_echo_the_password(sign_up):
    response = await sign_up(password="radish")

    assert (response.status_code, "radish" in response.text) == (422, False)


@pytest.mark.parametrize("email", ["", "grower", "grower@", "a@example.com\r\nBcc: b@example.com"])
async def test_malformed_email_is_refused(sign_up, email):
    response = await sign_up(email=email)

    assert list(get_field_errors(response)) == ["email"]
