from contextlib import suppress

from pydantic import MISSING
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.accounts.models import User
from cropkin.accounts.passwords import hash_password, verify_password
from cropkin.accounts.schemas import UserUpdate
from cropkin.accounts.sessions import AccountDeletedError
from cropkin.catalog.service import resolve_crops
from cropkin.core.database import assign_columns
from cropkin.core.errors import ConflictError, InvalidFieldError, UnauthorizedError


async def register_user(session: AsyncSession, *, email: str, password: str) -> User:
    password_hash = await hash_password(password)
    user = await session.scalar(
        insert(User)
        .values(email=email, password_hash=password_hash)
        .on_conflict_do_nothing(index_elements=[User.email])
        .returning(User)
    )
    if user is None:
        raise ConflictError("email_taken", "email already has an account")
    return user


async def authenticate_password(session: AsyncSession, *, email: str, password: str) -> User:
    user = await session.scalar(select(User).where(User.email == email))
    password_hash = user.password_hash if user else None
    if await verify_password(password, password_hash) and user is not None:
        # The password may have been revoked while bcrypt ran. A deletion revokes it too.
        with suppress(AccountDeletedError):
            await lock_user(session, user)
        if user.password_hash == password_hash:
            return user
    raise UnauthorizedError("invalid_credentials", "email or password is incorrect")


async def lock_user(session: AsyncSession, user: User) -> None:
    """Take the row lock that serializes the writes of user, and reload its columns."""
    await session.refresh(user, with_for_update={"key_share": True})
    # The deletion can commit while the request waits for the lock.
    if user.deletion_requested_at is not None:
        raise AccountDeletedError


async def lock_user_by_email(session: AsyncSession, *, email: str) -> User | None:
    statement = select(User).where(User.email == email).with_for_update(key_share=True)
    return (await session.scalars(statement)).one_or_none()


async def update_user(session: AsyncSession, *, user: User, changes: UserUpdate) -> User:
    # Like a plot or activity write, lock the user before any custom crop; the reverse deadlocks.
    await lock_user(session, user)
    assign_columns(user, changes.model_dump(exclude_unset=True, exclude={"crop_types"}))
    if (user.home_lat is None) != (user.home_lng is None):
        raise InvalidFieldError(
            "incomplete_coordinate", "homeLat and homeLng must be set together", field="homeLat"
        )
    if changes.crop_types is not MISSING:
        user.crop_types = await resolve_crops(
            session, owner_id=user.id, language=user.language, names=changes.crop_types
        )
    await session.flush()
    return user
