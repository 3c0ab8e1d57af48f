"""Ownership, revisions and tombstones of the records that sync to the phone.

Every write starts with allocate_revision. Its row lock serializes the writes of one user, so
revisions commit in order and a check made after it holds until the commit.
"""

from datetime import datetime
from typing import ClassVar, TypeVar
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, func, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from cropkin.accounts.models import RecordKind, Tombstone, User
from cropkin.core.database import Base
from cropkin.core.errors import ConflictError, NotFoundError
from cropkin.core.events import RecordsChangedEvent, UserMessage, publish_message


class SyncedRecord(Base):
    __abstract__ = True

    record_kind: ClassVar[RecordKind]

    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), sort_order=-1)
    revision: Mapped[int] = mapped_column(BigInteger)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())


RecordT = TypeVar("RecordT", bound=SyncedRecord)


async def allocate_revision(session: AsyncSession, *, owner_id: UUID, count: int = 1) -> int:
    """Reserve count consecutive revisions, then publish and return the last one."""
    result = await session.execute(
        update(User)
        .where(User.id == owner_id)
        .values(last_revision=User.last_revision + count)
        .returning(User.last_revision)
    )
    revision = result.scalar_one()
    event = RecordsChangedEvent(kind="records_changed", revision=revision)
    await publish_message(session, UserMessage(event=event, recipient_id=owner_id))
    return revision


async def get_owned_record(
    session: AsyncSession, model: type[RecordT], *, owner_id: UUID, record_id: UUID
) -> RecordT:
    """Raise NotFoundError for a missing record and for another user's record alike."""
    record = await session.get(model, record_id)
    if record is None or record.owner_id != owner_id:
        raise NotFoundError(model.record_kind, record_id)
    return record


async def find_created_record(
    session: AsyncSession, model: type[RecordT], *, owner_id: UUID, record_id: UUID
) -> RecordT | None:
    """Return the record that an earlier attempt of the same create request stored."""
    record = await session.get(model, record_id)
    if record is not None and record.owner_id != owner_id:
        raise ConflictError("id_conflict", f"id {record_id} is already in use")
    return record


async def is_record_deleted(
    session: AsyncSession, model: type[SyncedRecord], *, owner_id: UUID, record_id: UUID
) -> bool:
    return await session.get(Tombstone, (owner_id, model.record_kind, record_id)) is not None


async def delete_record(session: AsyncSession, record: SyncedRecord, *, revision: int) -> None:
    session.add(
        Tombstone(
            owner_id=record.owner_id, kind=record.record_kind, id=record.id, revision=revision
        )
    )
    await session.delete(record)
    await session.flush()
