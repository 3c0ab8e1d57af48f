from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import update

from cropkin.accounts.models import AuthSession
from cropkin.routers.auth_limits import PASSWORD_CHANGES_PER_SESSION_PER_HOUR
from tests.accounts.factories import build_bearer_header
from tests.factories import build_credentials
from tests.responses import get_error, get_field_errors

PASSWORD = build_credentials()["password"]
NEW_PASSWORD = "water in the evening"


@pytest.fixture
def change_password(anonymous_client):
    return lambda device, **fields: anonymous_client.put(
        "/me/password",
        json={"newPassword": NEW_PASSWORD} | fields,
        headers=build_bearer_header(device),
    )


@pytest.fixture
def send_request(anonymous_client):
    """device is the response of a sign-in."""
    return lambda device, method, path: anonymous_client.request(
        method, path, headers=build_bearer_header(device)
    )


@pytest.fixture
async def code_device(sign_in_with_code, change_password):
    """Signed in by code, to an account that has a proven address and a password."""
    await change_password(await sign_in_with_code(), newPassword=PASSWORD)
    return await sign_in_with_code()


async def test_only_the_new_password_signs_in(sign_up, change_password, sign_in_with_password):
    await change_password(await sign_up(), currentPassword=PASSWORD)

    assert (await sign_in_with_password(password=NEW_PASSWORD)).status_code == 200
    assert (await sign_in_with_password(password=PASSWORD)).status_code == 401


@pytest.mark.parametrize(
    ("password", "expected_code"),
    [(None, "current_password_required"), ("incorrect", "incorrect_password")],
)
async def test_the_current_password_is_checked(sign_up, change_password, password, expected_code):
    response = await change_password(await sign_up(), currentPassword=password)

    assert get_field_errors(response) == {"currentPassword": expected_code}


@pytest.mark.parametrize("password", ["short", "é" * 37])
async def test_the_new_password_follows_the_sign_up_rules(code_device, change_password, password):
    response = await change_password(code_device, newPassword=password)

    assert "newPassword" in get_field_errors(response)


async def test_a_recent_code_resets_a_forgotten_password(
    code_device, change_password, sign_in_with_password
):
    await change_password(code_device)

    assert (await sign_in_with_password(password=NEW_PASSWORD)).status_code == 200


async def test_a_code_resets_the_password_only_once(code_device, change_password):
    await change_password(code_device)

    assert get_error(await change_password(code_device)) == (422, "current_password_required")


async def test_an_old_code_session_needs_the_current_password(
    code_device, change_password, session_factory
):
    async with session_factory.begin() as session:
        verified_at = datetime.now(UTC) - timedelta(minutes=16)
        await session.execute(update(AuthSession).values(code_verified_at=verified_at))

    assert get_error(await change_password(code_device)) == (422, "current_password_required")


async def test_a_first_password_needs_no_current_one(sign_in_with_provider, change_password):
    response = await change_password(await sign_in_with_provider())

    assert response.json()["hasPassword"] is True


async def test_an_account_without_an_email_gets_no_password(sign_in_with_provider, change_password):
    response = await change_password(await sign_in_with_provider(email=None))

    assert get_error(response) == (409, "email_required")


async def test_guesses_of_the_current_password_are_limited(sign_up, change_password):
    device = await sign_up()
    for _ in range(PASSWORD_CHANGES_PER_SESSION_PER_HOUR):
        await change_password(device, currentPassword="incorrect")

    response = await change_password(device, currentPassword=PASSWORD)

    assert get_error(response) == (429, "rate_limited")


async def test_a_password_change_signs_out_only_other_devices(
    sign_up, sign_in_with_password, change_password, send_request
):
    devices = [await sign_up(), await sign_in_with_password()]

    await change_password(devices[0], currentPassword=PASSWORD)

    assert [(await send_request(item, "GET", "/me")).status_code for item in devices] == [200, 401]


async def test_signing_out_other_devices_keeps_the_caller_and_other_users(
    sign_up, sign_in_with_password, send_request, other_grower
):
    devices = [await sign_up(), await sign_in_with_password()]

    await send_request(devices[0], "DELETE", "/me/sessions/others")

    assert [(await send_request(item, "GET", "/me")).status_code for item in devices] == [200, 401]
    assert (await other_grower.get("/me")).status_code == 200


async def test_the_security_summary_describes_the_account(
    code_device, sign_in_with_provider, send_request, other_grower
):
    response = await send_request(await sign_in_with_provider(), "GET", "/me/security")

    assert response.json() == {
        "providers": ["apple"],
        "otherSessionCount": 2,
        "isCurrentPasswordRequired": True,
    }
