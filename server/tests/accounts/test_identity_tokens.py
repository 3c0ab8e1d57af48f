from datetime import UTC, datetime, timedelta
from hashlib import sha256

import jwt
import pytest

from dev.fake_identity_providers import DEV_KEY_ID, get_private_key, sign_claims
from tests.accounts.factories import build_identity_claims
from tests.responses import get_error

pytestmark = pytest.mark.usefixtures("provider_server")

REFUSED = (401, "invalid_identity_token")
NONCE = "random nonce"
NONCE_HASH = sha256(NONCE.encode()).hexdigest()


@pytest.fixture
def submit_token(sign_in_with_provider):
    return lambda token: sign_in_with_provider(fields={"identityToken": token})


def encode_token(key_data, algorithm):
    key = jwt.Key.load(key_data, algorithm) if key_data else None
    return jwt.encode(build_identity_claims(), key, algorithm, headers={"kid": DEV_KEY_ID})


@pytest.mark.parametrize(
    ("provider", "claims"),
    [
        ("apple", {"iss": "https://appleid.apple.com"}),
        ("google", {"iss": "https://accounts.google.com"}),
        ("google", {"iss": "accounts.google.com"}),
        ("google", {"aud": "ios-client", "nonce": "set by the iOS library"}),
    ],
)
async def test_a_valid_token_is_accepted(sign_in_with_provider, provider, claims):
    assert (await sign_in_with_provider(provider, **claims)).status_code == 200


@pytest.mark.parametrize("provider", ["apple", "google"])
@pytest.mark.parametrize(
    "claims",
    [
        {"iss": "https://issuer.example.com"},
        {"iss": None},
        {"aud": "another-app"},
        {"aud": None},
        {"exp": datetime.now(UTC) - timedelta(minutes=2)},
        {"exp": None},
        {"iat": datetime.now(UTC) + timedelta(days=1)},
        {"sub": None},
    ],
)
async def test_an_incorrect_or_missing_claim_is_refused(sign_in_with_provider, provider, claims):
    assert get_error(await sign_in_with_provider(provider, **claims)) == REFUSED


async def test_a_token_of_the_other_provider_is_refused(submit_token):
    assert get_error(await submit_token(sign_claims(build_identity_claims("google")))) == REFUSED


async def test_a_signature_by_another_key_is_refused(submit_token):
    assert get_error(await submit_token(encode_token(get_private_key("other"), "RS256"))) == REFUSED


@pytest.mark.parametrize(("key", "algorithm"), [(None, "none"), ("s" * 32, "HS256")])
async def test_an_unsigned_or_symmetric_token_is_refused(submit_token, key, algorithm):
    assert get_error(await submit_token(encode_token(key, algorithm))) == REFUSED


async def test_another_algorithm_with_the_correct_key_is_refused(submit_token):
    token = encode_token(get_private_key(DEV_KEY_ID), "RS512")

    assert get_error(await submit_token(token)) == REFUSED


@pytest.mark.parametrize("token", ["text", "a.b.c", "é.é.é", "e30.e30.", "W10.e30.", "\x00"])
async def test_a_malformed_token_is_refused(submit_token, token):
    assert get_error(await submit_token(token)) == REFUSED


async def test_a_provider_clock_30_seconds_ahead_is_accepted(sign_in_with_provider):
    response = await sign_in_with_provider(iat=datetime.now(UTC) + timedelta(seconds=30))

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("claim", "nonce", "expected_status"),
    [
        (NONCE_HASH, NONCE, 200),
        (NONCE_HASH, NONCE_HASH, 401),
        (NONCE_HASH, None, 401),
        (None, NONCE, 401),
    ],
)
async def test_an_apple_nonce_claim_must_be_the_hash_of_the_nonce(
    sign_in_with_provider, claim, nonce, expected_status
):
    response = await sign_in_with_provider(fields={"nonce": nonce}, nonce=claim)

    assert response.status_code == expected_status


async def test_a_rotated_key_is_fetched(
    sign_in_with_provider, submit_token, provider_server, services
):
    services.identity_providers["apple"].key_client.cooldown_duration = 0
    await sign_in_with_provider()
    provider_server.key_ids = ["other"]

    response = await submit_token(sign_claims(build_identity_claims(), key_id="other"))

    assert response.status_code == 200


async def test_repeated_unknown_key_ids_cause_one_fetch(submit_token, provider_server):
    for _ in range(3):
        await submit_token(sign_claims(build_identity_claims(), key_id="other"))

    assert provider_server.key_fetch_count == 1


async def test_production_providers_refuse_the_dev_key(sign_in_with_provider, provider_server):
    provider_server.key_ids = ["other"]

    assert get_error(await sign_in_with_provider()) == REFUSED


async def test_unavailable_keys_are_not_reported_as_an_invalid_token(
    sign_in_with_provider, provider_server
):
    provider_server.status = 500

    assert get_error(await sign_in_with_provider()) == (503, "provider_unavailable")


async def test_an_unconfigured_provider_is_refused(sign_in_with_provider, services):
    del services.identity_providers["apple"]

    assert get_error(await sign_in_with_provider()) == (422, "provider_disabled")
