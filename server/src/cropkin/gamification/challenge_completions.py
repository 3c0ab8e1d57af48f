"""Notifies members of the challenges that they have completed."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.accounts.models import User
from cropkin.gamification.challenge_progress import calculate_progress
from cropkin.gamification.models import Challenge, ChallengeMembership
from cropkin.notifications.kinds import ChallengeCompleted, NotificationKind
from cropkin.notifications.service import send_notification

# For this long after its end, a joined challenge is listed, and work synced late completes it.
ENDED_CHALLENGE_RETENTION = timedelta(days=31)


def is_awaiting_completion(now: datetime) -> ColumnElement[bool]:
    return and_(
        ~ChallengeMembership.is_completion_notified,
        Challenge.end_date >= now.date() - ENDED_CHALLENGE_RETENTION,
    )


async def list_unchecked_user_ids(session: AsyncSession, *, now: datetime) -> Sequence[UUID]:
    """Return the members who have written a record since their last completion check."""
    user_ids = await session.scalars(
        select(ChallengeMembership.user_id)
        .distinct()
        .join(Challenge)
        .join(User)
        .where(
            is_awaiting_completion(now), ChallengeMembership.checked_revision != User.last_revision
        )
    )
    return user_ids.all()


async def notify_completions(session: AsyncSession, *, user: User, now: datetime) -> None:
    """Notify user of each completed challenge once, even after leaving and rejoining it."""
    # Read before the activities, so that a concurrent write is left for the next check.
    revision = user.last_revision
    is_member = ChallengeMembership.user_id == user.id
    statement = (
        select(Challenge)
        .join(ChallengeMembership)
        .where(is_member, is_awaiting_completion(now))
        # Concurrent checks lock the memberships in the same order.
        .order_by(Challenge.id)
    )
    challenges = (await session.scalars(statement)).all()
    progress_by_id = await calculate_progress(session, user=user, challenges=challenges)
    for challenge in challenges:
        is_completed = progress_by_id[challenge.id].completed
        await session.execute(
            update(ChallengeMembership)
            .where(is_member, ChallengeMembership.challenge_id == challenge.id)
            .values(checked_revision=revision, is_completion_notified=is_completed)
        )
        if is_completed:
            content = ChallengeCompleted(
                kind=NotificationKind.CHALLENGE_COMPLETED,
                challenge_id=challenge.id,
                title=challenge.get_title(user.language),
            )
            await send_notification(
                session, recipient_id=user.id, content=content, deduplication_key=str(challenge.id)
            )
