import asyncio
from collections.abc import AsyncIterator, Awaitable, Mapping, Sequence
from contextlib import asynccontextmanager
from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import TypeVar, TypeVarTuple

from pydantic_core import from_json
from sqlalchemy import ARRAY, URL, DateTime, Enum, MetaData, Numeric, Row, Select, Text, make_url
from sqlalchemy import exc as sqlalchemy_errors
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)
from sqlalchemy.orm import DeclarativeBase, registry

from cropkin.core.errors import ServiceUnavailableError

MONEY_COLUMN_TYPE = Numeric(14, 2)
CHECKOUT_LOCK_KEY = "checkout_lock"
CHECKOUT_TIMEOUT_SECONDS = 30
CONNECT_TIMEOUT_SECONDS = 5
# A lost or refused connection, a deadlock, a full disk or an exhausted pool.
TRANSIENT_DATABASE_ERRORS = (sqlalchemy_errors.OperationalError, sqlalchemy_errors.TimeoutError)

SessionFactory = async_sessionmaker[AsyncSession]
ColumnTs = TypeVarTuple("ColumnTs")
ResultT = TypeVar("ResultT")


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    registry = registry(
        metadata=metadata,
        type_annotation_map={
            str: Text,
            list[str]: ARRAY(Text),
            datetime: DateTime(timezone=True),
            # 6 decimals let a value typed in pounds or gallons convert back unchanged.
            Decimal: Numeric(16, 6),
            StrEnum: Enum(StrEnum, values_callable=lambda enum: [item.value for item in enum]),
        },
    )


class MalformedDatabaseUrlError(Exception):
    def __init__(self) -> None:
        super().__init__(
            "DATABASE_URL is malformed; "
            "expected postgresql://USER:PASSWORD@HOST:PORT/DATABASE, percent-encoded"
        )


def parse_database_url(database_url: str) -> URL:
    """Select the psycopg driver, so that database_url can be a plain postgresql:// address."""
    try:
        url = make_url(database_url)
    except (sqlalchemy_errors.ArgumentError, ValueError):
        # The cause can quote the password.
        raise MalformedDatabaseUrlError from None
    # An unencoded @ moves the rest of the password into the host, which connection errors quote.
    if not url.database or "@" in (url.host or ""):
        raise MalformedDatabaseUrlError
    return url.set(drivername="postgresql+psycopg")


def create_database_engine(database_url: str, **engine_options: object) -> AsyncEngine:
    return create_async_engine(
        parse_database_url(database_url),
        # Bound parameters hold tokens and positions, which must stay out of error logs.
        hide_parameters=True,
        # Faster than json.loads, which would run for every activity row of a sync.
        json_deserializer=from_json,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS, "options": "-c timezone=UTC"},
        **engine_options,
    )


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(
        engine, expire_on_commit=False, info={CHECKOUT_LOCK_KEY: asyncio.Lock()}
    )


async def acquire_connection(session: AsyncSession) -> None:
    """Wait for a connection in order of arrival.

    The pool lets a new request take a freed connection first, so under load a waiter can starve.
    """
    try:
        async with asyncio.timeout(CHECKOUT_TIMEOUT_SECONDS), session.info[CHECKOUT_LOCK_KEY]:
            await session.connection()
    except TimeoutError as error:
        raise ServiceUnavailableError(
            "service_unavailable", f"no database connection within {CHECKOUT_TIMEOUT_SECONDS} s"
        ) from error


async def fetch_rows(
    session: AsyncSession, statement: Select[*ColumnTs], parameters: Mapping[str, object]
) -> Sequence[Row[*ColumnTs]]:
    """Select columns without the overhead of the ORM. Pending changes are not flushed first."""
    connection = await session.connection()
    return (await connection.execute(statement, parameters)).all()


@asynccontextmanager
async def start_query(query: Awaitable[ResultT]) -> AsyncIterator[asyncio.Future[ResultT]]:
    """Send the first statement of query, so that PostgreSQL runs it while the block computes.

    The block must not use the session of query. The future is done when the block exits.
    """
    future = asyncio.ensure_future(query)
    try:
        await asyncio.sleep(0)
        yield future
    finally:
        await future


def assign_columns(record: Base, values: dict[str, object]) -> None:
    for column_name, value in values.items():
        setattr(record, column_name, value)
