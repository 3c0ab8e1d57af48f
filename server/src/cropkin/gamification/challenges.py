from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import delete, exists, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.accounts.models import User
from cropkin.analytics.formulas import ZERO
from cropkin.analytics.periods import build_calendar, get_month_start
from cropkin.community.public_users import DELETED_USER_IDS
from cropkin.core.errors import ConflictError, NotFoundError
from cropkin.gamification.challenge_completions import ENDED_CHALLENGE_RETENTION, notify_completions
from cropkin.gamification.challenge_progress import calculate_progress
from cropkin.gamification.challenge_templates import create_month_challenges
from cropkin.gamification.models import Challenge, ChallengeMembership
from cropkin.gamification.schemas import ChallengeResponse


def is_offered(challenge: Challenge, *, user: User, today: date) -> bool:
    return (
        challenge.start_date <= today <= challenge.end_date
        and challenge.skill_level in (None, user.skill_level)
        and (not challenge.crop_types or not set(challenge.crop_types).isdisjoint(user.crop_types))
    )


def get_sort_key(item: ChallengeResponse) -> tuple[bool, bool, bool, Decimal, int, bool, str, UUID]:
    """Joined challenges sort by the share done, and the others by participant count."""
    progress = item.progress
    return (
        item.has_ended,
        not item.is_joined,
        progress is not None and progress.completed,
        -progress.value / item.target if progress else ZERO,
        -item.participant_count,
        item.crop_types is not None,
        item.metric,
        item.id,
    )


async def ensure_current_challenges(session: AsyncSession, *, today: date) -> None:
    """Create the challenges of the month of today if create_challenges has not run yet."""
    is_current = exists().where(Challenge.start_date <= today, Challenge.end_date >= today)
    if not await session.scalar(select(is_current)):
        await create_month_challenges(session, month_start=get_month_start(today))


async def list_challenges(
    session: AsyncSession, *, user: User, now: datetime
) -> list[ChallengeResponse]:
    today = build_calendar(user).get_local_date(now)
    await ensure_current_challenges(session, today=today)

    is_membership = ChallengeMembership.challenge_id == Challenge.id
    result = await session.execute(
        select(
            Challenge,
            exists().where(is_membership, ChallengeMembership.user_id == user.id),
            select(func.count())
            .where(is_membership, ChallengeMembership.user_id.not_in(DELETED_USER_IDS))
            .scalar_subquery(),
        ).where(
            Challenge.start_date <= today, Challenge.end_date >= today - ENDED_CHALLENGE_RETENTION
        )
    )
    rows = result.all()
    progress_by_id = await calculate_progress(
        session, user=user, challenges=[challenge for challenge, is_joined, _ in rows if is_joined]
    )
    responses = [
        ChallengeResponse(
            id=challenge.id,
            title=challenge.get_title(user.language),
            metric=challenge.metric,
            target=challenge.target,
            skill_level=challenge.skill_level,
            crop_types=challenge.crop_types,
            start=challenge.start_date,
            end=challenge.end_date,
            days_left=max((challenge.end_date - today).days, 0),
            has_ended=challenge.end_date < today,
            participant_count=participant_count,
            is_joined=is_joined,
            progress=progress_by_id.get(challenge.id),
        )
        for challenge, is_joined, participant_count in rows
        if is_joined or is_offered(challenge, user=user, today=today)
    ]
    return sorted(responses, key=get_sort_key)


async def find_featured_challenge(
    session: AsyncSession, *, user: User, now: datetime
) -> ChallengeResponse | None:
    challenges = await list_challenges(session, user=user, now=now)
    return next((challenge for challenge in challenges if not challenge.has_ended), None)


async def join_challenge(
    session: AsyncSession, *, user: User, challenge_id: UUID, now: datetime
) -> None:
    if await session.get(ChallengeMembership, (user.id, challenge_id)):
        return
    today = build_calendar(user).get_local_date(now)
    challenge = await session.get(Challenge, challenge_id)
    if challenge and challenge.end_date < today:
        raise ConflictError(
            "challenge_ended", f"challenge {challenge_id} ended on {challenge.end_date}"
        )
    if challenge is None or not is_offered(challenge, user=user, today=today):
        raise NotFoundError("challenge", challenge_id)

    await session.execute(
        insert(ChallengeMembership)
        .values(user_id=user.id, challenge_id=challenge_id)
        .on_conflict_do_nothing()
    )
    await notify_completions(session, user=user, now=now)


async def leave_challenge(session: AsyncSession, *, user_id: UUID, challenge_id: UUID) -> None:
    await session.execute(
        delete(ChallengeMembership).where(
            ChallengeMembership.user_id == user_id, ChallengeMembership.challenge_id == challenge_id
        )
    )
