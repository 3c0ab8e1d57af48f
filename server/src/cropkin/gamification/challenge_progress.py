"""Progress is computed from activities on each read, so a write has nothing to update."""

from collections.abc import Sequence
from decimal import Decimal
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.accounts.models import User
from cropkin.activities.models import Activity
from cropkin.analytics.activity_groups import MATCHES_FILTER
from cropkin.analytics.formulas import ZERO
from cropkin.analytics.periods import Period, build_calendar
from cropkin.analytics.range_totals import RangeTotals, fetch_range_totals
from cropkin.analytics.reports import Scope
from cropkin.analytics.sums import IS_HARVEST, QUANTITY_KG
from cropkin.gamification.models import Challenge, ChallengeMetric
from cropkin.gamification.schemas import ChallengeProgress

SAVING_METRICS = {ChallengeMetric.WATER_SAVED_L, ChallengeMetric.CO2_SAVED_KG}
# One small watering on a large plot counts as a week's saving, which can exceed any target.
MIN_WATERED_WEEKS = 3

SELECT_COUNT_AND_HARVEST = select(func.count(), func.sum(QUANTITY_KG).filter(IS_HARVEST)).where(
    MATCHES_FILTER
)


async def aggregate_activities(
    session: AsyncSession, *, user: User, challenge: Challenge
) -> Decimal:
    """Return the activity count or the harvest weight, for the crops of challenge."""
    scope = Scope(user, Period(build_calendar(user), challenge.start_date, challenge.end_date))
    statement = SELECT_COUNT_AND_HARVEST
    if challenge.crop_types:
        statement = statement.where(Activity.crop.in_(challenge.crop_types))
    result = await session.execute(statement, scope.build_activity_filter())
    activity_count, harvest_kg = result.one()
    if challenge.metric is ChallengeMetric.HARVEST_KG:
        return harvest_kg or ZERO
    return Decimal(activity_count)


def calculate_saving(challenge: Challenge, totals: RangeTotals) -> Decimal:
    """Below MIN_WATERED_WEEKS, each watered week unlocks an equal share of a water target."""
    if challenge.metric is ChallengeMetric.CO2_SAVED_KG:
        return max(totals.co2_saved_kg or ZERO, ZERO)
    saving_l = max(totals.water_saved_l or ZERO, ZERO)
    if totals.watered_week_count >= MIN_WATERED_WEEKS:
        return saving_l
    return min(saving_l, Decimal(challenge.target * totals.watered_week_count // MIN_WATERED_WEEKS))


async def calculate_progress(
    session: AsyncSession, *, user: User, challenges: Sequence[Challenge]
) -> dict[UUID, ChallengeProgress]:
    """Return the progress by challenge id. A missing or negative saving counts as 0."""
    saving_ranges = {
        (item.start_date, item.end_date) for item in challenges if item.metric in SAVING_METRICS
    }
    totals_by_range = {
        (start, end): await fetch_range_totals(session, owner=user, from_date=start, to_date=end)
        for start, end in saving_ranges
    }
    progress_by_id = {}
    for challenge in challenges:
        if challenge.metric in SAVING_METRICS:
            totals = totals_by_range[challenge.start_date, challenge.end_date]
            value = calculate_saving(challenge, totals)
        else:
            value = await aggregate_activities(session, user=user, challenge=challenge)
        progress_by_id[challenge.id] = ChallengeProgress(
            user_id=user.id,
            challenge_id=challenge.id,
            value=value,
            completed=value >= challenge.target,
        )
    return progress_by_id
