"""The production of one crop in each of a grower's seasons."""

from collections import defaultdict
from collections.abc import Mapping
from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.analytics.activity_groups import (
    MATCHES_FILTER,
    SELECT_GROUPS,
    build_interval_index,
    fetch_activity_groups,
)
from cropkin.analytics.logbook_summary import TIME_SPAN
from cropkin.analytics.periods import build_season_period
from cropkin.analytics.plantings import Planting, group_plantings_by_crop, summarize_plots
from cropkin.analytics.production import Production, combine_plantings
from cropkin.analytics.reports import Report, Scope

SEASON_INDEX = build_interval_index("season_starts")
SELECT_SEASON_GROUPS = SELECT_GROUPS.where(MATCHES_FILTER).group_by(SEASON_INDEX)
SELECT_TIME_SPAN = select(TIME_SPAN)


async def fetch_season_boundaries(session: AsyncSession, *, scope: Scope) -> list[datetime]:
    """Return the start of each season from the owner's first to the one after their last."""
    result = await session.execute(SELECT_TIME_SPAN, {"owner_id": scope.owner.id})
    calendar = scope.period.calendar
    first_at, last_at = result.one()
    if first_at is None:
        return []
    seasons = range(calendar.get_season(first_at), calendar.get_season(last_at) + 2)
    return [calendar.get_season_start(season) for season in seasons]


async def fetch_season_plantings(
    session: AsyncSession, *, report: Report, crop: str
) -> dict[int, list[Planting]]:
    """Return the plantings of crop by season, oldest first."""
    calendar = report.scope.period.calendar
    boundaries = await fetch_season_boundaries(session, scope=report.scope)
    if not boundaries:
        return {}
    parameters = {
        **report.activity_filter,
        "starts_at": boundaries[0],
        "ends_before": boundaries[-1],
        "season_starts": boundaries,
    }
    groups = await fetch_activity_groups(session, SELECT_SEASON_GROUPS, parameters)
    groups_by_season = defaultdict(list)
    for group in groups:
        groups_by_season[calendar.get_season(group.last_at)].append(group)

    plantings_by_season = {}
    for season, season_groups in sorted(groups_by_season.items()):
        period = build_season_period(calendar, season=season)
        summaries = summarize_plots(report.plots, groups=season_groups, period=period)
        plantings_by_season[season] = group_plantings_by_crop(summaries).get(crop, [])
    return plantings_by_season


def build_crop_history(plantings_by_season: Mapping[int, list[Planting]]) -> dict[int, Production]:
    """Return the production of each season that has a harvest."""
    return {
        season: production
        for season, plantings in plantings_by_season.items()
        if (production := combine_plantings(plantings)).sums.harvest_kg
    }
