"""Lookups and rules that posts, comments and places share."""

from datetime import timedelta
from typing import TypeVar
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.accounts.models import User
from cropkin.accounts.service import lock_user
from cropkin.community.models import AuthoredContent, Suspension
from cropkin.community.visibility import is_accessible
from cropkin.core.errors import ConflictError, ForbiddenError, NotFoundError
from cropkin.core.rate_limits import enforce_rate_limit

# Of each kind. A month of queued posts, replayed at once, stays well below it.
MAX_CREATES_PER_DAY = 500

ContentT = TypeVar("ContentT", bound=AuthoredContent)


async def get_accessible_content(
    session: AsyncSession, model: type[ContentT], *, viewer: User, content_id: UUID
) -> ContentT:
    content = await session.scalar(
        select(model).where(model.id == content_id, is_accessible(model, viewer=viewer))
    )
    if content is None:
        raise NotFoundError(model.content_kind, content_id)
    return content


async def get_own_content(
    session: AsyncSession, model: type[ContentT], *, author_id: UUID, content_id: UUID
) -> ContentT:
    """Also return withdrawn content, so that a repeated delete succeeds."""
    content = await session.get(model, content_id)
    if content is None or content.author_id != author_id:
        raise NotFoundError(model.content_kind, content_id)
    return content


async def find_created_content(
    session: AsyncSession, model: type[ContentT], *, author: User, content_id: UUID
) -> ContentT | None:
    """Return what an earlier attempt of the same create request stored.

    The row lock on author makes a concurrent attempt wait for this transaction.
    """
    await lock_user(session, author)
    content = await session.get(model, content_id)
    if content is not None and content.author_id != author.id:
        raise ConflictError("id_conflict", f"id {content_id} is already in use")
    return content


async def is_suspended(session: AsyncSession, *, user_id: UUID) -> bool:
    return await session.get(Suspension, user_id) is not None


async def check_not_suspended(session: AsyncSession, *, user_id: UUID) -> None:
    if await is_suspended(session, user_id=user_id):
        raise ForbiddenError("posting_suspended", f"user {user_id} is suspended from posting")


async def authorize_create(
    session: AsyncSession, model: type[AuthoredContent], *, author_id: UUID
) -> None:
    await check_not_suspended(session, user_id=author_id)
    await enforce_rate_limit(
        session,
        key=f"{model.content_kind}:{author_id}",
        limit=MAX_CREATES_PER_DAY,
        window=timedelta(days=1),
    )
