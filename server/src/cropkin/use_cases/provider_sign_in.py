from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.accounts.identities import authenticate_identity, store_apple_token
from cropkin.accounts.identity_tokens import verify_identity_token
from cropkin.accounts.models import Provider, User
from cropkin.accounts.schemas import ProviderSignInRequest
from cropkin.core.errors import InvalidFieldError
from cropkin.services import Services


async def authenticate_with_provider(
    session: AsyncSession, services: Services, *, request: ProviderSignInRequest
) -> User:
    """Call the provider before the first query, so that it delays no database connection."""
    provider = services.identity_providers.get(request.provider)
    if provider is None:
        raise InvalidFieldError(
            "provider_disabled", f"provider {request.provider} is not configured", field="provider"
        )
    identity = await verify_identity_token(
        request.identity_token, provider=provider, nonce=request.nonce
    )
    refresh_token = None
    if provider.name is Provider.APPLE and services.apple_client and request.authorization_code:
        refresh_token = await services.apple_client.exchange_code(request.authorization_code)

    user = await authenticate_identity(
        session, identity, name=request.display_name, language=request.language
    )
    if refresh_token:
        await store_apple_token(
            session, subject=identity.subject, user_id=user.id, refresh_token=refresh_token
        )
    return user
