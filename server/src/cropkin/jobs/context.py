from collections.abc import Callable, Coroutine
from contextlib import AbstractAsyncContextManager
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.core.database import SessionFactory, create_database_engine, create_session_factory
from cropkin.core.settings import Settings
from cropkin.notifications.delivery import begin_notifying_transaction
from cropkin.services import Services


@dataclass(frozen=True, kw_only=True)
class JobContext:
    settings: Settings
    services: Services
    session_factory: SessionFactory
    started_at: datetime

    def begin_transaction(self) -> AbstractAsyncContextManager[AsyncSession]:
        return begin_notifying_transaction(self.session_factory, self.services.notifier)


Job = Callable[[JobContext], Coroutine[None, None, None]]


async def run_job(
    job: Job, *, settings: Settings, services: Services, started_at: datetime
) -> None:
    # Each run has its own event loop, which a pooled connection cannot outlive.
    engine = create_database_engine(settings.database_url)
    context = JobContext(
        settings=settings,
        services=services,
        session_factory=create_session_factory(engine),
        started_at=started_at,
    )
    try:
        await job(context)
    finally:
        await engine.dispose()
