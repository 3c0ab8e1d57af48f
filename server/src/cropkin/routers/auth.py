from datetime import UTC, datetime
from http import HTTPStatus

from fastapi import APIRouter, Depends, Request, Response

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
from cropkin.routers.auth_limits import count_attempt, get_client_ip, limit_client_address
from cropkin.routers.dependencies import (
    AppServices,
    AppSessionFactory,
    BearerToken,
    DatabaseSession,
)
from cropkin.use_cases.mail_codes import redeem_code, send_code
from cropkin.use_cases.provider_sign_in import authenticate_with_provider

SIGN_INS_PER_EMAIL_AND_IP_PER_HOUR = 30
# Above the per-IP limit, so that one client cannot lock out the owner of the address.
SIGN_INS_PER_EMAIL_PER_HOUR = 300

router = APIRouter(prefix="/auth", tags=["auth"])


def build_sign_in_limits(*, email: str, client_ip: str) -> dict[str, int]:
    """Return hourly limits by key. An attempt that the first refuses is not counted by the next."""
    return {
        f"sign_in:{email}:{client_ip}": SIGN_INS_PER_EMAIL_AND_IP_PER_HOUR,
        f"sign_in:{email}": SIGN_INS_PER_EMAIL_PER_HOUR,
    }


async def reset_sign_in_limits(session: DatabaseSession, *, email: str, client_ip: str) -> None:
    for key in build_sign_in_limits(email=email, client_ip=client_ip):
        await reset_rate_limit(session, key=key)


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
    body: SignInRequest,
    request: Request,
    session: DatabaseSession,
    session_factory: AppSessionFactory,
) -> AuthResponse:
    client_ip = get_client_ip(request)
    for key, limit in build_sign_in_limits(email=body.email, client_ip=client_ip).items():
        await count_attempt(session_factory, key=key, hourly_limit=limit)
    user = await authenticate_password(session, email=body.email, password=body.password)
    # The limit is against password guessing, so only consecutive failures reach it.
    await reset_sign_in_limits(session, email=body.email, client_ip=client_ip)
    return start_session(session, user)


@router.post(
    "/code",
    status_code=HTTPStatus.ACCEPTED,
    response_class=Response,
    dependencies=[Depends(limit_client_address)],
)
async def request_sign_in_code(
    body: CodeRequest, request: Request, session_factory: AppSessionFactory, services: AppServices
) -> None:
    """Mails a code to any address. Responds 503 `mail_unavailable` when it cannot be sent."""
    await send_code(
        session_factory,
        services.mail_sender,
        email=body.email,
        purpose=CodePurpose.SIGN_IN,
        language=body.language,
        client_ip=get_client_ip(request),
    )


@router.post("/code/verify", dependencies=[Depends(limit_client_address)])
async def sign_in_with_code(
    body: CodeSignInRequest,
    request: Request,
    session: DatabaseSession,
    session_factory: AppSessionFactory,
) -> AuthResponse:
    """Creates the account when the address has none."""
    client_ip = get_client_ip(request)
    await redeem_code(
        session,
        session_factory,
        email=body.email,
        purpose=CodePurpose.SIGN_IN,
        code=body.code,
        client_ip=client_ip,
    )
    user = await claim_verified_email(session, email=body.email, language=body.language)
    # Failures with a forgotten password must not block the new one.
    await reset_sign_in_limits(session, email=body.email, client_ip=client_ip)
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
