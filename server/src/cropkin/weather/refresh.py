import asyncio
import logging
from collections.abc import Iterable
from weakref import WeakValueDictionary

from cropkin.core.database import SessionFactory
from cropkin.weather.cache import claim_fetch, store_failure, store_update
from cropkin.weather.client import GridCell, WeatherClient, WeatherSourceError

logger = logging.getLogger(__name__)

# The client refuses a fetch that its throttle would delay for long, so only a few are queued.
MAX_CONCURRENT_FETCHES = 5


class ForecastRefresher:
    """Updates the cache. No database connection is held while the source responds."""

    def __init__(self, session_factory: SessionFactory) -> None:
        self.session_factory = session_factory
        self.locks_by_cell: WeakValueDictionary[GridCell, asyncio.Lock] = WeakValueDictionary()

    async def refresh_cell(self, cell: GridCell, *, client: WeatherClient | None) -> None:
        """Fetch cell if it is due. If this process is already fetching it, wait for that fetch."""
        if client is None:
            return
        async with self.locks_by_cell.setdefault(cell, asyncio.Lock()):
            async with self.session_factory.begin() as session:
                forecast = await claim_fetch(session, cell=cell)
            if forecast is None:
                return

            try:
                update = await client.fetch_forecast(cell, last_modified=forecast.last_modified)
            except WeatherSourceError as error:
                logger.warning("weather fetch failed: %s", error)
                async with self.session_factory.begin() as session:
                    await store_failure(session, cell=cell, retry_at=error.retry_at)
            else:
                async with self.session_factory.begin() as session:
                    await store_update(session, cell=cell, update=update)

    async def refresh_cells(
        self, cells: Iterable[GridCell], *, client: WeatherClient | None
    ) -> None:
        semaphore = asyncio.Semaphore(MAX_CONCURRENT_FETCHES)

        async def refresh_with_semaphore(cell: GridCell) -> None:
            async with semaphore:
                await self.refresh_cell(cell, client=client)

        await asyncio.gather(*map(refresh_with_semaphore, cells))
