from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.accounts.models import IS_ACTIVE_USER, User
from cropkin.core.errors import ConflictError, NotFoundError


async def set_moderator_role(session: AsyncSession, *, email: str, is_moderator: bool) -> None:
    user = await session.scalar(
        select(User)
        .where(User.email == email.strip().lower(), IS_ACTIVE_USER)
        .with_for_update(key_share=True)
    )
    if user is None:
        raise NotFoundError("user", email)
    if is_moderator and user.email_verified_at is None:
        raise ConflictError(
            "email_unverified", f"{email} has not been verified; sign in once with a mailed code"
        )
    user.is_moderator = is_moderator
