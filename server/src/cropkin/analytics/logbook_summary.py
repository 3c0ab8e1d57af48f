"""The seasons and the empty state of a whole logbook."""

from typing import NamedTuple

from sqlalchemy import Interval, func, literal_column, select, true, union
from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.activities.models import Activity, ActivityType
from cropkin.analytics.activity_groups import IS_OWNED
from cropkin.analytics.formulas import MIN_ACTIVITY_COUNT
from cropkin.analytics.reports import Scope
from cropkin.core import limits
from cropkin.core.database import fetch_rows

# Shorter than a season, so the first and last activity of a window give all of its seasons.
WINDOW_LENGTH = literal_column("interval '6 months'", Interval)
TIME_SPAN = (
    select(func.min(Activity.at).label("first_at"), func.max(Activity.at).label("last_at"))
    .where(IS_OWNED)
    .subquery()
)
WINDOWS = select(
    func.generate_series(TIME_SPAN.c.first_at, TIME_SPAN.c.last_at, WINDOW_LENGTH).label(
        "starts_at"
    )
).subquery()
WINDOW_ACTIVITIES = (
    select(Activity.id, Activity.at, Activity.type)
    .where(
        IS_OWNED,
        Activity.at >= WINDOWS.c.starts_at,
        Activity.at < WINDOWS.c.starts_at + WINDOW_LENGTH,
    )
    .correlate(WINDOWS)
)
WINDOW_SAMPLE = union(
    WINDOW_ACTIVITIES.order_by(Activity.at).limit(MIN_ACTIVITY_COUNT),
    WINDOW_ACTIVITIES.order_by(Activity.at.desc()).limit(1),
).lateral()
# Holds every activity of a logbook that has fewer than MIN_ACTIVITY_COUNT.
SELECT_SAMPLE = select(WINDOW_SAMPLE.c.at, WINDOW_SAMPLE.c.type).join_from(
    WINDOWS, WINDOW_SAMPLE, true()
)


class LogbookSummary(NamedTuple):
    seasons: list[int]
    remaining_activity_count: int


async def fetch_logbook_summary(session: AsyncSession, *, scope: Scope) -> LogbookSummary:
    """Ignore the period and plot of scope, so that a filter never causes the empty state."""
    rows = await fetch_rows(session, SELECT_SAMPLE, {"owner_id": scope.owner.id})
    seasons = {scope.period.calendar.get_season(row.at) for row in rows}
    has_harvest = any(row.type is ActivityType.HARVEST for row in rows)
    return LogbookSummary(
        seasons=sorted((season for season in seasons if season >= limits.MIN_YEAR), reverse=True),
        remaining_activity_count=0 if has_harvest else max(MIN_ACTIVITY_COUNT - len(rows), 0),
    )
