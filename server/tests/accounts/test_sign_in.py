import bcrypt
import pytest

from cropkin.routers.auth import SIGN_INS_PER_EMAIL_AND_IP_PER_HOUR
from tests.factories import build_credentials
from tests.responses import get_error


@pytest.fixture
async def registered_user(create_grower):
    credentials = build_credentials()
    password_hash = bcrypt.hashpw(credentials["password"].encode(), bcrypt.gensalt(rounds=4))
    grower = await create_grower(email=credentials["email"], password_hash=password_hash.decode())
    return grower.user


@pytest.fixture
def sign_in(sign_in_with_password, registered_user):
    return sign_in_with_password


async def test_correct_password_returns_the_user(sign_in, registered_user):
    response = await sign_in()

    assert response.json()["user"]["id"] == str(registered_user.id)


async def test_email_matches_whatever_its_case_and_outer_spaces(sign_in, registered_user):
    response = await sign_in(email=f" {registered_user.email.upper()} ")

    assert response.status_code == 200


@pytest.mark.parametrize("password", ["incorrect", "x" * 73, "nul\x00byte"])
async def test_incorrect_password_is_unauthorized(sign_in, password):
    response = await sign_in(password=password)

    assert get_error(response) == (401, "invalid_credentials")


async def test_unknown_email_gets_the_same_response_as_an_incorrect_password(sign_in):
    expected = await sign_in(password="incorrect")

    response = await sign_in(email="unknown@example.com")

    assert (response.status_code, response.json()) == (expected.status_code, expected.json())


async def test_account_without_a_password_is_unauthorized(sign_in, grower):
    response = await sign_in(email=grower.user.email)

    assert get_error(response) == (401, "invalid_credentials")


async def test_repeated_failures_block_even_the_correct_password(sign_in):
    for _ in range(SIGN_INS_PER_EMAIL_AND_IP_PER_HOUR):
        await sign_in(password="incorrect")

    response = await sign_in()

    assert get_error(response) == (429, "rate_limited")


async def test_successful_sign_ins_do_not_reach_the_email_limit(sign_in):
    for _ in range(SIGN_INS_PER_EMAIL_AND_IP_PER_HOUR):
        await sign_in()

    response = await sign_in()

    assert response.status_code == 200


async def test_client_address_is_limited_across_emails(sign_in, settings, monkeypatch):
    monkeypatch.setattr(settings, "auth_requests_per_ip_per_hour", 1)
    await sign_in()

    response = await sign_in(email="other@example.com")

    assert get_error(response) == (429, "rate_limited")
