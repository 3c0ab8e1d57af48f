from sqlalchemy import select

from cropkin.accounts.models import User
from cropkin.jobs.context import JobContext
from cropkin.jobs.failures import isolate_failure
from cropkin.planner.digest import send_time_zone_digests


async def send_task_digests(context: JobContext) -> None:
    async with context.begin_transaction() as session:
        time_zones = (await session.scalars(select(User.time_zone).distinct())).all()
    for time_zone in time_zones:
        with isolate_failure(f"task digest in {time_zone}"):
            async with context.begin_transaction() as session:
                await send_time_zone_digests(session, time_zone=time_zone, now=context.started_at)
