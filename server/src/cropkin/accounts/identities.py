"""Maps a verified Apple or Google identity to an account."""

from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.accounts.credentials import claim_verified_email
from cropkin.accounts.identity_tokens import VerifiedIdentity
from cropkin.accounts.models import IS_ACTIVE_USER, AppleToken, Identity, User
from cropkin.catalog.schemas import Language
from cropkin.core import limits
from cropkin.core.errors import ConflictError


async def authenticate_identity(
    session: AsyncSession, identity: VerifiedIdentity, *, name: str | None, language: Language
) -> User:
    """Return the account of identity. A first sign-in links or creates one."""
    # Concurrent first sign-ins have no row to lock, and would each create an account.
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtext(identity.subject))))
    user = await session.scalar(
        select(User)
        .join(Identity)
        .where(
            Identity.provider == identity.provider,
            Identity.subject == identity.subject,
            # Evaluated again after the lock is granted, which excludes a concurrent deletion.
            IS_ACTIVE_USER,
        )
        .with_for_update(key_share=True, of=User)
    )
    if user is not None:
        return user

    if identity.verified_email:
        user = await claim_verified_email(session, email=identity.verified_email, language=language)
    elif identity.claimed_email and await session.scalar(
        select(exists().where(User.email == identity.claimed_email))
    ):
        # A second, empty account would look like lost data.
        raise ConflictError("email_taken", "the email claim belongs to an existing account")
    else:
        user = User(language=language)
        session.add(user)
    if not user.display_name:
        user.display_name = (name or identity.name or "")[: limits.MAX_NAME_LENGTH].strip()
    await session.flush()
    session.add(Identity(provider=identity.provider, subject=identity.subject, user_id=user.id))
    return user


async def store_apple_token(
    session: AsyncSession, *, subject: str, user_id: UUID, refresh_token: str
) -> None:
    values = {"user_id": user_id, "refresh_token": refresh_token}
    await session.execute(
        insert(AppleToken)
        .values(subject=subject, **values)
        .on_conflict_do_update(index_elements=[AppleToken.subject], set_=values)
    )
