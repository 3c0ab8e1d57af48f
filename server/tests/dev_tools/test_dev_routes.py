import pytest
from httpx import ASGITransport, AsyncClient

from dev.main import create_dev_app
from tests.accounts.factories import EMAIL


@pytest.fixture
async def dev_client(session_factory):
    app = create_dev_app()
    app.state.session_factory = session_factory
    async with AsyncClient(transport=ASGITransport(app), base_url="http://api.test") as client:
        yield client


async def test_the_config_lists_both_providers(dev_client):
    assert (await dev_client.get("/config")).json()["providers"] == ["apple", "google"]


@pytest.mark.parametrize("provider", ["apple", "google"])
async def test_a_dev_identity_token_signs_in_with_its_address(dev_client, provider):
    body = {"provider": provider, "email": EMAIL}
    token_fields = (await dev_client.post("/dev/identity-tokens", json=body)).json()

    response = await dev_client.post("/auth/oauth", json={"provider": provider} | token_fields)

    assert response.json()["user"]["email"] == EMAIL


async def test_the_outbox_starts_with_the_current_code_of_an_address(dev_client):
    for email in (EMAIL, EMAIL, "other@example.com"):
        await dev_client.post("/auth/code", json={"email": email})

    mails = (await dev_client.get("/dev/outbox", params={"email": EMAIL})).json()

    body = {"email": EMAIL, "code": mails[0]["code"]}
    assert (await dev_client.post("/auth/code/verify", json=body)).status_code == 200


def test_dev_routes_are_absent_from_the_openapi_document():
    assert [path for path in create_dev_app().openapi()["paths"] if path.startswith("/dev/")] == []
