from datetime import UTC, datetime
from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from cropkin.core.pagination import Page
from cropkin.gamification import badges, challenges, leaderboards
from cropkin.gamification.leaderboard_options import fetch_leaderboard_options
from cropkin.gamification.schemas import (
    BadgeResponse,
    ChallengeResponse,
    FeaturedChallenge,
    LeaderboardOptions,
    LeaderboardPreferences,
    LeaderboardQuery,
    LeaderboardResponse,
)
from cropkin.routers.dependencies import CurrentUser, DatabaseSession

router = APIRouter()


@router.get("/badges", tags=["badges"])
async def list_badges(session: DatabaseSession, user: CurrentUser) -> Page[BadgeResponse]:
    """Earned and locked, in display order, on one page."""
    items = await badges.list_badges(session, user=user)
    return Page[BadgeResponse](items=items, next_cursor=None)


@router.get("/challenges", tags=["challenges"])
async def list_challenges(session: DatabaseSession, user: CurrentUser) -> Page[ChallengeResponse]:
    """On one page: in progress, completed, open to join, then joined and recently ended."""
    items = await challenges.list_challenges(session, user=user, now=datetime.now(UTC))
    return Page[ChallengeResponse](items=items, next_cursor=None)


@router.get("/challenges/featured", tags=["challenges"])
async def get_featured_challenge(session: DatabaseSession, user: CurrentUser) -> FeaturedChallenge:
    """The active challenge or, when none is joined, a suggestion."""
    challenge = await challenges.find_featured_challenge(session, user=user, now=datetime.now(UTC))
    return FeaturedChallenge(challenge=challenge)


@router.put("/challenges/{id}/membership", status_code=HTTPStatus.NO_CONTENT, tags=["challenges"])
async def join_challenge(id: UUID, session: DatabaseSession, user: CurrentUser) -> None:
    await challenges.join_challenge(session, user=user, challenge_id=id, now=datetime.now(UTC))


@router.delete(
    "/challenges/{id}/membership", status_code=HTTPStatus.NO_CONTENT, tags=["challenges"]
)
async def leave_challenge(id: UUID, session: DatabaseSession, user: CurrentUser) -> None:
    await challenges.leave_challenge(session, user_id=user.id, challenge_id=id)


@router.get("/leaderboards", tags=["leaderboards"])
async def get_leaderboard(
    query: Annotated[LeaderboardQuery, Query()], session: DatabaseSession, user: CurrentUser
) -> LeaderboardResponse:
    return await leaderboards.get_leaderboard(
        session, viewer=user, query=query, now=datetime.now(UTC)
    )


@router.get("/leaderboards/options", tags=["leaderboards"])
async def get_leaderboard_options(
    session: DatabaseSession, user: CurrentUser
) -> LeaderboardOptions:
    return await fetch_leaderboard_options(session, user=user, now=datetime.now(UTC))


@router.get("/leaderboards/preferences", tags=["leaderboards"])
async def get_leaderboard_preferences(
    session: DatabaseSession, user: CurrentUser
) -> LeaderboardPreferences:
    is_opted_out = await leaderboards.is_opted_out(session, user_id=user.id)
    return LeaderboardPreferences(is_opted_out=is_opted_out)


@router.put("/leaderboards/preferences", tags=["leaderboards"])
async def set_leaderboard_preferences(
    body: LeaderboardPreferences, session: DatabaseSession, user: CurrentUser
) -> LeaderboardPreferences:
    await leaderboards.set_preferences(session, user_id=user.id, preferences=body)
    return body
