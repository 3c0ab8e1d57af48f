"""Queries over all of a grower's seasons."""

from collections import defaultdict
from datetime import datetime
from typing import NamedTuple

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.activities.models import Activity
from cropkin.analytics.formulas import MIN_ACTIVITY_COUNT
from cropkin.analytics.periods import build_season_period
from cropkin.analytics.plantings import group_plantings_by_crop, summarize_plots
from cropkin.analytics.production import Production, combine_plantings
from cropkin.analytics.reports import Report, Scope
from cropkin.analytics.sums import IS_HARVEST, build_interval_index, fetch_activity_groups
from cropkin.core import limits


class LogbookSummary(NamedTuple):
    seasons: list[int]
    activity_count: int
    is_empty: bool


async def fetch_logbook_summary(
    session: AsyncSession, *, scope: Scope, now: datetime
) -> LogbookSummary:
    """Ignore the period and plot of scope, so that a filter never causes the empty state."""
    is_owned = Activity.owner_id == scope.owner.id
    season_index = build_interval_index(scope.period.calendar.list_season_starts(now=now))
    harvest_exists = select(Activity.id).where(is_owned, IS_HARVEST).correlate(None).exists()
    result = await session.execute(
        select(season_index, func.count(), harvest_exists).where(is_owned).group_by(season_index)
    )
    rows = result.all()
    activity_count = sum(row_count for _, row_count, _ in rows)
    has_harvest = any(has_harvest for _, _, has_harvest in rows)
    seasons = [limits.MIN_YEAR + index for index, _, _ in rows if index >= 0]
    return LogbookSummary(
        seasons=sorted(seasons, reverse=True),
        activity_count=activity_count,
        is_empty=activity_count < MIN_ACTIVITY_COUNT and not has_harvest,
    )


async def fetch_crop_history(
    session: AsyncSession, *, report: Report, crop: str, now: datetime
) -> dict[int, Production]:
    """Return the production of each season in which crop has a harvest, oldest first."""
    calendar = report.scope.period.calendar
    groups = await fetch_activity_groups(
        session,
        conditions=report.scope.all_time_conditions,
        season_starts=calendar.list_season_starts(now=now),
    )
    groups_by_season = defaultdict(list)
    for group in groups:
        groups_by_season[calendar.get_season(group.last_at)].append(group)

    history = {}
    for season, season_groups in sorted(groups_by_season.items()):
        plot_ids = {group.plot_id for group in season_groups if group.crop == crop}
        plots = {plot_id: plot for plot_id, plot in report.plots.items() if plot_id in plot_ids}
        period = build_season_period(calendar, season=season)
        summaries = summarize_plots(plots, groups=season_groups, period=period)
        production = combine_plantings(group_plantings_by_crop(summaries).get(crop, []))
        if production.sums.harvest_kg:
            history[season] = production
    return history
