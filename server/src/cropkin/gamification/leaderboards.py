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
from cropkin.community.cursors import decode_numeric_cursor, encode_numeric_cursor
from cropkin.community.post_responses import VIEWER_ID
from cropkin.community.public_users import DELETED_USER_IDS
from cropkin.community.visibility import has_no_block
from cropkin.core import limits
from cropkin.gamification.models import LeaderboardEntry, LeaderboardMonth, LeaderboardOptOut
from cropkin.gamification.schemas import (
    LeaderboardPreferences,
    LeaderboardQuery,
    LeaderboardResponse,
    LeaderboardRow,
)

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
