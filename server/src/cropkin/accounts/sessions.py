"""Opaque session tokens, stored hashed, with a sliding expiry."""

import secrets
from datetime import UTC, datetime, timedelta
from functools import partial
from hashlib import sha256
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, delete, event, insert, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Session

from cropkin.accounts.models import AuthSession, DeletedAccountToken, User
from cropkin.core.errors import UnauthorizedError
from cropkin.core.events import SessionEndedMessage, publish_message

# Longer than a winter without opening the app.
SESSION_LIFETIME = timedelta(days=270)
RENEWAL_INTERVAL = timedelta(days=1)

SELECT_USER = (
    select(User, AuthSession.expires_at)
    .join(AuthSession)
    .where(
        AuthSession.token_hash == bindparam("token_hash"), AuthSession.expires_at > bindparam("now")
    )
)


class SessionExpiredError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__("session_expired", "bearer token is unknown or expired")


class AccountDeletedError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__("account_deleted", "bearer token belongs to a deleted account")


def hash_token(token: str) -> bytes:
    return sha256(token.encode()).digest()


def issue_token(
    session: AsyncSession, *, user_id: UUID, code_verified_at: datetime | None = None
) -> str:
    token = secrets.token_urlsafe(32)
    expires_at = datetime.now(UTC) + SESSION_LIFETIME
    session.add(
        AuthSession(
            token_hash=hash_token(token),
            user_id=user_id,
            expires_at=expires_at,
            code_verified_at=code_verified_at,
        )
    )
    return token


def renew_token(session: Session, *, token: str) -> None:
    """Run as the last statement of the transaction, and skip a locked row.

    Revocation locks users, then auth_sessions. A renewal before the request's own writes would
    take these locks in the opposite order, and deadlock.
    """
    session.flush()
    unlocked_hashes = (
        select(AuthSession.token_hash)
        .where(AuthSession.token_hash == hash_token(token))
        .with_for_update(key_share=True, skip_locked=True)
    )
    session.execute(
        update(AuthSession)
        .where(AuthSession.token_hash.in_(unlocked_hashes))
        .values(expires_at=datetime.now(UTC) + SESSION_LIFETIME)
    )


async def authenticate_token(session: AsyncSession, *, token: str) -> User:
    now = datetime.now(UTC)
    result = await session.execute(SELECT_USER, {"token_hash": hash_token(token), "now": now})
    row = result.one_or_none()
    if row is None:
        if await session.get(DeletedAccountToken, hash_token(token)):
            raise AccountDeletedError
        raise SessionExpiredError

    user, expires_at = row
    if expires_at < now + SESSION_LIFETIME - RENEWAL_INTERVAL:
        event.listen(session.sync_session, "before_commit", partial(renew_token, token=token))
    return user


async def revoke_sessions(session: AsyncSession, condition: ColumnElement[bool]) -> None:
    """Delete the AuthSession rows that match condition, and close their sockets on commit."""
    result = await session.execute(
        delete(AuthSession).where(condition).returning(AuthSession.user_id, AuthSession.token_hash)
    )
    for user_id, token_hash in result:
        await publish_message(
            session, SessionEndedMessage(user_id=user_id, token_hash_hex=token_hash.hex())
        )


async def revoke_token(session: AsyncSession, *, token: str) -> None:
    await revoke_sessions(session, AuthSession.token_hash == hash_token(token))


async def revoke_deleted_account_sessions(session: AsyncSession, *, user_id: UUID) -> None:
    """Revoke every session of user_id, so that its token raises AccountDeletedError."""
    is_own_session = AuthSession.user_id == user_id
    await session.execute(
        insert(DeletedAccountToken).from_select(
            ["token_hash", "expires_at"],
            select(AuthSession.token_hash, AuthSession.expires_at).where(is_own_session),
        )
    )
    await revoke_sessions(session, is_own_session)
