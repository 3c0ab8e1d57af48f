from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import distinct_on

from cropkin.accounts.models import IS_ACTIVE_USER, User
from cropkin.analytics.peer_snapshots import PeerGroup, refresh_snapshots
from cropkin.analytics.periods import Period, SeasonCalendar, build_calendar, build_period
from cropkin.jobs.context import JobContext
from cropkin.jobs.failures import isolate_failure

PAST_SEASON_COUNT = 3
# Longer than the job's interval, so that a new month's period is computed before it starts.
LOOKAHEAD = timedelta(hours=1)


def list_recent_periods(calendar: SeasonCalendar, *, now: datetime) -> set[Period]:
    last_season = calendar.get_season(now + LOOKAHEAD)
    return {
        build_period(calendar, season=season, now=at)
        for season in [None, *range(last_season - PAST_SEASON_COUNT, last_season + 1)]
        for at in (now, now + LOOKAHEAD)
    }


async def refresh_peer_snapshots(context: JobContext) -> None:
    """Precompute snapshots, so that a request refreshes only those invalidated since this run."""
    async with context.begin_transaction() as session:
        # A period's bounds depend on the time zone of the user who requests it.
        users = await session.scalars(
            select(User)
            .where(User.peer_comparison_opt_in, IS_ACTIVE_USER)
            .ext(distinct_on(User.region_code, User.skill_level, User.time_zone))
        )
    for user in users:
        if user.region_code is None:
            continue
        group = PeerGroup(user.region_code, user.skill_level)
        for period in list_recent_periods(build_calendar(user), now=context.started_at):
            with isolate_failure(f"peer snapshot refresh in {user.region_code}"):
                async with context.begin_transaction() as session:
                    await refresh_snapshots(session, group=group, period=period)
