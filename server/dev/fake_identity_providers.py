"""Stands in for Apple and Google with a key that lasts as long as the process."""

from datetime import UTC, datetime, timedelta
from functools import cache

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from jwt.algorithms import RSAAlgorithm

from cropkin.accounts.identity_tokens import (
    ISSUERS_BY_PROVIDER,
    SIGNING_ALGORITHM,
    IdentityProvider,
)
from cropkin.accounts.models import Provider

DEV_AUDIENCE = "cropkin-dev"
DEV_KEY_ID = "dev"
TOKEN_LIFETIME = timedelta(minutes=10)


@cache
def get_private_key(key_id: str) -> rsa.RSAPrivateKey:
    """Generate one key per key_id, on first use."""
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


def build_public_jwk(key_id: str) -> dict[str, object]:
    return RSAAlgorithm.to_jwk(get_private_key(key_id).public_key(), as_dict=True) | {"kid": key_id}


def build_claims(provider: Provider, **claims: object) -> dict[str, object]:
    """Add the issuer, audience and lifetime. A claim whose value is None is left out."""
    now = datetime.now(UTC)
    defaults = {
        "iss": ISSUERS_BY_PROVIDER[provider][0],
        "aud": DEV_AUDIENCE,
        "iat": now,
        "exp": now + TOKEN_LIFETIME,
    }
    return {name: value for name, value in (defaults | claims).items() if value is not None}


def sign_claims(claims: dict[str, object], *, key_id: str = DEV_KEY_ID) -> str:
    key = jwt.Key.load(get_private_key(key_id), SIGNING_ALGORITHM)
    return jwt.encode(claims, key, headers={"kid": key_id})


class FakeKeyClient:
    def get_signing_key_from_jwt(self, token: str) -> jwt.PyJWK:
        return jwt.PyJWK(build_public_jwk(DEV_KEY_ID))


class FakeAppleClient:
    async def exchange_code(self, authorization_code: str) -> str | None:
        return f"refresh-{authorization_code}"

    async def revoke_token(self, refresh_token: str) -> bool:
        return True


def create_fake_identity_providers() -> dict[Provider, IdentityProvider]:
    return {
        name: IdentityProvider(name=name, audiences=[DEV_AUDIENCE], key_client=FakeKeyClient())
        for name in Provider
    }
