"""Invalidates every sync cursor after the database has been restored from a backup."""

from datetime import datetime

from sqlalchemy import BigInteger, func, literal, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.accounts.models import User

# Above any user's write count, and low enough that a revision stays a safe JavaScript integer.
OFFSET_PER_MINUTE = 100_000_000
MAX_SEQUENCE = OFFSET_PER_MINUTE - 1


async def start_revision_range(session: AsyncSession, *, now: datetime) -> None:
    """Move every user's counter to a new offset, above any revision that a phone can hold.

    The offset comes from now, because a backup has no record of the restores made after it.
    """
    max_revision = await session.scalar(select(func.max(User.last_revision))) or 0
    minute_count = max(int(now.timestamp()) // 60, max_revision // OFFSET_PER_MINUTE + 1)
    offset = literal(minute_count * OFFSET_PER_MINUTE, BigInteger)
    await session.execute(
        update(User).values(
            backup_revision=User.last_revision,
            last_revision=User.last_revision - User.revision_offsets[1] + offset,
            revision_offsets=func.array_prepend(offset, User.revision_offsets),
        )
    )
