from datetime import timedelta
from http import HTTPStatus

from fastapi import APIRouter, Depends, Request

from cropkin.accounts.models import User
from cropkin.accounts.schemas import AuthResponse, SignInRequest, SignUpRequest, UserResponse
from cropkin.accounts.service import authenticate_password, register_user
from cropkin.accounts.sessions import issue_token, revoke_token
from cropkin.core.database import SessionFactory
from cropkin.core.rate_limits import enforce_rate_limit, reset_rate_limit
from cropkin.routers.dependencies import (
    AppSessionFactory,
    AppSettings,
    BearerToken,
    DatabaseSession,
)

SIGN_INS_PER_EMAIL_PER_HOUR = 30

router = APIRouter(prefix="/auth", tags=["auth"])


async def count_attempt(session_factory: SessionFactory, *, key: str, hourly_limit: int) -> None:
    """Commit separately, because a refused sign-in rolls the request's transaction back."""
    async with session_factory.begin() as session:
        await enforce_rate_limit(session, key=key, limit=hourly_limit, window=timedelta(hours=1))


async def limit_client_address(
    request: Request, settings: AppSettings, session_factory: AppSessionFactory
) -> None:
    address = request.client.host if request.client else "unknown"
    await count_attempt(
        session_factory, key=f"auth:{address}", hourly_limit=settings.auth_requests_per_ip_per_hour
    )


def start_session(session: DatabaseSession, user: User) -> AuthResponse:
    token = issue_token(session, user_id=user.id)
    return AuthResponse(token=token, user=UserResponse.model_validate(user))


@router.post(
    "/signup", status_code=HTTPStatus.CREATED, dependencies=[Depends(limit_client_address)]
)
async def sign_up(body: SignUpRequest, session: DatabaseSession) -> AuthResponse:
    user = await register_user(session, email=body.email, password=body.password)
    return start_session(session, user)


@router.post("/login", dependencies=[Depends(limit_client_address)])
async def sign_in(
    body: SignInRequest, session: DatabaseSession, session_factory: AppSessionFactory
) -> AuthResponse:
    key = f"sign_in:{body.email}"
    await count_attempt(session_factory, key=key, hourly_limit=SIGN_INS_PER_EMAIL_PER_HOUR)
    user = await authenticate_password(session, email=body.email, password=body.password)
    # The limit is against password guessing, so only consecutive failures reach it.
    await reset_rate_limit(session, key=key)
    return start_session(session, user)


@router.post("/logout", status_code=HTTPStatus.NO_CONTENT)
async def sign_out(session: DatabaseSession, token: BearerToken) -> None:
    await revoke_token(session, token=token)
