"""Defers calls to the Notifier until the transaction that caused them has committed."""

import asyncio
import logging
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager

from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.core.database import SessionFactory
from cropkin.notifications.notifier import Notifier

logger = logging.getLogger(__name__)

NOTIFIER_TIMEOUT_SECONDS = 2
DEFERRED_CALLS_KEY = "deferred_notifier_calls"

NotifierCall = Callable[[Notifier], Awaitable[None]]


def defer_notifier_call(session: AsyncSession, call: NotifierCall) -> None:
    """Queue call. It runs only if session comes from begin_notifying_transaction and commits."""
    session.info.setdefault(DEFERRED_CALLS_KEY, []).append(call)


@asynccontextmanager
async def begin_notifying_transaction(
    session_factory: SessionFactory, notifier: Notifier
) -> AsyncIterator[AsyncSession]:
    async with session_factory.begin() as session:
        yield session

    calls: list[NotifierCall] = session.info.pop(DEFERRED_CALLS_KEY, [])
    for call in calls:
        try:
            async with asyncio.timeout(NOTIFIER_TIMEOUT_SECONDS):
                await call(notifier)
        except Exception:
            logger.exception("Notifier call failed and is not retried")
