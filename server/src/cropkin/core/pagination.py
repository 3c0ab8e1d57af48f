"""Keyset pagination, newest first."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated, Generic, TypeVar
from uuid import UUID

from pydantic import Field, TypeAdapter
from sqlalchemy import Select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from cropkin.core.errors import InvalidFieldError
from cropkin.core.schemas import Schema, Timestamp

ItemT = TypeVar("ItemT")
PageSize = Annotated[int, Field(ge=1, le=200)]

cursor_adapter = TypeAdapter(tuple[Timestamp, UUID])


class InvalidCursorError(InvalidFieldError):
    def __init__(self) -> None:
        super().__init__("invalid_cursor", "cursor is not a nextCursor value", field="cursor")


class PageQuery(Schema):
    cursor: str | None = None
    limit: PageSize = 50


class Page(Schema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


@dataclass(frozen=True)
class RecordPage(Generic[ItemT]):
    """A page of database records, which a route converts to a Page."""

    items: Sequence[ItemT]
    next_cursor: str | None


def encode_cursor(timestamp: datetime, record_id: UUID) -> str:
    return urlsafe_b64encode(cursor_adapter.dump_json((timestamp, record_id))).decode()


def decode_cursor(cursor: str) -> tuple[datetime, UUID]:
    try:
        return cursor_adapter.validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidCursorError from error


async def fetch_page(
    session: AsyncSession,
    statement: Select[ItemT],
    *,
    timestamp_column: InstrumentedAttribute[datetime],
    id_column: InstrumentedAttribute[UUID],
    query: PageQuery,
) -> RecordPage[ItemT]:
    if query.cursor:
        statement = statement.where(
            tuple_(timestamp_column, id_column) < decode_cursor(query.cursor)
        )
    statement = statement.order_by(timestamp_column.desc(), id_column.desc())
    records = (await session.scalars(statement.limit(query.limit + 1))).all()
    if len(records) <= query.limit:
        return RecordPage(records, next_cursor=None)

    last_record = records[query.limit - 1]
    next_cursor = encode_cursor(
        getattr(last_record, timestamp_column.key), getattr(last_record, id_column.key)
    )
    return RecordPage(records[: query.limit], next_cursor)
