from datetime import UTC, datetime
from http import HTTPStatus

from fastapi import APIRouter, Depends, Response

from cropkin.accounts.credentials import claim_verified_email
from cropkin.accounts.models import CodePurpose, User
from cropkin.accounts.schemas import (
    AuthResponse,
    CodeRequest,
    CodeSignInRequest,
    ProviderSignInRequest,
    SignInRequest,
    SignUpRequest,
    UserResponse,
)
from cropkin.accounts.service import authenticate_password, register_user
from cropkin.accounts.sessions import issue_token, revoke_token
from cropkin.core.rate_limits import reset_rate_limit
from cropkin.routers.auth_limits import count_attempt, limit_client_address
from cropkin.routers.dependencies import (
    AppServices,
    AppSessionFactory,
    BearerToken,
    DatabaseSession,
)
from cropkin.use_cases.mail_codes import redeem_code, send_code
from cropkin.use_cases.provider_sign_in import authenticate_with_provider

SIGN_INS_PER_EMAIL_PER_HOUR = 30

router = APIRouter(prefix="/auth", tags=["auth"])


def build_sign_in_limit_key(email: str) -> str:
    return f"sign_in:{email}"


def start_session(
    session: DatabaseSession, user: User, *, code_verified_at: datetime | None = None
) -> AuthResponse:
    token = issue_token(session, user_id=user.id, code_verified_at=code_verified_at)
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
    key = build_sign_in_limit_key(body.email)
    await count_attempt(session_factory, key=key, hourly_limit=SIGN_INS_PER_EMAIL_PER_HOUR)
    user = await authenticate_password(session, email=body.email, password=body.password)
    # The limit is against password guessing, so only consecutive failures reach it.
    await reset_rate_limit(session, key=key)
    return start_session(session, user)


@router.post(
    "/code",
    status_code=HTTPStatus.ACCEPTED,
    response_class=Response,
    dependencies=[Depends(limit_client_address)],
)
async def request_sign_in_code(
    body: CodeRequest, session_factory: AppSessionFactory, services: AppServices
) -> None:
    """Mails a code to any address. Responds 503 `mail_unavailable` when it cannot be sent."""
    await send_code(
        session_factory,
        services.mail_sender,
        email=body.email,
        purpose=CodePurpose.SIGN_IN,
        language=body.language,
    )


@router.post("/code/verify", dependencies=[Depends(limit_client_address)])
async def sign_in_with_code(
    body: CodeSignInRequest, session: DatabaseSession, session_factory: AppSessionFactory
) -> AuthResponse:
    """Creates the account when the address has none."""
    await redeem_code(
        session, session_factory, email=body.email, purpose=CodePurpose.SIGN_IN, code=body.code
    )
    user = await claim_verified_email(session, email=body.email, language=body.language)
    # Failures with a forgotten password must not block the new one.
    await reset_rate_limit(session, key=build_sign_in_limit_key(body.email))
    return start_session(session, user, code_verified_at=datetime.now(UTC))


@router.post("/oauth", dependencies=[Depends(limit_client_address)])
async def sign_in_with_provider(
    body: ProviderSignInRequest, session: DatabaseSession, services: AppServices
) -> AuthResponse:
    user = await authenticate_with_provider(session, services, request=body)
    return start_session(session, user)


@router.post("/logout", status_code=HTTPStatus.NO_CONTENT)
async def sign_out(session: DatabaseSession, token: BearerToken) -> None:
    await revoke_token(session, token=token)
