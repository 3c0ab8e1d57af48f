"""Computes the entries of every leaderboard of a month in one statement."""

from collections.abc import Sequence
from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import (
    CTE,
    Integer,
    Select,
    Text,
    and_,
    column,
    delete,
    func,
    literal,
    select,
    union_all,
    update,
    values,
)
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.accounts.models import IS_ACTIVE_USER, User
from cropkin.activities.models import Activity
from cropkin.analytics.activity_groups import TIMESTAMP_ARRAY
from cropkin.analytics.periods import get_month_start
from cropkin.catalog.service import load_crops
from cropkin.core.dates import get_day_start
from cropkin.gamification.models import LeaderboardEntry, LeaderboardMonth

POINTS_PER_DAY = 10
POINTS_PER_ACTIVITY = 2
MAX_SCORED_ACTIVITIES_PER_DAY = 5
# A month is recomputed for this long after its end, so that work logged offline still scores.
FINALIZATION_DELAY = timedelta(days=7)


async def list_open_months(session: AsyncSession, *, now: datetime) -> list[date]:
    """Return the starts of the months that have not been computed since their finalization date."""
    month_starts = {get_month_start(now.date(), month_offset=offset) for offset in (-1, 0)}
    for month in await session.scalars(select(LeaderboardMonth)):
        finalization_date = get_month_start(month.month_start, month_offset=1) + FINALIZATION_DELAY
        if month.updated_at.date() < finalization_date:
            month_starts.add(month.month_start)
        else:
            month_starts.discard(month.month_start)
    return sorted(month_starts)


def build_daily_counts(*, month_start: date, time_zones: Sequence[str], has_ended: bool) -> CTE:
    """Count activities per user, crop and local day.

    Day boundaries are parameters, because PostgreSQL may not know every name in time_zones.
    """
    day_count = (get_month_start(month_start, month_offset=1) - month_start).days
    days = [month_start + timedelta(days=offset) for offset in range(day_count + 1)]
    boundaries_by_zone = {
        time_zone: [get_day_start(day, time_zone=time_zone) for day in days]
        for time_zone in time_zones
    }
    calendars = values(
        column("time_zone", Text), column("boundaries", TIMESTAMP_ARRAY), name="calendars"
    ).data(list(boundaries_by_zone.items()))
    day_number = func.width_bucket(Activity.at, calendars.c.boundaries, type_=Integer)
    # Once a month has ended, a change of region no longer moves its score.
    is_final_region_entry = and_(
        literal(has_ended),
        LeaderboardEntry.user_id == User.id,
        LeaderboardEntry.month_start == month_start,
        LeaderboardEntry.board_key.startswith("region:"),
    )
    final_region_code = func.split_part(LeaderboardEntry.board_key, ":", 2)
    return (
        select(
            User.id.label("user_id"),
            func.coalesce(final_region_code, User.region_code).label("region"),
            Activity.crop,
            day_number.label("day_number"),
            func.count().label("activity_count"),
        )
        .join_from(Activity, User)
        .join(calendars, calendars.c.time_zone == User.time_zone)
        .outerjoin(LeaderboardEntry, is_final_region_entry)
        .where(
            Activity.at >= min(boundaries[0] for boundaries in boundaries_by_zone.values()),
            Activity.at < max(boundaries[-1] for boundaries in boundaries_by_zone.values()),
            day_number.between(1, day_count),
            Activity.import_id.is_(None),
            User.region_code.is_not(None),
            IS_ACTIVE_USER,
        )
        .group_by(User.id, LeaderboardEntry.board_key, Activity.crop, day_number)
        .cte("daily_counts")
    )


def select_scores(
    daily_counts: CTE, *, kind: str, month_start: date
) -> Select[UUID, str, date, int]:
    """kind is "region" or "crop": the prefix of the board key, and a column of daily_counts."""
    user_id, key = daily_counts.c.user_id, daily_counts.c[kind]
    scored_count = func.least(
        func.sum(daily_counts.c.activity_count), MAX_SCORED_ACTIVITIES_PER_DAY
    )
    points = POINTS_PER_DAY + POINTS_PER_ACTIVITY * scored_count
    statement = select(user_id, key.label("key"), points.label("points")).group_by(
        user_id, key, daily_counts.c.day_number
    )
    if kind == "crop":
        # The name of a custom crop is private text.
        statement = statement.where(key.in_(list(load_crops())))
    daily_points = statement.subquery()
    return select(
        daily_points.c.user_id,
        func.concat(f"{kind}:", daily_points.c.key, f":{month_start:%Y-%m}"),
        literal(month_start),
        func.sum(daily_points.c.points),
    ).group_by(daily_points.c.user_id, daily_points.c.key)


async def recompute_month_scores(
    session: AsyncSession, *, month_start: date, now: datetime
) -> None:
    # The row lock of this upsert makes a concurrent run wait.
    await session.execute(
        insert(LeaderboardMonth)
        .values(month_start=month_start, updated_at=now)
        .on_conflict_do_update(
            index_elements=[LeaderboardMonth.month_start], set_={"updated_at": now}
        )
    )
    time_zones = (await session.scalars(select(User.time_zone).distinct())).all()
    if not time_zones:
        return

    has_ended = month_start < get_month_start(now.date())
    daily_counts = build_daily_counts(
        month_start=month_start, time_zones=time_zones, has_ended=has_ended
    )
    scores = union_all(
        select_scores(daily_counts, kind="region", month_start=month_start),
        select_scores(daily_counts, kind="crop", month_start=month_start),
    )
    statement = insert(LeaderboardEntry).from_select(
        ["user_id", "board_key", "month_start", "score"], scores
    )
    # The statement reads the previous entries, so those that it leaves at 0 are deleted after it.
    is_in_month = LeaderboardEntry.month_start == month_start
    await session.execute(update(LeaderboardEntry).where(is_in_month).values(score=0))
    await session.execute(
        statement.on_conflict_do_update(
            index_elements=[LeaderboardEntry.user_id, LeaderboardEntry.board_key],
            set_={"score": statement.excluded.score},
        )
    )
    await session.execute(delete(LeaderboardEntry).where(is_in_month, LeaderboardEntry.score == 0))
