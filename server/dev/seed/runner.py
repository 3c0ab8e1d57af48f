"""Fills a development database. The same value of now gives the same records."""

from datetime import datetime
from random import Random

from sqlalchemy import NullPool

from cropkin.core.database import create_database_engine, create_session_factory
from cropkin.core.settings import Settings
from dev.seed.accounts import has_seed_accounts, seed_accounts
from dev.seed.activities import seed_activities
from dev.seed.community import seed_follows, seed_memberships, seed_posts, seed_shared_activities
from dev.seed.context import TIME_ZONE, SeedContext
from dev.seed.gamification import seed_badges, seed_challenges, seed_leaderboards
from dev.seed.map_markers import seed_nearby_activities, seed_places
from dev.seed.photos import seed_photos
from dev.seed.plots import seed_plots
from dev.seed.tasks import seed_tasks

# Each step can use the records that earlier steps put in the context.
SEED_STEPS = [
    seed_plots,
    seed_activities,
    seed_photos,
    seed_tasks,
    seed_memberships,
    seed_follows,
    seed_posts,
    seed_shared_activities,
    seed_nearby_activities,
    seed_places,
    seed_badges,
    seed_leaderboards,
    seed_challenges,
]


async def seed_database(settings: Settings, *, now: datetime) -> bool:
    """Seed in one transaction. Return False, and change nothing, if a seed account exists."""
    local_now = now.astimezone(TIME_ZONE)
    engine = create_database_engine(settings.database_url, poolclass=NullPool)
    async with create_session_factory(engine).begin() as session:
        if await has_seed_accounts(session):
            return False
        context = SeedContext(
            session=session,
            now=local_now,
            random=Random(),
            media_directory=settings.media_directory,
            accounts=await seed_accounts(session, now=local_now),
        )
        for step in SEED_STEPS:
            # A change to one step leaves the random values of the other steps as they are.
            context.random.seed(step.__name__)
            await step(context)
            await session.flush()
    return True
