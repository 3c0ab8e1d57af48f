"""Rate limits on attempts to authenticate."""

from datetime import timedelta

from fastapi import Request

from cropkin.core.database import SessionFactory
from cropkin.core.rate_limits import enforce_rate_limit
from cropkin.routers.dependencies import AppSessionFactory, AppSettings, BearerToken

PASSWORD_CHANGES_PER_SESSION_PER_HOUR = 10


def get_client_ip(request: Request) -> str:
    return request.client.host if request.client else "unknown"


async def count_attempt(session_factory: SessionFactory, *, key: str, hourly_limit: int) -> None:
    """Commit separately, because a refused attempt rolls the request's transaction back."""
    async with session_factory.begin() as session:
        await enforce_rate_limit(session, key=key, limit=hourly_limit, window=timedelta(hours=1))


async def limit_client_address(
    request: Request, settings: AppSettings, session_factory: AppSessionFactory
) -> None:
    await count_attempt(
        session_factory,
        key=f"auth:{get_client_ip(request)}",
        hourly_limit=settings.auth_requests_per_ip_per_hour,
    )


async def limit_password_changes(token: BearerToken, session_factory: AppSessionFactory) -> None:
    """Keyed on token, so that it runs before the request takes its own database connection."""
    await count_attempt(
        session_factory,
        key=f"password_change:{token}",
        hourly_limit=PASSWORD_CHANGES_PER_SESSION_PER_HOUR,
    )
