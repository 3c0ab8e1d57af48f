from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import case, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Bundle

from cropkin.accounts.models import IS_ACTIVE_USER, User
from cropkin.community.schemas import PublicUser
from cropkin.core.errors import NotFoundError
from cropkin.core.pagination import Page

DELETED_USER_NAME = "deleted user"

DELETED_USER_IDS = select(User.id).where(~IS_ACTIVE_USER).correlate(None)
# The fields of PublicUser.
PUBLIC_USER_COLUMNS: Bundle[object] = Bundle(
    "public_user",
    User.id,
    case((IS_ACTIVE_USER, User.display_name), else_=DELETED_USER_NAME).label("display_name"),
    case((IS_ACTIVE_USER, User.skill_level)).label("skill_level"),
    (~IS_ACTIVE_USER).label("is_deleted"),
)


async def get_active_user(session: AsyncSession, *, user_id: UUID) -> User:
    user = await session.scalar(select(User).where(User.id == user_id, IS_ACTIVE_USER))
    if user is None:
        raise NotFoundError("user", user_id)
    return user


async def fetch_public_users(
    session: AsyncSession, *, user_ids: Sequence[UUID]
) -> dict[UUID, PublicUser]:
    rows = await session.scalars(select(PUBLIC_USER_COLUMNS).where(User.id.in_(user_ids)))
    return {user.id: user for user in map(PublicUser.model_validate, rows)}


async def build_user_page(
    session: AsyncSession, *, user_ids: Sequence[UUID], next_cursor: str | None
) -> Page[PublicUser]:
    users_by_id = await fetch_public_users(session, user_ids=user_ids)
    users = sorted(users_by_id.values(), key=lambda user: user_ids.index(user.id))
    return Page[PublicUser](items=users, next_cursor=next_cursor)
