from threading import Thread

import pytest
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from cropkin.services import create_production_services
from dev.fake_identity_providers import DEV_AUDIENCE
from dev.settings import DevSettings
from tests.accounts.factories import EMAIL, build_oauth_body, get_latest_code
from tests.accounts.provider_server import ProviderServer
from tests.factories import build_credentials


@pytest.fixture
def sign_up(anonymous_client):
    return lambda **fields: anonymous_client.post("/auth/signup", json=build_credentials(**fields))


@pytest.fixture
def sign_in_with_password(anonymous_client):
    return lambda **fields: anonymous_client.post("/auth/login", json=build_credentials(**fields))


@pytest.fixture
def request_code(anonymous_client):
    return lambda **fields: anonymous_client.post("/auth/code", json={"email": EMAIL} | fields)


@pytest.fixture
def verify_code(anonymous_client):
    return lambda code, **fields: anonymous_client.post(
        "/auth/code/verify", json={"email": EMAIL, "code": code} | fields
    )


@pytest.fixture
def sign_in_with_code(request_code, verify_code, services):
    async def request_and_verify_code():
        await request_code()
        return await verify_code(get_latest_code(services))

    return request_and_verify_code


@pytest.fixture
def sign_in_with_provider(anonymous_client):
    """Keyword arguments are token claims; fields are added to the request body."""
    return lambda provider="apple", fields=None, **claims: anonymous_client.post(
        "/auth/oauth", json=build_oauth_body(provider, **claims) | (fields or {})
    )


@pytest.fixture
def apple_private_key():
    return ec.generate_private_key(ec.SECP256R1())


@pytest.fixture
def provider_server(services, apple_private_key, monkeypatch):
    """Gives the app the production provider clients, pointed at a local server."""
    monkeypatch.setenv("no_proxy", "127.0.0.1")
    pem = apple_private_key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
    settings = DevSettings(
        apple_bundle_id=DEV_AUDIENCE,
        apple_team_id="TEAM123456",
        apple_key_id="KEY1234567",
        apple_private_key=pem.decode(),
        google_web_client_id=DEV_AUDIENCE,
        google_ios_client_id="ios-client",
    )
    with ProviderServer() as server:
        production_services = create_production_services(
            settings, apple_url=server.url, google_keys_url=f"{server.url}/certs"
        )
        services.identity_providers = production_services.identity_providers
        services.apple_client = production_services.apple_client
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield server
        server.shutdown()
