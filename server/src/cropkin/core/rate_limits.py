"""Fixed-window counters. They live in PostgreSQL so that they hold across API processes."""

import math
from datetime import UTC, datetime, timedelta
from hashlib import sha256

from sqlalchemy import case, delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from cropkin.core.database import Base
from cropkin.core.errors import RateLimitError


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    # Keys hold e-mail and IP addresses, so only their hash is stored.
    key_hash: Mapped[bytes] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    expires_at: Mapped[datetime]


def hash_key(key: str) -> bytes:
    return sha256(key.encode()).digest()


async def reset_rate_limit(session: AsyncSession, *, key: str) -> None:
    await session.execute(
        delete(RateLimitCounter).where(RateLimitCounter.key_hash == hash_key(key))
    )


async def decrement_rate_limit(session: AsyncSession, *, key: str) -> None:
    await session.execute(
        update(RateLimitCounter)
        .where(RateLimitCounter.key_hash == hash_key(key))
        .values(request_count=RateLimitCounter.request_count - 1)
    )


async def enforce_rate_limit(
    session: AsyncSession, *, key: str, limit: int, window: timedelta
) -> None:
    """Count one request. The count is kept only if the transaction of session commits."""
    now = datetime.now(UTC)
    is_expired = RateLimitCounter.expires_at <= now
    result = await session.execute(
        insert(RateLimitCounter)
        .values(key_hash=hash_key(key), request_count=1, expires_at=now + window)
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key_hash],
            set_={
                "request_count": case((is_expired, 1), else_=RateLimitCounter.request_count + 1),
                "expires_at": case((is_expired, now + window), else_=RateLimitCounter.expires_at),
            },
        )
        .returning(RateLimitCounter.request_count, RateLimitCounter.expires_at)
    )
    request_count, expires_at = result.one()
    if request_count > limit:
        raise RateLimitError(retry_after_seconds=math.ceil((expires_at - now).total_seconds()))
