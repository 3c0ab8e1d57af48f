from cropkin.accounts.models import User
from cropkin.analytics.periods import get_month_start
from cropkin.gamification.challenge_completions import list_unchecked_user_ids, notify_completions
from cropkin.gamification.challenge_templates import create_month_challenges
from cropkin.gamification.scores import list_open_months, recompute_month_scores
from cropkin.jobs.context import JobContext
from cropkin.jobs.failures import isolate_failure


async def recompute_leaderboards(context: JobContext) -> None:
    async with context.begin_transaction() as session:
        month_starts = await list_open_months(session, now=context.started_at)
    for month_start in month_starts:
        async with context.begin_transaction() as session:
            await recompute_month_scores(session, month_start=month_start, now=context.started_at)


async def create_challenges(context: JobContext) -> None:
    """Include the next month, which starts in some time zones before it does in UTC."""
    async with context.begin_transaction() as session:
        for month_offset in (0, 1):
            month_start = get_month_start(context.started_at.date(), month_offset=month_offset)
            await create_month_challenges(session, month_start=month_start)


async def notify_challenge_completions(context: JobContext) -> None:
    async with context.begin_transaction() as session:
        user_ids = await list_unchecked_user_ids(session, now=context.started_at)
    for user_id in user_ids:
        with isolate_failure(f"challenge check of user {user_id}"):
            async with context.begin_transaction() as session:
                if user := await session.get(User, user_id):
                    await notify_completions(session, user=user, now=context.started_at)
