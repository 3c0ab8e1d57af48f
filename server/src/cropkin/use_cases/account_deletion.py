import logging
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.accounts.apple_client import AppleClient
from cropkin.accounts.models import AppleToken, Identity, User
from cropkin.accounts.sessions import revoke_deleted_account_sessions
from cropkin.community.models import Follow, Membership, Place, Post
from cropkin.core.database import SessionFactory
from cropkin.gamification.models import ChallengeMembership, LeaderboardEntry

logger = logging.getLogger(__name__)

# Leaves three weeks of retries before the 30 days that users are promised.
PURGE_DELAY = timedelta(days=7)


async def request_account_deletion(session: AsyncSession, *, user: User) -> None:
    """Revoke all access and clear user.email. The caller holds the row lock of user."""
    user.deletion_requested_at = datetime.now(UTC)
    user.email = None
    user.email_verified_at = None
    user.password_hash = None
    user.display_name = ""
    user.home_lat = user.home_lng = None
    user.is_moderator = False
    await revoke_deleted_account_sessions(session, user_id=user.id)
    for model in (Identity, Membership, ChallengeMembership, LeaderboardEntry):
        await session.execute(delete(model).filter_by(user_id=user.id))
    await session.execute(
        delete(Follow).where(or_(Follow.user_id == user.id, Follow.target_id == user.id))
    )
    await session.execute(update(Post).where(Post.author_id == user.id).values(lat=None, lng=None))
    await session.execute(update(Place).where(Place.author_id == user.id).values(is_withdrawn=True))
    # After a restore from a backup, only the log records this deletion.
    logger.info("deletion requested by user %s", user.id)


async def revoke_apple_tokens(
    session_factory: SessionFactory, apple_client: AppleClient | None, *, user_id: UUID
) -> None:
    """Keep a token whose revocation fails, so that the purge job retries it."""
    if apple_client is None:
        return
    async with session_factory() as session:
        statement = select(AppleToken.refresh_token).where(AppleToken.user_id == user_id)
        refresh_tokens = (await session.scalars(statement)).all()
    for refresh_token in refresh_tokens:
        if await apple_client.revoke_token(refresh_token):
            async with session_factory.begin() as session:
                await session.execute(
                    delete(AppleToken).filter_by(user_id=user_id, refresh_token=refresh_token)
                )
