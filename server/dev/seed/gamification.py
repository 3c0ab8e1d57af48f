import math

from cropkin.accounts.models import User
from cropkin.analytics.periods import get_month_start
from cropkin.gamification.badge_catalog import load_badges
from cropkin.gamification.badge_metrics import BadgeMetric, measure_metrics
from cropkin.gamification.challenge_progress import aggregate_activities
from cropkin.gamification.challenges import list_challenges
from cropkin.gamification.models import Challenge, ChallengeMembership, ChallengeMetric, UserBadge
from cropkin.gamification.scores import recompute_month_scores
from dev.seed.context import SeedContext

LEADERBOARD_MONTH_COUNT = 3
HARVEST_TARGET_FACTOR = 1.4
HARVEST_TARGET_STEP_KG = 5


async def seed_badges(context: SeedContext) -> None:
    """Date each award as if its metric had grown evenly since the first activity."""
    for owner, activities in context.activities_by_owner.items():
        values = await measure_metrics(
            context.session, user_id=owner.id, metrics=frozenset(BadgeMetric)
        )
        first_at = activities[0].at
        for badge in load_badges():
            value = float(values[badge.metric])
            if value >= badge.target:
                earned_at = first_at + (context.now - first_at) * (badge.target / value)
                context.session.add(
                    UserBadge(user_id=owner.id, badge_code=badge.code, earned_at=earned_at)
                )


async def seed_leaderboards(context: SeedContext) -> None:
    for months_ago in range(LEADERBOARD_MONTH_COUNT):
        month_start = get_month_start(context.now.date(), month_offset=-months_ago)
        await recompute_month_scores(context.session, month_start=month_start, now=context.now)


async def join_harvest_challenge(context: SeedContext, *, user: User) -> None:
    """Set the target from the harvest of user, so that it is in progress on any date."""
    offered_challenges = await list_challenges(context.session, user=user, now=context.now)
    [challenge_id] = [
        item.id
        for item in offered_challenges
        if item.metric is ChallengeMetric.HARVEST_KG and not item.crop_types
    ]
    challenge = await context.session.get_one(Challenge, challenge_id)
    harvest_kg = await aggregate_activities(context.session, user=user, challenge=challenge)
    step_count = math.floor(float(harvest_kg) * HARVEST_TARGET_FACTOR / HARVEST_TARGET_STEP_KG) + 1
    challenge.target = step_count * HARVEST_TARGET_STEP_KG
    context.session.add(ChallengeMembership(user_id=user.id, challenge_id=challenge.id))


async def seed_challenges(context: SeedContext) -> None:
    for user in (context.accounts.amateur, context.accounts.pro):
        await join_harvest_challenge(context, user=user)
    for user in context.accounts.peers:
        offered_challenges = await list_challenges(context.session, user=user, now=context.now)
        context.session.add_all(
            ChallengeMembership(user_id=user.id, challenge_id=challenge.id)
            for challenge in context.random.sample(offered_challenges, 4)
        )
