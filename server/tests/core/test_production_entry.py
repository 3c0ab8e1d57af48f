import runpy

import pytest
from httpx import ASGITransport, AsyncClient

from cropkin.core.settings import Settings
from dev.seed.accounts import TEST_LOGINS, TEST_PASSWORD
from tests.accounts.factories import build_oauth_body
from tests.environment import build_required_environment
from tests.responses import get_error

APPLE_IDS = {"APPLE_BUNDLE_ID": "app", "APPLE_TEAM_ID": "team", "APPLE_KEY_ID": "key"}


@pytest.fixture(autouse=True)
def set_required_environment(settings, monkeypatch):
    for name in Settings.model_fields:
        monkeypatch.delenv(name.upper(), raising=False)
    for name, value in build_required_environment(settings).items():
        monkeypatch.setenv(name, value)


@pytest.fixture
async def production_client(session_factory):
    app = runpy.run_module("cropkin.main")["app"]
    async with (
        app.router.lifespan_context(app),
        AsyncClient(transport=ASGITransport(app), base_url="http://api.test") as client,
    ):
        yield client


@pytest.mark.parametrize("entry", ["cropkin.main", "cropkin.worker"])
@pytest.mark.parametrize(
    "name",
    [
        "DATABASE_URL",
        "MEDIA_DIRECTORY",
        "CELERY_BROKER_URL",
        "CONTACT_EMAIL",
        "MAIL_FROM",
        "SMTP_HOST",
    ],
)
def test_an_entry_refuses_to_start_without_a_required_setting(monkeypatch, entry, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=f"^{name}: Field required$"):
        runpy.run_module(entry)


@pytest.mark.parametrize(
    ("variables", "expected_message"),
    [
        ({"SMTP_USERNAME": "cropkin"}, "SMTP_PASSWORD must be set together"),
        ({"SMTP_SECURITY": "none"}, "SMTP_SECURITY"),
        ({"MEDIA_DIRECTORY": "missing-directory"}, "MEDIA_DIRECTORY"),
        ({"DATABASE_POOL_SIZE": "0"}, "DATABASE_POOL_SIZE"),
        ({"GOOGLE_IOS_CLIENT_ID": "ios"}, "GOOGLE_WEB_CLIENT_ID is required"),
        (APPLE_IDS, "APPLE_PRIVATE_KEY must be set together"),
        (APPLE_IDS | {"APPLE_PRIVATE_KEY": "text"}, "APPLE_PRIVATE_KEY is not a PEM"),
    ],
)
def test_the_api_refuses_incomplete_or_invalid_settings(monkeypatch, variables, expected_message):
    for name, value in variables.items():
        monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=expected_message):
        runpy.run_module("cropkin.main")


async def test_no_test_login_is_accepted(production_client):
    responses = [
        await production_client.post("/auth/login", json={"email": item, "password": TEST_PASSWORD})
        for item in TEST_LOGINS
    ]

    assert set(map(get_error, responses)) == {(401, "invalid_credentials")}


async def test_no_dev_identity_provider_is_enabled(production_client):
    response = await production_client.post("/auth/oauth", json=build_oauth_body())

    assert get_error(response) == (422, "provider_disabled")


@pytest.mark.parametrize("route", ["GET /dev/outbox", "POST /dev/identity-tokens"])
async def test_dev_routes_are_absent(production_client, route):
    assert get_error(await production_client.request(*route.split())) == (404, "route_not_found")


async def test_the_config_lists_no_unconfigured_provider(production_client):
    assert (await production_client.get("/config")).json() == {
        "providers": [],
        "googleWebClientId": None,
        "googleIosClientId": None,
        "contactEmail": "contact@example.com",
    }
