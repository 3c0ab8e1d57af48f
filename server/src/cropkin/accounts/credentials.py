"""Changes to what gives access to an account. Each one holds the user's row lock."""

from datetime import UTC, datetime, timedelta

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.accounts.models import AuthSession, Identity, User
from cropkin.accounts.passwords import hash_password, verify_password
from cropkin.accounts.schemas import AccountSecurity, PasswordChange
from cropkin.accounts.service import lock_user
from cropkin.accounts.sessions import SessionExpiredError, hash_token, revoke_sessions
from cropkin.catalog.schemas import Language
from cropkin.core.errors import ConflictError, InvalidFieldError

# For this long after a sign-in by code, the session may replace a forgotten password.
PASSWORD_RESET_WINDOW = timedelta(minutes=15)


async def claim_verified_email(session: AsyncSession, *, email: str, language: Language) -> User:
    """Return the account of email, created if absent, for a caller who has proven the address."""
    result = await session.execute(
        insert(User)
        .values(email=email, language=language)
        # Unlike DO NOTHING, this update locks and returns an existing row.
        .on_conflict_do_update(index_elements=[User.email], set_={"language": User.language})
        .returning(User)
    )
    user = result.scalar_one()
    if user.email_verified_at is None:
        # Sign-up does not verify email, so the password and sessions may be another person's.
        user.email_verified_at = datetime.now(UTC)
        user.password_hash = None
        await revoke_sessions(session, AuthSession.user_id == user.id)
    return user


async def get_auth_session(session: AsyncSession, *, token: str) -> AuthSession:
    auth_session = await session.get(AuthSession, hash_token(token))
    if auth_session is None:
        raise SessionExpiredError
    return auth_session


async def lock_credentials(session: AsyncSession, *, user: User, token: str) -> AuthSession:
    """Lock user, then check that token was not revoked while the request waited for the lock."""
    await lock_user(session, user)
    return await get_auth_session(session, token=token)


def match_other_sessions(auth_session: AuthSession) -> ColumnElement[bool]:
    return (AuthSession.user_id == auth_session.user_id) & (
        AuthSession.token_hash != auth_session.token_hash
    )


def is_current_password_required(user: User, auth_session: AuthSession) -> bool:
    if not user.has_password:
        return False
    verified_at = auth_session.code_verified_at
    return verified_at is None or verified_at + PASSWORD_RESET_WINDOW < datetime.now(UTC)


async def check_current_password(user: User, password: str | None) -> None:
    if not password:
        raise InvalidFieldError(
            "current_password_required", "currentPassword is required", field="currentPassword"
        )
    if not await verify_password(password, user.password_hash):
        raise InvalidFieldError(
            "incorrect_password", "currentPassword is incorrect", field="currentPassword"
        )


async def replace_password(
    session: AsyncSession, *, user: User, token: str, change: PasswordChange
) -> None:
    """Also revoke every session except that of token."""
    auth_session = await lock_credentials(session, user=user, token=token)
    if user.email is None:
        raise ConflictError("email_required", "an account without an email cannot have a password")
    if is_current_password_required(user, auth_session):
        await check_current_password(user, change.current_password)
    user.password_hash = await hash_password(change.new_password)
    auth_session.code_verified_at = None
    await revoke_sessions(session, match_other_sessions(auth_session))


async def revoke_other_sessions(session: AsyncSession, *, user: User, token: str) -> None:
    auth_session = await lock_credentials(session, user=user, token=token)
    await revoke_sessions(session, match_other_sessions(auth_session))


async def build_account_security(
    session: AsyncSession, *, user: User, token: str
) -> AccountSecurity:
    auth_session = await get_auth_session(session, token=token)
    providers = await session.scalars(select(Identity.provider).where(Identity.user_id == user.id))
    count_result = await session.execute(
        select(func.count()).where(
            match_other_sessions(auth_session), AuthSession.expires_at > func.now()
        )
    )
    return AccountSecurity(
        providers=sorted(set(providers)),
        other_session_count=count_result.scalar_one(),
        is_current_password_required=is_current_password_required(user, auth_session),
    )
