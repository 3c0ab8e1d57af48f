from datetime import datetime
from zoneinfo import ZoneInfo

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.accounts.models import User
from cropkin.notifications.kinds import NotificationKind, TaskDigest
from cropkin.notifications.service import send_notification
from cropkin.planner.models import Task, TaskStatus

# Local hours. The range lets a later run make up for one that was missed.
DIGEST_HOURS = range(7, 12)


async def send_time_zone_digests(session: AsyncSession, *, time_zone: str, now: datetime) -> None:
    """Notify each user in time_zone who has a task due today, once.

    Overdue tasks alone send nothing, so that a forgotten task does not notify every morning.
    """
    local_time = now.astimezone(ZoneInfo(time_zone))
    if local_time.hour not in DIGEST_HOURS:
        return
    today = local_time.date()
    rows = await session.execute(
        select(
            Task.owner_id,
            func.count().filter(Task.due_date == today),
            func.count().filter(Task.due_date < today),
        )
        .join(User)
        .where(User.time_zone == time_zone, Task.status == TaskStatus.OPEN, Task.due_date <= today)
        .group_by(Task.owner_id)
        .having(func.max(Task.due_date) == today)
    )
    for owner_id, due_count, overdue_count in rows:
        digest = TaskDigest(
            kind=NotificationKind.TASK_DIGEST,
            date=today,
            due_count=due_count,
            overdue_count=overdue_count,
        )
        await send_notification(
            session, recipient_id=owner_id, content=digest, deduplication_key=str(today)
        )
