"""Verifies the identity tokens of Apple and Google."""

import logging
from dataclasses import dataclass
from datetime import timedelta
from hashlib import sha256
from json import JSONDecodeError
from typing import Protocol

import jwt
from fastapi.concurrency import run_in_threadpool
from pydantic import BaseModel, Field, ValidationError

from cropkin.accounts.models import Provider
from cropkin.accounts.schemas import Email
from cropkin.core.errors import ServiceUnavailableError, UnauthorizedError

logger = logging.getLogger(__name__)

APPLE_ISSUER = "https://appleid.apple.com"
ISSUERS_BY_PROVIDER = {
    Provider.APPLE: [APPLE_ISSUER],
    Provider.GOOGLE: ["https://accounts.google.com", "accounts.google.com"],
}
SIGNING_ALGORITHM = "RS256"
CLOCK_LEEWAY = timedelta(seconds=60)


class KeyClient(Protocol):
    """The part of jwt.PyJWKClient in use, which caches keys and refetches on an unknown kid."""

    def get_signing_key_from_jwt(self, token: str) -> jwt.PyJWK: ...


@dataclass(frozen=True, kw_only=True)
class IdentityProvider:
    name: Provider
    audiences: list[str]
    key_client: KeyClient


class TokenClaims(BaseModel):
    sub: str = Field(min_length=1)
    email: Email | None = None
    # Apple may send the string "true" or "false", which pydantic converts.
    email_verified: bool = False
    # The domain of a Google Workspace account.
    hd: str | None = None
    name: str | None = None
    nonce: str | None = None


@dataclass(frozen=True, kw_only=True)
class VerifiedIdentity:
    provider: Provider
    subject: str
    # None unless the provider is authoritative for the address.
    verified_email: str | None
    # An address that the provider verified once, and that may since have changed owner.
    claimed_email: str | None
    name: str | None


class InvalidIdentityTokenError(UnauthorizedError):
    def __init__(self, reason: str) -> None:
        super().__init__("invalid_identity_token", f"identityToken is invalid: {reason}")


def get_verified_email(claims: TokenClaims, *, provider: Provider) -> str | None:
    if claims.email is None:
        return None
    if provider is Provider.APPLE:
        return claims.email if claims.email_verified else None
    # Google keeps email_verified true after a third-party mailbox has changed owner.
    is_workspace_address = claims.email_verified and bool(claims.hd)
    return claims.email if claims.email.endswith("@gmail.com") or is_workspace_address else None


def decode_claims(token: str, provider: IdentityProvider) -> TokenClaims:
    try:
        payload = jwt.decode(
            token,
            provider.key_client.get_signing_key_from_jwt(token),
            algorithms=[SIGNING_ALGORITHM],
            audience=provider.audiences,
            issuer=ISSUERS_BY_PROVIDER[provider.name],
            leeway=CLOCK_LEEWAY,
            options={"require": ["exp", "iat", "sub"]},
        )
        return TokenClaims.model_validate(payload)
    except (jwt.PyJWKClientConnectionError, jwt.PyJWKSetError, JSONDecodeError, OSError) as error:
        logger.error("cannot fetch the signing keys of %s: %s", provider.name, error)
        raise ServiceUnavailableError(
            "provider_unavailable", f"signing keys of {provider.name} are unavailable"
        ) from error
    except (jwt.PyJWTError, ValidationError) as error:
        raise InvalidIdentityTokenError(type(error).__name__) from error


def hash_nonce(nonce: str | None) -> str | None:
    return sha256(nonce.encode()).hexdigest() if nonce else None


async def verify_identity_token(
    token: str, *, provider: IdentityProvider, nonce: str | None
) -> VerifiedIdentity:
    """The app gives Apple the hash of nonce, so a leaked token does not reveal nonce.

    Google's native module cannot set a nonce, although its iOS tokens may carry one.
    """
    claims = await run_in_threadpool(decode_claims, token, provider)
    if provider.name is Provider.APPLE and claims.nonce != hash_nonce(nonce):
        raise InvalidIdentityTokenError("nonce claim is not the SHA-256 hex digest of nonce")
    return VerifiedIdentity(
        provider=provider.name,
        subject=claims.sub,
        verified_email=get_verified_email(claims, provider=provider.name),
        claimed_email=claims.email if claims.email_verified else None,
        name=claims.name,
    )
