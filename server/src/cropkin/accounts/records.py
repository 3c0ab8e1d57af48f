"""Ownership, revisions and tombstones of the records that sync to the phone.

Every write starts with allocate_revision. Its row lock serializes the writes of one user, so
revisions commit in order and a check made after it holds until the commit.
"""

from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from datetime import datetime
from functools import cache
from typing import ClassVar, TypeVar
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Select, bindparam, exists, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from cropkin.accounts.models import IS_ACTIVE_USER, RecordKind, Tombstone, User
from cropkin.accounts.sessions import AccountDeletedError
from cropkin.core.database import Base
from cropkin.core.errors import ConflictError, NotFoundError
from cropkin.core.events import build_revision_notify


class SyncedRecord(Base):
    __abstract__ = True

    record_kind: ClassVar[RecordKind]

    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), sort_order=-1)
    revision: Mapped[int] = mapped_column(BigInteger)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())


RecordT = TypeVar("RecordT", bound=SyncedRecord)


# Every write runs these statements, so each is built once.
ALLOCATE_REVISION = (
    update(User)
    .where(User.id == bindparam("owner_id"), IS_ACTIVE_USER)
    .values(last_revision=User.last_revision + bindparam("count"))
    .returning(User.last_revision, build_revision_notify(User.id, User.last_revision))
    .execution_options(synchronize_session=False)
)


@cache
def build_id_check(model: type[SyncedRecord]) -> Select[bool]:
    """Select whether record_id names a row of model, or a tombstone of owner_id."""
    has_tombstone = exists().where(
        Tombstone.owner_id == bindparam("owner_id"),
        Tombstone.kind == model.record_kind,
        Tombstone.id == bindparam("record_id"),
    )
    return select(exists().where(model.id == bindparam("record_id")) | has_tombstone)


@cache
def build_owner_query(model: type[SyncedRecord]) -> Select[UUID]:
    return select(model.owner_id).where(model.id == bindparam("record_id"))


async def allocate_revision(session: AsyncSession, *, owner_id: UUID, count: int = 1) -> int:
    """Reserve count consecutive revisions, then publish and return the last one.

    A User that is already in session keeps its earlier last_revision.
    """
    parameters = {"owner_id": owner_id, "count": count}
    revision: int | None = await session.scalar(ALLOCATE_REVISION, parameters)
    # The account was deleted after this request was authenticated.
    if revision is None:
        raise AccountDeletedError
    return revision


async def check_ownership(
    session: AsyncSession, model: type[SyncedRecord], *, owner_id: UUID, record_id: UUID
) -> None:
    """Raise like get_owned_record, without loading the record."""
    if await session.scalar(build_owner_query(model), {"record_id": record_id}) != owner_id:
        raise NotFoundError(model.record_kind, record_id)


async def get_owned_record(
    session: AsyncSession, model: type[RecordT], *, owner_id: UUID, record_id: UUID
) -> RecordT:
    """Raise NotFoundError for a missing record and for another user's record alike."""
    record = await session.get(model, record_id)
    if record is None or record.owner_id != owner_id:
        raise NotFoundError(model.record_kind, record_id)
    return record


async def is_record_deleted(
    session: AsyncSession, model: type[SyncedRecord], *, owner_id: UUID, record_id: UUID
) -> bool:
    return await session.get(Tombstone, (owner_id, model.record_kind, record_id)) is not None


async def create_record(
    session: AsyncSession,
    model: type[RecordT],
    *,
    owner_id: UUID,
    record_id: UUID,
    build_record: Callable[[int], Awaitable[RecordT]],
) -> RecordT | None:
    """Store the result of build_record, which takes the new revision.

    A replay skips build_record, and returns the stored record, or None if it has been deleted.
    """
    revision = await allocate_revision(session, owner_id=owner_id)
    if await session.scalar(build_id_check(model), {"owner_id": owner_id, "record_id": record_id}):
        stored_record = await session.get(model, record_id)
        if stored_record and stored_record.owner_id != owner_id:
            raise ConflictError("id_conflict", f"id {record_id} is already in use")
        return stored_record

    record = await build_record(revision)
    session.add(record)
    await session.flush()
    return record


@asynccontextmanager
async def update_record(
    session: AsyncSession, model: type[RecordT], *, owner_id: UUID, record_id: UUID
) -> AsyncIterator[RecordT]:
    """Yield the record, then store the changes made to it under a new revision."""
    revision = await allocate_revision(session, owner_id=owner_id)
    record = await get_owned_record(session, model, owner_id=owner_id, record_id=record_id)
    yield record
    record.revision = revision
    await session.flush()


async def add_tombstone(
    session: AsyncSession, model: type[RecordT], *, owner_id: UUID, record_id: UUID
) -> RecordT | None:
    """Return the record, whose row the caller deletes, or None if it already has a tombstone."""
    revision = await allocate_revision(session, owner_id=owner_id)
    if await is_record_deleted(session, model, owner_id=owner_id, record_id=record_id):
        return None
    record = await get_owned_record(session, model, owner_id=owner_id, record_id=record_id)
    session.add(
        Tombstone(owner_id=owner_id, kind=model.record_kind, id=record_id, revision=revision)
    )
    return record


async def delete_record(
    session: AsyncSession, model: type[SyncedRecord], *, owner_id: UUID, record_id: UUID
) -> None:
    if record := await add_tombstone(session, model, owner_id=owner_id, record_id=record_id):
        await session.delete(record)
