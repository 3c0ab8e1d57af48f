"""Apple's token endpoints. Apple requires the app's access to be revoked on account deletion."""

import logging
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Protocol

import httpx
import jwt
from pydantic import BaseModel, ConfigDict, SecretStr, ValidationError

from cropkin.accounts.identity_tokens import APPLE_ISSUER

logger = logging.getLogger(__name__)

REQUEST_TIMEOUT_SECONDS = 5
CLIENT_SECRET_LIFETIME = timedelta(minutes=5)


class AppleClient(Protocol):
    """A failure is logged, not raised: neither sign-in nor deletion depends on these calls."""

    async def exchange_code(self, authorization_code: str) -> str | None:
        """Return the refresh token, or None on failure."""

    async def revoke_token(self, refresh_token: str) -> bool:
        """Return whether Apple accepted the revocation."""


class TokenResponse(BaseModel):
    model_config = ConfigDict(hide_input_in_errors=True)

    refresh_token: str


@dataclass(frozen=True, kw_only=True)
class HttpAppleClient:
    base_url: str
    bundle_id: str
    team_id: str
    key_id: str
    private_key: SecretStr

    def sign_client_secret(self) -> str:
        now = datetime.now(UTC)
        claims = {
            "iss": self.team_id,
            "sub": self.bundle_id,
            "aud": APPLE_ISSUER,
            "iat": now,
            "exp": now + CLIENT_SECRET_LIFETIME,
        }
        key = jwt.Key.load(self.private_key.get_secret_value(), "ES256")
        return jwt.encode(claims, key, headers={"kid": self.key_id})

    async def post_form(self, path: str, fields: dict[str, str]) -> httpx.Response:
        credentials = {"client_id": self.bundle_id, "client_secret": self.sign_client_secret()}
        async with httpx.AsyncClient(timeout=REQUEST_TIMEOUT_SECONDS) as client:
            response = await client.post(f"{self.base_url}{path}", data=credentials | fields)
        return response.raise_for_status()

    async def exchange_code(self, authorization_code: str) -> str | None:
        fields = {"grant_type": "authorization_code", "code": authorization_code}
        try:
            response = await self.post_form("/auth/token", fields)
            return TokenResponse.model_validate_json(response.content).refresh_token
        except (httpx.HTTPError, ValidationError) as error:
            logger.error("Apple authorization code exchange failed: %r", error)
            return None

    async def revoke_token(self, refresh_token: str) -> bool:
        fields = {"token_type_hint": "refresh_token", "token": refresh_token}
        try:
            await self.post_form("/auth/revoke", fields)
        except httpx.HTTPError as error:
            logger.error("Apple token revocation failed: %r", error)
            return False
        return True
