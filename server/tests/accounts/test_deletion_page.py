import pytest

from cropkin.routers.deletion_page.rendering import TEXTS_BY_LANGUAGE
from tests.accounts.factories import EMAIL, build_incorrect_code, get_latest_code


@pytest.fixture
async def owner(create_grower):
    return await create_grower(email=EMAIL)


@pytest.fixture
def submit_email(anonymous_client):
    return lambda email=EMAIL, **params: anonymous_client.post(
        "/delete-account", data={"email": email}, params=params
    )


@pytest.fixture
def submit_code(anonymous_client):
    return lambda code, email=EMAIL: anonymous_client.post(
        "/confirm-deletion", data={"email": email, "code": code}
    )


@pytest.fixture
async def code(submit_email, services):
    await submit_email()
    return get_latest_code(services)


async def test_the_mailed_code_deletes_the_account(owner, code, submit_code):
    response = await submit_code(code)

    assert "Your account is deleted" in response.text
    assert (await owner.get("/me")).status_code == 401


async def test_the_page_revokes_the_apple_token(
    provider_server, sign_in_with_provider, code, submit_code
):
    await sign_in_with_provider(fields={"authorizationCode": "code-1"})

    await submit_code(code)

    assert len(provider_server.forms_by_path["/auth/revoke"]) == 1


async def test_an_incorrect_code_deletes_nothing(owner, code, submit_code):
    response = await submit_code(build_incorrect_code(code))

    assert "That code isn’t right" in response.text
    assert (await owner.get("/me")).status_code == 200


async def test_a_sign_in_code_deletes_nothing(owner, request_code, submit_code, services):
    await request_code()

    response = await submit_code(get_latest_code(services))

    assert "That code no longer works" in response.text
    assert (await owner.get("/me")).status_code == 200


async def test_a_deletion_code_does_not_sign_in(owner, code, verify_code):
    assert (await verify_code(code)).status_code == 401


async def test_the_page_does_not_reveal_whether_an_account_exists(submit_email, create_grower):
    expected = await submit_email()
    await create_grower(email=EMAIL)

    response = await submit_email()

    assert (response.status_code, response.text) == (200, expected.text)


async def test_a_proven_address_without_an_account_is_told_so(code, submit_code):
    assert "No account found" in (await submit_code(code)).text


async def test_a_mail_failure_is_explained(submit_email, services):
    services.mail_sender.error = ConnectionRefusedError()

    assert "We couldn’t send the code" in (await submit_email()).text


async def test_the_email_form_limits_the_client_address(code, submit_email, settings, monkeypatch):
    monkeypatch.setattr(settings, "auth_requests_per_ip_per_hour", 1)

    assert "Too many tries" in (await submit_email()).text


async def test_the_code_form_limits_the_client_address(code, submit_code, settings, monkeypatch):
    monkeypatch.setattr(settings, "auth_requests_per_ip_per_hour", 1)

    assert "Too many tries" in (await submit_code(code)).text


@pytest.mark.parametrize("path", ["/delete-account", "/confirm-deletion"])
async def test_submitted_text_is_escaped(anonymous_client, path):
    response = await anonymous_client.post(path, data={"email": '"><script>{x}', "code": "1"})

    assert "&#34;&gt;&lt;script&gt;{x}" in response.text
    assert "<script>" not in response.text


@pytest.mark.parametrize(
    ("lang", "accept_language", "expected_title"),
    [
        ("", "fr-FR,fr;q=0.9,en;q=0.8", "Supprimer votre compte"),
        ("", "de-DE", "Delete your account"),
        ("en", "fr-FR", "Delete your account"),
    ],
)
async def test_the_language_follows_the_link_else_the_browser(
    anonymous_client, lang, accept_language, expected_title
):
    response = await anonymous_client.get(
        "/delete-account", params={"lang": lang}, headers={"Accept-Language": accept_language}
    )

    assert f"<h1>{expected_title}</h1>" in response.text


async def test_the_mail_uses_the_language_of_the_page(submit_email, services):
    await submit_email(lang="fr")

    assert services.mail_sender.outbox[-1].subject.startswith("Confirmez la suppression")


def test_both_languages_have_the_same_keys():
    def collect_keys(texts):
        return {
            key: set(value) if isinstance(value, dict) else None for key, value in texts.items()
        }

    assert collect_keys(TEXTS_BY_LANGUAGE["fr"]) == collect_keys(TEXTS_BY_LANGUAGE["en"])
