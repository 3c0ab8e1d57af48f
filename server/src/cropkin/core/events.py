"""Live events. They carry ids only: the app refetches the record, which checks its access."""

from enum import StrEnum
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.core.schemas import Schema

EVENT_CHANNEL = "live_events"


class LiveEventKind(StrEnum):
    NOTIFICATION = "notification"


class LiveEvent(Schema):
    kind: LiveEventKind
    id: UUID
    recipient_id: UUID


async def publish_event(session: AsyncSession, event: LiveEvent) -> None:
    """PostgreSQL delivers event to the listeners of EVENT_CHANNEL when session commits."""
    await session.execute(
        select(func.pg_notify(EVENT_CHANNEL, event.model_dump_json(by_alias=True)))
    )
