from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Row, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Bundle

from cropkin.accounts.models import User
from cropkin.activities.models import Activity
from cropkin.community.schemas import PublicActivity

# A statement that selects them must join the owner as User.
PUBLIC_ACTIVITY_COLUMNS: Bundle[object] = Bundle(
    "activity",
    *(getattr(Activity, name) for name in PublicActivity.model_fields if name != "date"),
    Activity.at,
    User.time_zone,
)


def build_public_activity(row: Row[Any]) -> PublicActivity:
    """row holds PUBLIC_ACTIVITY_COLUMNS."""
    local_date = row.at.astimezone(ZoneInfo(row.time_zone)).date()
    return PublicActivity(**row._asdict(), date=local_date)


async def find_public_activity(
    session: AsyncSession, *, activity_id: UUID
) -> PublicActivity | None:
    result = await session.execute(
        select(PUBLIC_ACTIVITY_COLUMNS).join_from(Activity, User).where(Activity.id == activity_id)
    )
    row = result.one_or_none()
    return build_public_activity(row.activity) if row else None
