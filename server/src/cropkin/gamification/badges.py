from collections.abc import Collection
from datetime import datetime
from uuid import UUID, uuid5

from sqlalchemy import Row, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.accounts.models import User
from cropkin.community.schemas import PublicBadge
from cropkin.gamification.badge_catalog import load_badges
from cropkin.gamification.badge_metrics import BadgeMetric, measure_metrics
from cropkin.gamification.models import UserBadge
from cropkin.gamification.schemas import BadgeResponse, EarnedBadge

BADGE_ID_NAMESPACE = UUID("5d0f8c52-7a1e-4b63-9c47-e2b86a3d91f0")

SELECT_AWARDS = select(UserBadge.badge_code, UserBadge.activity_id, UserBadge.earned_at).where(
    UserBadge.user_id == bindparam("user_id")
)

Award = Row[str, UUID | None, datetime]


async def fetch_awards(session: AsyncSession, *, user_id: UUID) -> dict[str, Award]:
    awards = await session.execute(SELECT_AWARDS, {"user_id": user_id})
    return {award.badge_code: award for award in awards}


def get_locked_metrics(earned_codes: Collection[str]) -> frozenset[BadgeMetric]:
    return frozenset(badge.metric for badge in load_badges() if badge.code not in earned_codes)


async def award_badges(
    session: AsyncSession, *, user: User, activity_id: UUID | None = None, is_create: bool = False
) -> list[EarnedBadge]:
    """Award and return the locked badges that user has reached. The caller holds user's row lock.

    activity_id limits the check to what its save can have changed; omit it after a bulk change.
    is_create adds the earlier awards of activity_id, for a replay whose response was lost.
    """
    awards = await fetch_awards(session, user_id=user.id)
    values = await measure_metrics(
        session, user_id=user.id, metrics=get_locked_metrics(awards), activity_id=activity_id
    )
    badges = []
    for badge in load_badges():
        if award := awards.get(badge.code):
            if is_create and award.activity_id == activity_id:
                badges.append(badge)
        elif values[badge.metric] >= badge.target:
            session.add(UserBadge(user_id=user.id, badge_code=badge.code, activity_id=activity_id))
            badges.append(badge)
    return [EarnedBadge(code=badge.code, title=badge.get_title(user)) for badge in badges]


async def list_badges(session: AsyncSession, *, user: User) -> list[BadgeResponse]:
    awards = await fetch_awards(session, user_id=user.id)
    values = await measure_metrics(session, user_id=user.id, metrics=get_locked_metrics(awards))
    responses = []
    for badge in load_badges():
        award = awards.get(badge.code)
        responses.append(
            BadgeResponse(
                id=uuid5(BADGE_ID_NAMESPACE, badge.code),
                code=badge.code,
                title=badge.get_title(user),
                rule=badge.format_rule(user),
                metric=badge.metric,
                target=badge.target,
                progress=badge.target if award else min(values[badge.metric], badge.target),
                earned_at=award.earned_at if award else None,
            )
        )
    return responses


async def list_public_badges(
    session: AsyncSession, *, viewer: User, user_id: UUID
) -> list[PublicBadge]:
    awards = await fetch_awards(session, user_id=user_id)
    return [
        PublicBadge(code=badge.code, title=badge.get_title(viewer), rule=badge.format_rule(viewer))
        for badge in load_badges()
        if badge.code in awards
    ]
