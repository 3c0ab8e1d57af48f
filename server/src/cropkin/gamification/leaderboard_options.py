"""The boards and months that a user can choose from."""

from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.accounts.models import User
from cropkin.analytics.periods import get_month_start
from cropkin.catalog.schemas import Language
from cropkin.catalog.service import load_crops, load_regions
from cropkin.gamification.leaderboards import get_current_month_start
from cropkin.gamification.models import LeaderboardEntry, LeaderboardMonth
from cropkin.gamification.schemas import Board, LeaderboardOptions

LISTED_MONTH_COUNT = 12


def find_board(kind: str, key: str, *, language: Language) -> Board | None:
    """Return None when key is not in the catalog of kind."""
    is_french = language is Language.FRENCH
    if kind == "region" and (region := load_regions().get(key)):
        return Board(kind=kind, key=key, name=region.name_fr if is_french else region.name_en)
    if kind == "crop" and (crop := load_crops().get(key)):
        return Board(kind=kind, key=key, name=crop.plural_fr if is_french else crop.plural_en)
    return None


async def fetch_leaderboard_options(
    session: AsyncSession, *, user: User, now: datetime
) -> LeaderboardOptions:
    current_start = get_current_month_start(user, now=now)
    first_start = get_month_start(current_start, month_offset=1 - LISTED_MONTH_COUNT)
    past_starts = await session.scalars(
        select(LeaderboardMonth.month_start)
        .where(
            LeaderboardMonth.month_start >= first_start,
            LeaderboardMonth.month_start < current_start,
        )
        .order_by(LeaderboardMonth.month_start.desc())
    )
    scored_board_keys = await session.scalars(
        select(LeaderboardEntry.board_key)
        .where(LeaderboardEntry.user_id == user.id, LeaderboardEntry.month_start >= first_start)
        .order_by(
            LeaderboardEntry.month_start.desc(),
            LeaderboardEntry.score.desc(),
            LeaderboardEntry.board_key,
        )
    )

    candidates = [("region", user.region_code or ""), *(("crop", crop) for crop in user.crop_types)]
    for board_key in scored_board_keys:
        kind, key, _month = board_key.split(":")
        candidates.append((kind, key))
    boards = (find_board(*item, language=user.language) for item in dict.fromkeys(candidates))
    return LeaderboardOptions(
        boards=list(filter(None, boards)),
        months=[f"{month_start:%Y-%m}" for month_start in [current_start, *past_starts]],
    )
