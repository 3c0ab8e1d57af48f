import pytest
from httpx import ASGITransport, AsyncClient

from cropkin.routers import auth
from cropkin.use_cases import mail_codes
from tests.accounts.factories import EMAIL
from tests.factories import build_credentials


@pytest.fixture
async def other_ip_client(app, anonymous_client):
    transport = ASGITransport(app, client=("192.0.2.1", 1234))
    async with AsyncClient(transport=transport, base_url=anonymous_client.base_url) as client:
        yield client


@pytest.mark.parametrize(("email_limit", "expected_status"), [(2, 200), (1, 429)])
async def test_one_ip_uses_only_its_share_of_the_sign_in_limit(
    sign_up, sign_in_with_password, other_ip_client, monkeypatch, email_limit, expected_status
):
    monkeypatch.setattr(auth, "SIGN_INS_PER_EMAIL_AND_IP_PER_HOUR", 1)
    monkeypatch.setattr(auth, "SIGN_INS_PER_EMAIL_PER_HOUR", email_limit)
    await sign_up()
    for _ in range(3):
        await other_ip_client.post("/auth/login", json=build_credentials(password="incorrect"))

    assert (await sign_in_with_password()).status_code == expected_status


@pytest.mark.parametrize(("email_limit", "expected_status"), [(2, 202), (1, 429)])
async def test_one_ip_uses_only_its_share_of_the_code_limit(
    request_code, other_ip_client, monkeypatch, email_limit, expected_status
):
    monkeypatch.setattr(mail_codes, "MAX_UNUSED_CODES_PER_EMAIL_AND_IP", 1)
    monkeypatch.setattr(mail_codes, "MAX_UNUSED_CODES_PER_EMAIL", email_limit)
    for _ in range(3):
        await other_ip_client.post("/auth/code", json={"email": EMAIL})

    assert (await request_code()).status_code == expected_status


async def test_deletion_codes_do_not_use_up_sign_in_codes(anonymous_client, request_code):
    for _ in range(mail_codes.MAX_UNUSED_CODES_PER_EMAIL_AND_IP):
        await anonymous_client.post("/delete-account", data={"email": EMAIL})

    assert (await request_code()).status_code == 202
