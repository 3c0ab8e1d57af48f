import asyncio
from datetime import timedelta
from smtplib import SMTPRecipientsRefused

import pytest
from sqlalchemy import select, update

from cropkin.accounts.models import MailCode
from tests.accounts.factories import EMAIL, build_incorrect_code, get_latest_code, get_user_id
from tests.responses import get_error, get_field_errors


@pytest.fixture
async def code(request_code, services):
    await request_code()
    return get_latest_code(services)


async def test_a_code_signs_in_to_the_account_of_its_address(code, verify_code, create_grower):
    grower = await create_grower(email=EMAIL)

    assert get_user_id(await verify_code(code)) == str(grower.user.id)


async def test_a_code_creates_the_account_of_a_new_address(code, verify_code):
    user = (await verify_code(code, language="fr")).json()["user"]

    assert (user["email"], user["language"]) == (EMAIL, "fr")


async def test_known_and_unknown_addresses_get_the_same_response(request_code, grower):
    responses = [await request_code(email=grower.user.email), await request_code()]

    assert [(item.status_code, item.content) for item in responses] == [(202, b"")] * 2


async def test_codes_vary(request_code, services):
    codes = set()
    for _ in range(4):
        await request_code()
        codes.add(get_latest_code(services))

    assert len(codes) > 2


async def test_neither_code_nor_address_is_stored_in_plain_text(code, session_factory):
    async with session_factory() as session:
        row = (await session.scalars(select(MailCode))).one()

    assert code not in row.code_hash
    assert EMAIL.encode() not in row.email_hash


async def test_spaces_in_the_code_are_ignored(code, verify_code):
    assert (await verify_code(f" {code[:3]} {code[3:]}\n")).status_code == 200


async def test_the_case_of_the_address_is_ignored(code, verify_code):
    assert (await verify_code(code, email=EMAIL.upper())).status_code == 200


async def test_a_code_works_once_even_concurrently(code, verify_code):
    responses = await asyncio.gather(*(verify_code(code) for _ in range(3)))

    assert sorted(item.status_code for item in responses) == [200, 401, 401]


async def test_a_code_is_refused_for_another_address(code, verify_code):
    assert get_error(await verify_code(code, email="other@example.com")) == (401, "code_expired")


async def test_a_new_code_replaces_the_earlier_one(code, request_code, verify_code):
    await request_code()

    assert get_error(await verify_code(code)) == (401, "invalid_code")


@pytest.mark.parametrize(("minutes", "expected"), [(9, (200, None)), (10, (401, "code_expired"))])
async def test_a_code_lasts_ten_minutes(code, verify_code, session_factory, minutes, expected):
    async with session_factory.begin() as session:
        expires_at = MailCode.expires_at - timedelta(minutes=minutes)
        await session.execute(update(MailCode).values(expires_at=expires_at))

    assert get_error(await verify_code(code)) == expected


@pytest.mark.parametrize(("count", "expected"), [(4, (200, None)), (5, (401, "code_expired"))])
async def test_a_code_allows_five_attempts(code, verify_code, count, expected):
    for _ in range(count):
        await verify_code(build_incorrect_code(code))

    assert get_error(await verify_code(code)) == expected


async def test_concurrent_attempts_share_the_limit(code, verify_code):
    responses = await asyncio.gather(*(verify_code(build_incorrect_code(code)) for _ in range(9)))

    assert list(map(get_error, responses)).count((401, "invalid_code")) == 5


async def test_the_sixth_unused_code_from_one_ip_is_refused(request_code):
    responses = [await request_code() for _ in range(6)]

    assert [item.status_code for item in responses] == [202] * 5 + [429]


async def test_used_codes_do_not_reach_the_limit(sign_in_with_code):
    responses = [await sign_in_with_code() for _ in range(6)]

    assert responses[-1].status_code == 200


@pytest.mark.parametrize("path", ["/auth/signup", "/auth/code", "/auth/code/verify", "/auth/oauth"])
async def test_the_client_address_is_limited(anonymous_client, settings, monkeypatch, path):
    monkeypatch.setattr(settings, "auth_requests_per_ip_per_hour", 1)
    await anonymous_client.post(path, json={})

    assert get_error(await anonymous_client.post(path, json={})) == (429, "rate_limited")


@pytest.mark.parametrize(
    ("account_language", "request_language", "expected_subject"),
    [
        ("en", None, "Your Cropkin sign-in code"),
        ("fr", None, "Votre code de connexion Cropkin"),
        ("en", "fr", "Votre code de connexion Cropkin"),
    ],
)
async def test_the_mail_uses_the_language_of_the_request_else_the_account(
    request_code, create_grower, services, account_language, request_language, expected_subject
):
    await create_grower(email=EMAIL, language=account_language)

    await request_code(language=request_language)

    assert services.mail_sender.outbox[-1].subject == expected_subject


@pytest.mark.parametrize(
    "email", ["a@example.com\r\nBcc: b@example.com", "=?utf-8?q?a=0D=0Ab?=@example.com"]
)
async def test_an_address_that_would_alter_mail_headers_is_refused(request_code, email):
    assert "email" in get_field_errors(await request_code(email=email))


async def test_a_failed_resend_keeps_the_earlier_code(code, request_code, verify_code, services):
    services.mail_sender.error = ConnectionRefusedError()
    await request_code()

    assert (await verify_code(code)).status_code == 200


async def test_failed_mails_do_not_reach_the_limit(request_code, services):
    services.mail_sender.error = ConnectionRefusedError()
    for _ in range(5):
        await request_code()
    services.mail_sender.error = None

    assert (await request_code()).status_code == 202


@pytest.mark.parametrize(
    ("smtp_status", "expected"), [(550, (422, "invalid_email")), (450, (503, "mail_unavailable"))]
)
async def test_only_a_permanent_refusal_is_an_error_on_the_address(
    request_code, services, smtp_status, expected
):
    services.mail_sender.error = SMTPRecipientsRefused({EMAIL: (smtp_status, b"refused")})

    assert get_error(await request_code()) == expected
