"""Suspensions and the moderator role."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.accounts.models import IS_ACTIVE_USER, User
from cropkin.community.models import Suspension
from cropkin.community.public_users import build_user_page, get_active_user
from cropkin.community.schemas import PublicUser
from cropkin.core.errors import ApiError, NotFoundError
from cropkin.core.pagination import Page, PageQuery, fetch_page


class UnverifiedEmailError(NotFoundError):
    """No account has proven the address. Anyone could have signed up with it."""

    def __init__(self, email: str) -> None:
        message = f"{email} has not been verified; sign in once with a mailed code"
        ApiError.__init__(self, "email_unverified", message)


async def suspend_user(session: AsyncSession, *, user_id: UUID) -> None:
    await get_active_user(session, user_id=user_id)
    await session.execute(insert(Suspension).values(user_id=user_id).on_conflict_do_nothing())


async def lift_suspension(session: AsyncSession, *, user_id: UUID) -> None:
    await session.execute(delete(Suspension).where(Suspension.user_id == user_id))


async def list_suspended_users(session: AsyncSession, *, query: PageQuery) -> Page[PublicUser]:
    page = await fetch_page(
        session,
        select(Suspension),
        timestamp_column=Suspension.created_at,
        id_column=Suspension.user_id,
        query=query,
    )
    user_ids = [suspension.user_id for suspension in page.items]
    return await build_user_page(session, user_ids=user_ids, next_cursor=page.next_cursor)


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
