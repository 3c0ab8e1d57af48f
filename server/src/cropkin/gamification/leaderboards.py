"""Ranks are computed on read, so that an opt-out or a deletion applies at once, without a gap."""

from datetime import date, datetime
from uuid import UUID

from sqlalchemy import (
    BindParameter,
    Double,
    bindparam,
    delete,
    exists,
    func,
    select,
    tuple_,
    union_all,
)
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.accounts.models import User
from cropkin.analytics.periods import build_calendar, get_month_start
from cropkin.catalog.schemas import Language
from cropkin.catalog.service import load_crops, load_regions
from cropkin.community.cursors import decode_numeric_cursor, encode_numeric_cursor
from cropkin.community.post_responses import VIEWER_ID
from cropkin.community.public_users import DELETED_USER_IDS
from cropkin.community.visibility import has_no_block
from cropkin.core import limits
from cropkin.gamification.models import LeaderboardEntry, LeaderboardMonth, LeaderboardOptOut
from cropkin.gamification.schemas import (
    Board,
    LeaderboardOptions,
    LeaderboardPreferences,
    LeaderboardQuery,
    LeaderboardResponse,
    LeaderboardRow,
)

LISTED_MONTH_COUNT = 12
FIRST_PAGE_POSITION = (limits.MAX_NUMBER, UUID(int=0))

BOARD_KEY: BindParameter[str] = bindparam("board_key")
IS_RANKED = (LeaderboardEntry.board_key == BOARD_KEY) & LeaderboardEntry.user_id.not_in(
    union_all(select(LeaderboardOptOut.user_id), DELETED_USER_IDS)
)
RANKING = (
    select(
        LeaderboardEntry.user_id,
        LeaderboardEntry.score,
        func.rank().over(order_by=LeaderboardEntry.score.desc()).label("rank"),
        # A blocked user keeps their rank, so that every viewer sees the same numbers.
        has_no_block(LeaderboardEntry.user_id, user_id=VIEWER_ID).label("is_visible"),
    )
    .where(IS_RANKED)
    .subquery()
)
RANKING_PAGE = (
    select(RANKING.c.user_id, RANKING.c.score, RANKING.c.rank)
    .where(
        RANKING.c.is_visible,
        tuple_(RANKING.c.score, RANKING.c.user_id)
        <= tuple_(bindparam("first_score", type_=Double), bindparam("first_user_id")),
    )
    .order_by(RANKING.c.score.desc(), RANKING.c.user_id.desc())
    .limit(bindparam("row_count"))
    .subquery()
)
PAGE_STATEMENT = (
    select(RANKING_PAGE, User.display_name, User.skill_level)
    .join(User, User.id == RANKING_PAGE.c.user_id)
    .order_by(RANKING_PAGE.c.score.desc(), RANKING_PAGE.c.user_id.desc())
)
OWN_SCORE = (
    select(LeaderboardEntry.score)
    .where(LeaderboardEntry.board_key == BOARD_KEY, LeaderboardEntry.user_id == VIEWER_ID)
    .correlate(None)
    .scalar_subquery()
)
SUMMARY_STATEMENT = select(
    OWN_SCORE.label("score"),
    select(func.count() + 1).where(IS_RANKED, LeaderboardEntry.score > OWN_SCORE).label("rank"),
    exists().where(LeaderboardOptOut.user_id == VIEWER_ID).label("is_opted_out"),
    select(LeaderboardMonth.updated_at)
    .where(LeaderboardMonth.month_start == bindparam("month_start"))
    .label("updated_at"),
)


def get_current_month_start(user: User, *, now: datetime) -> date:
    return get_month_start(build_calendar(user).get_local_date(now))


async def get_leaderboard(
    session: AsyncSession, *, viewer: User, query: LeaderboardQuery, now: datetime
) -> LeaderboardResponse:
    board_key = query.board_key
    if board_key:
        _kind, _key, month = board_key.split(":")
        month_start = date.fromisoformat(f"{month}-01")
    else:
        month_start = get_current_month_start(viewer, now=now)
        board_key = viewer.region_code and f"region:{viewer.region_code}:{month_start:%Y-%m}"
    first_score, first_user_id = (
        decode_numeric_cursor(query.cursor) if query.cursor else FIRST_PAGE_POSITION
    )
    parameters = {
        "board_key": board_key,
        "month_start": month_start,
        "viewer_id": viewer.id,
        "first_score": first_score,
        "first_user_id": first_user_id,
        "row_count": query.limit + 1,
    }
    rows = (await session.execute(PAGE_STATEMENT, parameters)).all()
    summary = (await session.execute(SUMMARY_STATEMENT, parameters)).one()

    own_entry = None
    if summary.score and not summary.is_opted_out:
        own_entry = LeaderboardRow(
            board_key=board_key,
            user_id=viewer.id,
            display_name=viewer.display_name,
            skill_level=viewer.skill_level,
            score=summary.score,
            rank=summary.rank,
        )
    has_next_page = len(rows) > query.limit
    return LeaderboardResponse(
        board_key=board_key,
        items=[row._asdict() | {"board_key": board_key} for row in rows[: query.limit]],
        next_cursor=encode_numeric_cursor(rows[-1].score, rows[-1].user_id)
        if has_next_page
        else None,
        own_entry=own_entry,
        is_opted_out=summary.is_opted_out,
        updated_at=summary.updated_at,
    )


def find_board(kind: str, key: str, *, language: Language) -> Board | None:
    """Return None when key is not in the catalog of kind."""
    is_french = language is Language.FRENCH
    if kind == "region" and (region := load_regions().get(key)):
        return Board(kind=kind, key=key, name=region.name_fr if is_french else region.name_en)
    if kind == "crop" and (crop := load_crops().get(key)):
        return Board(kind=kind, key=key, name=crop.plural_fr if is_french else crop.plural_en)
    return None


async def get_options(session: AsyncSession, *, user: User, now: datetime) -> LeaderboardOptions:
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


async def is_opted_out(session: AsyncSession, *, user_id: UUID) -> bool:
    return await session.get(LeaderboardOptOut, user_id) is not None


async def set_preferences(
    session: AsyncSession, *, user_id: UUID, preferences: LeaderboardPreferences
) -> None:
    if preferences.is_opted_out:
        await session.execute(
            insert(LeaderboardOptOut).values(user_id=user_id).on_conflict_do_nothing()
        )
    else:
        await session.execute(delete(LeaderboardOptOut).where(LeaderboardOptOut.user_id == user_id))
