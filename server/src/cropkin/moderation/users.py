from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.accounts.models import IS_ACTIVE_USER, User
from cropkin.core.errors import ApiError, NotFoundError


class UnverifiedEmailError(NotFoundError):
    """No account has proven the address. Anyone could have signed up with it."""

    def __init__(self, email: str) -> None:
        message = f"{email} has not been verified; sign in once with a mailed code"
        ApiError.__init__(self, "email_unverified", message)


async def set_moderator_role(session: AsyncSession, *, email: str, is_moderator: bool) -> None:
    user = await session.scalar(
        select(User)
        .where(User.email == email.strip().lower(), IS_ACTIVE_USER)
        .with_for_update(key_share=True)
    )
    if user is None:
        raise NotFoundError("user", email)
    if is_moderator and user.email_verified_at is None:
        raise UnverifiedEmailError(email)
    user.is_moderator = is_moderator
